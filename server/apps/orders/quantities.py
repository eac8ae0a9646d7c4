"""A quantity is a plain decimal string that keeps its entered scale: 12.500 stays 12.500."""

import re
from decimal import Decimal
from typing import Any

from django.db import models

MAX_INTEGER_DIGITS = 12
MAX_FRACTION_DIGITS = 6
DECIMAL_PATTERN = re.compile(r"([0-9]+)(?:\.([0-9]+))?")


def parse_quantity(text: str) -> Decimal:
    """Return `text` as a positive decimal, or raise ValueError with a message for the user."""
    match = DECIMAL_PATTERN.fullmatch(text.strip())
    if match is None:
        raise ValueError("Enter a quantity such as 40 or 12.5.")
    integer_digits, fraction_digits = match.groups(default="")
    if len(integer_digits) > MAX_INTEGER_DIGITS:
        raise ValueError("This quantity is too large.")
    if len(fraction_digits) > MAX_FRACTION_DIGITS:
        raise ValueError(f"Use at most {MAX_FRACTION_DIGITS} decimal places.")
    quantity = Decimal(match[0])
    if quantity == 0:
        raise ValueError("Enter a quantity above zero.")
    return quantity


def format_quantity(quantity: Decimal) -> str:
    return f"{quantity:f}"


class QuantityField(models.Field[Decimal | str, Decimal]):
    """An unconstrained `numeric` column, which pads and rounds nothing."""

    def db_type(self, connection: Any) -> str:
        return "numeric"
