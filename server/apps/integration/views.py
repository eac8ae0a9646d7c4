"""Each handler enters the system scope, because a key is not limited to one company."""

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.database import system_scope
from apps.common.errors import NotFoundError
from apps.common.pagination import KeysetPagination
from apps.integration import selectors
from apps.integration.authentication import ApiKeyAuthentication, HasAllowedScope
from apps.integration.documents import add_erp_document
from apps.integration.models import ApiKeyScope
from apps.integration.positions import record_position_batch
from apps.integration.serializers.app_orders import AppOrderFilterSerializer, AppOrderSerializer
from apps.integration.serializers.positions import (
    PositionBatchResultSerializer,
    PositionBatchSerializer,
)
from apps.integration.serializers.upserts import (
    OrderNumberSerializer,
    OrderUpsertSerializer,
    UpsertResultSerializer,
)
from apps.integration.upserts import upsert_order
from apps.orders.serializers.documents import NewDocumentSerializer, ShippingDocumentSerializer


class IntegrationApiView(APIView):
    authentication_classes = (ApiKeyAuthentication,)
    permission_classes = (HasAllowedScope,)
    allowed_scopes: tuple[ApiKeyScope, ...] = (ApiKeyScope.ERP,)


def parse_order_number(number: str) -> str:
    if number.endswith("/"):
        raise NotFoundError("The path ends with a slash. Remove it.")
    return str(OrderNumberSerializer.parse({"number": number})["order_number"])


class AppOrderListView(IntegrationApiView):
    pagination_class = KeysetPagination

    @extend_schema(parameters=[AppOrderFilterSerializer], responses=AppOrderSerializer(many=True))
    @system_scope()
    def get(self, request: Request) -> Response:
        """List the orders that customers placed in the app, oldest first."""
        orders = selectors.list_app_orders(**AppOrderFilterSerializer.parse(request.query_params))
        paginator = self.pagination_class()
        page = paginator.paginate_queryset(orders, request)
        return paginator.get_paginated_response(AppOrderSerializer(page, many=True).data)


class OrderUpsertView(IntegrationApiView):
    @extend_schema(
        request=OrderUpsertSerializer,
        responses={201: UpsertResultSerializer, 200: UpsertResultSerializer},
    )
    @system_scope()
    def put(self, request: Request, number: str) -> Response:
        """Create or update an order with its lines and shipments. An absent field is kept."""
        values = OrderUpsertSerializer.parse(request.data)
        result = upsert_order(number=parse_order_number(number), values=values)
        status = 201 if result.is_created else 200
        return Response(UpsertResultSerializer(result).data, status=status)


class OrderDocumentListView(IntegrationApiView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        request=NewDocumentSerializer,
        responses={201: ShippingDocumentSerializer, 200: ShippingDocumentSerializer},
    )
    @system_scope()
    def post(self, request: Request, number: str) -> Response:
        """Add a document. Sending it again returns the stored document with 200."""
        order = selectors.get_order(number=parse_order_number(number))
        values = NewDocumentSerializer.parse(request.data)
        document, is_created = add_erp_document(order=order, **values)
        status = 201 if is_created else 200
        return Response(ShippingDocumentSerializer(document).data, status=status)


class PositionBatchView(IntegrationApiView):
    allowed_scopes = (ApiKeyScope.ERP, ApiKeyScope.POSITIONS)

    @extend_schema(request=PositionBatchSerializer, responses=PositionBatchResultSerializer)
    @system_scope()
    def post(self, request: Request) -> Response:
        """Store the valid positions by carrier reference, and list the others."""
        result = record_position_batch(**PositionBatchSerializer.parse(request.data))
        return Response(PositionBatchResultSerializer(result).data)
