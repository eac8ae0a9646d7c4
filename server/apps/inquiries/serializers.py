from rest_framework import serializers

from apps.attachments.messages import (
    AttachmentIdsField,
    MessageBodyField,
    MessageSerializer,
    TrimmedTextField,
)
from apps.common.serializers import ClientIdField, Serializer
from apps.inquiries.models import (
    MAX_SUBJECT_LENGTH,
    MIN_SUBJECT_LENGTH,
    ClaimCategory,
    ClaimOutcome,
    InquiryStatus,
    InquiryType,
)


class InquiryCountsQuerySerializer(Serializer):
    companyId = serializers.UUIDField(source="company_id", required=False)


class InquiryListQuerySerializer(InquiryCountsQuerySerializer):
    type = serializers.ChoiceField(InquiryType.choices, source="inquiry_type", required=False)
    status = serializers.ListField(
        child=serializers.ChoiceField(InquiryStatus.choices), source="statuses", required=False
    )


class InquiryReplySerializer(Serializer):
    clientId = ClientIdField()
    body = MessageBodyField()
    attachmentIds = AttachmentIdsField()


class NewInquirySerializer(InquiryReplySerializer):
    type = serializers.ChoiceField(InquiryType.choices, source="inquiry_type")
    subject = TrimmedTextField(
        min_length=MIN_SUBJECT_LENGTH,
        max_length=MAX_SUBJECT_LENGTH,
        required=False,
        allow_blank=True,
        error_messages={
            "min_length": "Use at least {min_length} characters.",
            "max_length": "Use at most {max_length} characters.",
        },
    )
    productId = serializers.UUIDField(source="product_id", required=False, allow_null=True)
    orderId = serializers.UUIDField(source="order_id", required=False, allow_null=True)
    orderLineId = serializers.UUIDField(source="order_line_id", required=False, allow_null=True)
    lotNumber = TrimmedTextField(
        source="lot_number", max_length=60, required=False, allow_blank=True
    )
    category = serializers.ChoiceField(ClaimCategory.choices, required=False, allow_null=True)


class InquiryStatusChangeSerializer(Serializer):
    status = serializers.ChoiceField(InquiryStatus.choices)
    outcome = serializers.ChoiceField(ClaimOutcome.choices, required=False, allow_null=True)


class InquirySummarySerializer(Serializer):
    id = serializers.UUIDField()
    reference = serializers.CharField()
    type = serializers.ChoiceField(InquiryType.choices)
    status = serializers.ChoiceField(InquiryStatus.choices)
    subject = serializers.CharField()
    authorId = serializers.UUIDField(source="author_id")
    companyId = serializers.UUIDField(source="company_id")
    companyName = serializers.CharField(source="company_name")
    productId = serializers.UUIDField(source="product_id", allow_null=True)
    productCode = serializers.CharField(source="product_code", allow_null=True)
    productName = serializers.CharField(source="product_name", allow_null=True)
    orderId = serializers.UUIDField(source="order_id", allow_null=True)
    orderNumber = serializers.CharField(source="order_number", allow_null=True)
    outcome = serializers.ChoiceField(ClaimOutcome.choices, allow_null=True)
    lastMessagePreview = serializers.CharField(source="last_message_preview")
    createdAt = serializers.DateTimeField(source="created_at")
    lastReplyAt = serializers.DateTimeField(source="last_reply_at")
    waitingSince = serializers.DateTimeField(
        source="waiting_since", allow_null=True, help_text="Null unless the status is `open`."
    )


class InquiryDetailSerializer(InquirySummarySerializer):
    category = serializers.ChoiceField(ClaimCategory.choices, allow_null=True)
    orderLineId = serializers.UUIDField(source="order_line_id", allow_null=True)
    orderLineProductName = serializers.CharField(source="order_line_product_name", allow_null=True)
    lotNumber = serializers.CharField(source="lot_number")
    canClose = serializers.BooleanField(source="can_close")
    messages = MessageSerializer(many=True, help_text="Oldest first.")


class InquiryStatusCountsSerializer(Serializer):
    open = serializers.IntegerField()
    answered = serializers.IntegerField()
    closed = serializers.IntegerField()


class InquiryCountsSerializer(Serializer):
    qa = InquiryStatusCountsSerializer()
    cc = InquiryStatusCountsSerializer()
