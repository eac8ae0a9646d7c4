"""The steps of an import in the web portal."""

from dataclasses import asdict
from typing import Any

from django.core.files import File
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.storage import store_content
from apps.common.tasks import enqueue_after_commit
from apps.imports.models import ImportJob, JobStatus
from apps.imports.reading.formats import FileFormat
from apps.imports.reading.tables import check_file_size
from apps.imports.tasks import run_pending_import_jobs

RECHECKABLE_STATUSES = (JobStatus.READY, JobStatus.REFUSED, JobStatus.FAILED)


def create_import_job(
    *, user: User, kind: str, file: "File[Any]", file_format: FileFormat
) -> ImportJob:
    check_file_size(file.size)
    job = ImportJob.objects.create(
        created_by=user,
        kind=kind,
        file_name=file.name or "",
        storage_path=store_content(file.read()),
        **asdict(file_format),
    )
    enqueue_after_commit(run_pending_import_jobs)
    return job


def recheck_import_job(*, job: ImportJob, file_format: FileFormat) -> None:
    queue_job(job, RECHECKABLE_STATUSES, status=JobStatus.CHECKING, **asdict(file_format))


def confirm_import_job(*, job: ImportJob) -> None:
    """Queue the import of a checked file. A repeated confirmation does nothing."""
    queue_job(job, (JobStatus.READY,), status=JobStatus.IMPORTING)


def queue_job(job: ImportJob, from_statuses: tuple[JobStatus, ...], **values: str) -> None:
    jobs = ImportJob.objects.filter(id=job.id, status__in=from_statuses)
    if jobs.update(attempt_count=0, queued_at=timezone.now(), **values):
        enqueue_after_commit(run_pending_import_jobs)
