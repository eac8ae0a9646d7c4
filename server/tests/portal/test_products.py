import pytest

from apps.catalog.models import Product, TechFile
from tests.catalog.factories import ProductFactory, TechFileFactory
from tests.portal.support import build_url, get_errors, get_message_texts, get_rows
from tests.support.files import build_upload

ADD_URL = "/admin/catalog/product/add/"
LIST_URL = "/admin/catalog/product/"
REQUIRED_FIELDS = {"code": "GS-42", "name": "Glucose syrup"}


def build_characteristic_fields(names, values):
    return {**REQUIRED_FIELDS, "characteristics-name": names, "characteristics-value": values}


def build_file_url(page_name, tech_file):
    return build_url(f"catalog_product_{page_name}", tech_file.product, tech_file)


def test_add_product_keeps_tags_that_contain_commas(portal):
    portal.post(ADD_URL, {**REQUIRED_FIELDS, "industries": ["Jams, jellies", "Bakery"]})

    assert Product.objects.get().industries == ["Jams, jellies", "Bakery"]


def test_add_product_saves_characteristics_without_empty_rows(portal):
    portal.post(ADD_URL, build_characteristic_fields(["DE", ""], [" 42 ", ""]))

    assert Product.objects.get().characteristics == {"DE": "42"}


@pytest.mark.parametrize(
    ("names", "values", "expected_message"),
    [
        (["DE", "DE"], ["42", "60"], "“DE” is listed twice."),
        (["DE"], [""], "Each characteristic needs a name and a value."),
        (["Ratio 1:2"], ["Yes"], "Each characteristic needs a name without a colon."),
        (["DE"], ["4\x002"], "Null characters are not allowed."),
    ],
)
def test_invalid_characteristics_are_field_errors(portal, names, values, expected_message):
    response = portal.post(ADD_URL, build_characteristic_fields(names, values))

    assert get_errors(response) == {"characteristics": [expected_message]}


def test_edit_can_remove_all_tags_and_characteristics(portal):
    product = ProductFactory(industries=["Bakery"], characteristics={"DE": "42"})

    portal.post(build_url("catalog_product_change", product), REQUIRED_FIELDS)

    assert Product.objects.values_list("industries", "characteristics").get() == ([], {})


def test_search_finds_new_product_without_accents(portal):
    portal.post(ADD_URL, {"code": "C-1", "name": "Crème powder"})

    assert [row.code for row in get_rows(portal.get(LIST_URL, {"q": "CREME"}))] == ["C-1"]


def test_archived_product_moves_to_archived_list(portal):
    product = ProductFactory()

    portal.post(build_url("catalog_product_archive", product))

    assert get_rows(portal.get(LIST_URL)) == []
    assert get_rows(portal.get(LIST_URL, {"status": "archived"})) == [product]


def test_bulk_action_restores_products(portal):
    selection = {"_selected_action": ProductFactory(is_archived=True).id}

    portal.post(f"{LIST_URL}?status=archived", {"action": "restore_products", **selection})

    assert not Product.objects.get().is_archived


def test_add_file_stores_it(portal):
    url = build_url("catalog_product_add_file", ProductFactory())

    portal.post(url, {"file": build_upload("sheet.pdf"), "title": "Data sheet"})

    assert TechFile.objects.values_list("title", "file_name").get() == ("Data sheet", "sheet.pdf")


def test_unsupported_file_is_field_error(portal):
    url = build_url("catalog_product_add_file", ProductFactory())

    response = portal.post(url, {"file": build_upload("sheet.pdf", b"<html></html>")})

    assert "isn't supported" in get_errors(response)["file"][0]


def test_replace_file_increments_version(portal):
    portal.post(build_file_url("replace_file", TechFileFactory()), {"file": build_upload()})

    assert TechFile.objects.get().version == 2


def test_remove_file_deletes_it(portal):
    portal.post(build_file_url("remove_file", TechFileFactory()))

    assert not TechFile.objects.exists()


def test_download_of_file_missing_from_storage_shows_message(portal):
    tech_file = TechFileFactory()
    tech_file.file.storage.delete(tech_file.file.name)

    response = portal.get(build_file_url("download_file", tech_file))

    assert (response.status_code, len(get_message_texts(response))) == (302, 1)
