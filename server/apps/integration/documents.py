import hashlib
from typing import Any

from django.core.files import File

from apps.orders.models import Order, ShippingDocument
from apps.orders.services.documents import add_document


def add_erp_document(
    *, order: Order, file: "File[Any]", kind: str, client_id: str = "", **values: Any
) -> tuple[ShippingDocument, bool]:
    """Without `client_id`, the same content, kind and lot count as the same document."""
    if not client_id:
        digest = hashlib.sha256(f"{kind}\n{values.get('lot_number', '')}\n".encode())
        for chunk in file.chunks():
            digest.update(chunk)
        client_id = digest.hexdigest()
    return add_document(order=order, file=file, kind=kind, client_id=client_id, **values)
