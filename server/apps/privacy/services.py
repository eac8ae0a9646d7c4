from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.utils import timezone

from apps.accounts.changes import Resource
from apps.accounts.models import User
from apps.accounts.services.users import deactivate_user
from apps.catalog.models import Bookmark
from apps.chat.models import ChatMessage
from apps.common.errors import ConflictError
from apps.downloads.models import DownloadRecord
from apps.inquiries.models import InquiryMessage
from apps.notifications.models import Notification
from apps.privacy.models import DeletionRequest

ANONYMOUS_NAME = "Former user"


def request_deletion(*, user: User) -> tuple[DeletionRequest, bool]:
    """Return the user's open request, and whether this call created it."""
    return DeletionRequest.objects.get_or_create(user=user, completed_at=None)


@transaction.atomic
def complete_deletion(*, deletion_request: DeletionRequest, successor: User | None = None) -> None:
    """Anonymize the person. Their company keeps its orders, claims and conversations."""
    if deletion_request.completed_at is not None:
        raise ConflictError("already_completed", "This request is already completed.")
    deactivate_user(user=deletion_request.user, successor=successor)
    anonymize_user(user=deletion_request.user)
    deletion_request.completed_at = timezone.now()
    deletion_request.save(update_fields=["completed_at"])


def anonymize_user(*, user: User) -> None:
    user.name = ANONYMOUS_NAME
    user.email = f"{user.id}@deleted.invalid"
    user.last_login = None
    user.set_unusable_password()
    user.save()
    Bookmark.objects.filter(user=user).delete()
    DownloadRecord.objects.filter(user=user).delete()
    Notification.objects.filter(user=user).delete()
    LogEntry.objects.filter(object_id=str(user.id)).update(object_repr=ANONYMOUS_NAME)
    remove_name_from_notifications(user=user)


def remove_name_from_notifications(*, user: User) -> None:
    """Clear the field that names the author, in each thread and chat where `user` has written."""
    inquiry_ids = InquiryMessage.objects.filter(author=user).values("inquiry_id")
    Notification.objects.filter(resource=Resource.INQUIRY, resource_id__in=inquiry_ids).update(
        body=""
    )
    company_ids = ChatMessage.objects.filter(author=user).values("company_id")
    Notification.objects.filter(resource=Resource.CHAT, resource_id__in=company_ids).update(
        title="New message"
    )
