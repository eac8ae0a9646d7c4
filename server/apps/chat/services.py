from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import F

from apps.accounts.changes import Resource, publish_company_change, publish_user_change
from apps.accounts.models import User
from apps.attachments.messages import (
    BODY_REQUIRED_MESSAGE,
    build_preview,
)
from apps.attachments.services import claim_attachments
from apps.chat.models import READ_FIELD_BY_ROLE, ChatMessage, Conversation, ReadPosition
from apps.chat.selectors import filter_messages, get_role_by_member_id, resolve_company_id
from apps.common.errors import InvalidFieldError
from apps.common.idempotency import get_or_create_by_client_id
from apps.notifications.selectors import list_unacknowledged_notifications
from apps.notifications.services import Alert, acknowledge_notifications, notify_users


def lock_conversation(*, user: User, company_id: UUID | None) -> Conversation:
    company_id = resolve_company_id(user=user, company_id=company_id)
    return Conversation.objects.select_for_update().get_or_create(company_id=company_id)[0]


def sync_read_positions(conversation: Conversation, role_by_member_id: dict[UUID, str]) -> None:
    """Keep one position per current member, so that nobody starts with the history unread."""
    positions = ReadPosition.objects.filter(company_id=conversation.company_id)
    stored_user_ids = set(positions.values_list("user_id", flat=True))
    if former_member_ids := stored_user_ids - role_by_member_id.keys():
        positions.filter(user_id__in=former_member_ids).delete()
    ReadPosition.objects.bulk_create(
        ReadPosition(
            company_id=conversation.company_id,
            user_id=user_id,
            sequence_number=conversation.get_read_sequence_number(role),
        )
        for user_id, role in role_by_member_id.items()
        if user_id not in stored_user_ids
    )


def notify_first_unread(message: ChatMessage, role_by_member_id: dict[UUID, str]) -> None:
    """Notify the members of the other role for whom `message` is the first unread one."""
    recipient_ids = [key for key, role in role_by_member_id.items() if role != message.author.role]
    positions = ReadPosition.objects.filter(
        company_id=message.company_id, user_id__in=recipient_ids
    )
    fully_read_positions = positions.filter(sequence_number__gte=F("incoming_sequence_number"))
    notify_users(
        User.objects.filter(id__in=fully_read_positions.values("user_id")),
        Alert(
            company_id=message.company_id,
            resource=Resource.CHAT,
            resource_id=message.company_id,
            title=build_preview(f"Message from {message.author.name}"),
            body=build_preview(message.body) or "Sent an attachment",
        ),
    )
    positions.update(incoming_sequence_number=message.sequence_number)


@transaction.atomic
def send_message(
    *,
    user: User,
    client_id: str,
    body: str = "",
    attachment_ids: Sequence[UUID] = (),
    company_id: UUID | None = None,
) -> tuple[ChatMessage, bool]:
    """Return the message that is stored under `client_id`, and whether this call created it."""
    if not body and not attachment_ids:
        raise InvalidFieldError("body", BODY_REQUIRED_MESSAGE)
    conversation = lock_conversation(user=user, company_id=company_id)
    company_id = conversation.company_id
    message, is_created = get_or_create_by_client_id(
        filter_messages(user=user, company_id=company_id),
        author=user,
        client_id=client_id,
        values={
            "company_id": company_id,
            "sequence_number": conversation.last_sequence_number + 1,
            "body": body,
            "attachment_ids": list(attachment_ids),
        },
    )
    if is_created:
        claim_attachments(user=user, attachment_ids=attachment_ids, company_id=company_id)
        conversation.last_sequence_number = message.sequence_number
        conversation.save()
        role_by_member_id = get_role_by_member_id(company_id=company_id)
        sync_read_positions(conversation, role_by_member_id)
        notify_first_unread(message, role_by_member_id)
        publish_company_change(
            company_id=company_id, resource=Resource.CHAT, resource_id=company_id
        )
    return message, is_created


@transaction.atomic
def mark_read(
    *, user: User, company_id: UUID | None = None, sequence_number: int | None = None
) -> ReadPosition | None:
    """Advance the user's position, by default to the last message. None means no change."""
    conversation = lock_conversation(user=user, company_id=company_id)
    if sequence_number is None or sequence_number > conversation.last_sequence_number:
        sequence_number = conversation.last_sequence_number
    role_sequence_number = conversation.get_read_sequence_number(user.role)
    position, _ = ReadPosition.objects.get_or_create(
        company_id=conversation.company_id,
        user=user,
        defaults={"sequence_number": role_sequence_number},
    )
    if sequence_number <= position.sequence_number:
        return None

    # Spares the frame a query for the whole user row, whose password this role cannot read.
    position.user = user
    position.sequence_number = sequence_number
    position.save()
    if sequence_number > role_sequence_number:
        setattr(conversation, READ_FIELD_BY_ROLE[user.role], sequence_number)
        conversation.save()
    if sequence_number >= position.incoming_sequence_number:
        acknowledge_chat_notifications(user=user, company_id=conversation.company_id)
    publish_user_change(
        user_ids=[user.id], resource=Resource.CHAT, resource_id=conversation.company_id
    )
    return position


def acknowledge_chat_notifications(*, user: User, company_id: UUID) -> None:
    """Prevent mail about messages that `user` has already read."""
    notifications = list_unacknowledged_notifications(user=user).filter(
        resource=Resource.CHAT, resource_id=company_id
    )
    acknowledge_notifications(user=user, ids=notifications.values_list("id", flat=True))
