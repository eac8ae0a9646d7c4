"""Refuses an oversized or undecodable request by its headers, before Django reads the body."""

import re
from collections.abc import Awaitable, Callable, Iterable
from http import HTTPStatus
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from apps.common import limits
from apps.common.errors import ApplicationError
from apps.common.exception_handlers import build_error_body
from apps.common.json import encode_json

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]


# Django decodes the query and form with any codec that Content-Type names, even hex or UTF-7.
UNSUPPORTED_CHARSET_PATTERN = re.compile(
    r""";\s*charset(?!="?(utf-?8|us-ascii|iso-8859-1)"?\s*(;|$))""", re.IGNORECASE
)


class LengthRequiredError(ApplicationError):
    status_code = 411


class RequestTooLargeError(ApplicationError):
    status_code = 413


class UnsupportedCharsetError(ApplicationError):
    status_code = 415


def get_size_limit(path: str, content_type: str) -> tuple[int, str]:
    """Return the largest accepted body in bytes, and the message for a larger one."""
    if path.startswith("/admin/"):
        megabytes = limits.MAX_PORTAL_BODY_BYTES // limits.MEBIBYTE
        return limits.MAX_PORTAL_BODY_BYTES, f"A form and its files can be at most {megabytes} MB."
    if content_type.startswith("multipart/"):
        megabytes = limits.MAX_UPLOAD_BYTES // limits.MEBIBYTE
        return limits.MAX_MULTIPART_BODY_BYTES, f"A file can be at most {megabytes} MB."
    megabytes = limits.MAX_JSON_BODY_BYTES // limits.MEBIBYTE
    return limits.MAX_JSON_BODY_BYTES, f"A request can be at most {megabytes} MB."


def find_body_error(
    *, path: str, content_type: str, content_length: str, is_chunked: bool
) -> ApplicationError | None:
    if is_chunked:
        return LengthRequiredError("length_required", "The request needs a Content-Length header.")
    if UNSUPPORTED_CHARSET_PATTERN.search(content_type):
        return UnsupportedCharsetError("unsupported_charset", "Send the request as UTF-8.")
    max_bytes, message = get_size_limit(path, content_type)
    if int(content_length or 0) > max_bytes:
        return RequestTooLargeError("request_too_large", message)
    return None


def limit_asgi_body(application: AsgiApplication) -> AsgiApplication:
    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        headers = dict(scope["headers"])
        error = find_body_error(
            path=scope["path"],
            content_type=headers.get(b"content-type", b"").decode("latin-1"),
            content_length=headers.get(b"content-length", b"").decode("latin-1"),
            is_chunked=b"transfer-encoding" in headers,
        )
        if error is None:
            await application(scope, receive, send)
            return
        start = {"status": error.status_code, "headers": [(b"content-type", b"application/json")]}
        await send({"type": "http.response.start", **start})
        await send({"type": "http.response.body", "body": encode_json(build_error_body(error))})

    return handle_request


def limit_wsgi_body(application: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        error = find_body_error(
            path=environ["PATH_INFO"],
            content_type=environ.get("CONTENT_TYPE", ""),
            content_length=environ.get("CONTENT_LENGTH", ""),
            is_chunked="HTTP_TRANSFER_ENCODING" in environ,
        )
        if error is None:
            return application(environ, start_response)
        status = HTTPStatus(error.status_code)
        start_response(f"{status.value} {status.phrase}", [("Content-Type", "application/json")])
        return [encode_json(build_error_body(error))]

    return handle_request
