"""The stored records of each kind, as rows of that kind's import columns."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from typing import Any

from django.db.models import QuerySet

from apps.accounts.models import Company, User
from apps.catalog.models import Product
from apps.imports.importers.products import list_characteristic_names
from apps.imports.layouts import CHARACTERISTIC_PREFIX, LAYOUTS, Kind
from apps.orders.models import Order, Shipment

# Shows the form of a characteristic column while the catalog has none.
EXAMPLE_CHARACTERISTIC = "Packaging"
# A column that is missing here has a field of the same name.
LOOKUPS_BY_KIND: dict[Kind, dict[str, str]] = {
    Kind.COMPANIES: {"manager_email": "manager__email"},
    Kind.USERS: {"customer_number": "company__customer_number"},
    Kind.PRODUCTS: {},
    Kind.ORDERS: {
        "order_number": "number",
        "customer_number": "company__customer_number",
        "app_order_number": "app_number",
        **{name: f"lines__{name}" for name in LAYOUTS[Kind.ORDERS].line_names},
    },
    Kind.SHIPMENTS: {
        "shipment_number": "number",
        "order_number": "order__number",
        "destination": "destination_name",
        **{name: f"lines__{name}" for name in LAYOUTS[Kind.SHIPMENTS].line_names},
        "line_number": "lines__order_line__line_number",
    },
}


@dataclass(frozen=True)
class ExportTable:
    header: list[str]
    rows: Iterable[Iterable[Any]]


def get_column_names(kind: Kind) -> list[str]:
    return [column.name for column in LAYOUTS[kind].columns]


def select_rows(
    kind: Kind, *, from_date: date | None = None, to_date: date | None = None
) -> QuerySet[Any, Any]:
    """The dates limit orders and shipments by their order date, inclusively."""
    date_range = (from_date or date.min, to_date or date.max)
    querysets: dict[Kind, QuerySet[Any]] = {
        Kind.COMPANIES: Company.objects.order_by("customer_number"),
        Kind.USERS: User.objects.filter(is_active=True).order_by("email"),
        Kind.PRODUCTS: Product.objects.order_by("code"),
        Kind.ORDERS: Order.objects.filter(order_date__range=date_range).order_by(
            "number", "lines__line_number"
        ),
        Kind.SHIPMENTS: Shipment.objects.filter(
            voided_at=None, order__order_date__range=date_range
        ).order_by(
            "order__number", "number", "lines__order_line__line_number", "lines__lot_number"
        ),
    }
    lookups = [LOOKUPS_BY_KIND[kind].get(name, name) for name in get_column_names(kind)]
    if kind == Kind.PRODUCTS:
        lookups.append("characteristics")
    return querysets[kind].values_list(*lookups)


def build_export_table(kind: Kind, rows: QuerySet[Any, Any]) -> ExportTable:
    if kind != Kind.PRODUCTS:
        return ExportTable(get_column_names(kind), rows.iterator())
    names = list_characteristic_names() or [EXAMPLE_CHARACTERISTIC]
    header = [*get_column_names(kind), *(f"{CHARACTERISTIC_PREFIX}{name}" for name in names)]
    return ExportTable(header, expand_product_rows(rows.iterator(), names))


def expand_product_rows(rows: Iterable[Any], names: list[str]) -> Iterator[list[Any]]:
    for *values, characteristics in rows:
        cells = [join_items(value) if isinstance(value, list) else value for value in values]
        yield [*cells, *(characteristics.get(name) for name in names)]


def join_items(items: list[str]) -> str:
    return "|".join(re.sub(r"[\\|]", r"\\\g<0>", item) for item in items)
