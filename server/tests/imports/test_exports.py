import csv
from datetime import date
from decimal import Decimal
from io import StringIO

import pytest
from django.core.management import call_command
from django.utils import timezone
from openpyxl import load_workbook

from apps.imports.layouts import Kind
from tests.accounts.factories import CompanyFactory, CustomerFactory
from tests.catalog.factories import ProductFactory
from tests.imports.files import run_import
from tests.orders.factories import (
    OrderFactory,
    OrderLineFactory,
    ShipmentFactory,
    ShipmentLineFactory,
)
from tests.support.database import restricted_connection

FORMULA = '=HYPERLINK("https://example.com")'


@pytest.fixture
def export_file(tmp_path):
    def run_export(kind, file_type, *options):
        path = tmp_path / f"export.{file_type}"
        with restricted_connection():
            call_command("export_data", kind, path, *options, stdout=StringIO())
        return path

    return run_export


@pytest.fixture
def stored_records():
    company = CompanyFactory(customer_number="007", name=FORMULA, industry="'+1; 제과")
    CustomerFactory(company=company, name="@Ana _x0041_ \x0b.")
    product = ProductFactory(
        description='Fine,\r\n"white"',
        industries=["-a|b", "c\\"],
        characteristics={"pH": "-1.50", "Code": "#N/A"},
    )
    order = OrderFactory(company=company, app_number="A-1", eta=date(2027, 4, 3), po_number="0012")
    line = OrderLineFactory(order=order, product=product, quantity=Decimal("1.250"))
    OrderLineFactory(order=order, quantity=Decimal("123456789012.123456"))
    shipment = ShipmentFactory(order=order, delivered_at=timezone.now())
    ShipmentLineFactory(shipment=shipment, order_line=line, lot_number="001")
    ShipmentLineFactory(shipment=shipment, order_line=line, best_before=date(2028, 1, 2))
    ShipmentFactory(order=order)


@pytest.mark.usefixtures("stored_records")
@pytest.mark.parametrize("file_type", ["csv", "xlsx"])
@pytest.mark.parametrize("kind", Kind.values)
def test_export_imports_back_unchanged(kind, file_type, export_file):
    report = run_import(kind, export_file(kind, file_type).read_bytes())

    problems = [*report.errors.entries, *report.warnings.entries, *report.changes.entries]
    assert (problems, list(report.outcome_counts)) == ([], ["unchanged"])


@pytest.mark.parametrize("name", [FORMULA, "+1", "-1", "@SUM(A1)", " =1"])
def test_csv_text_is_no_formula(name, export_file):
    CompanyFactory(name=name)

    (row,) = csv.DictReader(export_file("companies", "csv").read_text().splitlines())

    assert row["name"] == f"'{name}"


@pytest.mark.parametrize("delimiter", [";", "\t", "\n"])
def test_csv_text_is_no_formula_after_another_delimiter(delimiter, export_file):
    CompanyFactory(name=f"Bakery{delimiter}=1+1")

    assert f"Bakery{delimiter}'=1+1" in export_file("companies", "csv").read_text()


def test_workbook_text_is_no_formula(export_file):
    CompanyFactory(name=FORMULA)

    cell = load_workbook(export_file("companies", "xlsx")).active["B2"]

    assert (cell.value, cell.data_type) == (FORMULA, "s")


def test_dates_limit_the_orders(export_file):
    OrderLineFactory(order__order_date=date(2027, 1, 4))
    OrderLineFactory(order__order_date=date(2027, 1, 5), order__number="SO-2")

    path = export_file("orders", "csv", "--from-date=2027-01-05")

    rows = csv.DictReader(path.read_text("utf-8-sig").splitlines())
    assert [row["order_number"] for row in rows] == ["SO-2"]
