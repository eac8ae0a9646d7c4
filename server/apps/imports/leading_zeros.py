"""A spreadsheet turns the key 00123 into 123, which would import as a second record."""

from typing import Any

from django.db.models import Func, TextField, Value

from apps.accounts.models import Company
from apps.catalog.models import Product
from apps.imports.layouts import LAYOUTS, Kind
from apps.imports.records import Record
from apps.imports.report import Report
from apps.orders.models import Order, Shipment

# The model of each kind, and its fields for the layout's key columns.
KEY_FIELDS: dict[Kind, tuple[Any, list[str]]] = {
    Kind.COMPANIES: (Company, ["customer_number"]),
    Kind.PRODUCTS: (Product, ["code"]),
    Kind.ORDERS: (Order, ["number"]),
    Kind.SHIPMENTS: (Shipment, ["number", "order__number"]),
}


def check_leading_zeros(records: list[Record], *, kind: Kind, report: Report) -> None:
    numeric_records = [record for record in records if record.key.isdigit()]
    if not numeric_records:
        return
    model, fields = KEY_FIELDS[kind]
    unpadded_key = Func(fields[0], Value("0"), function="ltrim", output_field=TextField())
    stored_keys = set(
        model.objects.alias(unpadded_key=unpadded_key)
        .filter(unpadded_key__in={record.key.lstrip("0") for record in numeric_records})
        .values_list(*fields)
    )
    padded_keys = {
        (key.lstrip("0"), *rest): key for key, *rest in stored_keys if key.startswith("0")
    }
    key_names = LAYOUTS[kind].key_names
    for record in numeric_records:
        key = tuple(record.values[name] for name in key_names)
        if key in padded_keys and key not in stored_keys:
            message = f"This looks like {padded_keys[key]} without its zeros. Enter it as text."
            report.add_error(record, key_names[0], message)
