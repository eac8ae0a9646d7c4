"""The differences between a record and its stored row."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any

from apps.imports.records import Location, Record
from apps.imports.text import normalize_text
from apps.orders.quantities import format_quantity

MAX_DESCRIPTION_LENGTH = 80


@dataclass(frozen=True, slots=True)
class Entry:
    """One line of a report. `location` is None for an entry about the whole file."""

    location: Location | None
    key: str
    column: str
    message: str


@dataclass
class Diff:
    changes: list[Entry] = field(default_factory=list)
    warnings: list[Entry] = field(default_factory=list)

    def add_warning(self, record: Record, column: str, message: str) -> None:
        self.warnings.append(Entry(record.location, record.key, column, message))

    def add_change(self, record: Record, column: str, message: str) -> None:
        self.changes.append(Entry(record.location, record.key, column, message))

    def add_value_change(self, record: Record, column: str, old: object, new: object) -> None:
        self.add_change(record, column, f"{describe_value(old)} → {describe_value(new)}")

    def compare_value(self, record: Record, column: str, stored: object) -> bool:
        """Note and return whether `record` has a value in `column` that differs from `stored`."""
        if column not in record.values or is_same_value(stored, record.values[column]):
            return False
        self.add_value_change(record, column, stored, record.values[column])
        return True

    def compare_fields(
        self, record: Record, instance: object, field_by_column: Mapping[str, str]
    ) -> dict[str, Any]:
        """Return the values of `record` that differ from those of `instance`, by field name."""
        return {
            name: record.values[column]
            for column, name in field_by_column.items()
            if self.compare_value(record, column, getattr(instance, name))
        }


def select_fields(record: Record, field_by_column: Mapping[str, str]) -> dict[str, Any]:
    return {
        name: record.values[column]
        for column, name in field_by_column.items()
        if column in record.values
    }


def is_same_value(stored: object, new: object) -> bool:
    if isinstance(stored, Decimal) and isinstance(new, Decimal):
        # 12.5 and 12.500 are equal as numbers, but a quantity keeps its scale.
        return format_quantity(stored) == format_quantity(new)
    if isinstance(stored, list):
        return [normalize_text(item) for item in stored] == new
    return stored == new or (isinstance(stored, str) and normalize_text(stored) == new)


def describe_value(value: Any) -> str:
    text = " | ".join(value) if isinstance(value, list) else str(value or "(empty)")
    if len(text) > MAX_DESCRIPTION_LENGTH:
        return f"{text[:MAX_DESCRIPTION_LENGTH]}…"
    return text or "(empty)"
