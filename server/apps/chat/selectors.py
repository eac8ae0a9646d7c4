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
    Sum,
    When,
)
from django.db.models.functions import Coalesce

from apps.accounts.models import Role, User
from apps.accounts.selectors import get_company_ids, list_companies, list_company_members
from apps.attachments.messages import MessageRow, load_messages, select_message_rows
from apps.chat.models import READ_FIELD_BY_ROLE, ChatMessage
from apps.common.errors import InvalidFieldError

ConversationRow = dict[str, Any]


def get_counterpart_role(user: User) -> Role:
    return Role.MANAGER if user.role == Role.CUSTOMER else Role.CUSTOMER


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


def list_conversation_states(*, user: User) -> QuerySet[Any, Any]:
    """Return the sequence numbers of each visible company, which are 0 before any message."""
    own_role_field = READ_FIELD_BY_ROLE[user.role]
    counterpart_field = READ_FIELD_BY_ROLE[get_counterpart_role(user)]
    companies = list_companies(user=user).annotate(
        own_position=FilteredRelation("read_positions", condition=Q(read_positions__user=user))
    )
    return companies.values(
        company_id=F("id"),
        last_sequence_number=coalesce_to_zero("conversation__last_sequence_number"),
        read_sequence_number=coalesce_to_zero(
            "own_position__sequence_number", f"conversation__{own_role_field}"
        ),
        counterpart_read_sequence_number=coalesce_to_zero(f"conversation__{counterpart_field}"),
    )


def get_conversation_state(*, user: User, company_id: UUID) -> ConversationRow:
    return dict(list_conversation_states(user=user).get(id=company_id))


def list_unread_counts(*, user: User) -> QuerySet[Any, Any]:
    unread_messages = ChatMessage.objects.filter(
        company_id=OuterRef("id"), sequence_number__gt=OuterRef("read_sequence_number")
    ).exclude(author=user)
    # Func, unlike Count, adds no GROUP BY, so the subquery returns one number.
    row_count = Func("sequence_number", function="COUNT", output_field=IntegerField())
    conversations: QuerySet[Any, Any] = list_conversation_states(user=user).annotate(
        unread_count=unread_messages.values(row_count=row_count)
    )
    return conversations


def count_unread_messages(*, user: User) -> int:
    totals = list_unread_counts(user=user).aggregate(total=Sum("unread_count", default=0))
    return int(totals["total"])


def list_conversations(*, user: User) -> list[ConversationRow]:
    """Return a row per visible company: newest message first, then those without one by name."""
    last_message = ChatMessage.objects.filter(
        company_id=OuterRef("id"), sequence_number=OuterRef("last_sequence_number")
    )
    conversations = list_unread_counts(user=user).annotate(
        company_name=F("name"),
        counterpart_name=Coalesce("manager__name", "name")
        if user.role == Role.CUSTOMER
        else F("name"),
        last_message_id=last_message.values("id"),
    )
    row_by_company_id = {row["company_id"]: {**row, "last_message": None} for row in conversations}
    message_ids = [row["last_message_id"] for row in conversations if row["last_message_id"]]
    messages = load_messages(ChatMessage.objects.filter(id__in=message_ids).order_by("-at"))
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
    rows = select_message_rows(filter_messages(user=user, company_id=company_id))
    if since is None:
        return rows.order_by("-sequence_number")
    return rows.filter(sequence_number__gt=since).order_by("sequence_number")


def get_message_row(*, user: User, company_id: UUID, message_id: UUID) -> MessageRow:
    return load_messages(filter_messages(user=user, company_id=company_id).filter(id=message_id))[0]
