import hashlib
import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.common.database import system_scope
from apps.common.errors import UnauthorizedError
from apps.integration.models import ApiKey

PREFIX_LENGTH = 10
LAST_USE_RESOLUTION = timedelta(minutes=1)


def hash_secret(secret: str) -> str:
    # The secret has 256 random bits, so a slow password hash would add nothing.
    return hashlib.sha256(secret.encode()).hexdigest()


def issue_api_key(*, api_key: ApiKey) -> None:
    """Save `api_key` with a new secret, which only this instance holds, as `secret`."""
    api_key.secret = f"mr_{secrets.token_urlsafe(32)}"
    api_key.prefix = api_key.secret[:PREFIX_LENGTH]
    api_key.secret_hash = hash_secret(api_key.secret)
    api_key.save()


def revoke_api_keys(*, api_keys: QuerySet[ApiKey]) -> int:
    return api_keys.filter(revoked_at=None).update(revoked_at=timezone.now())


@system_scope()
def authenticate_api_key(secret: str) -> ApiKey:
    api_key = ApiKey.objects.filter(secret_hash=hash_secret(secret), revoked_at=None).first()
    if api_key is None:
        raise UnauthorizedError("invalid_api_key", "This API key is unknown or was revoked.")
    if not api_key.last_used_at or timezone.now() - api_key.last_used_at > LAST_USE_RESOLUTION:
        # Inside the transaction, the row lock would serialize the key's concurrent requests.
        transaction.on_commit(lambda: record_use(api_key), robust=True)
    return api_key


@system_scope()
def record_use(api_key: ApiKey) -> None:
    ApiKey.objects.filter(id=api_key.id).update(last_used_at=timezone.now())
