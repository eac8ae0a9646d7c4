from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.serializers import BoundedDateField, ClientIdField, Serializer
from apps.orders import transitions
from apps.orders.models import Order, OrderStatus, Unit
from apps.orders.serializers.documents import ShippingDocumentSerializer
from apps.orders.serializers.events import OrderEventSerializer
from apps.orders.serializers.fields import (
    LineListField,
    NoteField,
    NullableTextField,
    OptionalTextField,
    QuantityField,
)
from apps.orders.serializers.shipments import ShipmentSerializer


class OrderCompanySerializer(Serializer):
    id = serializers.UUIDField(source="company_id")
    name = serializers.CharField(source="company__name")


class OrderSummarySerializer(Serializer):
    id = serializers.UUIDField()
    number = serializers.CharField()
    companyId = serializers.UUIDField(source="company_id")
    company = OrderCompanySerializer(source="*")
    orderDate = serializers.DateField(source="order_date")
    status = serializers.ChoiceField(OrderStatus.choices)
    eta = serializers.DateField(allow_null=True)
    nextShipmentEta = serializers.DateField(
        source="next_shipment_eta",
        allow_null=True,
        help_text="The earliest ETA of an undelivered shipment. An open order is delayed when "
        "this date or `eta` is before the viewer's date.",
    )
    deliveredAt = serializers.DateTimeField(source="delivered_at", allow_null=True)
    poNumber = NullableTextField(source="po_number")
    firstProductName = NullableTextField(source="first_product_name")
    lineCount = serializers.IntegerField(source="line_count")


class OrderLineSerializer(Serializer):
    id = serializers.UUIDField()
    lineNumber = serializers.IntegerField(source="line_number")
    productId = serializers.UUIDField(source="product_id")
    productCode = serializers.CharField(source="product_code")
    productName = serializers.CharField(source="product_name")
    isProductArchived = serializers.BooleanField(source="is_product_archived")
    quantity = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)
    shippedQuantity = QuantityField(source="shipped_quantity", allow_null=True)


class OrderDetailSerializer(OrderSummarySerializer):
    appNumber = NullableTextField(source="app_number")
    shipTo = NullableTextField(source="ship_to")
    requestedDate = serializers.DateField(source="requested_date", allow_null=True)
    nextStatuses = serializers.SerializerMethodField("get_next_statuses")
    lines = OrderLineSerializer(many=True)
    shipments = ShipmentSerializer(many=True)
    documents = ShippingDocumentSerializer(many=True)
    history = OrderEventSerializer(many=True, help_text="Newest first.")

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(OrderStatus.choices)))
    def get_next_statuses(self, order: dict[str, Any]) -> list[OrderStatus]:
        return transitions.get_next_statuses(order["status"])


class OrderFilterSerializer(Serializer):
    status = serializers.ListField(
        source="statuses", child=serializers.ChoiceField(OrderStatus.choices), required=False
    )
    to = serializers.DateField(source="to_date", required=False)
    q = serializers.CharField(source="query", required=False, allow_blank=True, max_length=200)
    companyId = serializers.UUIDField(source="company_id", required=False)

    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        field = serializers.DateField(source="from_date", required=False)
        return {**super().get_fields(), "from": field}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "from_date" in attrs and "to_date" in attrs and attrs["from_date"] > attrs["to_date"]:
            raise serializers.ValidationError({"to": "The end date can't be before the start."})
        return attrs


class NewOrderLineSerializer(Serializer):
    productId = serializers.UUIDField(source="product_id")
    quantity = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)


class NewOrderSerializer(Serializer):
    clientId = ClientIdField(required=False)
    poNumber = OptionalTextField(Order, "po_number", source="po_number")
    shipTo = OptionalTextField(Order, "ship_to", source="ship_to")
    requestedDate = BoundedDateField(source="requested_date", required=False, allow_null=True)
    lines = LineListField(child=NewOrderLineSerializer(), allow_empty=False)


class OrderStatusChangeSerializer(Serializer):
    status = serializers.ChoiceField(OrderStatus.choices)
    note = NoteField()


class OrderEtaChangeSerializer(Serializer):
    eta = BoundedDateField(allow_null=True)
    reason = NoteField()
