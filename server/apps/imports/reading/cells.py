"""The values that CSV and XLSX readers produce."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal


@dataclass(frozen=True, slots=True)
class NumberCell:
    """A workbook number, with the scale and the `text` that its number format shows."""

    value: Decimal
    text: str


@dataclass(frozen=True, slots=True)
class InvalidCell:
    message: str


Cell = str | datetime | NumberCell | InvalidCell


@dataclass(frozen=True, kw_only=True)
class Sheet:
    """One candidate reading of a file: a worksheet, or the text split at one delimiter."""

    rows: Iterator[list[Cell]]
    title: str = ""
    delimiter: str = ""
