from collections.abc import Callable
from typing import IO

from django.db import IntegrityError, transaction

from apps.common.database import system_scope
from apps.imports.errors import UnreadableFileError
from apps.imports.importers.companies import import_companies
from apps.imports.importers.orders import OrderImporter
from apps.imports.importers.products import ProductImporter
from apps.imports.importers.shipments import import_shipments
from apps.imports.importers.users import import_users
from apps.imports.layouts import Kind
from apps.imports.leading_zeros import check_leading_zeros
from apps.imports.locks import acquire_transaction_lock
from apps.imports.parsing import read_records
from apps.imports.reading.formats import FileFormat
from apps.imports.records import Record
from apps.imports.report import Report

BATCH_SIZE = 1000

Importer = Callable[[list[Record], Report], None]
ProgressCallback = Callable[[float], None]


def create_importer(kind: Kind) -> Importer:
    importers: dict[Kind, Importer] = {
        Kind.COMPANIES: import_companies,
        Kind.USERS: import_users,
        Kind.PRODUCTS: ProductImporter(),
        Kind.ORDERS: OrderImporter(),
        Kind.SHIPMENTS: import_shipments,
    }
    return importers[kind]


def import_file(
    *,
    file: IO[bytes],
    kind: Kind,
    file_format: FileFormat,
    is_dry_run: bool = False,
    on_progress: ProgressCallback = lambda fraction: None,
) -> Report:
    """Import all of `file`, or nothing if the report has an error.

    A dry run does the same work and rolls it back, so its report is exact.
    """
    report = Report()
    try:
        records = read_records(file, kind=kind, file_format=file_format, report=report)
        with system_scope():
            # Two files that lock the same orders in different sequences would deadlock.
            acquire_transaction_lock("import_file")
            check_leading_zeros(records, kind=kind, report=report)
            import_batch = create_importer(kind)
            for start in range(0, len(records), BATCH_SIZE):
                on_progress(start / len(records))
                import_batch(records[start : start + BATCH_SIZE], report)
            transaction.set_rollback(is_dry_run or report.errors.count > 0)
    except UnreadableFileError as error:
        report.add_file_error(error.message)
    except IntegrityError:
        report.add_file_error("Someone changed these records during the import. Import it again.")
    return report
