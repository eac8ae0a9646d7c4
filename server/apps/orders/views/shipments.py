from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role, User
from apps.accounts.permissions import allow_roles
from apps.orders import selectors
from apps.orders.serializers.shipments import (
    NewShipmentSerializer,
    ShipmentCorrectionSerializer,
    ShipmentSerializer,
)
from apps.orders.serializers.tracking import PositionSerializer, TrackingSerializer
from apps.orders.services import shipments
from apps.orders.services.positions import record_positions
from apps.orders.trails import Fix


def build_shipment_response(user: User, shipment_id: UUID, *, status: int = 200) -> Response:
    shipment = selectors.get_shipment_detail(user=user, shipment_id=shipment_id)
    return Response(ShipmentSerializer(shipment).data, status=status)


class ShipmentListView(UserApiView):
    @allow_roles(Role.MANAGER)
    @extend_schema(
        request=NewShipmentSerializer, responses={201: ShipmentSerializer, 200: ShipmentSerializer}
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        """Add a shipment. A repeated `clientId` returns the stored shipment with 200."""
        order = selectors.get_order(user=self.user, order_id=order_id)
        values = NewShipmentSerializer.parse(request.data)
        shipment, is_created = shipments.create_shipment(order=order, actor=self.user, **values)
        return build_shipment_response(self.user, shipment.id, status=201 if is_created else 200)


class ShipmentView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=TrackingSerializer)
    def get(self, request: Request, shipment_id: UUID) -> Response:
        """The position and trail, oldest first. 409 `tracking_unavailable` unless in transit."""
        shipment = selectors.get_tracked_shipment(user=self.user, shipment_id=shipment_id)
        return Response(TrackingSerializer(shipment).data)

    @allow_roles(Role.MANAGER)
    @extend_schema(request=ShipmentCorrectionSerializer, responses=ShipmentSerializer)
    def patch(self, request: Request, shipment_id: UUID) -> Response:
        """Correct the given fields. `lines` replaces all lines."""
        shipment = selectors.get_shipment(user=self.user, shipment_id=shipment_id)
        values = ShipmentCorrectionSerializer.parse(request.data)
        shipments.correct_shipment(shipment=shipment, actor=self.user, **values)
        return build_shipment_response(self.user, shipment_id)

    @allow_roles(Role.MANAGER)
    @extend_schema(responses={204: None})
    def delete(self, request: Request, shipment_id: UUID) -> Response:
        """Void the shipment. The order's history keeps it."""
        shipment = selectors.get_shipment(user=self.user, shipment_id=shipment_id)
        shipments.void_shipment(shipment=shipment, actor=self.user)
        return Response(status=204)


class ShipmentDeliveryView(UserApiView):
    @allow_roles(Role.MANAGER)
    @extend_schema(request=None, responses=ShipmentSerializer)
    def post(self, request: Request, shipment_id: UUID) -> Response:
        """Mark the shipment delivered. The order's status does not change."""
        shipment = selectors.get_shipment(user=self.user, shipment_id=shipment_id)
        shipments.deliver_shipment(shipment=shipment, actor=self.user)
        return build_shipment_response(self.user, shipment_id)


class PositionListView(UserApiView):
    @allow_roles(Role.MANAGER)
    @extend_schema(request=PositionSerializer, responses={201: PositionSerializer})
    def post(self, request: Request, shipment_id: UUID) -> Response:
        """Add a position. A repeated `at` returns the stored position."""
        shipment = selectors.get_shipment(user=self.user, shipment_id=shipment_id)
        fix = Fix(**PositionSerializer.parse(request.data))
        record_positions(shipment=shipment, fixes=[fix])
        return Response(PositionSerializer(shipment.positions.get(at=fix.at)).data, status=201)
