import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from apps.orders.quantities import format_quantity, parse_quantity

QUANTITY_TEXTS = st.from_regex(r"(0|[1-9][0-9]{0,11})(\.[0-9]{1,6})?", fullmatch=True).filter(
    lambda text: text.strip("0.")
)


@settings(deadline=None)
@given(QUANTITY_TEXTS)
def test_format_quantity_returns_parsed_text(text):
    assert format_quantity(parse_quantity(text)) == text


@settings(deadline=None)
@given(QUANTITY_TEXTS, st.characters(exclude_characters="0123456789."), st.integers(0, 9))
def test_parse_quantity_rejects_any_other_character(text, character, digit):
    with pytest.raises(ValueError, match="such as"):
        parse_quantity(f"{text}{character}{digit}")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("1e3", "such as"),
        ("-1", "such as"),
        ("13,75", "such as"),
        ("NaN", "such as"),
        ("１２", "such as"),
        ("", "such as"),
        ("0.000", "above zero"),
        ("1" * 13, "too large"),
        ("0.0000001", "decimal places"),
    ],
)
def test_parse_quantity_names_cause_of_rejection(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_quantity(text)
