from unittest.mock import AsyncMock

import pytest
import redis
from websockets.exceptions import ConnectionClosed

from apps.accounts.services.companies import assign_manager
from apps.accounts.services.users import deactivate_user
from apps.chat.models import ChatMessage
from tests.accounts.factories import CompanyFactory, ManagerFactory
from tests.attachments.factories import AttachmentFactory
from tests.chat.factories import build_message_frame, create_message
from tests.support.api import ApiClient
from tests.support.openapi import validate_frame


@pytest.fixture
def customer_socket(open_socket, customer_api):
    return open_socket("/chat", customer_api.tokens.access)


@pytest.fixture
def manager_socket(open_socket, manager_api):
    return open_socket("/chat", manager_api.tokens.access)


def receive_valid_frame(socket):
    frame = socket.receive()
    validate_frame("ChatFrame", frame)
    return frame


def exchange_frame(socket, frame):
    socket.send(frame)
    return receive_valid_frame(socket)


def test_ack_carries_the_committed_id(customer_socket):
    ack = exchange_frame(customer_socket, build_message_frame())

    assert (ack["type"], ack["id"]) == ("ack", str(ChatMessage.objects.get().id))


def test_manager_receives_the_customer_message(customer_socket, manager_socket):
    customer_socket.send(build_message_frame(body=" Good morning "))

    assert receive_valid_frame(manager_socket)["body"] == "Good morning"


def test_attachment_needs_no_body(customer_socket, manager_socket, manager, company):
    attachment_id = str(AttachmentFactory(uploader=manager).id)

    manager_socket.send(
        build_message_frame(companyId=str(company.id), body="", attachments=[attachment_id])
    )

    assert receive_valid_frame(customer_socket)["attachments"][0]["id"] == attachment_id


def test_repeated_message_gets_the_same_ack(customer_socket):
    frame = build_message_frame()
    first_ack = exchange_frame(customer_socket, frame)

    customer_socket.send(frame)

    assert customer_socket.receive_type("ack") == first_ack


def test_socket_keeps_acknowledging_while_redis_is_down(customer_socket, monkeypatch):
    send_frame_to_users = AsyncMock(side_effect=redis.ConnectionError)
    monkeypatch.setattr("apps.chat.consumers.send_frame_to_users", send_frame_to_users)
    exchange_frame(customer_socket, build_message_frame())

    assert exchange_frame(customer_socket, build_message_frame())["sequenceNumber"] == 2


def test_typing_reaches_the_counterpart(customer_socket, manager_socket, customer):
    customer_socket.send({"type": "typing"})

    assert receive_valid_frame(manager_socket)["user"]["id"] == str(customer.id)


def test_read_reaches_the_counterpart(customer_socket, manager_socket, customer, company):
    create_message(customer, company)

    manager_socket.send({"type": "read", "companyId": str(company.id)})

    frame = receive_valid_frame(customer_socket)
    assert (frame["type"], frame["sequenceNumber"]) == ("read", 1)


def test_read_publishes_a_change_to_the_reader(
    customer_socket, open_socket, customer_api, manager, company
):
    create_message(manager, company)
    push_socket = open_socket("/push", customer_api.tokens.access)

    customer_socket.send({"type": "read"})

    assert push_socket.receive_type("change")["resource"] == "chat"


def test_pong_carries_the_last_sequence_number(customer_socket, manager, company):
    create_message(manager, company)

    pong = exchange_frame(customer_socket, {"type": "ping"})

    assert [row["lastSequenceNumber"] for row in pong["conversations"]] == [1]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"body": " "}, "validation_error"),
        pytest.param({"body": "x" * 4001}, "validation_error", id="long-body"),
        ({"attachments": ["x"]}, "validation_error"),
        ({"companyId": []}, "validation_error"),
        ({"type": "other"}, "invalid_frame"),
        ({"type": []}, "invalid_frame"),
    ],
)
def test_invalid_frame_gets_an_error_with_its_client_id(customer_socket, overrides, expected_code):
    error = exchange_frame(customer_socket, build_message_frame(clientId="a", **overrides))

    assert (error["code"], error["clientId"]) == (expected_code, "a")


def test_refused_attachment_uses_no_sequence_number(customer_socket):
    exchange_frame(customer_socket, build_message_frame(attachments=[str(AttachmentFactory().id)]))

    assert exchange_frame(customer_socket, build_message_frame())["sequenceNumber"] == 1


@pytest.mark.parametrize("frame_type", ["message", "typing", "read"])
def test_frame_for_another_company_is_refused(customer_socket, frame_type):
    frame = build_message_frame(type=frame_type, companyId=str(CompanyFactory().id))

    assert exchange_frame(customer_socket, frame)["code"] == "not_found"


@pytest.mark.parametrize("frame_type", ["message", "typing", "read"])
def test_unassigned_manager_cannot_send(manager_socket, company, frame_type):
    assign_manager(companies=[company], manager=ManagerFactory())

    frame = build_message_frame(type=frame_type, companyId=str(company.id))

    assert exchange_frame(manager_socket, frame)["code"] == "not_found"


def test_unassigned_manager_receives_no_frame_in_flight(
    customer_socket, manager_socket, manager, company, monkeypatch
):
    # The members are those of a broadcast that was addressed before the reassignment.
    assign_manager(companies=[company], manager=ManagerFactory())
    members = {manager.id: manager.role}
    monkeypatch.setattr("apps.chat.selectors.get_role_by_member_id", lambda company_id: members)

    customer_socket.send({"type": "typing"})
    exchange_frame(customer_socket, {"type": "ping"})

    assert exchange_frame(manager_socket, {"type": "ping"}) == {"type": "pong", "conversations": []}


def test_deactivated_user_cannot_send(customer_socket, customer):
    deactivate_user(user=customer)

    with pytest.raises(ConnectionClosed, match="4401"):
        exchange_frame(customer_socket, build_message_frame())
    assert not ChatMessage.objects.exists()


def test_deactivated_user_receives_nothing(customer_socket, manager_socket, customer, company):
    deactivate_user(user=customer)

    exchange_frame(manager_socket, build_message_frame(companyId=str(company.id)))

    with pytest.raises(ConnectionClosed, match="4401"):
        exchange_frame(customer_socket, {"type": "ping"})


def test_administrator_cannot_send(open_socket, administrator):
    socket = open_socket("/chat", ApiClient(administrator).tokens.access)

    assert exchange_frame(socket, build_message_frame())["code"] == "permission_denied"
