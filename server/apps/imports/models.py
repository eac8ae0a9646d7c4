from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.models import UuidModel
from apps.imports.layouts import Kind
from apps.imports.reading.formats import DateOrder, DecimalMark, Encoding, FileFormat


class JobStatus(models.TextChoices):
    CHECKING = "checking", "Checking"
    READY = "ready", "Ready to import"
    REFUSED = "refused", "Refused"
    IMPORTING = "importing", "Importing"
    IMPORTED = "imported", "Imported"
    FAILED = "failed", "Failed"


PENDING_STATUSES = (JobStatus.CHECKING, JobStatus.IMPORTING)


class ImportJob(UuidModel):
    """A file uploaded in the web portal. It is checked first, and imported after confirmation."""

    kind = models.CharField("records", max_length=20, choices=Kind)
    file_name = models.CharField("file", max_length=255)
    storage_path = models.CharField(max_length=100)
    date_order = models.CharField(max_length=3, choices=DateOrder, blank=True)
    decimal_mark = models.CharField(max_length=5, choices=DecimalMark, blank=True)
    encoding = models.CharField("text encoding", max_length=10, choices=Encoding, blank=True)
    status = models.CharField(max_length=10, choices=JobStatus, default=JobStatus.CHECKING)
    # The result of `Report.to_json` for the last finished run.
    report = models.JSONField(default=dict)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    queued_at = models.DateTimeField(default=timezone.now)
    created_by = models.ForeignKey(
        User, models.PROTECT, related_name="+", verbose_name="uploaded by"
    )
    created_at = models.DateTimeField("uploaded", default=timezone.now)

    class Meta:
        verbose_name = "import"
        ordering = ["-created_at"]

    def __str__(self) -> str:
        return self.file_name

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_STATUSES

    @property
    def file_format(self) -> FileFormat:
        return FileFormat(
            date_order=self.date_order, decimal_mark=self.decimal_mark, encoding=self.encoding
        )
