"""Frames of the `/chat` socket, in both directions."""

from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from apps.accounts.serializers import AuthorSerializer
from apps.attachments.messages import AttachmentIdsField, MessageBodyField
from apps.chat.serializers import (
    ChatMessageSerializer,
    ChatTargetSerializer,
    ConversationStateSerializer,
)
from apps.common.openapi import register_frame_schema
from apps.common.serializers import ClientIdField, ConstantField, ErrorFrameSerializer, Serializer


class ClientFrameTypeField(ConstantField):
    """Writable, so that request schemas list it. It selects the handler and yields no value."""

    def __init__(self, value: str) -> None:
        super().__init__(value)
        self.read_only = False
        self.required = True

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        return {}


class MessageClientFrameSerializer(ChatTargetSerializer):
    type = ClientFrameTypeField("message")
    clientId = ClientIdField()
    body = MessageBodyField(required=False, allow_blank=True)
    attachments = AttachmentIdsField()


class TypingClientFrameSerializer(ChatTargetSerializer):
    type = ClientFrameTypeField("typing")


class ReadClientFrameSerializer(ChatTargetSerializer):
    type = ClientFrameTypeField("read")
    sequenceNumber = serializers.IntegerField(
        source="sequence_number",
        min_value=0,
        required=False,
        help_text="The last message on screen. Defaults to the newest one.",
    )


class PingClientFrameSerializer(Serializer):
    type = ClientFrameTypeField("ping")


class ChatMessageFrameSerializer(ChatMessageSerializer):
    type = ConstantField("message")


class ChatAckFrameSerializer(Serializer):
    type = ConstantField("ack")
    id = serializers.UUIDField()
    clientId = serializers.CharField(source="client_id")
    companyId = serializers.UUIDField(source="company_id")
    sequenceNumber = serializers.IntegerField(source="sequence_number")
    at = serializers.DateTimeField()


class ChatTypingFrameSerializer(Serializer):
    type = ConstantField("typing")
    companyId = serializers.UUIDField(source="company_id")
    user = AuthorSerializer()


class ChatReadFrameSerializer(Serializer):
    type = ConstantField("read")
    companyId = serializers.UUIDField(source="company_id")
    user = AuthorSerializer()
    sequenceNumber = serializers.IntegerField(source="sequence_number")


class ChatPongFrameSerializer(Serializer):
    type = ConstantField("pong")
    conversations = ConversationStateSerializer(many=True)


register_frame_schema(
    PolymorphicProxySerializer(
        component_name="ChatClientFrame",
        serializers=[
            MessageClientFrameSerializer,
            TypingClientFrameSerializer,
            ReadClientFrameSerializer,
            PingClientFrameSerializer,
        ],
        resource_type_field_name=None,
    ),
    "request",
)
register_frame_schema(
    PolymorphicProxySerializer(
        component_name="ChatFrame",
        serializers=[
            ChatMessageFrameSerializer,
            ChatAckFrameSerializer,
            ChatTypingFrameSerializer,
            ChatReadFrameSerializer,
            ChatPongFrameSerializer,
            ErrorFrameSerializer,
        ],
        resource_type_field_name=None,
    ),
    "response",
)
