from datetime import timedelta

import pytest
import time_machine
from django.core.files.storage import default_storage
from django.utils import timezone

from apps.attachments.storage import list_pending_keys, store_content
from apps.attachments.tasks import purge_orphan_files
from apps.imports.models import ImportJob
from tests.attachments.factories import AttachmentFactory
from tests.support.database import restricted_connection

# Commit callbacks run only inside restricted_connection, so any other write keeps its marker.


def run_purge(*, hours_later):
    with (
        time_machine.travel(timezone.now() + timedelta(hours=hours_later)),
        restricted_connection(),
    ):
        purge_orphan_files()


@pytest.mark.parametrize(("hours_later", "is_kept"), [(5, True), (7, False)])
def test_uncommitted_file_is_deleted_after_six_hours(hours_later, is_kept):
    path = store_content(b"content")

    run_purge(hours_later=hours_later)

    assert default_storage.exists(path) == is_kept


def test_committed_file_is_kept_without_a_row():
    with restricted_connection():
        path = store_content(b"content")

    run_purge(hours_later=7)

    assert default_storage.exists(path)


def test_marked_thumbnail_with_a_row_is_kept():
    path = store_content(b"content")
    AttachmentFactory(thumbnail=path)

    run_purge(hours_later=7)

    assert default_storage.exists(path)


def test_marked_import_file_with_a_row_is_kept(administrator):
    path = store_content(b"content")
    ImportJob.objects.create(kind="orders", storage_path=path, created_by=administrator)

    run_purge(hours_later=7)

    assert default_storage.exists(path)


def test_purge_deletes_the_marker():
    store_content(b"content")

    run_purge(hours_later=7)

    assert list_pending_keys() == []
