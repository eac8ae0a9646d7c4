from typing import Any
from uuid import UUID, uuid4

from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import InvalidFieldError
from apps.downloads.models import DownloadRecord, SourceType
from apps.downloads.selectors import get_download, list_downloads
from apps.downloads.sources import get_source_file, get_source_label, get_source_version


def build_source_fields(
    *, user: User, source_type: str, source_id: UUID, version: int | None
) -> dict[str, Any]:
    file = get_source_file(user=user, source_type=source_type, source_id=source_id)
    current_version = get_source_version(file)
    if version is not None and version > current_version:
        raise InvalidFieldError("version", "This file has no such version.")
    relation = "tech_file" if source_type == SourceType.TECH_FILE else "shipping_document"
    return {
        relation: file,
        "source_type": source_type,
        "source_id": source_id,
        "source_label": get_source_label(file),
        "title": file.title,
        "file_name": file.file_name,
        "mime_type": file.mime_type,
        "size_bytes": file.size_bytes,
        "version": version or current_version,
    }


def record_download(
    *,
    user: User,
    source_type: str,
    source_id: UUID,
    local_uri: str = "",
    version: int | None = None,
    client_id: str = "",
) -> tuple[DownloadRecord, bool]:
    """Return the record, and whether it is new. A repeated `client_id` returns the stored one."""
    if client_id and (stored := list_downloads(user=user).filter(client_id=client_id).first()):
        return stored, False
    fields = build_source_fields(
        user=user, source_type=source_type, source_id=source_id, version=version
    )
    # get_or_create resolves a concurrent repeat through the unique constraint.
    record, is_created = DownloadRecord.objects.get_or_create(
        user=user, client_id=client_id or str(uuid4()), defaults={**fields, "local_uri": local_uri}
    )
    return get_download(user=user, download_id=record.id), is_created


def record_repeated_download(
    *, user: User, download_id: UUID, local_uri: str | None = None, version: int | None = None
) -> DownloadRecord:
    record = get_download(user=user, download_id=download_id)
    fields = build_source_fields(
        user=user, source_type=record.source_type, source_id=record.source_id, version=version
    )
    DownloadRecord.objects.filter(id=record.id).update(
        **fields,
        local_uri=record.local_uri if local_uri is None else local_uri,
        downloaded_at=timezone.now(),
    )
    return get_download(user=user, download_id=record.id)
