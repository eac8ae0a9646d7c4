from typing import Any

from channels.generic.websocket import AsyncWebsocketConsumer
from django.urls import path, re_path

from apps.chat.consumers import ChatConsumer
from apps.notifications.consumers import PushConsumer


class UnknownPathConsumer(AsyncWebsocketConsumer):
    async def connect(self) -> None:
        await self.close()


socket_urlpatterns: list[Any] = [
    path("chat", ChatConsumer.as_asgi()),  # type: ignore[arg-type]
    path("push", PushConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]
