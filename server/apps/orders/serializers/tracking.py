from rest_framework import serializers

from apps.common.serializers import Serializer
from apps.orders.serializers.shipments import ShipmentHeaderSerializer


class PositionSerializer(Serializer):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    at = serializers.DateTimeField()


class TrackingSerializer(ShipmentHeaderSerializer):
    orderNumber = serializers.CharField(source="order.number")
    orderEta = serializers.DateField(source="order.eta", allow_null=True)
    lat = serializers.FloatField(source="latest_fix.lat", allow_null=True)
    lng = serializers.FloatField(source="latest_fix.lng", allow_null=True)
    positionAt = serializers.DateTimeField(source="latest_fix.at", allow_null=True)
    trail = PositionSerializer(many=True)
