from django.contrib import admin
from django.db.models import F, Q

from apps.portal.admin.base import RECORD, ConditionFilter, PortalAdmin
from apps.portal.pages.deletion_requests import DeletionRequestPage
from apps.portal.templatetags.portal import render_pill
from apps.privacy.models import DeletionRequest


class StatusFilter(ConditionFilter):
    title = parameter_name = "status"

    def get_options(self) -> dict[str, tuple[str, Q]]:
        return {
            "open": ("Open", Q(completed_at=None)),
            "completed": ("Completed", Q(completed_at__isnull=False)),
        }


@admin.register(DeletionRequest)
class DeletionRequestAdmin(PortalAdmin):
    pages = {"change": (f"{RECORD}/change/", DeletionRequestPage)}
    list_display = ("user", "get_company_name", "created_at", "render_status", "completed_at")
    list_select_related = ("user__company",)
    list_filter = (StatusFilter,)
    ordering = (F("completed_at").desc(nulls_first=True), "created_at")
    sortable_by = ()
    search_fields = ("user__name", "user__email")
    search_help_text = "Name or email"
    empty_hint = "A request appears here when someone asks for it in the app."

    @admin.display(description="Company")
    def get_company_name(self, deletion_request: DeletionRequest) -> str | None:
        company = deletion_request.user.company
        return company.name if company else None

    @admin.display(description="Status")
    def render_status(self, deletion_request: DeletionRequest) -> str:
        if deletion_request.completed_at:
            return render_pill("completed", "Completed")
        return render_pill("open", "Open")
