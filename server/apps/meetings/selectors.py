from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet

from apps.accounts.models import User
from apps.accounts.selectors import get_company_ids
from apps.common.errors import get_or_not_found
from apps.meetings.models import Meeting

MEETINGS = Meeting.objects.select_related("company", "created_by").only(
    "title",
    "start_at",
    "end_at",
    "location",
    "cancelled_at",
    "company__name",
    "created_by__name",
    "created_by__role",
)


def list_visible_meetings(*, user: User, company_id: UUID | None = None) -> QuerySet[Meeting]:
    company_ids = get_company_ids(user=user, company_id=company_id)
    return MEETINGS.filter(company_id__in=company_ids)


def list_meetings(
    *,
    user: User,
    company_id: UUID | None = None,
    ends_after: datetime | None = None,
    starts_before: datetime | None = None,
) -> QuerySet[Meeting]:
    """Return the meetings that are not cancelled, earliest first."""
    meetings = list_visible_meetings(user=user, company_id=company_id).filter(cancelled_at=None)
    if ends_after is not None:
        meetings = meetings.filter(end_at__gt=ends_after)
    if starts_before is not None:
        meetings = meetings.filter(start_at__lt=starts_before)
    return meetings.order_by("start_at", "id")


def get_meeting(*, user: User, meeting_id: UUID) -> Meeting:
    """Return a cancelled meeting too, because its notification opens it."""
    return get_or_not_found(list_visible_meetings(user=user), id=meeting_id)
