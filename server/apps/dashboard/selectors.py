from dataclasses import dataclass

from django.db.models import Count, Q

from apps.accounts.models import User
from apps.chat.selectors import count_unread_messages
from apps.dashboard.calendar import CalendarEvent, list_upcoming_events
from apps.inquiries.selectors import count_open_inquiries
from apps.orders.models import OPEN_STATUSES, OrderStatus
from apps.orders.rows import Row
from apps.orders.selectors import list_latest_events, list_orders

LATEST_CHANGE_COUNT = 8


@dataclass(frozen=True)
class Dashboard:
    open_order_count: int
    in_transit_count: int
    open_inquiry_count: int
    unread_chat_count: int
    upcoming_events: list[CalendarEvent]
    latest_changes: list[Row]


def get_dashboard(*, user: User, utc_offset_minutes: int) -> Dashboard:
    order_counts = list_orders(user=user, statuses=OPEN_STATUSES).aggregate(
        open_order_count=Count("*"),
        in_transit_count=Count("status", filter=Q(status=OrderStatus.IN_TRANSIT)),
    )
    return Dashboard(
        **order_counts,
        open_inquiry_count=count_open_inquiries(user=user),
        unread_chat_count=count_unread_messages(user=user),
        upcoming_events=list_upcoming_events(user=user, utc_offset_minutes=utc_offset_minutes),
        latest_changes=list_latest_events(user=user, count=LATEST_CHANGE_COUNT),
    )
