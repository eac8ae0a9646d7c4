from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.attachments.storage import delete_after_commit, store_content
from apps.attachments.uploads import inspect_upload
from apps.common.errors import InvalidFieldError, NotFoundError
from apps.common.limits import MAX_ATTACHMENT_COUNT


def create_attachment(*, user: User, file: "File[Any]", name: str = "") -> Attachment:
    upload = inspect_upload(file=file, name=name)
    attachment = Attachment(uploader=user, **upload.to_model_fields())
    if upload.preview:
        attachment.width = upload.preview.width
        attachment.height = upload.preview.height
        attachment.thumbnail = store_content(upload.preview.thumbnail)
    attachment.save()
    return attachment


@transaction.atomic
def claim_attachments(
    *, user: User, company_id: UUID, attachment_ids: Sequence[UUID]
) -> list[Attachment]:
    """Make unused uploads of `user` visible to the company, and return them in upload order."""
    unique_ids = set(attachment_ids)
    if not unique_ids:
        return []
    if len(unique_ids) > MAX_ATTACHMENT_COUNT:
        message = f"You can attach at most {MAX_ATTACHMENT_COUNT} files."
        raise InvalidFieldError("attachmentIds", message)

    # The lock keeps a concurrent message or purge from taking the same rows.
    attachments = list(
        Attachment.objects.filter(id__in=unique_ids, uploader=user).select_for_update()
    )
    if len(attachments) < len(unique_ids):
        raise NotFoundError("An attachment is no longer available. Remove it and add it again.")
    if any(attachment.attached_at for attachment in attachments):
        message = "An attachment was already sent. Remove it and add it again."
        raise InvalidFieldError("attachmentIds", message)

    attached_at = timezone.now()
    for attachment in attachments:
        attachment.company_id = company_id
        attachment.attached_at = attached_at
    Attachment.objects.filter(id__in=unique_ids).update(
        company_id=company_id, attached_at=attached_at
    )
    return attachments


@transaction.atomic
def delete_attachments(*, attachments: Sequence[Attachment]) -> None:
    Attachment.objects.filter(id__in=[attachment.id for attachment in attachments]).delete()
    for attachment in attachments:
        delete_after_commit(attachment.file.name)
        delete_after_commit(attachment.thumbnail.name)
