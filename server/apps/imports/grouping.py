"""Joins the rows that share a key into one record, and applies each column's empty-cell rule."""

from collections import defaultdict
from collections.abc import Iterable

from apps.imports.columns import Column, EmptyCell
from apps.imports.diffs import describe_value
from apps.imports.errors import UnreadableFileError
from apps.imports.layouts import Layout
from apps.imports.records import Record, RecordError
from apps.imports.report import Report

EMPTY_CELL_MESSAGE = "Enter a value."


def group_rows(
    rows: Iterable[tuple[Record, bool]], *, layout: Layout, columns: list[Column], report: Report
) -> list[Record]:
    line_columns = [column for column in columns if column.name in layout.line_names]
    record_columns = [column for column in columns if column.name not in layout.line_names]
    if line_columns and "line_number" not in {column.name for column in line_columns}:
        raise UnreadableFileError(f"The column {line_columns[0].name} needs line_number too.")

    rows_by_key: defaultdict[tuple[str, ...], list[Record]] = defaultdict(list)
    invalid_keys = set()
    for row, is_valid in rows:
        key = tuple(row.values[name] for name in layout.key_names)
        if not is_valid:
            invalid_keys.add(key)
        elif None in key:
            report.add_error(row, layout.key_names[key.index(None)], EMPTY_CELL_MESSAGE)
        else:
            rows_by_key[key].append(row)

    records = []
    for key in list(rows_by_key):
        key_rows = rows_by_key.pop(key)
        if key in invalid_keys:
            continue
        try:
            records.append(build_record(key_rows, record_columns, line_columns))
        except RecordError as error:
            report.add_error(error.record, error.column, error.message)
    return records


def build_record(
    rows: list[Record], record_columns: list[Column], line_columns: list[Column]
) -> Record:
    record = select_columns(merge_rows(rows, record_columns), record_columns)
    lines = [
        select_columns(row, line_columns)
        for row in rows
        if any(row.values[column.name] is not None for column in line_columns)
    ]
    record.lines = lines or None
    return record


def merge_rows(rows: list[Record], columns: list[Column]) -> Record:
    """A value may be left out on some of a record's rows, but never differ between them."""
    merged = Record(rows[0].location, rows[0].key, {})
    for column in columns:
        filled_rows = [row for row in rows if row.values[column.name] is not None]
        value = filled_rows[0].values[column.name] if filled_rows else None
        for row in filled_rows:
            if row.values[column.name] != value:
                raise RecordError(
                    row,
                    column.name,
                    f"Row {filled_rows[0].location} has “{describe_value(value)}” for {row.key}.",
                )
        merged.values[column.name] = value
    return merged


def select_columns(row: Record, columns: list[Column]) -> Record:
    values = {}
    for column in columns:
        value = row.values[column.name]
        if value is not None:
            values[column.name] = value
        elif column.on_empty == EmptyCell.CLEAR:
            values[column.name] = column.get_cleared_value()
        elif column.on_empty == EmptyCell.REFUSE:
            raise RecordError(row, column.name, EMPTY_CELL_MESSAGE)
    return Record(row.location, row.key, values)
