"""Properties that every list and record page shares."""

from datetime import date

import pytest

from apps.orders.services.shipments import correct_shipment
from apps.privacy.models import DeletionRequest
from tests.accounts.factories import CompanyFactory, CustomerFactory
from tests.catalog.factories import ProductFactory, TechFileFactory
from tests.orders.factories import (
    OrderFactory,
    OrderLineFactory,
    ShipmentLineFactory,
    ShippingDocumentFactory,
)
from tests.portal.support import build_url, capture_queries, get_rows

MARKUP = "<i>'\"text</i>"
LIST_PATHS = [
    "/admin/",
    "/admin/orders/order/",
    "/admin/catalog/product/",
    "/admin/accounts/company/",
    "/admin/accounts/user/",
    "/admin/privacy/deletionrequest/",
]


def create_records(text="Text"):
    """Create a row of each kind with `text` in its fields, and return the URLs of their pages."""
    company = CompanyFactory(name=text, industry=text, manager__name=text)
    user = CustomerFactory(name=text, company=company)
    product = ProductFactory(name=text, industries=[text], characteristics={text: text})
    tech_file = TechFileFactory(product=product, title=text)
    order = OrderFactory(company=company, ship_to=text)
    order_line = OrderLineFactory(order=order, product=product)
    line = ShipmentLineFactory(shipment__order=order, order_line=order_line, lot_number=text)
    correct_shipment(shipment=line.shipment, carrier_ref=text, note=text, actor=company.manager)
    ShippingDocumentFactory(order=order, title=text)
    deletion_request = DeletionRequest.objects.create(user=user)
    return [
        build_url("accounts_company_change", company),
        build_url("accounts_user_change", user),
        build_url("accounts_user_deactivate", company.manager),
        build_url("catalog_product_change", product),
        build_url("catalog_product_remove_file", product, tech_file),
        build_url("orders_order_change", order),
        build_url("orders_order_correct_shipment", order, line.shipment),
        build_url("privacy_deletionrequest_change", deletion_request),
        f"/admin/lots/?lot={text}",
    ]


def add_order_rows(order):
    line = ShipmentLineFactory(shipment__order=order)
    correct_shipment(shipment=line.shipment, carrier_ref="TR-1", actor=order.company.manager)
    ShippingDocumentFactory(order=order)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_query_count_is_independent_of_row_count(portal, path):
    create_records()
    expected_count = len(capture_queries(portal, path))
    create_records()
    create_records()

    assert len(capture_queries(portal, path)) == expected_count


def test_order_query_count_is_independent_of_row_count(portal, order):
    url = build_url("orders_order_change", order)
    add_order_rows(order)
    expected_count = len(capture_queries(portal, url))
    add_order_rows(order)

    assert len(capture_queries(portal, url)) == expected_count


@pytest.mark.parametrize("path", ["/admin/orders/order/?q=so", "/admin/catalog/product/"])
def test_list_of_large_table_counts_no_rows(portal, path):
    assert "COUNT(" not in " ".join(capture_queries(portal, path))


@pytest.mark.parametrize("path", ["/admin/accounts/user/add/", "/admin/orders/order/"])
def test_company_select_loads_no_options(portal, company, path):
    assert company.name not in portal.get(path).text


@pytest.mark.parametrize("path", LIST_PATHS)
@pytest.mark.parametrize(
    "query",
    ["q=%00", "p=999999999999999999999", "p=0", "company__id__exact=x", "status=%00", "o=9"],
)
def test_invalid_list_parameter_causes_no_server_error(portal, path, query):
    assert portal.get(f"{path}?{query}").status_code in (200, 302, 400)


def test_list_refuses_lookup_without_filter(portal):
    assert portal.get("/admin/accounts/user/?password__startswith=a").status_code == 400


def test_autocomplete_accepts_null_character(portal):
    field = {"app_label": "accounts", "model_name": "user", "field_name": "company"}

    assert portal.get("/admin/autocomplete/", {**field, "term": "\x00"}).status_code == 200


def test_user_text_is_escaped_on_every_page(portal):
    urls = [*LIST_PATHS, *create_records(MARKUP)]

    pages = {url: portal.get(url).text for url in urls}

    assert [url for url in urls if "<i>" in pages[url] or "&lt;i&gt;" not in pages[url]] == []


def test_home_page_of_empty_database_shows_checklist(portal):
    steps = portal.get("/admin/").context["setup_steps"]

    assert {step.is_done for step in steps} == {False}


def test_home_page_hides_completed_checklist(portal):
    create_records()

    assert "Getting started" not in portal.get("/admin/").text


@pytest.mark.parametrize("tile_index", range(6))
def test_home_tile_opens_list_with_same_count(portal, tile_index):
    create_records()
    OrderFactory(status="in_transit", eta=date(2020, 1, 1))
    CustomerFactory(activated_at=None, company__manager=None)
    CustomerFactory(activated_at=None, invited_at="2027-01-01T00:00Z")

    tile = portal.get("/admin/").context["tiles"][tile_index]

    assert tile.count == len(get_rows(portal.get(tile.url))) == 1
