from decimal import Decimal

from django.db import transaction

from apps.orders.models import OrderLine
from apps.orders.services.history import lock_order, publish_order_change


@transaction.atomic
def correct_order_line(*, line: OrderLine, quantity: Decimal, unit: str) -> None:
    """Store `quantity` without comparing it first, because 12.5 equals 12.50 as a Decimal."""
    lock_order(line.order)
    OrderLine.objects.filter(id=line.id).update(quantity=quantity, unit=unit)
    publish_order_change(line.order)
