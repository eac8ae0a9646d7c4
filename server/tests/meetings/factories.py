from datetime import timedelta
from uuid import uuid4

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from apps.meetings.models import Meeting
from tests.accounts.factories import CompanyFactory


class MeetingFactory(DjangoModelFactory):
    class Meta:
        model = Meeting

    company = factory.SubFactory(CompanyFactory)
    created_by = factory.SelfAttribute("company.manager")
    client_id = factory.LazyFunction(uuid4)
    title = "Quality review"
    start_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    end_at = factory.LazyAttribute(lambda meeting: meeting.start_at + timedelta(hours=1))


def build_meeting_body(company, **overrides):
    return {
        "companyId": company.id,
        "title": "Quality review",
        "startAt": "2027-01-11T10:00:00Z",
        "endAt": "2027-01-11T11:00:00Z",
        **overrides,
    }
