from datetime import UTC, date, datetime

import pytest

from apps.imports.importers.order_matching import StoredOrders
from apps.notifications.models import Notification
from apps.orders.models import Order, OrderEvent, Shipment
from apps.orders.services.orders import change_order_eta, change_order_status
from tests.catalog.factories import ProductFactory
from tests.integration.clients import create_key_client
from tests.orders.factories import OrderFactory
from tests.support.concurrency import run_concurrently

URL = "/integration/orders/SO-1"
LINE = {"lineNumber": 1, "productCode": "P-1", "quantity": "12.500", "unit": "t"}
SHIPMENT = {
    "shipmentNumber": "SH-1",
    "mode": "ship",
    "carrierRef": "MSKU1",
    "destination": "Busan",
    "destinationCoordinates": {"lat": 35.1, "lng": 129.0},
    "lines": [{"lineNumber": 1, "quantity": "12.480", "lotNumber": "L1"}],
}


@pytest.fixture(autouse=True)
def product():
    return ProductFactory(code="P-1")


@pytest.fixture
def body(customer):
    return {
        "customerNumber": customer.company.customer_number,
        "poNumber": "PO-1",
        "orderDate": "2026-01-04",
        "status": "confirmed",
        "eta": "2026-02-01",
        "lines": [LINE],
        "shipments": [SHIPMENT],
    }


@pytest.fixture
def order(erp_api, body):
    return Order.objects.get(id=erp_api.put(URL, body).json()["id"])


def test_new_order_returns_201(erp_api, body):
    assert erp_api.put(URL, body).status_code == 201


def test_customer_sees_the_lines_and_shipments(order, customer_api):
    detail = customer_api.get(f"/orders/{order.id}").json()

    assert detail["lines"][0]["shippedQuantity"] == "12.480"
    assert detail["shipments"][0]["destination"] == {"name": "Busan", "lat": 35.1, "lng": 129.0}


def test_new_order_has_no_history_or_notification(order):
    assert (OrderEvent.objects.count(), Notification.objects.count()) == (0, 0)


def test_repeated_request_changes_nothing(order, erp_api, body):
    response = erp_api.put(URL, body)

    assert (response.status_code, response.json()["isChanged"]) == (200, False)


def test_status_change_notifies_the_customer(order, erp_api, customer):
    erp_api.put(URL, {"status": "in_transit"})

    assert Notification.objects.get().user == customer


@pytest.mark.parametrize(("values", "expected"), [({}, "PO-1"), ({"poNumber": None}, "")])
def test_absent_field_is_kept_and_null_clears_it(order, erp_api, values, expected):
    erp_api.put(URL, values)

    assert Order.objects.get().po_number == expected


def test_stale_request_undoes_neither_status_nor_eta(order, erp_api, body, manager):
    change_order_status(order=order, status="shipped", actor=manager)
    change_order_eta(order=order, eta=date(2026, 2, 9), actor=manager)

    result = erp_api.put(URL, body).json()

    assert (result["status"], result["eta"]) == ("shipped", "2026-02-09")
    assert [warning["field"] for warning in result["warnings"]] == ["status"]


def test_delivery_keeps_the_shipments_own_time(order, erp_api):
    shipment = {"shipmentNumber": "SH-1", "deliveredAt": "2026-02-01T09:00:00Z"}

    erp_api.put(URL, {"status": "delivered", "shipments": [shipment]})

    assert Shipment.objects.get().delivered_at == datetime(2026, 2, 1, 9, tzinfo=UTC)
    assert not OrderEvent.objects.filter(kind="shipment_corrected").exists()


def test_app_order_sent_back_twice_leaves_one_order(erp_api, body, customer_api, product):
    lines = [{"productId": product.id, "quantity": "12.500", "unit": "t"}]
    app_number = customer_api.post("/orders", {"lines": lines}).json()["number"]

    erp_api.put(URL, body | {"appOrderNumber": app_number})
    erp_api.put(URL, body | {"appOrderNumber": app_number})

    assert list(Order.objects.values_list("number", "app_number")) == [("SO-1", app_number)]


def test_number_may_contain_a_slash(erp_api, body):
    assert erp_api.put("/integration/orders/2027%2F0412", body).json()["number"] == "2027/0412"


@pytest.mark.parametrize(("number", "status"), [("SO-1/", 404), ("X" * 41, 400), ("a%00", 400)])
def test_invalid_number_is_refused(erp_api, body, number, status):
    assert erp_api.put(f"/integration/orders/{number}", body).status_code == status


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"customerNumber": "unknown"}, "customerNumber"),
        ({"appOrderNumber": "A-9"}, "appOrderNumber"),
        ({"lines": [LINE | {"productCode": "P-9"}]}, "lines.0.productCode"),
        ({"lines": [LINE | {"quantity": 12.5}]}, "lines.0.quantity"),
        ({"lines": [LINE, LINE]}, "lines.1.lineNumber"),
        ({"shipments": [SHIPMENT, SHIPMENT]}, "shipments.1.shipmentNumber"),
        ({"shipments": [{"shipmentNumber": "SH-1"}]}, "shipments.0.mode"),
        (
            {"shipments": [SHIPMENT | {"lines": [{"lineNumber": 2}]}]},
            "shipments.0.lines.0.lineNumber",
        ),
        (
            {"shipments": [SHIPMENT | {"destinationCoordinates": {"lat": 91, "lng": 0}}]},
            "shipments.0.destinationCoordinates.lat",
        ),
    ],
)
def test_invalid_value_names_its_field_and_stores_nothing(erp_api, body, values, field):
    response = erp_api.put(URL, body | values)

    assert (list(response.json()["fieldErrors"]), Order.objects.count()) == ([field], 0)


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_requests_for_one_number_leave_one_order(api_key, body):
    requests = [lambda: create_key_client(api_key).put(URL, body).status_code] * 4

    statuses = run_concurrently(*requests)

    assert sorted(statuses) == [200, 200, 200, 201]
    assert (Order.objects.count(), Shipment.objects.count()) == (1, 1)


def test_order_that_an_import_creates_meanwhile_returns_409(erp_api, body, monkeypatch):
    OrderFactory(number="SO-1")
    monkeypatch.setattr(StoredOrders, "match", lambda self, record: None)

    assert erp_api.put(URL, body).status_code == 409
