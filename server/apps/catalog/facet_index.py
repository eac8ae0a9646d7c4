"""An in-process inverted index of the listed products, for facet counts.

Counting in SQL unnests every matching row, which takes over a second at 100,000 products.
"""

from collections import defaultdict
from dataclasses import dataclass
from functools import lru_cache
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from pyroaring import BitMap

from apps.catalog.models import IS_LISTED, Product
from apps.catalog.selectors import get_revision_token


class Facet(NamedTuple):
    field: str
    characteristic_name: str = ""


INDUSTRY = Facet("industries")
APPLICATION = Facet("applications")


@dataclass(frozen=True)
class FacetIndex:
    """A bitmap holds indexes into `search_texts`, which has one entry per product."""

    search_texts: list[str]
    bitmaps: dict[Facet, dict[str, BitMap]]


@lru_cache(maxsize=1)
def build_facet_index(revision_token: UUID | None) -> FacetIndex:
    """`revision_token` is the cache key."""
    rows = Product.objects.filter(IS_LISTED).values_list(
        "search_text", "industries", "applications", "characteristics"
    )
    search_texts = []
    bitmaps: dict[Facet, dict[str, BitMap]] = defaultdict(lambda: defaultdict(BitMap))
    for index, (search_text, industries, applications, characteristics) in enumerate(
        rows.iterator()
    ):
        search_texts.append(search_text)
        for industry in industries:
            bitmaps[INDUSTRY][industry].add(index)
        for application in applications:
            bitmaps[APPLICATION][application].add(index)
        for name, value in characteristics.items():
            bitmaps[Facet("characteristics", name)][value].add(index)
    return FacetIndex(search_texts, {facet: dict(values) for facet, values in bitmaps.items()})


build_lock = Lock()


def get_facet_index() -> FacetIndex:
    """Return the current index. After a product write, one thread rebuilds it and others wait."""
    with build_lock:
        return build_facet_index(get_revision_token())
