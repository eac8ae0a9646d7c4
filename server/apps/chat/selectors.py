from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import (
    Case,
    F,
    FilteredRelation,
    Func,
    IntegerField,
    OuterRef,
    Q,
    QuerySet,
    UUIDField,
    When,
)
from django.db.models.functions import Coalesce

from apps.accounts.models import Company, Role, User
from apps.accounts.selectors import get_company_ids, list_company_members
from apps.attachments.messages import MessageRow, load_attachments, select_message_rows
from apps.chat.models import READ_FIELD_BY_ROLE, ChatMessage
from apps.common.errors import InvalidFieldError

ConversationRow = dict[str, Any]

# Building a queryset costs more than running it, so these are built once and filtered per request.
MESSAGE_ROWS = select_message_rows(ChatMessage.objects.all())
# The id of the user whose scope the transaction has entered.
CURRENT_USER_ID = Func(function="get_current_user_id", output_field=UUIDField())


def resolve_company_id(*, user: User, company_id: UUID | None) -> UUID:
    """Return the company whose conversation a request means. A customer may omit `company_id`."""
    if company_id is None and user.role != Role.CUSTOMER:
        raise InvalidFieldError("companyId", "Choose a company.")
    return get_company_ids(user=user, company_id=company_id)[0]


def get_role_by_member_id(*, company_id: UUID) -> dict[UUID, str]:
    return dict(list_company_members(company_ids=[company_id]).values_list("id", "role"))


def coalesce_to_zero(*field_names: str) -> Case:
    # Under row security, PostgreSQL uses CASE as an index condition, but not COALESCE.
    cases = [When(Q((f"{name}__isnull", False)), then=name) for name in field_names]
    return Case(*cases, default=0, output_field=IntegerField())


@cache
def build_state_rows(role: str) -> QuerySet[Any, Any]:
    """Return the sequence numbers of each company, which are 0 before any message."""
    own_role_field = READ_FIELD_BY_ROLE[role]
    counterpart_field = next(
        field for field in READ_FIELD_BY_ROLE.values() if field != own_role_field
    )
    is_own_position = Q(read_positions__user_id=CURRENT_USER_ID)
    companies = Company.objects.annotate(
        own_position=FilteredRelation("read_positions", condition=is_own_position)
    )
    return companies.values(
        company_id=F("id"),
        last_sequence_number=coalesce_to_zero("conversation__last_sequence_number"),
        read_sequence_number=coalesce_to_zero(
            "own_position__sequence_number", f"conversation__{own_role_field}"
        ),
        counterpart_read_sequence_number=coalesce_to_zero(f"conversation__{counterpart_field}"),
    )


@cache
def build_unread_count_rows(role: str) -> QuerySet[Any, Any]:
    unread_messages = ChatMessage.objects.filter(
        company_id=OuterRef("id"), sequence_number__gt=OuterRef("read_sequence_number")
    ).exclude(author_id=CURRENT_USER_ID)
    # Func, unlike Count, adds no GROUP BY, so the subquery returns one number.
    row_count = Func("sequence_number", function="COUNT", output_field=IntegerField())
    conversations: QuerySet[Any, Any] = build_state_rows(role).annotate(
        unread_count=unread_messages.values(row_count=row_count)
    )
    return conversations


def list_conversation_states(*, user: User) -> QuerySet[Any, Any]:
    return build_state_rows(user.role).filter(id__in=user.visible_company_ids)


def get_conversation_state(*, user: User, company_id: UUID) -> ConversationRow:
    return dict(list_conversation_states(user=user).get(id=company_id))


def list_unread_counts(*, user: User) -> QuerySet[Any, Any]:
    return build_unread_count_rows(user.role).filter(id__in=user.visible_company_ids)


def count_unread_messages(*, user: User) -> int:
    return sum(list_unread_counts(user=user).values_list("unread_count", flat=True))


def list_conversations(*, user: User) -> list[ConversationRow]:
    """Return a row per visible company: newest message first, then those without one by name."""
    last_message = ChatMessage.objects.filter(
        company_id=OuterRef("id"), sequence_number=OuterRef("last_sequence_number")
    )
    conversations = (
        list_unread_counts(user=user)
        .order_by("name")
        .annotate(
            company_name=F("name"),
            counterpart_name=Coalesce("manager__name", "name")
            if user.role == Role.CUSTOMER
            else F("name"),
            last_message_id=last_message.values("id"),
        )
    )
    row_by_company_id = {row["company_id"]: {**row, "last_message": None} for row in conversations}
    message_ids = [row["last_message_id"] for row in conversations if row["last_message_id"]]
    messages = load_attachments(MESSAGE_ROWS.filter(id__in=message_ids).order_by("-at"))
    active_rows = [
        {**row_by_company_id.pop(message["company_id"]), "last_message": message}
        for message in messages
    ]
    return [*active_rows, *row_by_company_id.values()]


def filter_messages(*, user: User, company_id: UUID) -> QuerySet[ChatMessage]:
    return ChatMessage.objects.filter(
        company_id__in=get_company_ids(user=user, company_id=company_id)
    )


def list_messages(*, user: User, company_id: UUID, since: int | None) -> QuerySet[Any, MessageRow]:
    """Return the messages after `since`, oldest first, or without it all, newest first."""
    rows = MESSAGE_ROWS.filter(company_id__in=get_company_ids(user=user, company_id=company_id))
    if since is None:
        return rows.order_by("-sequence_number")
    return rows.filter(sequence_number__gt=since).order_by("sequence_number")


def get_message_row(*, user: User, company_id: UUID, message_id: UUID) -> MessageRow:
    rows = list_messages(user=user, company_id=company_id, since=None)
    return load_attachments(rows.filter(id=message_id))[0]
