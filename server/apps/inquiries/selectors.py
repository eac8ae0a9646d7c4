from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import Case, Count, F, OuterRef, QuerySet, When

from apps.accounts.models import Company, Role, User
from apps.accounts.selectors import get_company_ids
from apps.attachments.messages import MessageRow, load_attachments, select_message_rows
from apps.catalog.models import Product
from apps.common.errors import get_or_not_found
from apps.inquiries.models import Inquiry, InquiryMessage, InquiryStatus, InquiryType
from apps.inquiries.statuses import UNCLOSED_STATUSES, can_close
from apps.orders.models import Order

InquiryRow = dict[str, Any]

# Building a queryset costs more than running it, so these are built once and filtered per request.
# A subquery runs for the rows of one page; a join would run for every row before the sort.
INQUIRY_ROWS: QuerySet[Any, Any] = Inquiry.objects.annotate(
    company_name=Company.objects.filter(id=OuterRef("company_id")).values("name"),
    product_code=Product.objects.filter(id=OuterRef("product_id")).values("code"),
    product_name=Product.objects.filter(id=OuterRef("product_id")).values("name"),
    order_number=Order.objects.filter(id=OuterRef("order_id")).values("number"),
    waiting_since=Case(When(status=InquiryStatus.OPEN, then="opened_at")),
).values()
DETAIL_ROWS = INQUIRY_ROWS.annotate(order_line_product_name=F("order_line__product_name"))
MESSAGE_ROWS = select_message_rows(InquiryMessage.objects.order_by("at", "id"))


def filter_inquiries(*, user: User, company_id: UUID | None = None) -> QuerySet[Inquiry]:
    return Inquiry.objects.filter(company_id__in=get_company_ids(user=user, company_id=company_id))


def list_inquiries(
    *,
    user: User,
    inquiry_type: str | None = None,
    statuses: Collection[str] = (),
    company_id: UUID | None = None,
) -> QuerySet[Any, InquiryRow]:
    company_ids = get_company_ids(user=user, company_id=company_id)
    inquiries = INQUIRY_ROWS.filter(company_id__in=company_ids)
    if inquiry_type:
        inquiries = inquiries.filter(type=inquiry_type)
    if statuses:
        inquiries = inquiries.filter(status__in=statuses)
    is_inbox = user.role == Role.MANAGER and (not statuses or InquiryStatus.OPEN in statuses)
    ordering = ("opened_at", "id") if is_inbox else ("-last_reply_at", "-id")
    return inquiries.order_by(*ordering)


def get_inquiry_detail(*, user: User, inquiry_id: UUID) -> InquiryRow:
    inquiry = get_or_not_found(DETAIL_ROWS, id=inquiry_id, company_id__in=user.visible_company_ids)
    return {
        **inquiry,
        "can_close": can_close(status=inquiry["status"], role=user.role),
        "messages": load_attachments(MESSAGE_ROWS.filter(inquiry_id=inquiry_id)),
    }


def get_message_row(*, user: User, message_id: UUID) -> MessageRow:
    messages = MESSAGE_ROWS.filter(inquiry__company_id__in=user.visible_company_ids)
    return load_attachments(messages.filter(id=message_id))[0]


def count_open_inquiries(*, user: User) -> int:
    """Count the inquiries that are open or answered."""
    return filter_inquiries(user=user).filter(status__in=UNCLOSED_STATUSES).count()


def count_inquiries(*, user: User, company_id: UUID | None = None) -> dict[str, dict[str, int]]:
    """Return the number of inquiries by type, then by status."""
    counts = {key: dict.fromkeys(InquiryStatus.values, 0) for key in InquiryType.values}
    inquiries = filter_inquiries(user=user, company_id=company_id)
    for row in inquiries.values("type", "status").annotate(row_count=Count("*")):
        counts[row["type"]][row["status"]] = row["row_count"]
    return counts
