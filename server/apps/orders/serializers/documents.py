from rest_framework import serializers

from apps.attachments.serializers import StoredFileSerializer, UploadSerializer
from apps.common.serializers import ClientIdField
from apps.orders.models import DocumentKind, ShippingDocument
from apps.orders.serializers.fields import NullableTextField, OptionalTextField


class ShippingDocumentSerializer(StoredFileSerializer):
    orderId = serializers.UUIDField(source="order_id")
    kind = serializers.ChoiceField(DocumentKind.choices)
    title = serializers.CharField()
    lotNumber = NullableTextField(source="lot_number")
    createdAt = serializers.DateTimeField(source="created_at")
    withdrawnAt = serializers.DateTimeField(source="withdrawn_at", allow_null=True)


class NewDocumentSerializer(UploadSerializer):
    clientId = ClientIdField(required=False)
    kind = serializers.ChoiceField(DocumentKind.choices)
    title = OptionalTextField(ShippingDocument, "title")
    lotNumber = OptionalTextField(ShippingDocument, "lot_number", source="lot_number")
