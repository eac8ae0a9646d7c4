from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.services.sign_ins import revoke_user_sign_ins
from apps.accounts.tasks import send_password_mails
from apps.accounts.throttling import RESET_LIMITS, record_attempt
from apps.common.database import system_scope
from apps.common.errors import ConflictError
from apps.common.tasks import enqueue_after_commit


def request_password_reset(*, email: str, client_address: str) -> None:
    """Queue a reset mail. The work is the same whether or not `email` has an account."""
    record_attempt(limits=RESET_LIMITS, email=email, client_address=client_address)
    was_invited = Q(invited_at__isnull=False) | Q(activated_at__isnull=False)
    with system_scope():
        users = User.objects.filter(was_invited, email=email.lower(), is_active=True)
        users.update(password_mail_requested_at=timezone.now())
        enqueue_after_commit(send_password_mails)


def invite_user(*, user: User) -> None:
    """Queue the first invitation mail, or another one."""
    if not user.is_active:
        raise ConflictError("user_deactivated", f"{user.name} is deactivated.")
    if user.activated_at is not None:
        raise ConflictError("already_accepted", f"{user.name} has already accepted an invitation.")
    if user.company is not None and user.company.manager_id is None:
        raise ConflictError(
            "company_without_manager",
            f"{user.company.name} needs an account manager before {user.name} can be invited.",
        )
    user.invited_at = user.password_mail_requested_at = timezone.now()
    user.save(update_fields=["invited_at", "password_mail_requested_at"])
    enqueue_after_commit(send_password_mails)


@transaction.atomic
def set_password(*, user: User, password: str) -> None:
    user.set_password(password)
    user.activated_at = user.activated_at or timezone.now()
    user.save(update_fields=["password", "activated_at"])
    revoke_user_sign_ins(user=user)
