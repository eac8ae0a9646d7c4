from uuid import UUID

from django.db.models import Case, Q, QuerySet, When

from apps.accounts.models import User
from apps.common.errors import get_or_not_found
from apps.downloads.models import DownloadRecord


def list_downloads(*, user: User) -> QuerySet[DownloadRecord]:
    """`is_withdrawn` also covers a source that was deleted or that `user` may no longer see."""
    is_available = Q(tech_file__isnull=False) | Q(
        shipping_document__withdrawn_at__isnull=True,
        shipping_document__order__company_id__in=user.visible_company_ids,
    )
    is_withdrawn = Case(When(is_available, then=False), default=True)
    return (
        DownloadRecord.objects.filter(user=user)
        .select_related("tech_file", "shipping_document")
        .annotate(is_withdrawn=is_withdrawn)  # type: ignore[no-redef]
        .order_by("-downloaded_at", "-id")
    )


def list_withdrawn_downloads(*, user: User) -> QuerySet[DownloadRecord]:
    return list_downloads(user=user).filter(Q(is_withdrawn=True))


def get_download(*, user: User, download_id: UUID) -> DownloadRecord:
    return get_or_not_found(list_downloads(user=user), id=download_id)
