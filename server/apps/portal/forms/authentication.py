from typing import Any

from django import forms
from django.contrib.auth.forms import AuthenticationForm

from apps.accounts.services.sign_ins import verify_credentials
from apps.accounts.throttling import get_client_address
from apps.common.errors import ApplicationError


class SignInForm(AuthenticationForm):
    username = forms.EmailField(
        widget=forms.EmailInput({"autocomplete": "username", "autofocus": True})
    )

    def clean(self) -> dict[str, Any]:
        if self.errors or self.request is None:
            return self.cleaned_data
        try:
            user = verify_credentials(
                email=self.cleaned_data["username"],
                password=self.cleaned_data["password"],
                client_address=get_client_address(self.request),
            )
        except ApplicationError as error:
            raise forms.ValidationError(error.message) from error
        if not user.is_staff:
            raise forms.ValidationError(
                "This portal is for administrators. Sign in to the Millrace app instead."
            )
        self.user_cache = user
        return self.cleaned_data


class ForgotPasswordForm(forms.Form):
    email = forms.EmailField(
        widget=forms.EmailInput({"autocomplete": "username", "autofocus": True})
    )
