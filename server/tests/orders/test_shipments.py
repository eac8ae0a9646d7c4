from datetime import date

import pytest

from apps.notifications.models import Notification
from tests.orders.factories import (
    OrderFactory,
    OrderLineFactory,
    ShipmentFactory,
    ShipmentLineFactory,
)


def post_shipment(api, order, **values):
    return api.post(f"/orders/{order.id}/shipments", {"mode": "truck", **values})


def list_event_kinds(order):
    return list(order.events.order_by("at").values_list("kind", flat=True))


def test_create_stores_request_values(manager_api, order):
    destination = {"name": "Busan plant", "lat": 35.1, "lng": 129.0}
    values = {"number": "S1", "carrierRef": "MSKU", "destination": destination, "eta": "2027-01-14"}

    response = post_shipment(manager_api, order, **values)

    assert response.json().items() >= values.items()


def test_create_accepts_quantity_above_ordered(manager_api, order, order_line):
    line = {"orderLineId": str(order_line.id), "quantity": "12.740", "lotNumber": "L1"}

    response = post_shipment(manager_api, order, lines=[line])

    assert response.json()["lines"][0].items() >= line.items()


def test_create_generates_unused_number(manager_api, order):
    ShipmentFactory(order=order, number="SO-1-2")

    assert post_shipment(manager_api, order).json()["number"] == "SO-1-3"


def test_create_notifies_customer(manager_api, customer, order):
    post_shipment(manager_api, order, carrierRef="MSKU", eta="2027-01-14")

    assert list(Notification.objects.values_list("title", "body")) == [
        ("SO-1 has a new shipment", "MSKU · Arrives 14 Jan")
    ]


def test_repeated_client_id_returns_stored_shipment(manager_api, order):
    shipment_id = post_shipment(manager_api, order, clientId="client-1").json()["id"]

    response = post_shipment(manager_api, order, clientId="client-1")

    assert (response.status_code, response.json()["id"]) == (200, shipment_id)


def test_create_for_cancelled_order_returns_409(manager_api, company):
    order = OrderFactory(company=company, status="cancelled")

    assert post_shipment(manager_api, order).json()["code"] == "order_closed"


def test_shipment_of_delivered_order_is_delivered(manager_api, company):
    order = OrderFactory(company=company, status="delivered", delivered_at="2027-01-05T08:00:00Z")

    assert post_shipment(manager_api, order).json()["deliveredAt"] == "2027-01-05T08:00:00Z"


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"number": "S1"}, "number"),
        ({"mode": "air"}, "mode"),
        ({"destination": {"lat": 35.1}}, "destination.lng"),
        ({"destination": {"lat": 91, "lng": 10}}, "destination.lat"),
    ],
)
def test_invalid_value_names_its_field(manager_api, order, values, expected_field):
    ShipmentFactory(order=order, number="S1")

    response = post_shipment(manager_api, order, **values)

    assert list(response.json()["fieldErrors"]) == [expected_field]


def test_zero_quantity_names_its_line(manager_api, order, order_line):
    line = {"orderLineId": order_line.id, "quantity": "0"}

    response = post_shipment(manager_api, order, lines=[line])

    assert list(response.json()["fieldErrors"]) == ["lines.0.quantity"]


def test_line_of_other_order_stores_nothing(manager_api, order):
    line = {"orderLineId": OrderLineFactory(order__company=order.company).id, "quantity": "1"}

    response = post_shipment(manager_api, order, lines=[line])

    assert (response.status_code, order.shipments.count()) == (400, 0)


def test_correction_keeps_omitted_fields(manager_api, order):
    shipment = ShipmentFactory(order=order, carrier_ref="MSKU", destination_name="Busan")
    ShipmentLineFactory(shipment=shipment)

    body = manager_api.patch(f"/shipments/{shipment.id}", {"mode": "ship"}).json()

    assert (body["carrierRef"], body["destination"]["name"], len(body["lines"])) == (
        "MSKU",
        "Busan",
        1,
    )


def test_correction_records_eta_change(manager_api, order):
    shipment = ShipmentFactory(order=order, eta=date(2027, 1, 14))

    manager_api.patch(f"/shipments/{shipment.id}", {"eta": "2027-01-20"})

    assert list(order.events.values_list("kind", "from_eta", "to_eta")) == [
        ("shipment_corrected", date(2027, 1, 14), date(2027, 1, 20))
    ]


@pytest.mark.parametrize(("quantity", "expected"), [("5.000", []), ("5", ["shipment_corrected"])])
def test_correction_writes_event_only_for_difference(manager_api, shipment, quantity, expected):
    line = ShipmentLineFactory(shipment=shipment)
    lines = [{"orderLineId": line.order_line_id, "quantity": quantity, "lotNumber": None}]

    manager_api.patch(f"/shipments/{shipment.id}", {"mode": shipment.mode, "lines": lines})

    assert list_event_kinds(shipment.order) == expected


def test_correction_updates_order_search(manager_api, shipment):
    manager_api.patch(f"/shipments/{shipment.id}", {"carrierRef": "TGHU 55"})

    assert len(manager_api.get("/orders", {"q": "tghu"}).json()["results"]) == 1


def test_voided_shipment_appears_only_in_history(manager_api, shipment):
    manager_api.delete(f"/shipments/{shipment.id}")

    body = manager_api.get(f"/orders/{shipment.order_id}").json()

    assert (body["shipments"], body["history"][0]["kind"]) == ([], "shipment_voided")


def test_repeated_delivery_writes_one_event(manager_api, shipment):
    manager_api.post(f"/shipments/{shipment.id}/delivery")
    manager_api.post(f"/shipments/{shipment.id}/delivery")

    assert list_event_kinds(shipment.order) == ["shipment_delivered"]


def test_delivered_shipment_is_not_trackable(manager_api, shipment):
    assert manager_api.post(f"/shipments/{shipment.id}/delivery").json()["isTrackable"] is False
