"""Each chat frame, sent by each actor for the tenant's company."""

import pytest
from websockets.exceptions import ConnectionClosed

from apps.chat.handlers import HANDLER_BY_TYPE, handle_client_frame
from apps.common.errors import ApplicationError
from tests.access.matrix import GET_USER_BY_ACTOR, Tenant
from tests.attachments.factories import AttachmentFactory
from tests.chat.factories import build_message_frame, call_as_user, create_message

COMPANY_FRAME_TYPES = ["message", "typing", "read"]
OUTCOME_BY_ACTOR = {
    "customer": "accepted",
    "manager": "accepted",
    "other_customer": "not_found",
    "other_manager": "not_found",
    "admin": "permission_denied",
}


@pytest.fixture
def tenant(company, customer):
    create_message(customer, company)
    return Tenant(company, customer, company.manager)


def get_outcome(user, frame):
    try:
        call_as_user(handle_client_frame, user, frame=frame)
    except ApplicationError as error:
        return error.code
    return "accepted"


def test_every_frame_type_is_covered():
    assert set(HANDLER_BY_TYPE) == {*COMPANY_FRAME_TYPES, "ping"}


@pytest.mark.parametrize("actor", OUTCOME_BY_ACTOR)
@pytest.mark.parametrize("frame_type", COMPANY_FRAME_TYPES)
def test_frame_has_expected_outcome_for_actor(tenant, frame_type, actor):
    frame = build_message_frame(type=frame_type, companyId=str(tenant.company.id))

    assert get_outcome(GET_USER_BY_ACTOR[actor](tenant), frame) == OUTCOME_BY_ACTOR[actor]


@pytest.mark.parametrize("actor", ["other_customer", "other_manager"])
def test_pong_omits_another_company(tenant, actor):
    user = GET_USER_BY_ACTOR[actor](tenant)

    result = call_as_user(handle_client_frame, user, frame={"type": "ping"})

    assert str(tenant.company.id) not in str(result.reply)


@pytest.mark.parametrize("frame_type", COMPANY_FRAME_TYPES)
def test_broadcast_addresses_only_members(tenant, frame_type):
    GET_USER_BY_ACTOR["other_customer"](tenant)
    frame = build_message_frame(type=frame_type, companyId=str(tenant.company.id))

    result = call_as_user(handle_client_frame, tenant.manager, frame=frame)

    assert set(result.broadcast.user_ids) - {tenant.manager.id} == {tenant.customer.id}


def test_attachment_of_another_company_is_not_found(customer):
    frame = build_message_frame(attachments=[str(AttachmentFactory().id)])

    assert get_outcome(customer, frame) == "not_found"


@pytest.mark.parametrize("path", ["/chat", "/push"])
def test_refresh_token_opens_no_socket(open_socket, customer_api, path):
    socket = open_socket(path, customer_api.tokens.refresh)

    with pytest.raises(ConnectionClosed, match="4401"):
        socket.receive()
