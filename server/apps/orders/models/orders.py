from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from apps.accounts.models import Company, User
from apps.catalog.models import Product
from apps.common.models import UuidModel
from apps.orders.quantities import QuantityField


class OrderStatus(models.TextChoices):
    RECEIVED = "received", "Received"
    CONFIRMED = "confirmed", "Confirmed"
    IN_PRODUCTION = "in_production", "In production"
    SHIPPED = "shipped", "Shipped"
    IN_TRANSIT = "in_transit", "In transit"
    DELIVERED = "delivered", "Delivered"
    CANCELLED = "cancelled", "Cancelled"


CLOSED_STATUSES = (OrderStatus.DELIVERED, OrderStatus.CANCELLED)
OPEN_STATUSES = tuple(status for status in OrderStatus if status not in CLOSED_STATUSES)


class Unit(models.TextChoices):
    KILOGRAM = "kg", "kg"
    TONNE = "t", "t"
    BAG = "bag", "bag"
    DRUM = "drum", "drum"


class Order(UuidModel):
    number = models.CharField(max_length=40, unique=True)
    # The number that an order placed in the app was given. It stays when the ERP sets `number`.
    app_number = models.CharField(max_length=40, blank=True)
    company = models.ForeignKey(Company, models.PROTECT, related_name="orders", db_index=False)
    order_date = models.DateField()
    status = models.CharField(max_length=20, choices=OrderStatus, default=OrderStatus.RECEIVED)
    eta = models.DateField("ETA", null=True, blank=True)
    # The ETA that the ERP sent last. Sending it again does not undo a manager's change.
    erp_eta = models.DateField(null=True, blank=True)
    delivered_at = models.DateTimeField(null=True, blank=True)
    po_number = models.CharField("PO number", max_length=60, blank=True)
    ship_to = models.CharField(max_length=300, blank=True)
    requested_date = models.DateField(null=True, blank=True)
    placed_by = models.ForeignKey(
        User, models.PROTECT, null=True, blank=True, related_name="+", db_index=False
    )
    client_id = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    # Derived by `refresh_order_summaries`, so that lists and searches read only this table.
    first_product_name = models.CharField(max_length=200, default="", editable=False)
    line_count = models.PositiveIntegerField(default=0, editable=False)
    next_shipment_eta = models.DateField(null=True, editable=False)
    has_lot = models.BooleanField(default=False, editable=False)
    search_text = models.TextField(default="", editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="order_app_number_unique",
                fields=["app_number"],
                condition=~models.Q(app_number=""),
            ),
            models.UniqueConstraint(
                name="order_client_id_unique",
                fields=["placed_by", "client_id"],
                condition=models.Q(placed_by__isnull=False),
            ),
        ]
        indexes = [
            models.Index(
                name="order_company_date", fields=["company", "order_date", "created_at", "id"]
            ),
            models.Index(name="order_company_status", fields=["company", "status", "order_date"]),
            models.Index(name="order_company_eta", fields=["company", "eta"]),
            # Serves lists that span many companies.
            models.Index(name="order_date", fields=["order_date", "created_at", "id"]),
            GinIndex(
                name="order_search",
                fields=["company", "search_text"],
                opclasses=["uuid_ops", "gin_trgm_ops"],
            ),
        ]

    def __str__(self) -> str:
        return self.number


class OrderLine(UuidModel):
    order = models.ForeignKey(Order, models.CASCADE, related_name="lines", db_index=False)
    line_number = models.PositiveIntegerField()
    product = models.ForeignKey(Product, models.PROTECT, related_name="+")
    # As ordered: a later change to the product leaves these.
    product_code = models.CharField(max_length=40)
    product_name = models.CharField(max_length=200)
    quantity = QuantityField()
    unit = models.CharField(max_length=4, choices=Unit)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="order_line_unique", fields=["order", "line_number"]),
            models.CheckConstraint(name="order_line_positive", condition=models.Q(quantity__gt=0)),
        ]

    def __str__(self) -> str:
        return f"{self.line_number}. {self.product_name}"
