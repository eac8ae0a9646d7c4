"""The two kinds of file that a download history lists."""

from uuid import UUID

from apps.accounts.models import User
from apps.catalog.models import TechFile
from apps.common.errors import NotFoundError, get_or_not_found
from apps.downloads.models import SourceType
from apps.orders.models import ShippingDocument

SourceFile = TechFile | ShippingDocument


def get_source_label(file: SourceFile) -> str:
    return file.product.name if isinstance(file, TechFile) else file.order.number


def get_source_version(file: SourceFile) -> int:
    """A shipping document has one version: it is withdrawn and added anew, never replaced."""
    return file.version if isinstance(file, TechFile) else 1


def get_source_file(*, user: User, source_type: str, source_id: UUID) -> SourceFile:
    """Return a file that `user` may download now."""
    if source_type == SourceType.TECH_FILE:
        return get_or_not_found(TechFile.objects.select_related("product"), id=source_id)

    documents = ShippingDocument.objects.filter(order__company_id__in=user.visible_company_ids)
    document = get_or_not_found(documents.select_related("order"), id=source_id)
    if document.withdrawn_at:
        raise NotFoundError("This document was withdrawn.")
    return document
