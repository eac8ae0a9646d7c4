from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.models import UuidModel


class DeletionRequest(UuidModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="deletion_requests")
    created_at = models.DateTimeField("requested", default=timezone.now)
    completed_at = models.DateTimeField("completed", null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="deletion_request_one_open",
                fields=["user"],
                condition=models.Q(completed_at__isnull=True),
            )
        ]

    def __str__(self) -> str:
        return f"Deletion request of {self.created_at:%Y-%m-%d}"
