from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from apps.imports.columns import DateColumn, ListColumn, QuantityColumn
from apps.imports.errors import InvalidValueError
from apps.imports.exports.rows import join_items
from apps.imports.formulas import escape_formula, unescape_formula
from apps.imports.layouts import LAYOUTS
from apps.imports.parsing import parse_cell
from apps.imports.reading.dates import infer_date_order, parse_date, parse_instant
from apps.imports.reading.formats import FileFormat, Notation
from apps.imports.reading.numbers import infer_decimal_mark, parse_number

UNSTATED = Notation()
COLUMNS = [column for layout in LAYOUTS.values() for column in layout.columns]
DATES = st.dates(date(1969, 1, 1), date(2068, 12, 31))
QUANTITIES = st.builds(
    lambda digits, scale: Decimal(digits).scaleb(-scale), st.integers(1, 10**12), st.integers(0, 6)
)
SWAP_MARKS = str.maketrans(".,", ",.")


def build_notation(**stated):
    return Notation(stated=FileFormat(**stated))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("13,75", "13.75"),
        ("13.75", "13.75"),
        ("0,250", "0.250"),
        ("1,250.50", "1250.50"),
        ("1.250,50", "1250.50"),
        ("1\xa0250,5", "1250.5"),
        ("1,250,000", "1250000"),
        ("１２", "12"),
    ],
)
def test_parse_number_reads_unambiguous_text(text, expected):
    assert str(parse_number(text, UNSTATED)) == expected


@pytest.mark.parametrize(
    "text", ["1,250", "1.250", "1e3", "NaN", "-5", "12 kg", "1,2,3", "5²", "."]
)
def test_parse_number_refuses_ambiguous_or_invalid_text(text):
    with pytest.raises(InvalidValueError):
        parse_number(text, UNSTATED)


def test_inferred_mark_never_reads_a_thousands_separator():
    with pytest.raises(InvalidValueError, match="State the decimal mark"):
        parse_number("1,250", Notation(inferred_decimal_mark="point"))


@pytest.mark.parametrize(
    ("texts", "delimiter", "expected"),
    [
        (["13,75", "1,250"], ";", "comma"),
        (["12.500"], ",", "point"),
        (["12.500"], ";", ""),
        (["13,75", "2.5"], ";", ""),
    ],
)
def test_infer_decimal_mark(texts, delimiter, expected):
    assert infer_decimal_mark(texts, delimiter=delimiter) == expected


@given(QUANTITIES)
def test_stated_point_keeps_value_and_scale(quantity):
    parsed = parse_number(f"{quantity:,f}", build_notation(decimal_mark="point"))

    assert f"{parsed:f}" == f"{quantity:f}"


@given(QUANTITIES)
def test_stated_comma_keeps_value_and_scale(quantity):
    text = f"{quantity:,f}".translate(SWAP_MARKS)

    assert f"{parse_number(text, build_notation(decimal_mark='comma')):f}" == f"{quantity:f}"


@given(QUANTITIES, st.sampled_from(["f", ",f"]), st.sampled_from([{}, SWAP_MARKS]))
def test_unstated_number_is_read_correctly_or_refused(quantity, number_format, marks):
    text = format(quantity, number_format).translate(marks)

    value = parse_cell(QuantityColumn("quantity"), text, UNSTATED)

    assert isinstance(value, InvalidValueError) or value == quantity


@pytest.mark.parametrize(
    "text",
    [
        "2027-04-03",
        "2027/4/3",
        "20270403",
        "2027. 4. 3.",
        "2027년 4월 3일",
        "03.04.2027",
        "3 April 2027",
        "Apr 3rd, 2027",
        "03-Apr-27",
        "2027-04-03 00:00:00",
    ],
)
def test_parse_date_reads_unambiguous_text(text):
    assert parse_date(text, UNSTATED) == date(2027, 4, 3)


@pytest.mark.parametrize("text", ["03/04/2027", "27/04/03", "2027-02-30", "46480", "0027-04-03"])
def test_parse_date_refuses_ambiguous_or_invalid_text(text):
    with pytest.raises(InvalidValueError):
        parse_date(text, UNSTATED)


def test_parse_date_refuses_text_that_contradicts_stated_order():
    with pytest.raises(InvalidValueError):
        parse_date("04/25/2027", build_notation(date_order="dmy"))


@pytest.mark.parametrize(
    ("texts", "expected"),
    [(["25/04/2027"], "dmy"), (["4/25/2027"], "mdy"), (["25/04/2027", "04/25/2027"], "")],
)
def test_infer_date_order(texts, expected):
    assert infer_date_order([*texts, "03/04/2027"]) == expected


@given(DATES, st.sampled_from([("dmy", "%d/%m/%Y"), ("mdy", "%m/%d/%y"), ("ymd", "%y-%m-%d")]))
def test_stated_order_reads_every_date(day, spelling):
    order, date_format = spelling

    assert parse_date(day.strftime(date_format), build_notation(date_order=order)) == day


@given(DATES, st.sampled_from(["%d/%m/%Y", "%m/%d/%Y", "%d/%m/%y", "%y/%m/%d", "%d %b %Y"]))
def test_unstated_date_is_read_correctly_or_refused(day, date_format):
    value = parse_cell(DateColumn("eta"), day.strftime(date_format), UNSTATED)

    assert isinstance(value, InvalidValueError) or value == day


@pytest.mark.parametrize(
    "text", ["2027-04-03T21:00:00+09:00", "2027-04-03 12:00", "3 Apr 2027 12:00 PM", "2027-04-03"]
)
def test_parse_instant(text):
    assert parse_instant(text, UNSTATED) == datetime(2027, 4, 3, 12, tzinfo=UTC)


@given(st.sampled_from(COLUMNS), st.text() | st.text("0123456789-/.,: TZ+"))
def test_any_text_gives_a_value_or_a_cell_error(column, text):
    value = parse_cell(column, text, UNSTATED)

    assert isinstance(value, str | int | list | Decimal | date | InvalidValueError | None)


@given(st.text("'\"=+-@ ;\t\na"))
def test_formula_escape_is_reversible(text):
    assert unescape_formula(escape_formula(text)) == text


@given(st.lists(st.text("a|\\", min_size=1), unique=True))
def test_list_items_survive_joining(items):
    assert ListColumn("tags", max_length=200).parse(join_items(items), UNSTATED) == items
