from rest_framework import serializers

from apps.common.serializers import Serializer


class DeletionRequestSerializer(Serializer):
    id = serializers.UUIDField()
    createdAt = serializers.DateTimeField(source="created_at")
