from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.errors import UnauthorizedError


class SessionExpiredError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("session_expired", "Your session has expired. Sign in again.")


def enter_user_scope(sign_in_id: UUID) -> User:
    """Return the sign-in's user, and show only that user's rows until the transaction ends."""
    for user in User.objects.raw("SELECT * FROM enter_user_scope(%s)", [sign_in_id]):
        return user
    raise SessionExpiredError


@contextmanager
def user_scope(sign_in_id: UUID) -> Iterator[User]:
    """Run the block in a transaction as the sign-in's user, outside an HTTP request."""
    with transaction.atomic():
        yield enter_user_scope(sign_in_id)
