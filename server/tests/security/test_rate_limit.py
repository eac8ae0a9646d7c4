import socket
from datetime import UTC, datetime

import pytest
import time_machine

from apps.common.rate_limit import get_counter
from tests.accounts.factories import CustomerFactory
from tests.chat.factories import build_message_frame
from tests.integration.clients import create_api_key, create_key_client
from tests.support.api import ApiClient


@pytest.fixture(autouse=True)
def clock(settings):
    settings.REQUESTS_PER_MINUTE = 1
    with time_machine.travel(datetime(2027, 1, 11, 9, 0, 20, tzinfo=UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def unresponsive_redis(settings):
    """A bound loopback socket: it refuses connections until `listen`, and then never replies."""
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{server.getsockname()[1]}"
        yield server
    get_counter.cache_clear()


def test_request_past_the_limit_returns_429(customer_api):
    customer_api.get("/me")

    response = customer_api.get("/me")

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_retry_after_names_the_end_of_the_window(customer_api):
    customer_api.get("/me")

    assert customer_api.get("/me")["Retry-After"] == "40"


def test_refused_request_runs_no_query(customer_api):
    customer_api.get("/me")

    assert customer_api.get("/me").query_count == 0


def test_next_window_admits_requests(customer_api, clock):
    customer_api.get("/me")

    clock.shift(40)

    assert customer_api.get("/me").status_code == 200


def test_colleague_at_the_same_address_is_admitted(customer_api, company):
    customer_api.get("/me")

    assert ApiClient(CustomerFactory(company=company)).get("/me").status_code == 200


def test_refresh_counts_toward_its_sign_in(customer_api):
    customer_api.get("/me")

    response = customer_api.post("/auth/refresh", {"refresh": customer_api.tokens.refresh})

    assert response.status_code == 429


def test_api_key_is_limited():
    client = create_key_client(create_api_key())
    client.get("/integration/orders")

    assert client.get("/integration/orders").status_code == 429


def test_frame_past_the_limit_gets_an_error_with_its_client_id(open_socket, customer_api):
    chat = open_socket("/chat", customer_api.tokens.access)
    chat.send({"type": "ping"})

    chat.send(build_message_frame(clientId="second"))

    error = chat.receive_type("error")
    assert (error["code"], error["clientId"]) == ("throttled", "second")


def test_push_ping_past_the_limit_gets_an_error(open_socket, customer_api):
    push = open_socket("/push", customer_api.tokens.access)
    push.send({"type": "ping"})

    push.send({"type": "ping"})

    assert push.receive_type("error")["code"] == "throttled"


def test_request_is_admitted_while_redis_is_down(customer_api, unresponsive_redis):
    assert customer_api.get("/me").status_code == 200


def test_request_is_admitted_while_redis_is_frozen(customer_api, unresponsive_redis):
    unresponsive_redis.listen()

    assert customer_api.get("/me").status_code == 200


def test_failure_suspends_further_redis_calls(customer_api, unresponsive_redis, caplog):
    customer_api.get("/me")

    customer_api.get("/me")

    assert caplog.text.count("Rate limit suspended") == 1
