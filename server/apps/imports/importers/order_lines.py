from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any

from apps.catalog.models import Product
from apps.imports.diffs import Diff
from apps.imports.importers.shared import References, list_lines, save_fields
from apps.imports.records import Record, RecordError
from apps.orders.models import Order, OrderLine

FIELD_BY_COLUMN = {"quantity": "quantity", "unit": "unit"}


@dataclass
class LineUpdate:
    created: list[OrderLine] = field(default_factory=list)
    changed: list[tuple[OrderLine, dict[str, Any]]] = field(default_factory=list)
    removed: list[OrderLine] = field(default_factory=list)

    def apply(self) -> None:
        OrderLine.objects.bulk_create(self.created)
        for line, values in self.changed:
            save_fields(line, values)
        for line in self.removed:
            line.delete()


def load_products(records: Iterable[Record]) -> References[Product]:
    return References(
        Product.objects.only("code", "name"),
        list_lines(records),
        column="product_code",
        field_name="code",
        description="product has the code",
    )


def index_lines(lines: list[Record]) -> dict[int, Record]:
    lines_by_number: dict[int, Record] = {}
    for line in lines:
        line_number = line.values["line_number"]
        if line_number in lines_by_number:
            raise RecordError(line, "line_number", f"{line.key} has line {line_number} twice.")
        lines_by_number[line_number] = line
    return lines_by_number


def get_product_fields(product: Product) -> dict[str, Any]:
    return {"product_id": product.id, "product_code": product.code, "product_name": product.name}


def build_line(line: Record, order: Order, products: References[Product]) -> OrderLine:
    return OrderLine(
        order_id=order.id,
        line_number=line.values["line_number"],
        quantity=line.require("quantity"),
        unit=line.require("unit"),
        **get_product_fields(products.resolve(line)),
    )


def is_shipped_or_claimed(line: OrderLine) -> bool:
    return line.shipment_lines.exists() or line.claims.exists()


def plan_line_update(
    record: Record, order: Order, products: References[Product], diff: Diff
) -> LineUpdate:
    update = LineUpdate()
    if record.lines is None:
        return update
    stored_lines = {line.line_number: line for line in order.lines.all()}
    for line_number, line in index_lines(record.lines).items():
        stored = stored_lines.pop(line_number, None)
        if stored is None:
            update.created.append(build_line(line, order, products))
            diff.add_change(line, "line_number", f"Line {line_number} is added.")
        elif values := compare_line(line, stored, products, diff):
            update.changed.append((stored, values))

    for line_number, stored in stored_lines.items():
        if is_shipped_or_claimed(stored):
            message = f"Line {line_number} is left out but stays: it was shipped or has a claim."
            diff.add_warning(record, "line_number", message)
        else:
            update.removed.append(stored)
            diff.add_change(record, "line_number", f"Line {line_number} is removed.")
    return update


def compare_line(
    line: Record, stored: OrderLine, products: References[Product], diff: Diff
) -> dict[str, Any]:
    values = diff.compare_fields(line, stored, FIELD_BY_COLUMN)
    # The line keeps the code as ordered, so the product's current code is no change either.
    if line.values.get("product_code", stored.product_code) == stored.product_code:
        return values
    product = products.resolve(line)
    if product.id == stored.product_id:
        return values
    if is_shipped_or_claimed(stored):
        message = f"This line was shipped or has a claim, so it stays {stored.product_code}."
        raise RecordError(line, "product_code", message)
    diff.add_value_change(line, "product_code", stored.product_code, product.code)
    return values | get_product_fields(product)
