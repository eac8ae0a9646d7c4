from collections.abc import Container
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import prefetch_related_objects
from django.utils import timezone

from apps.imports.diffs import Diff, select_fields
from apps.imports.importers.order_matching import StoredOrders
from apps.imports.importers.shared import insert_rows, save_fields
from apps.imports.importers.shipment_lines import plan_shipment_lines
from apps.imports.importers.shipment_updates import FIELD_BY_COLUMN, update_shipment
from apps.imports.reading.dates import DEFAULT_TIME
from apps.imports.records import Record, RecordError
from apps.imports.report import Report
from apps.orders.models import Order, OrderStatus, Shipment, ShipmentLine
from apps.orders.services.shipments import create_shipment
from apps.orders.services.summaries import refresh_order_summaries

# A date without a time zone can be a day ahead of the server's.
MAX_DELIVERY_LEAD = timedelta(days=1)
NEW_FIELD_BY_COLUMN = FIELD_BY_COLUMN | {"eta": "eta", "delivered_at": "delivered_at"}


def import_shipments(
    records: list[Record], report: Report, *, new_order_ids: Container[UUID] = ()
) -> None:
    """A shipment of a delivered order, or of one in `new_order_ids`, notifies nobody."""
    orders = StoredOrders(record.values["order_number"] for record in records)
    prefetch_related_objects(list(orders.by_number.values()), "shipments__lines")
    stored_shipments = {
        (order.id, shipment.number): shipment
        for order in orders.by_number.values()
        for shipment in order.shipments.all()
    }
    new_shipments, new_lines = [], []
    for record in records:
        with report.catch_refusal(record):
            order = get_order(record, orders)
            validate_delivery_time(record)
            if shipment := stored_shipments.get((order.id, record.key)):
                report.add_diff(update_shipment(record, shipment))
            elif order.status == OrderStatus.CANCELLED:
                report.add_skipped(record, "order_number", "Skipped: the order is cancelled.")
            else:
                record.require("mode")
                lines = plan_shipment_lines(record, order, [], Diff())
                if order.status == OrderStatus.DELIVERED or order.id in new_order_ids:
                    shipment = build_shipment(record, order)
                    new_shipments.append(shipment)
                    new_lines += [ShipmentLine(shipment=shipment, **line) for line in lines]
                else:
                    fields = select_fields(record, NEW_FIELD_BY_COLUMN)
                    shipment, _ = create_shipment(
                        order=order,
                        number=record.key,
                        lines=lines,
                        **fields,
                    )
                    save_fields(shipment, {"erp_eta": shipment.eta})
                report.add_creation(record, f"Order {order.number}, by {shipment.mode}")

    insert_rows(Shipment, new_shipments)
    insert_rows(ShipmentLine, new_lines)
    refresh_order_summaries(order_ids={shipment.order_id for shipment in new_shipments})


def get_order(record: Record, orders: StoredOrders) -> Order:
    number = record.values["order_number"]
    order = orders.find(number)
    if order is None:
        raise RecordError(record, "order_number", f"No order has the number “{number}”.")
    return order


def validate_delivery_time(record: Record) -> None:
    delivered_at = record.values.get("delivered_at")
    if delivered_at and delivered_at > timezone.now() + MAX_DELIVERY_LEAD:
        raise RecordError(record, "delivered_at", "A delivery can't be in the future.")


def build_shipment(record: Record, order: Order) -> Shipment:
    shipment = Shipment(
        order=order,
        company_id=order.company_id,
        number=record.key,
        **select_fields(record, NEW_FIELD_BY_COLUMN),
    )
    shipment.erp_eta = shipment.eta
    shipment.destination_name = shipment.destination_name or order.ship_to
    if order.status == OrderStatus.DELIVERED and not shipment.delivered_at:
        last_known_date = shipment.eta or order.eta or order.order_date
        estimate = min(datetime.combine(last_known_date, DEFAULT_TIME), timezone.now())
        shipment.delivered_at = order.delivered_at or estimate
    return shipment
