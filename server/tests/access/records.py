"""Gives a company one row in every table that has a row policy."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from django.db.models import Model
from django.utils import timezone

from apps.accounts.models import SignIn
from apps.downloads.models import DownloadRecord
from apps.notifications.models import Device
from apps.orders.models import OrderStatus
from apps.privacy.models import DeletionRequest
from tests.access.matrix import Tenant
from tests.accounts.factories import CustomerFactory
from tests.attachments.factories import AttachmentFactory
from tests.catalog.factories import BookmarkFactory, TechFileFactory
from tests.chat.factories import create_message
from tests.inquiries.factories import ClaimFactory, InquiryMessageFactory
from tests.meetings.factories import MeetingFactory
from tests.notifications.factories import NotificationFactory
from tests.orders.factories import (
    OrderFactory,
    PositionFactory,
    ShipmentLineFactory,
    ShippingDocumentFactory,
)


@dataclass(frozen=True)
class PopulatedTenant(Tenant):
    records: dict[str, Model]


def create_order_records(customer):
    today = timezone.localdate()
    order = OrderFactory(
        company=customer.company,
        status=OrderStatus.IN_TRANSIT,
        eta=today + timedelta(days=1),
        app_number=uuid4().hex,
        placed_by=customer,
    )
    shipment_line = ShipmentLineFactory(
        shipment__order=order, shipment__eta=order.eta, shipment__carrier_ref=order.number
    )
    PositionFactory(shipment=shipment_line.shipment)
    return {
        "order": order,
        "order_line": shipment_line.order_line,
        "product": shipment_line.order_line.product,
        "shipment": shipment_line.shipment,
        "document": ShippingDocumentFactory(order=order),
        "event": order.events.create(
            company=order.company, kind="status_changed", to_status=order.status
        ),
    }


def create_download(customer, source_type, **fields):
    return DownloadRecord.objects.create(
        user=customer, client_id=uuid4(), source_type=source_type, size_bytes=1, version=1, **fields
    )


def create_populated_tenant():
    customer = CustomerFactory()
    company = customer.company
    records = create_order_records(customer)
    tech_file = TechFileFactory(product=records["product"])
    inquiry = ClaimFactory(company=company, author=customer, order=records["order"])
    BookmarkFactory(user=customer, product=records["product"])
    records |= {
        "company": company,
        "customer": customer,
        "tech_file": tech_file,
        "inquiry": inquiry,
        "inquiry_message": InquiryMessageFactory(inquiry=inquiry),
        "chat_message": create_message(customer, company),
        "attachment": AttachmentFactory(uploader=customer),
        "meeting": MeetingFactory(company=company),
        "notification": NotificationFactory(user=customer),
        "download": create_download(
            customer, "tech_file", source_id=tech_file.id, tech_file=tech_file
        ),
        "withdrawn_download": create_download(customer, "shipping_doc", source_id=uuid4()),
        "deletion_request": DeletionRequest.objects.create(user=customer),
        "device": Device.objects.create(
            sign_in=SignIn.objects.create(user=customer), push_token=uuid4()
        ),
    }
    return PopulatedTenant(company, customer, company.manager, records)
