import re
import warnings
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from decimal import Decimal
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from apps.common.limits import MEBIBYTE
from apps.imports import limits
from apps.imports.errors import TooManyRowsError, UnreadableFileError
from apps.imports.reading.cells import Cell, InvalidCell, NumberCell, Sheet

SIGNIFICANT_DIGIT_COUNT = 15
# openpyxl reads a formula without a stored result as an empty cell, which would clear a value.
UNCALCULATED_FORMULA_PATTERN = re.compile(
    rb'<c r="(\w+)"(?: [sn]="\d+"| t="n")*><f[^>]*>[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)
FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|\[[^]]*]|[\\_*].')
FORMAT_DIGITS_PATTERN = re.compile(r"(0+)(?:\.(0+))?")


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    try:
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            yield
    except UnreadableFileError:
        raise
    # zipfile, the XML parser and openpyxl have no common error type for damaged input.
    except Exception as error:
        raise UnreadableFileError(
            "The file is not a readable workbook. Save it again as XLSX or CSV."
        ) from error


@translate_workbook_errors()
def list_workbook_sheets(content: bytes) -> list[Sheet]:
    check_archive(content)
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    return [
        Sheet(rows=read_worksheet_rows(worksheet), title=worksheet.title)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def check_archive(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        # zipfile stops reading a member at its declared size, so the sum is a true bound.
        if sum(info.file_size for info in archive.infolist()) > limits.MAX_EXPANDED_WORKBOOK_BYTES:
            megabytes = limits.MAX_EXPANDED_WORKBOOK_BYTES // MEBIBYTE
            raise UnreadableFileError(
                f"The workbook expands to more than {megabytes} MB. Split it, or save it as CSV."
            )
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                check_worksheet_xml(archive.read(name))


def check_worksheet_xml(xml: bytes) -> None:
    if xml.count(b"</row>") > limits.MAX_ROW_COUNT + limits.MAX_HEADER_ROW_NUMBER:
        raise TooManyRowsError
    if b"</f>" in xml and (match := UNCALCULATED_FORMULA_PATTERN.search(xml)):
        raise UnreadableFileError(
            f"The formula in cell {match[1].decode()} has no result. "
            "Open the workbook in a spreadsheet program and save it again."
        )


def read_worksheet_rows(worksheet: Any) -> Iterator[list[Cell]]:
    # Some programs declare a wrong sheet size, at which openpyxl would cut the rows.
    worksheet.reset_dimensions()
    rows = islice(worksheet.iter_rows(), limits.MAX_LAST_ROW_NUMBER)
    while (cells := read_next_row(rows)) is not None:
        while cells and cells[-1] == "":
            cells.pop()
        yield cells


@translate_workbook_errors()
def read_next_row(rows: Iterator[Any]) -> list[Cell] | None:
    row = next(rows, None)
    if row is None:
        return None
    return [convert_cell(cell) for cell in row[: limits.MAX_COLUMN_COUNT + 1]]


def convert_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if cell.data_type == "e":
        return InvalidCell(f"The cell holds the error {value}.")
    if isinstance(value, str):
        return unescape(value)
    if isinstance(value, datetime):
        return value
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        return convert_number(value, cell.number_format)
    return str(value)


def convert_number(number: float, number_format: str) -> Cell:
    """Keep the zeros that `number_format` shows, and every digit that it hides."""
    if not abs(number) < 10**SIGNIFICANT_DIGIT_COUNT:
        return InvalidCell("A spreadsheet keeps only 15 digits of a number. Enter it as text.")
    value = Decimal(f"{number:.{SIGNIFICANT_DIGIT_COUNT}g}")
    digits_format = FORMAT_LITERAL_PATTERN.sub("", number_format).partition(";")[0]
    if "%" in digits_format:
        return f"{value.scaleb(2):f}%"
    match = FORMAT_DIGITS_PATTERN.search(digits_format)
    integer_zeros, fraction_zeros = match.groups("") if match else ("", "")
    integer, _, fraction = f"{value:f}".partition(".")
    fraction = fraction.ljust(len(fraction_zeros), "0")
    text = f"{integer.zfill(len(integer_zeros))}.{fraction}".rstrip(".")
    return NumberCell(Decimal(text), text)
