from datetime import timedelta

from django.contrib.auth import authenticate
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from apps.accounts.models import SignIn, User
from apps.accounts.scope import SessionExpiredError
from apps.accounts.throttling import SIGN_IN_LIMITS, delete_attempts, record_attempt
from apps.accounts.tokens import TokenPair, create_token_pair, decode_token
from apps.common.database import system_scope
from apps.common.errors import UnauthorizedError
from apps.common.rate_limit import enforce_rate_limit

REFRESH_RETRY_WINDOW = timedelta(seconds=60)


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "The email or password is not correct.")


def verify_credentials(*, email: str, password: str, client_address: str) -> User:
    """Return the user. Only failed attempts count toward the throttle."""
    attempt_ids = record_attempt(limits=SIGN_IN_LIMITS, email=email, client_address=client_address)
    with system_scope():
        user = authenticate(username=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    delete_attempts(attempt_ids)
    return user


@system_scope()
def create_sign_in(*, user: User) -> TokenPair:
    # The password can change while it is being verified. The update locks the row, so a change
    # either precedes this check or revokes the new sign-in.
    user.last_login = timezone.now()
    unchanged_user = User.objects.filter(id=user.id, password=user.password)
    if not unchanged_user.update(last_login=user.last_login):
        raise InvalidCredentialsError
    return create_token_pair(SignIn.objects.create(user=user))


def refresh_sign_in(*, refresh: str) -> TokenPair:
    """Rotate the refresh token. Reuse after REFRESH_RETRY_WINDOW revokes the sign-in."""
    claims = decode_token(RefreshToken, refresh)
    enforce_rate_limit(f"sign_in:{claims.sign_in_id}")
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
def revoke_sign_in(*, refresh: str = "", access: str = "") -> None:
    """Revoke the sign-in of `refresh` or, without it, of `access`."""
    claims = decode_token(RefreshToken, refresh) if refresh else decode_token(AccessToken, access)
    SignIn.objects.filter(id=claims.sign_in_id).delete()


def revoke_user_sign_ins(*, user: User) -> None:
    SignIn.objects.filter(user=user).delete()
