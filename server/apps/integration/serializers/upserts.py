"""The body of an order upsert. Each field's source is the name of an import column."""

from typing import Any

from rest_framework import serializers

from apps.common.errors import InvalidFieldError
from apps.common.serializers import BoundedDateField, Serializer
from apps.integration.serializers.fields import ColumnField, InstantField
from apps.orders.coordinates import validate_coordinates
from apps.orders.models import OrderStatus, ShipmentMode, Unit
from apps.orders.serializers.fields import LineListField, QuantityField

MAX_LINE_NUMBER = 999_999_999


class OrderNumberSerializer(Serializer):
    number = ColumnField("order_number", required=True)


class LineUpsertSerializer(Serializer):
    lineNumber = serializers.IntegerField(
        source="line_number", min_value=1, max_value=MAX_LINE_NUMBER
    )
    quantity = QuantityField(required=False)


class OrderLineUpsertSerializer(LineUpsertSerializer):
    productCode = ColumnField("product_code")
    unit = serializers.ChoiceField(Unit.choices, required=False)


class ShipmentLineUpsertSerializer(LineUpsertSerializer):
    lotNumber = ColumnField("lot_number")
    bestBefore = BoundedDateField(source="best_before", required=False, allow_null=True)


class CoordinatesSerializer(Serializer):
    lat = serializers.FloatField(source="destination_lat")
    lng = serializers.FloatField(source="destination_lng")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            validate_coordinates(attrs["destination_lat"], attrs["destination_lng"])
        except InvalidFieldError as error:
            raise serializers.ValidationError({error.field: error.message}) from error
        return attrs


class ShipmentUpsertSerializer(Serializer):
    shipmentNumber = ColumnField("shipment_number", required=True)
    mode = serializers.ChoiceField(ShipmentMode.choices, required=False)
    carrierRef = ColumnField("carrier_ref")
    destination = ColumnField("destination")
    destinationCoordinates = CoordinatesSerializer(source="*", required=False)
    eta = BoundedDateField(required=False, allow_null=True)
    deliveredAt = InstantField(source="delivered_at", required=False, allow_null=True)
    lines = LineListField(child=ShipmentLineUpsertSerializer(), required=False)


class OrderUpsertSerializer(Serializer):
    customerNumber = ColumnField("customer_number")
    appOrderNumber = ColumnField("app_order_number")
    poNumber = ColumnField("po_number")
    orderDate = BoundedDateField(source="order_date", required=False)
    status = serializers.ChoiceField(OrderStatus.choices, required=False)
    eta = BoundedDateField(required=False, allow_null=True)
    shipTo = ColumnField("ship_to")
    lines = LineListField(child=OrderLineUpsertSerializer(), required=False, allow_empty=False)
    shipments = LineListField(
        child=ShipmentUpsertSerializer(),
        required=False,
        error_messages={"max_length": "Send at most {max_length} shipments."},
    )


class UpsertWarningSerializer(Serializer):
    field = serializers.CharField()
    message = serializers.CharField()


class UpsertResultSerializer(Serializer):
    id = serializers.UUIDField(source="order.id")
    number = serializers.CharField(source="order.number")
    status = serializers.ChoiceField(OrderStatus.choices, source="order.status")
    eta = serializers.DateField(source="order.eta", allow_null=True)
    isCreated = serializers.BooleanField(source="is_created")
    isChanged = serializers.BooleanField(source="is_changed")
    warnings = UpsertWarningSerializer(many=True, help_text="The values that were skipped.")
