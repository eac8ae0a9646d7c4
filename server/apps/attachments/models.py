from django.db import models
from django.utils import timezone

from apps.accounts.models import Company, User
from apps.common.models import StoredFile, build_storage_path


class Attachment(StoredFile):
    """An upload that only its uploader sees until a message gives it a company."""

    uploader = models.ForeignKey(User, models.PROTECT, related_name="+")
    company = models.ForeignKey(Company, models.PROTECT, null=True, related_name="+")
    attached_at = models.DateTimeField(null=True)
    thumbnail = models.FileField(upload_to=build_storage_path, blank=True)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]
        indexes = [
            models.Index(
                name="attachment_unused",
                fields=["created_at"],
                condition=models.Q(attached_at__isnull=True),
            )
        ]

    @property
    def has_thumbnail(self) -> bool:
        return bool(self.thumbnail)
