"""The wording of order notifications."""

from datetime import date

from django.utils.dateformat import format as format_date

from apps.accounts.changes import Resource
from apps.notifications.services import Alert
from apps.orders.models import Order, OrderEvent, OrderEventKind, OrderStatus

PREDICATE_BY_STATUS: dict[str | None, str] = {
    OrderStatus.CONFIRMED: "is confirmed",
    OrderStatus.IN_PRODUCTION: "is in production",
    OrderStatus.SHIPPED: "has shipped",
    OrderStatus.IN_TRANSIT: "is in transit",
    OrderStatus.DELIVERED: "was delivered",
    OrderStatus.CANCELLED: "was cancelled",
}

TITLE_BY_KIND: dict[str, str] = {
    OrderEventKind.SHIPMENT_ADDED: "{number} has a new shipment",
    OrderEventKind.SHIPMENT_CORRECTED: "A shipment of {number} was updated",
    OrderEventKind.SHIPMENT_DELIVERED: "A shipment of {number} was delivered",
    OrderEventKind.SHIPMENT_VOIDED: "A shipment of {number} was removed",
    OrderEventKind.DOCUMENT_ADDED: "{number} has a new document",
    OrderEventKind.DOCUMENT_WITHDRAWN: "A document of {number} was withdrawn",
}


def format_day(day: date) -> str:
    return format_date(day, "j M")


def describe_lines(order: Order) -> str:
    if order.line_count > 1:
        return f"{order.first_product_name} + {order.line_count - 1} more"
    return order.first_product_name


def build_title(event: OrderEvent) -> str:
    number = event.order.number
    if event.kind == OrderEventKind.STATUS_CHANGED:
        return f"{number} {PREDICATE_BY_STATUS[event.to_status]}"
    if event.kind != OrderEventKind.ETA_CHANGED:
        return TITLE_BY_KIND[event.kind].format(number=number)
    if event.to_eta is None:
        return f"The arrival date of {number} is to be confirmed"
    verb = "now arrives" if event.from_eta else "arrives"
    return f"{number} {verb} {format_day(event.to_eta)}"


def build_body(event: OrderEvent) -> str:
    details = []
    if event.document:
        details.append(event.document.title)
    if event.shipment:
        details.append(event.shipment.carrier_ref or event.shipment.number)
    if event.shipment and event.to_eta:
        details.append(f"Arrives {format_day(event.to_eta)}")
    if event.from_eta:
        details.append(f"Was {format_day(event.from_eta)}")
    if event.note:
        details.append(event.note)
    return " · ".join(details) or describe_lines(event.order)


def build_alert(order: Order, *, title: str, body: str) -> Alert:
    return Alert(
        company_id=order.company_id,
        resource=Resource.ORDER,
        resource_id=order.id,
        title=title,
        body=body,
    )


def build_event_alert(event: OrderEvent) -> Alert:
    return build_alert(event.order, title=build_title(event), body=build_body(event))


def build_new_order_alert(order: Order) -> Alert:
    body = f"{order.company.name} · {describe_lines(order)}"
    return build_alert(order, title=f"New order {order.number}", body=body)
