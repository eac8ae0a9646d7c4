from pathlib import PurePath

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.models import StoredFile, UuidModel
from apps.common.search import normalize_search_text

IS_LISTED = models.Q(is_archived=False)


class Product(UuidModel):
    """Write it through `services.save_product` or `services.prepare_products`."""

    code = models.CharField(max_length=40, unique=True)
    name = models.CharField(max_length=200)
    form = models.CharField(max_length=100, blank=True)
    description = models.TextField(blank=True)
    industries = ArrayField(models.TextField(), default=list, blank=True)
    applications = ArrayField(models.TextField(), default=list, blank=True)
    search_terms = ArrayField(models.TextField(), default=list, blank=True)
    characteristics = models.JSONField(default=dict, blank=True)
    is_archived = models.BooleanField("archived", default=False)
    # The normalized code, name and search terms, one per line.
    search_text = models.TextField(editable=False)
    sort_name = models.CharField(max_length=200, db_collation="C", editable=False)

    class Meta:
        indexes = [
            models.Index(
                name="product_name_order", fields=["sort_name", "code"], condition=IS_LISTED
            ),
            GinIndex(
                name="product_search_text", fields=["search_text"], opclasses=["gin_trgm_ops"]
            ),
            GinIndex(name="product_industries", fields=["industries"]),
            GinIndex(name="product_applications", fields=["applications"]),
            GinIndex(
                name="product_characteristics",
                fields=["characteristics"],
                opclasses=["jsonb_path_ops"],
            ),
        ]

    def __str__(self) -> str:
        return f"{self.code} {self.name}"

    @property
    def sorted_characteristics(self) -> dict[str, str]:
        """`characteristics` in name order; jsonb itself orders keys by length."""
        names = sorted(self.characteristics, key=normalize_search_text)
        return {name: self.characteristics[name] for name in names}


class CatalogRevision(models.Model):
    """One row, whose token a database trigger replaces on each write to the product table."""

    token = models.UUIDField()


class TechFile(StoredFile):
    product = models.ForeignKey(Product, models.CASCADE, related_name="tech_files")
    title = models.CharField(max_length=200)
    # Incremented when the file is replaced, which marks local copies as outdated.
    version = models.PositiveIntegerField(default=1)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name = "technical file"
        ordering = ["created_at"]

    def __str__(self) -> str:
        return self.title

    @property
    def file_type(self) -> str:
        return PurePath(self.file_name).suffix.removeprefix(".").lower()


class Bookmark(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="bookmarks", db_index=False)
    product = models.ForeignKey(Product, models.CASCADE, related_name="bookmarks")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="bookmark_unique", fields=["user", "product"])]
