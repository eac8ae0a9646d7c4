from datetime import timedelta

import pytest
from django.utils import timezone

from apps.attachments.models import Attachment
from apps.attachments.services import create_attachment
from apps.attachments.tasks import purge_unused_attachments
from tests.attachments.factories import AttachmentFactory
from tests.support.database import restricted_connection
from tests.support.files import build_image_content, build_upload


def run_purge():
    with restricted_connection():
        purge_unused_attachments()


def get_past_time(days):
    return timezone.now() - timedelta(days=days)


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_unused_upload_is_kept_for_seven_days(age_days, expected_count):
    AttachmentFactory(created_at=get_past_time(age_days))

    run_purge()

    assert Attachment.objects.count() == expected_count


def test_sent_attachment_is_kept(company):
    AttachmentFactory(created_at=get_past_time(8), attached_at=get_past_time(8), company=company)

    run_purge()

    assert Attachment.objects.count() == 1


def test_purge_deletes_file_and_thumbnail(customer, settings):
    create_attachment(user=customer, file=build_upload("bag.jpg", build_image_content()))
    Attachment.objects.update(created_at=get_past_time(8))

    run_purge()

    assert list(settings.MEDIA_ROOT.glob("uploads/*/*")) == []
