from django.contrib import admin, messages
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import pluralize

from apps.accounts.models import Role, User
from apps.portal.admin.base import COMPANY_FILTER, RECORD, ConditionFilter, PortalAdmin
from apps.portal.pages import users
from apps.portal.selectors.accounts import CONDITION_BY_USER_STATUS
from apps.portal.services.accounts import invite_users
from apps.portal.templatetags.portal import render_user_status

MAX_LISTED_REFUSALS = 5


class StatusFilter(ConditionFilter):
    title = parameter_name = "status"

    def get_options(self) -> dict[str, tuple[str, Q]]:
        return {
            status.value: (status.label, condition)
            for status, condition in CONDITION_BY_USER_STATUS.items()
        }


class RoleFilter(ConditionFilter):
    title = parameter_name = "role"

    def get_options(self) -> dict[str, tuple[str, Q]]:
        return {value: (label, Q(role=value)) for value, label in Role.choices}


@admin.register(User)
class UserAdmin(PortalAdmin):
    pages = {
        "add": ("add/", users.AddUserPage),
        "change": (f"{RECORD}/change/", users.EditUserPage),
        "invite": (f"{RECORD}/invite/", users.InviteUserPage),
        "deactivate": (f"{RECORD}/deactivate/", users.DeactivateUserPage),
        "reactivate": (f"{RECORD}/reactivate/", users.ReactivateUserPage),
    }
    list_display = ("name", "email", "role", "company", "render_status")
    list_select_related = ("company",)
    list_filter = (StatusFilter, RoleFilter, COMPANY_FILTER)
    ordering = ("name",)
    search_fields = ("name", "email", "company__name")
    search_help_text = "Name, email or company"
    actions = ("send_invitations",)

    @admin.display(description="Status")
    def render_status(self, user: User) -> str:
        return render_user_status(user)

    @admin.action(description="Send or resend invitations")
    def send_invitations(self, request: HttpRequest, selected_users: QuerySet[User]) -> None:
        invited_count, refusals = invite_users(users=selected_users)
        if invited_count:
            messages.success(request, f"Invited {invited_count:,} user{pluralize(invited_count)}.")
        if refusals:
            summary = f"Skipped {len(refusals):,} user{pluralize(len(refusals))}."
            messages.warning(request, " ".join([summary, *refusals[:MAX_LISTED_REFUSALS]]))
