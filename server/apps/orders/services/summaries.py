"""Maintains the order columns that repeat values of its lines, shipments and documents."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import chain
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import QuerySet

from apps.common.search import normalize_search_text
from apps.orders.models import Order, OrderLine, Shipment, ShippingDocument

BATCH_SIZE = 2000

# `bulk_update` builds a CASE branch per row and column, which is too slow for an import.
UPDATE_SUMMARIES = """
UPDATE orders_order
SET first_product_name = summary.first_product_name, line_count = summary.line_count,
    next_shipment_eta = summary.next_shipment_eta, has_lot = summary.has_lot,
    search_text = summary.search_text
FROM unnest(%s::uuid[], %s::text[], %s::integer[], %s::date[], %s::boolean[], %s::text[])
    AS summary(id, first_product_name, line_count, next_shipment_eta, has_lot, search_text)
WHERE orders_order.id = summary.id
"""


def refresh_order_summaries(*, order_ids: Iterable[UUID]) -> None:
    """Call after writing the numbers, lines, shipments or documents of `order_ids`."""
    ids = list(order_ids)
    for start in range(0, len(ids), BATCH_SIZE):
        summaries = build_summaries(ids[start : start + BATCH_SIZE])
        columns = [list(column) for column in zip(*summaries, strict=True)]
        with connection.cursor() as cursor:
            cursor.execute(UPDATE_SUMMARIES, columns)


def build_summaries(order_ids: list[UUID]) -> list[tuple[Any, ...]]:
    orders = Order.objects.filter(id__in=order_ids)
    lines_by_order = group_by_order(
        OrderLine.objects.filter(order_id__in=order_ids).order_by("line_number"),
        fields=["product_code", "product_name"],
    )
    shipments_by_order = group_by_order(
        Shipment.objects.filter(order_id__in=order_ids, voided_at=None),
        fields=["number", "carrier_ref", "eta", "delivered_at", "lines__lot_number"],
    )
    documents_by_order = group_by_order(
        ShippingDocument.objects.filter(order_id__in=order_ids, withdrawn_at=None),
        fields=["lot_number"],
    )
    return [
        build_summary(
            order,
            lines_by_order[order.id],
            shipments_by_order[order.id],
            documents_by_order[order.id],
        )
        for order in orders.values_list("id", "number", "app_number", "po_number", named=True)
    ]


def group_by_order(queryset: QuerySet[Any], *, fields: list[str]) -> dict[UUID, list[Any]]:
    rows_by_order = defaultdict(list)
    for row in queryset.values_list("order_id", *fields, named=True):
        rows_by_order[row.order_id].append(row)
    return rows_by_order


def build_summary(
    order: Any, lines: list[Any], shipments: list[Any], documents: list[Any]
) -> tuple[Any, ...]:
    """Return one row of UPDATE_SUMMARIES."""
    lot_numbers = [
        *(row.lines__lot_number for row in shipments),
        *(document.lot_number for document in documents),
    ]
    terms = chain(
        (order.number, order.app_number, order.po_number),
        *((line.product_code, line.product_name) for line in lines),
        *((row.number, row.carrier_ref) for row in shipments),
        lot_numbers,
    )
    search_text = normalize_search_text(" ".join(dict.fromkeys(filter(None, terms))))
    pending_etas = [row.eta for row in shipments if row.eta and not row.delivered_at]
    first_product_name = lines[0].product_name if lines else ""
    next_eta = min(pending_etas, default=None)
    return order.id, first_product_name, len(lines), next_eta, any(lot_numbers), search_text
