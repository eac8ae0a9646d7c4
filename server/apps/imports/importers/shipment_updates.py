from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from apps.imports.diffs import Diff, select_fields
from apps.imports.importers.shared import compare_eta, save_fields
from apps.imports.importers.shipment_lines import plan_shipment_lines
from apps.imports.reading.dates import DEFAULT_TIME
from apps.imports.records import Record
from apps.orders.models import OrderStatus, Shipment
from apps.orders.services.history import lock_order
from apps.orders.services.shipment_lines import ShipmentLineValues
from apps.orders.services.shipments import correct_shipment, deliver_shipment

# Only the integration API sends coordinates.
COORDINATE_FIELD_BY_COLUMN = {name: name for name in ("destination_lat", "destination_lng")}
FIELD_BY_COLUMN = {
    "mode": "mode",
    "carrier_ref": "carrier_ref",
    "destination": "destination_name",
    **COORDINATE_FIELD_BY_COLUMN,
}


@dataclass
class ShipmentUpdate:
    diff: Diff
    fields: dict[str, Any]
    lines: list[ShipmentLineValues] | None = None


def update_shipment(record: Record, shipment: Shipment) -> Diff:
    update = plan_shipment_update(record, shipment)
    if update.fields or update.diff.changes:
        order = shipment.order
        lock_order(order)
        shipment = order.shipments.get(id=shipment.id)
        update = plan_shipment_update(record, shipment)
        apply_shipment_update(shipment, update)
    return update.diff


def plan_shipment_update(record: Record, shipment: Shipment) -> ShipmentUpdate:
    diff = Diff()
    if shipment.voided_at:
        diff.add_warning(record, "shipment_number", "Skipped: a manager removed this shipment.")
        return ShipmentUpdate(diff, {})

    fields = diff.compare_fields(record, shipment, FIELD_BY_COLUMN)
    if "destination_name" in fields:
        # The stored coordinates are those of the previous destination.
        fields |= dict.fromkeys(COORDINATE_FIELD_BY_COLUMN)
        fields |= select_fields(record, COORDINATE_FIELD_BY_COLUMN)
    closed_reason = "the shipment is delivered" if shipment.delivered_at else ""
    fields |= compare_eta(record, shipment, diff, closed_reason=closed_reason)
    fields |= compare_delivery_time(record, shipment, diff)
    if record.lines is None:
        return ShipmentUpdate(diff, fields)
    lines = plan_shipment_lines(record, shipment.order, list(shipment.lines.all()), diff)
    return ShipmentUpdate(diff, fields, lines)


def compare_delivery_time(record: Record, shipment: Shipment, diff: Diff) -> dict[str, datetime]:
    stored, delivered_at = shipment.delivered_at, record.values.get("delivered_at")
    stored_day = stored and datetime.combine(stored.astimezone(UTC).date(), DEFAULT_TIME)
    if delivered_at in (None, stored, stored_day):
        return {}
    if shipment.order.status == OrderStatus.CANCELLED:
        diff.add_warning(record, "delivered_at", "Skipped: the order is cancelled.")
        return {}
    diff.add_value_change(record, "delivered_at", stored, delivered_at)
    return {"delivered_at": record.values["delivered_at"]}


def apply_shipment_update(shipment: Shipment, update: ShipmentUpdate) -> None:
    fields = update.fields
    if "erp_eta" in fields:
        save_fields(shipment, {"erp_eta": fields.pop("erp_eta")})
    first_delivered_at = None if shipment.delivered_at else fields.pop("delivered_at", None)
    if update.diff.changes:
        correct_shipment(shipment=shipment, lines=update.lines, **fields)
    if first_delivered_at:
        deliver_shipment(shipment=shipment, delivered_at=first_delivered_at)
