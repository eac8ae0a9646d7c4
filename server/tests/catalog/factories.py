import factory
from factory.django import DjangoModelFactory

from apps.catalog.models import Bookmark, Product, TechFile
from apps.catalog.services import save_product
from tests.attachments.factories import StoredFileFactory


class ProductFactory(DjangoModelFactory):
    class Meta:
        model = Product

    code = factory.Sequence(lambda index: f"P-{index:04}")
    name = factory.Sequence(lambda index: f"Product {index}")

    @classmethod
    def _create(cls, model_class, **fields):
        return save_product(product=model_class(**fields))


class TechFileFactory(StoredFileFactory):
    class Meta:
        model = TechFile

    product = factory.SubFactory(ProductFactory)
    title = "Technical data sheet"


class BookmarkFactory(DjangoModelFactory):
    class Meta:
        model = Bookmark

    product = factory.SubFactory(ProductFactory)
