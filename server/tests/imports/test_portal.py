from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from kombu.exceptions import OperationalError

from apps.accounts.models import Company
from apps.imports import limits, pages, tasks
from apps.imports.layouts import Kind
from apps.imports.models import ImportJob
from apps.imports.progress import set_progress
from tests.accounts.factories import CompanyFactory
from tests.imports.files import build_order_csv, run_import
from tests.support.database import restricted_connection
from tests.support.pages import PageClient

URL = "/admin/imports/importjob/"
COMPANIES = "customer_number,name\nK-2,<b>Acme</b>"


@pytest.fixture
def portal(administrator):
    return PageClient(administrator)


@pytest.fixture
def queued_job_url(portal):
    """The page of a file that was uploaded during a broker outage."""
    with patch.object(tasks.run_pending_import_jobs, "delay", side_effect=OperationalError):
        return upload_file(portal, COMPANIES).url


def upload_file(portal, content, kind="companies"):
    file = SimpleUploadedFile("upload.csv", content.encode())
    return portal.post(f"{URL}add/", {"kind": kind, "file": file})


def run_task(task):
    with restricted_connection():
        task()


def test_upload_shows_an_escaped_preview_and_saves_nothing(portal):
    page = portal.get(upload_file(portal, COMPANIES).url)

    assert "&lt;b&gt;Acme" in page.text
    assert not Company.objects.exists()


def test_confirmation_imports_the_file(portal):
    portal.post(upload_file(portal, COMPANIES).url, {"confirm": "1"})

    assert (ImportJob.objects.get().status, Company.objects.count()) == ("imported", 1)


def test_second_confirmation_does_not_import_again(portal):
    job_url = upload_file(portal, COMPANIES).url
    portal.post(job_url, {"confirm": "1"})

    portal.post(job_url, {"confirm": "1"})

    assert ImportJob.objects.get().report["created"] == 1


def test_refused_file_cannot_be_confirmed(portal):
    portal.post(upload_file(portal, f"{COMPANIES}\nK-3,").url, {"confirm": "1"})

    assert (ImportJob.objects.get().status, Company.objects.count()) == ("refused", 0)


@pytest.mark.usefixtures("company", "product")
def test_stating_the_format_checks_the_file_again(portal):
    job_url = upload_file(portal, build_order_csv({"eta": "03/04/2027"}), "orders").url

    portal.post(job_url, {"date_order": "dmy"})

    assert ImportJob.objects.get().status == "ready"


def test_oversized_upload_creates_no_job(portal, monkeypatch):
    monkeypatch.setattr(limits, "MAX_FILE_BYTES", 1)

    page = upload_file(portal, COMPANIES)

    assert "A file can be at most" in page.text
    assert not ImportJob.objects.exists()


def test_page_says_when_no_worker_has_started(portal, queued_job_url):
    ImportJob.objects.update(queued_at=timezone.now() - timedelta(minutes=1))

    assert "busy or unavailable" in portal.get(queued_job_url).text


def test_page_shows_the_progress(portal, queued_job_url):
    set_progress(ImportJob.objects.get().id, 40)

    assert "40% done" in portal.get(queued_job_url).text


def test_periodic_task_runs_a_job_that_the_broker_missed(queued_job_url):
    run_task(tasks.run_pending_import_jobs)

    assert ImportJob.objects.get().status == "ready"


def test_job_fails_after_its_last_attempt(queued_job_url):
    ImportJob.objects.update(attempt_count=tasks.MAX_ATTEMPT_COUNT)

    run_task(tasks.run_pending_import_jobs)

    assert ImportJob.objects.get().status == "failed"


def test_old_job_is_purged_with_its_file(queued_job_url):
    path = ImportJob.objects.get().storage_path

    with time_machine.travel(timezone.now() + timedelta(days=31)):
        run_task(tasks.purge_old_import_jobs)

    assert (ImportJob.objects.count(), default_storage.exists(path)) == (0, False)


def test_list_shows_the_result(portal):
    upload_file(portal, COMPANIES)

    assert "1 new, 0 changed" in portal.get(URL).text


@pytest.mark.parametrize("file_type", ["csv", "xlsx"])
@pytest.mark.parametrize("kind", Kind.values)
def test_template_is_accepted_by_the_import(portal, kind, file_type):
    template = portal.get(f"{URL}templates/{kind}.{file_type}").getvalue()

    assert run_import(kind, template).errors.entries == []


def test_export_downloads_the_records(portal, company):
    response = portal.get(f"{URL}export/", {"kind": "companies", "file_type": "csv"})

    assert b"K-1," in response.getvalue()


def test_export_past_the_row_limit_is_refused(portal, monkeypatch):
    monkeypatch.setattr(pages, "MAX_ROW_COUNT", 1)
    CompanyFactory.create_batch(2)

    page = portal.get(f"{URL}export/", {"kind": "companies", "file_type": "csv"})

    assert "Choose a shorter period" in page.text


@pytest.mark.parametrize(
    "path", ["", "add/", "export/?kind=users&file_type=csv", "templates/users.csv"]
)
def test_manager_is_sent_to_the_sign_in_page(manager, path):
    assert PageClient(manager).get(f"{URL}{path}").url.startswith("/admin/login/")
