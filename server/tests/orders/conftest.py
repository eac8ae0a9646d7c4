import pytest

from apps.orders.models import OrderStatus
from tests.orders.factories import OrderFactory, OrderLineFactory, ShipmentFactory


@pytest.fixture
def order(company):
    return OrderFactory(company=company, number="SO-1", status=OrderStatus.CONFIRMED)


@pytest.fixture
def order_line(order):
    return OrderLineFactory(order=order, product__name="Waxy Maize Starch")


@pytest.fixture
def shipment(company):
    return ShipmentFactory(
        order__company=company, order__number="SO-2", order__status=OrderStatus.IN_TRANSIT
    )
