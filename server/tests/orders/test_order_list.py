from datetime import date

import pytest
from django.utils import timezone

from tests.accounts.factories import CompanyFactory
from tests.orders.factories import (
    OrderFactory,
    OrderLineFactory,
    ShipmentFactory,
    ShipmentLineFactory,
    ShippingDocumentFactory,
)


def list_numbers(response):
    return [row["number"] for row in response.json()["results"]]


def test_list_omits_other_companies(customer_api, order):
    OrderFactory()

    assert list_numbers(customer_api.get("/orders")) == [order.number]


def test_list_filters_by_company(manager_api, manager, order):
    OrderFactory(company=CompanyFactory(manager=manager))

    response = manager_api.get("/orders", {"companyId": order.company_id})

    assert list_numbers(response) == [order.number]


@pytest.mark.parametrize(
    ("query_string", "expected"),
    [
        ("", ["C", "B", "A"]),
        ("status=received&status=delivered", ["C", "A"]),
        ("from=2027-01-02", ["C", "B"]),
        ("to=2027-01-02", ["B", "A"]),
        ("from=2027-01-02&to=2027-01-02&q=", ["B"]),
    ],
)
def test_list_applies_filters_newest_first(customer_api, company, query_string, expected):
    OrderFactory(company=company, number="B", order_date=date(2027, 1, 2), status="shipped")
    OrderFactory(company=company, number="C", order_date=date(2027, 1, 3), status="received")
    OrderFactory(company=company, number="A", order_date=date(2027, 1, 1), status="delivered")

    assert list_numbers(customer_api.get(f"/orders?{query_string}")) == expected


@pytest.mark.parametrize(
    "query_string",
    ["status=lost", "from=today", "from=2027-01-02&to=2027-01-01", "q=%00", "companyId=x"],
)
def test_invalid_filter_returns_400(customer_api, query_string):
    assert customer_api.get(f"/orders?{query_string}").status_code == 400


@pytest.mark.parametrize(
    "query", ["so-777", "a-1042", "po/88", "CREME", "옥수수", "st-21", "l2612", "msku 70", "5%"]
)
def test_search_matches_each_field(customer_api, company, query):
    OrderFactory(company=company)
    order = OrderFactory(company=company, number="SO-777", app_number="A-1042", po_number="PO/88")
    line = OrderLineFactory(order=order, product__code="ST-2140", product__name="Crème 옥수수 5%")
    shipment = ShipmentFactory(order=order, carrier_ref="MSKU 704412-3")
    ShipmentLineFactory(shipment=shipment, order_line=line, lot_number="L2612-04")

    assert list_numbers(customer_api.get("/orders", {"q": query})) == ["SO-777"]


@pytest.mark.parametrize("query", ["%", "_", "waxy pectin"])
def test_search_requires_every_word_literally(customer_api, order_line, query):
    assert list_numbers(customer_api.get("/orders", {"q": query})) == []


def test_search_omits_other_companies(customer_api):
    OrderFactory(number="SO-777")

    assert list_numbers(customer_api.get("/orders", {"q": "777"})) == []


def test_search_finds_more_matches_than_candidate_limit(customer_api, company, monkeypatch):
    monkeypatch.setattr("apps.orders.search.MAX_CANDIDATE_COUNT", 1)
    OrderFactory(company=company, number="A", po_number="Crème 1")
    OrderFactory(company=company, number="B", po_number="Crème 2")
    OrderFactory(company=company, number="C", po_number="Crème 3")
    OrderFactory(company=company, number="D", po_number="Pectin")

    assert list_numbers(customer_api.get("/orders", {"q": "creme"})) == ["C", "B", "A"]


def test_row_has_first_product_and_line_count(customer_api, order):
    OrderLineFactory(order=order, line_number=2, product__name="Pectin")
    OrderLineFactory(order=order, line_number=1, product__name="Starch")

    [row] = customer_api.get("/orders").json()["results"]

    assert (row["firstProductName"], row["lineCount"]) == ("Starch", 2)


def test_row_has_earliest_eta_of_undelivered_shipments(customer_api, order):
    ShipmentFactory(order=order, eta=date(2027, 1, 1), voided_at=timezone.now())
    ShipmentFactory(order=order, eta=date(2027, 1, 2), delivered_at=timezone.now())
    ShipmentFactory(order=order, eta=date(2027, 1, 4))
    ShipmentFactory(order=order, eta=date(2027, 1, 3))

    [row] = customer_api.get("/orders").json()["results"]

    assert row["nextShipmentEta"] == "2027-01-03"


def test_pages_cover_orders_of_one_date(customer_api, company):
    orders = OrderFactory.create_batch(25, company=company)

    first_page = customer_api.get("/orders")
    second_page = customer_api.get("/orders", {"cursor": first_page.json()["nextCursor"]})

    expected = [order.number for order in reversed(orders)]
    assert list_numbers(first_page) + list_numbers(second_page) == expected


@pytest.mark.parametrize("order_count", [1, 10])
@pytest.mark.parametrize(("query", "expected"), [("", 2), ("product", 5)])
def test_list_query_count_is_constant(customer_api, company, order_count, query, expected):
    OrderLineFactory.create_batch(order_count, order__company=company)

    assert customer_api.get("/orders", {"q": query}).query_count == expected


def test_search_matches_the_lot_of_a_certificate(customer_api, company):
    ShippingDocumentFactory(order__company=company, order__number="SO-777", lot_number="L2612-04")

    assert list_numbers(customer_api.get("/orders", {"q": "l2612"})) == ["SO-777"]
