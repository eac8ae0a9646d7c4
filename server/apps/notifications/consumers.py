from apps.accounts.consumers import UserConsumer
from apps.accounts.models import User
from apps.accounts.sockets import Frame
from apps.common.errors import ApplicationError
from apps.common.rate_limit import enforce_rate_limit
from apps.notifications.frames import PushPongFrameSerializer
from apps.notifications.selectors import (
    get_pending_notification_id,
    has_registered_device,
    list_unacknowledged_notifications,
)


def build_pong_frame(user: User) -> Frame:
    """Name the newest unacknowledged notification, so that the app detects a lost frame."""
    enforce_rate_limit(f"push:{user.sign_in_id}")
    notification_id = get_pending_notification_id(user=user)
    return PushPongFrameSerializer({"notification_id": notification_id}).data


class PushConsumer(UserConsumer):
    socket_name = "push"

    async def handle_frame(self, frame: Frame) -> None:
        if frame.get("type") != "ping":
            raise ApplicationError("invalid_frame", 'This socket accepts only the type "ping".')
        await self.send_frame(await self.run_as_user(build_pong_frame))

    def can_receive(self, user: User, frame: Frame) -> bool:
        if frame["type"] != "notification":
            return True
        notifications = list_unacknowledged_notifications(user=user)
        is_pending = notifications.filter(id=frame["notification"]["id"]).exists()
        return is_pending and has_registered_device(user=user)
