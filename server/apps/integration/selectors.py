"""An API key acts for the supplier, so these selectors cover every company."""

from collections.abc import Sequence

from django.db.models import F, Prefetch, QuerySet

from apps.common.errors import NotFoundError
from apps.imports.importers.order_matching import StoredOrders
from apps.orders.models import OPEN_STATUSES, Order, OrderLine


def list_app_orders(*, is_pending_only: bool, statuses: Sequence[str] = ()) -> QuerySet[Order]:
    orders = Order.objects.exclude(app_number="")
    if is_pending_only:
        orders = orders.filter(number=F("app_number"), status__in=OPEN_STATUSES)
    if statuses:
        orders = orders.filter(status__in=statuses)
    sorted_lines = Prefetch("lines", OrderLine.objects.order_by("line_number"))
    orders = orders.select_related("company", "placed_by").prefetch_related(sorted_lines)
    return orders.order_by("created_at", "id")


def get_order(*, number: str) -> Order:
    order = StoredOrders([number]).find(number)
    if order is None:
        raise NotFoundError(f"No order has the number “{number}”.")
    return order
