"""Turns every failure into a `{code, message}` body."""

from collections.abc import Iterator
from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler, set_rollback

from apps.common.errors import ApplicationError, ForbiddenError, NotFoundError, ThrottledError
from apps.common.pages import is_page_request


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_field_errors(value, (*path, str(key)))
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            is_message = isinstance(value, str)
            yield from flatten_field_errors(value, path if is_message else (*path, str(index)))
    else:
        yield ".".join(path), str(detail)


def convert_validation_error(error: exceptions.ValidationError) -> ApplicationError:
    field_errors: dict[str, list[str]] = {}
    for field, message in flatten_field_errors(error.detail):
        field_errors.setdefault(field, []).append(message)
    first_message = next(iter(field_errors.values()))[0]
    return ApplicationError("validation_error", first_message, field_errors=field_errors)


def build_error_body(error: ApplicationError) -> dict[str, Any]:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.field_errors:
        body["fieldErrors"] = error.field_errors
    return body


def build_error_response(error: ApplicationError) -> JsonResponse:
    return JsonResponse(build_error_body(error), status=error.status_code)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, exceptions.ValidationError):
        error = convert_validation_error(error)
    elif isinstance(error, exceptions.PermissionDenied):
        error = ForbiddenError()

    if isinstance(error, ApplicationError):
        set_rollback()
        headers = {}
        if isinstance(error, ThrottledError):
            headers["Retry-After"] = str(error.retry_after_seconds)
        return Response(build_error_body(error), status=error.status_code, headers=headers)

    response = exception_handler(error, context)
    if response is not None:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "message": str(detail)}
    return response


def render_error(request: HttpRequest, error: ApplicationError, status: int) -> HttpResponse:
    if is_page_request(request):
        return render(None, "common/error.html", {"message": error.message}, status=status)
    return JsonResponse(build_error_body(error), status=status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, ApplicationError("bad_request", "The request is not valid."), 400)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, NotFoundError(), 404)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    error = ApplicationError("server_error", "Something went wrong on our side. Try again.")
    return render_error(request, error, 500)
