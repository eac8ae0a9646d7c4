from datetime import datetime, timedelta
from uuid import uuid4

from django.db import transaction
from django.db.models import OuterRef, Subquery
from django.utils import timezone

from apps.accounts.changes import Resource, publish_company_change
from apps.accounts.models import Company, User
from apps.common.errors import ConflictError, InvalidFieldError
from apps.common.idempotency import get_or_create_by_client_id
from apps.meetings.models import Meeting
from apps.notifications.services import Alert, notify_customers

MAX_DURATION = timedelta(days=31)


@transaction.atomic
def create_meeting(
    *,
    actor: User,
    company: Company,
    title: str,
    start_at: datetime,
    end_at: datetime,
    location: str = "",
    client_id: str | None = None,
) -> Meeting:
    validate_period(start_at=start_at, end_at=end_at)
    meeting, is_created = get_or_create_by_client_id(
        Meeting.objects.filter(company=company),
        created_by=actor,
        client_id=client_id or str(uuid4()),
        values={
            "company": company,
            "title": title,
            "start_at": start_at,
            "end_at": end_at,
            "location": location,
        },
    )
    if is_created:
        announce_meeting(meeting, alert_title="New meeting")
    return meeting


@transaction.atomic
def update_meeting(
    *,
    meeting: Meeting,
    title: str | None = None,
    start_at: datetime | None = None,
    end_at: datetime | None = None,
    location: str | None = None,
) -> None:
    """Change the fields that are not None. Only a new time or location alerts the customers."""
    lock_meeting(meeting)
    if meeting.cancelled_at is not None:
        raise ConflictError("meeting_cancelled", "This meeting was cancelled.")

    previous_schedule = (meeting.start_at, meeting.end_at, meeting.location)
    meeting.title = title or meeting.title
    meeting.start_at = start_at or meeting.start_at
    meeting.end_at = end_at or meeting.end_at
    meeting.location = meeting.location if location is None else location
    validate_period(start_at=meeting.start_at, end_at=meeting.end_at)
    meeting.save()

    has_moved = (meeting.start_at, meeting.end_at, meeting.location) != previous_schedule
    announce_meeting(meeting, alert_title="Meeting moved" if has_moved else None)


@transaction.atomic
def cancel_meeting(*, meeting: Meeting) -> None:
    lock_meeting(meeting)
    if meeting.cancelled_at is None:
        meeting.cancelled_at = timezone.now()
        meeting.save(update_fields=["cancelled_at"])
        announce_meeting(meeting, alert_title="Meeting cancelled")


def transfer_meetings(*, user: User) -> None:
    """Make each company's manager the creator of the meetings that `user` created for it."""
    manager_id = Company.objects.filter(id=OuterRef("company_id")).values("manager_id")
    Meeting.objects.filter(created_by=user).update(created_by=Subquery(manager_id))


def lock_meeting(meeting: Meeting) -> None:
    meeting.refresh_from_db(from_queryset=Meeting.objects.select_for_update())


def validate_period(*, start_at: datetime, end_at: datetime) -> None:
    if end_at <= start_at:
        raise InvalidFieldError("endAt", "The meeting must end after it starts.")
    if end_at - start_at > MAX_DURATION:
        raise InvalidFieldError("endAt", f"A meeting can last at most {MAX_DURATION.days} days.")


def announce_meeting(meeting: Meeting, *, alert_title: str | None) -> None:
    publish_company_change(
        company_id=meeting.company_id, resource=Resource.MEETING, resource_id=meeting.id
    )
    if alert_title is not None:
        # The text names no time, because the server does not know the reader's time zone.
        notify_customers(
            Alert(
                company_id=meeting.company_id,
                resource=Resource.MEETING,
                resource_id=meeting.id,
                title=alert_title,
                body=meeting.title,
            )
        )
