from typing import Any

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.uploads import inspect_upload
from apps.common.errors import InvalidFieldError
from apps.orders.models import DocumentKind, Order, OrderEventKind, ShippingDocument
from apps.orders.services.history import lock_order, record_event
from apps.orders.services.summaries import refresh_order_summaries


@transaction.atomic
def add_document(
    *,
    order: Order,
    file: "File[Any]",
    kind: str,
    name: str = "",
    title: str = "",
    lot_number: str = "",
    client_id: str = "",
    actor: User | None = None,
) -> tuple[ShippingDocument, bool]:
    """Return the document and whether it is new. A repeated `client_id` returns the stored one."""
    if lot_number and kind != DocumentKind.COA:
        raise InvalidFieldError("lotNumber", "Only a certificate of analysis can name a lot.")
    upload = inspect_upload(file=file, name=name)

    lock_order(order)
    if client_id and (stored := order.documents.filter(client_id=client_id).first()):
        return stored, False
    document = order.documents.create(
        kind=kind,
        title=title or DocumentKind(kind).label,
        lot_number=lot_number,
        client_id=client_id,
        **upload.to_model_fields(),
    )
    refresh_order_summaries(order_ids=[order.id])
    record_event(order, OrderEventKind.DOCUMENT_ADDED, actor=actor, document=document)
    return document, True


@transaction.atomic
def withdraw_document(*, document: ShippingDocument, actor: User | None = None) -> None:
    """Stop offering `document`, once. Its file stays in storage as a record."""
    order = document.order
    lock_order(order)
    document.refresh_from_db(fields=["withdrawn_at"])
    if document.withdrawn_at:
        return
    document.withdrawn_at = timezone.now()
    document.save(update_fields=["withdrawn_at"])
    refresh_order_summaries(order_ids=[order.id])
    record_event(order, OrderEventKind.DOCUMENT_WITHDRAWN, actor=actor, document=document)
