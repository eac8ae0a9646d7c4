from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.privacy import selectors, services
from apps.privacy.serializers import DeletionRequestSerializer


class DeletionRequestListView(UserApiView):
    @allow_roles(*Role)
    @extend_schema(responses=DeletionRequestSerializer(many=True))
    def get(self, request: Request) -> Response:
        open_requests = selectors.list_open_deletion_requests(user=self.user)
        return self.build_page_response(open_requests, DeletionRequestSerializer)

    @allow_roles(*Role)
    @extend_schema(
        request=None, responses={200: DeletionRequestSerializer, 201: DeletionRequestSerializer}
    )
    def post(self, request: Request) -> Response:
        deletion_request, is_created = services.request_deletion(user=self.user)
        status = 201 if is_created else 200
        return Response(DeletionRequestSerializer(deletion_request).data, status=status)
