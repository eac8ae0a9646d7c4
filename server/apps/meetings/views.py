from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role, User
from apps.accounts.permissions import allow_roles
from apps.accounts.selectors import get_company
from apps.meetings import selectors, services
from apps.meetings.serializers import (
    MeetingCreateSerializer,
    MeetingDetailSerializer,
    MeetingQuerySerializer,
    MeetingSerializer,
    MeetingUpdateSerializer,
)


def build_meeting_response(user: User, meeting_id: UUID, *, status: int = 200) -> Response:
    meeting = selectors.get_meeting(user=user, meeting_id=meeting_id)
    return Response(MeetingDetailSerializer(meeting).data, status=status)


class MeetingListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(parameters=[MeetingQuerySerializer], responses=MeetingSerializer(many=True))
    def get(self, request: Request) -> Response:
        filters = MeetingQuerySerializer.parse(request.query_params)
        meetings = selectors.list_meetings(user=self.user, **filters)
        return self.build_page_response(meetings, MeetingSerializer)

    @allow_roles(Role.MANAGER)
    @extend_schema(request=MeetingCreateSerializer, responses={201: MeetingDetailSerializer})
    def post(self, request: Request) -> Response:
        values = MeetingCreateSerializer.parse(request.data)
        company = get_company(user=self.user, company_id=values.pop("company_id"))
        meeting = services.create_meeting(actor=self.user, company=company, **values)
        return build_meeting_response(self.user, meeting.id, status=201)


class MeetingView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=MeetingDetailSerializer)
    def get(self, request: Request, meeting_id: UUID) -> Response:
        return build_meeting_response(self.user, meeting_id)

    @allow_roles(Role.MANAGER)
    @extend_schema(request=MeetingUpdateSerializer, responses=MeetingDetailSerializer)
    def patch(self, request: Request, meeting_id: UUID) -> Response:
        meeting = selectors.get_meeting(user=self.user, meeting_id=meeting_id)
        changes = MeetingUpdateSerializer.parse(request.data, partial=True)
        services.update_meeting(meeting=meeting, **changes)
        return build_meeting_response(self.user, meeting_id)

    @allow_roles(Role.MANAGER)
    @extend_schema(responses={204: None})
    def delete(self, request: Request, meeting_id: UUID) -> Response:
        """Cancel the meeting."""
        services.cancel_meeting(
            meeting=selectors.get_meeting(user=self.user, meeting_id=meeting_id)
        )
        return Response(status=204)
