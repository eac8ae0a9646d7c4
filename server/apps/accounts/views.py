from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts import selectors, serializers
from apps.accounts.api import UserApiView
from apps.accounts.authentication import get_bearer_token
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.accounts.services import passwords, sign_ins, users
from apps.accounts.throttling import get_client_address
from apps.common.views import PublicApiView


class LoginView(PublicApiView):
    @extend_schema(request=serializers.LoginSerializer, responses=serializers.TokenPairSerializer)
    def post(self, request: Request) -> Response:
        user = sign_ins.verify_credentials(
            **serializers.LoginSerializer.parse(request.data),
            client_address=get_client_address(request),
        )
        return Response(serializers.TokenPairSerializer(sign_ins.create_sign_in(user=user)).data)


class RefreshView(PublicApiView):
    @extend_schema(request=serializers.RefreshSerializer, responses=serializers.TokenPairSerializer)
    def post(self, request: Request) -> Response:
        tokens = sign_ins.refresh_sign_in(**serializers.RefreshSerializer.parse(request.data))
        return Response(serializers.TokenPairSerializer(tokens).data)


class LogoutView(PublicApiView):
    @extend_schema(request=serializers.LogoutSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the sign-in of `refresh` or, without it, of the request's access token."""
        values = serializers.LogoutSerializer.parse(request.data)
        sign_ins.revoke_sign_in(**values, access=get_bearer_token(request) or "")
        return Response(status=204)


class ForgotPasswordView(PublicApiView):
    @extend_schema(request=serializers.ForgotPasswordSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        passwords.request_password_reset(
            **serializers.ForgotPasswordSerializer.parse(request.data),
            client_address=get_client_address(request),
        )
        return Response(status=204)


class MeView(UserApiView):
    @allow_roles(*Role)
    @extend_schema(responses=serializers.MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.MeSerializer(selectors.get_profile(user=self.user)).data)

    @allow_roles(*Role)
    @extend_schema(
        request=serializers.NotificationSettingsSerializer, responses=serializers.MeSerializer
    )
    def patch(self, request: Request) -> Response:
        values = serializers.NotificationSettingsSerializer.parse(request.data, partial=True)
        users.update_notification_settings(user=self.user, **values)
        return self.get(request)
