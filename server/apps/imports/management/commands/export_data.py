from argparse import ArgumentParser
from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.common.database import system_scope
from apps.imports.exports.rows import build_export_table, select_rows
from apps.imports.exports.writers import FileType, write_table
from apps.imports.layouts import Kind
from apps.imports.limits import MAX_LAST_ROW_NUMBER


class Command(BaseCommand):
    help = "Write the records of one kind to a CSV or XLSX file that import_data reads."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("kind", choices=Kind.values)
        parser.add_argument("file", type=Path, help="Its extension is .csv or .xlsx.")
        parser.add_argument("--from-date", type=date.fromisoformat, help="First order date.")
        parser.add_argument("--to-date", type=date.fromisoformat, help="Last order date.")

    @system_scope()
    def handle(self, *args: Any, **options: Any) -> None:
        kind, path = Kind(options["kind"]), Path(options["file"])
        file_type = path.suffix.removeprefix(".").lower()
        if file_type not in FileType.values:
            raise CommandError(f"file must end in .csv or .xlsx, got {path.name}")
        rows = select_rows(kind, from_date=options["from_date"], to_date=options["to_date"])
        row_count = rows.count()
        if file_type == FileType.XLSX and row_count >= MAX_LAST_ROW_NUMBER:
            raise CommandError(f"{row_count} rows exceed a worksheet. Use .csv or --from-date.")
        try:
            with path.open("wb") as output:
                write_table(build_export_table(kind, rows), output, kind=kind, file_type=file_type)
        except OSError as error:
            raise CommandError(f"Cannot write {path}: {error.strerror}") from error
        self.stdout.write(f"{kind}: {row_count} rows written to {path}.")
