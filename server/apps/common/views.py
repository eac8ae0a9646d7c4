import sys

from celery import current_app
from django.db import InterfaceError, OperationalError, connection, transaction
from django.http import HttpRequest, HttpResponse
from django.utils.decorators import method_decorator
from drf_spectacular.utils import extend_schema
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.errors import UnavailableError
from apps.common.exception_handlers import handle_server_error, render_error


def handle_uncaught_exception(request: HttpRequest) -> HttpResponse:
    """A page opens its transaction in middleware, where `process_exception` does not apply."""
    if isinstance(sys.exception(), OperationalError | InterfaceError):
        return render_error(request, UnavailableError(), 503)
    return handle_server_error(request)


@method_decorator(transaction.non_atomic_requests, name="dispatch")
class PublicApiView(APIView):
    """Needs no access token. It is not atomic, so a refusal can still commit a write."""

    authentication_classes = ()
    permission_classes = ()


class LivenessView(PublicApiView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        return Response(status=204)


class ReadinessView(PublicApiView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        try:
            with current_app.connection_for_write() as broker:
                broker.ensure_connection(max_retries=0)
        except (BrokerError, RedisError) as error:
            raise UnavailableError("The task broker is unavailable.") from error
        return Response(status=204)
