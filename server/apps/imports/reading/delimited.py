import csv
from collections.abc import Iterator
from io import BytesIO, TextIOWrapper

from apps.imports.errors import UnreadableFileError
from apps.imports.formulas import unescape_formula
from apps.imports.reading.cells import Cell, Sheet

DELIMITERS = ",;\t|"


def list_delimited_sheets(text: str) -> list[Sheet]:
    """Return one reading of `text` per delimiter. The header decides between them."""
    content = text.encode()
    return [
        Sheet(rows=read_delimited_rows(content, delimiter), delimiter=delimiter)
        for delimiter in DELIMITERS
    ]


def read_delimited_rows(content: bytes, delimiter: str) -> Iterator[list[Cell]]:
    lines = TextIOWrapper(BytesIO(content), encoding="utf-8", newline="")
    # Without `strict`, an unclosed quote would merge the rest of the file into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    first_line_number = 1
    try:
        for row in reader:
            yield [unescape_formula(cell) for cell in row]
            first_line_number = reader.line_num + 1
    except csv.Error as error:
        raise UnreadableFileError(
            f"Line {first_line_number} is not valid CSV ({error}). Check its quotation marks."
        ) from error
