from argparse import ArgumentParser
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from apps.accounts.models import Role
from apps.accounts.password_mail import build_password_link
from apps.accounts.services.users import create_user
from apps.common.database import system_scope
from apps.portal.forms.accounts import UserForm


class Command(BaseCommand):
    help = "Create an administrator and print the link that sets their password."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument("--name", required=True)

    @system_scope()
    def handle(self, *args: Any, email: str, name: str, **options: Any) -> None:
        form = UserForm({"email": email, "name": name, "role": Role.ADMIN})
        if not form.is_valid():
            field, errors = next(iter(form.errors.items()))
            raise CommandError(f"--{field}: {errors[0]}")

        user = create_user(**form.cleaned_data)
        # An invited user can request a new link on the sign-in page when this one expires.
        user.invited_at = user.created_at
        user.save(update_fields=["invited_at"])
        valid_hours = settings.PASSWORD_RESET_TIMEOUT // 3600
        self.stdout.write(f"Created {user.email}. Choose a password within {valid_hours} hours:")
        self.stdout.write(build_password_link(user))
