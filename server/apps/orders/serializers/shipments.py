from rest_framework import serializers

from apps.common.serializers import BoundedDateField, ClientIdField, Serializer
from apps.orders.models import Shipment, ShipmentLine, ShipmentMode, Unit
from apps.orders.serializers.fields import (
    LineListField,
    NoteField,
    NullableTextField,
    OptionalTextField,
    QuantityField,
)


class DestinationSerializer(Serializer):
    name = NullableTextField(source="destination_name")
    lat = serializers.FloatField(source="destination_lat", allow_null=True)
    lng = serializers.FloatField(source="destination_lng", allow_null=True)


class ShipmentLineSerializer(Serializer):
    id = serializers.UUIDField()
    orderLineId = serializers.UUIDField(source="order_line_id")
    productName = serializers.CharField(source="product_name")
    quantity = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)
    lotNumber = NullableTextField(source="lot_number")
    bestBefore = serializers.DateField(source="best_before", allow_null=True)


class ShipmentSummarySerializer(Serializer):
    id = serializers.UUIDField()
    number = serializers.CharField()
    mode = serializers.ChoiceField(ShipmentMode.choices)
    carrierRef = NullableTextField(source="carrier_ref")


class ShipmentHeaderSerializer(ShipmentSummarySerializer):
    orderId = serializers.UUIDField(source="order_id")
    destination = DestinationSerializer(source="*")
    eta = serializers.DateField(allow_null=True)


class ShipmentSerializer(ShipmentHeaderSerializer):
    deliveredAt = serializers.DateTimeField(source="delivered_at", allow_null=True)
    isTrackable = serializers.BooleanField(source="is_trackable")
    lines = ShipmentLineSerializer(many=True)


class NewDestinationSerializer(Serializer):
    name = OptionalTextField(Shipment, "destination_name", source="destination_name")
    lat = serializers.FloatField(source="destination_lat", required=False, allow_null=True)
    lng = serializers.FloatField(source="destination_lng", required=False, allow_null=True)


class NewShipmentLineSerializer(Serializer):
    orderLineId = serializers.UUIDField(source="order_line_id")
    quantity = QuantityField()
    lotNumber = OptionalTextField(ShipmentLine, "lot_number", source="lot_number")
    bestBefore = BoundedDateField(source="best_before", required=False, allow_null=True)


class ShipmentValuesSerializer(Serializer):
    number = OptionalTextField(Shipment, "number")
    carrierRef = OptionalTextField(Shipment, "carrier_ref", source="carrier_ref")
    destination = NewDestinationSerializer(source="*", required=False)
    eta = BoundedDateField(required=False, allow_null=True)
    lines = LineListField(child=NewShipmentLineSerializer(), required=False)


class NewShipmentSerializer(ShipmentValuesSerializer):
    clientId = ClientIdField(required=False)
    mode = serializers.ChoiceField(ShipmentMode.choices)


# Parsed without `partial`, which would also make the fields of each line optional.
class ShipmentCorrectionSerializer(ShipmentValuesSerializer):
    mode = serializers.ChoiceField(ShipmentMode.choices, required=False)
    note = NoteField()
