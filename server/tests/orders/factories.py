from datetime import date
from decimal import Decimal

import factory
from factory.django import DjangoModelFactory

from apps.orders.models import Order, OrderLine, Unit
from tests.accounts.factories import CompanyFactory
from tests.catalog.factories import ProductFactory


class OrderFactory(DjangoModelFactory):
    class Meta:
        model = Order

    number = factory.Sequence(lambda index: f"SO-{index:05}")
    company = factory.SubFactory(CompanyFactory)
    order_date = date(2027, 1, 4)


class OrderLineFactory(DjangoModelFactory):
    class Meta:
        model = OrderLine

    order = factory.SubFactory(OrderFactory)
    line_number = factory.Sequence(lambda index: index + 1)
    product = factory.SubFactory(ProductFactory)
    product_code = factory.SelfAttribute("product.code")
    product_name = factory.SelfAttribute("product.name")
    quantity = Decimal("12.500")
    unit = Unit.TONNE
