"""No generated request gets a 500 or a response outside openapi.yaml."""

import pytest

from apps.accounts.services.sign_ins import create_sign_in
from tests.access.records import create_populated_tenant
from tests.access.test_matrix import CASES
from tests.accounts.factories import AdminFactory
from tests.integration.clients import create_api_key
from tests.security.fuzzing import fuzz_operation

CREATE_TOKEN_BY_ACTOR = {
    "anonymous": lambda tenant: "",
    "customer": lambda tenant: create_sign_in(user=tenant.customer).access,
    "manager": lambda tenant: create_sign_in(user=tenant.manager).access,
    "admin": lambda tenant: create_sign_in(user=AdminFactory()).access,
    "api_key": lambda tenant: create_api_key().secret,
}


def is_reachable(case, actor):
    """The access matrix covers the operations that refuse `actor` before reading any input."""
    if actor == "api_key":
        return " /integration/" in case.operation
    is_public = case.expected_statuses["anonymous"] != 401
    if actor == "anonymous":
        return is_public
    return not is_public and case.expected_statuses[actor] not in (401, 403)


def get_sort_key(label):
    """Operations that close or remove a record come last, so that the others still find it."""
    return label.startswith("DELETE"), label.endswith(("/status", "/delivery")), label


def fuzz_as_actor(actor, address):
    tenant, other_tenant = create_populated_tenant(), create_populated_tenant()
    labels = {case.operation for case in CASES if is_reachable(case, actor)}
    return {
        label: fuzz_operation(
            label,
            address=address,
            token=CREATE_TOKEN_BY_ACTOR[actor](tenant),
            tenant=tenant,
            other_tenant=other_tenant,
        )
        for label in sorted(labels, key=get_sort_key)
    }


@pytest.mark.parametrize("actor", CREATE_TOKEN_BY_ACTOR)
def test_generated_requests_get_documented_responses(server_address, actor):
    status_codes_by_operation = fuzz_as_actor(actor, server_address)

    assert [label for label, codes in status_codes_by_operation.items() if not codes] == []
