"""The form in which a file and the integration API hand data to the importers."""

from dataclasses import dataclass
from typing import Any

# A row number in a file, or the path of an object in a request body (`lines.0.`).
Location = int | str


@dataclass(slots=True)
class Record:
    """`values` is keyed by column name. An absent column, or `lines=None`, changes nothing."""

    location: Location
    key: str
    values: dict[str, Any]
    lines: list["Record"] | None = None

    def require(self, column: str) -> Any:
        """Return a value without which a new record cannot be created."""
        if column not in self.values:
            raise RecordError(self, column, f"{self.key} is new here, so it needs this value.")
        return self.values[column]


class RecordError(Exception):
    """A rule refuses the value of `column` in `record`."""

    def __init__(self, record: Record, column: str, message: str) -> None:
        super().__init__(message)
        self.record = record
        self.column = column
        self.message = message
