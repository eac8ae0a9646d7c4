from functools import cached_property

from django import forms
from django.shortcuts import get_object_or_404

from apps.orders.models import Order, ShippingDocument
from apps.orders.services.documents import add_document, withdraw_document
from apps.portal.forms.orders import DocumentForm
from apps.portal.pages.base import RecordPage
from apps.portal.pages.files import DownloadPage
from apps.portal.pages.orders import OrderPage


class AddDocumentPage(OrderPage):
    title = submit_label = "Add document"
    description = "The customer is notified and can download it in the app."
    form_class = DocumentForm
    success_message = "The document is added."

    def save(self, form: DocumentForm) -> None:
        add_document(order=self.record, actor=self.administrator, **form.cleaned_data)


class DocumentPage(RecordPage[Order]):
    model = Order

    @cached_property
    def item(self) -> ShippingDocument:
        return get_object_or_404(self.record.documents, id=self.kwargs["item_id"])


class WithdrawDocumentPage(OrderPage, DocumentPage):
    title = submit_label = "Withdraw document"
    description = "Customers can no longer download it, and the app deletes their saved copies."
    success_message = "The document is withdrawn."
    is_destructive = True

    def save(self, form: forms.Form) -> None:
        withdraw_document(document=self.item, actor=self.administrator)


class DownloadDocumentPage(DownloadPage[Order], DocumentPage):
    def get_file(self) -> ShippingDocument:
        return self.item
