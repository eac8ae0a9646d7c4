from uuid import uuid4

import pytest

from apps.catalog.models import Product
from apps.catalog.services import save_product
from apps.common.errors import InvalidFieldError
from tests.catalog.factories import ProductFactory, TechFileFactory


def test_characteristics_are_in_name_order(customer_api):
    product = ProductFactory(characteristics={"Shelf life": "2 y", "pH": "5", "Moisture": "13%"})

    characteristics = customer_api.get(f"/products/{product.id}").json()["characteristics"]

    assert list(characteristics) == ["Moisture", "pH", "Shelf life"]


def test_tech_files_are_in_creation_order(customer_api):
    product = TechFileFactory(file_name="b.PDF").product
    TechFileFactory(product=product, file_name="a.xlsx")

    tech_files = customer_api.get(f"/products/{product.id}").json()["techFiles"]

    assert [tech_file["fileType"] for tech_file in tech_files] == ["pdf", "xlsx"]


def test_archived_product_has_detail(customer_api):
    product = ProductFactory(is_archived=True)

    assert customer_api.get(f"/products/{product.id}").json()["isArchived"] is True


def test_unknown_product_returns_404(customer_api):
    assert customer_api.get(f"/products/{uuid4()}").status_code == 404


def test_detail_query_count(customer_api):
    product = ProductFactory()
    TechFileFactory.create_batch(3, product=product)

    assert customer_api.get(f"/products/{product.id}").query_count == 3


def test_save_removes_blank_and_duplicate_tags():
    product = Product(code="A", name="Agar", industries=[" Dairy", "", "Bakery", "Dairy"])

    assert save_product(product=product).industries == ["Dairy", "Bakery"]


def test_save_removes_blank_characteristics():
    product = Product(code="A", name="Agar", characteristics={" pH ": " 5 ", "Moisture": " "})

    assert save_product(product=product).characteristics == {"pH": "5"}


def test_renamed_product_is_found_by_new_name(customer_api):
    product = ProductFactory(name="Agar")
    product.name = "Guar"

    save_product(product=product)

    assert customer_api.get("/products", {"q": "guar"}).json()["totalCount"] == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("code", " "),
        ("code", "TAKEN"),
        ("code", "A" * 41),
        ("name", ""),
        ("description", "a\0"),
        ("industries", ["a" * 201]),
        ("search_terms", [str(number) for number in range(101)]),
        ("characteristics", {"Ratio a:b": "1"}),
    ],
)
def test_save_names_invalid_field(field, value):
    ProductFactory(code="TAKEN")
    product = Product(**{"code": "A", "name": "Agar", field: value})

    with pytest.raises(InvalidFieldError) as error:
        save_product(product=product)

    assert error.value.field == field
