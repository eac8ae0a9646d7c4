from typing import TYPE_CHECKING, Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from apps.accounts.authentication import get_bearer_token
from apps.common.rate_limit import enforce_rate_limit
from apps.integration.keys import authenticate_api_key
from apps.integration.models import ApiKey

if TYPE_CHECKING:
    from rest_framework.views import APIView


class ApiKeyAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[None, ApiKey] | None:
        secret = get_bearer_token(request)
        if secret is None:
            return None
        api_key = authenticate_api_key(secret)
        enforce_rate_limit(f"api_key:{api_key.id}")
        return None, api_key

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class HasAllowedScope(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        allowed_scopes = getattr(view, "allowed_scopes", ())
        return isinstance(request.auth, ApiKey) and request.auth.scope in allowed_scopes


class ApiKeyScheme(OpenApiAuthenticationExtension):
    target_class = ApiKeyAuthentication
    name = "apiKey"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "description": "A key from the web portal."}
