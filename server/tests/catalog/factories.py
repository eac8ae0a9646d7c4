import factory
from factory.django import DjangoModelFactory

from apps.catalog.models import Product


class ProductFactory(DjangoModelFactory):
    class Meta:
        model = Product

    code = factory.Sequence(lambda index: f"P-{index:04}")
    name = factory.Sequence(lambda index: f"Product {index}")
