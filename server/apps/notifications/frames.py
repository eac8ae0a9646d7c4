"""Frames that the server sends on the `/push` socket."""

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from apps.accounts.changes import Resource
from apps.common.openapi import register_frame_schema
from apps.common.serializers import ConstantField, ErrorFrameSerializer, Serializer
from apps.notifications.serializers import NotificationSerializer


class ChangeFrameSerializer(Serializer):
    type = ConstantField("change")
    resource = serializers.ChoiceField(Resource.choices)
    resourceId = serializers.UUIDField()


class NotificationFrameSerializer(Serializer):
    type = ConstantField("notification")
    notification = NotificationSerializer(source="*")


class PushPongFrameSerializer(Serializer):
    type = ConstantField("pong")
    pendingNotificationId = serializers.UUIDField(source="notification_id", allow_null=True)


register_frame_schema(
    PolymorphicProxySerializer(
        component_name="PushFrame",
        serializers=[
            ChangeFrameSerializer,
            NotificationFrameSerializer,
            PushPongFrameSerializer,
            ErrorFrameSerializer,
        ],
        resource_type_field_name=None,
    ),
    "response",
)
