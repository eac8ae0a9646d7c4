import json
from dataclasses import dataclass
from pathlib import Path

from apps.accounts.models import Company, Role, User
from apps.accounts.services.passwords import set_password
from apps.accounts.services.users import create_user

LOGINS = json.loads((Path(__file__).parents[1] / "accounts.json").read_text())


@dataclass(frozen=True)
class DemoAccounts:
    """`manager` has the bakery, the dairy and the drinks company; `other_manager` the rest."""

    manager: User
    other_manager: User
    customer: User
    same_company_customer: User
    dairy_customer: User
    drinks_customer: User
    other_customer: User
    bakery: Company
    dairy: Company
    drinks: Company
    confectioner: Company


def create_login(login_name: str, name: str, role: Role, company: Company | None = None) -> User:
    login = LOGINS[login_name]
    user = create_user(email=login["email"], name=name, role=role, company=company)
    set_password(user=user, password=login["password"])
    return user


def create_company(customer_number: str, name: str, industry: str, manager: User) -> Company:
    return Company.objects.create(
        customer_number=customer_number, name=name, industry=industry, manager=manager
    )


def create_accounts() -> DemoAccounts:
    create_login("admin", "Alex Morgan", Role.ADMIN)
    manager = create_login("manager", "Daniel Park", Role.MANAGER)
    other_manager = create_login("otherManager", "Sofia Lindqvist", Role.MANAGER)

    bakery = create_company("K-10014", "Harbor Bakery", "Bakery", manager)
    dairy = create_company("K-10027", "Northfield Dairy", "Dairy", manager)
    drinks = create_company("K-10033", "Orchard Drinks", "Beverage", manager)
    confectioner = create_company("K-10041", "Alpine Confections", "Confectionery", other_manager)
    new_company = create_company("K-10058", "Greenleaf Foods", "Nutrition", other_manager)
    create_login("newCustomer", "Priya Nair", Role.CUSTOMER, new_company)

    return DemoAccounts(
        manager=manager,
        other_manager=other_manager,
        customer=create_login("customer", "Ana Silva", Role.CUSTOMER, bakery),
        same_company_customer=create_login(
            "sameCompanyCustomer", "Minjun Lee", Role.CUSTOMER, bakery
        ),
        dairy_customer=create_login("dairyCustomer", "Tom Becker", Role.CUSTOMER, dairy),
        drinks_customer=create_login("drinksCustomer", "Hana Sato", Role.CUSTOMER, drinks),
        other_customer=create_login("otherCustomer", "Lucas Meier", Role.CUSTOMER, confectioner),
        bakery=bakery,
        dairy=dairy,
        drinks=drinks,
        confectioner=confectioner,
    )
