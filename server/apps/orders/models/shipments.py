from datetime import datetime

from django.db import models
from django.utils import timezone

from apps.accounts.models import Company
from apps.common.models import UuidModel
from apps.orders.models.orders import Order, OrderLine, OrderStatus
from apps.orders.quantities import QuantityField
from apps.orders.trails import Fix


class ShipmentMode(models.TextChoices):
    TRUCK = "truck", "Truck"
    SHIP = "ship", "Ship"


def can_track_shipment(*, delivered_at: datetime | None, order_status: str) -> bool:
    return delivered_at is None and order_status == OrderStatus.IN_TRANSIT


class Shipment(UuidModel):
    order = models.ForeignKey(Order, models.CASCADE, related_name="shipments", db_index=False)
    # Repeats the order's company, so that a company's calendar comes from one index.
    company = models.ForeignKey(Company, models.PROTECT, related_name="+", db_index=False)
    number = models.CharField(max_length=60)
    mode = models.CharField(max_length=5, choices=ShipmentMode)
    carrier_ref = models.CharField("carrier reference", max_length=60, blank=True, db_index=True)
    destination_name = models.CharField(max_length=300, blank=True)
    destination_lat = models.FloatField(null=True, blank=True)
    destination_lng = models.FloatField(null=True, blank=True)
    eta = models.DateField("ETA", null=True, blank=True)
    # The ETA that the ERP sent last. Sending it again does not undo a manager's change.
    erp_eta = models.DateField(null=True, blank=True)
    delivered_at = models.DateTimeField(null=True, blank=True)
    # A voided shipment keeps its row, so that an import does not create it again.
    voided_at = models.DateTimeField(null=True, blank=True)
    client_id = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    # Loaded by `get_tracked_shipment`, oldest first.
    trail: list[Fix]

    class Meta:
        constraints = [
            models.UniqueConstraint(name="shipment_number_unique", fields=["order", "number"])
        ]
        indexes = [models.Index(name="shipment_company_eta", fields=["company", "eta"])]

    def __str__(self) -> str:
        return self.number

    @property
    def is_trackable(self) -> bool:
        return can_track_shipment(delivered_at=self.delivered_at, order_status=self.order.status)

    @property
    def latest_fix(self) -> Fix | None:
        return self.trail[-1] if self.trail else None


class ShipmentLine(UuidModel):
    shipment = models.ForeignKey(Shipment, models.CASCADE, related_name="lines")
    order_line = models.ForeignKey(OrderLine, models.PROTECT, related_name="shipment_lines")
    quantity = QuantityField()
    lot_number = models.CharField(max_length=60, blank=True)
    best_before = models.DateField(null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="shipment_line_positive", condition=models.Q(quantity__gt=0)
            )
        ]


class Position(models.Model):
    shipment = models.ForeignKey(Shipment, models.CASCADE, related_name="positions", db_index=False)
    # Repeats the order's company, so that the row policy needs no lookup per position.
    company = models.ForeignKey(Company, models.PROTECT, related_name="+", db_index=False)
    lat = models.FloatField()
    lng = models.FloatField()
    at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="position_unique", fields=["shipment", "at"], include=["lat", "lng", "company"]
            )
        ]
