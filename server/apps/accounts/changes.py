"""Tells open apps which data changed, so that their screens reload it."""

from collections.abc import Iterable
from uuid import UUID

from django.db import models

from apps.accounts.tasks import broadcast_company_frame, broadcast_user_frame
from apps.common.tasks import enqueue_after_commit


class Resource(models.TextChoices):
    ORDER = "order"
    INQUIRY = "inquiry"
    CHAT = "chat"
    MEETING = "meeting"
    ACCOUNT = "account"


def build_change_frame(resource: Resource, resource_id: UUID) -> dict[str, str]:
    return {"type": "change", "resource": resource.value, "resourceId": str(resource_id)}


def publish_company_change(*, company_id: UUID, resource: Resource, resource_id: UUID) -> None:
    """Tell the company's customers and its manager, after commit."""
    frame = build_change_frame(resource, resource_id)
    enqueue_after_commit(broadcast_company_frame, str(company_id), frame)


def publish_user_change(*, user_ids: Iterable[UUID], resource: Resource, resource_id: UUID) -> None:
    frame = build_change_frame(resource, resource_id)
    enqueue_after_commit(broadcast_user_frame, [str(user_id) for user_id in user_ids], frame)
