from rest_framework import serializers

from apps.common.serializers import Serializer
from apps.orders.models import OrderStatus, Unit
from apps.orders.serializers.fields import NullableTextField, QuantityField


class AppOrderFilterSerializer(Serializer):
    pending = serializers.BooleanField(
        source="is_pending_only",
        default=False,
        help_text="Only open orders to which the ERP has not given its number.",
    )
    status = serializers.ListField(
        source="statuses", child=serializers.ChoiceField(OrderStatus.choices), required=False
    )


class AppOrderLineSerializer(Serializer):
    lineNumber = serializers.IntegerField(source="line_number")
    productCode = serializers.CharField(source="product_code")
    productName = serializers.CharField(source="product_name")
    quantity = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)


class AppOrderSerializer(Serializer):
    id = serializers.UUIDField()
    number = serializers.CharField(help_text="Equals `appOrderNumber` until the ERP sets its own.")
    appOrderNumber = serializers.CharField(source="app_number")
    customerNumber = serializers.CharField(source="company.customer_number")
    placedByEmail = serializers.CharField(source="placed_by.email", allow_null=True)
    createdAt = serializers.DateTimeField(source="created_at")
    orderDate = serializers.DateField(source="order_date")
    requestedDate = serializers.DateField(source="requested_date", allow_null=True)
    status = serializers.ChoiceField(OrderStatus.choices)
    poNumber = NullableTextField(source="po_number")
    shipTo = NullableTextField(source="ship_to")
    lines = AppOrderLineSerializer(many=True)
