from django.utils import timezone

from tests.access.matrix import (
    AccessCase,
    ApiRequest,
    expect_app_users,
    expect_company_members,
    expect_statuses,
)
from tests.attachments.factories import AttachmentFactory
from tests.catalog.factories import TechFileFactory
from tests.orders.factories import ShippingDocumentFactory
from tests.support.api import ApiClient
from tests.support.files import build_image_content, build_upload

FILE_OPERATION = "GET /files/{kind}/{file_id}"
OWNER_ONLY = expect_statuses(customer=200, other_customer=404, manager=404, other_manager=404)


def create_document(tenant):
    return ShippingDocumentFactory(order__company=tenant.company)


def build_sent_attachment_request(tenant):
    attachment = AttachmentFactory(
        uploader=tenant.customer, company=tenant.company, attached_at=timezone.now()
    )
    return ApiRequest(f"/files/attachment/{attachment.id}")


def build_thumbnail_request(tenant):
    attachment = AttachmentFactory(
        uploader=tenant.customer,
        company=tenant.company,
        thumbnail=build_upload("photo.jpg", build_image_content()),
    )
    return ApiRequest(f"/files/attachment/{attachment.id}?thumbnail=true")


def build_update_request(tenant):
    body = {"sourceType": "tech_file", "sourceId": TechFileFactory().id}
    download = ApiClient(tenant.customer).post("/downloads", body).json()
    return ApiRequest(f"/downloads/{download['id']}", {})


CASES = [
    AccessCase(
        FILE_OPERATION,
        lambda tenant: ApiRequest(f"/files/tech_file/{TechFileFactory().id}"),
        expect_app_users(200),
        variant="tech_file",
    ),
    AccessCase(
        FILE_OPERATION,
        lambda tenant: ApiRequest(f"/files/shipping_doc/{create_document(tenant).id}"),
        expect_company_members(200),
        variant="shipping_doc",
    ),
    AccessCase(
        FILE_OPERATION,
        build_sent_attachment_request,
        expect_company_members(200),
        variant="sent attachment",
    ),
    AccessCase(
        FILE_OPERATION,
        lambda tenant: ApiRequest(
            f"/files/attachment/{AttachmentFactory(uploader=tenant.customer).id}"
        ),
        OWNER_ONLY,
        variant="unused attachment",
    ),
    AccessCase(
        FILE_OPERATION, build_thumbnail_request, expect_company_members(200), variant="thumbnail"
    ),
    AccessCase("GET /downloads", lambda tenant: ApiRequest("/downloads"), expect_app_users(200)),
    AccessCase(
        "GET /downloads/withdrawn",
        lambda tenant: ApiRequest("/downloads/withdrawn"),
        expect_app_users(200),
    ),
    AccessCase(
        "POST /downloads",
        lambda tenant: ApiRequest(
            "/downloads", {"sourceType": "shipping_doc", "sourceId": create_document(tenant).id}
        ),
        expect_company_members(201),
        variant="sourceId",
    ),
    AccessCase("PATCH /downloads/{download_id}", build_update_request, OWNER_ONLY),
]
