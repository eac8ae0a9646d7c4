from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet, Subquery, Value

from apps.accounts.models import User
from apps.catalog.models import Bookmark, CatalogRevision, Product
from apps.common.errors import get_or_not_found

CARD_FIELDS = ("id", "code", "name", "form", "is_archived", "industries", "applications")


def get_revision_token() -> UUID | None:
    """Return a cache key that changes with each committed write to a product."""
    return CatalogRevision.objects.values_list("token", flat=True).first()


def get_product(*, user: User, product_id: UUID) -> Product:
    """Every user sees every product, archived ones too, because orders and inquiries name them."""
    is_bookmarked = Exists(Bookmark.objects.filter(user=user, product=OuterRef("id")))
    return get_or_not_found(Product.objects.annotate(is_bookmarked=is_bookmarked), id=product_id)


def list_bookmarked_products(*, user: User) -> QuerySet[Any, Any]:
    bookmarks = Bookmark.objects.filter(user=user)
    # A subquery, because the cursor's filter would add a second join to the bookmarks.
    bookmarked_at = Subquery(bookmarks.filter(product=OuterRef("id")).values("created_at"))
    products = Product.objects.filter(id__in=bookmarks.values("product_id"))
    rows: QuerySet[Any, Any] = products.values(
        *CARD_FIELDS, is_bookmarked=Value(True), bookmarked_at=bookmarked_at
    )
    return rows.order_by("-bookmarked_at", "-id")
