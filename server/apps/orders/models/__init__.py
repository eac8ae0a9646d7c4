from apps.orders.models.documents import DocumentKind, ShippingDocument
from apps.orders.models.events import OrderEvent, OrderEventKind
from apps.orders.models.orders import Order, OrderLine, OrderStatus, Unit
from apps.orders.models.shipments import Position, Shipment, ShipmentLine, ShipmentMode

__all__ = [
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
