"""The web portal's pages for importing and exporting."""

from dataclasses import asdict
from datetime import timedelta
from tempfile import TemporaryFile
from typing import Any, cast
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import FileResponse, Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404, redirect, render
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import ApplicationError
from apps.imports import jobs
from apps.imports.exports.rows import build_export_table, get_column_names, select_rows
from apps.imports.exports.writers import FileType, write_table
from apps.imports.forms import ExportForm, FileFormatForm, UploadForm
from apps.imports.layouts import Kind
from apps.imports.limits import MAX_ROW_COUNT
from apps.imports.models import ImportJob
from apps.imports.progress import get_progress

WORKER_START_TIMEOUT = timedelta(seconds=15)


def render_page(request: HttpRequest, name: str, **context: Any) -> HttpResponse:
    site_context = {**admin.site.each_context(request), "opts": ImportJob._meta}
    return render(request, f"imports/{name}.html", site_context | context)


def show_upload_page(request: HttpRequest) -> HttpResponse:
    form = UploadForm(initial={"kind": request.GET.get("kind")})
    if request.method == "POST":
        form = UploadForm(request.POST, request.FILES)
    if form.is_valid():
        try:
            job = jobs.create_import_job(
                user=cast(User, request.user),
                kind=form.cleaned_data["kind"],
                file=form.cleaned_data["file"],
                file_format=form.get_file_format(),
            )
            return redirect("admin:imports_importjob_change", job.id)
        except ApplicationError as error:
            form.add_error("file", error.message)
    templates = [(kind, get_column_names(kind)) for kind in Kind]
    return render_page(request, "upload", title="Import a file", form=form, templates=templates)


def show_job_page(request: HttpRequest, job_id: UUID) -> HttpResponse:
    job = get_object_or_404(ImportJob, id=job_id)
    if request.method == "POST":
        form = FileFormatForm(request.POST)
        if "confirm" in request.POST:
            jobs.confirm_import_job(job=job)
        elif form.is_valid():
            jobs.recheck_import_job(job=job, file_format=form.get_file_format())
        return redirect(request.path)

    percent = get_progress(job.id)
    return render_page(
        request,
        "job",
        title=job.file_name,
        original=job,
        job=job,
        form=FileFormatForm(initial=asdict(job.file_format)),
        percent=percent,
        is_worker_late=percent is None and timezone.now() - job.queued_at > WORKER_START_TIMEOUT,
    )


def show_export_page(request: HttpRequest) -> HttpResponseBase:
    form = ExportForm(request.GET or None)
    if form.is_valid():
        values = form.cleaned_data
        kind = Kind(values["kind"])
        rows = select_rows(kind, from_date=values["from_date"], to_date=values["to_date"])
        if rows.order_by()[: MAX_ROW_COUNT + 1].count() <= MAX_ROW_COUNT:
            name = f"{kind}-{timezone.localdate()}"
            return build_file_response(kind, rows, name=name, file_type=values["file_type"])
        form.add_error(
            "from_date", f"This is more than {MAX_ROW_COUNT:,} rows. Choose a shorter period."
        )
    return render_page(request, "export", title="Export", form=form)


def download_template(request: HttpRequest, kind: str, file_type: str) -> FileResponse:
    if kind not in Kind.values or file_type not in FileType.values:
        raise Http404
    no_rows = select_rows(Kind(kind)).none()
    return build_file_response(Kind(kind), no_rows, name=f"{kind}-template", file_type=file_type)


def build_file_response(
    kind: Kind, rows: QuerySet[Any, Any], *, name: str, file_type: str
) -> FileResponse:
    output = TemporaryFile()  # noqa: SIM115 (the response closes it)
    write_table(build_export_table(kind, rows), output, kind=kind, file_type=file_type)
    output.seek(0)
    return FileResponse(output, as_attachment=True, filename=f"{name}.{file_type}")
