from django.db import models
from django.utils import timezone

from apps.common.models import StoredFile
from apps.orders.models.orders import Order


class DocumentKind(models.TextChoices):
    INVOICE = "invoice", "Invoice"
    PACKING_LIST = "packing_list", "Packing list"
    BILL_OF_LADING = "bill_of_lading", "Bill of lading"
    COA = "coa", "Certificate of analysis"
    OTHER = "other", "Other"


class ShippingDocument(StoredFile):
    order = models.ForeignKey(Order, models.CASCADE, related_name="documents")
    kind = models.CharField(max_length=20, choices=DocumentKind)
    title = models.CharField(max_length=200)
    lot_number = models.CharField(max_length=60, blank=True)
    withdrawn_at = models.DateTimeField(null=True, blank=True)
    client_id = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.title
