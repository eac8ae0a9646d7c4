import asyncio
import logging
from uuid import UUID

from redis.exceptions import RedisError

from apps.accounts.consumers import UserConsumer
from apps.accounts.models import User
from apps.accounts.sockets import Frame, send_frame_to_users
from apps.chat.handlers import Broadcast, handle_client_frame

logger = logging.getLogger(__name__)

BROADCAST_TIMEOUT_SECONDS = 1


async def send_broadcast(broadcast: Broadcast) -> None:
    try:
        async with asyncio.timeout(BROADCAST_TIMEOUT_SECONDS):
            await send_frame_to_users("chat", broadcast.user_ids, broadcast.frame)
    except (RedisError, OSError) as error:
        # The recipients' next pong shows the gap, and they catch up from the database.
        logger.error("Chat broadcast failed: %s", type(error).__name__)


class ChatConsumer(UserConsumer):
    socket_name = "chat"

    async def handle_frame(self, frame: Frame) -> None:
        result = await self.run_as_user(lambda user: handle_client_frame(user, frame))
        try:
            if result.reply:
                await self.send_frame(result.reply)
        finally:
            # A committed message is delivered even if its sender has disconnected.
            if result.broadcast:
                await send_broadcast(result.broadcast)

    def can_receive(self, user: User, frame: Frame) -> bool:
        return UUID(frame["companyId"]) in user.visible_company_ids
