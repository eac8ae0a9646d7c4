from datetime import date
from decimal import Decimal

import pytest

from apps.notifications.models import Notification
from apps.orders.models import OrderLine, Shipment, ShipmentLine, ShippingDocument
from tests.orders.factories import (
    PDF_BYTES,
    OrderFactory,
    OrderLineFactory,
    ShipmentFactory,
    ShipmentLineFactory,
    ShippingDocumentFactory,
)
from tests.portal.support import build_url, get_errors
from tests.support.files import build_upload


def build_shipment_fields(order_line, quantity="12.5", **fields):
    return {
        "mode": "truck",
        "lines-order_line_id": order_line.id,
        "lines-quantity": quantity,
        "lines-lot_number": "",
        "lines-best_before": "",
        **fields,
    }


def list_event_kinds(order):
    return list(order.events.values_list("kind", flat=True))


def test_status_change_records_administrator_and_note(portal, order, administrator):
    portal.post(build_url("orders_order_status", order), {"status": "confirmed", "note": "OK"})

    event = order.events.get()
    assert (event.to_status, event.note, event.actor) == ("confirmed", "OK", administrator)


def test_status_change_notifies_customer(portal, order, customer):
    portal.post(build_url("orders_order_status", order), {"status": "confirmed"})

    assert Notification.objects.get().user == customer


def test_backward_status_change_is_field_error(portal):
    url = build_url("orders_order_status", OrderFactory(status="shipped"))

    assert list(get_errors(portal.post(url, {"status": "confirmed"}))) == ["status"]


def test_eta_change_is_recorded(portal, order):
    portal.post(build_url("orders_order_eta", order), {"eta": "2027-03-04"})

    assert order.events.get().to_eta == date(2027, 3, 4)


def test_eta_change_of_delivered_order_is_form_error(portal):
    url = build_url("orders_order_eta", OrderFactory(status="delivered"))

    assert "can't change" in get_errors(portal.post(url, {"eta": "2027-03-04"}))["__all__"][0]


def test_line_correction_saves_new_scale(portal, order):
    line = OrderLineFactory(order=order, quantity=Decimal("12.5"))

    portal.post(
        build_url("orders_order_correct_line", order, line), {"quantity": "12.50", "unit": "t"}
    )

    assert str(OrderLine.objects.get().quantity) == "12.50"


def test_add_shipment_keeps_quantity_scale(portal, order):
    fields = build_shipment_fields(OrderLineFactory(order=order), "12.500")

    portal.post(build_url("orders_order_add_shipment", order), fields)

    assert str(ShipmentLine.objects.get().quantity) == "12.500"


@pytest.mark.parametrize("quantity", ["", "0", "1e3", "13,75", "-1"])
def test_invalid_shipment_quantity_names_its_row(portal, order, quantity):
    fields = build_shipment_fields(OrderLineFactory(order=order), quantity)

    response = portal.post(build_url("orders_order_add_shipment", order), fields)

    assert get_errors(response)["lines"][0].startswith("Row 1: Enter a quantity")


def test_shipment_with_line_of_other_order_is_not_saved(portal, order):
    fields = build_shipment_fields(OrderLineFactory())

    response = portal.post(build_url("orders_order_add_shipment", order), fields)

    assert get_errors(response) == {"__all__": ["Choose an item of this order."]}
    assert not Shipment.objects.exists()


def test_service_error_of_nested_field_shows_beside_form_field(portal, order):
    fields = {"mode": "truck", "destination_lat": "51.9"}

    response = portal.post(build_url("orders_order_add_shipment", order), fields)

    assert list(get_errors(response)) == ["destination_lng"]


@pytest.mark.parametrize(
    ("quantity", "expected_kinds"), [("12.5", []), ("12.50", ["shipment_corrected"])]
)
def test_shipment_correction_compares_quantity_scale(portal, order, quantity, expected_kinds):
    line = ShipmentLineFactory(shipment__order=order, quantity=Decimal("12.5"))
    fields = build_shipment_fields(line.order_line, quantity, number=line.shipment.number)

    portal.post(build_url("orders_order_correct_shipment", order, line.shipment), fields)

    assert list_event_kinds(order) == expected_kinds


@pytest.mark.parametrize(
    ("page_name", "expected_kind"),
    [("deliver_shipment", "shipment_delivered"), ("void_shipment", "shipment_voided")],
)
def test_shipment_action_is_recorded(portal, order, page_name, expected_kind):
    portal.post(build_url(f"orders_order_{page_name}", order, ShipmentFactory(order=order)))

    assert list_event_kinds(order) == [expected_kind]


def test_shipment_of_other_order_is_not_found(portal, order):
    response = portal.post(build_url("orders_order_void_shipment", order, ShipmentFactory()))

    assert response.status_code == 404


def test_add_document_is_recorded(portal, order):
    fields = {"file": build_upload(), "kind": "coa", "lot_number": "L-1"}

    portal.post(build_url("orders_order_add_document", order), fields)

    assert order.events.get().document.lot_number == "L-1"


def test_lot_on_invoice_is_field_error(portal, order):
    fields = {"file": build_upload(), "kind": "invoice", "lot_number": "L-1"}

    response = portal.post(build_url("orders_order_add_document", order), fields)

    assert list(get_errors(response)) == ["lot_number"]


def test_withdrawn_document_keeps_its_row(portal, order):
    document = ShippingDocumentFactory(order=order)

    portal.post(build_url("orders_order_withdraw_document", order, document))

    assert ShippingDocument.objects.get().withdrawn_at is not None


def test_download_serves_document(portal, order):
    document = ShippingDocumentFactory(order=order)

    response = portal.get(build_url("orders_order_download_document", order, document))

    assert response.getvalue() == PDF_BYTES


def test_shipment_form_submitted_twice_creates_one_shipment(portal, order):
    url = build_url("orders_order_add_shipment", order)
    fields = {"mode": "truck", "client_id": portal.get(url).context["form"]["client_id"].value()}

    portal.post(url, fields)
    portal.post(url, fields)

    assert Shipment.objects.count() == 1


def test_line_correction_is_logged_with_both_quantities(portal, order):
    line = OrderLineFactory(order=order, line_number=1, quantity=Decimal("12.5"))
    fields = {"quantity": "13", "unit": "t"}

    portal.post(build_url("orders_order_correct_line", order, line), fields)

    history = portal.get(build_url("orders_order_history", order))
    assert "Line 1 changed from 12.5 t to 13 t" in history.text
