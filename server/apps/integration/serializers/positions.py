from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.serializers import Serializer
from apps.integration.serializers.fields import InstantField

MAX_POSITION_COUNT = 1000


class CarrierPositionSerializer(Serializer):
    carrierRef = serializers.CharField(source="carrier_ref", max_length=60)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    at = InstantField()


@extend_schema_field(CarrierPositionSerializer)
class UnvalidatedPositionField(serializers.Field[Any, Any, Any, Any]):
    """Leaves validation to `record_position_batch`, so one position cannot fail the batch."""

    def to_internal_value(self, data: Any) -> Any:
        return data


class PositionBatchSerializer(Serializer):
    positions = serializers.ListField(
        child=UnvalidatedPositionField(), max_length=MAX_POSITION_COUNT
    )


class RefusedPositionSerializer(Serializer):
    index = serializers.IntegerField()
    code = serializers.CharField(help_text="`validation_error` or `no_matching_shipment`.")
    message = serializers.CharField()


class PositionBatchResultSerializer(Serializer):
    acceptedCount = serializers.IntegerField(source="accepted_count")
    refused = RefusedPositionSerializer(many=True)
