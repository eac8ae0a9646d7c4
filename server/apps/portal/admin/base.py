from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.views import View
from unfold.admin import ModelAdmin
from unfold.contrib.filters.admin import AutocompleteSelectFilter, RadioFilter
from unfold.paginator import InfinitePaginator

from apps.common.search import normalize_search_text

RECORD = "<uuid:record_id>"
ITEM = "<uuid:item_id>"

COMPANY_FILTER = ("company", AutocompleteSelectFilter)
COMPANY_PARAMETER = "company__id__exact"


class PortalAdmin(ModelAdmin):
    """A list whose rows open `pages`. Django's own forms would write past the services."""

    # The route and the view of each page, by the last part of its URL name.
    pages: dict[str, tuple[str, type[View]]] = {}

    # Shown while the list has no rows.
    empty_hint = "Add one, or import a file of them."

    object_history_template = "portal/history.html"
    list_per_page = 50
    list_filter_submit = True
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER

    def get_urls(self) -> list[URLPattern]:
        prefix = f"{self.opts.app_label}_{self.opts.model_name}"
        page_urls = [
            path(route, self.admin_site.admin_view(page.as_view()), name=f"{prefix}_{name}")
            for name, (route, page) in self.pages.items()
        ]
        stock_names = (f"{prefix}_changelist", f"{prefix}_history")
        return page_urls + [url for url in super().get_urls() if url.name in stock_names]

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        """Allow the filters' parameters only. Django would allow any column, `password` too."""
        return lookup in {
            COMPANY_PARAMETER if item is COMPANY_FILTER else getattr(item, "parameter_name", None)
            for item in self.list_filter
        }

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        # The autocomplete view does not validate its term, and PostgreSQL refuses NUL.
        return super().get_search_results(request, queryset, search_term.replace("\x00", ""))

    def has_add_permission(self, request: HttpRequest) -> bool:
        return "add" in self.pages

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class LargeTableAdmin(PortalAdmin):
    """Counts no rows, and searches only the model's `search_text`, which has a trigram index."""

    paginator = InfinitePaginator
    list_disable_select_all = True
    # Only the default ordering has an index under every filter.
    sortable_by = ()
    search_fields = ("search_text",)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        words = set(normalize_search_text(search_term).split())
        return queryset.filter(*(Q(search_text__contains=word) for word in words)), False


class ConditionFilter(RadioFilter):
    def get_options(self) -> dict[str, tuple[str, Q]]:
        """Return the label and the condition of each parameter value."""
        raise NotImplementedError

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(value, label) for value, (label, _) in self.get_options().items()]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        _, condition = self.get_options().get(self.value() or "", ("", Q()))
        return queryset.filter(condition)
