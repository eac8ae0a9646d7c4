from apps.catalog.models import Product
from tests.catalog.factories import ProductFactory
from tests.imports.files import list_positions, run_import


def test_lists_and_characteristics_are_split():
    run_import("products", "code,name,industries,characteristic:Mesh\nP-1,Flour,Bakery | Dairy,80")

    product = Product.objects.get()
    assert (product.industries, product.characteristics) == (["Bakery", "Dairy"], {"Mesh": "80"})


def test_empty_characteristic_is_removed_and_absent_one_is_kept():
    ProductFactory(code="P-1", characteristics={"Mesh": "80", "Color": "White"})

    run_import("products", "code,characteristic:Mesh\nP-1,")

    assert Product.objects.get().characteristics == {"Color": "White"}


def test_characteristic_name_matches_in_any_case():
    ProductFactory(code="P-1", characteristics={"Mesh": "80"})

    run_import("products", "CODE,CHARACTERISTIC: MESH\nP-1,100")

    assert Product.objects.get().characteristics == {"Mesh": "100"}


def test_renamed_product_is_found_by_search(product, customer_api):
    run_import("products", "code,name\nP-1,Tapioca starch")

    assert customer_api.get("/products", {"q": "tapioca"}).json()["totalCount"] == 1


def test_new_product_needs_a_name():
    assert list_positions(run_import("products", "code\nP-1").errors) == [(2, "name")]
