from dataclasses import dataclass, field
from uuid import UUID

from apps.accounts.models import Company
from apps.orders.models import Order, ShipmentLine, ShippingDocument
from apps.portal.selectors.orders import (
    CURRENT_DOCUMENTS,
    CURRENT_SHIPMENT_LINES,
    IS_SHIPPED_WITHOUT_LOT,
)


@dataclass
class LotRecipient:
    company: Company
    shipment_lines: list[ShipmentLine] = field(default_factory=list)
    certificates: list[ShippingDocument] = field(default_factory=list)


def find_lot_recipients(*, lot_number: str) -> list[LotRecipient]:
    """Return each company with a shipment or certificate of `lot_number`, ignoring case."""
    lines = CURRENT_SHIPMENT_LINES.filter(lot_number__iexact=lot_number)
    lines = lines.select_related("order_line", "shipment__order__company__manager")
    certificates = CURRENT_DOCUMENTS.filter(lot_number__iexact=lot_number)
    certificates = certificates.select_related("order__company__manager")

    recipients: dict[UUID, LotRecipient] = {}
    for line in lines.order_by("shipment__created_at"):
        company = line.shipment.order.company
        recipients.setdefault(company.id, LotRecipient(company)).shipment_lines.append(line)
    for certificate in certificates.order_by("created_at"):
        company = certificate.order.company
        recipients.setdefault(company.id, LotRecipient(company)).certificates.append(certificate)
    return sorted(recipients.values(), key=lambda recipient: recipient.company.name.casefold())


def count_shipped_orders_without_lot() -> int:
    return Order.objects.filter(IS_SHIPPED_WITHOUT_LOT).count()
