"""Limits on sign-in and reset attempts. They are counted in PostgreSQL, across processes."""

from dataclasses import dataclass
from datetime import timedelta

from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.throttling import BaseThrottle

from apps.accounts.models import ThrottledAttempt
from apps.common.database import system_scope
from apps.common.errors import ThrottledError

ATTEMPT_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class AttemptLimits:
    """Attempts per ATTEMPT_WINDOW. `per_address` is high because an office shares one."""

    name: str
    per_email_and_address: int
    per_email: int
    per_address: int


SIGN_IN_LIMITS = AttemptLimits("sign_in", per_email_and_address=10, per_email=50, per_address=300)
RESET_LIMITS = AttemptLimits("reset", per_email_and_address=3, per_email=5, per_address=100)


def get_client_address(request: HttpRequest) -> str:
    return BaseThrottle().get_ident(request)  # type: ignore[arg-type]


def record_attempt(*, limits: AttemptLimits, email: str, client_address: str) -> list[int]:
    """Count one attempt and return its row ids, or raise ThrottledError past a limit."""
    limit_by_subject = {
        f"email:{email.lower()} address:{client_address}": limits.per_email_and_address,
        f"email:{email.lower()}": limits.per_email,
        f"address:{client_address}": limits.per_address,
    }
    limit_by_key = {
        salted_hmac(limits.name, subject, algorithm="sha256").hexdigest(): limit
        for subject, limit in limit_by_subject.items()
    }
    # The rows are committed before they are counted, so concurrent attempts count each other.
    with system_scope():
        attempts = ThrottledAttempt.objects.bulk_create(
            ThrottledAttempt(key=key) for key in limit_by_key
        )
    attempt_ids = [attempt.id for attempt in attempts]

    recent = ThrottledAttempt.objects.filter(created_at__gt=timezone.now() - ATTEMPT_WINDOW)
    with system_scope():
        is_throttled = any(
            recent.filter(key=key).count() > limit for key, limit in limit_by_key.items()
        )
    if is_throttled:
        delete_attempts(attempt_ids)
        raise ThrottledError(
            "Too many attempts. Try again in 15 minutes.",
            retry_after_seconds=ATTEMPT_WINDOW.seconds,
        )
    return attempt_ids


@system_scope()
def delete_attempts(attempt_ids: list[int]) -> None:
    ThrottledAttempt.objects.filter(id__in=attempt_ids).delete()
