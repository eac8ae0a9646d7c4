from datetime import timedelta

from celery import shared_task
from django.apps import apps
from django.core.files.storage import default_storage
from django.db import models
from django.utils import timezone

from apps.attachments.models import Attachment
from apps.attachments.services import delete_attachments
from apps.attachments.storage import get_marker_path, get_upload_path, list_pending_keys
from apps.common.database import system_scope

# A draft saved on a phone refers to its uploads for this long.
UNUSED_RETENTION_PERIOD = timedelta(days=7)
PURGE_BATCH_SIZE = 500
# Longer than any transaction that stores a file.
COMMIT_TIMEOUT = timedelta(hours=6)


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


@system_scope()
def is_path_referenced(path: str) -> bool:
    """Whether a file field or a `storage_path` field of any model holds `path`."""
    return any(
        model._default_manager.filter(**{field.name: path}).exists()
        for model in apps.get_models()
        for field in model._meta.fields
        if isinstance(field, models.FileField) or field.name == "storage_path"
    )


@shared_task
def purge_orphan_files() -> None:
    """Delete the files whose transaction never committed.

    Only files with a marker qualify, so an empty or older database cannot empty the storage.
    """
    for key in list_pending_keys():
        marker_path, path = get_marker_path(key), get_upload_path(key)
        if default_storage.get_modified_time(marker_path) > timezone.now() - COMMIT_TIMEOUT:
            continue
        if not is_path_referenced(path):
            default_storage.delete(path)
        default_storage.delete(marker_path)
