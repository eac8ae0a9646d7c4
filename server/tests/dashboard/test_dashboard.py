from datetime import UTC, date, datetime

import pytest
from django.utils import timezone
from factory import Iterator

from apps.orders.models import OrderEvent, OrderStatus
from tests.chat.factories import create_messages
from tests.inquiries.factories import InquiryFactory
from tests.meetings.factories import MeetingFactory
from tests.orders.factories import OrderFactory, ShipmentFactory, ShippingDocumentFactory

NOW = datetime(2027, 1, 10, 5, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW)


def create_document_event(company, **document_fields):
    document = ShippingDocumentFactory(order__company=company, **document_fields)
    return OrderEvent.objects.create(
        order=document.order, company=company, kind="document_added", document=document
    )


def test_company_without_records_has_an_empty_dashboard(customer_api):
    create_document_event(OrderFactory(eta=date(2027, 1, 12)).company)

    assert customer_api.get("/dashboard").json() == {
        "openOrderCount": 0,
        "inTransitCount": 0,
        "openInquiryCount": 0,
        "unreadChatCount": 0,
        "upcomingEvents": [],
        "latestChanges": [],
    }


def test_order_counts_follow_status(customer_api, company):
    OrderFactory.create_batch(len(OrderStatus), company=company, status=Iterator(OrderStatus))

    dashboard = customer_api.get("/dashboard").json()

    assert (dashboard["openOrderCount"], dashboard["inTransitCount"]) == (5, 1)


def test_open_inquiries_include_answered_ones(customer_api, company):
    InquiryFactory(company=company, status="open")
    InquiryFactory(company=company, status="answered")
    InquiryFactory(company=company, status="closed")

    assert customer_api.get("/dashboard").json()["openInquiryCount"] == 2


def test_unread_chat_count_counts_messages(customer_api, manager, company):
    create_messages(manager, company, 3)

    assert customer_api.get("/dashboard").json()["unreadChatCount"] == 3


def test_upcoming_events_are_the_next_five(customer_api, company):
    MeetingFactory.create_batch(5, company=company, start_at=datetime(2027, 1, 12, 9, tzinfo=UTC))
    OrderFactory(company=company, eta=date(2027, 1, 11))

    events = customer_api.get("/dashboard").json()["upcomingEvents"]

    assert [event["type"] for event in events] == ["delivery"] + ["meeting"] * 4


def test_upcoming_events_omit_delivered_shipment(customer_api, company):
    ShipmentFactory(order__company=company, eta=date(2027, 1, 12), delivered_at=NOW)

    assert customer_api.get("/dashboard").json()["upcomingEvents"] == []


@pytest.mark.parametrize(("utc_offset_minutes", "expected_count"), [(-600, 1), (780, 0)])
def test_today_follows_the_phones_offset(customer_api, company, utc_offset_minutes, expected_count):
    OrderFactory(company=company, eta=date(2027, 1, 9))

    dashboard = customer_api.get("/dashboard", {"utcOffsetMinutes": utc_offset_minutes}).json()

    assert len(dashboard["upcomingEvents"]) == expected_count


def test_latest_changes_omit_withdrawn_document(customer_api, company):
    current = create_document_event(company)
    create_document_event(company, withdrawn_at=timezone.now())

    changes = customer_api.get("/dashboard").json()["latestChanges"]

    assert [change["document"]["id"] for change in changes] == [str(current.document_id)]


def test_query_count_is_independent_of_row_count(customer_api, company):
    MeetingFactory.create_batch(2, company=company)
    ShipmentFactory.create_batch(2, order__company=company, eta=date(2027, 1, 12))
    create_document_event(company)
    create_document_event(company)

    assert customer_api.get("/dashboard").query_count == 8
