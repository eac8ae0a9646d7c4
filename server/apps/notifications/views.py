from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.notifications import selectors, services
from apps.notifications.serializers import AcknowledgementSerializer, NotificationSerializer


class NotificationListView(UserApiView):
    @allow_roles(*Role)
    @extend_schema(responses=NotificationSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The notifications that no device has acknowledged, newest first."""
        notifications = selectors.list_unacknowledged_notifications(user=self.user)
        return self.build_page_response(notifications, NotificationSerializer)


class AcknowledgementView(UserApiView):
    @allow_roles(*Role)
    @extend_schema(request=AcknowledgementSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = AcknowledgementSerializer.parse(request.data)
        services.acknowledge_notifications(user=self.user, **values)
        return Response(status=204)


class DeviceView(UserApiView):
    @allow_roles(*Role)
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, push_token: UUID) -> Response:
        services.register_device(user=self.user, push_token=push_token)
        return Response(status=204)

    @allow_roles(*Role)
    @extend_schema(responses={204: None})
    def delete(self, request: Request, push_token: UUID) -> Response:
        services.unregister_device(user=self.user, push_token=push_token)
        return Response(status=204)
