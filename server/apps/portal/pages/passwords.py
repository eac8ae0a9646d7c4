from typing import Any

from django.contrib.auth import update_session_auth_hash
from django.contrib.auth.forms import PasswordChangeForm
from django.http import HttpResponse
from django.shortcuts import render
from django.views.generic import FormView

from apps.accounts.services.passwords import request_password_reset, set_password
from apps.accounts.throttling import get_client_address
from apps.common.errors import ThrottledError
from apps.portal.forms.authentication import ForgotPasswordForm
from apps.portal.forms.errors import add_application_error
from apps.portal.pages.base import FormPage


class ForgotPasswordPage(FormView[ForgotPasswordForm]):
    template_name = "portal/forgot_password.html"
    form_class = ForgotPasswordForm

    def form_valid(self, form: ForgotPasswordForm) -> HttpResponse:
        email = form.cleaned_data["email"]
        try:
            request_password_reset(email=email, client_address=get_client_address(self.request))
        except ThrottledError as error:
            add_application_error(form, error)
            return self.form_invalid(form)
        return render(self.request, self.template_name, {"recipient": email})


class ChangePasswordPage(FormPage):
    title = "Change password"
    description = "You stay signed in here, and are signed out everywhere else."
    form_class = PasswordChangeForm
    submit_label = "Change password"
    success_message = "Your password is changed."

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "user": self.administrator}

    def save(self, form: Any) -> None:
        set_password(user=self.administrator, password=form.cleaned_data["new_password1"])
        update_session_auth_hash(self.request, self.administrator)
