"""The columns that order responses need, read as dictionaries rather than model instances.

The querysets are built once and have no company filter: only the selectors use them.
"""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import F

from apps.orders.models import (
    Order,
    OrderEvent,
    OrderLine,
    Shipment,
    ShipmentLine,
    ShippingDocument,
)
from apps.orders.models.shipments import can_track_shipment

Row = dict[str, Any]

SUMMARY_COLUMNS = (
    "id",
    "number",
    "company_id",
    "company__name",
    "order_date",
    "created_at",
    "status",
    "eta",
    "next_shipment_eta",
    "delivered_at",
    "po_number",
    "first_product_name",
    "line_count",
)
SHIPMENT_SUMMARY_COLUMNS = ("id", "number", "mode", "carrier_ref")
DOCUMENT_COLUMNS = (
    "id",
    "order_id",
    "kind",
    "title",
    "lot_number",
    "file_name",
    "mime_type",
    "size_bytes",
    "created_at",
    "withdrawn_at",
)
EVENT_COLUMNS_BY_RELATION = {
    "shipment": SHIPMENT_SUMMARY_COLUMNS,
    "document": DOCUMENT_COLUMNS,
    "actor": ("id", "name", "role"),
}

ORDER_ROWS = Order.objects.values(*SUMMARY_COLUMNS, "app_number", "ship_to", "requested_date")
LINE_ROWS = OrderLine.objects.order_by("line_number").values(
    "id",
    "line_number",
    "product_id",
    "product_code",
    "product_name",
    "quantity",
    "unit",
    is_product_archived=F("product__is_archived"),
)
SHIPMENT_ROWS = (
    Shipment.objects.filter(voided_at=None)
    .order_by("created_at", "number")
    .values(
        *SHIPMENT_SUMMARY_COLUMNS,
        "order_id",
        "destination_name",
        "destination_lat",
        "destination_lng",
        "eta",
        "delivered_at",
    )
)
SHIPMENT_LINE_ROWS = ShipmentLine.objects.order_by("order_line__line_number", "lot_number").values(
    "id",
    "shipment_id",
    "order_line_id",
    "quantity",
    "lot_number",
    "best_before",
    product_name=F("order_line__product_name"),
    unit=F("order_line__unit"),
)
DOCUMENT_ROWS = (
    ShippingDocument.objects.filter(withdrawn_at=None)
    .order_by("-created_at")
    .values(*DOCUMENT_COLUMNS)
)
EVENT_ROWS = OrderEvent.objects.order_by("-at").values(
    "id",
    "order_id",
    "order__number",
    "kind",
    "from_status",
    "to_status",
    "from_eta",
    "to_eta",
    "note",
    "at",
    *(
        f"{relation}__{column}"
        for relation, columns in EVENT_COLUMNS_BY_RELATION.items()
        for column in columns
    ),
)


def load_shipments(*, order_id: UUID, order_status: str) -> list[Row]:
    """Return the order's shipments that are not voided, each with its `lines`."""
    shipment_by_id: dict[UUID, Row] = {
        shipment["id"]: {
            **shipment,
            "is_trackable": can_track_shipment(
                delivered_at=shipment["delivered_at"], order_status=order_status
            ),
            "lines": [],
        }
        for shipment in SHIPMENT_ROWS.filter(order_id=order_id)
    }
    for line in SHIPMENT_LINE_ROWS.filter(shipment_id__in=shipment_by_id):
        shipment_by_id[line["shipment_id"]]["lines"].append(line)
    return list(shipment_by_id.values())


def load_lines(*, order_id: UUID, shipments: list[Row]) -> list[Row]:
    """Return the order's lines, each with `shipped_quantity`, None before any shipment."""
    shipped_quantities: dict[UUID, Decimal] = defaultdict(Decimal)
    for shipment in shipments:
        for shipment_line in shipment["lines"]:
            shipped_quantities[shipment_line["order_line_id"]] += shipment_line["quantity"]
    return [
        {**line, "shipped_quantity": shipped_quantities.get(line["id"])}
        for line in LINE_ROWS.filter(order_id=order_id)
    ]


def nest_event_relations(event_rows: Iterable[Any]) -> list[Row]:
    """Give each of EVENT_ROWS its `shipment`, `document` and `actor`, as a row or None."""
    events = list(event_rows)
    for event in events:
        for relation, columns in EVENT_COLUMNS_BY_RELATION.items():
            has_relation = event[f"{relation}__id"] is not None
            event[relation] = (
                {column: event[f"{relation}__{column}"] for column in columns}
                if has_relation
                else None
            )
    return events
