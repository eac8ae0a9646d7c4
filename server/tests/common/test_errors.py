import logging
from unittest.mock import patch

import pytest
from django.db import OperationalError

from apps.common.logging import RedactionFilter
from tests.support.pages import PageClient


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"[]",
        b"null",
        b'{"email": "a\\u0000", "password": "b"}',
        b'"\\ud800"',
        b"\xff",
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
def test_malformed_body_returns_400(anonymous_api, body):
    response = anonymous_api.generic("POST", "/auth/login", body, "application/json")

    assert response.status_code == 400


def test_validation_error_names_each_field(anonymous_api):
    response = anonymous_api.post("/auth/login", {})

    assert list(response.json()["fieldErrors"]) == ["email", "password"]


def test_nested_field_error_has_dotted_name(customer_api):
    response = customer_api.post("/notifications/ack", {"ids": ["not-a-uuid"]})

    assert list(response.json()["fieldErrors"]) == ["ids.0"]


def test_unknown_path_returns_json_404(anonymous_api):
    assert anonymous_api.get("/unknown").json()["code"] == "not_found"


def test_unknown_page_returns_html_404():
    response = PageClient().get("/password/unknown")

    assert (response.status_code, response["Content-Type"]) == (404, "text/html; charset=utf-8")


def test_unsupported_method_returns_405(customer_api):
    assert customer_api.delete("/me").json()["code"] == "method_not_allowed"


def test_database_outage_returns_503(customer_api):
    with patch("apps.accounts.authentication.enter_user_scope", side_effect=OperationalError):
        response = customer_api.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/chat?token=secret", "/password/id/secret"])
def test_log_filter_redacts_token(path):
    record = logging.makeLogRecord({"msg": '"WebSocket %s" [accepted]', "args": (path,)})

    RedactionFilter().filter(record)

    assert "secret" not in record.getMessage()
