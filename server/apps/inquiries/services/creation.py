from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.catalog.selectors import get_product
from apps.common.database import get_next_sequence_value
from apps.common.errors import InvalidFieldError, get_or_not_found
from apps.common.idempotency import get_or_create_by_client_id
from apps.inquiries.models import MAX_SUBJECT_LENGTH, Inquiry, InquiryType
from apps.inquiries.selectors import filter_inquiries
from apps.inquiries.services.threads import add_message
from apps.orders.selectors import get_order

REFERENCE_PREFIX_BY_TYPE: dict[str, str] = {InquiryType.QUESTION: "Q", InquiryType.CLAIM: "C"}


def generate_reference(inquiry_type: str) -> str:
    number = get_next_sequence_value("inquiries_reference")
    return f"{REFERENCE_PREFIX_BY_TYPE[inquiry_type]}-{number}"


def validate_claim(*, order_id: UUID | None, subject: str) -> None:
    if order_id is None:
        raise InvalidFieldError("orderId", "Order required")
    if not subject:
        raise InvalidFieldError("subject", "Enter a subject.")


def validate_question(*, product_id: UUID | None, subject: str, has_claim_details: bool) -> None:
    if product_id is None and not subject:
        raise InvalidFieldError("subject", "Choose a product or enter a subject.")
    if has_claim_details:
        raise InvalidFieldError("type", "Only a claim has a category, an order line or a lot.")


@transaction.atomic
def create_inquiry(
    *,
    user: User,
    client_id: str,
    inquiry_type: str,
    body: str,
    subject: str = "",
    product_id: UUID | None = None,
    order_id: UUID | None = None,
    order_line_id: UUID | None = None,
    lot_number: str = "",
    category: str | None = None,
    attachment_ids: Sequence[UUID] = (),
) -> Inquiry:
    """Create a customer's inquiry, or return the one that is stored under `client_id`."""
    if inquiry_type == InquiryType.CLAIM:
        validate_claim(order_id=order_id, subject=subject)
    else:
        has_claim_details = bool(order_line_id or lot_number or category)
        validate_question(
            product_id=product_id, subject=subject, has_claim_details=has_claim_details
        )
    product = get_product(user=user, product_id=product_id) if product_id else None
    order = get_order(user=user, order_id=order_id) if order_id else None
    order_line = (
        get_or_not_found(order.lines.all(), id=order_line_id) if order and order_line_id else None
    )
    if product and not subject:
        subject = product.name[:MAX_SUBJECT_LENGTH]

    inquiry, is_created = get_or_create_by_client_id(
        filter_inquiries(user=user),
        author=user,
        client_id=client_id,
        values={
            "reference": generate_reference(inquiry_type),
            "type": inquiry_type,
            "company_id": user.company_id,
            "subject": subject,
            "product": product,
            "order": order,
            "order_line": order_line,
            "lot_number": lot_number,
            "category": category,
        },
    )
    if is_created:
        add_message(
            inquiry=inquiry,
            author=user,
            client_id=client_id,
            body=body,
            attachment_ids=attachment_ids,
        )
    return inquiry
