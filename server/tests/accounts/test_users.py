import pytest

from apps.accounts.services.companies import assign_manager
from apps.accounts.services.users import deactivate_user, update_user
from apps.common.errors import ConflictError, InvalidFieldError
from tests.accounts.factories import CompanyFactory, ManagerFactory


def test_me_names_customers_company_and_manager(customer_api, company):
    me = customer_api.get("/me").json()

    assert (me["company"]["name"], me["manager"]["email"]) == (company.name, company.manager.email)


def test_me_lists_only_managed_companies(manager_api, company):
    CompanyFactory()

    managed_companies = manager_api.get("/me").json()["managedCompanies"]

    assert managed_companies == [{"id": str(company.id), "name": company.name}]


def test_me_query_count(customer_api):
    assert customer_api.get("/me").query_count == 2


def test_patch_me_changes_only_the_given_toggle(customer_api):
    customer_api.patch("/me", {"notifyOrders": False})

    me = customer_api.get("/me").json()

    assert (me["notifyOrders"], me["notifyInquiries"]) == (False, True)


def test_patch_me_ignores_role(customer_api):
    customer_api.patch("/me", {"role": "admin"})

    assert customer_api.get("/me").json()["role"] == "customer"


def test_reassignment_applies_to_existing_token(manager_api, company):
    assign_manager(companies=[company], manager=ManagerFactory())

    assert manager_api.get("/me").json()["managedCompanies"] == []


def test_assign_manager_refuses_deactivated_manager(company):
    with pytest.raises(InvalidFieldError, match="not an active account manager"):
        assign_manager(companies=[company], manager=ManagerFactory(is_active=False))


def test_company_change_revokes_sign_ins(customer_api, customer):
    update_user(
        user=customer, email=customer.email, name="Ana", role="customer", company=CompanyFactory()
    )

    assert customer_api.get("/me").status_code == 401


def test_name_change_keeps_sign_ins(customer_api, customer, company):
    update_user(user=customer, email=customer.email, name="Ana", role="customer", company=company)

    assert customer_api.get("/me").json()["name"] == "Ana"


def test_deactivating_manager_requires_successor(manager):
    with pytest.raises(ConflictError, match="Choose a successor"):
        deactivate_user(user=manager)


def test_deactivating_manager_passes_companies_to_successor(manager, company):
    successor = ManagerFactory()

    deactivate_user(user=manager, successor=successor)

    assert list(successor.managed_companies.all()) == [company]


def test_me_has_customers_company_id(customer_api, company):
    me = customer_api.get("/me").json()

    assert (me["companyId"], me["managedCompanyIds"]) == (str(company.id), [])


def test_me_has_managers_company_ids(manager_api, company):
    me = manager_api.get("/me").json()

    assert (me["companyId"], me["managedCompanyIds"]) == (None, [str(company.id)])
