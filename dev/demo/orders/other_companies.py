from functools import partial

from apps.accounts.models import Company
from dev.demo.accounts import DemoAccounts
from dev.demo.orders import routes
from dev.demo.orders.builder import OrderBuilder, get_past_time, get_relative_date


def create_dairy_orders(company: Company) -> None:
    create_builder = partial(OrderBuilder, company, routes.ICHEON_DAIRY)
    builder = create_builder(
        "SO-10484",
        po_number="770342",
        lines=["ST-2140 6.000 t", "HC-0710 20 bag"],
        at=get_past_time(14),
        eta=get_relative_date(1),
    )
    builder.change_status("confirmed", get_past_time(13.8))
    builder.change_status("in_production", get_past_time(9.1))
    truck = builder.add_shipment("truck", "Truck 83-5590", get_past_time(1.1))
    builder.add_certificates(truck, get_past_time(1.05))
    builder.start_transit(
        truck,
        routes.PYEONGTAEK_TO_YONGIN,
        get_past_time(hours=1),
        last_fix_at=get_past_time(hours=0.1),
        note="Left the Pyeongtaek warehouse",
    )

    builder = create_builder(
        "SO-10494",
        po_number="770358",
        lines=["FB-0615 1200 kg"],
        at=get_past_time(4),
        eta=get_relative_date(12),
    )
    builder.change_status("confirmed", get_past_time(3.7))


def create_drinks_orders(company: Company) -> None:
    create_builder = partial(OrderBuilder, company, routes.YOKOHAMA_PLANT)
    builder = create_builder(
        "SO-10461",
        po_number="261204",
        lines=["SW-0520 80 drum"],
        at=get_past_time(26),
        eta=get_relative_date(5),
    )
    builder.change_status("confirmed", get_past_time(25.6))
    ship = builder.add_shipment("ship", "ONEU 226108-4", get_past_time(13.2))
    builder.change_status("shipped", get_past_time(13.1))
    builder.add_document("bill_of_lading", get_past_time(11.4))
    builder.start_transit(
        ship,
        routes.LONG_BEACH_TO_NORTH_PACIFIC,
        get_past_time(11.2),
        last_fix_at=get_past_time(hours=1.5),
        note="Left Long Beach",
    )

    create_builder(
        "SO-10499",
        po_number="270108",
        lines=["FB-0615 2.500 t", "HC-0710 12 bag"],
        at=get_past_time(2),
    )


def create_confectioner_orders(company: Company) -> None:
    create_builder = partial(OrderBuilder, company, routes.LUCERNE_FACTORY)
    builder = create_builder(
        "SO-10479",
        po_number="88172",
        lines=["HC-0710 80 bag", "EM-0310 12 drum"],
        at=get_past_time(21),
        eta=get_relative_date(1),
    )
    builder.change_status("confirmed", get_past_time(20.8))
    builder.change_status("in_production", get_past_time(12.1))
    truck = builder.add_shipment("truck", "Truck 47-BKT-9", get_past_time(1.2))
    builder.add_certificates(truck, get_past_time(1.1))
    builder.start_transit(
        truck,
        routes.ROTTERDAM_TO_KARLSRUHE,
        get_past_time(hours=8),
        last_fix_at=get_past_time(hours=0.3),
        note="Left Rotterdam",
    )

    builder = create_builder(
        "SO-10492",
        po_number="88190",
        lines=["ST-1020 18.000 t"],
        at=get_past_time(4.5),
        eta=get_relative_date(14),
    )
    builder.change_status("confirmed", get_past_time(4.2))


def create_other_company_orders(accounts: DemoAccounts) -> None:
    create_dairy_orders(accounts.dairy)
    create_drinks_orders(accounts.drinks)
    create_confectioner_orders(accounts.confectioner)
