import factory

from apps.orders.models import DocumentKind, ShippingDocument
from tests.attachments.factories import StoredFileFactory
from tests.orders.factories import OrderFactory


class ShippingDocumentFactory(StoredFileFactory):
    class Meta:
        model = ShippingDocument

    order = factory.SubFactory(OrderFactory)
    kind = DocumentKind.INVOICE
    title = "Invoice"
