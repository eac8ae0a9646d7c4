"""Handles each type of client frame in the sender's transaction, and names the frames to send."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import Role, User
from apps.accounts.sockets import Frame
from apps.chat import frames, selectors, services
from apps.common.errors import ApplicationError, ForbiddenError
from apps.common.json import validate_nesting
from apps.common.rate_limit import enforce_rate_limit


@dataclass(frozen=True)
class Broadcast:
    frame: Frame
    user_ids: Collection[UUID]


@dataclass(frozen=True)
class HandlerResult:
    reply: Frame | None = None
    broadcast: Broadcast | None = None


def handle_message(user: User, frame: Frame) -> HandlerResult:
    values = frames.MessageClientFrameSerializer.parse(frame)
    message, is_created = services.send_message(user=user, **values)
    ack = frames.ChatAckFrameSerializer(message).data
    if not is_created:
        return HandlerResult(reply=ack)
    row = selectors.get_message_row(user=user, company_id=message.company_id, message_id=message.id)
    member_ids = selectors.get_role_by_member_id(company_id=message.company_id).keys()
    return HandlerResult(ack, Broadcast(frames.ChatMessageFrameSerializer(row).data, member_ids))


def handle_typing(user: User, frame: Frame) -> HandlerResult:
    values = frames.TypingClientFrameSerializer.parse(frame)
    company_id = selectors.resolve_company_id(user=user, company_id=values.get("company_id"))
    typing = frames.ChatTypingFrameSerializer({"company_id": company_id, "user": user}).data
    member_ids = selectors.get_role_by_member_id(company_id=company_id).keys()
    return HandlerResult(broadcast=Broadcast(typing, member_ids - {user.id}))


def handle_read(user: User, frame: Frame) -> HandlerResult:
    position = services.mark_read(user=user, **frames.ReadClientFrameSerializer.parse(frame))
    if position is None:
        return HandlerResult()
    member_ids = selectors.get_role_by_member_id(company_id=position.company_id).keys()
    return HandlerResult(
        broadcast=Broadcast(frames.ChatReadFrameSerializer(position).data, member_ids)
    )


def handle_ping(user: User, frame: Frame) -> HandlerResult:
    """Report each conversation's sequence numbers, so that the app detects a lost frame."""
    states = selectors.list_conversation_states(user=user)
    return HandlerResult(reply=frames.ChatPongFrameSerializer({"conversations": states}).data)


HANDLER_BY_TYPE: dict[str, Callable[[User, Frame], HandlerResult]] = {
    "message": handle_message,
    "typing": handle_typing,
    "read": handle_read,
    "ping": handle_ping,
}


def handle_client_frame(user: User, frame: Frame) -> HandlerResult:
    enforce_rate_limit(f"chat:{user.sign_in_id}")
    validate_nesting(frame)
    if user.role not in (Role.CUSTOMER, Role.MANAGER):
        raise ForbiddenError
    handler = HANDLER_BY_TYPE.get(str(frame.get("type")))
    if handler is None:
        raise ApplicationError(
            "invalid_frame", f"A frame's type must be one of: {', '.join(HANDLER_BY_TYPE)}."
        )
    return handler(user, frame)
