from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.urls import reverse
from django.utils.http import urlsafe_base64_encode

from apps.accounts.models import User
from apps.common.mail import send_template_mail


def build_password_link(user: User) -> str:
    """Return a link that expires and that stops working once the password changes."""
    encoded_id = urlsafe_base64_encode(str(user.id).encode())
    token = default_token_generator.make_token(user)
    return settings.PUBLIC_URL + reverse("set_password", args=[encoded_id, token])


def send_password_mail(user: User) -> None:
    is_invitation = user.activated_at is None
    send_template_mail(
        recipient=user.email,
        subject="Your invitation to Millrace" if is_invitation else "Reset your Millrace password",
        template_name="accounts/password_mail",
        context={
            "name": user.name,
            "is_invitation": is_invitation,
            "link": build_password_link(user),
            "valid_hours": settings.PASSWORD_RESET_TIMEOUT // 3600,
        },
    )
