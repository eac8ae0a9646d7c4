import factory
from factory.django import DjangoModelFactory

from apps.attachments.models import Attachment
from tests.accounts.factories import CustomerFactory
from tests.support.files import build_pdf_content

PDF_CONTENT = build_pdf_content()


class StoredFileFactory(DjangoModelFactory):
    file = factory.django.FileField(data=PDF_CONTENT)
    file_name = "document.pdf"
    mime_type = "application/pdf"
    size_bytes = len(PDF_CONTENT)


class AttachmentFactory(StoredFileFactory):
    """An unused upload."""

    class Meta:
        model = Attachment

    uploader = factory.SubFactory(CustomerFactory)
