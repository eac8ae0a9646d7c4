from django.db import models

from apps.accounts.models import Company, User
from apps.common.models import UuidModel


class Meeting(UuidModel):
    company = models.ForeignKey(Company, models.PROTECT, related_name="meetings", db_index=False)
    title = models.CharField(max_length=120)
    start_at = models.DateTimeField()
    end_at = models.DateTimeField()
    location = models.CharField(max_length=300, blank=True)
    cancelled_at = models.DateTimeField(null=True)
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    client_id = models.CharField(max_length=64)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="meeting_ends_after_start", condition=models.Q(end_at__gt=models.F("start_at"))
            ),
            models.UniqueConstraint(
                name="meeting_client_id_unique",
                fields=["created_by", "client_id"],
            ),
        ]
        indexes = [models.Index(name="meeting_company_end", fields=["company", "end_at"])]
