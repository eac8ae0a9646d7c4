from uuid import UUID

from apps.accounts.models import Company
from apps.catalog.models import Product
from apps.imports.diffs import select_fields
from apps.imports.importers.companies import load_companies
from apps.imports.importers.order_lines import build_line, index_lines, load_products
from apps.imports.importers.order_matching import StoredOrders
from apps.imports.importers.order_updates import FIELD_BY_COLUMN, update_order
from apps.imports.importers.shared import References, insert_rows
from apps.imports.records import Record, RecordError
from apps.imports.report import Report
from apps.orders.models import Order, OrderLine
from apps.orders.services.history import publish_order_change
from apps.orders.services.summaries import refresh_order_summaries


class OrderImporter:
    """Inserts new orders in bulk, with no history or notification, and updates stored ones."""

    def __init__(self) -> None:
        self.published_company_ids: set[UUID] = set()

    def __call__(self, records: list[Record], report: Report) -> None:
        stored_orders = StoredOrders.load(records)
        companies, products = load_companies(records), load_products(records)
        new_orders, new_lines, changed_ids = [], [], []
        for record in records:
            with report.catch_refusal(record):
                if order := stored_orders.match(record):
                    diff = update_order(record, order, companies, products)
                    report.add_diff(diff)
                    changed_ids += [order.id] if diff.changes else []
                else:
                    order, lines = build_order(record, companies, products)
                    new_orders.append(order)
                    new_lines += lines
                    report.add_creation(record, describe_order(order, line_count=len(lines)))

        insert_rows(Order, new_orders)
        insert_rows(OrderLine, new_lines)
        refresh_order_summaries(order_ids=[*changed_ids, *(order.id for order in new_orders)])
        self.publish_new_orders(new_orders)

    def publish_new_orders(self, orders: list[Order]) -> None:
        """One change frame per company makes its open apps reload their lists."""
        for order in orders:
            if order.company_id not in self.published_company_ids:
                self.published_company_ids.add(order.company_id)
                publish_order_change(order)


def build_order(
    record: Record, companies: References[Company], products: References[Product]
) -> tuple[Order, list[OrderLine]]:
    record.require("order_date")
    order = Order(
        number=record.key,
        company=companies.resolve(record),
        erp_eta=record.values.get("eta"),
        **select_fields(record, FIELD_BY_COLUMN | {"status": "status", "eta": "eta"}),
    )
    if not record.lines:
        raise RecordError(record, "lines", f"{record.key} is new here, so it needs a line.")
    lines = index_lines(record.lines).values()
    return order, [build_line(line, order, products) for line in lines]


def describe_order(order: Order, *, line_count: int) -> str:
    lines = "1 line" if line_count == 1 else f"{line_count} lines"
    return f"{order.company.name}, {order.order_date}, {lines}"
