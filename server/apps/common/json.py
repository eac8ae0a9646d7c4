from collections.abc import Iterable, Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from apps.common.errors import ApplicationError
from apps.common.limits import MAX_JSON_DEPTH


def encode_json(data: Any) -> bytes:
    return orjson.dumps(data, option=orjson.OPT_UTC_Z)


def validate_nesting(value: Any, remaining_depth: int = MAX_JSON_DEPTH) -> None:
    """orjson accepts 1,024 levels, which exceeds the recursion limit of `str(value)`."""
    if not isinstance(value, dict | list):
        return
    if remaining_depth == 0:
        raise ApplicationError(
            "nesting_too_deep", f"JSON can be nested at most {MAX_JSON_DEPTH} levels deep."
        )
    for child in value.values() if isinstance(value, dict) else value:
        validate_nesting(child, remaining_depth - 1)


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = orjson.loads(stream.read())
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The request is not valid JSON: {error}") from error
        validate_nesting(data)
        return data


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)


class JsonOnlyNegotiation(DefaultContentNegotiation):
    """Ignores Accept, so that a client that asks for a PDF still gets errors as JSON."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
