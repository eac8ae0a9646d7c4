from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.orders import selectors
from apps.orders.serializers.documents import NewDocumentSerializer, ShippingDocumentSerializer
from apps.orders.services.documents import add_document, withdraw_document


class DocumentListView(UserApiView):
    parser_classes = (MultiPartParser,)

    @allow_roles(Role.MANAGER)
    @extend_schema(
        request=NewDocumentSerializer,
        responses={201: ShippingDocumentSerializer, 200: ShippingDocumentSerializer},
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        """Add a document. A repeated `clientId` returns the stored document with 200."""
        order = selectors.get_order(user=self.user, order_id=order_id)
        values = NewDocumentSerializer.parse(request.data)
        document, is_created = add_document(order=order, actor=self.user, **values)
        status = 201 if is_created else 200
        return Response(ShippingDocumentSerializer(document).data, status=status)


class DocumentView(UserApiView):
    @allow_roles(Role.MANAGER)
    @extend_schema(responses={204: None})
    def delete(self, request: Request, order_id: UUID, document_id: UUID) -> Response:
        """Withdraw the document. The order's history keeps it."""
        document = selectors.get_document(
            user=self.user, order_id=order_id, document_id=document_id
        )
        withdraw_document(document=document, actor=self.user)
        return Response(status=204)
