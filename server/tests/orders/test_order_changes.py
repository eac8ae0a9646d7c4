from datetime import date

import pytest

from apps.notifications.models import Notification
from tests.orders.factories import OrderFactory, ShipmentFactory


def test_forward_skip_writes_one_event(manager_api, order):
    response = manager_api.post(f"/orders/{order.id}/status", {"status": "shipped", "note": "Go"})

    history = [(event["from"], event["to"], event["note"]) for event in response.json()["history"]]
    assert history == [("confirmed", "shipped", "Go")]


def test_repeated_status_writes_nothing(manager_api, order):
    response = manager_api.post(f"/orders/{order.id}/status", {"status": "confirmed"})

    assert response.json()["history"] == []


@pytest.mark.parametrize(
    ("from_status", "to_status"),
    [("delivered", "confirmed"), ("shipped", "cancelled"), ("cancelled", "delivered")],
)
def test_invalid_transition_returns_409(manager_api, company, from_status, to_status):
    order = OrderFactory(company=company, status=from_status)

    response = manager_api.post(f"/orders/{order.id}/status", {"status": to_status})

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status_transition")


@pytest.mark.parametrize(
    "body", [{}, [], {"status": "lost"}, {"status": "shipped", "note": "x" * 501}]
)
def test_invalid_status_body_returns_400(manager_api, order, body):
    assert manager_api.post(f"/orders/{order.id}/status", body).status_code == 400


def test_status_change_notifies_customer(manager_api, customer, order, order_line):
    manager_api.post(f"/orders/{order.id}/status", {"status": "in_production"})

    assert list(Notification.objects.values_list("user_id", "resource_id", "title", "body")) == [
        (customer.id, order.id, "SO-1 is in production", "Waxy Maize Starch")
    ]


def test_delivering_order_delivers_its_shipments(manager_api, order):
    ShipmentFactory(order=order, eta=date(2027, 1, 14))

    body = manager_api.post(f"/orders/{order.id}/status", {"status": "delivered"}).json()

    assert body["shipments"][0]["deliveredAt"] == body["deliveredAt"] is not None


def test_eta_change_writes_event_with_reason(manager_api, company):
    order = OrderFactory(company=company, eta=date(2027, 1, 16))

    response = manager_api.post(f"/orders/{order.id}/eta", {"eta": "2027-01-19", "reason": "Fog"})

    [event] = response.json()["history"]
    assert (event["fromEta"], event["toEta"], event["note"]) == ("2027-01-16", "2027-01-19", "Fog")


@pytest.mark.parametrize(
    ("from_eta", "to_eta", "expected_title"),
    [
        (None, "2027-01-19", "SO-1 arrives 19 Jan"),
        (date(2027, 1, 16), "2027-01-19", "SO-1 now arrives 19 Jan"),
        (date(2027, 1, 16), None, "The arrival date of SO-1 is to be confirmed"),
    ],
)
def test_eta_change_notifies_customer(manager_api, customer, from_eta, to_eta, expected_title):
    order = OrderFactory(company=customer.company, number="SO-1", eta=from_eta)

    manager_api.post(f"/orders/{order.id}/eta", {"eta": to_eta})

    assert Notification.objects.get().title == expected_title


def test_repeated_eta_writes_nothing(manager_api, company):
    order = OrderFactory(company=company, eta=date(2027, 1, 16))

    response = manager_api.post(f"/orders/{order.id}/eta", {"eta": "2027-01-16"})

    assert response.json()["history"] == []


@pytest.mark.parametrize("status", ["delivered", "cancelled"])
def test_eta_change_of_closed_order_returns_409(manager_api, company, status):
    order = OrderFactory(company=company, status=status)

    response = manager_api.post(f"/orders/{order.id}/eta", {"eta": "2027-01-19"})

    assert (response.status_code, response.json()["code"]) == (409, "order_closed")
