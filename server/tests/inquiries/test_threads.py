from functools import partial

import pytest

from apps.inquiries.models import InquiryMessage
from apps.notifications.models import Notification
from tests.accounts.factories import CustomerFactory
from tests.attachments.factories import AttachmentFactory
from tests.inquiries.factories import (
    ClaimFactory,
    InquiryFactory,
    InquiryMessageFactory,
    build_reply_body,
)
from tests.support.api import ApiClient
from tests.support.concurrency import run_concurrently


@pytest.fixture
def api_by_role(customer_api, manager_api):
    return {"customer": customer_api, "manager": manager_api}


@pytest.fixture
def inquiry(company, customer):
    return InquiryFactory(company=company, author=customer)


def post_reply(api, inquiry, **overrides):
    return api.post(f"/inquiries/{inquiry.id}/messages", build_reply_body(**overrides))


def post_status(api, inquiry, status="closed", **values):
    return api.post(f"/inquiries/{inquiry.id}/status", {"status": status, **values})


def get_detail(api, inquiry):
    return api.get(f"/inquiries/{inquiry.id}").json()


@pytest.mark.parametrize(
    ("role", "status", "expected_status"),
    [
        ("manager", "open", "answered"),
        ("manager", "answered", "answered"),
        ("manager", "closed", "closed"),
        ("customer", "open", "open"),
        ("customer", "answered", "open"),
        ("customer", "closed", "open"),
    ],
)
def test_reply_sets_status(api_by_role, company, role, status, expected_status):
    inquiry = InquiryFactory(company=company, status=status)

    post_reply(api_by_role[role], inquiry)

    assert get_detail(api_by_role[role], inquiry)["status"] == expected_status


@pytest.mark.parametrize(
    ("role", "status", "expected_can_close", "expected_status_code"),
    [
        ("manager", "open", True, 200),
        ("manager", "answered", True, 200),
        ("manager", "closed", False, 200),
        ("customer", "open", False, 409),
        ("customer", "answered", True, 200),
        ("customer", "closed", False, 200),
    ],
)
def test_closing_depends_on_role_and_status(
    api_by_role, company, role, status, expected_can_close, expected_status_code
):
    inquiry = InquiryFactory(company=company, status=status)

    assert get_detail(api_by_role[role], inquiry)["canClose"] is expected_can_close
    assert post_status(api_by_role[role], inquiry).status_code == expected_status_code


def test_only_a_reply_sets_answered(manager_api, inquiry):
    assert post_status(manager_api, inquiry, "answered").status_code == 409


@pytest.mark.parametrize("status", ["open", "closed"])
def test_manager_records_the_outcome_of_a_claim(manager_api, company, status):
    claim = ClaimFactory(company=company, status=status)

    response = post_status(manager_api, claim, outcome="credit")

    assert {"status": "closed", "outcome": "credit"}.items() <= response.json().items()


def test_closing_a_reopened_claim_keeps_its_outcome(customer_api, company):
    claim = ClaimFactory(company=company, status="answered", outcome="credit")

    assert post_status(customer_api, claim).json()["outcome"] == "credit"


def test_customer_cannot_record_an_outcome(customer_api, company):
    claim = ClaimFactory(company=company, status="answered")

    assert post_status(customer_api, claim, outcome="credit").status_code == 403


def test_question_has_no_outcome(manager_api, inquiry):
    assert post_status(manager_api, inquiry, outcome="credit").status_code == 400


def test_follow_up_keeps_the_waiting_time(customer_api, inquiry):
    waiting_since = get_detail(customer_api, inquiry)["waitingSince"]

    post_reply(customer_api, inquiry)

    assert get_detail(customer_api, inquiry)["waitingSince"] == waiting_since


def test_reopening_restarts_the_waiting_time(customer_api, company):
    inquiry = InquiryFactory(company=company, status="answered")

    reply = post_reply(customer_api, inquiry).json()

    assert get_detail(customer_api, inquiry)["waitingSince"] == reply["at"]


def test_reply_becomes_the_preview_on_one_line(manager_api, inquiry):
    post_reply(manager_api, inquiry, body="Yes.\n\nFor two years.")

    assert get_detail(manager_api, inquiry)["lastMessagePreview"] == "Yes. For two years."


def test_manager_reply_notifies_the_customer(manager_api, inquiry, customer):
    post_reply(manager_api, inquiry)

    assert Notification.objects.get().user == customer


def test_repeated_reply_leaves_the_status(customer_api, manager_api, inquiry):
    post_reply(customer_api, inquiry, clientId="same")
    post_reply(manager_api, inquiry)

    post_reply(customer_api, inquiry, clientId="same")

    assert get_detail(customer_api, inquiry)["status"] == "answered"


def test_concurrent_replies_store_one_message(transactional_db, customer, inquiry):
    requests = [partial(post_reply, ApiClient(customer), inquiry, clientId="a") for _ in range(4)]

    responses = run_concurrently(*requests)

    expected_id = str(InquiryMessage.objects.get().id)
    assert {response.json()["id"] for response in responses} == {expected_id}


def test_client_id_of_another_thread_returns_409(customer_api, inquiry, company):
    post_reply(customer_api, inquiry, clientId="same")

    response = post_reply(customer_api, InquiryFactory(company=company), clientId="same")

    assert response.status_code == 409


def test_thread_keeps_messages_of_an_author_who_changed_company(customer_api, inquiry):
    InquiryMessageFactory(inquiry=inquiry, author=CustomerFactory())

    messages = get_detail(customer_api, inquiry)["messages"]

    assert [message["author"]["name"] for message in messages] == ["Former contact"]


@pytest.mark.parametrize("message_count", [1, 10])
def test_detail_query_count_is_constant(customer_api, inquiry, message_count):
    attachment = AttachmentFactory(company=inquiry.company)
    InquiryMessageFactory.create_batch(
        message_count, inquiry=inquiry, attachment_ids=[attachment.id]
    )

    assert customer_api.get(f"/inquiries/{inquiry.id}").query_count == 4
