from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from websockets.exceptions import ConnectionClosed

from tests.faults.support.clients import REQUEST_TIMEOUT_SECONDS, ApiClient, open_socket
from tests.faults.support.faults import stop_services
from tests.faults.support.processes import HOST


def receive_close_code(deployment, path, member):
    with (
        open_socket(deployment.socket_ports[0], path, member) as socket,
        pytest.raises(ConnectionClosed) as closed,
    ):
        socket.recv(REQUEST_TIMEOUT_SECONDS)
    return closed.value.rcvd.code


def fill_connection_pool(api):
    with ThreadPoolExecutor(10) as executor:
        list(executor.map(api.get_json, ["/dashboard"] * 50))


@pytest.mark.parametrize(("service", "path"), [("redis", "/chat"), ("postgresql", "/push")])
def test_new_socket_closes_with_4503(deployment, company, service, path):
    with stop_services(getattr(deployment, service)):
        close_code = receive_close_code(deployment, path, company["manager"])

    assert close_code == 4503


@pytest.mark.parametrize(
    ("service", "path", "expected_type"),
    [
        ("redis", "/health/ready", "application/json"),
        ("postgresql", "/health/ready", "application/json"),
        ("postgresql", "/admin/login/", "text/html; charset=utf-8"),
    ],
)
def test_route_gets_503(deployment, service, path, expected_type):
    with stop_services(getattr(deployment, service)):
        response = requests.get(deployment.api_url + path, timeout=REQUEST_TIMEOUT_SECONDS)

    assert (response.status_code, response.headers["Content-Type"]) == (503, expected_type)


def test_first_request_after_postgresql_restart_succeeds(deployment, company):
    api = ApiClient(f"http://{HOST}:{deployment.socket_ports[1]}", company["customers"][0])
    fill_connection_pool(api)
    deployment.postgresql.stop()
    deployment.postgresql.start()

    response = api.request("GET", "/me")

    assert response.status_code == 200
