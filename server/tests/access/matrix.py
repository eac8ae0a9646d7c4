from collections.abc import Callable
from dataclasses import dataclass, field

from apps.accounts.models import Company, User
from tests.accounts.factories import AdminFactory, CompanyFactory, CustomerFactory

GET_USER_BY_ACTOR = {
    "anonymous": lambda tenant: None,
    "customer": lambda tenant: tenant.customer,
    "other_customer": lambda tenant: CustomerFactory(),
    "manager": lambda tenant: tenant.manager,
    "other_manager": lambda tenant: CompanyFactory().manager,
    "admin": lambda tenant: AdminFactory(),
}
ACTORS = list(GET_USER_BY_ACTOR)


@dataclass(frozen=True)
class Tenant:
    """The company whose rows a case requests."""

    company: Company
    customer: User
    manager: User


@dataclass(frozen=True)
class ApiRequest:
    url: str
    data: dict | None = None
    format: str = "json"


@dataclass(frozen=True)
class AccessCase:
    """`operation` is the method and path in openapi.yaml, such as `GET /orders/{order_id}`."""

    operation: str
    build_request: Callable[[Tenant], ApiRequest]
    expected_statuses: dict[str, int]
    variant: str = field(default="")


def expect_statuses(*, customer, other_customer, manager, other_manager, admin=403):
    return {
        "anonymous": 401,
        "customer": customer,
        "other_customer": other_customer,
        "manager": manager,
        "other_manager": other_manager,
        "admin": admin,
    }


def expect_public(status):
    return dict.fromkeys(ACTORS, status)


def expect_signed_in(status):
    return {**expect_public(status), "anonymous": 401}


def expect_app_users(status):
    """Every customer and manager succeeds, each on their own rows."""
    return {**expect_signed_in(status), "admin": 403}


def expect_company_members(status):
    return expect_statuses(customer=status, other_customer=404, manager=status, other_manager=404)


def expect_company_manager(status):
    return expect_statuses(customer=403, other_customer=403, manager=status, other_manager=404)


def expect_company_customer(status):
    return expect_statuses(customer=status, other_customer=404, manager=403, other_manager=403)
