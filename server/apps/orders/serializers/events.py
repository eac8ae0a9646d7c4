from typing import Any

from rest_framework import serializers

from apps.accounts.serializers import AuthorSerializer
from apps.common.serializers import Serializer
from apps.orders.models import OrderEventKind, OrderStatus
from apps.orders.serializers.documents import ShippingDocumentSerializer
from apps.orders.serializers.fields import NullableTextField
from apps.orders.serializers.shipments import ShipmentSummarySerializer


class OrderEventSerializer(Serializer):
    id = serializers.UUIDField()
    orderId = serializers.UUIDField(source="order_id")
    orderNumber = serializers.CharField(source="order__number")
    kind = serializers.ChoiceField(OrderEventKind.choices)
    to = serializers.ChoiceField(OrderStatus.choices, source="to_status", allow_null=True)
    fromEta = serializers.DateField(source="from_eta", allow_null=True)
    toEta = serializers.DateField(source="to_eta", allow_null=True)
    shipment = ShipmentSummarySerializer(allow_null=True)
    document = ShippingDocumentSerializer(allow_null=True)
    note = NullableTextField()
    actor = AuthorSerializer(allow_null=True)
    at = serializers.DateTimeField()

    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        field = serializers.ChoiceField(OrderStatus.choices, source="from_status", allow_null=True)
        return {**super().get_fields(), "from": field}
