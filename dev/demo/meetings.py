from datetime import timedelta

from django.utils import timezone

from apps.accounts.models import Company
from apps.meetings.services import create_meeting
from dev.demo.accounts import DemoAccounts


def schedule_meeting(
    company: Company, title: str, location: str, *, in_days: int, hour: int, minutes: int
) -> None:
    if company.manager is None:
        raise ValueError(f"company {company.name} has no manager")
    day = timezone.now() + timedelta(days=in_days)
    start_at = day.replace(hour=hour, minute=0, second=0, microsecond=0)
    create_meeting(
        actor=company.manager,
        company=company,
        title=title,
        start_at=start_at,
        end_at=start_at + timedelta(minutes=minutes),
        location=location,
    )


def create_meetings(accounts: DemoAccounts) -> None:
    bakery = accounts.bakery
    schedule_meeting(bakery, "Annual supply plan", "Video call", in_days=-6, hour=9, minutes=90)
    schedule_meeting(
        bakery, "Quarterly quality review", "Video call", in_days=1, hour=10, minutes=60
    )
    schedule_meeting(
        bakery, "Filling trial follow-up", "Busan plant", in_days=4, hour=14, minutes=45
    )
    schedule_meeting(
        bakery, "Clean-label workshop", "Millrace application lab", in_days=11, hour=9, minutes=180
    )
    schedule_meeting(
        accounts.dairy,
        "Yogurt texture trial",
        "Northfield pilot line",
        in_days=2,
        hour=13,
        minutes=120,
    )
    schedule_meeting(
        accounts.drinks, "Sugar reduction kickoff", "Video call", in_days=8, hour=11, minutes=60
    )
    schedule_meeting(
        accounts.confectioner,
        "Supplier audit",
        "Millrace head office",
        in_days=3,
        hour=8,
        minutes=240,
    )
