import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal

from apps.imports.errors import InvalidValueError
from apps.imports.reading.formats import DecimalMark, Notation

NUMBER_PATTERNS = {
    DecimalMark.POINT: re.compile(r"(\d*|[1-9]\d{0,2}(?:[, '\u2019]\d{3})+)(?:\.(\d+))?", re.ASCII),
    DecimalMark.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(?:[. '\u2019]\d{3})+)(?:,(\d+))?", re.ASCII),
}


def list_readings(text: str) -> dict[str, Decimal]:
    """Return the value of `text` under each decimal mark with which it is a number."""
    readings: dict[str, Decimal] = {}
    # NFKC maps full-width digits and no-break spaces, but it would also turn 5² into 52.
    if text and not any(unicodedata.category(character) == "No" for character in text):
        normalized = unicodedata.normalize("NFKC", text)
        for mark, pattern in NUMBER_PATTERNS.items():
            if match := pattern.fullmatch(normalized):
                integer, fraction = match.groups("")
                readings[mark] = Decimal(f"0{re.sub(r'[^0-9]', '', integer)}.{fraction}")
    return readings


def infer_decimal_mark(texts: Iterable[str], *, delimiter: str) -> str:
    """Return the mark that every unambiguous number uses, or "" if they show none or both."""
    marks = {next(iter(readings)) for readings in map(list_readings, texts) if len(readings) == 1}
    # Spreadsheets separate by commas only in locales whose decimal mark is the point.
    if not marks and delimiter == ",":
        return DecimalMark.POINT
    return marks.pop() if len(marks) == 1 else ""


def parse_number(text: str, notation: Notation) -> Decimal:
    readings = list_readings(text)
    if not readings:
        raise InvalidValueError(f"“{text}” is not a positive number such as 12.5.")
    if stated_mark := notation.stated.decimal_mark:
        if stated_mark not in readings:
            raise InvalidValueError(f"“{text}” is not a number with a decimal {stated_mark}.")
        return readings[stated_mark]

    smallest, largest = min(readings.values()), max(readings.values())
    # An inferred mark settles a value only as a fraction. Multiplying a quantity by 1,000 takes
    # the user's statement.
    if smallest == largest or readings.get(notation.inferred_decimal_mark) == smallest:
        return smallest
    raise InvalidValueError(
        f"“{text}” can mean {smallest.normalize()} or {largest}. State the decimal mark."
    )
