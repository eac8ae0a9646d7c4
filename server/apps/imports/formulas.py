"""Keeps CSV text from being evaluated by a spreadsheet, in a way that the import reverses."""

import re

FORMULA_START = r"[=+\-@\uff1d\uff0b\uff0d\uff20]"
# A spreadsheet that expects another delimiter also starts a cell after a semicolon, a tab or a
# line break. Each pair is such a position, and what may lie between it and a formula.
CELL_STARTS = [("^", r"['\"\s]"), (r"(?<=[;\t\r\n])", r"(?:['\"]|[^\S\t\r\n])")]


def build_pattern(prefix: str) -> re.Pattern[str]:
    return re.compile(
        "|".join(f"{start}{prefix}(?={filler}*{FORMULA_START})" for start, filler in CELL_STARTS)
    )


UNESCAPED_PATTERN = build_pattern("")
ESCAPED_PATTERN = build_pattern("'")


def escape_formula(text: str) -> str:
    return UNESCAPED_PATTERN.sub("'", text)


def unescape_formula(text: str) -> str:
    return ESCAPED_PATTERN.sub("", text) if "'" in text else text
