from collections.abc import Iterable

from django.db.models import Q

from apps.imports.records import Record, RecordError
from apps.orders.models import Order


class StoredOrders:
    """Finds an order by its number, or by the number that it was given in the app."""

    def __init__(self, numbers: Iterable[str]) -> None:
        number_set = set(numbers)
        # Excluding "" lets PostgreSQL use the partial index on app_number.
        has_app_number = Q(app_number__in=number_set) & ~Q(app_number="")
        orders = Order.objects.filter(Q(number__in=number_set) | has_app_number)
        self.by_number = {order.number: order for order in orders.prefetch_related("lines")}
        self.by_app_number = {
            order.app_number: order for order in self.by_number.values() if order.app_number
        }

    @classmethod
    def load(cls, records: list[Record]) -> "StoredOrders":
        app_numbers = filter(None, (record.values.get("app_order_number") for record in records))
        return cls([*(record.key for record in records), *app_numbers])

    def find(self, number: str) -> Order | None:
        return self.by_number.get(number) or self.by_app_number.get(number)

    def match(self, record: Record) -> Order | None:
        """Return the order that `record` updates, or None if it is new."""
        order = self.find(record.key)
        app_number = record.values.get("app_order_number")
        if app_number is None:
            return order
        app_order = self.by_app_number.get(app_number)
        if app_order is None:
            message = f"No order placed in the app has the number “{app_number}”."
            raise RecordError(record, "app_order_number", message)
        if order not in (None, app_order):
            message = f"{record.key} already exists, apart from {app_number}."
            raise RecordError(record, "app_order_number", message)
        return app_order
