import pytest

from tests.catalog.factories import BookmarkFactory, ProductFactory


def search_codes(api, parameters=None):
    return [product["code"] for product in api.get("/products", parameters).json()["results"]]


@pytest.mark.parametrize(
    ("fields", "query"),
    [
        ({"name": "Crème Base"}, "creme"),
        ({"name": "Creme Base"}, "CRÈME"),
        ({"name": "찰옥수수 전분"}, "옥수수"),
        ({"name": "Waxy Maize Starch"}, " starch  waxy "),
        ({"search_terms": ["E415"]}, "e415"),
        ({"name": "Lactic Acid 80%"}, "%"),
        ({"name": "Blend_A"}, "_"),
        ({}, "st-21"),
    ],
)
def test_query_finds_only_matching_product(customer_api, fields, query):
    ProductFactory(code="ST-2140", **fields)
    ProductFactory(name="Potato Starch")

    assert search_codes(customer_api, {"q": query}) == ["ST-2140"]


def test_exact_code_precedes_name_order(customer_api):
    ProductFactory(code="ST-10", name="Agar")
    ProductFactory(code="ST-1", name="Xanthan")
    ProductFactory(code="ST-11", name="Guar")

    assert search_codes(customer_api, {"q": "st-1"}) == ["ST-1", "ST-10", "ST-11"]


def test_name_order_ignores_case_and_accents(customer_api):
    ProductFactory(code="C", name="Fiber")
    ProductFactory(code="B", name="Éclair mix")
    ProductFactory(code="A", name="agar")

    assert search_codes(customer_api) == ["A", "B", "C"]


def test_archived_product_is_not_listed(customer_api):
    ProductFactory(is_archived=True)

    assert search_codes(customer_api) == []


@pytest.mark.usefixtures("tagged_products")
@pytest.mark.parametrize(
    ("parameters", "expected_codes"),
    [
        ({"industry": "Bakery"}, ["A", "B"]),
        ({"industry": ["Bakery", "Meat"]}, ["A", "B", "C"]),
        ({"industry": "Bakery", "application": "Binder"}, ["B"]),
        ({"char": ["Source:Maize", "Source:Pea"]}, ["A", "B", "C"]),
        ({"char": ["Source:Maize", "Ratio:1:2"]}, ["A"]),
        ({"char": "Unknown:Maize"}, []),
        ({"q": "starch", "industry": "Bakery"}, ["A"]),
        ({"q": "", "industry": "", "application": "", "char": ""}, ["A", "B", "C"]),
    ],
)
class TestFilters:
    def test_search_returns_matches(self, customer_api, parameters, expected_codes):
        assert search_codes(customer_api, parameters) == expected_codes

    def test_facet_total_agrees_with_search(self, customer_api, parameters, expected_codes):
        facets = customer_api.get("/products/facets", parameters).json()

        assert facets["totalCount"] == len(expected_codes)


@pytest.mark.parametrize(("page", "expected_length"), [(1, 20), (2, 1), (3, 0)])
def test_page_has_at_most_20_products_and_total_count(customer_api, page, expected_length):
    ProductFactory.create_batch(21)

    body = customer_api.get("/products", {"page": page}).json()

    assert (len(body["results"]), body["totalCount"], body["page"]) == (expected_length, 21, page)


@pytest.mark.parametrize(
    ("name", "value"),
    [("page", "0"), ("page", "9" * 30), ("q", "a" * 201), ("q", "a\0"), ("char", "Maize")],
)
def test_invalid_parameter_returns_400(customer_api, name, value):
    assert customer_api.get("/products", {name: value}).status_code == 400


def test_cards_show_only_own_bookmarks(customer_api, manager_api, customer, manager):
    BookmarkFactory(user=customer, product__name="A")
    BookmarkFactory(user=manager, product__name="B")
    search_codes(manager_api)

    results = customer_api.get("/products").json()["results"]

    assert [product["isBookmarked"] for product in results] == [True, False]


def test_search_query_count(customer_api, customer):
    BookmarkFactory.create_batch(21, user=customer)

    assert customer_api.get("/products", {"q": "product"}).query_count == 5


def test_repeated_search_query_count(customer_api):
    ProductFactory.create_batch(21)
    search_codes(customer_api)

    assert customer_api.get("/products").query_count == 3


def test_repeated_search_shows_new_product(customer_api):
    ProductFactory(code="A", name="Agar")
    search_codes(customer_api)

    ProductFactory(code="B", name="Guar")

    assert search_codes(customer_api) == ["A", "B"]
