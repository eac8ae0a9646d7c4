from django.db import models
from django.utils import timezone

from apps.accounts.models import Company, User
from apps.attachments.messages import MAX_PREVIEW_LENGTH, Message
from apps.catalog.models import Product
from apps.common.models import UuidModel
from apps.orders.models import Order, OrderLine

MIN_SUBJECT_LENGTH = 3
MAX_SUBJECT_LENGTH = 120


class InquiryType(models.TextChoices):
    QUESTION = "qa", "Q&A"
    CLAIM = "cc", "C&C"


class InquiryStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class ClaimCategory(models.TextChoices):
    QUALITY = "quality"
    DAMAGE = "damage"
    QUANTITY = "quantity"
    DELAY = "delay"
    DOCUMENTS = "documents"
    OTHER = "other"


class ClaimOutcome(models.TextChoices):
    CREDIT = "credit"
    REPLACEMENT = "replacement"
    REJECTED = "rejected"
    NO_ACTION = "no_action"


class Inquiry(UuidModel):
    reference = models.CharField(max_length=20, unique=True)
    type = models.CharField(max_length=2, choices=InquiryType)
    company = models.ForeignKey(Company, models.PROTECT, related_name="inquiries", db_index=False)
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    client_id = models.CharField(max_length=64)
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH)
    status = models.CharField(max_length=10, choices=InquiryStatus, default=InquiryStatus.OPEN)
    product = models.ForeignKey(Product, models.PROTECT, null=True, related_name="+")
    order = models.ForeignKey(Order, models.PROTECT, null=True, related_name="inquiries")
    order_line = models.ForeignKey(OrderLine, models.PROTECT, null=True, related_name="claims")
    lot_number = models.CharField(max_length=60, blank=True)
    category = models.CharField(max_length=12, choices=ClaimCategory, null=True)  # noqa: DJ001
    outcome = models.CharField(max_length=12, choices=ClaimOutcome, null=True)  # noqa: DJ001
    created_at = models.DateTimeField(default=timezone.now)
    last_reply_at = models.DateTimeField(default=timezone.now)
    last_message_preview = models.CharField(max_length=MAX_PREVIEW_LENGTH, blank=True)
    # When the status last became open. A customer's follow-up leaves it, and so the Inbox order.
    opened_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "inquiries"
        constraints = [
            models.UniqueConstraint(name="inquiry_client_id_unique", fields=["author", "client_id"])
        ]
        indexes = [
            models.Index(name="inquiry_company_reply", fields=["company", "last_reply_at", "id"]),
            # Serves the Inbox, and the counts as an index-only scan.
            models.Index(
                name="inquiry_company_status",
                fields=["company", "status", "opened_at", "id"],
                include=["type"],
            ),
        ]


class InquiryMessage(Message):
    inquiry = models.ForeignKey(Inquiry, models.CASCADE, related_name="messages")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="inquiry_message_client_id_unique", fields=["author", "client_id"]
            )
        ]
