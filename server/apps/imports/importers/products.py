from django.db.models import Func, TextField

from apps.catalog.models import Product
from apps.catalog.services import DERIVED_PRODUCT_FIELDS, prepare_products
from apps.imports.diffs import Diff, select_fields
from apps.imports.layouts import CHARACTERISTIC_PREFIX
from apps.imports.records import Record
from apps.imports.report import Report

FIELD_BY_COLUMN = {
    name: name
    for name in ("name", "form", "description", "industries", "applications", "search_terms")
}


def list_characteristic_names() -> list[str]:
    name = Func("characteristics", function="jsonb_object_keys", output_field=TextField())
    return sorted(Product.objects.values_list(name, flat=True).distinct())


def match_characteristic_names(record: Record) -> dict[str, str]:
    """Return each characteristic column's name as the catalog spells it, ignoring case."""
    stored_names = list_characteristic_names()
    spellings = {name.casefold(): name for name in stored_names}
    name_by_column = {}
    for column in record.values:
        if column.startswith(CHARACTERISTIC_PREFIX):
            name = column.removeprefix(CHARACTERISTIC_PREFIX)
            is_stored = name in stored_names
            name_by_column[column] = name if is_stored else spellings.get(name.casefold(), name)
    return name_by_column


class ProductImporter:
    """Keeps the characteristic names between batches: listing them reads the whole catalog."""

    name_by_column: dict[str, str] | None = None

    def __call__(self, records: list[Record], report: Report) -> None:
        if self.name_by_column is None:
            self.name_by_column = match_characteristic_names(records[0])
        codes = [record.key for record in records]
        stored_products = Product.objects.in_bulk(codes, field_name="code")
        new_products = []
        for record in records:
            with report.catch_refusal(record):
                if product := stored_products.get(record.key):
                    report.add_diff(update_product(record, product, self.name_by_column))
                else:
                    new_products.append(build_product(record, self.name_by_column))
                    report.add_creation(record, record.values["name"])
        Product.objects.bulk_create(new_products)


def build_product(record: Record, name_by_column: dict[str, str]) -> Product:
    record.require("name")
    product = Product(
        code=record.key,
        characteristics=select_fields(record, name_by_column),
        **select_fields(record, FIELD_BY_COLUMN),
    )
    prepare_products(products=[product])
    return product


def update_product(record: Record, product: Product, name_by_column: dict[str, str]) -> Diff:
    diff = Diff()
    fields = diff.compare_fields(record, product, FIELD_BY_COLUMN)
    characteristics = {
        name: record.values[column]
        for column, name in name_by_column.items()
        if diff.compare_value(record, column, product.characteristics.get(name, ""))
    }
    if characteristics:
        # `prepare_products` removes a characteristic whose value is empty.
        fields["characteristics"] = product.characteristics | characteristics
    if fields:
        for name, value in fields.items():
            setattr(product, name, value)
        prepare_products(products=[product])
        product.save(update_fields=[*fields, *DERIVED_PRODUCT_FIELDS])
    return diff
