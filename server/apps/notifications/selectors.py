from django.db.models import QuerySet

from apps.accounts.models import User
from apps.notifications.models import Device, Notification


def list_unacknowledged_notifications(*, user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(
        user=user, company_id__in=user.visible_company_ids, acknowledged_at__isnull=True
    ).order_by("-created_at", "-id")


def has_registered_device(*, user: User) -> bool:
    return Device.objects.filter(sign_in_id=user.sign_in_id).exists()
