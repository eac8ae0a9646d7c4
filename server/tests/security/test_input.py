import json
from base64 import urlsafe_b64encode

import pytest
from werkzeug.test import Client

from apps.common.limits import MAX_FRAME_BYTES, MAX_JSON_DEPTH
from config import wsgi
from tests.chat.factories import build_message_frame
from tests.integration.clients import create_api_key, create_key_client
from tests.meetings.factories import build_meeting_body
from tests.orders.factories import OrderFactory
from tests.support.files import build_upload
from tests.support.pages import PageClient

EXTREME_DATES = ["0001-01-01", "0027-01-11", "9999-12-31"]


def build_nested_json(depth):
    return '{"type":' + "[" * (depth - 1) + "]" * (depth - 1) + "}"


@pytest.mark.parametrize(
    ("depth", "expected_code"),
    [
        (MAX_JSON_DEPTH, "validation_error"),
        (MAX_JSON_DEPTH + 1, "nesting_too_deep"),
        (1020, "nesting_too_deep"),
    ],
)
def test_body_nesting_is_limited(customer_api, depth, expected_code):
    body = build_nested_json(depth)

    response = customer_api.generic("POST", "/inquiries", body, "application/json")

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        (build_nested_json(1020), "nesting_too_deep"),
        (json.dumps(build_message_frame(body="x" * MAX_FRAME_BYTES)), "frame_too_large"),
    ],
    ids=["nesting", "size"],
)
def test_frame_past_a_limit_gets_an_error(open_socket, customer_api, text, expected_code):
    chat = open_socket("/chat", customer_api.tokens.access)

    chat.connection.send(text)

    assert chat.receive()["code"] == expected_code


@pytest.mark.parametrize(
    ("parameter", "expected_status"),
    [
        ("charset=UTF-8", 204),
        ('charset="ISO-8859-1"; a=b', 204),
        ("charset=hex", 415),
        ("charset=utf-7", 415),
        ("charset=utf-8; charset=utf-7", 415),
        ("charset*=''hex", 415),
    ],
)
def test_only_common_charsets_are_accepted(parameter, expected_status):
    client = Client(wsgi.application)

    response = client.get("/health/live?a=b", content_type=f"application/json; {parameter}")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("value", "expected_status"), [("%00", 400), ("%ED%A0%80", 200), ("%FF", 200), ("%25_\\", 200)]
)
@pytest.mark.parametrize(
    "url", ["/orders?q=", "/products?q=", "/products?industry=", "/products/facets?char=a:"]
)
def test_malformed_query_text_causes_no_server_error(customer_api, url, value, expected_status):
    assert customer_api.get(url + value).status_code == expected_status


@pytest.mark.parametrize(
    "cursor",
    [
        "%00",
        "%ED%A0%80.%FF",
        urlsafe_b64encode(b'["2027-01-01T00:00:00+23:59", "\\u0000"]').decode(),
        urlsafe_b64encode(b"[" * 1020 + b"]" * 1020).decode(),
    ],
    ids=["NUL", "surrogate", "offset", "nesting"],
)
def test_forged_cursor_returns_400(customer_api, cursor):
    assert customer_api.get(f"/notifications?cursor={cursor}").status_code == 400


@pytest.mark.parametrize(
    ("name", "expected_status"),
    [("a\x00.pdf", 400), (build_upload(), 400), ("x" * 3_000_000, 400), ("x" * 100_000, 201)],
    ids=["NUL", "file part", "past the form limit", "long"],
)
def test_upload_name_causes_no_server_error(customer_api, name, expected_status):
    body = {"file": build_upload(), "name": name}

    response = customer_api.post("/attachments", body, format="multipart")

    assert response.status_code == expected_status


@pytest.mark.parametrize("day", EXTREME_DATES)
def test_extreme_eta_is_refused(manager_api, company, day):
    response = manager_api.post(f"/orders/{OrderFactory(company=company).id}/eta", {"eta": day})

    assert list(response.json()["fieldErrors"]) == ["eta"]


@pytest.mark.parametrize("day", EXTREME_DATES)
def test_extreme_meeting_time_is_refused(manager_api, company, day):
    body = build_meeting_body(company, startAt=f"{day}T00:00+14:00", endAt=f"{day}T23:00-12:00")

    assert list(manager_api.post("/meetings", body).json()["fieldErrors"]) == ["startAt", "endAt"]


@pytest.mark.parametrize("day", EXTREME_DATES)
def test_extreme_order_date_from_the_erp_is_refused(day):
    client = create_key_client(create_api_key())

    response = client.put(f"/integration/orders/{OrderFactory().number}", {"orderDate": day})

    assert list(response.json()["fieldErrors"]) == ["orderDate"]


def test_extreme_eta_in_the_portal_is_refused(administrator):
    url = f"/admin/orders/order/{OrderFactory().id}/eta/"

    response = PageClient(administrator).post(url, {"eta": "0027-01-11"})

    assert list(response.context["form"].errors) == ["eta"]


def test_extreme_dates_are_valid_order_filters(customer_api):
    assert customer_api.get("/orders?from=0001-01-01&to=9999-12-31").status_code == 200
