import logging
from collections.abc import AsyncIterator, Iterator
from typing import cast

from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIRequest
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse

from apps.common.errors import UnavailableError
from apps.common.exception_handlers import render_error
from apps.common.pages import Handler, build_page_handler, is_page_request

logger = logging.getLogger(__name__)


async def iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    read_chunk = sync_to_async(lambda: next(chunks, None))
    while (chunk := await read_chunk()) is not None:
        yield chunk


class RequestMiddleware:
    """Gives pages their session and CSRF handling, which API requests skip."""

    def __init__(self, get_response: Handler) -> None:
        self.get_api_response = get_response
        self.get_page_response = build_page_handler(get_response)

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if is_page_request(request):
            response = self.get_page_response(request)
        else:
            response = self.get_api_response(request)
            response.headers["Cache-Control"] = "no-store"
            response.headers["X-Content-Type-Options"] = "nosniff"

        # Under ASGI, Django would read a synchronous stream into memory before sending it.
        if isinstance(response, StreamingHttpResponse) and isinstance(request, ASGIRequest):
            chunks = cast(Iterator[bytes], response.streaming_content)
            response.streaming_content = iterate_in_thread(chunks)
        return response

    def process_exception(self, request: HttpRequest, error: Exception) -> HttpResponse | None:
        if isinstance(error, OperationalError | InterfaceError):
            logger.error("Database unavailable: %s", type(error).__name__)
            return render_error(request, UnavailableError(), 503)
        return None
