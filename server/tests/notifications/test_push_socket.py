from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

from apps.accounts.changes import Resource, publish_company_change
from apps.accounts.services.users import deactivate_user
from apps.notifications.models import Notification
from apps.notifications.services import notify_customers
from tests.notifications.factories import NotificationFactory, build_alert
from tests.support.openapi import validate_frame


@pytest.fixture
def push_socket(open_socket, customer_api):
    return open_socket("/push", customer_api.tokens.access)


@pytest.fixture
def registered_device(customer_api):
    customer_api.put(f"/devices/{uuid4()}")


def publish_order_change(company):
    publish_company_change(company_id=company.id, resource=Resource.ORDER, resource_id=uuid4())


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        socket.receive()
    return closed.value.rcvd.code


def test_registered_device_receives_notification(push_socket, registered_device, company):
    notify_customers(build_alert(company))

    frame = push_socket.receive()

    validate_frame("PushFrame", frame)
    assert frame["notification"]["id"] == str(Notification.objects.get().id)


def test_socket_without_device_receives_only_the_change(push_socket, company):
    notify_customers(build_alert(company))
    publish_order_change(company)

    frame = push_socket.receive()

    validate_frame("PushFrame", frame)
    assert frame["type"] == "change"


def test_pong_names_the_unacknowledged_notification(push_socket, registered_device, customer):
    notification = NotificationFactory(user=customer)

    push_socket.send({"type": "ping"})

    assert push_socket.receive() == {"type": "pong", "pendingNotificationId": str(notification.id)}


def test_invalid_token_closes_socket_with_4401(open_socket):
    assert receive_close_code(open_socket("/push", "invalid")) == 4401


def test_sign_out_closes_socket_before_the_next_frame(push_socket, customer_api, company):
    customer_api.post("/auth/logout", {"refresh": customer_api.tokens.refresh})

    publish_order_change(company)

    assert receive_close_code(push_socket) == 4401


def test_deactivation_closes_socket_on_the_next_ping(push_socket, customer):
    deactivate_user(user=customer)

    push_socket.send({"type": "ping"})

    assert receive_close_code(push_socket) == 4401


@pytest.mark.parametrize(
    ("payload", "expected_code"),
    [
        ("not json", "invalid_frame"),
        ("[]", "invalid_frame"),
        (b"{}", "invalid_frame"),
        ('{"type": "other"}', "invalid_frame"),
        pytest.param("x" * 70_000, "frame_too_large", id="oversized"),
    ],
)
def test_malformed_frame_gets_an_error(push_socket, payload, expected_code):
    push_socket.connection.send(payload)

    assert push_socket.receive()["code"] == expected_code
