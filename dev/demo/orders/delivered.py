"""Each company's regular orders of the past year."""

from datetime import timedelta
from itertools import cycle

from apps.accounts.models import Company
from dev.demo.accounts import DemoAccounts
from dev.demo.orders import routes
from dev.demo.orders.builder import OrderBuilder, get_past_time

BAKERY_LINE_SETS = [
    ["ST-2140 12.500 t", "HC-0710 40 bag"],
    ["ST-1020 24.000 t"],
    ["ST-3305 120 bag", "EM-0310 6 drum", "FB-0615 750 kg"],
    ["SW-0520 16 drum"],
    ["ST-4410 4.250 t", "ST-1180 80 bag"],
    ["EM-0310 8 drum", "ST-2900 60 bag"],
    ["ST-1180 9.000 t"],
]
DAIRY_LINE_SETS = [["ST-2140 6.000 t", "HC-0710 20 bag"], ["FB-0615 1200 kg"]]
DRINKS_LINE_SETS = [["SW-0520 64 drum"], ["FB-0615 2.500 t", "HC-0710 12 bag"]]
CONFECTIONER_LINE_SETS = [["HC-0710 80 bag", "EM-0310 12 drum"], ["ST-1020 18.000 t"]]
CARRIER_REFS = ["Truck 82-4471", "Truck 86-1029", "Truck 91-7735"]
DOCUMENTED_ORDER_COUNT = 4


def create_order_series(
    company: Company,
    destination: routes.Destination,
    line_sets: list[list[str]],
    *,
    count: int,
    latest_number: int,
    latest_po_number: int,
) -> None:
    for index, lines, carrier_ref in zip(range(count), cycle(line_sets), cycle(CARRIER_REFS)):
        at = get_past_time(46 + index * 11, hours=index % 5)
        builder = OrderBuilder(
            company,
            destination,
            f"SO-{latest_number - index * 12}",
            po_number=str(latest_po_number - index * 9),
            lines=lines,
            at=at,
            eta=at.date() + timedelta(days=12),
        )
        builder.change_status("confirmed", at + timedelta(hours=4.3))
        builder.change_status("in_production", at + timedelta(days=2.9))
        shipment = builder.add_shipment("truck", carrier_ref, at + timedelta(days=10.9))
        builder.change_status("shipped", at + timedelta(days=11.1))
        if index < DOCUMENTED_ORDER_COUNT:
            builder.add_certificates(shipment, at + timedelta(days=11.15))
            builder.add_document("invoice", at + timedelta(days=11.2))
        builder.change_status("delivered", at + timedelta(days=12))


def create_delivered_orders(accounts: DemoAccounts) -> None:
    series = [
        (accounts.bakery, routes.BUSAN_PLANT, BAKERY_LINE_SETS, 30, 4500062),
        (accounts.dairy, routes.ICHEON_DAIRY, DAIRY_LINE_SETS, 3, 770310),
        (accounts.drinks, routes.YOKOHAMA_PLANT, DRINKS_LINE_SETS, 2, 260930),
        (accounts.confectioner, routes.LUCERNE_FACTORY, CONFECTIONER_LINE_SETS, 3, 88140),
    ]
    for index, (company, destination, line_sets, count, latest_po_number) in enumerate(series):
        create_order_series(
            company,
            destination,
            line_sets,
            count=count,
            latest_number=10418 - index,
            latest_po_number=latest_po_number,
        )
