from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from unfold.admin import ModelAdmin
from unfold.dataclasses import ActionDialog
from unfold.decorators import action, display

from apps.integration.keys import issue_api_key, revoke_api_keys
from apps.integration.models import ApiKey

REVOKE_DIALOG = ActionDialog(
    title="Revoke this key?",
    description="Every request with this key is refused from now on. This can't be undone.",
    form_class=None,
    form_submit_text="Revoke key",
)


@admin.register(ApiKey)
class ApiKeyAdmin(ModelAdmin):
    list_display = ("name", "prefix", "scope", "show_status", "last_used_at", "created_at")
    actions = ["revoke_selected"]
    actions_detail: Any = ["revoke_key"]

    def get_fields(self, request: HttpRequest, obj: ApiKey | None = None) -> list[Any]:
        return ["name", *self.get_readonly_fields(request, obj)] if obj else ["name", "scope"]

    def get_readonly_fields(self, request: HttpRequest, obj: ApiKey | None = None) -> list[str]:
        return ["show_status", "scope", "prefix", "last_used_at", "created_at"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        if change:
            # A full save could undo a revocation that was committed meanwhile.
            obj.save(update_fields=["name"])
        else:
            issue_api_key(api_key=obj)

    def response_add(
        self, request: HttpRequest, obj: ApiKey, post_url_continue: str | None = None
    ) -> HttpResponse:
        """Show the secret in this response only: a message would store it in a cookie."""
        context = {"title": obj.name, "opts": self.opts, "original": obj, "secret": obj.secret}
        return render(
            request, "integration/secret.html", self.admin_site.each_context(request) | context
        )

    @display(description="Status", label={"Active": "success", "Revoked": "danger"})
    def show_status(self, api_key: ApiKey) -> str:
        return "Revoked" if api_key.revoked_at else "Active"

    @admin.action(description="Revoke selected keys")
    def revoke_selected(self, request: HttpRequest, queryset: QuerySet[ApiKey]) -> None:
        self.message_user(request, f"Keys revoked: {revoke_api_keys(api_keys=queryset)}.")

    @action(description="Revoke key", icon="key_off", dialog=REVOKE_DIALOG)  # type: ignore[operator]
    def revoke_key(self, request: HttpRequest, form: Any, object_id: str) -> HttpResponse:
        api_key = self.get_object(request, object_id)
        if api_key is None:
            raise Http404
        self.revoke_selected(request, ApiKey.objects.filter(id=api_key.id))
        return HttpResponse(headers={"HX-Redirect": reverse("admin:integration_apikey_changelist")})
