from collections.abc import Iterable
from dataclasses import asdict, dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.changes import Resource
from apps.accounts.models import Role, User
from apps.accounts.selectors import list_company_members
from apps.common.database import system_scope
from apps.common.tasks import enqueue_after_commit
from apps.notifications.models import Device, Notification
from apps.notifications.selectors import list_unacknowledged_notifications
from apps.notifications.tasks import deliver_notifications

# Meetings have no toggle.
TOGGLE_FIELD_BY_RESOURCE = {
    Resource.ORDER: "notify_orders",
    Resource.INQUIRY: "notify_inquiries",
    Resource.CHAT: "notify_inquiries",
}


@dataclass(frozen=True, kw_only=True)
class Alert:
    """What a notification says, and the record that it opens."""

    company_id: UUID
    resource: Resource
    resource_id: UUID
    title: str
    body: str = ""


def notify_customers(alert: Alert) -> None:
    members = list_company_members(company_ids=[alert.company_id])
    notify_users(members.filter(role=Role.CUSTOMER), alert)


def notify_manager(alert: Alert) -> None:
    members = list_company_members(company_ids=[alert.company_id])
    notify_users(members.filter(role=Role.MANAGER), alert)


@system_scope()
def notify_users(users: QuerySet[User], alert: Alert) -> None:
    """Write a notification, in the caller's transaction, for each user whose toggle is on."""
    if toggle_field := TOGGLE_FIELD_BY_RESOURCE.get(alert.resource):
        users = users.filter(**{toggle_field: True})
    notifications = Notification.objects.bulk_create(
        Notification(user_id=user_id, **asdict(alert))
        for user_id in users.values_list("id", flat=True)
    )
    if notifications:
        enqueue_after_commit(deliver_notifications)


def acknowledge_notifications(*, user: User, ids: Iterable[UUID]) -> None:
    notifications = list_unacknowledged_notifications(user=user).filter(id__in=ids)
    notifications.update(acknowledged_at=timezone.now())


def register_device(*, user: User, push_token: UUID) -> None:
    Device.objects.update_or_create(sign_in_id=user.sign_in_id, defaults={"push_token": push_token})


def unregister_device(*, user: User, push_token: UUID) -> None:
    Device.objects.filter(sign_in_id=user.sign_in_id, push_token=push_token).delete()
