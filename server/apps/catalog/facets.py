import heapq
import re
from collections.abc import Sequence
from dataclasses import dataclass

from pyroaring import BitMap

from apps.catalog.facet_index import APPLICATION, INDUSTRY, Facet, FacetIndex, get_facet_index
from apps.catalog.filters import ProductFilter
from apps.common.search import normalize_search_text

# A facet offers its most frequent values, and the selected ones.
MAX_TAG_VALUE_COUNT = 200
MAX_CHARACTERISTIC_VALUE_COUNT = 30


@dataclass(frozen=True)
class FacetValue:
    value: str
    count: int


@dataclass(frozen=True)
class CharacteristicFacet:
    name: str
    values: list[FacetValue]


@dataclass(frozen=True)
class ProductFacets:
    total_count: int
    industries: list[FacetValue]
    applications: list[FacetValue]
    characteristics: list[CharacteristicFacet]


def build_sort_key(value: str) -> str:
    """Pad numbers, so that "6 months" precedes "12 months"."""
    return re.sub(r"(?<![\d.])\d+", lambda match: match[0].zfill(12), normalize_search_text(value))


def get_selections(product_filter: ProductFilter) -> dict[Facet, Sequence[str]]:
    selections: dict[Facet, Sequence[str]] = {
        INDUSTRY: product_filter.industries,
        APPLICATION: product_filter.applications,
    }
    for name, values in product_filter.values_by_characteristic.items():
        selections[Facet("characteristics", name)] = values
    return {facet: values for facet, values in selections.items() if values}


def match_words(index: FacetIndex, words: Sequence[str]) -> BitMap:
    texts = index.search_texts
    matches: Sequence[int] = range(len(texts))
    for word in words:
        matches = [text_index for text_index in matches if word in texts[text_index]]
    return BitMap(matches)


def match_any_value(index: FacetIndex, facet: Facet, values: Sequence[str]) -> BitMap:
    bitmaps = index.bitmaps.get(facet, {})
    return BitMap().union(*(bitmaps[value] for value in values if value in bitmaps))


def count_facets(*, product_filter: ProductFilter) -> ProductFacets:
    """Count each facet's values under the query and the filters of all other facets."""
    index = get_facet_index()
    selections = get_selections(product_filter)
    word_matches = match_words(index, product_filter.words)
    facet_matches = {
        facet: match_any_value(index, facet, values) for facet, values in selections.items()
    }

    def count_values(facet: Facet, max_value_count: int) -> list[FacetValue]:
        other_matches = (matches for other, matches in facet_matches.items() if other != facet)
        candidates = word_matches.intersection(*other_matches)
        counts = {
            value: count
            for value, bitmap in index.bitmaps.get(facet, {}).items()
            if (count := bitmap.intersection_cardinality(candidates))
        }
        frequent_values = heapq.nlargest(max_value_count, counts, key=counts.__getitem__)
        values = sorted({*frequent_values, *selections.get(facet, ())}, key=build_sort_key)
        return [FacetValue(value, counts.get(value, 0)) for value in values]

    characteristics = [
        CharacteristicFacet(facet.characteristic_name, values)
        for facet in {*index.bitmaps, *selections} - {INDUSTRY, APPLICATION}
        if (values := count_values(facet, MAX_CHARACTERISTIC_VALUE_COUNT))
    ]
    return ProductFacets(
        total_count=len(word_matches.intersection(*facet_matches.values())),
        industries=count_values(INDUSTRY, MAX_TAG_VALUE_COUNT),
        applications=count_values(APPLICATION, MAX_TAG_VALUE_COUNT),
        characteristics=sorted(characteristics, key=lambda facet: build_sort_key(facet.name)),
    )
