"""The rules for a product's fields, shared by the web portal and imports."""

import unicodedata
from collections.abc import Iterable, Mapping

from apps.catalog.models import Product
from apps.common.errors import InvalidFieldError

MAX_DESCRIPTION_LENGTH = 10_000
MAX_VALUE_LENGTH = 200
MAX_VALUE_COUNT = 100


def clean_text(field: str, text: str, *, max_length: int | None) -> str:
    cleaned = unicodedata.normalize("NFC", text).strip()
    if "\x00" in cleaned:
        raise InvalidFieldError(field, "Null characters are not allowed.")
    if max_length is not None and len(cleaned) > max_length:
        raise InvalidFieldError(field, f"Use at most {max_length:,} characters.")
    return cleaned


def clean_value(field: str, value: str) -> str:
    return clean_text(field, value, max_length=MAX_VALUE_LENGTH)


def validate_value_count(field: str, value_count: int) -> None:
    if value_count > MAX_VALUE_COUNT:
        raise InvalidFieldError(field, f"Enter at most {MAX_VALUE_COUNT} values.")


def clean_tags(field: str, tags: Iterable[str]) -> list[str]:
    """Return `tags` trimmed and in their order, without blanks or duplicates."""
    cleaned = [tag for tag in dict.fromkeys(clean_value(field, tag) for tag in tags) if tag]
    validate_value_count(field, len(cleaned))
    return cleaned


def clean_characteristics(characteristics: Mapping[str, str]) -> dict[str, str]:
    """Return `characteristics` trimmed, without those whose value is blank."""
    field = "characteristics"
    cleaned = {
        clean_value(field, name): clean_value(field, value)
        for name, value in characteristics.items()
        if value.strip()
    }
    validate_value_count(field, len(cleaned))
    # The search's `char` parameter separates name and value at the first colon.
    if any(not name or ":" in name for name in cleaned):
        raise InvalidFieldError(field, "Each characteristic needs a name without a colon.")
    return cleaned


def clean_product(product: Product) -> None:
    """Normalize `product` in place, with no query. An error's `field` is the model field's name."""
    for name in ("code", "name", "form"):
        max_length = getattr(Product, name).field.max_length
        setattr(product, name, clean_text(name, getattr(product, name), max_length=max_length))
    if not product.code:
        raise InvalidFieldError("code", "Enter a code.")
    if not product.name:
        raise InvalidFieldError("name", "Enter a name.")
    product.description = clean_text(
        "description", product.description, max_length=MAX_DESCRIPTION_LENGTH
    )
    product.industries = clean_tags("industries", product.industries)
    product.applications = clean_tags("applications", product.applications)
    product.search_terms = clean_tags("search_terms", product.search_terms)
    product.characteristics = clean_characteristics(product.characteristics)
