from collections.abc import Iterator
from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import pluralize

from apps.catalog.models import Product
from apps.portal.admin.base import ITEM, RECORD, LargeTableAdmin
from apps.portal.pages import products
from apps.portal.templatetags.portal import render_pill


class ArchiveFilter(admin.SimpleListFilter):
    """Defaults to listed products, which are the rows of the name index."""

    title = parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("archived", "Archived")]

    def choices(self, changelist: Any) -> Iterator[Any]:
        default_choice, *other_choices = super().choices(changelist)
        yield {**default_choice, "display": "Listed"}
        yield from other_choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[Product]) -> QuerySet[Product]:
        return queryset.filter(is_archived=self.value() == "archived")


@admin.register(Product)
class ProductAdmin(LargeTableAdmin):
    pages = {
        "add": ("add/", products.AddProductPage),
        "change": (f"{RECORD}/change/", products.EditProductPage),
        "archive": (f"{RECORD}/archive/", products.ArchiveProductPage),
        "restore": (f"{RECORD}/restore/", products.RestoreProductPage),
        "add_file": (f"{RECORD}/files/add/", products.AddTechFilePage),
        "download_file": (f"{RECORD}/files/{ITEM}/", products.DownloadTechFilePage),
        "replace_file": (f"{RECORD}/files/{ITEM}/replace/", products.ReplaceTechFilePage),
        "remove_file": (f"{RECORD}/files/{ITEM}/remove/", products.RemoveTechFilePage),
    }
    list_display = ("name", "code", "get_form_name", "format_industries", "render_status")
    list_filter = (ArchiveFilter,)
    list_filter_submit = False
    ordering = ("sort_name", "code")
    search_help_text = "Name, code or search term"
    actions = ("archive_products", "restore_products")

    # "form" in list_display would resolve to ModelAdmin.form.
    @admin.display(description="Form")
    def get_form_name(self, product: Product) -> str:
        return product.form

    @admin.display(description="Industries")
    def format_industries(self, product: Product) -> str:
        return ", ".join(product.industries)

    @admin.display(description="Status")
    def render_status(self, product: Product) -> str:
        if product.is_archived:
            return render_pill("archived", "Archived")
        return render_pill("listed", "Listed")

    @admin.action(description="Archive")
    def archive_products(self, request: HttpRequest, selection: QuerySet[Product]) -> None:
        count = selection.update(is_archived=True)
        messages.success(request, f"Archived {count:,} product{pluralize(count)}.")

    @admin.action(description="Restore")
    def restore_products(self, request: HttpRequest, selection: QuerySet[Product]) -> None:
        count = selection.update(is_archived=False)
        messages.success(request, f"Restored {count:,} product{pluralize(count)}.")
