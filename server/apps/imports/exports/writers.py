import codecs
import csv
import re
from datetime import date, datetime
from decimal import Decimal
from typing import IO, Any

from django.db import models
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from apps.imports.columns import TextColumn
from apps.imports.exports.rows import ExportTable
from apps.imports.formulas import escape_formula
from apps.imports.layouts import LAYOUTS, Kind
from apps.imports.reading.workbooks import SIGNIFICANT_DIGIT_COUNT
from apps.orders.quantities import format_quantity

COLUMN_WIDTH = 20
# XLSX writes a character that XML cannot hold as _xHHHH_, and so escapes that spelling itself.
XML_ESCAPE_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4})")


class FileType(models.TextChoices):
    XLSX = "xlsx", "Excel workbook (XLSX)"
    CSV = "csv", "CSV"


def write_table(table: ExportTable, output: IO[bytes], *, kind: Kind, file_type: str) -> None:
    if file_type == FileType.XLSX:
        write_workbook(table, output, kind)
    else:
        write_csv(table, output)


def format_value(value: Any) -> str:
    if isinstance(value, Decimal):
        return format_quantity(value)
    if isinstance(value, date):
        return value.isoformat()
    return "" if value is None else str(value)


def write_csv(table: ExportTable, output: IO[bytes]) -> None:
    # Excel needs the byte-order mark to recognize UTF-8.
    writer = csv.writer(codecs.getwriter("utf-8-sig")(output))
    writer.writerow(table.header)
    writer.writerows([escape_formula(format_value(value)) for value in row] for row in table.rows)


def write_workbook(table: ExportTable, output: IO[bytes], kind: Kind) -> None:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(kind.value)
    sheet.freeze_panes = "A2"
    typed_names = {
        column.name for column in LAYOUTS[kind].columns if not isinstance(column, TextColumn)
    }
    for index, name in enumerate(table.header, start=1):
        dimension = sheet.column_dimensions[get_column_letter(index)]
        dimension.width = COLUMN_WIDTH
        # The text format keeps the leading zeros of codes that are typed into new rows.
        dimension.number_format = "General" if name in typed_names else "@"

    header_cells = [build_text_cell(sheet, name) for name in table.header]
    for cell in header_cells:
        cell.font = Font(bold=True)
    sheet.append(header_cells)
    for row in table.rows:
        sheet.append([build_cell(sheet, value) for value in row])
    workbook.save(output)


def build_cell(sheet: Any, value: Any) -> Any:
    if isinstance(value, Decimal) and len(value.as_tuple().digits) <= SIGNIFICANT_DIGIT_COUNT:
        cell = WriteOnlyCell(sheet, float(value))
        _, point, fraction = format_quantity(value).partition(".")
        cell.number_format = f"0{point}{'0' * len(fraction)}"
        return cell
    # A workbook's own times have no time zone.
    if isinstance(value, str | Decimal | datetime):
        return build_text_cell(sheet, format_value(value)) if value else None
    return value


def build_text_cell(sheet: Any, text: str) -> Cell:
    escaped = XML_ESCAPE_PATTERN.sub(lambda match: f"_x{ord(match[0]):04X}_", text)
    cell = WriteOnlyCell(sheet, escaped)
    # openpyxl would store text that starts with = as a formula.
    cell.data_type = "s"
    cell.number_format = "@"
    return cell
