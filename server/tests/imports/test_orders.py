from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.imports import services
from apps.notifications.models import Notification
from apps.orders.models import Order, OrderEvent, OrderLine
from apps.orders.services.orders import change_order_eta, change_order_status
from tests.accounts.factories import CompanyFactory
from tests.catalog.factories import ProductFactory
from tests.imports.files import build_order_csv, list_positions, run_import
from tests.orders.factories import OrderFactory, ShipmentLineFactory

pytestmark = pytest.mark.usefixtures("customer", "product")

ERP_FILE = build_order_csv({"status": "confirmed", "eta": "2027-02-01", "po_number": "PO-1"})
TWO_LINES = build_order_csv({"line_number": "1"}, {"line_number": "2"})


@pytest.fixture
def order(customer, product):
    run_import("orders", ERP_FILE)
    return Order.objects.get()


def ship_line(line_number):
    line = OrderLine.objects.get(line_number=line_number)
    ShipmentLineFactory(shipment__order=line.order, order_line=line)


def list_line_numbers():
    return sorted(OrderLine.objects.values_list("line_number", flat=True))


def count_import_queries(order_count):
    content = build_order_csv(*({"order_number": f"SO-{index}"} for index in range(order_count)))
    with CaptureQueriesContext(connection) as queries:
        run_import("orders", content, is_dry_run=True)
    return len(queries)


def test_new_order_is_listed_for_its_customer(order, customer_api):
    (listed,) = customer_api.get("/orders", {"q": "PO-1"}).json()["results"]

    assert (listed["number"], listed["status"], listed["lineCount"]) == ("SO-1", "confirmed", 1)


def test_new_order_has_no_history_or_notification(order):
    assert (OrderEvent.objects.count(), Notification.objects.count()) == (0, 0)


def test_same_file_again_changes_nothing(order):
    report = run_import("orders", ERP_FILE)

    assert (report.outcome_counts, OrderEvent.objects.count()) == ({"unchanged": 1}, 0)


def test_error_in_a_later_batch_undoes_earlier_batches(monkeypatch):
    monkeypatch.setattr(services, "BATCH_SIZE", 1)

    run_import("orders", build_order_csv({}, {"order_number": "SO-2", "product_code": "P-9"}))

    assert not Order.objects.exists()


def test_dry_run_reports_a_change_and_saves_nothing(order):
    report = run_import("orders", "order_number,status\nSO-1,shipped", is_dry_run=True)

    assert report.changes.entries[0].message == "confirmed → shipped"
    assert (Order.objects.get().status, Notification.objects.count()) == ("confirmed", 0)


def test_status_change_notifies_the_customer(order, customer):
    run_import("orders", "order_number,status\nSO-1,shipped")

    assert Notification.objects.get().user == customer


def test_file_without_line_columns_keeps_the_lines(order):
    run_import("orders", "order_number,status\nSO-1,shipped")

    assert list_line_numbers() == [1]


def test_yesterdays_file_undoes_neither_status_nor_eta(order, manager):
    change_order_status(order=order, status="shipped", actor=manager)
    change_order_eta(order=order, eta=date(2027, 2, 9), actor=manager)

    run_import("orders", ERP_FILE)

    assert Order.objects.values_list("status", "eta").get() == ("shipped", date(2027, 2, 9))


def test_earlier_status_gives_a_warning_and_other_fields_apply(order):
    report = run_import("orders", "order_number,status,po_number\nSO-1,received,PO-2")

    assert list_positions(report.warnings) == [(2, "status")]
    assert Order.objects.get().po_number == "PO-2"


def test_new_erp_eta_replaces_the_managers(order, manager):
    change_order_eta(order=order, eta=date(2027, 2, 9), actor=manager)

    run_import("orders", "order_number,eta\nSO-1,2027-02-15")

    assert Order.objects.get().eta == date(2027, 2, 15)


def test_eta_and_delivery_apply_together(order):
    run_import("orders", "order_number,eta,status\nSO-1,2027-01-08,delivered")

    assert Order.objects.values_list("status", "eta").get() == ("delivered", date(2027, 1, 8))


def test_change_of_scale_alone_is_stored(order):
    run_import("orders", build_order_csv({"quantity": "12.50"}))

    assert str(OrderLine.objects.get().quantity) == "12.50"


def test_omitted_line_is_removed():
    run_import("orders", TWO_LINES)

    run_import("orders", build_order_csv())

    assert list_line_numbers() == [1]


def test_omitted_line_stays_when_shipped():
    run_import("orders", TWO_LINES)
    ship_line(2)

    run_import("orders", build_order_csv())

    assert list_line_numbers() == [1, 2]


def test_shipped_line_cannot_change_its_product(order):
    ProductFactory(code="P-2")
    ship_line(1)

    report = run_import("orders", build_order_csv({"product_code": "P-2"}))

    assert list_positions(report.errors) == [(2, "product_code")]


def test_order_cannot_move_to_another_company(order):
    CompanyFactory(customer_number="K-2")

    report = run_import("orders", build_order_csv({"customer_number": "K-2"}))

    assert list_positions(report.errors) == [(2, "customer_number")]


@pytest.mark.parametrize(
    ("second_row", "column"),
    [
        ({}, "line_number"),
        ({"line_number": "2", "order_date": "2027-01-05"}, "order_date"),
        ({"line_number": "2", "quantity": "0"}, "quantity"),
        ({"line_number": "2", "unit": "box"}, "unit"),
        ({"order_number": "SO-2", "customer_number": "K-9"}, "customer_number"),
        ({"order_number": ""}, "order_number"),
    ],
)
def test_invalid_row_is_reported_by_row_and_column(second_row, column):
    report = run_import("orders", build_order_csv({}, second_row))

    assert list_positions(report.errors) == [(3, column)]


def test_app_order_takes_its_erp_number(company):
    OrderFactory(company=company, number="A-1001", app_number="A-1001")

    run_import("orders", build_order_csv({"app_order_number": "A-1001"}))

    assert list(Order.objects.values_list("number", "app_number")) == [("SO-1", "A-1001")]


def test_app_number_does_not_replace_the_erp_number(company):
    OrderFactory(company=company, number="SO-1", app_number="A-1001")

    run_import("orders", build_order_csv({"order_number": "A-1001"}))

    assert Order.objects.get().number == "SO-1"


@pytest.mark.parametrize("app_number", ["A-1001", "A-9999"])
def test_renumbered_or_unknown_app_order_is_refused(company, app_number):
    OrderFactory(company=company, number="SO-7", app_number="A-1001")

    report = run_import("orders", build_order_csv({"app_order_number": app_number}))

    assert list_positions(report.errors) == [(2, "app_order_number")]


def test_query_count_does_not_grow_with_new_orders():
    assert count_import_queries(50) == count_import_queries(1)
