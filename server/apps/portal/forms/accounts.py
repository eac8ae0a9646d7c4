from typing import Any

from django import forms

from apps.accounts.models import Company, Role, User
from apps.portal.forms.widgets import build_autocomplete


class ManagerField(forms.ModelChoiceField[User]):
    def __init__(self, **options: Any) -> None:
        managers = User.objects.filter(role=Role.MANAGER, is_active=True)
        super().__init__(managers, widget=build_autocomplete(Company.manager.field), **options)


class CompanyForm(forms.ModelForm[Company]):
    manager = ManagerField(
        label="Account manager",
        help_text="A company's users can be invited once it has an account manager.",
    )

    class Meta:
        model = Company
        fields = ["name", "customer_number", "industry", "manager"]
        help_texts = {"customer_number": "The company's key in your ERP and in import files."}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # A manager can be replaced but not removed, or the company's inquiries would reach nobody.
        self.fields["manager"].required = self.instance.manager_id is not None


class ReassignmentForm(forms.Form):
    manager = ManagerField(label="New account manager")


class UserForm(forms.ModelForm[User]):
    role = forms.ChoiceField(
        choices=Role.choices, help_text="A new role or company signs the user out of the app."
    )

    class Meta:
        model = User
        fields = ["name", "email", "role", "company"]
        widgets = {"company": build_autocomplete(User.company.field)}
        help_texts = {
            "company": "A customer needs one. Account managers and administrators have none."
        }
        error_messages = {"email": {"unique": "Another user has this email."}}

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()

    def clean_company(self) -> Company | None:
        if self.cleaned_data.get("role") != Role.CUSTOMER:
            return None
        company: Company | None = self.cleaned_data["company"]
        if company is None:
            raise forms.ValidationError("Choose the customer's company.")
        return company


class NewUserForm(UserForm):
    role = forms.ChoiceField(choices=Role.choices)
    should_invite = forms.BooleanField(
        label="Send the invitation now", required=False, initial=True
    )


class SuccessorForm(forms.Form):
    """Asks who takes over the companies of `user`, and has no field if there are none."""

    successor = ManagerField(help_text="The account manager who takes over their companies.")

    def __init__(self, *, user: User, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        if not user.managed_companies.exists():
            del self.fields["successor"]
