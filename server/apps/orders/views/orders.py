from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role, User
from apps.accounts.permissions import allow_roles
from apps.orders import selectors
from apps.orders.serializers.orders import (
    NewOrderSerializer,
    OrderDetailSerializer,
    OrderEtaChangeSerializer,
    OrderFilterSerializer,
    OrderStatusChangeSerializer,
    OrderSummarySerializer,
)
from apps.orders.services.orders import change_order_eta, change_order_status
from apps.orders.services.placement import place_order


def build_order_response(user: User, order_id: UUID, *, status: int = 200) -> Response:
    order = selectors.get_order_detail(user=user, order_id=order_id)
    return Response(OrderDetailSerializer(order).data, status=status)


class OrderListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(parameters=[OrderFilterSerializer], responses=OrderSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Orders, newest first. `from` and `to` bound the order date, inclusively."""
        filters = OrderFilterSerializer.parse(request.query_params)
        orders = selectors.list_order_summaries(user=self.user, **filters)
        return self.build_page_response(orders, OrderSummarySerializer)

    @allow_roles(Role.CUSTOMER)
    @extend_schema(
        request=NewOrderSerializer,
        responses={201: OrderDetailSerializer, 200: OrderDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        """Place an order. A repeated `clientId` returns the stored order with 200."""
        values = NewOrderSerializer.parse(request.data)
        order, is_created = place_order(customer=self.user, **values)
        return build_order_response(self.user, order.id, status=201 if is_created else 200)


class OrderView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=OrderDetailSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        return build_order_response(self.user, order_id)


class OrderStatusView(UserApiView):
    @allow_roles(Role.MANAGER)
    @extend_schema(request=OrderStatusChangeSerializer, responses=OrderDetailSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        """A status outside `nextStatuses` gives 409 `invalid_status_transition`."""
        order = selectors.get_order(user=self.user, order_id=order_id)
        values = OrderStatusChangeSerializer.parse(request.data)
        change_order_status(order=order, actor=self.user, **values)
        return build_order_response(self.user, order_id)


class OrderEtaView(UserApiView):
    @allow_roles(Role.MANAGER)
    @extend_schema(request=OrderEtaChangeSerializer, responses=OrderDetailSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        """A delivered or cancelled order gives 409 `order_closed`."""
        order = selectors.get_order(user=self.user, order_id=order_id)
        values = OrderEtaChangeSerializer.parse(request.data)
        change_order_eta(order=order, actor=self.user, **values)
        return build_order_response(self.user, order_id)
