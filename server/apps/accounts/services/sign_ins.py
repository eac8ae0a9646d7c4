from datetime import timedelta

from django.contrib.auth import authenticate
from django.contrib.auth.models import update_last_login
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.models import SignIn, User
from apps.accounts.scope import SessionExpiredError
from apps.accounts.throttling import SIGN_IN_LIMITS, delete_attempts, record_attempt
from apps.accounts.tokens import TokenPair, create_token_pair, decode_token
from apps.common.database import system_scope
from apps.common.errors import UnauthorizedError

REFRESH_RETRY_WINDOW = timedelta(seconds=60)


def verify_credentials(*, email: str, password: str, client_address: str) -> User:
    """Return the user. Only failed attempts count toward the throttle."""
    attempt_ids = record_attempt(limits=SIGN_IN_LIMITS, email=email, client_address=client_address)
    with system_scope():
        user = authenticate(username=email, password=password)
    if user is None:
        raise UnauthorizedError("invalid_credentials", "The email or password is not correct.")
    delete_attempts(attempt_ids)
    return user


@system_scope()
def create_sign_in(*, user: User) -> TokenPair:
    update_last_login(User, user)
    return create_token_pair(SignIn.objects.create(user=user))


def refresh_sign_in(*, refresh: str) -> TokenPair:
    """Rotate the refresh token. Reuse after REFRESH_RETRY_WINDOW revokes the sign-in."""
    claims = decode_token(RefreshToken, refresh)
    with system_scope():
        sign_ins = SignIn.objects.select_for_update(of=["self"]).filter(user__is_active=True)
        sign_in = sign_ins.filter(id=claims.sign_in_id).first()
        if sign_in is None:
            raise SessionExpiredError

        if claims.generation == sign_in.generation:
            sign_in.generation += 1
            sign_in.refreshed_at = timezone.now()
            sign_in.save(update_fields=["generation", "refreshed_at"])
            return create_token_pair(sign_in)

        # The client may have lost the response to its previous request.
        is_recent = timezone.now() - sign_in.refreshed_at <= REFRESH_RETRY_WINDOW
        if claims.generation == sign_in.generation - 1 and is_recent:
            return create_token_pair(sign_in)

        sign_in.delete()
    # Raised outside the transaction, so that the deletion commits.
    raise SessionExpiredError


@system_scope()
def revoke_sign_in(*, refresh: str) -> None:
    SignIn.objects.filter(id=decode_token(RefreshToken, refresh).sign_in_id).delete()


def revoke_user_sign_ins(*, user: User) -> None:
    SignIn.objects.filter(user=user).delete()
