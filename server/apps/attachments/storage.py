"""Storage access that reports a failure as a 503. Each backend raises its own exception types."""

import logging
from contextlib import suppress
from typing import IO
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from apps.common.errors import UnavailableError

logger = logging.getLogger(__name__)

# Holds one empty marker, named by the file's key, until the file's transaction commits.
PENDING_DIRECTORY = "pending"


def get_upload_path(key: str) -> str:
    return f"uploads/{key[:2]}/{key}"


def get_marker_path(key: str) -> str:
    return f"{PENDING_DIRECTORY}/{key}"


def store_content(content: bytes) -> str:
    """Write `content` and return its storage path.

    After a rollback or a crash the marker remains, and `purge_orphan_files` deletes the file.
    """
    key = uuid4().hex
    path = get_upload_path(key)
    try:
        default_storage.save(get_marker_path(key), ContentFile(b""))
        default_storage.save(path, ContentFile(content))
    except Exception as error:
        logger.exception("Storage write failed for path %s", path)
        with suppress(Exception):
            default_storage.delete(path)
            default_storage.delete(get_marker_path(key))
        raise UnavailableError("We couldn't save this file. Try again shortly.") from error
    delete_after_commit(get_marker_path(key))
    return path


def open_stored_file(path: str) -> IO[bytes]:
    try:
        file = default_storage.open(path)
        # An S3 file is fetched on first access, which must fail before the response starts.
        file.seek(0)
    except Exception as error:
        logger.exception("Storage read failed for path %s", path)
        raise UnavailableError("We couldn't open this file. Try again shortly.") from error
    return file


def list_pending_keys() -> list[str]:
    try:
        return default_storage.listdir(PENDING_DIRECTORY)[1]
    except FileNotFoundError:
        return []


def delete_after_commit(path: str | None) -> None:
    """Delete the file at `path`, if any, once no committed row refers to it."""
    if path:
        transaction.on_commit(lambda: default_storage.delete(path), robust=True)
