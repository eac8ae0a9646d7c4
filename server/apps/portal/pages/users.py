from typing import Any

from django import forms

from apps.accounts.models import Company, Role, User
from apps.accounts.services.passwords import invite_user
from apps.accounts.services.users import create_user, deactivate_user, reactivate_user, update_user
from apps.meetings.services import transfer_meetings
from apps.portal.forms.accounts import NewUserForm, SuccessorForm, UserForm
from apps.portal.pages.base import AddPage, RecordFormPage
from apps.portal.pages.companies import PREVIEW_ROW_COUNT
from apps.portal.selectors.accounts import is_anonymized
from apps.portal.services.accounts import require_not_anonymized, require_other_administrator


class InitialUserForm(forms.Form):
    """The query parameters that prefill a new user."""

    role = forms.ChoiceField(choices=Role.choices)
    company = forms.ModelChoiceField(Company.objects.all())


class AddUserPage(AddPage[User]):
    model = User
    title = submit_label = "Add user"
    description = "They choose their own password through the link in their invitation."
    form_class = NewUserForm
    success_message = "The user is added."

    def get_initial(self) -> dict[str, Any]:
        parameters = InitialUserForm(self.request.GET)
        parameters.full_clean()
        return parameters.cleaned_data

    def save(self, form: NewUserForm) -> None:
        values = dict(form.cleaned_data)
        should_invite = values.pop("should_invite")
        self.record = create_user(**values)
        if should_invite:
            invite_user(user=self.record)


class UserPage(RecordFormPage[User]):
    model = User


class EditUserPage(UserPage):
    template_name = "portal/user.html"
    title = "Edit user"
    form_class = UserForm

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            is_anonymized=is_anonymized(user=self.record),
            companies=self.record.managed_companies.order_by("name")[:PREVIEW_ROW_COUNT],
            **kwargs,
        )

    def save(self, form: UserForm) -> None:
        require_not_anonymized(user=self.record)
        if form.cleaned_data["role"] != Role.ADMIN:
            require_other_administrator(user=self.record)
        update_user(user=self.record, **form.cleaned_data)
        if self.record.role == Role.CUSTOMER:
            # Row policies hide a customer from other companies, and with them their meetings.
            transfer_meetings(user=self.record)


class InviteUserPage(UserPage):
    title = submit_label = "Send invitation"
    success_message = "The invitation is on its way."

    def save(self, form: forms.Form) -> None:
        invite_user(user=self.record)


class DeactivateUserPage(UserPage):
    title = submit_label = "Deactivate user"
    description = "They are signed out at once. Their records stay, and you can reactivate them."
    form_class = SuccessorForm
    success_message = "The user is deactivated."
    is_destructive = True

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "user": self.record}

    def save(self, form: SuccessorForm) -> None:
        require_other_administrator(user=self.record)
        deactivate_user(user=self.record, **form.cleaned_data)


class ReactivateUserPage(UserPage):
    title = submit_label = "Reactivate user"
    success_message = "The user is reactivated."

    def save(self, form: forms.Form) -> None:
        require_not_anonymized(user=self.record)
        reactivate_user(user=self.record)
