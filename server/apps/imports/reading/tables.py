"""Finds the header of a CSV or XLSX file and reads the rows below it."""

from dataclasses import dataclass
from itertools import islice
from typing import IO

from apps.common.limits import MEBIBYTE
from apps.imports import limits
from apps.imports.errors import TooManyRowsError, UnreadableFileError
from apps.imports.reading.cells import Cell, Sheet
from apps.imports.reading.delimited import list_delimited_sheets
from apps.imports.reading.encodings import decode_text
from apps.imports.reading.workbooks import list_workbook_sheets
from apps.imports.report import Report
from apps.imports.text import normalize_name

ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True, kw_only=True)
class Table:
    header: list[str]
    cells_by_row_number: dict[int, list[Cell]]
    delimiter: str


@dataclass(frozen=True)
class HeaderMatch:
    sheet: Sheet
    row_number: int
    cells: list[Cell]


def read_table(
    file: IO[bytes], *, kind: str, key_names: list[str], encoding: str, report: Report
) -> Table:
    header = find_header(list_sheets(file, encoding, report), kind, key_names)
    width = len(header.cells)
    if width > limits.MAX_COLUMN_COUNT:
        raise UnreadableFileError(f"A file can have at most {limits.MAX_COLUMN_COUNT} columns.")

    cells_by_row_number: dict[int, list[Cell]] = {}
    for row_number, cells in enumerate(header.sheet.rows, start=header.row_number + 1):
        if row_number > limits.MAX_LAST_ROW_NUMBER:
            raise TooManyRowsError
        if cells == header.cells or all(isinstance(c, str) and not c.strip() for c in cells):
            continue
        cells_by_row_number[row_number] = cells
        if len(cells_by_row_number) > limits.MAX_ROW_COUNT:
            raise TooManyRowsError
        if len(cells_by_row_number) * width > limits.MAX_CELL_COUNT:
            raise UnreadableFileError(
                f"A file can have at most {limits.MAX_CELL_COUNT:,} cells. Split it into parts."
            )
    return Table(
        header=[cell.strip() if isinstance(cell, str) else "" for cell in header.cells],
        cells_by_row_number=cells_by_row_number,
        delimiter=header.sheet.delimiter,
    )


def check_file_size(size_bytes: int) -> None:
    if size_bytes > limits.MAX_FILE_BYTES:
        megabytes = limits.MAX_FILE_BYTES // MEBIBYTE
        raise UnreadableFileError(f"A file can be at most {megabytes} MB. Split it into parts.")


def list_sheets(file: IO[bytes], encoding: str, report: Report) -> list[Sheet]:
    content = file.read(limits.MAX_FILE_BYTES + 1)
    check_file_size(len(content))
    if content.startswith(ZIP_SIGNATURE):
        return list_workbook_sheets(content)
    if content.startswith(OLE_SIGNATURE):
        raise UnreadableFileError(
            "The workbook is in the old XLS format or has a password. Save it as XLSX or CSV."
        )
    return list_delimited_sheets(decode_text(content, stated_encoding=encoding, report=report))


def find_header(sheets: list[Sheet], kind: str, key_names: list[str]) -> HeaderMatch:
    keys = {normalize_name(name) for name in key_names}
    matches = [match for sheet in sheets if (match := search_sheet(sheet, keys))]
    if not matches:
        raise UnreadableFileError(
            f"No header with {' and '.join(key_names)} is in the first "
            f"{limits.MAX_HEADER_ROW_NUMBER} rows. Check that this is a CSV or XLSX file of {kind}."
        )
    if len(matches) == 1 or matches[0].sheet.delimiter:
        return matches[0]
    for match in matches:
        if normalize_name(match.sheet.title) == kind:
            return match
    titles = ", ".join(match.sheet.title for match in matches)
    raise UnreadableFileError(f"Several sheets fit ({titles}). Name the one to import “{kind}”.")


def search_sheet(sheet: Sheet, keys: set[str]) -> HeaderMatch | None:
    try:
        for row_number, cells in enumerate(islice(sheet.rows, limits.MAX_HEADER_ROW_NUMBER), 1):
            if keys <= {normalize_name(cell) for cell in cells if isinstance(cell, str)}:
                return HeaderMatch(sheet, row_number, cells)
    except UnreadableFileError:
        # Quoted text is not valid CSV under the wrong delimiter.
        if not sheet.delimiter:
            raise
    return None
