from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role, User
from apps.accounts.permissions import allow_roles
from apps.attachments.messages import MessageSerializer
from apps.inquiries import selectors
from apps.inquiries.serializers import (
    InquiryCountsQuerySerializer,
    InquiryCountsSerializer,
    InquiryDetailSerializer,
    InquiryListQuerySerializer,
    InquiryReplySerializer,
    InquiryStatusChangeSerializer,
    InquirySummarySerializer,
    NewInquirySerializer,
)
from apps.inquiries.services.creation import create_inquiry
from apps.inquiries.services.threads import change_inquiry_status, reply_to_inquiry


def build_detail_response(user: User, inquiry_id: UUID, status: int = 200) -> Response:
    inquiry = selectors.get_inquiry_detail(user=user, inquiry_id=inquiry_id)
    return Response(InquiryDetailSerializer(inquiry).data, status=status)


class InquiryListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(
        parameters=[InquiryListQuerySerializer], responses=InquirySummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """Newest reply first. A manager's list that includes `open` is longest waiting first."""
        filters = InquiryListQuerySerializer.parse(request.query_params)
        inquiries = selectors.list_inquiries(user=self.user, **filters)
        return self.build_page_response(inquiries, InquirySummarySerializer)

    @allow_roles(Role.CUSTOMER)
    @extend_schema(request=NewInquirySerializer, responses={201: InquiryDetailSerializer})
    def post(self, request: Request) -> Response:
        inquiry = create_inquiry(user=self.user, **NewInquirySerializer.parse(request.data))
        return build_detail_response(self.user, inquiry.id, status=201)


class InquiryCountsView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(parameters=[InquiryCountsQuerySerializer], responses=InquiryCountsSerializer)
    def get(self, request: Request) -> Response:
        filters = InquiryCountsQuerySerializer.parse(request.query_params)
        counts = selectors.count_inquiries(user=self.user, **filters)
        return Response(InquiryCountsSerializer(counts).data)


class InquiryDetailView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=InquiryDetailSerializer)
    def get(self, request: Request, inquiry_id: UUID) -> Response:
        return build_detail_response(self.user, inquiry_id)


class InquiryMessageListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(request=InquiryReplySerializer, responses={201: MessageSerializer})
    def post(self, request: Request, inquiry_id: UUID) -> Response:
        values = InquiryReplySerializer.parse(request.data)
        message = reply_to_inquiry(user=self.user, inquiry_id=inquiry_id, **values)
        row = selectors.get_message_row(user=self.user, message_id=message.id)
        return Response(MessageSerializer(row).data, status=201)


class InquiryStatusView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(request=InquiryStatusChangeSerializer, responses=InquiryDetailSerializer)
    def post(self, request: Request, inquiry_id: UUID) -> Response:
        """Closes the inquiry. Any other change is 409 `invalid_status_transition`."""
        values = InquiryStatusChangeSerializer.parse(request.data)
        change_inquiry_status(user=self.user, inquiry_id=inquiry_id, **values)
        return build_detail_response(self.user, inquiry_id)
