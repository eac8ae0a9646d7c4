"""Builds files and imports them as the server does: from the restricted role."""

from io import BytesIO

from openpyxl import Workbook

from apps.imports.layouts import Kind
from apps.imports.reading.formats import FileFormat
from apps.imports.services import import_file
from tests.support.database import restricted_connection

ORDER_VALUES = {
    "order_number": "SO-1",
    "line_number": "1",
    "customer_number": "K-1",
    "order_date": "2027-01-04",
    "product_code": "P-1",
    "quantity": "12.5",
    "unit": "t",
}


def run_import(kind, content, *, is_dry_run=False, **file_format):
    file = BytesIO(content.encode() if isinstance(content, str) else content)
    with restricted_connection():
        return import_file(
            file=file, kind=Kind(kind), file_format=FileFormat(**file_format), is_dry_run=is_dry_run
        )


def build_csv(*rows, delimiter=","):
    lines = [rows[0].keys(), *(row.values() for row in rows)]
    return "".join(delimiter.join(line) + "\n" for line in lines)


def build_order_csv(*overrides, delimiter=","):
    """Return one row per mapping in `overrides`, or one default row."""
    return build_csv(*(ORDER_VALUES | values for values in overrides or [{}]), delimiter=delimiter)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_order_workbook(column, value, number_format="General"):
    """Return a workbook of one default row, with `value` in `column`."""
    values = ORDER_VALUES | {column: value}
    workbook = Workbook()
    workbook.active.append(list(values))
    workbook.active.append(list(values.values()))
    workbook.active.cell(2, list(values).index(column) + 1).number_format = number_format
    return save_workbook(workbook)


def list_positions(entry_list):
    return [(entry.location, entry.column) for entry in entry_list.list_by_row()]


def get_first_error(report):
    return report.errors.entries[0].message
