from io import BytesIO
from urllib.parse import quote

import pytest
import requests
from django.db import connection
from django.utils import timezone
from PIL import Image

from apps.attachments.services import create_attachment
from apps.common.limits import MEBIBYTE
from tests.attachments.factories import PDF_CONTENT, AttachmentFactory
from tests.catalog.factories import TechFileFactory
from tests.orders.factories import ShippingDocumentFactory
from tests.support.files import build_image_content, build_upload


def count_other_connections():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() "
            "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
        )
        return cursor.fetchone()[0]


def test_file_is_served_unchanged(customer_api):
    response = customer_api.get(f"/files/tech_file/{TechFileFactory().id}")

    assert response.getvalue() == PDF_CONTENT


def test_headers_describe_file(customer_api):
    name = "시험성적서 (최종).pdf"

    response = customer_api.get(f"/files/tech_file/{TechFileFactory(file_name=name).id}")
    response.getvalue()  # Reading the stream to its end closes the file.

    assert dict(response.headers).items() >= {
        ("Content-Disposition", f"attachment; filename*=utf-8''{quote(name)}"),
        ("Content-Type", "application/pdf"),
        ("Content-Length", str(len(PDF_CONTENT))),
    }


def test_withdrawn_document_is_not_served(customer_api, company):
    document = ShippingDocumentFactory(order__company=company, withdrawn_at=timezone.now())

    response = customer_api.get(f"/files/shipping_doc/{document.id}")

    assert response.json() == {"code": "not_found", "message": "This document was withdrawn."}


@pytest.mark.parametrize("kind", ["tech_file", "attachment", "invoice"])
def test_id_of_another_kind_returns_404(customer_api, company, kind):
    document = ShippingDocumentFactory(order__company=company)

    assert customer_api.get(f"/files/{kind}/{document.id}").status_code == 404


def test_thumbnail_parameter_serves_thumbnail(customer_api, customer):
    file = build_upload("bag.png", build_image_content("PNG", size=(1280, 1280)))
    attachment = create_attachment(user=customer, file=file)

    response = customer_api.get(f"/files/attachment/{attachment.id}", {"thumbnail": "true"})

    assert Image.open(BytesIO(response.getvalue())).size == (640, 640)


def test_thumbnail_of_document_returns_404(customer_api, customer):
    attachment = AttachmentFactory(uploader=customer)

    response = customer_api.get(f"/files/attachment/{attachment.id}", {"thumbnail": "true"})

    assert response.status_code == 404


def test_storage_failure_returns_503(customer_api):
    tech_file = TechFileFactory()
    tech_file.file.delete(save=False)

    assert customer_api.get(f"/files/tech_file/{tech_file.id}").status_code == 503


def test_unfinished_download_holds_no_database_connection(server_address, customer_api):
    # Larger than the socket buffers, so that the response stays unfinished.
    tech_file = TechFileFactory(file__data=bytes(32 * MEBIBYTE))
    url = f"http://{server_address}/files/tech_file/{tech_file.id}"
    headers = {"Authorization": f"Bearer {customer_api.tokens.access}"}

    with requests.get(url, headers=headers, stream=True, timeout=10) as response:
        response.raise_for_status()

        assert count_other_connections() == 0
