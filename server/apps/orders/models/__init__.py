from apps.orders.models.documents import DocumentKind, ShippingDocument
from apps.orders.models.events import OrderEvent, OrderEventKind
from apps.orders.models.orders import (
    CLOSED_STATUSES,
    OPEN_STATUSES,
    Order,
    OrderLine,
    OrderStatus,
    Unit,
)
from apps.orders.models.shipments import Position, Shipment, ShipmentLine, ShipmentMode

__all__ = [
    "CLOSED_STATUSES",
    "OPEN_STATUSES",
    "DocumentKind",
    "Order",
    "OrderEvent",
    "OrderEventKind",
    "OrderLine",
    "OrderStatus",
    "Position",
    "Shipment",
    "ShipmentLine",
    "ShipmentMode",
    "ShippingDocument",
    "Unit",
]
