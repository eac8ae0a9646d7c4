import pytest

from tests.catalog.factories import ProductFactory


@pytest.fixture
def tagged_products():
    ProductFactory(
        code="A",
        name="Corn Starch",
        industries=["Bakery", "Dairy"],
        applications=["Thickener"],
        characteristics={"Source": "Maize", "Ratio": "1:2"},
    )
    ProductFactory(
        code="B",
        name="Pea Protein",
        industries=["Bakery"],
        applications=["Binder"],
        characteristics={"Source": "Pea"},
    )
    ProductFactory(
        code="C",
        name="Waxy Starch",
        industries=["Meat"],
        applications=["Binder"],
        characteristics={"Source": "Maize"},
    )
