from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.dashboard.calendar import list_calendar_events
from apps.dashboard.selectors import get_dashboard
from apps.dashboard.serializers import (
    CalendarQuerySerializer,
    CalendarSerializer,
    DashboardQuerySerializer,
    DashboardSerializer,
)


class DashboardView(UserApiView):
    @allow_roles(Role.CUSTOMER)
    @extend_schema(parameters=[DashboardQuerySerializer], responses=DashboardSerializer)
    def get(self, request: Request) -> Response:
        options = DashboardQuerySerializer.parse(request.query_params)
        return Response(DashboardSerializer(get_dashboard(user=self.user, **options)).data)


class CalendarView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(parameters=[CalendarQuerySerializer], responses=CalendarSerializer)
    def get(self, request: Request) -> Response:
        """The period's deliveries, and each meeting that falls in it in some time zone."""
        period = CalendarQuerySerializer.parse(request.query_params)
        events = list_calendar_events(user=self.user, **period)
        return Response(CalendarSerializer({"results": events}).data)
