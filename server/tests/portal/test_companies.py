from apps.accounts.models import Company
from tests.accounts.factories import CompanyFactory, ManagerFactory
from tests.portal.support import build_url, get_errors

LIST_URL = "/admin/accounts/company/"


def build_fields(company, **changes):
    return {"name": company.name, "customer_number": company.customer_number, **changes}


def build_selection(company, **fields):
    return {"action": "reassign_companies", "_selected_action": company.id, **fields}


def test_add_company_needs_no_manager(portal):
    portal.post(build_url("accounts_company_add"), {"name": "Mill", "customer_number": "K-1"})

    assert Company.objects.get().manager is None


def test_edit_replaces_manager(portal, company):
    successor = ManagerFactory()
    fields = build_fields(company, manager=successor.id)

    portal.post(build_url("accounts_company_change", company), fields)

    assert Company.objects.get().manager == successor


def test_edit_does_not_remove_manager(portal, company):
    response = portal.post(build_url("accounts_company_change", company), build_fields(company))

    assert list(get_errors(response)) == ["manager"]


def test_reassignment_first_asks_for_manager(portal, company):
    response = portal.post(LIST_URL, build_selection(company, index=0))

    assert not response.context["form"].is_bound


def test_reassignment_changes_only_selected_companies(portal, company):
    successor = CompanyFactory().manager
    selected = CompanyFactory()

    portal.post(LIST_URL, build_selection(selected, is_confirmed=1, manager=successor.id))

    assert set(Company.objects.exclude(manager=successor)) == {company}


def test_reassignment_of_all_rows_respects_filter(portal, company):
    unmanaged = CompanyFactory.create_batch(2, manager=None)
    successor = ManagerFactory()
    fields = build_selection(unmanaged[0], is_confirmed=1, select_across=1, manager=successor.id)

    portal.post(f"{LIST_URL}?manager=none", fields)

    assert set(successor.managed_companies.all()) == set(unmanaged)


def test_reassignment_refuses_deactivated_manager(portal, company):
    fields = build_selection(company, is_confirmed=1, manager=ManagerFactory(is_active=False).id)

    assert list(get_errors(portal.post(LIST_URL, fields))) == ["manager"]


def test_manager_autocomplete_offers_only_active_managers(portal, customer, manager):
    ManagerFactory(is_active=False)
    field = {"app_label": "accounts", "model_name": "company", "field_name": "manager"}

    results = portal.get("/admin/autocomplete/", field).json()["results"]

    assert [result["id"] for result in results] == [str(manager.id)]
