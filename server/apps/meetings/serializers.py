from rest_framework import serializers

from apps.accounts.serializers import AuthorSerializer, CompanySummarySerializer
from apps.common.serializers import (
    BoundedDateTimeField,
    ClientIdField,
    OptionalCharField,
    Serializer,
)
from apps.meetings.ics import build_ics
from apps.meetings.models import Meeting


class MeetingQuerySerializer(Serializer):
    companyId = serializers.UUIDField(source="company_id", required=False)


class MeetingUpdateSerializer(Serializer):
    title = serializers.CharField(max_length=120)
    startAt = BoundedDateTimeField(source="start_at")
    endAt = BoundedDateTimeField(source="end_at")
    location = OptionalCharField(max_length=300)


class MeetingCreateSerializer(MeetingUpdateSerializer):
    companyId = serializers.UUIDField(source="company_id")
    clientId = ClientIdField(required=False)


class MeetingSerializer(Serializer):
    id = serializers.UUIDField()
    companyId = serializers.UUIDField(source="company_id", required=False)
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
