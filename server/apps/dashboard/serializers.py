from datetime import date
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from apps.common.serializers import ConstantField, Serializer
from apps.dashboard.calendar import CalendarEvent
from apps.meetings.models import Meeting
from apps.meetings.serializers import MeetingSerializer
from apps.orders.serializers.events import OrderEventSerializer

MAX_CALENDAR_DAYS = 100
EARLIEST_DATE, LATEST_DATE = date(1900, 1, 1), date(2999, 12, 31)


class CalendarQuerySerializer(Serializer):
    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            "from": serializers.DateField(source="from_date"),
            "to": serializers.DateField(source="to_date"),
        }

    def validate(self, attrs: dict[str, date]) -> dict[str, date]:
        from_date, to_date = attrs["from_date"], attrs["to_date"]
        is_ordered = EARLIEST_DATE <= from_date <= to_date <= LATEST_DATE
        if not is_ordered or (to_date - from_date).days >= MAX_CALENDAR_DAYS:
            message = f"Choose a period of 1 to {MAX_CALENDAR_DAYS} days."
            raise serializers.ValidationError({"to": message})
        return attrs


class DashboardQuerySerializer(Serializer):
    utcOffsetMinutes = serializers.IntegerField(
        source="utc_offset_minutes",
        min_value=-12 * 60,
        max_value=14 * 60,
        default=0,
        help_text="The phone's offset from UTC, which decides the date of today.",
    )


class MeetingEventSerializer(MeetingSerializer):
    type = ConstantField("meeting")


class DeliveryEventSerializer(Serializer):
    type = ConstantField("delivery")
    id = serializers.UUIDField(help_text="The shipment's id, or else the order's.")
    date = serializers.DateField(source="eta")
    deliveredAt = serializers.DateTimeField(source="delivered_at", allow_null=True)
    orderId = serializers.UUIDField(source="order_id")
    orderNumber = serializers.CharField(source="order_number")
    companyName = serializers.CharField(source="company_name")
    destination = serializers.CharField()
    firstProductName = serializers.CharField(source="first_product_name")
    lineCount = serializers.IntegerField(source="line_count")


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="CalendarEvent",
        serializers=[MeetingEventSerializer, DeliveryEventSerializer],
        resource_type_field_name=None,
    )
)
class CalendarEventField(serializers.Field[CalendarEvent, Any, dict[str, Any], Any]):
    def __init__(self) -> None:
        super().__init__()
        self.meeting_serializer = MeetingEventSerializer()
        self.delivery_serializer = DeliveryEventSerializer()

    def to_representation(self, value: CalendarEvent) -> dict[str, Any]:
        if isinstance(value, Meeting):
            return self.meeting_serializer.to_representation(value)
        return self.delivery_serializer.to_representation(value)


class CalendarSerializer(Serializer):
    results = serializers.ListField(child=CalendarEventField())


class DashboardSerializer(Serializer):
    openOrderCount = serializers.IntegerField(source="open_order_count")
    inTransitCount = serializers.IntegerField(source="in_transit_count")
    openInquiryCount = serializers.IntegerField(source="open_inquiry_count")
    unreadChatCount = serializers.IntegerField(source="unread_chat_count")
    upcomingEvents = serializers.ListField(source="upcoming_events", child=CalendarEventField())
    latestChanges = OrderEventSerializer(source="latest_changes", many=True)
