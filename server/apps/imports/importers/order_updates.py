"""Changes to a stored order, which people may have changed in the app since the ERP's last data."""

from dataclasses import dataclass
from typing import Any

from apps.accounts.models import Company
from apps.catalog.models import Product
from apps.imports.diffs import Diff
from apps.imports.importers.order_lines import LineUpdate, plan_line_update
from apps.imports.importers.shared import References, compare_eta, save_fields
from apps.imports.records import Record, RecordError
from apps.orders.models import CLOSED_STATUSES, Order
from apps.orders.services.history import lock_order, publish_order_change
from apps.orders.services.orders import change_order_eta, change_order_status, describe_status
from apps.orders.transitions import get_next_statuses

FIELD_BY_COLUMN = {"po_number": "po_number", "order_date": "order_date", "ship_to": "ship_to"}


@dataclass
class OrderUpdate:
    diff: Diff
    fields: dict[str, Any]
    lines: LineUpdate
    status: str | None


def update_order(
    record: Record, order: Order, companies: References[Company], products: References[Product]
) -> Diff:
    if "customer_number" in record.values and companies.resolve(record).id != order.company_id:
        message = f"{order.number} belongs to another company, and an order never moves."
        raise RecordError(record, "customer_number", message)

    update = plan_order_update(record, order, products)
    # Only a changed order is locked, so a large file does not block the managers' other work.
    if update.fields or update.diff.changes:
        lock_order(order)
        update = plan_order_update(record, order, products)
        apply_order_update(order, update)
    return update.diff


def plan_order_update(record: Record, order: Order, products: References[Product]) -> OrderUpdate:
    diff = Diff()
    is_closed = order.status in CLOSED_STATUSES
    closed_reason = f"the order is {describe_status(order.status)}" if is_closed else ""
    return OrderUpdate(
        diff=diff,
        fields=compare_number(record, order, diff)
        | diff.compare_fields(record, order, FIELD_BY_COLUMN)
        | compare_eta(record, order, diff, closed_reason=closed_reason),
        lines=plan_line_update(record, order, products, diff),
        status=compare_status(record, order, diff),
    )


def compare_number(record: Record, order: Order, diff: Diff) -> dict[str, str]:
    if record.key in (order.number, order.app_number):
        return {}
    if order.number != order.app_number:
        message = f"{order.app_number} already has the number {order.number}."
        raise RecordError(record, "app_order_number", message)
    diff.add_value_change(record, "order_number", order.number, record.key)
    return {"number": record.key}


def compare_status(record: Record, order: Order, diff: Diff) -> str | None:
    status: str = record.values.get("status", order.status)
    if status == order.status:
        return None
    if status not in get_next_statuses(order.status):
        message = f"“{status}” is skipped: the order is already {describe_status(order.status)}."
        diff.add_warning(record, "status", message)
        return None
    diff.add_value_change(record, "status", order.status, status)
    return status


def apply_order_update(order: Order, update: OrderUpdate) -> None:
    eta = update.fields.pop("eta", order.eta)
    save_fields(order, update.fields)
    update.lines.apply()
    # The ETA goes first, because the new status may close the order.
    if eta != order.eta:
        change_order_eta(order=order, eta=eta)
    if update.status is not None:
        change_order_status(order=order, status=update.status)
    elif update.diff.changes:
        publish_order_change(order)
