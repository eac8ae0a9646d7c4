from collections.abc import Callable
from typing import TYPE_CHECKING, TypeVar

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from apps.accounts.models import Role, User

if TYPE_CHECKING:
    from rest_framework.views import APIView

HandlerT = TypeVar("HandlerT", bound=Callable[..., object])


def allow_roles(*roles: Role) -> Callable[[HandlerT], HandlerT]:
    """Name the roles that may call a view method. A method without it admits nobody."""

    def set_allowed_roles(handler: HandlerT) -> HandlerT:
        handler.allowed_roles = roles  # type: ignore[attr-defined]
        return handler

    return set_allowed_roles


class HasAllowedRole(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not isinstance(request.user, User):
            return False
        handler = getattr(view, str(request.method).lower(), None)
        # Without a handler, the view answers 405.
        return handler is None or request.user.role in getattr(handler, "allowed_roles", ())
