from functools import partial

from asgiref.sync import async_to_sync
from celery import shared_task
from django.contrib.sessions.models import Session
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.models import SignIn, ThrottledAttempt, User
from apps.accounts.password_mail import send_password_mail
from apps.accounts.selectors import list_company_members
from apps.accounts.sockets import Frame, send_frame_to_users
from apps.accounts.throttling import ATTEMPT_WINDOW
from apps.common.database import system_scope, try_transaction_lock
from apps.common.mail import attempt_delivery


@shared_task
def broadcast_user_frame(user_ids: list[str], frame: Frame) -> None:
    async_to_sync(send_frame_to_users)("push", user_ids, frame)


@shared_task
def broadcast_company_frame(company_id: str, frame: Frame) -> None:
    with system_scope():
        members = list_company_members(company_ids=[company_id])
        user_ids = list(members.values_list("id", flat=True))
    async_to_sync(send_frame_to_users)("push", user_ids, frame)


@shared_task
def send_password_mails() -> None:
    """Send each waiting mail. One that SMTP does not accept waits for the next run."""
    waiting_users = User.objects.filter(password_mail_requested_at__isnull=False)
    with system_scope():
        user_ids = list(
            waiting_users.order_by("password_mail_requested_at").values_list("id", flat=True)
        )

    for user_id in user_ids:
        with system_scope():
            # A row lock would make the user's requests wait for the SMTP server.
            if not try_transaction_lock(f"password_mail:{user_id}"):
                continue
            user = waiting_users.filter(id=user_id).first()
            if user and attempt_delivery(partial(send_password_mail, user)):
                User.objects.filter(
                    id=user_id, password_mail_requested_at=user.password_mail_requested_at
                ).update(password_mail_requested_at=None)


@shared_task
@system_scope()
def purge_expired_credentials() -> None:
    now = timezone.now()
    SignIn.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
    ThrottledAttempt.objects.filter(created_at__lt=now - ATTEMPT_WINDOW).delete()
    Session.objects.filter(expire_date__lt=now).delete()
