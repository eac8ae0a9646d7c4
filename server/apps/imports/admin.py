from collections.abc import Callable
from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern, path
from unfold.admin import ModelAdmin
from unfold.decorators import action, display

from apps.imports import pages
from apps.imports.models import ImportJob, JobStatus

STATUS_COLORS: dict[str, str] = {
    JobStatus.CHECKING: "info",
    JobStatus.READY: "warning",
    JobStatus.REFUSED: "danger",
    JobStatus.IMPORTING: "info",
    JobStatus.IMPORTED: "success",
    JobStatus.FAILED: "danger",
}


@admin.register(ImportJob)
class ImportJobAdmin(ModelAdmin):
    list_display = ("file_name", "kind", "show_status", "show_result", "created_by", "created_at")
    list_filter = ("kind", "status")
    list_select_related = ("created_by",)
    list_per_page = 25
    actions_list: Any = ["open_export_page"]

    def get_urls(self) -> list[URLPattern]:
        routes: list[tuple[str, Callable[..., Any], str]] = [
            ("add/", pages.show_upload_page, "add"),
            ("<uuid:job_id>/change/", pages.show_job_page, "change"),
            ("export/", pages.show_export_page, "export"),
            ("templates/<slug:kind>.<slug:file_type>", pages.download_template, "template"),
        ]
        # These come first, so they replace the stock add and change pages.
        return [
            path(route, self.admin_site.admin_view(view), name=f"imports_importjob_{name}")
            for route, view, name in routes
        ] + list(super().get_urls())

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    @action(description="Export", icon="download")  # type: ignore[operator]
    def open_export_page(self, request: HttpRequest) -> HttpResponse:
        return redirect("admin:imports_importjob_export")

    @display(description="Status", ordering="status", label=STATUS_COLORS)
    def show_status(self, job: ImportJob) -> tuple[str, str]:
        return job.status, job.get_status_display()

    @display(description="Result")
    def show_result(self, job: ImportJob) -> str:
        if job.status == JobStatus.REFUSED:
            return f"{job.report['errors']['count']:,} to fix"
        if job.status in (JobStatus.READY, JobStatus.IMPORTED):
            return "{created:,} new, {changed:,} changed, {unchanged:,} unchanged".format(
                **job.report
            )
        return ""
