from django.db import models
from django.utils import timezone

from apps.accounts.changes import Resource
from apps.accounts.models import Company, SignIn, User
from apps.common.models import UuidModel


class Device(UuidModel):
    """A sign-in whose phone permits alerts."""

    push_token = models.UUIDField()
    sign_in = models.OneToOneField(SignIn, models.CASCADE, related_name="device")


class Notification(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    company = models.ForeignKey(Company, models.CASCADE, related_name="+")
    title = models.TextField()
    body = models.TextField(blank=True)
    resource = models.CharField(max_length=10, choices=Resource)
    resource_id = models.UUIDField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    published_at = models.DateTimeField(null=True)
    acknowledged_at = models.DateTimeField(null=True)
    mailed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="notification_unpublished",
                fields=["created_at"],
                condition=models.Q(published_at__isnull=True),
            ),
            models.Index(
                name="notification_unacknowledged",
                fields=["user", "created_at"],
                condition=models.Q(acknowledged_at__isnull=True),
            ),
            models.Index(
                name="notification_unmailed",
                fields=["created_at"],
                condition=models.Q(acknowledged_at__isnull=True, mailed_at__isnull=True),
            ),
        ]
