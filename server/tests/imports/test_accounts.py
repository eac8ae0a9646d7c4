import pytest

from apps.accounts.models import Company, User
from tests.accounts.factories import CustomerFactory, ManagerFactory
from tests.imports.files import list_positions, run_import


def test_absent_column_keeps_its_value(company):
    Company.objects.update(industry="Bakery")

    run_import("companies", "customer_number,name\nK-1,Renamed")

    assert list(Company.objects.values_list("name", "industry")) == [("Renamed", "Bakery")]


def test_empty_manager_cell_keeps_the_manager(company):
    run_import("companies", "customer_number,manager_email\nK-1,")

    assert Company.objects.get().manager == company.manager


def test_manager_is_assigned_by_email_in_any_case(company):
    successor = ManagerFactory(email="mina@example.com")

    run_import("companies", "customer_number,manager_email\nK-1,Mina@Example.com")

    assert Company.objects.get().manager == successor


def test_customer_cannot_become_a_manager_of_a_company(customer):
    report = run_import("companies", f"customer_number,manager_email\nK-1,{customer.email}")

    assert list_positions(report.errors) == [(2, "manager_email")]


def test_new_user_is_not_invited(company, mailoutbox):
    run_import("users", "email,name,customer_number\nAna@example.com,Ana,K-1")

    user = User.objects.get(email="ana@example.com", role="customer", company=company)
    assert (user.invited_at, user.has_usable_password(), mailoutbox) == (None, False, [])


@pytest.mark.parametrize("cells", ["customer,", "customer,K-9", "manager,K-1"])
def test_new_user_whose_company_does_not_fit_is_refused(company, cells):
    report = run_import("users", f"email,name,role,customer_number\na@example.com,Ana,{cells}")

    assert list_positions(report.errors) == [(2, "customer_number")]


def test_stored_user_keeps_role_and_company(customer, company):
    run_import("users", f"email,name,role,customer_number\n{customer.email},Ana,admin,K-9")

    customer.refresh_from_db()
    assert (customer.name, customer.role, customer.company) == ("Ana", "customer", company)


def test_skipped_role_gives_a_warning(customer):
    report = run_import("users", f"email,role\n{customer.email},admin")

    assert list_positions(report.warnings) == [(2, "role")]


def test_deactivated_user_stays_deactivated():
    user = CustomerFactory(is_active=False)

    run_import("users", f"email,name\n{user.email},Ana")

    assert not User.objects.get(id=user.id).is_active
