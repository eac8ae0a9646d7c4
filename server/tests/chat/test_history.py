from functools import partial

import pytest

from apps.chat.models import ChatMessage
from tests.accounts.factories import CompanyFactory, CustomerFactory
from tests.attachments.factories import AttachmentFactory
from tests.chat.factories import create_message, create_messages, read_messages
from tests.support.concurrency import run_concurrently


def list_sequence_numbers(api, query=""):
    return [row["sequenceNumber"] for row in api.get(f"/chat?{query}").json()["results"]]


def test_empty_conversation_has_no_messages(customer_api):
    assert list_sequence_numbers(customer_api) == []


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [("", [3, 2, 1]), ("since=0", [1, 2, 3]), ("since=2", [3]), (f"since={10**30}", [])],
)
def test_since_selects_range_and_order(customer_api, customer, company, query, expected_numbers):
    create_messages(customer, company, 3)

    assert list_sequence_numbers(customer_api, query) == expected_numbers


@pytest.mark.parametrize(
    ("query", "message_count", "expected_numbers"), [("", 21, [1]), ("since=0", 101, [101])]
)
def test_cursor_returns_the_next_page(
    customer_api, customer, company, query, message_count, expected_numbers
):
    ChatMessage.objects.bulk_create(
        ChatMessage(company=company, author=customer, client_id=number, sequence_number=number)
        for number in range(1, message_count + 1)
    )

    cursor = customer_api.get(f"/chat?{query}").json()["nextCursor"]

    assert list_sequence_numbers(customer_api, f"{query}&cursor={cursor}") == expected_numbers


@pytest.mark.parametrize("query", ["since=-1", "since=x", "cursor=x"])
def test_invalid_parameter_returns_400(customer_api, query):
    assert customer_api.get(f"/chat?{query}").status_code == 400


def test_manager_must_name_the_company(manager_api):
    assert list(manager_api.get("/chat").json()["fieldErrors"]) == ["companyId"]


def test_page_carries_the_counterpart_read_position(customer_api, customer, manager, company):
    create_messages(customer, company, 3)

    read_messages(manager, company, 2)

    assert customer_api.get("/chat").json()["counterpartReadSequenceNumber"] == 2


def test_concurrent_senders_get_gapless_sequence_numbers(transactional_db, company):
    authors = CustomerFactory.create_batch(4, company=company)

    run_concurrently(*(partial(create_messages, author, company, 3) for author in authors))

    numbers = ChatMessage.objects.values_list("sequence_number", flat=True)
    assert sorted(numbers) == list(range(1, 13))


def test_concurrent_repeats_store_one_message(transactional_db, customer, company):
    run_concurrently(*[partial(create_message, customer, company, client_id="same")] * 4)

    assert ChatMessage.objects.count() == 1


def test_conversations_start_with_the_newest_message(manager_api, manager):
    older, newer = CompanyFactory.create_batch(2, manager=manager)
    create_message(manager, older, body="older")
    create_messages(manager, newer, 2, body="newer")

    rows = manager_api.get("/conversations").json()["results"]

    bodies = [row["lastMessage"] and row["lastMessage"]["body"] for row in rows]
    assert bodies == ["newer", "older", None]


def test_customer_counterpart_is_the_manager(customer_api, manager):
    rows = customer_api.get("/conversations").json()["results"]

    assert [row["counterpartName"] for row in rows] == [manager.name]


def test_manager_counterpart_is_the_company(manager_api, company):
    rows = manager_api.get("/conversations").json()["results"]

    assert [row["counterpartName"] for row in rows] == [company.name]


@pytest.mark.parametrize("path", ["/chat", "/conversations"])
@pytest.mark.parametrize("message_count", [0, 5])
def test_query_count_is_constant(customer_api, customer, company, path, message_count):
    create_messages(customer, company, message_count)
    create_message(customer, company, attachment_ids=[AttachmentFactory(uploader=customer).id])

    assert customer_api.get(path).query_count == 4
