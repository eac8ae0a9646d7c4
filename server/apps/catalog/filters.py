from dataclasses import dataclass

from apps.common.search import normalize_search_text


@dataclass(frozen=True)
class ProductFilter:
    """Values of one facet combine with OR; facets and the words of `query` combine with AND."""

    query: str = ""
    industries: tuple[str, ...] = ()
    applications: tuple[str, ...] = ()
    # Each is `Name:Value`, and each name is a facet of its own.
    characteristics: tuple[str, ...] = ()

    @property
    def words(self) -> list[str]:
        return list(dict.fromkeys(normalize_search_text(self.query).split()))

    @property
    def values_by_characteristic(self) -> dict[str, list[str]]:
        values_by_name: dict[str, list[str]] = {}
        for characteristic in self.characteristics:
            name, _, value = characteristic.partition(":")
            values_by_name.setdefault(name, []).append(value)
        return values_by_name
