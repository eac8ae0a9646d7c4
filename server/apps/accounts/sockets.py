"""Addresses a user's open sockets through the channel layer."""

from collections.abc import Iterable
from typing import Any, Literal
from uuid import UUID

from channels.layers import BaseChannelLayer, get_channel_layer

from apps.common.json import encode_json

SocketName = Literal["push", "chat"]
Frame = dict[str, Any]


def get_group_name(socket_name: SocketName, user_id: UUID | str) -> str:
    return f"{socket_name}.{user_id}"


def get_default_layer() -> BaseChannelLayer:
    channel_layer = get_channel_layer()
    assert channel_layer is not None  # noqa: S101
    return channel_layer


async def check_channel_layer() -> None:
    """Send to a group without members. Raises while Redis is unavailable."""
    await get_default_layer().group_send("health", {"type": "check"})


async def send_frame_to_users(
    socket_name: SocketName, user_ids: Iterable[UUID | str], frame: Frame
) -> None:
    """Send `frame` to each open socket of `user_ids`. Raises while Redis is unavailable."""
    channel_layer = get_default_layer()
    event = {"type": "deliver_frame", "frame_json": encode_json(frame)}
    for user_id in user_ids:
        await channel_layer.group_send(get_group_name(socket_name, user_id), event)
