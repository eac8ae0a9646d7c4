from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.attachments.serializers import AttachmentSerializer, UploadSerializer
from apps.attachments.services import create_attachment


class AttachmentListView(UserApiView):
    parser_classes = (MultiPartParser,)

    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(request=UploadSerializer, responses={201: AttachmentSerializer})
    def post(self, request: Request) -> Response:
        """Store one file for a later message. An upload that stays unused for 7 days is deleted."""
        attachment = create_attachment(user=self.user, **UploadSerializer.parse(request.data))
        return Response(AttachmentSerializer(attachment).data, status=201)
