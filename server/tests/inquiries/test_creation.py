from functools import partial

import pytest

from apps.inquiries.models import Inquiry, InquiryMessage
from apps.notifications.models import Notification
from tests.attachments.factories import AttachmentFactory
from tests.catalog.factories import ProductFactory
from tests.inquiries.factories import build_inquiry_body
from tests.orders.factories import OrderFactory, OrderLineFactory
from tests.support.api import ApiClient
from tests.support.concurrency import run_concurrently


def post_inquiry(api, **overrides):
    return api.post("/inquiries", build_inquiry_body(**overrides))


def test_question_starts_open_with_its_first_message(customer_api):
    inquiry = post_inquiry(customer_api, body="Is it halal?").json()

    assert inquiry["status"] == "open"
    assert [message["body"] for message in inquiry["messages"]] == ["Is it halal?"]


@pytest.mark.parametrize(("inquiry_type", "expected_prefix"), [("qa", "Q-"), ("cc", "C-")])
def test_reference_starts_with_the_type(customer_api, company, inquiry_type, expected_prefix):
    response = post_inquiry(
        customer_api, type=inquiry_type, orderId=OrderFactory(company=company).id
    )

    assert response.json()["reference"].startswith(expected_prefix)


def test_question_without_subject_takes_the_product_name(customer_api):
    product = ProductFactory(name="x" * 200)

    response = post_inquiry(customer_api, subject="", productId=product.id)

    assert response.json()["subject"] == "x" * 120


def test_question_requires_a_product_or_a_subject(customer_api):
    assert list(post_inquiry(customer_api, subject=" ").json()["fieldErrors"]) == ["subject"]


def test_question_refuses_claim_details(customer_api):
    assert post_inquiry(customer_api, category="damage").status_code == 400


def test_claim_without_order_returns_order_required(customer_api):
    response = post_inquiry(customer_api, type="cc")

    assert response.json()["fieldErrors"] == {"orderId": ["Order required"]}
    assert not Inquiry.objects.exists()


def test_claim_stores_its_details(customer_api, company):
    line = OrderLineFactory(order__company=company)
    details = {"orderLineId": str(line.id), "lotNumber": "L2612-04", "category": "damage"}

    response = post_inquiry(customer_api, type="cc", orderId=line.order_id, **details)

    assert details.items() <= response.json().items()


def test_claim_refuses_a_line_of_another_order(customer_api, company):
    order = OrderFactory(company=company)
    line = OrderLineFactory(order__company=company)

    response = post_inquiry(customer_api, type="cc", orderId=order.id, orderLineId=line.id)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("field", "value", "expected_status"),
    [
        ("subject", " ab ", 400),
        ("subject", "abc", 201),
        pytest.param("subject", "😀" * 120, 201, id="subject-120-emoji"),
        pytest.param("subject", "😀" * 121, 400, id="subject-121-emoji"),
        pytest.param("body", f"\ufeff{'😀' * 4000}\n", 201, id="body-4000-emoji"),
        pytest.param("body", "x" * 4001, 400, id="body-4001"),
        ("body", "\ufeff\u3000\n", 400),
        ("body", "\x85", 201),
        ("body", "\x1f", 201),
        ("body", "a\x00b", 400),
    ],
)
def test_length_counts_code_points_after_javascript_trim(
    customer_api, field, value, expected_status
):
    assert post_inquiry(customer_api, **{field: value}).status_code == expected_status


def test_attachments_keep_the_order_of_the_request(customer_api, customer):
    attachment_ids = [str(row.id) for row in AttachmentFactory.create_batch(5, uploader=customer)]

    message = post_inquiry(customer_api, attachmentIds=attachment_ids[::-1]).json()["messages"][0]

    assert [row["id"] for row in message["attachments"]] == attachment_ids[::-1]


def test_sixth_attachment_is_refused(customer_api, customer):
    attachment_ids = [row.id for row in AttachmentFactory.create_batch(6, uploader=customer)]

    response = post_inquiry(customer_api, attachmentIds=attachment_ids)

    assert list(response.json()["fieldErrors"]) == ["attachmentIds"]


def test_refused_attachment_stores_no_inquiry(customer_api):
    post_inquiry(customer_api, attachmentIds=[AttachmentFactory().id])

    assert not Inquiry.objects.exists()


def test_repeated_create_returns_the_stored_inquiry(customer_api, customer):
    body = build_inquiry_body(attachmentIds=[AttachmentFactory(uploader=customer).id])
    first_response = customer_api.post("/inquiries", body)

    assert customer_api.post("/inquiries", body).json() == first_response.json()


def test_concurrent_creates_store_one_inquiry(transactional_db, customer):
    requests = [partial(post_inquiry, ApiClient(customer), clientId="same") for _ in range(4)]

    responses = run_concurrently(*requests)

    assert {response.json()["id"] for response in responses} == {str(Inquiry.objects.get().id)}
    assert InquiryMessage.objects.count() == 1


def test_new_inquiry_notifies_the_manager(customer_api, manager):
    post_inquiry(customer_api)

    assert Notification.objects.get().user == manager


def test_null_subject_takes_the_product_name(customer_api):
    product = ProductFactory()
    body = build_inquiry_body(subject=None, lotNumber=None, productId=product.id)

    assert customer_api.post("/inquiries", body).json()["subject"] == product.name
