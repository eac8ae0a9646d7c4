from importlib import import_module
from pkgutil import iter_modules

import pytest

from apps.downloads.serving import FileKind
from tests.access import cases
from tests.access.id_inputs import list_id_inputs
from tests.access.matrix import ACTORS, GET_USER_BY_ACTOR, Tenant
from tests.support.api import ApiClient
from tests.support.openapi import DOCUMENT

CASES = [
    case
    for module in iter_modules(cases.__path__)
    for case in import_module(f"{cases.__name__}.{module.name}").CASES
]


def test_matrix_covers_every_operation():
    documented = {
        f"{method.upper()} {path}"
        for path, operations in DOCUMENT["paths"].items()
        for method in operations
    }

    assert {case.operation for case in CASES} == documented


def test_matrix_covers_every_id_in_a_query_or_body():
    variants = {(case.operation, case.variant.partition(" ")[0]) for case in CASES}

    uncovered_names = {name for _, name in list_id_inputs() - variants}

    # Every user sees every product.
    assert uncovered_names == {"productId"}


def test_matrix_covers_every_file_kind():
    variants = [case.variant for case in CASES if case.operation.startswith("GET /files/")]

    assert set(" ".join(variants).split()) >= set(FileKind.values)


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
