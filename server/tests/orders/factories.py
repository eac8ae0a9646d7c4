from datetime import date
from decimal import Decimal

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, FileField

from apps.orders.models import (
    DocumentKind,
    Order,
    OrderLine,
    Position,
    Shipment,
    ShipmentLine,
    ShipmentMode,
    ShippingDocument,
    Unit,
)
from apps.orders.services.summaries import refresh_order_summaries
from tests.accounts.factories import CompanyFactory
from tests.catalog.factories import ProductFactory

PDF_BYTES = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


class SummarizedFactory(DjangoModelFactory):
    """Refreshes the summary of the created row's order, as the services do."""

    class Meta:
        abstract = True

    @classmethod
    def get_order_id(cls, instance):
        return instance.order_id

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        instance = super()._create(model_class, *args, **kwargs)
        refresh_order_summaries(order_ids=[cls.get_order_id(instance)])
        return instance


class OrderFactory(SummarizedFactory):
    class Meta:
        model = Order

    number = factory.Sequence(lambda index: f"SO-{index:05}")
    company = factory.SubFactory(CompanyFactory)
    order_date = date(2027, 1, 4)

    @classmethod
    def get_order_id(cls, instance):
        return instance.id


class OrderLineFactory(SummarizedFactory):
    class Meta:
        model = OrderLine

    order = factory.SubFactory(OrderFactory)
    line_number = factory.Sequence(lambda index: index + 1)
    product = factory.SubFactory(ProductFactory)
    product_code = factory.SelfAttribute("product.code")
    product_name = factory.SelfAttribute("product.name")
    quantity = Decimal("12.500")
    unit = Unit.TONNE


class ShipmentFactory(SummarizedFactory):
    class Meta:
        model = Shipment

    order = factory.SubFactory(OrderFactory)
    company = factory.SelfAttribute("order.company")
    number = factory.Sequence(lambda index: f"SH-{index:05}")
    mode = ShipmentMode.TRUCK


class ShipmentLineFactory(SummarizedFactory):
    class Meta:
        model = ShipmentLine

    shipment = factory.SubFactory(ShipmentFactory)
    order_line = factory.SubFactory(
        OrderLineFactory, order=factory.SelfAttribute("..shipment.order")
    )
    quantity = Decimal("5.000")

    @classmethod
    def get_order_id(cls, instance):
        return instance.shipment.order_id


class PositionFactory(DjangoModelFactory):
    class Meta:
        model = Position

    shipment = factory.SubFactory(ShipmentFactory)
    company = factory.SelfAttribute("shipment.order.company")
    lat = 29.8
    lng = 126.2
    at = factory.LazyFunction(timezone.now)


class ShippingDocumentFactory(SummarizedFactory):
    class Meta:
        model = ShippingDocument

    order = factory.SubFactory(OrderFactory)
    kind = DocumentKind.INVOICE
    title = "Invoice"
    file = FileField(data=PDF_BYTES)
    file_name = "invoice.pdf"
    mime_type = "application/pdf"
    size_bytes = len(PDF_BYTES)
