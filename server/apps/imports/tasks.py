from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from apps.attachments.storage import delete_after_commit, open_stored_file
from apps.common.database import system_scope
from apps.imports.layouts import Kind
from apps.imports.models import PENDING_STATUSES, ImportJob, JobStatus
from apps.imports.progress import set_progress
from apps.imports.services import import_file

MAX_ATTEMPT_COUNT = 3
RETENTION_PERIOD = timedelta(days=30)


@shared_task
def run_pending_import_jobs() -> None:
    """Runs after each request and periodically, which covers a broker outage or a lost worker."""
    with system_scope():
        pending_jobs = ImportJob.objects.filter(status__in=PENDING_STATUSES).order_by("queued_at")
        job_ids = list(pending_jobs.values_list("id", flat=True))
    for job_id in job_ids:
        if start_attempt(job_id):
            run_job(job_id)


def lock_pending_job(job_id: UUID) -> ImportJob | None:
    """Return None for a job that is finished, or that another worker is running."""
    pending_jobs = ImportJob.objects.filter(id=job_id, status__in=PENDING_STATUSES)
    return pending_jobs.select_for_update(skip_locked=True).first()


@system_scope()
def start_attempt(job_id: UUID) -> bool:
    """Commit the attempt before it runs, so that a file that crashes the worker is given up."""
    job = lock_pending_job(job_id)
    if job is None:
        return False
    job.attempt_count += 1
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        job.status = JobStatus.FAILED
    job.save()
    return job.is_pending


@system_scope()
def run_job(job_id: UUID) -> None:
    """The records and the job's new status commit together."""
    job = lock_pending_job(job_id)
    if job is None:
        return
    is_dry_run = job.status == JobStatus.CHECKING
    set_progress(job_id, 0)
    with open_stored_file(job.storage_path) as file:
        report = import_file(
            file=file,
            kind=Kind(job.kind),
            file_format=job.file_format,
            is_dry_run=is_dry_run,
            on_progress=lambda fraction: set_progress(job_id, round(fraction * 100)),
        )
    if report.errors.count:
        job.status = JobStatus.REFUSED
    else:
        job.status = JobStatus.READY if is_dry_run else JobStatus.IMPORTED
    job.report = report.to_json()
    job.save()
    set_progress(job_id, None)


@shared_task
@system_scope()
def purge_old_import_jobs() -> None:
    for job in ImportJob.objects.filter(queued_at__lt=timezone.now() - RETENTION_PERIOD):
        delete_after_commit(job.storage_path)
        job.delete()
