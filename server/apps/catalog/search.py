from dataclasses import dataclass, replace
from functools import lru_cache
from typing import Any
from uuid import UUID

from django.db.models import Q

from apps.accounts.models import User
from apps.catalog.filters import ProductFilter
from apps.catalog.models import IS_LISTED, Bookmark, Product
from apps.catalog.selectors import CARD_FIELDS, get_revision_token
from apps.common.search import normalize_search_text

PAGE_SIZE = 20


@dataclass(frozen=True)
class ProductPage:
    results: list[dict[str, Any]]
    total_count: int
    page: int


def build_condition(product_filter: ProductFilter) -> Q:
    condition = Q(IS_LISTED, *(Q(search_text__contains=word) for word in product_filter.words))
    if product_filter.industries:
        condition &= Q(industries__overlap=list(product_filter.industries))
    if product_filter.applications:
        condition &= Q(applications__overlap=list(product_filter.applications))
    for name, values in product_filter.values_by_characteristic.items():
        has_any_value = Q()
        for value in values:
            has_any_value |= Q(characteristics__contains={name: value})
        condition &= has_any_value
    return condition


# A broad search sorts a large part of the catalogue, but such searches are few and recur.
@lru_cache(maxsize=256)
def load_page(product_filter: ProductFilter, page: int, revision_token: UUID | None) -> ProductPage:
    """The result is shared between users. `revision_token` is part of the cache key."""
    matches = Product.objects.filter(build_condition(product_filter))
    ordered = matches.order_by("sort_name", "code")
    if product_filter.words:
        code_line = f"{normalize_search_text(product_filter.query)}\n"
        is_inexact = ~Q(search_text__startswith=code_line)
        ordered = matches.alias(is_inexact=is_inexact).order_by("is_inexact", "sort_name", "code")

    offset = (page - 1) * PAGE_SIZE
    results = list(ordered.values(*CARD_FIELDS)[offset : offset + PAGE_SIZE])
    is_only_page = page == 1 and len(results) < PAGE_SIZE
    return ProductPage(results, len(results) if is_only_page else matches.count(), page)


def search_products(*, user: User, product_filter: ProductFilter, page: int) -> ProductPage:
    """Return one page of listed products: an exact code first, then in name order."""
    shared_page = load_page(product_filter, page, get_revision_token())
    bookmarks = Bookmark.objects.filter(
        user=user, product_id__in=[row["id"] for row in shared_page.results]
    )
    bookmarked_ids = set(bookmarks.values_list("product_id", flat=True))
    results = [{**row, "is_bookmarked": row["id"] in bookmarked_ids} for row in shared_page.results]
    return replace(shared_page, results=results)
