from tests.access.matrix import (
    AccessCase,
    ApiRequest,
    expect_app_users,
    expect_company_customer,
    expect_company_members,
    expect_statuses,
)
from tests.attachments.factories import AttachmentFactory
from tests.inquiries.factories import InquiryFactory, build_inquiry_body, build_reply_body
from tests.orders.factories import OrderFactory, OrderLineFactory


def create_inquiry_url(tenant):
    return f"/inquiries/{InquiryFactory(company=tenant.company, status='answered').id}"


def create_attachment_ids(tenant):
    return [AttachmentFactory(uploader=tenant.customer).id]


def build_claim_request(tenant, **values):
    order = OrderFactory(company=tenant.company)
    return ApiRequest("/inquiries", build_inquiry_body(type="cc", orderId=order.id, **values))


CASES = [
    AccessCase("GET /inquiries", lambda tenant: ApiRequest("/inquiries"), expect_app_users(200)),
    AccessCase(
        "GET /inquiries",
        lambda tenant: ApiRequest(f"/inquiries?companyId={tenant.company.id}"),
        expect_company_members(200),
        variant="companyId",
    ),
    AccessCase(
        "GET /inquiries/counts",
        lambda tenant: ApiRequest(f"/inquiries/counts?companyId={tenant.company.id}"),
        expect_company_members(200),
        variant="companyId",
    ),
    AccessCase(
        "POST /inquiries", build_claim_request, expect_company_customer(201), variant="orderId"
    ),
    AccessCase(
        "POST /inquiries",
        lambda tenant: build_claim_request(tenant, orderLineId=OrderLineFactory().id),
        expect_company_customer(404),
        variant="orderLineId of a third company",
    ),
    AccessCase(
        "POST /inquiries",
        lambda tenant: ApiRequest(
            "/inquiries", build_inquiry_body(attachmentIds=create_attachment_ids(tenant))
        ),
        expect_company_customer(201),
        variant="attachmentIds",
    ),
    AccessCase(
        "GET /inquiries/{inquiry_id}",
        lambda tenant: ApiRequest(create_inquiry_url(tenant)),
        expect_company_members(200),
    ),
    AccessCase(
        "POST /inquiries/{inquiry_id}/messages",
        lambda tenant: ApiRequest(f"{create_inquiry_url(tenant)}/messages", build_reply_body()),
        expect_company_members(201),
    ),
    AccessCase(
        "POST /inquiries/{inquiry_id}/messages",
        lambda tenant: ApiRequest(
            f"{create_inquiry_url(tenant)}/messages",
            build_reply_body(attachmentIds=create_attachment_ids(tenant)),
        ),
        expect_statuses(customer=201, other_customer=404, manager=404, other_manager=404),
        variant="attachmentIds",
    ),
    AccessCase(
        "POST /inquiries/{inquiry_id}/status",
        lambda tenant: ApiRequest(f"{create_inquiry_url(tenant)}/status", {"status": "closed"}),
        expect_company_members(200),
    ),
]
