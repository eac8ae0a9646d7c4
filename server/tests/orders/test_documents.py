import pytest
from django.core.files.base import ContentFile

from apps.notifications.models import Notification
from tests.orders.factories import PDF_BYTES, OrderFactory, ShippingDocumentFactory


def post_document(api, order, *, content=PDF_BYTES, **values):
    body = {"kind": "coa", "file": ContentFile(content, name="upload.pdf"), **values}
    return api.post(f"/orders/{order.id}/documents", body, format="multipart")


def test_upload_stores_content(manager_api, order):
    post_document(manager_api, order)

    with order.documents.get().file.open() as file:
        assert file.read() == PDF_BYTES


def test_upload_keeps_name_and_lot(manager_api, order):
    body = post_document(manager_api, order, name="시험성적서 (최종).pdf", lotNumber="L1").json()

    assert (body["fileName"], body["lotNumber"]) == ("시험성적서 (최종).pdf", "L1")


def test_upload_notifies_customer_with_default_title(manager_api, customer, order):
    post_document(manager_api, order)

    assert list(Notification.objects.values_list("title", "body")) == [
        ("SO-1 has a new document", "Certificate of analysis")
    ]


def test_repeated_client_id_returns_stored_document(manager_api, order):
    document_id = post_document(manager_api, order, clientId="client-1").json()["id"]

    response = post_document(manager_api, order, clientId="client-1")

    assert (response.status_code, response.json()["id"]) == (200, document_id)


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"content": b"<html></html>"}, "file"),
        ({"kind": "receipt"}, "kind"),
        ({"kind": "invoice", "lotNumber": "L1"}, "lotNumber"),
    ],
)
def test_invalid_value_names_its_field(manager_api, order, values, expected_field):
    response = post_document(manager_api, order, **values)

    assert list(response.json()["fieldErrors"]) == [expected_field]


def test_withdrawn_document_appears_only_in_history(manager_api, order):
    document = ShippingDocumentFactory(order=order)

    manager_api.delete(f"/orders/{order.id}/documents/{document.id}")

    body = manager_api.get(f"/orders/{order.id}").json()
    assert (body["documents"], body["history"][0]["kind"]) == ([], "document_withdrawn")


def test_repeated_withdrawal_writes_one_event(manager_api, order):
    url = f"/orders/{order.id}/documents/{ShippingDocumentFactory(order=order).id}"

    manager_api.delete(url)
    manager_api.delete(url)

    assert order.events.count() == 1


def test_withdrawal_through_other_order_returns_404(manager_api, order):
    document = ShippingDocumentFactory(order=OrderFactory(company=order.company))

    assert manager_api.delete(f"/orders/{order.id}/documents/{document.id}").status_code == 404
