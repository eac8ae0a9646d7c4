"""Builds an order's history by calling the services with the clock set back."""

from datetime import date, datetime, timedelta
from decimal import Decimal

import time_machine
from django.utils import timezone

from apps.accounts.models import Company
from apps.catalog.models import Product
from apps.orders.models import DocumentKind, Order, OrderEventKind, OrderStatus, Shipment
from apps.orders.services.documents import add_document
from apps.orders.services.orders import change_order_eta, change_order_status
from apps.orders.services.positions import record_positions
from apps.orders.services.shipment_lines import ShipmentLineValues
from apps.orders.services.shipments import create_shipment, deliver_shipment
from apps.orders.services.summaries import refresh_order_summaries
from dev.demo.files import build_pdf
from dev.demo.orders.routes import Destination, Route, build_fixes

SHELF_LIFE = timedelta(days=700)
CERTIFICATE_ROWS = [
    ("Appearance", "Conforms"),
    ("Total plate count", "Below 1,000 cfu/g"),
    ("Yeasts and molds", "Below 50 cfu/g"),
    ("Salmonella", "Absent in 25 g"),
    ("Result", "Released"),
]


def get_past_time(days: float = 0, *, hours: float = 0) -> datetime:
    return timezone.now() - timedelta(days=days, hours=hours)


def get_relative_date(days: int) -> date:
    return timezone.localdate() + timedelta(days=days)


class OrderBuilder:
    """Each of `lines` is a product code, a quantity and a unit, such as `ST-2140 12.500 t`."""

    def __init__(
        self,
        company: Company,
        destination: Destination,
        number: str,
        *,
        po_number: str,
        lines: list[str],
        at: datetime,
        eta: date | None = None,
    ) -> None:
        self.manager = company.manager
        self.destination = destination
        self.order = Order.objects.create(
            company=company,
            number=number,
            po_number=po_number,
            ship_to=destination.name,
            order_date=at.date(),
            eta=eta,
            created_at=at,
        )
        for line_number, line in enumerate(lines, start=1):
            code, quantity, unit = line.split()
            product = Product.objects.get(code=code)
            self.order.lines.create(
                line_number=line_number,
                product=product,
                product_code=code,
                product_name=product.name,
                quantity=Decimal(quantity),
                unit=unit,
            )
        refresh_order_summaries(order_ids=[self.order.id])
        self.order.events.create(
            company=company,
            kind=OrderEventKind.STATUS_CHANGED,
            to_status=OrderStatus.RECEIVED,
            at=at,
        )

    def change_status(self, status: str, at: datetime, note: str = "") -> None:
        with time_machine.travel(at):
            change_order_status(order=self.order, status=status, note=note, actor=self.manager)

    def change_eta(self, eta: date, at: datetime, reason: str) -> None:
        with time_machine.travel(at):
            change_order_eta(order=self.order, eta=eta, reason=reason, actor=self.manager)

    def add_shipment(
        self, mode: str, carrier_ref: str, at: datetime, *, quantities: dict[str, str] | None = None
    ) -> Shipment:
        """Ship `quantities` by product code, or else the whole order, with the order's ETA."""
        ordered_lines = list(self.order.lines.order_by("line_number"))
        quantities = quantities or {line.product_code: str(line.quantity) for line in ordered_lines}
        lines = [
            ShipmentLineValues(
                order_line_id=line.id,
                quantity=Decimal(quantities[line.product_code]),
                lot_number=f"L{self.order.order_date:%y%m}-{at.day * 3 + line.line_number:02}",
                best_before=at.date() + SHELF_LIFE,
            )
            for line in ordered_lines
            if line.product_code in quantities
        ]
        with time_machine.travel(at):
            shipment, _ = create_shipment(
                order=self.order,
                mode=mode,
                carrier_ref=carrier_ref,
                destination_lat=self.destination.lat,
                destination_lng=self.destination.lng,
                eta=self.order.eta,
                lines=lines,
                actor=self.manager,
            )
        return shipment

    def deliver_shipment(self, shipment: Shipment, at: datetime) -> None:
        with time_machine.travel(at):
            deliver_shipment(shipment=shipment, actor=self.manager)

    def start_transit(
        self, shipment: Shipment, route: Route, at: datetime, *, last_fix_at: datetime, note: str
    ) -> None:
        self.change_status(OrderStatus.IN_TRANSIT, at, note)
        fixes = build_fixes(route, departed_at=at, last_fix_at=last_fix_at)
        record_positions(shipment=shipment, fixes=fixes)

    def add_document(self, kind: str, at: datetime) -> None:
        rows = [
            (line.product_name, f"{line.quantity} {line.unit}") for line in self.order.lines.all()
        ]
        self.add_pdf(kind, rows, at)

    def add_certificates(self, shipment: Shipment, at: datetime) -> None:
        for line in shipment.lines.select_related("order_line"):
            rows = [("Product", line.order_line.product_name), ("Lot", line.lot_number)]
            self.add_pdf(DocumentKind.COA, rows + CERTIFICATE_ROWS, at, lot_number=line.lot_number)

    def add_pdf(
        self, kind: str, rows: list[tuple[str, str]], at: datetime, *, lot_number: str = ""
    ) -> None:
        title = f"{DocumentKind(kind).label} {lot_number or self.order.number}"
        header_rows = [("Customer", self.order.company.name), ("Your PO", self.order.po_number)]
        file = build_pdf(title, header_rows + rows)
        with time_machine.travel(at):
            add_document(
                order=self.order, file=file, kind=kind, lot_number=lot_number, actor=self.manager
            )
