import re
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, time

from apps.common.dates import MAX_YEAR, MIN_YEAR
from apps.imports.errors import InvalidValueError
from apps.imports.reading.formats import DateOrder, Notation

TIME_PATTERN = re.compile(
    r"[T ](?P<hour>\d\d?)(?P<rest>:\d\d(?::\d\d(?:\.\d+)?)?) ?(?P<period>[AP]M)? ?"
    r"(?:UTC)?(?P<offset>Z|[+-]\d\d(?::?\d\d)?)?$",
    re.IGNORECASE,
)
YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[-/.년年] ?(\d\d?)[-/.월月] ?(\d\d?)[.일日]?")
COMPACT_PATTERN = re.compile(r"(\d{4})(\d\d)(\d\d)")
YEAR_LAST_PATTERN = re.compile(r"(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)\.?")
MONTH_NAME_FORMATS = ("%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y", "%Y %b %d", "%d %b %y")
# A delivery without a time of day is stored at noon UTC, which is that date almost everywhere.
DEFAULT_TIME = time(12, tzinfo=UTC)


def split_time(text: str) -> tuple[str, re.Match[str] | None]:
    normalized = unicodedata.normalize("NFKC", text)
    match = TIME_PATTERN.search(normalized)
    return (normalized[: match.start()].rstrip(", ") if match else normalized), match


def infer_date_order(texts: Iterable[str]) -> str:
    """Return the order that every unambiguous date uses, or "" if they show none or both."""
    orders = set()
    for text in texts:
        match = YEAR_LAST_PATTERN.fullmatch(split_time(text)[0])
        if match and len(match[4]) == 4:
            orders.add(get_evident_order(int(match[1]), int(match[3])))
    orders.discard("")
    return orders.pop() if len(orders) == 1 else ""


def get_evident_order(first: int, second: int) -> str:
    if first > 12:
        return DateOrder.DAY_FIRST
    return DateOrder.MONTH_FIRST if second > 12 else ""


def parse_date(text: str, notation: Notation) -> date:
    date_text, _ = split_time(text)
    if match := YEAR_FIRST_PATTERN.fullmatch(date_text) or COMPACT_PATTERN.fullmatch(date_text):
        year, month, day = map(int, match.groups())
    elif match := YEAR_LAST_PATTERN.fullmatch(date_text):
        year, month, day = order_date_parts(match, notation)
    else:
        year, month, day = parse_month_name_date(date_text)
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise InvalidValueError(f"“{text}” is not between the years {MIN_YEAR} and {MAX_YEAR}.")
    try:
        return date(year, month, day)
    except ValueError:
        raise InvalidValueError(f"“{text}” is not a date: month {month}, day {day}.") from None


def order_date_parts(match: re.Match[str], notation: Notation) -> tuple[int, int, int]:
    """Return the year, month and day of a numeric date that does not start with a full year."""
    first, second, last = int(match[1]), int(match[3]), int(match[4])
    order = notation.stated.date_order
    if len(match[4]) == 2:
        if not order:
            raise InvalidValueError(f"“{match[0]}” has a two-digit year. State the date order.")
        if order == DateOrder.YEAR_FIRST:
            return expand_year(first), second, last
        last = expand_year(last)
    elif order in ("", DateOrder.YEAR_FIRST):
        order = get_evident_order(first, second) or notation.inferred_date_order
        # Locales that write dates with dots all put the day before the month.
        if not order and first != second and match[2] != ".":
            raise InvalidValueError(
                f"“{match[0]}” can have the day or the month first. State the date order."
            )
    return (last, first, second) if order == DateOrder.MONTH_FIRST else (last, second, first)


def expand_year(two_digit_year: int) -> int:
    return two_digit_year + (1900 if two_digit_year >= 69 else 2000)


def parse_month_name_date(text: str) -> tuple[int, int, int]:
    words = re.sub(r"[-/., ]+", " ", re.sub(r"(?<=\d)(st|nd|rd|th)\b", "", text))
    for date_format in MONTH_NAME_FORMATS:
        with suppress(ValueError):
            parsed = datetime.strptime(words, date_format).replace(tzinfo=UTC)
            return parsed.year, parsed.month, parsed.day
    raise InvalidValueError(f"“{text}” is not a date such as 2027-01-31.")


def parse_instant(text: str, notation: Notation) -> datetime:
    """Parse a date with an optional time of day, which is UTC unless it has an offset."""
    day = parse_date(text, notation)
    _, match = split_time(text)
    if match is None:
        return datetime.combine(day, DEFAULT_TIME)
    hour = int(match["hour"])
    if match["period"] and hour <= 12:
        hour = hour % 12 + (12 if match["period"].upper() == "PM" else 0)
    offset = (match["offset"] or "Z").upper()
    try:
        return datetime.combine(day, time.fromisoformat(f"{hour:02}{match['rest']}{offset}"))
    except ValueError:
        raise InvalidValueError(f"“{text}” has no valid time of day.") from None
