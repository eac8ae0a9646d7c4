from django.core.files.base import ContentFile

from apps.orders.models import OrderStatus
from tests.access.matrix import (
    AccessCase,
    ApiRequest,
    expect_app_users,
    expect_company_manager,
    expect_company_members,
    expect_statuses,
)
from tests.catalog.factories import ProductFactory
from tests.orders.factories import (
    PDF_BYTES,
    OrderFactory,
    OrderLineFactory,
    ShipmentFactory,
    ShippingDocumentFactory,
)


def create_order(tenant):
    return OrderFactory(company=tenant.company, status=OrderStatus.IN_TRANSIT)


def create_order_url(tenant):
    return f"/orders/{create_order(tenant).id}"


def create_shipment_url(tenant):
    return f"/shipments/{ShipmentFactory(order=create_order(tenant)).id}"


def create_document_url(tenant):
    document = ShippingDocumentFactory(order=create_order(tenant))
    return f"/orders/{document.order_id}/documents/{document.id}"


def build_foreign_lines():
    return [{"orderLineId": OrderLineFactory().id, "quantity": "1"}]


CASES = [
    AccessCase(
        "POST /orders/{order_id}/shipments",
        lambda tenant: ApiRequest(
            f"{create_order_url(tenant)}/shipments",
            {"mode": "truck", "lines": build_foreign_lines()},
        ),
        expect_company_manager(404),
        variant="orderLineId of a third company",
    ),
    AccessCase(
        "PATCH /shipments/{shipment_id}",
        lambda tenant: ApiRequest(create_shipment_url(tenant), {"lines": build_foreign_lines()}),
        expect_company_manager(404),
        variant="orderLineId of a third company",
    ),
    AccessCase(
        "DELETE /orders/{order_id}/documents/{document_id}",
        lambda tenant: ApiRequest(
            f"{create_order_url(tenant)}/documents/{ShippingDocumentFactory().id}"
        ),
        expect_company_manager(404),
        variant="document of a third company",
    ),
    AccessCase("GET /orders", lambda tenant: ApiRequest("/orders"), expect_app_users(200)),
    AccessCase(
        "GET /orders",
        lambda tenant: ApiRequest(f"/orders?companyId={tenant.company.id}"),
        expect_company_members(200),
        variant="companyId",
    ),
    AccessCase(
        "POST /orders",
        lambda tenant: ApiRequest(
            "/orders", {"lines": [{"productId": ProductFactory().id, "quantity": "1", "unit": "t"}]}
        ),
        expect_statuses(customer=201, other_customer=201, manager=403, other_manager=403),
    ),
    AccessCase(
        "GET /orders/{order_id}",
        lambda tenant: ApiRequest(create_order_url(tenant)),
        expect_company_members(200),
    ),
    AccessCase(
        "POST /orders/{order_id}/status",
        lambda tenant: ApiRequest(f"{create_order_url(tenant)}/status", {"status": "delivered"}),
        expect_company_manager(200),
    ),
    AccessCase(
        "POST /orders/{order_id}/eta",
        lambda tenant: ApiRequest(f"{create_order_url(tenant)}/eta", {"eta": "2027-02-01"}),
        expect_company_manager(200),
    ),
    AccessCase(
        "POST /orders/{order_id}/documents",
        lambda tenant: ApiRequest(
            f"{create_order_url(tenant)}/documents",
            {"kind": "invoice", "file": ContentFile(PDF_BYTES, name="invoice.pdf")},
            format="multipart",
        ),
        expect_company_manager(201),
    ),
    AccessCase(
        "DELETE /orders/{order_id}/documents/{document_id}",
        lambda tenant: ApiRequest(create_document_url(tenant)),
        expect_company_manager(204),
    ),
    AccessCase(
        "POST /orders/{order_id}/shipments",
        lambda tenant: ApiRequest(f"{create_order_url(tenant)}/shipments", {"mode": "truck"}),
        expect_company_manager(201),
    ),
    AccessCase(
        "GET /shipments/{shipment_id}",
        lambda tenant: ApiRequest(create_shipment_url(tenant)),
        expect_company_members(200),
    ),
    AccessCase(
        "PATCH /shipments/{shipment_id}",
        lambda tenant: ApiRequest(create_shipment_url(tenant), {"mode": "ship"}),
        expect_company_manager(200),
    ),
    AccessCase(
        "DELETE /shipments/{shipment_id}",
        lambda tenant: ApiRequest(create_shipment_url(tenant)),
        expect_company_manager(204),
    ),
    AccessCase(
        "POST /shipments/{shipment_id}/delivery",
        lambda tenant: ApiRequest(f"{create_shipment_url(tenant)}/delivery"),
        expect_company_manager(200),
    ),
    AccessCase(
        "POST /shipments/{shipment_id}/positions",
        lambda tenant: ApiRequest(
            f"{create_shipment_url(tenant)}/positions",
            {"lat": 29.8, "lng": 126.2, "at": "2025-01-01T00:00:00Z"},
        ),
        expect_company_manager(201),
    ),
]
