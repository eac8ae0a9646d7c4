from django.utils import timezone

from tests.orders.factories import OrderFactory, ShipmentLineFactory, ShippingDocumentFactory
from tests.portal.support import capture_queries, get_rows


def search_lot(portal, lot_number):
    return portal.get("/admin/lots/", {"lot": lot_number})


def find_companies(portal, lot_number):
    return [recipient.company for recipient in search_lot(portal, lot_number).context["recipients"]]


def test_company_with_two_shipments_is_listed_once_for_lot_in_any_case(portal, company):
    ShipmentLineFactory.create_batch(2, shipment__order__company=company, lot_number="L-26a")

    assert find_companies(portal, " l-26A ") == [company]


def test_longer_lot_number_does_not_match(portal):
    ShipmentLineFactory(lot_number="L-260")

    assert find_companies(portal, "L-26") == []


def test_voided_shipment_does_not_match(portal):
    ShipmentLineFactory(lot_number="L-26", shipment__voided_at=timezone.now())

    assert find_companies(portal, "L-26") == []


def test_certificate_that_names_lot_matches(portal, order):
    ShippingDocumentFactory(order=order, kind="coa", lot_number="L-26")

    assert find_companies(portal, "L-26") == [order.company]


def test_result_counts_shipped_orders_without_lot(portal):
    OrderFactory(status="delivered")
    ShipmentLineFactory(shipment__order__status="in_transit", lot_number="")
    ShipmentLineFactory(shipment__order__status="shipped", lot_number="L-1")
    OrderFactory(status="confirmed")

    assert "2 shipped orders have no lot recorded" in search_lot(portal, "L-26").text


def test_order_list_filters_shipped_orders_without_lot(portal):
    order = OrderFactory(status="delivered")
    ShipmentLineFactory(shipment__order__status="delivered", lot_number="L-1")

    assert get_rows(portal.get("/admin/orders/order/?problem=no_lot")) == [order]


def test_null_character_is_form_error(portal):
    assert "Null characters are not allowed" in search_lot(portal, "L\x00").text


def test_query_count_is_independent_of_recipient_count(portal):
    ShipmentLineFactory(lot_number="L-1")
    expected_count = len(capture_queries(portal, "/admin/lots/?lot=L-1"))
    ShipmentLineFactory.create_batch(3, lot_number="L-1")

    assert len(capture_queries(portal, "/admin/lots/?lot=L-1")) == expected_count
