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


def store_content(content: bytes) -> str:
    """Write `content` and return its storage path."""
    key = uuid4().hex
    path = f"uploads/{key[:2]}/{key}"
    try:
        return default_storage.save(path, ContentFile(content))
    except Exception as error:
        logger.exception("Storage write failed for path %s", path)
        with suppress(Exception):
            default_storage.delete(path)
        raise UnavailableError("We couldn't save this file. Try again shortly.") from error


def open_stored_file(path: str) -> IO[bytes]:
    try:
        return default_storage.open(path)
    except Exception as error:
        logger.exception("Storage read failed for path %s", path)
        raise UnavailableError("We couldn't open this file. Try again shortly.") from error


def delete_after_commit(path: str | None) -> None:
    """Delete the file at `path`, if any, once no committed row refers to it."""
    if path:
        transaction.on_commit(lambda: default_storage.delete(path), robust=True)
