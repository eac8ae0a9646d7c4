from django.contrib.auth.forms import SetPasswordForm
from django.contrib.auth.views import PasswordResetConfirmView
from django.http import HttpResponse
from django.shortcuts import render

from apps.accounts.models import User
from apps.accounts.services.passwords import set_password


class SetPasswordPage(PasswordResetConfirmView):
    """The page that invitation and reset links open."""

    template_name = "accounts/set_password.html"

    def get_user(self, uidb64: str) -> User | None:
        user = super().get_user(uidb64)
        return user if isinstance(user, User) and user.is_active else None

    def form_valid(self, form: "SetPasswordForm[User]") -> HttpResponse:
        set_password(user=form.user, password=form.cleaned_data["new_password1"])
        return render(self.request, "accounts/password_saved.html", {"account": form.user})
