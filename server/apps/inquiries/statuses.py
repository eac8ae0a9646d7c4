"""How replies and closing change an inquiry's status."""

from apps.accounts.models import Role
from apps.inquiries.models import InquiryStatus

UNCLOSED_STATUSES = [InquiryStatus.OPEN, InquiryStatus.ANSWERED]


def get_status_after_reply(*, status: str, role: str) -> InquiryStatus:
    if role == Role.CUSTOMER:
        return InquiryStatus.OPEN
    return InquiryStatus.CLOSED if status == InquiryStatus.CLOSED else InquiryStatus.ANSWERED


def can_close(*, status: str, role: str) -> bool:
    if role == Role.CUSTOMER:
        return status == InquiryStatus.ANSWERED
    return status in UNCLOSED_STATUSES
