from django.db.models import QuerySet

from apps.accounts.models import User
from apps.privacy.models import DeletionRequest


def list_open_deletion_requests(*, user: User) -> QuerySet[DeletionRequest]:
    open_requests = DeletionRequest.objects.filter(user=user, completed_at__isnull=True)
    return open_requests.order_by("created_at", "id")
