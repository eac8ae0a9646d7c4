from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass, field
from enum import StrEnum
from typing import Any

from apps.common.errors import ApplicationError
from apps.imports.diffs import Diff, Entry
from apps.imports.records import Record, RecordError

MAX_ENTRY_COUNT = 200


class Outcome(StrEnum):
    CREATED = "created"
    CHANGED = "changed"
    UNCHANGED = "unchanged"


@dataclass
class EntryList:
    """Counts every entry and keeps the first MAX_ENTRY_COUNT."""

    count: int = 0
    entries: list[Entry] = field(default_factory=list)

    def append(self, entry: Entry) -> None:
        self.count += 1
        if len(self.entries) < MAX_ENTRY_COUNT:
            self.entries.append(entry)

    def list_by_row(self) -> list[Entry]:
        return sorted(self.entries, key=lambda entry: entry.location or 0)

    def to_json(self) -> dict[str, Any]:
        return {"count": self.count, "entries": [asdict(entry) for entry in self.list_by_row()]}


@dataclass
class Report:
    """What an import did or, if it has errors or is a dry run, what it would have done."""

    row_count: int = 0
    outcome_counts: Counter[Outcome] = field(default_factory=Counter)
    errors: EntryList = field(default_factory=EntryList)
    warnings: EntryList = field(default_factory=EntryList)
    changes: EntryList = field(default_factory=EntryList)
    creations: EntryList = field(default_factory=EntryList)

    def add_file_error(self, message: str) -> None:
        self.errors.append(Entry(None, "", "", message))

    def add_file_warning(self, message: str) -> None:
        self.warnings.append(Entry(None, "", "", message))

    def add_error(self, record: Record, column: str, message: str) -> None:
        self.errors.append(Entry(record.location, record.key, column, message))

    def add_creation(self, record: Record, description: str) -> None:
        self.outcome_counts[Outcome.CREATED] += 1
        self.creations.append(Entry(record.location, record.key, "", description))

    def add_diff(self, diff: Diff) -> None:
        self.outcome_counts[Outcome.CHANGED if diff.changes else Outcome.UNCHANGED] += 1
        for entry in diff.changes:
            self.changes.append(entry)
        for entry in diff.warnings:
            self.warnings.append(entry)

    def add_skipped(self, record: Record, column: str, message: str) -> None:
        diff = Diff()
        diff.add_warning(record, column, message)
        self.add_diff(diff)

    @contextmanager
    def catch_refusal(self, record: Record) -> Iterator[None]:
        """Report a refusal by an importer or a service, so that the other records are checked."""
        try:
            yield
        except RecordError as error:
            self.add_error(error.record, error.column, error.message)
        except ApplicationError as error:
            self.add_error(record, getattr(error, "field", ""), error.message)

    def to_json(self) -> dict[str, Any]:
        return {
            "row_count": self.row_count,
            **{outcome.value: self.outcome_counts[outcome] for outcome in Outcome},
            "errors": self.errors.to_json(),
            "warnings": self.warnings.to_json(),
            "changes": self.changes.to_json(),
            "creations": self.creations.to_json(),
        }
