from uuid import UUID

from django.db.models import Q

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.common.errors import get_or_not_found


def get_attachment(*, user: User, attachment_id: UUID) -> Attachment:
    is_visible = Q(company_id__in=user.visible_company_ids) | Q(company=None, uploader=user)
    return get_or_not_found(Attachment.objects.filter(is_visible), id=attachment_id)
