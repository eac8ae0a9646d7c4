"""Orders that customers place in the app."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import Any, TypedDict
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.catalog.models import Product
from apps.common.database import get_next_sequence_value, system_scope
from apps.common.errors import ApplicationError, InvalidFieldError
from apps.common.idempotency import get_or_create_by_client_id
from apps.notifications.services import notify_manager
from apps.orders.alerts import build_new_order_alert
from apps.orders.models import Order, OrderEventKind, OrderLine
from apps.orders.services.history import publish_order_change
from apps.orders.services.summaries import refresh_order_summaries


class OrderLineValues(TypedDict):
    product_id: UUID
    quantity: Decimal
    unit: str


@transaction.atomic
def place_order(
    *,
    customer: User,
    lines: Sequence[OrderLineValues],
    client_id: str = "",
    po_number: str = "",
    ship_to: str = "",
    requested_date: date | None = None,
) -> tuple[Order, bool]:
    """Return the order and whether it is new. A repeated `client_id` returns the stored order."""
    values: dict[str, Any] = {
        "number": generate_app_number,
        "company_id": customer.company_id,
        "order_date": timezone.localdate(),
        "po_number": po_number,
        "ship_to": ship_to,
        "requested_date": requested_date,
    }
    order, is_created = get_or_create_by_client_id(
        Order.objects.all(), placed_by=customer, client_id=client_id or uuid4().hex, values=values
    )
    if not is_created:
        return order, False

    # Validated after the lookup, so that a retry succeeds although a product was archived since.
    validate_requested_date(requested_date)
    OrderLine.objects.bulk_create(build_lines(order, lines))
    Order.objects.filter(id=order.id).update(app_number=order.number)
    refresh_order_summaries(order_ids=[order.id])
    order.refresh_from_db()
    order.events.create(
        company_id=order.company_id,
        kind=OrderEventKind.STATUS_CHANGED,
        to_status=order.status,
        actor=customer,
    )
    publish_order_change(order)
    notify_manager(build_new_order_alert(order))
    return order, True


@system_scope()
def generate_app_number() -> str:
    """Return the next number that no company's order has: an import can bring such numbers."""
    while True:
        number = f"A-{get_next_sequence_value('orders_app_number')}"
        has_app_number = Order.objects.exclude(app_number="").filter(app_number=number)
        if not (Order.objects.filter(number=number) | has_app_number).exists():
            return number


def validate_requested_date(requested_date: date | None) -> None:
    # The customer's calendar can be a day behind the server's.
    if requested_date and requested_date < timezone.localdate() - timedelta(days=1):
        raise InvalidFieldError("requestedDate", "Choose today or a later date.")


def build_lines(order: Order, lines: Sequence[OrderLineValues]) -> list[OrderLine]:
    products = Product.objects.in_bulk([line["product_id"] for line in lines])
    field_errors = {}
    for index, line in enumerate(lines):
        product = products.get(line["product_id"])
        if product is None or product.is_archived:
            name = product.name if product else "This product"
            field_errors[f"lines.{index}.productId"] = [f"{name} is no longer available."]
    if field_errors:
        first_message = next(iter(field_errors.values()))[0]
        raise ApplicationError("validation_error", first_message, field_errors=field_errors)

    return [
        OrderLine(
            order=order,
            line_number=line_number,
            product_code=products[line["product_id"]].code,
            product_name=products[line["product_id"]].name,
            **line,
        )
        for line_number, line in enumerate(lines, start=1)
    ]
