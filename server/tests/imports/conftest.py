import pytest

from tests.accounts.factories import CompanyFactory
from tests.catalog.factories import ProductFactory


@pytest.fixture
def company():
    return CompanyFactory(customer_number="K-1")


@pytest.fixture
def product():
    return ProductFactory(code="P-1")
