"""Turns a file into rows of typed values."""

from collections.abc import Iterator
from typing import IO, Any

from openpyxl.utils import get_column_letter

from apps.imports.columns import Column, DateColumn, QuantityColumn, get_text
from apps.imports.errors import InvalidValueError, UnreadableFileError
from apps.imports.grouping import group_rows
from apps.imports.layouts import (
    CHARACTERISTIC_PREFIX,
    LAYOUTS,
    Kind,
    build_characteristic_column,
)
from apps.imports.reading.cells import Cell
from apps.imports.reading.dates import infer_date_order
from apps.imports.reading.formats import FileFormat, Notation
from apps.imports.reading.numbers import infer_decimal_mark
from apps.imports.reading.tables import Table, read_table
from apps.imports.records import Record
from apps.imports.report import Report
from apps.imports.text import normalize_name, normalize_text


def read_records(
    file: IO[bytes], *, kind: Kind, file_format: FileFormat, report: Report
) -> list[Record]:
    """Return the file's valid records, and add an error to `report` for each invalid cell."""
    layout = LAYOUTS[kind]
    table = read_table(
        file, kind=kind, key_names=layout.key_names, encoding=file_format.encoding, report=report
    )
    report.row_count = len(table.cells_by_row_number)
    if report.row_count == 0:
        report.add_file_warning("The file has no rows below its header.")
    columns = match_columns(table, kind, report)
    notation = Notation(
        stated=file_format,
        inferred_date_order=infer_date_order(collect_texts(table, columns, DateColumn)),
        inferred_decimal_mark=infer_decimal_mark(
            collect_texts(table, columns, QuantityColumn), delimiter=table.delimiter
        ),
    )
    rows = parse_rows(table, columns, notation, layout.key_names[0], report)
    return group_rows(rows, layout=layout, columns=list(columns.values()), report=report)


def find_column(title: str, kind: Kind) -> Column | None:
    prefix, _, name = title.partition(":")
    is_characteristic = normalize_name(prefix) == normalize_name(CHARACTERISTIC_PREFIX)
    if kind == Kind.PRODUCTS and is_characteristic and name.strip():
        return build_characteristic_column(get_text(name))
    columns = {normalize_name(column.name): column for column in LAYOUTS[kind].columns}
    return columns.get(normalize_name(title))


def match_columns(table: Table, kind: Kind, report: Report) -> dict[int, Column]:
    """Return the known columns by their index in the header."""
    columns: dict[int, Column] = {}
    for index, title in enumerate(table.header):
        try:
            column = find_column(get_text(title), kind)
        except InvalidValueError as error:
            raise UnreadableFileError(f"Header {get_column_letter(index + 1)}: {error}") from error
        if column is None:
            if any(get_cell(cells, index) for cells in table.cells_by_row_number.values()):
                name = f"“{title[:80]}”" if title else get_column_letter(index + 1)
                report.add_file_warning(f"Column {name} is not a column of {kind} and is ignored.")
        elif column in columns.values():
            raise UnreadableFileError(f"The header has the column {column.name} twice.")
        else:
            columns[index] = column
    return columns


def get_cell(cells: list[Cell], index: int) -> Cell:
    return cells[index] if index < len(cells) else ""


def collect_texts(table: Table, columns: dict[int, Column], column_type: type[Column]) -> set[str]:
    cells = {
        get_cell(cells, index)
        for index, column in columns.items()
        if isinstance(column, column_type)
        for cells in table.cells_by_row_number.values()
    }
    return {cell.strip() for cell in cells if isinstance(cell, str)}


def parse_cell(column: Column, cell: Cell, notation: Notation) -> Any:
    """Return the value, None for an empty cell, or the InvalidValueError."""
    if isinstance(cell, str) and not normalize_text(cell):
        return None
    try:
        return column.parse(cell, notation)
    except InvalidValueError as error:
        return InvalidValueError(str(error))


def parse_rows(
    table: Table, columns: dict[int, Column], notation: Notation, key_name: str, report: Report
) -> Iterator[tuple[Record, bool]]:
    """Yield each row and whether it is valid. Empties `table`, to bound the memory in use."""
    # Dates, units and codes repeat, so each distinct cell of a column is parsed once.
    parsed_values: dict[int, dict[Cell, Any]] = {index: {} for index in columns}
    for row_number in list(table.cells_by_row_number):
        cells = table.cells_by_row_number.pop(row_number)
        values, errors = {}, {}
        for index, column in columns.items():
            cell = get_cell(cells, index)
            if cell not in parsed_values[index]:
                parsed_values[index][cell] = parse_cell(column, cell, notation)
            value = parsed_values[index][cell]
            if isinstance(value, InvalidValueError):
                errors[column.name], value = str(value), None
            values[column.name] = value
        if len(cells) > len(table.header):
            errors = {
                "": f"The row has {len(cells)} cells and the header {len(table.header)}. "
                "A value that contains the separator needs quotation marks."
            }
        row = Record(row_number, values[key_name] or "", values)
        for column_name, message in errors.items():
            report.add_error(row, column_name, message)
        yield row, not errors
