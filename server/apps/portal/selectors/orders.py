from django.db.models import Q
from django.utils import timezone

from apps.orders.models import OPEN_STATUSES, OrderStatus, ShipmentLine, ShippingDocument

SHIPPED_STATUSES = (OrderStatus.SHIPPED, OrderStatus.IN_TRANSIT, OrderStatus.DELIVERED)

CURRENT_SHIPMENT_LINES = ShipmentLine.objects.filter(shipment__voided_at=None)
CURRENT_DOCUMENTS = ShippingDocument.objects.filter(withdrawn_at=None)

IS_UNCONFIRMED = Q(status=OrderStatus.RECEIVED)
IS_SHIPPED_WITHOUT_LOT = Q(status__in=SHIPPED_STATUSES, has_lot=False)


def build_delayed_condition() -> Q:
    today = timezone.localdate()
    return Q(Q(eta__lt=today) | Q(next_shipment_eta__lt=today), status__in=OPEN_STATUSES)
