import pytest

from tests.orders.factories import OrderFactory
from tests.support.pages import PageClient


@pytest.fixture
def portal(administrator):
    return PageClient(administrator)


@pytest.fixture
def order(company):
    return OrderFactory(company=company)
