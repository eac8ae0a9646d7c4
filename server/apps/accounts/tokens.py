from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from apps.accounts.models import SignIn
from apps.accounts.scope import SessionExpiredError


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


@dataclass(frozen=True)
class TokenClaims:
    sign_in_id: UUID
    generation: int


def create_token_pair(sign_in: SignIn) -> TokenPair:
    refresh = RefreshToken()
    refresh["sid"] = str(sign_in.id)
    refresh["generation"] = sign_in.generation
    return TokenPair(access=str(refresh.access_token), refresh=str(refresh))


@lru_cache(maxsize=4096)
def verify_signature(token_class: type[Token], encoded: Any) -> Token:
    """A phone sends one access token many times, and its signature needs checking only once."""
    return token_class(encoded)


def decode_token(token_class: type[Token], encoded: str) -> TokenClaims:
    try:
        token = verify_signature(token_class, encoded)  # type: ignore[arg-type]
        token.check_exp(current_time=timezone.now())
    except TokenError as error:
        raise SessionExpiredError from error
    return TokenClaims(sign_in_id=UUID(token["sid"]), generation=token["generation"])
