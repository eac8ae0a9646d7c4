from uuid import UUID

from django.db.models import QuerySet

from apps.accounts.models import User
from apps.notifications.models import Device, Notification

# Built once, because every open app asks for these with each ping.
UNACKNOWLEDGED = Notification.objects.filter(acknowledged_at=None).order_by("-created_at", "-id")
UNACKNOWLEDGED_IDS = UNACKNOWLEDGED.values_list("id", flat=True)


def list_unacknowledged_notifications(*, user: User) -> QuerySet[Notification]:
    return UNACKNOWLEDGED.filter(user=user, company_id__in=user.visible_company_ids)


def get_pending_notification_id(*, user: User) -> UUID | None:
    """Return the newest unacknowledged notification, if this sign-in shows notifications."""
    ids = UNACKNOWLEDGED_IDS.filter(user=user, company_id__in=user.visible_company_ids)
    notification_id = ids.first()
    return notification_id if notification_id and has_registered_device(user=user) else None


def has_registered_device(*, user: User) -> bool:
    return Device.objects.filter(sign_in_id=user.sign_in_id).exists()
