from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from apps.accounts.changes import Resource, publish_company_change
from apps.accounts.models import Role, User
from apps.attachments.messages import build_preview
from apps.attachments.services import claim_attachments
from apps.common.errors import ConflictError, ForbiddenError, InvalidFieldError, get_or_not_found
from apps.common.idempotency import get_or_create_by_client_id
from apps.inquiries.models import Inquiry, InquiryMessage, InquiryStatus, InquiryType
from apps.inquiries.selectors import filter_inquiries
from apps.inquiries.statuses import can_close, get_status_after_reply
from apps.notifications.services import Alert, notify_customers, notify_manager


def lock_inquiry(*, user: User, inquiry_id: UUID) -> Inquiry:
    """Lock the row, so that concurrent requests apply to the committed status."""
    return get_or_not_found(filter_inquiries(user=user).select_for_update(), id=inquiry_id)


def save_inquiry(inquiry: Inquiry) -> None:
    inquiry.save()
    publish_company_change(
        company_id=inquiry.company_id, resource=Resource.INQUIRY, resource_id=inquiry.id
    )


def notify_counterpart(*, inquiry: Inquiry, author: User) -> None:
    notify = notify_manager if author.role == Role.CUSTOMER else notify_customers
    notify(
        Alert(
            company_id=inquiry.company_id,
            resource=Resource.INQUIRY,
            resource_id=inquiry.id,
            title=build_preview(f"{inquiry.reference}: {inquiry.subject}"),
            body=build_preview(f"{author.name}: {inquiry.last_message_preview}"),
        )
    )


def add_message(
    *, inquiry: Inquiry, author: User, client_id: str, body: str, attachment_ids: Sequence[UUID]
) -> InquiryMessage:
    """Append to the thread of `inquiry`, which the caller has locked or just created."""
    message, is_created = get_or_create_by_client_id(
        inquiry.messages.all(),
        author=author,
        client_id=client_id,
        values={"inquiry": inquiry, "body": body, "attachment_ids": list(attachment_ids)},
    )
    if not is_created:
        return message
    claim_attachments(user=author, attachment_ids=attachment_ids, company_id=inquiry.company_id)

    status = get_status_after_reply(status=inquiry.status, role=author.role)
    if status == InquiryStatus.OPEN and inquiry.status != InquiryStatus.OPEN:
        inquiry.opened_at = message.at
    inquiry.status = status
    inquiry.last_reply_at = message.at
    inquiry.last_message_preview = build_preview(body)
    save_inquiry(inquiry)
    notify_counterpart(inquiry=inquiry, author=author)
    return message


@transaction.atomic
def reply_to_inquiry(
    *, user: User, inquiry_id: UUID, client_id: str, body: str, attachment_ids: Sequence[UUID] = ()
) -> InquiryMessage:
    return add_message(
        inquiry=lock_inquiry(user=user, inquiry_id=inquiry_id),
        author=user,
        client_id=client_id,
        body=body,
        attachment_ids=attachment_ids,
    )


def validate_outcome(*, inquiry: Inquiry, user: User, status: str) -> None:
    if user.role != Role.MANAGER:
        raise ForbiddenError("Only your account manager can record an outcome.")
    if inquiry.type != InquiryType.CLAIM or status != InquiryStatus.CLOSED:
        raise InvalidFieldError("outcome", "An outcome is recorded when a claim is closed.")


def validate_transition(*, inquiry: Inquiry, user: User, status: str) -> None:
    if status != InquiryStatus.CLOSED:
        raise ConflictError("invalid_status_transition", "Only a reply can set this status.")
    if not can_close(status=inquiry.status, role=user.role):
        raise ConflictError(
            "invalid_status_transition", "You can close this inquiry once it is answered."
        )


@transaction.atomic
def change_inquiry_status(
    *, user: User, inquiry_id: UUID, status: str, outcome: str | None = None
) -> None:
    """Close an inquiry. Repeating its status changes nothing but a given `outcome`."""
    inquiry = lock_inquiry(user=user, inquiry_id=inquiry_id)
    if outcome:
        validate_outcome(inquiry=inquiry, user=user, status=status)
    if status != inquiry.status:
        validate_transition(inquiry=inquiry, user=user, status=status)
    elif outcome in (None, inquiry.outcome):
        return
    inquiry.status = status
    inquiry.outcome = outcome or inquiry.outcome
    save_inquiry(inquiry)
