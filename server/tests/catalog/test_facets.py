import pytest

from apps.catalog import facets
from apps.catalog.models import Product
from apps.catalog.services import prepare_products
from tests.catalog.factories import ProductFactory


def get_facets(api, parameters=None):
    return api.get("/products/facets", parameters).json()


def get_counts(values):
    return {value["value"]: value["count"] for value in values}


@pytest.mark.usefixtures("tagged_products")
@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, {"Bakery": 2, "Dairy": 1, "Meat": 1}),
        ({"industry": "Meat"}, {"Bakery": 2, "Dairy": 1, "Meat": 1}),
        ({"application": "Binder"}, {"Bakery": 1, "Meat": 1}),
        ({"char": "Source:Pea"}, {"Bakery": 1}),
        ({"q": "WAXY"}, {"Meat": 1}),
        ({"q": "waxy", "industry": "Dairy"}, {"Dairy": 0, "Meat": 1}),
    ],
)
def test_industry_counts_respect_other_filters(customer_api, parameters, expected):
    assert get_counts(get_facets(customer_api, parameters)["industries"]) == expected


@pytest.mark.usefixtures("tagged_products")
def test_each_characteristic_is_a_separate_facet(customer_api):
    characteristics = get_facets(customer_api, {"char": "Source:Pea"})["characteristics"]

    assert characteristics == [
        {"name": "Source", "values": [{"value": "Maize", "count": 2}, {"value": "Pea", "count": 1}]}
    ]


def test_values_are_in_numeric_order(customer_api):
    ProductFactory(characteristics={"Shelf life": "12 months"})
    ProductFactory(characteristics={"Shelf life": "6 months"})

    values = get_facets(customer_api)["characteristics"][0]["values"]

    assert list(get_counts(values)) == ["6 months", "12 months"]


@pytest.mark.usefixtures("tagged_products")
def test_value_limit_keeps_frequent_and_selected_values(customer_api, monkeypatch):
    monkeypatch.setattr(facets, "MAX_TAG_VALUE_COUNT", 1)

    industries = get_facets(customer_api, {"industry": "Meat"})["industries"]

    assert get_counts(industries) == {"Bakery": 2, "Meat": 1}


@pytest.mark.usefixtures("tagged_products")
def test_counts_follow_bulk_archiving(customer_api):
    get_facets(customer_api)

    Product.objects.filter(industries__contains=["Bakery"]).update(is_archived=True)

    assert get_counts(get_facets(customer_api)["industries"]) == {"Meat": 1}


def test_counts_follow_bulk_creation(customer_api):
    get_facets(customer_api)
    products = [Product(code="A", name="Crème", industries=["Dairy"])]

    prepare_products(products=products)
    Product.objects.bulk_create(products)

    assert get_counts(get_facets(customer_api, {"q": "creme"})["industries"]) == {"Dairy": 1}


@pytest.mark.usefixtures("tagged_products")
def test_unchanged_catalog_is_not_read_again(customer_api):
    get_facets(customer_api)

    assert customer_api.get("/products/facets", {"industry": "Meat"}).query_count == 2
