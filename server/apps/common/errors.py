"""Errors that services and selectors raise. Each `message` is shown to a user."""

from typing import TypeVar

from django.db.models import Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)
RowT = TypeVar("RowT")


class ApplicationError(Exception):
    status_code = 400

    def __init__(
        self, code: str, message: str, *, field_errors: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors


class InvalidFieldError(ApplicationError):
    """`field` is the name in the request body, dotted when nested (`lines.0.quantity`)."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__("validation_error", message, field_errors={field: [message]})
        self.field = field


class UnauthorizedError(ApplicationError):
    status_code = 401


class ForbiddenError(ApplicationError):
    status_code = 403

    def __init__(self, message: str = "Your account can't do this.") -> None:
        super().__init__("permission_denied", message)


class NotFoundError(ApplicationError):
    status_code = 404

    def __init__(self, message: str = "We couldn't find this. It may have been removed.") -> None:
        super().__init__("not_found", message)


class ConflictError(ApplicationError):
    status_code = 409


class ThrottledError(ApplicationError):
    status_code = 429

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__("throttled", message)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ApplicationError):
    status_code = 503

    def __init__(
        self, message: str = "Millrace is briefly unavailable. Try again shortly."
    ) -> None:
        super().__init__("service_unavailable", message)


def get_or_not_found(queryset: QuerySet[ModelT, RowT], **lookups: object) -> RowT:
    """Return the matching row. A missing row and a hidden row raise the same error."""
    try:
        return queryset.get(**lookups)
    except queryset.model.DoesNotExist:  # type: ignore[attr-defined]
        raise NotFoundError from None
