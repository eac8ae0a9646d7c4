from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import Resolver404, resolve
from rest_framework.test import APIClient

from apps.accounts.services.sign_ins import create_sign_in
from tests.support.database import restricted_connection
from tests.support.openapi import validate_response


class ApiClient(APIClient):
    """Sends JSON with a real token, under row-level security, and validates each response.

    `response.query_count` counts the request's statements, authentication included.
    """

    def __init__(self, user=None):
        super().__init__(SERVER_NAME="127.0.0.1")
        self.default_format = "json"
        if user is not None:
            self.tokens = create_sign_in(user=user)
            self.set_bearer_token(self.tokens.access)

    def set_bearer_token(self, token):
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    def request(self, **request):
        with restricted_connection(), CaptureQueriesContext(connection) as queries:
            response = super().request(**request)
            response.query_count = sum("SAVEPOINT" not in query["sql"] for query in queries)
        validate_response(
            route=find_route(request["PATH_INFO"]),
            method=request["REQUEST_METHOD"].lower(),
            response=response,
        )
        return response


def find_route(path):
    try:
        return resolve(path).route
    except Resolver404:
        return None
