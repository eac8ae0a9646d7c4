from rest_framework import serializers

from apps.accounts.changes import Resource
from apps.common.serializers import Serializer


class NotificationSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    resource = serializers.ChoiceField(Resource.choices)
    resourceId = serializers.UUIDField(source="resource_id")
    createdAt = serializers.DateTimeField(source="created_at")


class AcknowledgementSerializer(Serializer):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=500)
