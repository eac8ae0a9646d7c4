from typing import Any, cast

from django.db.models import QuerySet
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.models import User
from apps.common.pagination import KeysetPagination
from apps.common.serializers import Serializer


class UserApiView(APIView):
    """Runs in a transaction whose row policies are those of the access token's user."""

    pagination_class = KeysetPagination

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    def build_page_response(
        self, queryset: QuerySet[Any, Any], serializer_class: type[Serializer]
    ) -> Response:
        paginator = self.pagination_class()
        rows = paginator.paginate_queryset(queryset, self.request)
        return paginator.get_paginated_response(serializer_class(rows, many=True).data)
