import resource

import pytest

from tests.faults.support.clients import ApiClient
from tests.faults.support.processes import HOST, find_free_port

FILE_SIZE_LIMIT_BYTES = 1024 * 1024
OVERSIZED_PDF = b"%PDF-1.4\n" + b" " * (5 * FILE_SIZE_LIMIT_BYTES) + b"\n%%EOF\n"


def limit_file_size():
    """Make a write fail partway, as on a full disk. Mounting a small disk would need root."""
    resource.setrlimit(resource.RLIMIT_FSIZE, (FILE_SIZE_LIMIT_BYTES, FILE_SIZE_LIMIT_BYTES))


def list_stored_files(deployment):
    return {path for path in deployment.storage_directory.rglob("*") if path.is_file()}


def upload_oversized_pdf(api):
    return api.request("POST", "/attachments", files={"file": ("report.pdf", OVERSIZED_PDF)})


@pytest.fixture(scope="module")
def api(deployment):
    port = find_free_port()
    server = deployment.create_gunicorn("full-storage", port, preexec_fn=limit_file_size)
    try:
        server.start()
        yield ApiClient(f"http://{HOST}:{port}", deployment.companies.pop()["manager"])
    finally:
        server.stop()


def test_upload_gets_503_with_a_message(api):
    response = upload_oversized_pdf(api)

    assert (response.status_code, response.json()["message"]) == (
        503,
        "We couldn't save this file. Try again shortly.",
    )


def test_upload_leaves_no_row(deployment, api):
    upload_oversized_pdf(api)

    assert deployment.select_column("SELECT id FROM attachments_attachment") == []


def test_upload_leaves_no_partial_file(deployment, api):
    expected_files = list_stored_files(deployment)

    upload_oversized_pdf(api)

    assert list_stored_files(deployment) == expected_files
