from datetime import UTC, date, datetime

import pytest

from apps.notifications.models import Notification
from apps.orders.models import Order, OrderEvent, Shipment, ShipmentLine
from apps.orders.services.shipments import correct_shipment, void_shipment
from tests.imports.files import list_positions, run_import
from tests.orders.factories import OrderLineFactory

TWO_LOTS = (
    "shipment_number,order_number,line_number,mode,destination,eta,quantity,lot_number\n"
    "SH-1,SO-1,1,truck,Busan,2026-02-01,5.0,L1\n"
    "SH-1,SO-1,1,truck,Busan,2026-02-01,7.5,L2\n"
)


@pytest.fixture(autouse=True)
def order(customer):
    return OrderLineFactory(
        order__number="SO-1", order__company=customer.company, line_number=1
    ).order


@pytest.fixture
def shipment(order):
    run_import("shipments", TWO_LOTS)
    return Shipment.objects.get()


def list_lots():
    return sorted((line.lot_number, str(line.quantity)) for line in ShipmentLine.objects.all())


def test_order_line_ships_in_several_lots(shipment):
    assert list_lots() == [("L1", "5.0"), ("L2", "7.5")]


def test_new_shipment_of_an_open_order_notifies_the_customer(shipment, customer):
    assert Notification.objects.get().user == customer


def test_new_shipment_of_a_delivered_order_is_delivered_without_history():
    Order.objects.update(status="delivered")

    run_import("shipments", TWO_LOTS)

    assert Shipment.objects.get().delivered_at.date() == date(2026, 2, 1)
    assert not OrderEvent.objects.exists()


def test_new_shipment_of_a_cancelled_order_is_skipped():
    Order.objects.update(status="cancelled")

    report = run_import("shipments", TWO_LOTS)

    assert (report.warnings.count, Shipment.objects.count()) == (1, 0)


def test_same_file_again_changes_nothing(shipment):
    report = run_import("shipments", TWO_LOTS)

    assert (report.outcome_counts, OrderEvent.objects.count()) == ({"unchanged": 1}, 1)


def test_yesterdays_file_keeps_the_managers_eta(shipment, manager):
    correct_shipment(shipment=shipment, eta=date(2026, 2, 9), actor=manager)

    run_import("shipments", TWO_LOTS)

    assert Shipment.objects.get().eta == date(2026, 2, 9)


def test_voided_shipment_is_not_created_again(shipment, manager):
    void_shipment(shipment=shipment, actor=manager)

    run_import("shipments", TWO_LOTS)

    assert not Shipment.objects.filter(voided_at=None).exists()


def test_absent_lot_column_keeps_the_lots(shipment):
    content = "shipment_number,order_number,line_number,quantity\nSH-1,SO-1,1,7.5\nSH-1,SO-1,1,6"

    run_import("shipments", content)

    assert list_lots() == [("L1", "6"), ("L2", "7.5")]


def test_delivery_time_delivers_the_shipment(shipment):
    run_import("shipments", "shipment_number,order_number,delivered_at\nSH-1,SO-1,2026-02-02 09:30")

    assert Shipment.objects.get().delivered_at == datetime(2026, 2, 2, 9, 30, tzinfo=UTC)
    assert OrderEvent.objects.latest("at").kind == "shipment_delivered"


def test_new_destination_clears_the_coordinates(shipment):
    Shipment.objects.update(destination_lat=35.1, destination_lng=129.0)

    run_import("shipments", TWO_LOTS.replace("Busan", "Incheon"))

    assert Shipment.objects.get().destination_lat is None


@pytest.mark.parametrize(
    ("cells", "column"),
    [
        ("SO-9,1,", "order_number"),
        ("SO-1,2,", "line_number"),
        ("SO-1,1,2199-01-01", "delivered_at"),
    ],
)
def test_invalid_row_is_reported_by_column(cells, column):
    header = "shipment_number,mode,quantity,order_number,line_number,delivered_at"

    report = run_import("shipments", f"{header}\nSH-1,ship,5,{cells}")

    assert list_positions(report.errors) == [(2, column)]
