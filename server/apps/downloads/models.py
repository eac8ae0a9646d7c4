from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.catalog.models import TechFile
from apps.common.models import UuidModel
from apps.orders.models import ShippingDocument


class SourceType(models.TextChoices):
    TECH_FILE = "tech_file"
    SHIPPING_DOC = "shipping_doc"


class DownloadRecord(UuidModel):
    """A completed download. It describes the file as downloaded, and outlives its source."""

    user = models.ForeignKey(User, models.CASCADE, related_name="downloads", db_index=False)
    client_id = models.CharField(max_length=64)
    source_type = models.CharField(max_length=20, choices=SourceType)
    source_id = models.UUIDField()
    tech_file = models.ForeignKey(TechFile, models.SET_NULL, null=True, related_name="+")
    shipping_document = models.ForeignKey(
        ShippingDocument, models.SET_NULL, null=True, related_name="+"
    )
    source_label = models.TextField()
    title = models.CharField(max_length=200)
    file_name = models.CharField(max_length=255)
    mime_type = models.CharField(max_length=100)
    size_bytes = models.PositiveBigIntegerField()
    version = models.PositiveIntegerField()
    local_uri = models.TextField(blank=True)
    downloaded_at = models.DateTimeField(default=timezone.now)

    # Annotated by selectors.list_downloads.
    is_withdrawn: bool

    class Meta:
        constraints = [
            models.UniqueConstraint(name="download_client_id_unique", fields=["user", "client_id"])
        ]
        indexes = [models.Index(name="download_history", fields=["user", "-downloaded_at", "-id"])]

    @property
    def current_file(self) -> TechFile | ShippingDocument | None:
        return None if self.is_withdrawn else self.tech_file or self.shipping_document

    @property
    def has_newer_version(self) -> bool:
        return self.tech_file is not None and self.tech_file.version > self.version
