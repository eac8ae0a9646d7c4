from apps.orders.models import OrderStatus

STATUS_SEQUENCE = (
    OrderStatus.RECEIVED,
    OrderStatus.CONFIRMED,
    OrderStatus.IN_PRODUCTION,
    OrderStatus.SHIPPED,
    OrderStatus.IN_TRANSIT,
    OrderStatus.DELIVERED,
)


def get_next_statuses(status: str) -> list[OrderStatus]:
    """Return every later status, and `cancelled` until the order has shipped."""
    if status == OrderStatus.CANCELLED:
        return []
    later_statuses = list(STATUS_SEQUENCE[STATUS_SEQUENCE.index(status) + 1 :])
    if OrderStatus.SHIPPED in later_statuses:
        return [*later_statuses, OrderStatus.CANCELLED]
    return later_statuses
