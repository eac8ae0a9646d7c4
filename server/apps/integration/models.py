from django.db import models
from django.utils import timezone

from apps.common.models import UuidModel


class ApiKeyScope(models.TextChoices):
    ERP = "erp", "Orders, documents and positions"
    POSITIONS = "positions", "Positions only"


class ApiKey(UuidModel):
    name = models.CharField(max_length=100, help_text="The system that will use this key.")
    scope = models.CharField("access", max_length=10, choices=ApiKeyScope, default=ApiKeyScope.ERP)
    # The first characters of the secret, by which an administrator recognizes a key.
    prefix = models.CharField("starts with", max_length=12)
    secret_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField("created", default=timezone.now)
    last_used_at = models.DateTimeField("last used", null=True, blank=True)
    revoked_at = models.DateTimeField("revoked", null=True, blank=True)

    # Set by `issue_api_key` and never stored.
    secret: str

    class Meta:
        verbose_name = "API key"
        ordering = ["-created_at"]

    def __str__(self) -> str:
        return self.name
