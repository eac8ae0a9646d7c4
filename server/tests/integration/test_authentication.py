import pytest

from apps.integration.keys import revoke_api_keys
from apps.integration.models import ApiKey
from tests.access.matrix import Tenant
from tests.access.test_matrix import CASES
from tests.integration.clients import create_api_key, create_key_client
from tests.support.pages import PageClient

INTEGRATION_CASES = [case for case in CASES if " /integration/" in case.operation]
OTHER_CASES = [case for case in CASES if case not in INTEGRATION_CASES]
ORDER_CASES = [case for case in INTEGRATION_CASES if "/orders" in case.operation]


def get_case_id(case):
    return f"{case.operation} {case.variant}".strip()


@pytest.fixture
def send_case(company, customer):
    def send_request(client, case):
        request = case.build_request(Tenant(company, customer, company.manager))
        send = getattr(client, case.operation.split()[0].lower())
        return send(request.url, request.data, format=request.format)

    return send_request


@pytest.mark.parametrize("case", OTHER_CASES, ids=get_case_id)
def test_key_counts_as_anonymous_outside_the_integration_api(case, erp_api, send_case):
    assert send_case(erp_api, case).status_code == case.expected_statuses["anonymous"]


def test_key_does_not_open_the_portal(api_key):
    response = PageClient().get("/admin/", HTTP_AUTHORIZATION=f"Bearer {api_key.secret}")

    assert response.url.startswith("/admin/login/")


@pytest.mark.parametrize("case", INTEGRATION_CASES, ids=get_case_id)
def test_revoked_key_is_refused(case, erp_api, send_case):
    revoke_api_keys(api_keys=ApiKey.objects.all())

    assert send_case(erp_api, case).status_code == 401


@pytest.mark.parametrize("case", ORDER_CASES, ids=get_case_id)
def test_positions_key_cannot_reach_orders(case, send_case):
    client = create_key_client(create_api_key(scope="positions"))

    assert send_case(client, case).status_code == 403


def test_request_records_the_last_use(erp_api):
    erp_api.get("/integration/orders")

    assert ApiKey.objects.get().last_used_at is not None
