"""Users' text stays text outside JSON."""

from datetime import timedelta

import pytest
from django.utils import timezone

from apps.notifications.tasks import mail_unacknowledged_notifications
from tests.meetings.factories import MeetingFactory
from tests.notifications.factories import NotificationFactory
from tests.support.files import build_upload


def test_upload_name_cannot_add_a_header(customer_api):
    body = {"file": build_upload(), "name": 'a"\r\nSet-Cookie: b.pdf'}
    attachment = customer_api.post("/attachments", body, format="multipart").json()

    response = customer_api.get(f"/files/attachment/{attachment['id']}")
    response.getvalue()

    assert response["Content-Disposition"] == 'attachment; filename="a_Set-Cookie_ b.pdf"'


@pytest.mark.parametrize("line_break", ["\n", "\r", "\r\n"])
@pytest.mark.parametrize("field", ["title", "location"])
def test_line_break_adds_no_calendar_property(customer_api, company, field, line_break):
    meeting = MeetingFactory(company=company, **{field: f"Audit{line_break}URL:x"})

    ics = customer_api.get(f"/meetings/{meeting.id}").json()["ics"]

    assert "URL:x" not in ics.splitlines()


def test_notification_mail_escapes_markup(mailoutbox):
    created_at = timezone.now() - timedelta(minutes=1)
    NotificationFactory(title="<i>", body="<i>", user__name="<i>", created_at=created_at)

    mail_unacknowledged_notifications()

    assert "<i>" not in mailoutbox[0].alternatives[0].content
