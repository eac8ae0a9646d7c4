from datetime import date

import pytest
from openpyxl import Workbook

from apps.accounts.models import Company
from apps.imports import limits
from apps.orders.models import Order, OrderLine
from tests.imports.files import build_order_workbook, get_first_error, run_import, save_workbook
from tests.support.files import build_zip_content

pytestmark = pytest.mark.usefixtures("company", "product")


def build_company_sheets(*titles):
    workbook = Workbook()
    for title in titles:
        sheet = workbook.create_sheet(title)
        sheet.append(["customer_number", "name"])
        sheet.append(["K-2", title])
    return save_workbook(workbook)


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (12.5, "0.000", "12.500"),
        (1250, '#,##0.00 "kg"', "1250.00"),
        (12.345, "0.0", "12.345"),
        (0.1 + 0.2, "General", "0.3"),
        (40, "General", "40"),
    ],
)
def test_quantity_has_scale_of_its_number_format(value, number_format, expected):
    run_import("orders", build_order_workbook("quantity", value, number_format))

    assert str(OrderLine.objects.get().quantity) == expected


def test_code_keeps_zeros_of_its_number_format():
    run_import("orders", build_order_workbook("po_number", 123, "000000"))

    assert Order.objects.get().po_number == "000123"


def test_date_cell_needs_no_stated_order():
    run_import("orders", build_order_workbook("eta", date(2027, 4, 3), "mm/dd/yyyy"))

    assert Order.objects.get().eta == date(2027, 4, 3)


@pytest.mark.parametrize(
    ("value", "number_format", "expected_message"),
    [
        ("#N/A", "General", "error #N/A"),
        ("=A1", "General", "has no result"),
        (date(2027, 1, 2), "d-mmm", "stored this as the date"),
        (1234567890123456789, "0", "15 digits"),
    ],
)
def test_damaged_code_cell_is_refused(value, number_format, expected_message):
    report = run_import("orders", build_order_workbook("po_number", value, number_format))

    assert expected_message in get_first_error(report)


def test_sheet_named_after_the_kind_is_preferred():
    run_import("companies", build_company_sheets("Users", "Companies"))

    assert Company.objects.get(customer_number="K-2").name == "Companies"


def test_several_fitting_sheets_are_refused():
    report = run_import("companies", build_company_sheets("North", "South"))

    assert "North, South" in get_first_error(report)


def test_archive_that_expands_past_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr(limits, "MAX_EXPANDED_WORKBOOK_BYTES", 1000)

    report = run_import("companies", build_company_sheets("Companies"))

    assert "expands" in get_first_error(report)


def test_archive_that_is_no_workbook_is_refused():
    report = run_import("companies", build_zip_content({"notes.txt": "text"}))

    assert "not a readable workbook" in get_first_error(report)
