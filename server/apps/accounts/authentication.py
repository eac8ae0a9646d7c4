from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import User
from apps.accounts.scope import enter_user_scope
from apps.accounts.tokens import decode_token
from apps.common.rate_limit import enforce_rate_limit


def get_bearer_token(request: Request) -> str | None:
    scheme, _, token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
    return token if scheme.lower() == "bearer" and token else None


class AccessTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, None] | None:
        token = get_bearer_token(request)
        if token is None:
            return None
        sign_in_id = decode_token(AccessToken, token).sign_in_id
        enforce_rate_limit(f"sign_in:{sign_in_id}")
        return enter_user_scope(sign_in_id), None

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class AccessTokenScheme(OpenApiAuthenticationExtension):
    target_class = AccessTokenAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
