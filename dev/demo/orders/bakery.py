"""The bakery's recent orders, which cover every status and every tracking state."""

from collections.abc import Callable
from decimal import Decimal
from functools import partial

import time_machine

from apps.accounts.models import User
from apps.catalog.models import Product
from apps.orders.services.placement import place_order
from dev.demo.accounts import DemoAccounts
from dev.demo.orders import routes
from dev.demo.orders.builder import OrderBuilder, get_past_time, get_relative_date

BuilderFactory = Callable[..., OrderBuilder]


def create_closed_orders(create_builder: BuilderFactory) -> None:
    builder = create_builder(
        "SO-10431", po_number="4500071", lines=["ST-1020 24.000 t"], at=get_past_time(39)
    )
    builder.change_status("confirmed", get_past_time(38.8))
    builder.change_status("cancelled", get_past_time(36.1), "Cancelled at your request")

    builder = create_builder(
        "SO-10455",
        po_number="4500098",
        lines=["HC-0710 60 bag"],
        at=get_past_time(27),
        eta=get_relative_date(-5),
    )
    builder.change_status("confirmed", get_past_time(26.8))
    builder.change_status("in_production", get_past_time(20.1))
    shipment = builder.add_shipment("truck", "Truck 86-1029", get_past_time(6.3))
    builder.change_status("shipped", get_past_time(6.2))
    builder.add_certificates(shipment, get_past_time(6.15))
    builder.change_status("delivered", get_past_time(5), "Signed for at dock 2")
    builder.add_document("invoice", get_past_time(4.9))


def create_split_order(create_builder: BuilderFactory) -> None:
    builder = create_builder(
        "SO-10482",
        po_number="4500123",
        lines=["ST-2140 12.500 t", "HC-0710 40 bag", "EM-0310 6 drum"],
        at=get_past_time(20),
        eta=get_relative_date(1),
    )
    builder.change_status("confirmed", get_past_time(19.78))
    builder.change_status("in_production", get_past_time(18.1))
    truck = builder.add_shipment(
        "truck", "Truck 82-4471", get_past_time(7.2), quantities={"HC-0710": "24"}
    )
    builder.add_certificates(truck, get_past_time(7.15))
    builder.change_status("shipped", get_past_time(7.1))
    builder.deliver_shipment(truck, get_past_time(6.1))
    builder.change_eta(get_relative_date(4), get_past_time(4.2), "Port congestion")
    ship = builder.add_shipment(
        "ship",
        "MSKU 704412-3",
        get_past_time(4.05),
        quantities={"ST-2140": "12.500", "HC-0710": "16", "EM-0310": "6"},
    )
    builder.add_certificates(ship, get_past_time(3.95))
    builder.start_transit(
        ship,
        routes.MANILA_TO_EAST_CHINA_SEA,
        get_past_time(3.3),
        last_fix_at=get_past_time(hours=0.2),
        note="Left Manila",
    )
    builder.add_document("bill_of_lading", get_past_time(hours=5))


def create_delayed_order_with_stale_position(create_builder: BuilderFactory) -> None:
    builder = create_builder(
        "SO-10468",
        po_number="4500110",
        lines=["ST-3305 18.000 t"],
        at=get_past_time(24),
        eta=get_relative_date(-2),
    )
    builder.change_status("confirmed", get_past_time(23.7))
    builder.change_status("in_production", get_past_time(19.2))
    ship = builder.add_shipment("ship", "TGHU 381950-6", get_past_time(9.3))
    builder.change_status("shipped", get_past_time(9.2))
    builder.add_document("bill_of_lading", get_past_time(5.4))
    builder.start_transit(
        ship,
        routes.LAEM_CHABANG_TO_SOUTH_CHINA_SEA,
        get_past_time(5.2),
        last_fix_at=get_past_time(hours=9.4),
        note="Left Laem Chabang after a storm warning",
    )


def create_truck_orders(create_builder: BuilderFactory) -> None:
    builder = create_builder(
        "SO-10486",
        po_number="4500140",
        lines=["ST-1180 9.000 t", "FB-0615 750 kg"],
        at=get_past_time(12),
        eta=get_relative_date(1),
    )
    builder.change_status("confirmed", get_past_time(11.9))
    builder.change_status("in_production", get_past_time(8.2))
    truck = builder.add_shipment("truck", "Truck 91-7735", get_past_time(1.3))
    builder.add_document("packing_list", get_past_time(1.25))
    builder.change_status("shipped", get_past_time(1.2))
    builder.start_transit(
        truck,
        routes.PYEONGTAEK_TO_DAEGU,
        get_past_time(hours=3),
        last_fix_at=get_past_time(hours=0.05),
        note="Left the Pyeongtaek warehouse",
    )

    builder = create_builder(
        "SO-10487",
        po_number="4500152",
        lines=["EM-0310 8 drum"],
        at=get_past_time(10),
        eta=get_relative_date(2),
    )
    builder.change_status("confirmed", get_past_time(9.85))
    builder.add_shipment("truck", "Truck 80-2264", get_past_time(1.9))
    builder.change_status("in_transit", get_past_time(1.4), "Collected by the carrier")

    builder = create_builder(
        "SO-10488",
        po_number="4500160",
        lines=["FB-0615 2.500 t"],
        at=get_past_time(8),
        eta=get_relative_date(6),
    )
    builder.change_status("confirmed", get_past_time(7.9))
    builder.change_status("in_production", get_past_time(5.1))
    builder.add_shipment("truck", "Truck 86-1029", get_past_time(2.2))
    builder.change_status("shipped", get_past_time(2.1))


def create_unshipped_orders(create_builder: BuilderFactory) -> None:
    builder = create_builder(
        "SO-10490",
        po_number="4500171",
        lines=["ST-4410 4.250 t"],
        at=get_past_time(5),
        eta=get_relative_date(6),
    )
    builder.change_status("confirmed", get_past_time(4.8))
    builder.change_status("in_production", get_past_time(3.1))
    builder.change_eta(get_relative_date(9), get_past_time(1), "Extra quality check on this lot")

    builder = create_builder(
        "SO-10496",
        po_number="4500179",
        lines=["ST-1020 24.000 t", "ST-3305 120 bag"],
        at=get_past_time(3),
        eta=get_relative_date(16),
    )
    builder.change_status("confirmed", get_past_time(2.8))

    create_builder(
        "SO-10501",
        po_number="4500188",
        lines=["SW-0520 16 drum", "FB-0615 500 kg"],
        at=get_past_time(1.1),
    )


def create_app_order(customer: User) -> None:
    product = Product.objects.get(code="ST-2140")
    requested_date = get_relative_date(24)
    with time_machine.travel(get_past_time(1.6)):
        place_order(
            customer=customer,
            lines=[{"product_id": product.id, "quantity": Decimal("12.500"), "unit": "t"}],
            po_number="4500185",
            ship_to=routes.BUSAN_PLANT.name,
            requested_date=requested_date,
        )


def create_bakery_orders(accounts: DemoAccounts) -> None:
    create_builder = partial(OrderBuilder, accounts.bakery, routes.BUSAN_PLANT)
    create_closed_orders(create_builder)
    create_split_order(create_builder)
    create_delayed_order_with_stale_position(create_builder)
    create_truck_orders(create_builder)
    create_unshipped_orders(create_builder)
    create_app_order(accounts.customer)
