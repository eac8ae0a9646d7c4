from rest_framework import serializers

from apps.attachments.messages import MessageSerializer
from apps.common.serializers import Serializer


class ChatTargetSerializer(Serializer):
    companyId = serializers.UUIDField(
        source="company_id", required=False, help_text="Required for a manager."
    )


class ChatQuerySerializer(ChatTargetSerializer):
    since = serializers.IntegerField(min_value=0, required=False, help_text="A sequence number.")
    cursor = serializers.CharField(required=False)


class ChatMessageSerializer(MessageSerializer):
    companyId = serializers.UUIDField(source="company_id")
    sequenceNumber = serializers.IntegerField(source="sequence_number")


class ConversationStateSerializer(Serializer):
    companyId = serializers.UUIDField(source="company_id")
    lastSequenceNumber = serializers.IntegerField(source="last_sequence_number")
    readSequenceNumber = serializers.IntegerField(
        source="read_sequence_number", help_text="How far this user has read."
    )
    counterpartReadSequenceNumber = serializers.IntegerField(
        source="counterpart_read_sequence_number",
        help_text="How far anyone of the other role has read.",
    )


class ChatPageSerializer(ConversationStateSerializer):
    results = ChatMessageSerializer(many=True)
    nextCursor = serializers.CharField(source="next_cursor", allow_null=True)


class ConversationSerializer(ConversationStateSerializer):
    companyName = serializers.CharField(source="company_name")
    counterpartName = serializers.CharField(
        source="counterpart_name", help_text="The manager for a customer, else the company."
    )
    lastMessage = ChatMessageSerializer(source="last_message", allow_null=True)
    unreadCount = serializers.IntegerField(source="unread_count")


class ConversationListSerializer(Serializer):
    results = ConversationSerializer(many=True)
    nextCursor = serializers.CharField(source="next_cursor", allow_null=True)
