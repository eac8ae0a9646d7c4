from collections.abc import Sequence
from typing import Any

from django.core.exceptions import ValidationError
from django.core.signing import BadSignature, Signer
from django.db.models import Q, QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.errors import InvalidFieldError


def get_cursor_signer() -> Signer:
    """A cursor is signed, so that only values read from a row reach the query."""
    return Signer(salt="cursor", sep=".")


def encode_cursor(row: Any, ordering: Sequence[str]) -> str:
    row_values = row if isinstance(row, dict) else vars(row)
    values = [str(row_values[field.removeprefix("-")]) for field in ordering]
    return get_cursor_signer().sign_object(values)


def build_cursor_filter(cursor: str, ordering: Sequence[str]) -> Q:
    """Return the filter for the rows that follow `cursor` in `ordering`."""
    values = get_cursor_signer().unsign_object(cursor)
    is_after = Q()
    for field, value in reversed(list(zip(ordering, values, strict=True))):
        name = field.removeprefix("-")
        lookup = f"{name}__lt" if field.startswith("-") else f"{name}__gt"
        is_strictly_after = Q((lookup, value))
        # `a <= x AND (a < x OR ...)` gives PostgreSQL an index range, unlike a plain OR.
        is_after = (
            Q((f"{lookup}e", value)) & (is_strictly_after | is_after)
            if is_after
            else is_strictly_after
        )
    return is_after


class KeysetPagination(BasePagination):
    """Pages by the queryset's ordering, which must be unique and use no nullable or text field."""

    page_size = 20
    next_cursor: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        ordering = queryset.query.order_by
        if cursor := request.query_params.get("cursor"):
            queryset = self.filter_after_cursor(queryset, cursor)
        rows = list(queryset[: self.page_size + 1])
        page = rows[: self.page_size]
        if len(rows) > self.page_size:
            self.next_cursor = encode_cursor(page[-1], ordering)
        return page

    def filter_after_cursor(self, queryset: QuerySet[Any], cursor: str) -> QuerySet[Any]:
        ordering = [str(field) for field in queryset.query.order_by]
        try:
            return queryset.filter(build_cursor_filter(cursor, ordering))
        except (BadSignature, ValueError, ValidationError) as error:
            raise InvalidFieldError("cursor", "This list has changed. Reload it.") from error

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "nextCursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": ["string", "null"]}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]
