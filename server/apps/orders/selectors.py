import struct
from collections.abc import Collection
from datetime import UTC, date, datetime
from functools import lru_cache
from uuid import UUID

from django.db import connection
from django.db.models import F, Prefetch, Q, QuerySet, Sum

from apps.accounts.models import User
from apps.accounts.selectors import get_company_ids
from apps.common.errors import ConflictError, get_or_not_found
from apps.orders.models import (
    Order,
    OrderEvent,
    OrderLine,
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


def get_order_detail(*, user: User, order_id: UUID) -> Order:
    """Return the order with the lists that OrderDetailSerializer reads."""
    lines = OrderLine.objects.order_by("line_number").annotate(
        is_product_archived=F("product__is_archived"),
        shipped_quantity=Sum(
            "shipment_lines__quantity", filter=Q(shipment_lines__shipment__voided_at=None)
        ),
    )
    shipments = Shipment.objects.filter(voided_at=None).order_by("created_at", "number")
    documents = ShippingDocument.objects.filter(withdrawn_at=None).order_by("-created_at")
    events = OrderEvent.objects.select_related("shipment", "document", "actor").order_by("-at")
    orders = list_orders(user=user).select_related("company")
    orders = orders.prefetch_related(
        Prefetch("lines", lines, to_attr="sorted_lines"),
        Prefetch("shipments", prefetch_shipment_lines(shipments), to_attr="current_shipments"),
        Prefetch("documents", documents, to_attr="current_documents"),
        Prefetch("events", events, to_attr="history"),
    )
    return get_or_not_found(orders, id=order_id)


def list_order_events(*, user: User) -> QuerySet[OrderEvent]:
    """Return events, newest first, with the rows that OrderEventSerializer reads."""
    events = OrderEvent.objects.filter(company_id__in=user.visible_company_ids)
    return events.select_related("order", "shipment", "document", "actor").order_by("-at", "-id")


def get_document(*, user: User, order_id: UUID, document_id: UUID) -> ShippingDocument:
    order = get_order(user=user, order_id=order_id)
    return get_or_not_found(order.documents.all(), id=document_id)


def list_shipments(*, user: User) -> QuerySet[Shipment]:
    """Return the shipments that are not voided, each with its order."""
    shipments = Shipment.objects.filter(order__company_id__in=user.visible_company_ids)
    return shipments.filter(voided_at=None).select_related("order")


def get_shipment(*, user: User, shipment_id: UUID) -> Shipment:
    return get_or_not_found(list_shipments(user=user), id=shipment_id)


def get_shipment_detail(*, user: User, shipment_id: UUID) -> Shipment:
    """Return the shipment with the lines that ShipmentSerializer reads."""
    return get_or_not_found(prefetch_shipment_lines(list_shipments(user=user)), id=shipment_id)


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
