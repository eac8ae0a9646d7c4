from datetime import UTC, date, datetime

import pytest
from django.utils import timezone

from tests.meetings.factories import MeetingFactory
from tests.orders.factories import OrderFactory, ShipmentFactory


def list_january_events(api):
    return api.get("/calendar", {"from": "2027-01-01", "to": "2027-01-31"}).json()["results"]


def list_january_dates(api):
    return [event["date"] for event in list_january_events(api)]


def test_each_dated_shipment_replaces_the_orders_eta(customer_api, company):
    order = OrderFactory(company=company, eta=date(2027, 1, 2))
    ShipmentFactory(order=order, eta=date(2027, 1, 26))
    ShipmentFactory(order=order, eta=date(2027, 1, 5))

    assert list_january_dates(customer_api) == ["2027-01-05", "2027-01-26"]


@pytest.mark.parametrize(
    "shipment_fields", [{"eta": None}, {"eta": date(2027, 1, 9), "voided_at": timezone.now()}]
)
def test_order_without_dated_shipment_uses_its_own_eta(customer_api, company, shipment_fields):
    ShipmentFactory(order=OrderFactory(company=company, eta=date(2027, 1, 2)), **shipment_fields)

    assert list_january_dates(customer_api) == ["2027-01-02"]


def test_cancelled_orders_have_no_events(customer_api, company):
    OrderFactory(company=company, status="cancelled", eta=date(2027, 1, 2))
    ShipmentFactory(order__company=company, order__status="cancelled", eta=date(2027, 1, 3))

    assert list_january_events(customer_api) == []


def test_other_companys_events_are_omitted(customer_api):
    OrderFactory(eta=date(2027, 1, 2))
    ShipmentFactory(eta=date(2027, 1, 3))
    MeetingFactory(start_at=datetime(2027, 1, 4, tzinfo=UTC))

    assert list_january_events(customer_api) == []


@pytest.mark.parametrize(
    "start_at", [datetime(2026, 12, 31, 11, tzinfo=UTC), datetime(2027, 2, 1, 9, 30, tzinfo=UTC)]
)
def test_meeting_in_period_in_some_time_zone_is_listed(customer_api, company, start_at):
    meeting = MeetingFactory(company=company, start_at=start_at)

    assert [event["id"] for event in list_january_events(customer_api)] == [str(meeting.id)]


@pytest.mark.parametrize(
    ("from_date", "to_date"),
    [("2027-01-02", "2027-01-01"), ("2027-01-01", "2028-01-01"), ("0001-01-01", "0001-01-02")],
)
def test_invalid_period_returns_400(customer_api, from_date, to_date):
    assert customer_api.get("/calendar", {"from": from_date, "to": to_date}).status_code == 400
