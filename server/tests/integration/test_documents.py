import pytest

from apps.notifications.models import Notification
from apps.orders.models import ShippingDocument
from tests.orders.factories import OrderFactory
from tests.support.files import build_pdf_content, build_upload

PDF_CONTENT = build_pdf_content()


@pytest.fixture(autouse=True)
def order(customer):
    return OrderFactory(number="SO-1", company=customer.company)


def upload_document(client, content=PDF_CONTENT, number="SO-1"):
    data = {"kind": "invoice", "file": build_upload(content=content)}
    return client.post(f"/integration/orders/{number}/documents", data, format="multipart")


def test_document_is_stored_and_notified(erp_api, customer):
    upload_document(erp_api)

    assert ShippingDocument.objects.get().size_bytes == len(PDF_CONTENT)
    assert Notification.objects.get().user == customer


def test_repeated_upload_returns_the_stored_document(erp_api):
    upload_document(erp_api)

    assert (upload_document(erp_api).status_code, ShippingDocument.objects.count()) == (200, 1)


def test_other_content_is_another_document(erp_api):
    upload_document(erp_api)

    assert upload_document(erp_api, build_pdf_content("Second invoice")).status_code == 201


def test_unknown_order_returns_404(erp_api):
    assert upload_document(erp_api, number="SO-9").status_code == 404


def test_unsupported_file_returns_400(erp_api):
    assert upload_document(erp_api, b"<html></html>").status_code == 400
