from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.attachments.messages import load_attachments
from apps.chat import selectors
from apps.chat.serializers import (
    ChatPageSerializer,
    ChatQuerySerializer,
    ConversationListSerializer,
)
from apps.common.pagination import KeysetPagination


class CatchUpPagination(KeysetPagination):
    page_size = 100


class ChatView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(parameters=[ChatQuerySerializer], responses=ChatPageSerializer)
    def get(self, request: Request) -> Response:
        """With `since`, the later messages, oldest first. Without it, newest first."""
        query = ChatQuerySerializer.parse(request.query_params)
        since = query.get("since")
        company_id = selectors.resolve_company_id(
            user=self.user, company_id=query.get("company_id")
        )
        # Read before the messages, so that `lastSequenceNumber` is never ahead of them.
        state = selectors.get_conversation_state(user=self.user, company_id=company_id)
        messages = selectors.list_messages(user=self.user, company_id=company_id, since=since)
        paginator = KeysetPagination() if since is None else CatchUpPagination()
        rows = load_attachments(paginator.paginate_queryset(messages, request))
        page = {**state, "results": rows, "next_cursor": paginator.next_cursor}
        return Response(ChatPageSerializer(page).data)


class ConversationListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=ConversationListSerializer)
    def get(self, request: Request) -> Response:
        """One per visible company, newest message first, all on one page."""
        page = {"results": selectors.list_conversations(user=self.user), "next_cursor": None}
        return Response(ConversationListSerializer(page).data)
