from datetime import date

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import ConflictError
from apps.orders.models import CLOSED_STATUSES, Order, OrderEventKind, OrderStatus
from apps.orders.services.history import lock_order, record_event
from apps.orders.transitions import get_next_statuses


def describe_status(status: str) -> str:
    return OrderStatus(status).label.lower()


def validate_transition(*, order: Order, status: str) -> None:
    if status in get_next_statuses(order.status):
        return
    if order.status == OrderStatus.CANCELLED:
        message = "This order was cancelled, so its status can't change."
    elif status == OrderStatus.CANCELLED:
        message = "This order has already shipped, so it can't be cancelled."
    else:
        message = (
            f"This order is already {describe_status(order.status)}, "
            f"so it can't go back to {describe_status(status)}."
        )
    raise ConflictError("invalid_status_transition", message)


@transaction.atomic
def change_order_status(
    *, order: Order, status: str, note: str = "", actor: User | None = None
) -> None:
    """Move `order` forward to `status`. Repeating the current status writes nothing."""
    lock_order(order)
    if status == order.status:
        return
    validate_transition(order=order, status=status)

    from_status, order.status = order.status, status
    if status == OrderStatus.DELIVERED:
        order.delivered_at = timezone.now()
        order.next_shipment_eta = None
        pending_shipments = order.shipments.filter(delivered_at=None, voided_at=None)
        pending_shipments.update(delivered_at=order.delivered_at)
    order.save(update_fields=["status", "delivered_at", "next_shipment_eta"])
    record_event(
        order,
        OrderEventKind.STATUS_CHANGED,
        actor=actor,
        from_status=from_status,
        to_status=status,
        note=note,
    )


@transaction.atomic
def change_order_eta(
    *, order: Order, eta: date | None, reason: str = "", actor: User | None = None
) -> None:
    """Set the ETA of an open order. Repeating the current ETA writes nothing."""
    lock_order(order)
    if eta == order.eta:
        return
    if order.status in CLOSED_STATUSES:
        message = f"This order was {describe_status(order.status)}, so its arrival can't change."
        raise ConflictError("order_closed", message)

    from_eta, order.eta = order.eta, eta
    order.save(update_fields=["eta"])
    record_event(
        order, OrderEventKind.ETA_CHANGED, actor=actor, from_eta=from_eta, to_eta=eta, note=reason
    )
