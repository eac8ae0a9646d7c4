"""Runs the body of a request through the importers."""

import re
from dataclasses import dataclass
from typing import Any

from django.db import IntegrityError, transaction

from apps.common.errors import ApplicationError, ConflictError, InvalidFieldError
from apps.imports.diffs import Entry
from apps.imports.importers.order_matching import StoredOrders
from apps.imports.importers.orders import OrderImporter
from apps.imports.importers.shipments import import_shipments
from apps.imports.locks import acquire_transaction_lock
from apps.imports.records import Record
from apps.imports.report import Outcome, Report
from apps.integration.selectors import get_order
from apps.orders.models import Order


@dataclass(frozen=True)
class UpsertResult:
    order: Order
    is_created: bool
    is_changed: bool
    warnings: list[dict[str, str]]


def upsert_order(*, number: str, values: dict[str, Any]) -> UpsertResult:
    """Create or update the order with its lines and shipments: all of it, or nothing."""
    shipments = build_shipment_records(values.get("shipments", []), order_number=number)
    record = build_record("", number, values)
    try:
        with transaction.atomic():
            # A new order has no row to lock, so concurrent requests wait on its number.
            acquire_transaction_lock(f"order:{number}")
            return apply_records(record, shipments)
    except IntegrityError as error:
        message = "An import changed this order at the same time. Send the request again."
        raise ConflictError("concurrent_change", message) from error


def apply_records(record: Record, shipments: list[Record]) -> UpsertResult:
    report, import_orders = Report(), OrderImporter()
    stored_orders = StoredOrders.load([record])
    is_created = not stored_orders.by_number
    # Delivering an order closes its shipments, so a stored order's status is applied after them.
    has_late_status = bool(shipments) and not is_created and "status" in record.values
    status_values = {"status": record.values.pop("status")} if has_late_status else {}

    import_orders([record], report)
    raise_errors(report)
    if shipments:
        new_order_ids = [get_order(number=record.key).id] if is_created else []
        import_shipments(shipments, report, new_order_ids=new_order_ids)
    if status_values:
        import_orders([Record("", record.key, status_values)], report)
    raise_errors(report)

    return UpsertResult(
        order=get_order(number=record.key),
        is_created=is_created,
        is_changed=any(report.outcome_counts[key] for key in (Outcome.CREATED, Outcome.CHANGED)),
        warnings=[
            {"field": get_field_path(entry), "message": entry.message}
            for entry in report.warnings.entries
        ],
    )


def build_record(path: str, key: str, values: dict[str, Any]) -> Record:
    record = Record(path, key, dict(values))
    if "lines" in values:
        record.lines = [
            Record(f"{path}lines.{index}.", key, line) for index, line in enumerate(values["lines"])
        ]
    return record


def build_shipment_records(shipments: list[dict[str, Any]], *, order_number: str) -> list[Record]:
    records: dict[str, Record] = {}
    for index, values in enumerate(shipments):
        path, number = f"shipments.{index}.", values["shipment_number"]
        if number in records:
            raise InvalidFieldError(f"{path}shipmentNumber", f"{number} is in the list twice.")
        records[number] = build_record(path, number, {**values, "order_number": order_number})
    return list(records.values())


def get_field_path(entry: Entry) -> str:
    field_name = re.sub(r"_(\w)", lambda match: match[1].upper(), entry.column)
    return f"{entry.location}{field_name}".rstrip(".")


def raise_errors(report: Report) -> None:
    if errors := report.errors.entries:
        field_errors = {get_field_path(entry): [entry.message] for entry in errors}
        raise ApplicationError("validation_error", errors[0].message, field_errors=field_errors)
