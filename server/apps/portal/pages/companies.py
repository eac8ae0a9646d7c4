from typing import Any

from django.db.models import QuerySet

from apps.accounts.models import Company, User
from apps.accounts.services.companies import assign_manager
from apps.portal.forms.accounts import CompanyForm, ReassignmentForm
from apps.portal.pages.base import AddPage, FormPage, RecordFormPage, log_change
from apps.portal.services.accounts import save_company

PREVIEW_ROW_COUNT = 10


class AddCompanyPage(AddPage[Company]):
    model = Company
    title = submit_label = "Add company"
    form_class = CompanyForm
    success_message = "The company is added."

    def save(self, form: CompanyForm) -> None:
        self.record = form.instance
        save_company(company=self.record, has_new_manager=True)


class EditCompanyPage(RecordFormPage[Company]):
    model = Company
    template_name = "portal/company.html"
    title = "Edit company"
    form_class = CompanyForm

    def get_users(self) -> QuerySet[User]:
        return self.record.users.order_by("-is_active", "name")[:PREVIEW_ROW_COUNT]

    def save(self, form: CompanyForm) -> None:
        save_company(company=form.instance, has_new_manager="manager" in form.changed_data)


class ReassignCompaniesPage(FormPage):
    """The second step of a list action. Both steps post the selection to the list's URL."""

    template_name = "portal/reassign_companies.html"
    title = "Assign an account manager"
    description = "The manager sees these companies' orders, inquiries and chat at once."
    form_class = ReassignmentForm
    submit_label = "Assign manager"
    success_message = "The account manager is assigned."
    companies = Company.objects.none()

    def get_form(self, form_class: Any = None) -> ReassignmentForm:
        return ReassignmentForm(self.request.POST if "is_confirmed" in self.request.POST else None)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        preview = self.companies[:PREVIEW_ROW_COUNT]
        return super().get_context_data(
            opts=Company._meta,
            preview=preview,
            remaining_count=self.companies.count() - len(preview),
            selected_ids=self.request.POST.getlist("_selected_action"),
            **kwargs,
        )

    def get_return_url(self) -> str:
        return self.request.get_full_path()

    def save(self, form: ReassignmentForm) -> None:
        companies = list(self.companies)
        assign_manager(companies=companies, manager=form.cleaned_data["manager"])
        log_change(user=self.administrator, records=companies, message=self.title)
