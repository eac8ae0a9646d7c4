import struct
from collections.abc import Collection
from datetime import UTC, date, datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import Prefetch, Q, QuerySet

from apps.accounts.models import User
from apps.accounts.selectors import get_company_ids
from apps.common.errors import ConflictError, get_or_not_found
from apps.orders import rows
from apps.orders.models import (
    Order,
    OrderEventKind,
    Shipment,
    ShipmentLine,
    ShippingDocument,
)
from apps.orders.search import search_orders
from apps.orders.trails import Fix, select_trail_indexes

# One packed value loads many times faster than a row per position or arrays of text.
SELECT_PACKED_POSITIONS = """
SELECT coalesce(string_agg(
    float8send(lat) || float8send(lng) || float8send(date_part('epoch', at)), '' ORDER BY at
), '')
FROM orders_position WHERE shipment_id = %s
"""
FLOAT8_BYTES = 8


def list_orders(
    *,
    user: User,
    company_id: UUID | None = None,
    statuses: Collection[str] = (),
    from_date: date | None = None,
    to_date: date | None = None,
    query: str = "",
) -> QuerySet[Order]:
    """Return orders, newest first. The dates are inclusive, and each word of `query` must match."""
    orders = Order.objects.filter(company_id__in=get_company_ids(user=user, company_id=company_id))
    if statuses:
        orders = orders.filter(status__in=statuses)
    if from_date:
        orders = orders.filter(order_date__gte=from_date)
    if to_date:
        orders = orders.filter(order_date__lte=to_date)
    return search_orders(orders, query).order_by("-order_date", "-created_at", "-id")


def get_order(*, user: User, order_id: UUID) -> Order:
    return get_or_not_found(list_orders(user=user), id=order_id)


def list_order_summaries(*, user: User, **filters: Any) -> QuerySet[Order, Any]:
    summaries: QuerySet[Order, Any] = list_orders(user=user, **filters).values(
        *rows.SUMMARY_COLUMNS
    )
    return summaries


def get_order_detail(*, user: User, order_id: UUID) -> rows.Row:
    order = get_or_not_found(rows.ORDER_ROWS, id=order_id, company_id__in=user.visible_company_ids)
    shipments = rows.load_shipments(order_id=order_id, order_status=order["status"])
    return {
        **order,
        "lines": rows.load_lines(order_id=order_id, shipments=shipments),
        "shipments": shipments,
        "documents": list(rows.DOCUMENT_ROWS.filter(order_id=order_id)),
        "history": rows.nest_event_relations(rows.EVENT_ROWS.filter(order_id=order_id)),
    }


def list_latest_events(*, user: User, count: int) -> list[rows.Row]:
    # A withdrawn document can no longer be downloaded, so only its withdrawal is listed.
    is_current = Q(document__withdrawn_at=None) | Q(kind=OrderEventKind.DOCUMENT_WITHDRAWN)
    events = rows.EVENT_ROWS.filter(is_current, company_id__in=user.visible_company_ids)
    return rows.nest_event_relations(events[:count])


def get_document(*, user: User, order_id: UUID, document_id: UUID) -> ShippingDocument:
    order = get_order(user=user, order_id=order_id)
    return get_or_not_found(order.documents.all(), id=document_id)


def list_shipments(*, user: User) -> QuerySet[Shipment]:
    """Return the shipments that are not voided, each with its order."""
    shipments = Shipment.objects.filter(company_id__in=user.visible_company_ids)
    return shipments.filter(voided_at=None).select_related("order")


def get_shipment(*, user: User, shipment_id: UUID) -> Shipment:
    return get_or_not_found(list_shipments(user=user), id=shipment_id)


def get_shipment_detail(*, user: User, shipment_id: UUID) -> rows.Row:
    order = get_shipment(user=user, shipment_id=shipment_id).order
    shipments = rows.load_shipments(order_id=order.id, order_status=order.status)
    return next(shipment for shipment in shipments if shipment["id"] == shipment_id)


def prefetch_shipment_lines(shipments: QuerySet[Shipment]) -> QuerySet[Shipment]:
    lines = ShipmentLine.objects.select_related("order_line")
    lines = lines.order_by("order_line__line_number", "lot_number")
    return shipments.prefetch_related(Prefetch("lines", lines, to_attr="sorted_lines"))


def get_tracked_shipment(*, user: User, shipment_id: UUID) -> Shipment:
    """Return the shipment with its `trail` loaded."""
    shipment = get_shipment(user=user, shipment_id=shipment_id)
    if not shipment.is_trackable:
        message = "Tracking is available only while a shipment is in transit."
        raise ConflictError("tracking_unavailable", message)
    shipment.trail = load_trail(shipment.id, shipment.positions.count())
    return shipment


@lru_cache(maxsize=64)
def load_trail(shipment_id: UUID, position_count: int) -> list[Fix]:
    """`position_count` completes the cache key, because positions are only ever added."""
    with connection.cursor() as cursor:
        cursor.execute(SELECT_PACKED_POSITIONS, [shipment_id])
        packed = cursor.fetchone()[0]
    values = struct.unpack(f"!{len(packed) // FLOAT8_BYTES}d", packed)
    lats, lngs, timestamps = values[0::3], values[1::3], values[2::3]
    return [
        Fix(lats[index], lngs[index], datetime.fromtimestamp(timestamps[index], UTC))
        for index in select_trail_indexes(lats, lngs)
    ]
