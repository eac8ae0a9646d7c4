from datetime import timedelta
from functools import partial

from asgiref.sync import async_to_sync
from celery import shared_task
from django.db.models import F, Q
from django.utils import timezone

from apps.accounts.sockets import send_frame_to_users
from apps.common.database import system_scope, try_transaction_lock
from apps.common.mail import attempt_delivery, send_template_mail
from apps.notifications.frames import NotificationFrameSerializer
from apps.notifications.models import Notification

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=15)
RETENTION_PERIOD = timedelta(days=30)
DELIVERY_BATCH_SIZE = 500


async def publish_notifications(notifications: list[Notification]) -> None:
    for notification in notifications:
        frame = NotificationFrameSerializer(notification).data
        await send_frame_to_users("push", [notification.user_id], frame)


@shared_task
def deliver_notifications() -> None:
    """Publish every unpublished notification. It runs after each write and periodically."""
    unpublished = (
        Notification.objects.filter(published_at__isnull=True)
        .order_by("created_at")
        .select_for_update(skip_locked=True)
    )
    while True:
        with system_scope():
            batch = list(unpublished[:DELIVERY_BATCH_SIZE])
            async_to_sync(publish_notifications)(batch)
            batch_ids = [notification.id for notification in batch]
            Notification.objects.filter(id__in=batch_ids).update(published_at=timezone.now())
        if len(batch) < DELIVERY_BATCH_SIZE:
            return


def send_notification_mail(notifications: list[Notification]) -> None:
    first = notifications[0]
    count = len(notifications)
    send_template_mail(
        recipient=first.user.email,
        subject=first.title if count == 1 else f"{count} updates from Millrace",
        template_name="notifications/mail",
        context={"name": first.user.name, "notifications": notifications},
    )


@shared_task
def mail_unacknowledged_notifications() -> None:
    """Send one mail per user. What SMTP does not accept waits for the next run."""
    has_access = Q(company=F("user__company")) | Q(company__manager=F("user"))
    overdue = Notification.objects.filter(
        has_access,
        user__is_active=True,
        acknowledged_at__isnull=True,
        mailed_at__isnull=True,
        created_at__lt=timezone.now() - ACKNOWLEDGEMENT_TIMEOUT,
    )
    with system_scope():
        user_ids = list(overdue.values_list("user_id", flat=True).distinct())

    for user_id in user_ids:
        with system_scope():
            # Row locks would make an acknowledgement wait for the SMTP server.
            if not try_transaction_lock(f"notification_mail:{user_id}"):
                continue
            notifications = list(
                overdue.filter(user_id=user_id).select_related("user").order_by("created_at")
            )
            if notifications and attempt_delivery(partial(send_notification_mail, notifications)):
                mailed_ids = [notification.id for notification in notifications]
                Notification.objects.filter(id__in=mailed_ids).update(mailed_at=timezone.now())


@shared_task
@system_scope()
def purge_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
