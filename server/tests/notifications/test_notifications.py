from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.changes import Resource
from apps.accounts.services.companies import assign_manager
from apps.notifications import tasks
from apps.notifications.models import Notification
from apps.notifications.services import notify_customers, notify_manager
from tests.accounts.factories import CustomerFactory, ManagerFactory
from tests.notifications.factories import NotificationFactory, build_alert


def get_recipients():
    return [notification.user for notification in Notification.objects.all()]


def create_overdue_notification(**fields):
    return NotificationFactory(created_at=timezone.now() - timedelta(seconds=16), **fields)


def test_notify_customers_reaches_only_that_company(company, customer):
    CustomerFactory()

    notify_customers(build_alert(company))

    assert get_recipients() == [customer]


def test_notify_manager_reaches_only_the_manager(company, customer):
    notify_manager(build_alert(company))

    assert get_recipients() == [company.manager]


@pytest.mark.parametrize(
    ("user_fields", "resource"),
    [
        ({"notify_orders": False}, Resource.ORDER),
        ({"notify_inquiries": False}, Resource.INQUIRY),
        ({"notify_inquiries": False}, Resource.CHAT),
        ({"is_active": False}, Resource.ORDER),
        ({"activated_at": None}, Resource.ORDER),
    ],
)
def test_notify_customers_skips_user(company, user_fields, resource):
    CustomerFactory(company=company, **user_fields)

    notify_customers(build_alert(company, resource))

    assert get_recipients() == []


def test_delivery_publishes_what_a_broker_outage_left():
    NotificationFactory(published_at=None)

    tasks.deliver_notifications()

    assert Notification.objects.get().published_at is not None


def test_acknowledgement_removes_notification_from_list(customer_api, customer):
    acknowledged, pending = NotificationFactory.create_batch(2, user=customer)

    customer_api.post("/notifications/ack", {"ids": [acknowledged.id]})

    results = customer_api.get("/notifications").json()["results"]
    assert [result["id"] for result in results] == [str(pending.id)]


def test_acknowledgement_ignores_colleagues_notification(customer_api, company):
    notification = NotificationFactory(user=CustomerFactory(company=company))

    customer_api.post("/notifications/ack", {"ids": [notification.id]})

    assert Notification.objects.get().acknowledged_at is None


def test_list_omits_company_that_manager_no_longer_has(manager_api, manager, company):
    NotificationFactory(user=manager, company=company)

    assign_manager(companies=[company], manager=ManagerFactory())

    assert manager_api.get("/notifications").json()["results"] == []


def test_overdue_notifications_are_mailed_once_per_user(customer, mailoutbox):
    create_overdue_notification(user=customer)
    create_overdue_notification(user=customer)

    tasks.mail_unacknowledged_notifications()
    tasks.mail_unacknowledged_notifications()

    assert [mail.subject for mail in mailoutbox] == ["2 updates from Millrace"]


def test_recent_notification_is_not_mailed(mailoutbox):
    NotificationFactory()

    tasks.mail_unacknowledged_notifications()

    assert mailoutbox == []


def test_acknowledged_notification_is_not_mailed(mailoutbox):
    create_overdue_notification(acknowledged_at=timezone.now())

    tasks.mail_unacknowledged_notifications()

    assert mailoutbox == []


def test_line_break_in_title_stays_inside_the_subject(mailoutbox):
    create_overdue_notification(title="Claim\r\nBcc: other@example.com")

    tasks.mail_unacknowledged_notifications()

    assert mailoutbox[0].subject == "Claim Bcc: other@example.com"


def test_purge_deletes_only_old_notifications():
    recent = NotificationFactory()
    NotificationFactory(created_at=timezone.now() - timedelta(days=31))

    tasks.purge_old_notifications()

    assert list(Notification.objects.all()) == [recent]
