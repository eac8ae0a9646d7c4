"""The steps that every change to an order shares."""

from typing import Any

from apps.accounts.changes import Resource, publish_company_change
from apps.accounts.models import User
from apps.notifications.services import notify_customers
from apps.orders.alerts import build_event_alert
from apps.orders.models import Order, OrderEvent, OrderEventKind


def lock_order(order: Order) -> None:
    """Reload `order` under a row lock, so that concurrent changes validate committed values."""
    order.refresh_from_db(from_queryset=Order.objects.select_for_update(no_key=True))


def publish_order_change(order: Order) -> None:
    publish_company_change(
        company_id=order.company_id, resource=Resource.ORDER, resource_id=order.id
    )


def record_event(order: Order, kind: OrderEventKind, *, actor: User | None, **fields: Any) -> None:
    """Add an event with `fields` to the history, update open apps and notify the customers."""
    event = OrderEvent.objects.create(
        order=order, company_id=order.company_id, kind=kind, actor=actor, **fields
    )
    publish_order_change(order)
    notify_customers(build_event_alert(event))
