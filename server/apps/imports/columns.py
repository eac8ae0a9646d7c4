"""The types of column: how each parses a cell that is not empty."""

import re
from dataclasses import KW_ONLY, dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import Enum, auto
from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.db import models

from apps.imports.errors import InvalidValueError
from apps.imports.reading.cells import Cell, InvalidCell, NumberCell
from apps.imports.reading.dates import parse_date, parse_instant
from apps.imports.reading.formats import Notation
from apps.imports.reading.numbers import parse_number
from apps.imports.text import normalize_name, normalize_text
from apps.orders.quantities import format_quantity, parse_quantity

DAMAGED_TEXT_PATTERN = re.compile(r"[\x00\ud800-\udfff\ufffd]")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+")
# In a list, a backslash escapes the separator and itself.
LIST_ITEM_PATTERN = re.compile(r"(?:\\[\\|]|[^|])+")


class EmptyCell(Enum):
    REFUSE = auto()
    CLEAR = auto()
    KEEP = auto()


def get_text(cell: Cell) -> str:
    if isinstance(cell, InvalidCell):
        raise InvalidValueError(cell.message)
    if isinstance(cell, datetime):
        raise InvalidValueError(
            f"The spreadsheet stored this as the date {cell.date()}. Enter it as text."
        )
    if isinstance(cell, NumberCell):
        return cell.text
    if DAMAGED_TEXT_PATTERN.search(cell):
        raise InvalidValueError("The text has a damaged character. Type it again.")
    return normalize_text(cell)


@dataclass(frozen=True)
class Column:
    name: str
    _: KW_ONLY
    on_empty: EmptyCell = EmptyCell.CLEAR

    def parse(self, cell: Cell, notation: Notation) -> Any:
        raise NotImplementedError

    def get_cleared_value(self) -> Any:
        return None


@dataclass(frozen=True, kw_only=True)
class TextColumn(Column):
    max_length: int

    def parse(self, cell: Cell, notation: Notation) -> str:
        text = get_text(cell)
        if len(text) > self.max_length:
            raise InvalidValueError(f"Use at most {self.max_length} characters, not {len(text)}.")
        return text

    def get_cleared_value(self) -> str:
        return ""


class NameColumn(TextColumn):
    """A name appears in mail subjects, so a cell that wraps is joined into one line."""

    def parse(self, cell: Cell, notation: Notation) -> str:
        return re.sub(r"\s*\n\s*", " ", super().parse(cell, notation))


class CodeColumn(TextColumn):
    def parse(self, cell: Cell, notation: Notation) -> str:
        code = super().parse(cell, notation)
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(code):
            raise InvalidValueError(f"“{code}” was shortened by a spreadsheet. Enter it as text.")
        if "\n" in code or "\t" in code:
            raise InvalidValueError("Remove the line break or tab.")
        return code


class EmailColumn(Column):
    def parse(self, cell: Cell, notation: Notation) -> str:
        email = get_text(cell).lower()
        try:
            validate_email(email if len(email) <= 254 else "")
        except ValidationError:
            raise InvalidValueError(f"“{email[:80]}” is not an email address.") from None
        return email


class ListColumn(TextColumn):
    """`max_length` applies to each item."""

    def parse(self, cell: Cell, notation: Notation) -> Any:
        items = (
            TextColumn.parse(self, re.sub(r"\\([\\|])", r"\1", item), notation)
            for item in LIST_ITEM_PATTERN.findall(get_text(cell))
        )
        return list(dict.fromkeys(filter(None, items)))

    def get_cleared_value(self) -> Any:
        return []


@dataclass(frozen=True, kw_only=True)
class ChoiceColumn(Column):
    choices: type[models.TextChoices]

    def parse(self, cell: Cell, notation: Notation) -> str:
        text = get_text(cell)
        for choice in self.choices:
            if normalize_name(text) in (normalize_name(choice), normalize_name(str(choice.label))):
                return choice.value
        raise InvalidValueError(f"“{text[:80]}” is not one of {', '.join(self.choices.values)}.")


class LineNumberColumn(Column):
    def parse(self, cell: Cell, notation: Notation) -> int:
        text = get_text(cell)
        match = re.fullmatch(r"(\d{1,9})(?:[.,]0{1,2})?", text)
        if match is None or int(match[1]) == 0:
            raise InvalidValueError(f"“{text[:80]}” is not a whole number above 0.")
        return int(match[1])


class QuantityColumn(Column):
    def parse(self, cell: Cell, notation: Notation) -> Decimal:
        number = (
            cell.value if isinstance(cell, NumberCell) else parse_number(get_text(cell), notation)
        )
        try:
            return parse_quantity(format_quantity(number))
        except ValueError as error:
            raise InvalidValueError(str(error)) from error


class DateColumn(Column):
    def parse(self, cell: Cell, notation: Notation) -> date:
        return parse_date(get_date_text(cell), notation)


class InstantColumn(DateColumn):
    def parse(self, cell: Cell, notation: Notation) -> datetime:
        return parse_instant(get_date_text(cell), notation)


def get_date_text(cell: Cell) -> str:
    if isinstance(cell, datetime):
        return cell.isoformat().removesuffix("T00:00:00")
    return get_text(cell)
