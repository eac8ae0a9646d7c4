import asyncio
import logging
from collections.abc import Callable
from typing import Any, ClassVar, TypeVar
from urllib.parse import parse_qs
from uuid import UUID

import orjson
from channels.db import database_sync_to_async
from channels.exceptions import StopConsumer
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import InterfaceError, OperationalError
from redis import RedisError
from rest_framework.exceptions import ValidationError
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import User
from apps.accounts.scope import SessionExpiredError, user_scope
from apps.accounts.sockets import Frame, SocketName, check_channel_layer, get_group_name
from apps.accounts.tokens import decode_token
from apps.common.errors import ApplicationError
from apps.common.exception_handlers import build_error_body, convert_validation_error
from apps.common.json import encode_json
from apps.common.limits import MAX_FRAME_BYTES

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

CLOSE_UNAUTHORIZED = 4401
CLOSE_UNAVAILABLE = 4503
CHANNEL_LAYER_TIMEOUT_SECONDS = 10


def parse_frame(text: str | None) -> Frame:
    if text is not None and len(text.encode()) > MAX_FRAME_BYTES:
        raise ApplicationError("frame_too_large", "This message is too large to send.")
    try:
        frame = orjson.loads(text or "")
    except orjson.JSONDecodeError:
        frame = None
    if not isinstance(frame, dict):
        raise ApplicationError("invalid_frame", "A frame must be a JSON object, sent as text.")
    return frame


class UserConsumer(AsyncWebsocketConsumer):
    """A socket of one sign-in, which is checked again for every frame in either direction."""

    socket_name: ClassVar[SocketName]
    sign_in_id: UUID | None = None

    async def handle_frame(self, frame: Frame) -> None:
        """Act on a frame from the app. An ApplicationError becomes an error frame."""
        raise NotImplementedError

    def can_receive(self, user: User, frame: Frame) -> bool:
        """Whether `user`, as stored now, may get `frame`. Runs in the user's scope."""
        raise NotImplementedError

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            # Channels subscribes before `connect` runs, and leaks a queue when that fails.
            async with asyncio.timeout(CHANNEL_LAYER_TIMEOUT_SECONDS):
                await check_channel_layer()
        except (RedisError, TimeoutError) as error:
            logger.error("Channel layer unavailable: %s", type(error).__name__)
            await receive()
            await send({"type": "websocket.accept"})
            await send({"type": "websocket.close", "code": CLOSE_UNAVAILABLE})
        else:
            await super().__call__(scope, receive, send)

    async def websocket_disconnect(self, message: Any) -> None:
        try:
            await super().websocket_disconnect(message)
        except RedisError:
            # The channel has left its group in this process before Redis is told.
            raise StopConsumer from None

    async def dispatch(self, message: dict[str, Any]) -> None:
        try:
            await super().dispatch(message)
        except SessionExpiredError:
            await self.close_with_code(CLOSE_UNAUTHORIZED)
        except (OperationalError, InterfaceError, RedisError) as error:
            # The app reconnects and catches up, so the frame is not lost.
            logger.error("Database or Redis unavailable: %s", type(error).__name__)
            await self.close_with_code(CLOSE_UNAVAILABLE)

    async def connect(self) -> None:
        query = parse_qs(self.scope["query_string"].decode("latin-1"))
        try:
            self.sign_in_id = decode_token(AccessToken, query.get("token", [""])[0]).sign_in_id
            user_id = await self.run_as_user(lambda user: user.id)
            group_name = get_group_name(self.socket_name, user_id)
            self.groups = [group_name]
            await self.channel_layer.group_add(group_name, self.channel_name)
        finally:
            # Only an accepted socket can carry a close code.
            await self.accept()

    async def close_with_code(self, code: int) -> None:
        self.sign_in_id = None
        await self.close(code=code)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.sign_in_id is None:
            return
        frame: Frame = {}
        try:
            frame = parse_frame(text_data)
            await self.handle_frame(frame)
        except SessionExpiredError:
            raise
        except ValidationError as error:
            await self.send_error(convert_validation_error(error), frame)
        except ApplicationError as error:
            await self.send_error(error, frame)

    async def deliver_frame(self, event: dict[str, bytes]) -> None:
        frame = orjson.loads(event["frame_json"])
        if self.sign_in_id is None:
            return
        if await self.run_as_user(lambda user: self.can_receive(user, frame)):
            await self.send_frame(frame)

    async def send_frame(self, frame: Frame) -> None:
        await self.send(text_data=encode_json(frame).decode())

    async def send_error(self, error: ApplicationError, refused_frame: Frame) -> None:
        error_frame = {"type": "error", **build_error_body(error)}
        if isinstance(client_id := refused_frame.get("clientId"), str):
            error_frame["clientId"] = client_id
        await self.send_frame(error_frame)

    async def run_as_user(self, function: Callable[[User], ResultT]) -> ResultT:
        """Call `function` in one transaction, which has committed when this returns."""

        def run_in_scope() -> ResultT:
            if self.sign_in_id is None:
                raise SessionExpiredError
            with user_scope(self.sign_in_id) as user:
                return function(user)

        # The default would queue the queries of all sockets on one thread.
        result: ResultT = await database_sync_to_async(run_in_scope, thread_sensitive=False)()
        return result
