from dataclasses import dataclass
from typing import Any

from django.db.models import Q

from apps.accounts.models import User
from apps.catalog.filters import ProductFilter
from apps.catalog.models import IS_LISTED, Product
from apps.catalog.selectors import CARD_FIELDS, annotate_products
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
        condition &= Q(industries__overlap=product_filter.industries)
    if product_filter.applications:
        condition &= Q(applications__overlap=product_filter.applications)
    for name, values in product_filter.values_by_characteristic.items():
        has_any_value = Q()
        for value in values:
            has_any_value |= Q(characteristics__contains={name: value})
        condition &= has_any_value
    return condition


def search_products(*, user: User, product_filter: ProductFilter, page: int) -> ProductPage:
    """Return one page of listed products: an exact code first, then in name order."""
    condition = build_condition(product_filter)
    matches = annotate_products(user=user).filter(condition).order_by("sort_name", "code")
    if product_filter.words:
        code_line = f"{normalize_search_text(product_filter.query)}\n"
        is_inexact = ~Q(search_text__startswith=code_line)
        matches = matches.alias(is_inexact=is_inexact).order_by("is_inexact", "sort_name", "code")

    offset = (page - 1) * PAGE_SIZE
    results = list(matches.values(*CARD_FIELDS)[offset : offset + PAGE_SIZE])
    is_only_page = page == 1 and len(results) < PAGE_SIZE
    total_count = len(results) if is_only_page else Product.objects.filter(condition).count()
    return ProductPage(results, total_count, page)
