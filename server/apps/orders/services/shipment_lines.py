from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import NotRequired, TypedDict
from uuid import UUID

from apps.common.errors import InvalidFieldError, NotFoundError
from apps.orders.models import OrderLine, Shipment, ShipmentLine
from apps.orders.quantities import format_quantity


class ShipmentLineValues(TypedDict):
    order_line_id: UUID
    quantity: Decimal
    lot_number: NotRequired[str]
    best_before: NotRequired[date | None]


def replace_shipment_lines(shipment: Shipment, lines: Sequence[ShipmentLineValues]) -> bool:
    """Make `lines` the lines of `shipment`, and return whether they differ from the stored ones."""
    order_line_ids = set(shipment.order.lines.values_list("id", flat=True))
    for index, line in enumerate(lines):
        if line["order_line_id"] not in order_line_ids:
            message = "Choose an item of this order."
            company_lines = OrderLine.objects.filter(order__company_id=shipment.company_id)
            if not company_lines.filter(id=line["order_line_id"]).exists():
                raise NotFoundError(message)
            raise InvalidFieldError(f"lines.{index}.orderLineId", message)

    new_lines = [ShipmentLine(shipment=shipment, **line) for line in lines]
    if count_line_values(new_lines) == count_line_values(shipment.lines.all()):
        return False
    shipment.lines.all().delete()
    ShipmentLine.objects.bulk_create(new_lines)
    return True


def count_line_values(lines: Iterable[ShipmentLine]) -> Counter[tuple[object, ...]]:
    # Quantities are compared as text, because 12.5 equals 12.50 as a Decimal.
    return Counter(
        (line.order_line_id, format_quantity(line.quantity), line.lot_number, line.best_before)
        for line in lines
    )
