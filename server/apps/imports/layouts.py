"""The columns of each kind of file."""

from dataclasses import dataclass

from django.db import models

from apps.accounts.models import Role
from apps.catalog.validation import MAX_DESCRIPTION_LENGTH, MAX_VALUE_LENGTH
from apps.imports.columns import (
    ChoiceColumn,
    CodeColumn,
    Column,
    DateColumn,
    EmailColumn,
    EmptyCell,
    InstantColumn,
    LineNumberColumn,
    ListColumn,
    NameColumn,
    QuantityColumn,
    TextColumn,
)
from apps.orders.models import OrderStatus, ShipmentMode, Unit

CHARACTERISTIC_PREFIX = "characteristic:"
REFUSE, KEEP = EmptyCell.REFUSE, EmptyCell.KEEP


class Kind(models.TextChoices):
    """In the order in which a new database needs them."""

    COMPANIES = "companies"
    USERS = "users"
    PRODUCTS = "products"
    ORDERS = "orders"
    SHIPMENTS = "shipments"


@dataclass(frozen=True, kw_only=True)
class Layout:
    """With `line_names`, rows that share a key are the lines of one record."""

    key_names: list[str]
    columns: list[Column]
    line_names: tuple[str, ...] = ()


def build_characteristic_column(name: str) -> Column:
    return TextColumn(f"{CHARACTERISTIC_PREFIX}{name}", max_length=MAX_VALUE_LENGTH)


LAYOUTS = {
    Kind.COMPANIES: Layout(
        key_names=["customer_number"],
        columns=[
            CodeColumn("customer_number", max_length=40, on_empty=REFUSE),
            NameColumn("name", max_length=200, on_empty=REFUSE),
            TextColumn("industry", max_length=100),
            EmailColumn("manager_email", on_empty=KEEP),
        ],
    ),
    Kind.USERS: Layout(
        key_names=["email"],
        columns=[
            EmailColumn("email", on_empty=REFUSE),
            NameColumn("name", max_length=200, on_empty=REFUSE),
            ChoiceColumn("role", choices=Role, on_empty=KEEP),
            CodeColumn("customer_number", max_length=40, on_empty=KEEP),
        ],
    ),
    Kind.PRODUCTS: Layout(
        key_names=["code"],
        columns=[
            CodeColumn("code", max_length=40, on_empty=REFUSE),
            NameColumn("name", max_length=200, on_empty=REFUSE),
            TextColumn("form", max_length=100),
            TextColumn("description", max_length=MAX_DESCRIPTION_LENGTH),
            ListColumn("industries", max_length=MAX_VALUE_LENGTH),
            ListColumn("applications", max_length=MAX_VALUE_LENGTH),
            ListColumn("search_terms", max_length=MAX_VALUE_LENGTH),
        ],
    ),
    Kind.ORDERS: Layout(
        key_names=["order_number"],
        columns=[
            CodeColumn("order_number", max_length=40, on_empty=REFUSE),
            LineNumberColumn("line_number", on_empty=REFUSE),
            CodeColumn("customer_number", max_length=40, on_empty=REFUSE),
            CodeColumn("po_number", max_length=60),
            DateColumn("order_date", on_empty=REFUSE),
            ChoiceColumn("status", choices=OrderStatus, on_empty=KEEP),
            DateColumn("eta"),
            TextColumn("ship_to", max_length=300),
            CodeColumn("product_code", max_length=40, on_empty=REFUSE),
            QuantityColumn("quantity", on_empty=REFUSE),
            ChoiceColumn("unit", choices=Unit, on_empty=REFUSE),
            CodeColumn("app_order_number", max_length=40, on_empty=KEEP),
        ],
        line_names=("line_number", "product_code", "quantity", "unit"),
    ),
    Kind.SHIPMENTS: Layout(
        key_names=["shipment_number", "order_number"],
        columns=[
            CodeColumn("shipment_number", max_length=60, on_empty=REFUSE),
            CodeColumn("order_number", max_length=40, on_empty=REFUSE),
            LineNumberColumn("line_number", on_empty=REFUSE),
            ChoiceColumn("mode", choices=ShipmentMode, on_empty=REFUSE),
            CodeColumn("carrier_ref", max_length=60),
            TextColumn("destination", max_length=300, on_empty=KEEP),
            DateColumn("eta"),
            InstantColumn("delivered_at", on_empty=KEEP),
            QuantityColumn("quantity", on_empty=REFUSE),
            CodeColumn("lot_number", max_length=60),
            DateColumn("best_before"),
        ],
        line_names=("line_number", "quantity", "lot_number", "best_before"),
    ),
}
