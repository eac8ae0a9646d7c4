"""Lists and counts, with rows of two companies in the database."""

from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.scope import enter_user_scope
from tests.access.records import create_populated_tenant
from tests.accounts.factories import CustomerFactory
from tests.support.api import ApiClient
from tests.support.database import execute_sql
from tests.support.openapi import DOCUMENT

TODAY = timezone.localdate()
CALENDAR_URL = f"/calendar?from={TODAY}&to={TODAY + timedelta(days=7)}"

# The record that each URL lists for the tenant's customer.
COMPANY_RECORD_BY_URL = {
    "/me": "company",
    "/orders": "order",
    "/orders?q=so": "order",
    "/inquiries": "inquiry",
    "/meetings": "meeting",
    "/conversations": "chat_message",
    CALENDAR_URL: "shipment",
}
PERSONAL_RECORD_BY_URL = {
    "/bookmarks": "product",
    "/downloads": "download",
    "/downloads/withdrawn": "withdrawn_download",
    "/notifications": "notification",
    "/deletion-requests": "deletion_request",
}
RECORD_BY_URL = {
    **COMPANY_RECORD_BY_URL,
    **PERSONAL_RECORD_BY_URL,
    "/chat": "chat_message",
    "/dashboard": "event",
}
URLS_BY_ROLE = {
    "customer": [*RECORD_BY_URL, "/inquiries/counts"],
    "manager": [*COMPANY_RECORD_BY_URL, *PERSONAL_RECORD_BY_URL, "/inquiries/counts"],
}
SHARED_PATHS = {
    "/health/live",
    "/health/ready",
    "/integration/orders",
    "/products",
    "/products/facets",
}


@pytest.fixture
def tenant():
    return create_populated_tenant()


@pytest.fixture(params=["selectors and policies", "selectors only"])
def scoping_layers(request, monkeypatch):
    """Row policies would hide a selector's missing filter, so one run is without them."""

    def enter_scope_as_owner(sign_in_id):
        execute_sql("SET LOCAL ROLE NONE")
        return enter_user_scope(sign_in_id)

    if request.param == "selectors only":
        monkeypatch.setattr("apps.accounts.authentication.enter_user_scope", enter_scope_as_owner)


def get_bodies(user, urls):
    client = ApiClient(user)
    return {url: client.get(url).text for url in urls}


def list_urls_with_record(user, record_by_url, tenant):
    return [
        url
        for url, body in get_bodies(user, record_by_url).items()
        if str(tenant.records[record_by_url[url]].id) in body
    ]


def test_every_list_route_is_covered():
    paths = {path for path, item in DOCUMENT["paths"].items() if "get" in item and "{" not in path}

    assert {url.partition("?")[0] for url in URLS_BY_ROLE["customer"]} == paths - SHARED_PATHS


def test_lists_show_own_records(tenant):
    assert list_urls_with_record(tenant.customer, RECORD_BY_URL, tenant) == list(RECORD_BY_URL)


@pytest.mark.usefixtures("scoping_layers")
@pytest.mark.parametrize("role", URLS_BY_ROLE)
def test_another_companys_records_change_no_response(tenant, role):
    expected_bodies = get_bodies(getattr(tenant, role), URLS_BY_ROLE[role])

    create_populated_tenant()

    assert get_bodies(getattr(tenant, role), URLS_BY_ROLE[role]) == expected_bodies


@pytest.mark.usefixtures("scoping_layers")
def test_colleague_sees_no_personal_record(tenant):
    colleague = CustomerFactory(company=tenant.company)

    assert list_urls_with_record(colleague, PERSONAL_RECORD_BY_URL, tenant) == []
