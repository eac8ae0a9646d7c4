from uuid import uuid4

import pytest

from apps.catalog.models import Product
from apps.common.database import get_next_sequence_value
from apps.notifications.models import Notification
from apps.orders.models import Order
from tests.accounts.factories import CustomerFactory
from tests.catalog.factories import ProductFactory
from tests.orders.factories import OrderFactory
from tests.support.api import ApiClient
from tests.support.concurrency import run_concurrently


def build_line(**values):
    product = ProductFactory(name="Allulose Syrup")
    return {"productId": product.id, "quantity": "12.500", "unit": "t", **values}


def build_body(**values):
    return {"clientId": "client-1", "lines": [build_line()], **values}


def test_placed_order_stores_request_values(customer_api):
    values = {"poNumber": "4500188", "shipTo": "Busan plant", "requestedDate": "2099-01-01"}

    response = customer_api.post("/orders", build_body(**values))

    assert response.json().items() >= {**values, "status": "received", "lineCount": 1}.items()


def test_placed_order_is_found_by_its_app_number(customer_api):
    order = customer_api.post("/orders", build_body()).json()

    [row] = customer_api.get("/orders", {"q": order["appNumber"]}).json()["results"]

    assert row["id"] == order["id"]


def test_app_number_skips_number_of_imported_order(customer_api):
    sequence_value = get_next_sequence_value("orders_app_number")
    OrderFactory(number=f"A-{sequence_value + 1}")

    response = customer_api.post("/orders", build_body())

    assert response.json()["number"] == f"A-{sequence_value + 2}"


def test_placed_order_notifies_only_manager(customer_api, company):
    customer_api.post("/orders", build_body())

    assert list(Notification.objects.values_list("user_id", "body")) == [
        (company.manager_id, f"{company.name} · Allulose Syrup")
    ]


def test_repeat_returns_stored_order_after_product_is_archived(customer_api):
    body = build_body()
    order_id = customer_api.post("/orders", body).json()["id"]
    Product.objects.update(is_archived=True)

    response = customer_api.post("/orders", body)

    assert (response.status_code, response.json()["id"]) == (200, order_id)


def test_client_id_is_unique_per_author(customer_api, company):
    ApiClient(CustomerFactory(company=company)).post("/orders", build_body())

    assert customer_api.post("/orders", build_body()).status_code == 201


def test_concurrent_repeats_create_one_order(transactional_db, customer):
    body = build_body()
    first_api, second_api = ApiClient(customer), ApiClient(customer)

    first, second = run_concurrently(
        lambda: first_api.post("/orders", body), lambda: second_api.post("/orders", body)
    )

    assert first.json()["id"] == second.json()["id"] == str(Order.objects.get().id)


def test_unavailable_products_are_refused_per_line(customer_api):
    archived_line = build_line(productId=ProductFactory(is_archived=True).id)
    lines = [archived_line, build_line(), build_line(productId=uuid4())]

    response = customer_api.post("/orders", build_body(lines=lines))

    assert list(response.json()["fieldErrors"]) == ["lines.0.productId", "lines.2.productId"]


def test_refused_order_is_not_stored(customer_api):
    customer_api.post("/orders", build_body(lines=[build_line(productId=uuid4())]))

    assert not Order.objects.exists()


@pytest.mark.parametrize("quantity", ["0", "1e3", 12.5, None])
def test_invalid_quantity_names_its_line(customer_api, quantity):
    response = customer_api.post("/orders", build_body(lines=[build_line(quantity=quantity)]))

    assert list(response.json()["fieldErrors"]) == ["lines.0.quantity"]


@pytest.mark.parametrize(
    ("field", "value"), [("lines", []), ("requestedDate", "2020-01-01"), ("poNumber", "x" * 61)]
)
def test_invalid_value_names_its_field(customer_api, field, value):
    response = customer_api.post("/orders", build_body(**{field: value}))

    assert list(response.json()["fieldErrors"]) == [field]


def test_oversized_line_list_is_refused_before_its_lines_are_validated(customer_api):
    response = customer_api.post("/orders", build_body(lines=[{}] * 201))

    assert list(response.json()["fieldErrors"]) == ["lines"]


def test_client_id_used_at_a_former_company_returns_409(customer_api, customer):
    OrderFactory(placed_by=customer, client_id="used")
    lines = [{"productId": ProductFactory().id, "quantity": "1", "unit": "t"}]

    response = customer_api.post("/orders", {"clientId": "used", "lines": lines})

    assert response.status_code == 409
