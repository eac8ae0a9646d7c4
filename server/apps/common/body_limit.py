"""Refuses oversized requests before Django, which reads a whole body before authentication."""

from collections.abc import Awaitable, Callable
from typing import Any

import orjson

from apps.common import limits

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]


def get_size_limit(path: str, content_type: bytes) -> tuple[int, str]:
    """Return the largest accepted body in bytes, and the message for a larger one."""
    if path.startswith("/admin/"):
        megabytes = limits.MAX_PORTAL_BODY_BYTES // limits.MEBIBYTE
        return limits.MAX_PORTAL_BODY_BYTES, f"A form and its files can be at most {megabytes} MB."
    if content_type.startswith(b"multipart/"):
        megabytes = limits.MAX_UPLOAD_BYTES // limits.MEBIBYTE
        return limits.MAX_MULTIPART_BODY_BYTES, f"A file can be at most {megabytes} MB."
    megabytes = limits.MAX_JSON_BODY_BYTES // limits.MEBIBYTE
    return limits.MAX_JSON_BODY_BYTES, f"A request can be at most {megabytes} MB."


async def send_error(send: Any, *, status: int, code: str, message: str) -> None:
    body = orjson.dumps({"code": code, "message": message})
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": status, "headers": headers})
    await send({"type": "http.response.body", "body": body})


def limit_request_body(application: AsgiApplication) -> AsgiApplication:
    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        headers = dict(scope["headers"])
        max_bytes, message = get_size_limit(scope["path"], headers.get(b"content-type", b""))
        if b"transfer-encoding" in headers:
            message = "The request needs a Content-Length header."
            await send_error(send, status=411, code="length_required", message=message)
        elif int(headers.get(b"content-length", 0)) > max_bytes:
            await send_error(send, status=413, code="request_too_large", message=message)
        else:
            await application(scope, receive, send)

    return handle_request
