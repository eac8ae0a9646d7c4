from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import IntegrityError, transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.storage import delete_after_commit
from apps.attachments.uploads import inspect_upload
from apps.catalog.models import Bookmark, Product, TechFile
from apps.catalog.selectors import get_product
from apps.catalog.validation import clean_product, clean_value
from apps.common.errors import InvalidFieldError, get_or_not_found
from apps.common.search import normalize_search_text

# The fields that prepare_products derives. A bulk update must write them too.
DERIVED_PRODUCT_FIELDS = ("search_text", "sort_name")


def prepare_products(*, products: Iterable[Product]) -> None:
    """Validate `products` and set their derived fields in place, ready for a bulk write."""
    for product in products:
        clean_product(product)
        lines = [product.code, product.name, *product.search_terms]
        product.search_text = normalize_search_text("\n".join(lines))
        product.sort_name = normalize_search_text(product.name)[:200]


def save_product(*, product: Product) -> Product:
    prepare_products(products=[product])
    try:
        with transaction.atomic():
            product.save()
    except IntegrityError as error:
        raise InvalidFieldError("code", "Another product has this code.") from error
    return product


def add_tech_file(*, product: Product, title: str, file: "File[Any]", name: str = "") -> TechFile:
    """A blank `title` means the file's name."""
    upload = inspect_upload(file=file, name=name)
    title = clean_value("title", title) or upload.file_name[:200]
    return TechFile.objects.create(product=product, title=title, **upload.to_model_fields())


@transaction.atomic
def replace_tech_file(*, tech_file: TechFile, file: "File[Any]", name: str = "") -> TechFile:
    """Store `file` as the next version, and refresh `tech_file` in place."""
    upload = inspect_upload(file=file, name=name)
    rows = TechFile.objects.filter(id=tech_file.id)
    previous = get_or_not_found(rows.select_for_update())
    rows.update(version=previous.version + 1, updated_at=timezone.now(), **upload.to_model_fields())
    delete_after_commit(previous.file.name)
    tech_file.refresh_from_db()
    return tech_file


@transaction.atomic
def remove_tech_file(*, tech_file: TechFile) -> None:
    """Delete the file. Its rows in download histories remain and show as withdrawn."""
    stored = get_or_not_found(TechFile.objects.select_for_update(), id=tech_file.id)
    stored.delete()
    delete_after_commit(stored.file.name)


def add_bookmark(*, user: User, product_id: UUID) -> None:
    product = get_product(user=user, product_id=product_id)
    Bookmark.objects.bulk_create([Bookmark(user=user, product=product)], ignore_conflicts=True)


def remove_bookmark(*, user: User, product_id: UUID) -> None:
    Bookmark.objects.filter(user=user, product_id=product_id).delete()
