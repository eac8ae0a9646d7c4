from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.models import StoredFile, UuidModel


class Product(UuidModel):
    code = models.CharField(max_length=40, unique=True)
    name = models.CharField(max_length=200)
    form = models.CharField(max_length=100, blank=True)
    description = models.TextField(blank=True)
    industries = ArrayField(models.TextField(), default=list, blank=True)
    applications = ArrayField(models.TextField(), default=list, blank=True)
    search_terms = ArrayField(models.TextField(), default=list, blank=True)
    characteristics = models.JSONField(default=dict, blank=True)
    is_archived = models.BooleanField("archived", default=False)

    def __str__(self) -> str:
        return f"{self.code} {self.name}"


class TechFile(StoredFile):
    product = models.ForeignKey(Product, models.CASCADE, related_name="tech_files")
    title = models.CharField(max_length=200)
    # Incremented when the file is replaced, which marks local copies as outdated.
    version = models.PositiveIntegerField(default=1)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name = "technical file"

    def __str__(self) -> str:
        return self.title


class Bookmark(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="bookmarks", db_index=False)
    product = models.ForeignKey(Product, models.CASCADE, related_name="bookmarks")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="bookmark_unique", fields=["user", "product"])]
