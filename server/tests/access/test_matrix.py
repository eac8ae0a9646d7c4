from importlib import import_module
from pkgutil import iter_modules

import pytest

from tests.access import cases
from tests.access.matrix import ACTORS, Tenant
from tests.accounts.factories import AdminFactory, CompanyFactory, CustomerFactory
from tests.support.api import ApiClient
from tests.support.openapi import DOCUMENT

CASES = [
    case
    for module in iter_modules(cases.__path__)
    for case in import_module(f"{cases.__name__}.{module.name}").CASES
]

GET_USER_BY_ACTOR = {
    "anonymous": lambda tenant: None,
    "customer": lambda tenant: tenant.customer,
    "other_customer": lambda tenant: CustomerFactory(),
    "manager": lambda tenant: tenant.manager,
    "other_manager": lambda tenant: CompanyFactory().manager,
    "admin": lambda tenant: AdminFactory(),
}


def test_matrix_covers_every_operation():
    documented = {
        f"{method.upper()} {path}"
        for path, operations in DOCUMENT["paths"].items()
        for method in operations
    }

    assert {case.operation for case in CASES} == documented


@pytest.mark.parametrize("actor", ACTORS)
@pytest.mark.parametrize("case", CASES, ids=lambda case: f"{case.operation} {case.variant}".strip())
def test_operation_returns_expected_status_for_actor(case, actor, company, customer):
    tenant = Tenant(company=company, customer=customer, manager=company.manager)
    request = case.build_request(tenant)
    send_request = getattr(
        ApiClient(GET_USER_BY_ACTOR[actor](tenant)), case.operation.split()[0].lower()
    )

    response = send_request(request.url, request.data, format=request.format)

    assert response.status_code == case.expected_statuses[actor]
