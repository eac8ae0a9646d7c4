from functools import cached_property

from django import forms
from django.shortcuts import get_object_or_404

from apps.catalog.models import Product, TechFile
from apps.catalog.services import add_tech_file, remove_tech_file, replace_tech_file, save_product
from apps.portal.forms.products import FileForm, ProductForm, TechFileForm
from apps.portal.pages.base import AddPage, RecordFormPage, RecordPage
from apps.portal.pages.files import DownloadPage


class AddProductPage(AddPage[Product]):
    model = Product
    title = submit_label = "Add product"
    form_class = ProductForm
    success_message = "The product is added. You can now add its technical files."

    def save(self, form: ProductForm) -> None:
        self.record = save_product(product=form.instance)


class ProductPage(RecordFormPage[Product]):
    model = Product


class EditProductPage(ProductPage):
    template_name = "portal/product.html"
    title = "Edit product"
    form_class = ProductForm

    def save(self, form: ProductForm) -> None:
        save_product(product=form.instance)


class ArchiveProductPage(ProductPage):
    title = submit_label = "Archive product"
    description = "It leaves the catalogue, and past orders keep it. You can restore it later."
    success_message = "The product is archived."

    def save(self, form: forms.Form) -> None:
        self.record.is_archived = True
        save_product(product=self.record)


class RestoreProductPage(ProductPage):
    title = submit_label = "Restore product"
    success_message = "The product is back in the catalogue."

    def save(self, form: forms.Form) -> None:
        self.record.is_archived = False
        save_product(product=self.record)


class AddTechFilePage(ProductPage):
    title = "Add technical file"
    description = "Every customer can download it from the product's screen."
    form_class = TechFileForm
    submit_label = "Add file"
    success_message = "The file is added."

    def save(self, form: TechFileForm) -> None:
        add_tech_file(product=self.record, **form.cleaned_data)


class TechFilePage(RecordPage[Product]):
    model = Product

    @cached_property
    def item(self) -> TechFile:
        return get_object_or_404(self.record.tech_files, id=self.kwargs["item_id"])


class ReplaceTechFilePage(ProductPage, TechFilePage):
    title = submit_label = "Replace file"
    description = "Customers who saved the old file are told that a newer version is available."
    form_class = FileForm
    success_message = "The file is replaced."

    def save(self, form: FileForm) -> None:
        replace_tech_file(tech_file=self.item, **form.cleaned_data)


class RemoveTechFilePage(ProductPage, TechFilePage):
    title = submit_label = "Remove file"
    description = "The file is deleted for good. Download histories show it as withdrawn."
    success_message = "The file is removed."
    is_destructive = True

    def save(self, form: forms.Form) -> None:
        remove_tech_file(tech_file=self.item)


class DownloadTechFilePage(DownloadPage[Product], TechFilePage):
    def get_file(self) -> TechFile:
        return self.item
