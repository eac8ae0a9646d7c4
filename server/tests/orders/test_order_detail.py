from decimal import Decimal

import pytest
from django.utils import timezone

from apps.orders.models import OrderEventKind
from apps.orders.services.history import record_event
from tests.orders.factories import OrderLineFactory, ShipmentLineFactory, ShippingDocumentFactory


def create_related_rows(order, *, count):
    for line in ShipmentLineFactory.create_batch(count, shipment__order=order):
        record_event(
            order,
            OrderEventKind.DOCUMENT_ADDED,
            actor=order.company.manager,
            shipment=line.shipment,
            document=ShippingDocumentFactory(order=order),
        )


def get_only_line(api, order):
    [line] = api.get(f"/orders/{order.id}").json()["lines"]
    return line


@pytest.mark.parametrize("quantity", ["12.500", "40", "0.000001", "999999999999.999999"])
def test_quantity_keeps_its_scale(customer_api, order, quantity):
    OrderLineFactory(order=order, quantity=Decimal(quantity))

    assert get_only_line(customer_api, order)["quantity"] == quantity


def test_shipped_quantity_sums_shipments_that_are_not_voided(customer_api, order, order_line):
    values = {"shipment__order": order, "order_line": order_line}
    ShipmentLineFactory(**values, quantity=Decimal("0.10"))
    ShipmentLineFactory(**values, quantity=Decimal("0.20"))
    ShipmentLineFactory(**values, quantity=Decimal(5), shipment__voided_at=timezone.now())

    assert get_only_line(customer_api, order)["shippedQuantity"] == "0.30"


def test_shipped_quantity_is_null_without_shipments(customer_api, order, order_line):
    assert get_only_line(customer_api, order)["shippedQuantity"] is None


def test_line_flags_archived_product(customer_api, order):
    OrderLineFactory(order=order, product__is_archived=True)

    assert get_only_line(customer_api, order)["isProductArchived"] is True


def test_detail_lists_next_statuses(manager_api, shipment):
    assert manager_api.get(f"/orders/{shipment.order_id}").json()["nextStatuses"] == ["delivered"]


def test_history_is_newest_first(manager_api, order):
    manager_api.post(f"/orders/{order.id}/status", {"status": "shipped"})
    manager_api.post(f"/orders/{order.id}/status", {"status": "in_transit"})

    history = manager_api.get(f"/orders/{order.id}").json()["history"]

    assert [event["to"] for event in history] == ["in_transit", "shipped"]


@pytest.mark.parametrize("row_count", [1, 5])
def test_detail_query_count_is_constant(customer_api, order, row_count):
    create_related_rows(order, count=row_count)

    assert customer_api.get(f"/orders/{order.id}").query_count == 7
