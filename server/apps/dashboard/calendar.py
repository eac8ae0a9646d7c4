"""Merges meetings and expected deliveries into one list of calendar events."""

from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from typing import Any

from django.db.models import Exists, F, OuterRef, Q, QuerySet

from apps.accounts.models import User
from apps.meetings.models import Meeting
from apps.meetings.selectors import list_meetings
from apps.orders.models import OPEN_STATUSES, Order, OrderStatus, Shipment

UPCOMING_EVENT_COUNT = 5
MAX_UTC_OFFSET = timedelta(hours=14)

Delivery = dict[str, Any]
CalendarEvent = Meeting | Delivery

# Built once. Each use adds the filter on the user's companies.
SHIPMENT_DELIVERIES: QuerySet[Shipment, Any] = (
    Shipment.objects.filter(voided_at=None)
    .exclude(order__status=OrderStatus.CANCELLED)
    .order_by("eta", "id")
    .values(
        "id",
        "eta",
        "delivered_at",
        "order_id",
        order_number=F("order__number"),
        company_name=F("company__name"),
        destination=F("destination_name"),
        first_product_name=F("order__first_product_name"),
        line_count=F("order__line_count"),
    )
)
# An order stands for its own delivery when none of its shipments has an ETA.
ORDER_DELIVERIES: QuerySet[Order, Any] = (
    Order.objects.exclude(status=OrderStatus.CANCELLED)
    .exclude(
        Exists(Shipment.objects.filter(order=OuterRef("id"), voided_at=None, eta__isnull=False))
    )
    .order_by("eta", "id")
    .values(
        "id",
        "eta",
        "delivered_at",
        "first_product_name",
        "line_count",
        order_id=F("id"),
        order_number=F("number"),
        company_name=F("company__name"),
        destination=F("ship_to"),
    )
)


def sort_events(events: list[CalendarEvent], time_zone: tzinfo) -> list[CalendarEvent]:
    """Sort by start. A delivery has no time, so it comes first on its day in `time_zone`."""

    def get_start(event: CalendarEvent) -> datetime:
        if isinstance(event, Meeting):
            return event.start_at
        return datetime.combine(event["eta"], time.min, time_zone)

    return sorted(events, key=get_start)


def list_calendar_events(*, user: User, from_date: date, to_date: date) -> list[CalendarEvent]:
    """Return the events of the dates, with each meeting that touches them in any time zone."""
    meetings = list_meetings(
        user=user,
        ends_after=datetime.combine(from_date, time.min, UTC) - MAX_UTC_OFFSET,
        starts_before=datetime.combine(to_date, time.max, UTC) + MAX_UTC_OFFSET,
    )
    is_in_period = Q(company_id__in=user.visible_company_ids, eta__range=(from_date, to_date))
    shipments = SHIPMENT_DELIVERIES.filter(is_in_period)
    orders = ORDER_DELIVERIES.filter(is_in_period)
    return sort_events([*shipments, *orders, *meetings], UTC)


def list_upcoming_events(*, user: User, utc_offset_minutes: int) -> list[CalendarEvent]:
    time_zone = timezone(timedelta(minutes=utc_offset_minutes))
    now = datetime.now(time_zone)
    is_upcoming = Q(company_id__in=user.visible_company_ids, eta__gte=now.date())
    shipments = SHIPMENT_DELIVERIES.filter(is_upcoming, delivered_at=None)
    orders = ORDER_DELIVERIES.filter(is_upcoming, status__in=OPEN_STATUSES)
    meetings = list_meetings(user=user, ends_after=now)
    events: list[CalendarEvent] = [
        *shipments[:UPCOMING_EVENT_COUNT],
        *orders[:UPCOMING_EVENT_COUNT],
        *meetings[:UPCOMING_EVENT_COUNT],
    ]
    return sort_events(events, time_zone)[:UPCOMING_EVENT_COUNT]
