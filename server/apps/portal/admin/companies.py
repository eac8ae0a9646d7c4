from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponseBase

from apps.accounts.models import Company, Role, User
from apps.portal.admin.base import RECORD, ConditionFilter, PortalAdmin
from apps.portal.pages.companies import AddCompanyPage, EditCompanyPage, ReassignCompaniesPage
from apps.portal.templatetags.portal import render_link, render_pill


class ManagerFilter(ConditionFilter):
    title = "account manager"
    parameter_name = "manager"

    def get_options(self) -> dict[str, tuple[str, Q]]:
        managers = User.objects.filter(role=Role.MANAGER, is_active=True).order_by("name")
        options = {str(manager.id): (manager.name, Q(manager=manager)) for manager in managers}
        return {"none": ("No manager", Q(manager=None)), **options}


@admin.register(Company)
class CompanyAdmin(PortalAdmin):
    pages = {"add": ("add/", AddCompanyPage), "change": (f"{RECORD}/change/", EditCompanyPage)}
    list_display = ("name", "customer_number", "industry", "render_manager")
    list_select_related = ("manager",)
    list_filter = (ManagerFilter,)
    ordering = ("name",)
    search_fields = ("name", "customer_number")
    search_help_text = "Name or customer number"
    actions = ("reassign_companies",)

    @admin.display(description="Account manager", ordering="manager__name")
    def render_manager(self, company: Company) -> str:
        return render_link(company.manager) if company.manager else render_pill("open", "None")

    @admin.action(description="Assign an account manager")
    def reassign_companies(
        self, request: HttpRequest, companies: QuerySet[Company]
    ) -> HttpResponseBase:
        return ReassignCompaniesPage.as_view(companies=companies)(request)
