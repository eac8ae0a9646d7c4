from apps.imports.diffs import Diff, is_same_value, select_fields
from apps.imports.records import Record, RecordError
from apps.orders.models import Order, ShipmentLine
from apps.orders.services.shipment_lines import ShipmentLineValues

FIELD_BY_COLUMN = {name: name for name in ("quantity", "lot_number", "best_before")}


def plan_shipment_lines(
    record: Record, order: Order, stored_lines: list[ShipmentLine], diff: Diff
) -> list[ShipmentLineValues]:
    """Return the lines of `record`. A column that it lacks keeps the stored line's value."""
    line_ids = {line.line_number: line.id for line in order.lines.all()}
    unmatched_lines = list(stored_lines)
    planned_lines = []
    for line in record.lines or ():
        line_number = line.values["line_number"]
        if line_number not in line_ids:
            raise RecordError(line, "line_number", f"{order.number} has no line {line_number}.")
        candidates = [row for row in unmatched_lines if row.order_line_id == line_ids[line_number]]
        if candidates:
            # An order line can ship in several lots, which have no key of their own.
            stored = max(candidates, key=lambda candidate: rank_match(line, candidate))
            unmatched_lines.remove(stored)
            diff.compare_fields(line, stored, FIELD_BY_COLUMN)
        else:
            stored = ShipmentLine(quantity=line.require("quantity"))
            diff.add_change(line, "line_number", f"Line {line_number} is added.")
        values = {name: getattr(stored, name) for name in FIELD_BY_COLUMN}
        values |= select_fields(line, FIELD_BY_COLUMN)
        planned_lines.append(
            ShipmentLineValues(
                order_line_id=line_ids[line_number],
                quantity=values["quantity"],
                lot_number=values["lot_number"],
                best_before=values["best_before"],
            )
        )

    line_numbers = {line_id: line_number for line_number, line_id in line_ids.items()}
    for removed in unmatched_lines:
        message = f"Line {line_numbers[removed.order_line_id]} is removed."
        diff.add_change(record, "line_number", message)
    return planned_lines


def rank_match(line: Record, stored: ShipmentLine) -> list[bool]:
    columns = ("lot_number", "quantity", "best_before")
    return [is_same_value(getattr(stored, name), line.values.get(name)) for name in columns]
