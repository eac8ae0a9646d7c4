from rest_framework import serializers

from apps.accounts.serializers import AuthorSerializer, CompanySummarySerializer
from apps.common.serializers import ClientIdField, Serializer
from apps.meetings.ics import build_ics
from apps.meetings.models import Meeting


class MeetingQuerySerializer(Serializer):
    companyId = serializers.UUIDField(source="company_id", required=False)


class MeetingUpdateSerializer(Serializer):
    title = serializers.CharField(max_length=120)
    startAt = serializers.DateTimeField(source="start_at")
    endAt = serializers.DateTimeField(source="end_at")
    location = serializers.CharField(max_length=300, allow_blank=True, required=False)


class MeetingCreateSerializer(MeetingUpdateSerializer):
    companyId = serializers.UUIDField(source="company_id")
    clientId = ClientIdField(required=False)


class MeetingSerializer(Serializer):
    id = serializers.UUIDField()
    company = CompanySummarySerializer()
    title = serializers.CharField()
    startAt = serializers.DateTimeField(source="start_at")
    endAt = serializers.DateTimeField(source="end_at")
    location = serializers.CharField()
    cancelledAt = serializers.DateTimeField(source="cancelled_at", allow_null=True)
    createdBy = AuthorSerializer(source="created_by")


class MeetingDetailSerializer(MeetingSerializer):
    ics = serializers.SerializerMethodField(help_text="The meeting as an iCalendar file.")

    def get_ics(self, meeting: Meeting) -> str:
        return build_ics(meeting)
