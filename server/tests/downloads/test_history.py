from functools import partial

import pytest
from django.utils import timezone

from apps.catalog.services import remove_tech_file, replace_tech_file
from apps.downloads.models import DownloadRecord
from apps.orders.models import ShippingDocument
from tests.accounts.factories import CompanyFactory, CustomerFactory
from tests.attachments.factories import PDF_CONTENT
from tests.catalog.factories import TechFileFactory
from tests.orders.factories import ShippingDocumentFactory
from tests.support.api import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.files import build_upload


@pytest.fixture
def tech_file():
    return TechFileFactory(product__name="Potato Starch")


@pytest.fixture
def document(company):
    return ShippingDocumentFactory(order__company=company, order__number="SO-10482")


def post_download(api, source, **fields):
    source_type = "shipping_doc" if isinstance(source, ShippingDocument) else "tech_file"
    return api.post("/downloads", {"sourceType": source_type, "sourceId": source.id, **fields})


def list_rows(api, path="/downloads"):
    return api.get(path).json()["results"]


def withdraw_documents():
    ShippingDocument.objects.update(withdrawn_at=timezone.now())


def test_name_and_size_come_from_source(customer_api, tech_file):
    row = post_download(customer_api, tech_file, fileName="other.exe", sizeBytes=1).json()

    assert (row["fileName"], row["sizeBytes"]) == ("document.pdf", len(PDF_CONTENT))


def test_history_labels_sources_latest_first(customer_api, tech_file, document):
    post_download(customer_api, tech_file)
    post_download(customer_api, document)

    assert [row["sourceLabel"] for row in list_rows(customer_api)] == ["SO-10482", "Potato Starch"]


def test_each_download_adds_row(customer_api, tech_file):
    post_download(customer_api, tech_file)
    post_download(customer_api, tech_file)

    assert len(list_rows(customer_api)) == 2


def test_repeated_client_id_returns_stored_row(customer_api, tech_file):
    first = post_download(customer_api, tech_file, clientId="1")

    repeat = post_download(customer_api, tech_file, clientId="1")

    assert (repeat.status_code, repeat.json()) == (200, first.json())


def test_concurrent_repeats_store_one_row(transactional_db, customer, tech_file):
    posts = [partial(post_download, ApiClient(customer), tech_file, clientId="1") for _ in range(2)]

    responses = run_concurrently(*posts)

    assert sorted(response.status_code for response in responses) == [200, 201]


def test_history_of_colleague_is_hidden(customer_api, company, document):
    post_download(ApiClient(CustomerFactory(company=company)), document)

    assert list_rows(customer_api) == []


def test_replaced_file_has_newer_version(customer_api, tech_file):
    post_download(customer_api, tech_file)

    replace_tech_file(tech_file=tech_file, file=build_upload("revised.pdf"))

    [row] = list_rows(customer_api)
    assert (row["hasNewerVersion"], row["currentFile"]["fileName"]) == (True, "revised.pdf")


def test_file_replaced_during_download_has_newer_version(customer_api):
    response = post_download(customer_api, TechFileFactory(version=2), version=1)

    assert response.json()["hasNewerVersion"] is True


def test_unknown_version_is_refused(customer_api, tech_file):
    assert list(post_download(customer_api, tech_file, version=2).json()["fieldErrors"]) == [
        "version"
    ]


def test_download_again_updates_row_to_current_version(customer_api, tech_file):
    download_id = post_download(customer_api, tech_file, localUri="v1.pdf").json()["id"]
    replace_tech_file(tech_file=tech_file, file=build_upload("revised.pdf"))

    customer_api.patch(f"/downloads/{download_id}", {"localUri": "v2.pdf"})

    [row] = list_rows(customer_api)
    assert (row["fileName"], row["localUri"], row["version"]) == ("revised.pdf", "v2.pdf", 2)


def test_download_again_moves_row_to_top(customer_api, tech_file, document):
    download_id = post_download(customer_api, tech_file).json()["id"]
    post_download(customer_api, document)

    customer_api.patch(f"/downloads/{download_id}", {})

    assert list_rows(customer_api)[0]["id"] == download_id


def test_withdrawn_document_is_flagged(customer_api, document):
    post_download(customer_api, document)

    withdraw_documents()

    [row] = list_rows(customer_api)
    assert (row["isWithdrawn"], row["currentFile"]) == (True, None)


def test_removed_tech_file_is_flagged(customer_api, tech_file):
    post_download(customer_api, tech_file)

    remove_tech_file(tech_file=tech_file)

    assert list_rows(customer_api)[0]["isWithdrawn"] is True


def test_document_of_reassigned_company_is_flagged(manager_api, company, document):
    post_download(manager_api, document)

    company.manager = CompanyFactory().manager
    company.save()

    assert list_rows(manager_api)[0]["isWithdrawn"] is True


def test_withdrawn_document_is_not_recorded(customer_api, document):
    withdraw_documents()

    response = post_download(customer_api, document)

    assert (response.status_code, DownloadRecord.objects.count()) == (404, 0)


def test_withdrawn_list_names_only_copies_to_delete(customer_api, tech_file, document):
    post_download(customer_api, tech_file, localUri="sheet.pdf")
    post_download(customer_api, document, localUri="invoice.pdf")

    withdraw_documents()

    rows = list_rows(customer_api, "/downloads/withdrawn")
    assert [row["localUri"] for row in rows] == ["invoice.pdf"]


def test_history_query_count(customer_api, tech_file, document):
    post_download(customer_api, tech_file)
    post_download(customer_api, document)

    assert customer_api.get("/downloads").query_count == 2
