from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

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


def decode_token(token_class: type[AccessToken | RefreshToken], encoded: Any) -> TokenClaims:
    try:
        token = token_class(encoded)
    except TokenError as error:
        raise SessionExpiredError from error
    return TokenClaims(sign_in_id=UUID(token["sid"]), generation=token["generation"])
