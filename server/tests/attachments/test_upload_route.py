import errno

import pytest
from django.core.files.storage import FileSystemStorage

from apps.attachments.models import Attachment
from tests.support.files import build_image_content, build_upload


def post_attachment(api, **fields):
    return api.post("/attachments", fields, format="multipart")


@pytest.fixture
def full_storage(monkeypatch):
    save = FileSystemStorage._save

    def save_and_fail(storage, name, content):
        save(storage, name, content)
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(FileSystemStorage, "_save", save_and_fail)


def test_photo_upload_returns_its_details(customer_api):
    content = build_image_content("PNG", size=(800, 600))

    response = post_attachment(customer_api, file=build_upload("bag.png", content))

    assert response.json() == {
        "id": str(Attachment.objects.get().id),
        "name": "bag.png",
        "mime": "image/png",
        "sizeBytes": len(content),
        "width": 800,
        "height": 600,
        "hasThumbnail": True,
    }


def test_document_has_no_thumbnail(customer_api):
    assert post_attachment(customer_api, file=build_upload()).json()["hasThumbnail"] is False


def test_name_field_replaces_part_name(customer_api):
    response = post_attachment(customer_api, file=build_upload("%EC%8B%9C.pdf"), name="시.pdf")

    assert response.json()["name"] == "시.pdf"


def test_refused_file_returns_field_error(customer_api):
    response = post_attachment(customer_api, file=build_upload(content=b""))

    assert response.json()["fieldErrors"] == {"file": ["This file is empty."]}


def test_missing_file_returns_field_error(customer_api):
    response = post_attachment(customer_api, name="a.pdf")

    assert response.json()["fieldErrors"] == {"file": ["Choose a file."]}


@pytest.mark.usefixtures("full_storage")
def test_full_storage_returns_503_and_stores_no_record(customer_api):
    response = post_attachment(customer_api, file=build_upload())

    assert (response.status_code, Attachment.objects.count()) == (503, 0)


@pytest.mark.usefixtures("full_storage")
def test_full_storage_leaves_no_partial_file(customer_api, settings):
    post_attachment(customer_api, file=build_upload())

    assert list(settings.MEDIA_ROOT.glob("uploads/*/*")) == []
