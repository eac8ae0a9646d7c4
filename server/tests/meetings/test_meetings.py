import pytest
from django.utils import timezone
from icalendar import Calendar

from apps.meetings.models import Meeting
from apps.notifications.models import Notification
from tests.accounts.factories import CustomerFactory
from tests.meetings.factories import MeetingFactory, build_meeting_body


@pytest.fixture
def meeting(company):
    return MeetingFactory(company=company)


def get_notification_titles():
    return list(Notification.objects.values_list("title", flat=True))


def test_create_returns_instants_in_utc(manager_api, company):
    body = build_meeting_body(company, startAt="2027-01-11T19:00:00+09:00")

    assert manager_api.post("/meetings", body).json()["startAt"] == "2027-01-11T10:00:00Z"


def test_create_notifies_customer_whose_toggles_are_off(manager_api, company):
    CustomerFactory(company=company, notify_orders=False, notify_inquiries=False)

    manager_api.post("/meetings", build_meeting_body(company))

    assert get_notification_titles() == ["New meeting"]


def test_create_with_repeated_client_id_stores_one_meeting(manager_api, company):
    body = build_meeting_body(company, clientId="retry")

    manager_api.post("/meetings", body)
    manager_api.post("/meetings", body)

    assert Meeting.objects.count() == 1


@pytest.mark.parametrize(
    "end_at", ["2027-01-11T09:00:00Z", "2027-01-11T10:00:00Z", "2028-01-11T10:00:00Z"]
)
def test_create_refuses_invalid_end(manager_api, company, end_at):
    response = manager_api.post("/meetings", build_meeting_body(company, endAt=end_at))

    assert list(response.json()["fieldErrors"]) == ["endAt"]
    assert not Meeting.objects.exists()


def test_update_refuses_start_after_stored_end(manager_api, meeting):
    response = manager_api.patch(f"/meetings/{meeting.id}", {"startAt": "2099-01-01T00:00:00Z"})

    assert list(response.json()["fieldErrors"]) == ["endAt"]


@pytest.mark.parametrize(
    ("changes", "expected_titles"),
    [({"location": "Busan plant"}, ["Meeting moved"]), ({"title": "Audit"}, [])],
)
def test_update_notifies_only_when_meeting_moves(
    manager_api, customer, meeting, changes, expected_titles
):
    manager_api.patch(f"/meetings/{meeting.id}", changes)

    assert get_notification_titles() == expected_titles


def test_update_returns_409_for_cancelled_meeting(manager_api, company):
    meeting = MeetingFactory(company=company, cancelled_at=timezone.now())

    response = manager_api.patch(f"/meetings/{meeting.id}", {"title": "Audit"})

    assert response.json()["code"] == "meeting_cancelled"


def test_repeated_cancel_notifies_once(manager_api, customer, meeting):
    manager_api.delete(f"/meetings/{meeting.id}")
    manager_api.delete(f"/meetings/{meeting.id}")

    assert get_notification_titles() == ["Meeting cancelled"]


def test_list_omits_cancelled_and_other_companies_meetings(customer_api, company, meeting):
    MeetingFactory(company=company, cancelled_at=timezone.now())
    MeetingFactory()

    results = customer_api.get("/meetings").json()["results"]

    assert [result["id"] for result in results] == [str(meeting.id)]


def test_list_query_count_is_independent_of_row_count(customer_api, company):
    MeetingFactory.create_batch(5, company=company)

    assert customer_api.get("/meetings").query_count == 2


def test_ics_keeps_title_as_text(customer_api, company):
    title = "Audit; part 1, 시험\nEND:VEVENT"
    meeting = MeetingFactory(company=company, title=title)

    ics = customer_api.get(f"/meetings/{meeting.id}").json()["ics"]

    assert [event["summary"] for event in Calendar.from_ical(ics).events] == [title]


def test_create_returns_company_id(manager_api, company):
    response = manager_api.post("/meetings", build_meeting_body(company))

    assert response.json()["companyId"] == str(company.id)


def test_create_accepts_null_location(manager_api, company):
    response = manager_api.post("/meetings", build_meeting_body(company, location=None))

    assert response.json()["location"] == ""


def test_client_id_used_for_a_former_company_returns_409(manager_api, manager, company):
    MeetingFactory(created_by=manager, client_id="used")

    response = manager_api.post("/meetings", build_meeting_body(company, clientId="used"))

    assert response.status_code == 409
