from tests.orders.factories import OrderFactory, OrderLineFactory

URL = "/integration/orders"


def list_app_numbers(response):
    return [order["appOrderNumber"] for order in response.json()["results"]]


def test_list_has_only_orders_placed_in_the_app(erp_api):
    OrderFactory(app_number="A-1")
    OrderFactory()

    assert list_app_numbers(erp_api.get(URL)) == ["A-1"]


def test_pending_filter_omits_renumbered_and_cancelled_orders(erp_api):
    OrderFactory(number="A-1", app_number="A-1")
    OrderFactory(number="SO-2", app_number="A-2")
    OrderFactory(number="A-3", app_number="A-3", status="cancelled")

    assert list_app_numbers(erp_api.get(URL, {"pending": "true"})) == ["A-1"]


def test_line_keeps_its_quantity_scale(erp_api):
    OrderLineFactory(order__app_number="A-1")

    assert erp_api.get(URL).json()["results"][0]["lines"][0]["quantity"] == "12.500"


def test_query_count_does_not_grow_with_the_orders(erp_api):
    OrderLineFactory(order__app_number="A-1")
    erp_api.get(URL)
    expected_count = erp_api.get(URL).query_count
    OrderLineFactory(order__app_number="A-2")

    assert erp_api.get(URL).query_count == expected_count
