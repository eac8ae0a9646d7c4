from pathlib import PurePath
from uuid import UUID

from django.db import connection, models, transaction
from django.http import FileResponse

from apps.accounts.models import User
from apps.attachments.images import THUMBNAIL_TYPE
from apps.attachments.models import Attachment
from apps.attachments.selectors import get_attachment
from apps.attachments.storage import open_stored_file
from apps.common.errors import NotFoundError
from apps.common.models import StoredFile
from apps.downloads.sources import get_source_file

# Each block costs a thread switch under ASGI, and the default is 4 KiB.
BLOCK_SIZE_BYTES = 256 * 1024


class FileKind(models.TextChoices):
    TECH_FILE = "tech_file"
    SHIPPING_DOC = "shipping_doc"
    ATTACHMENT = "attachment"


def get_stored_file(*, user: User, kind: str, file_id: UUID) -> StoredFile:
    if kind not in FileKind.values:
        raise NotFoundError
    if kind == FileKind.ATTACHMENT:
        return get_attachment(user=user, attachment_id=file_id)
    return get_source_file(user=user, source_type=kind, source_id=file_id)


def release_connection() -> None:
    """Return the connection to the pool, where Django would hold it until the last block."""
    if not connection.in_atomic_block:
        connection.close()


def stream_file(*, path: str, file_name: str, mime_type: str) -> FileResponse:
    response = FileResponse(
        open_stored_file(path), as_attachment=True, filename=file_name, content_type=mime_type
    )
    response.block_size = BLOCK_SIZE_BYTES
    transaction.on_commit(release_connection)
    return response


def build_file_response(file: StoredFile) -> FileResponse:
    return stream_file(path=str(file.file), file_name=file.file_name, mime_type=file.mime_type)


def build_thumbnail_response(file: StoredFile) -> FileResponse:
    if not isinstance(file, Attachment) or not file.has_thumbnail:
        raise NotFoundError("This file has no preview.")
    return stream_file(
        path=str(file.thumbnail),
        file_name=PurePath(file.file_name).with_suffix(THUMBNAIL_TYPE.extensions[0]).name,
        mime_type=THUMBNAIL_TYPE.mime_type,
    )
