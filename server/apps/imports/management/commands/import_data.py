from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.imports.layouts import Kind
from apps.imports.reading.formats import DateOrder, DecimalMark, Encoding, FileFormat
from apps.imports.report import EntryList, Outcome
from apps.imports.services import import_file


class Command(BaseCommand):
    help = "Import a CSV or XLSX file: all of it, or nothing if any row is refused."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("kind", choices=Kind.values)
        parser.add_argument("file", type=Path)
        parser.add_argument("--dry-run", action="store_true", help="Report without saving.")
        parser.add_argument("--date-order", choices=DateOrder.values)
        parser.add_argument("--decimal-mark", choices=DecimalMark.values)
        parser.add_argument("--encoding", choices=Encoding.values)

    def handle(self, *args: Any, **options: Any) -> None:
        file_format = FileFormat(
            **{name: options[name] or "" for name in ("date_order", "decimal_mark", "encoding")}
        )
        try:
            file = Path(options["file"]).open("rb")  # noqa: SIM115
        except OSError as error:
            raise CommandError(f"Cannot open {options['file']}: {error.strerror}") from error
        with file:
            report = import_file(
                file=file,
                kind=Kind(options["kind"]),
                file_format=file_format,
                is_dry_run=options["dry_run"],
            )

        for line in format_entries("warning", report.warnings):
            self.stderr.write(line, self.style.WARNING)
        if report.errors.count:
            errors = "\n".join(format_entries("error", report.errors))
            raise CommandError(f"Nothing was imported.\n{errors}")
        if options["dry_run"]:
            for line in format_entries("create", report.creations):
                self.stdout.write(line)
            for line in format_entries("change", report.changes):
                self.stdout.write(line)
        counts = ", ".join(f"{report.outcome_counts[outcome]} {outcome}" for outcome in Outcome)
        suffix = " Dry run: nothing was saved." if options["dry_run"] else ""
        self.stdout.write(f"{options['kind']}: {counts} ({report.row_count} rows).{suffix}")


def format_entries(label: str, entry_list: EntryList) -> list[str]:
    lines = []
    for entry in entry_list.list_by_row():
        row = f"row {entry.location}" if entry.location else ""
        position = ", ".join(filter(None, [row, entry.key, entry.column]))
        lines.append(": ".join(filter(None, [label, position, entry.message])))
    if omitted_count := entry_list.count - len(lines):
        lines.append(f"{label}: {omitted_count} more")
    return lines
