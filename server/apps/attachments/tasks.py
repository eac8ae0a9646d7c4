from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from apps.attachments.models import Attachment
from apps.attachments.services import delete_attachments
from apps.common.database import system_scope

# A draft saved on a phone refers to its uploads for this long.
UNUSED_RETENTION_PERIOD = timedelta(days=7)
PURGE_BATCH_SIZE = 500


@shared_task
def purge_unused_attachments() -> None:
    expired = Attachment.objects.filter(
        attached_at__isnull=True, created_at__lt=timezone.now() - UNUSED_RETENTION_PERIOD
    ).select_for_update(skip_locked=True)
    while True:
        with system_scope():
            batch = list(expired[:PURGE_BATCH_SIZE])
            delete_attachments(attachments=batch)
        if len(batch) < PURGE_BATCH_SIZE:
            return
