from django.db import models
from django.utils import timezone

from apps.accounts.models import Company, User
from apps.common.models import UuidModel
from apps.orders.models.documents import ShippingDocument
from apps.orders.models.orders import Order, OrderStatus
from apps.orders.models.shipments import Shipment


class OrderEventKind(models.TextChoices):
    STATUS_CHANGED = "status_changed"
    ETA_CHANGED = "eta_changed"
    SHIPMENT_ADDED = "shipment_added"
    SHIPMENT_CORRECTED = "shipment_corrected"
    SHIPMENT_DELIVERED = "shipment_delivered"
    SHIPMENT_VOIDED = "shipment_voided"
    DOCUMENT_ADDED = "document_added"
    DOCUMENT_WITHDRAWN = "document_withdrawn"


class OrderEvent(UuidModel):
    """One entry of an order's history. `kind` decides which optional fields are set."""

    order = models.ForeignKey(Order, models.CASCADE, related_name="events")
    # Repeats the order's company, so that a company's latest changes come from one index.
    company = models.ForeignKey(Company, models.PROTECT, related_name="+", db_index=False)
    kind = models.CharField(max_length=20, choices=OrderEventKind)
    from_status = models.CharField(max_length=20, choices=OrderStatus, null=True)  # noqa: DJ001
    to_status = models.CharField(max_length=20, choices=OrderStatus, null=True)  # noqa: DJ001
    from_eta = models.DateField(null=True)
    to_eta = models.DateField(null=True)
    shipment = models.ForeignKey(Shipment, models.CASCADE, null=True, related_name="+")
    document = models.ForeignKey(ShippingDocument, models.CASCADE, null=True, related_name="+")
    note = models.CharField(max_length=500, blank=True)
    # Null for a change that came from the ERP.
    actor = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="order_event_company_time", fields=["company", "at"])]
