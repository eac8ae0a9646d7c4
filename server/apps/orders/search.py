from django.db.models import F, Q, QuerySet, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import GreaterThan

from apps.common.database import system_scope
from apps.common.search import normalize_search_text
from apps.orders.models import Order

MAX_CANDIDATE_COUNT = 300


def search_orders(orders: QuerySet[Order], query: str) -> QuerySet[Order]:
    """Narrow `orders`, which must be filtered by company, to those with each word of `query`."""
    words = set(normalize_search_text(query).split())
    if not words:
        return orders

    # Row policies disable the trigram index, so only the candidate ids are read without them.
    matches = orders.filter(*(Q(search_text__contains=word) for word in words))
    with system_scope():
        candidate_ids = list(matches.values_list("id", flat=True)[: MAX_CANDIDATE_COUNT + 1])
    if len(candidate_ids) <= MAX_CANDIDATE_COUNT:
        return orders.filter(id__in=candidate_ids)

    # Frequent words fill a page early in a scan by date. PostgreSQL chooses that scan for
    # strpos, whereas it expects few matches for LIKE and would sort all of them.
    return orders.filter(
        *(GreaterThan(StrIndex(F("search_text"), Value(word)), 0) for word in words)
    )
