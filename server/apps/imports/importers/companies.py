from collections.abc import Iterable

from apps.accounts.models import Company, Role, User
from apps.accounts.services.companies import assign_manager
from apps.imports.diffs import Diff, select_fields
from apps.imports.importers.shared import References, save_fields
from apps.imports.records import Record
from apps.imports.report import Report

FIELD_BY_COLUMN = {"name": "name", "industry": "industry"}


def load_companies(records: Iterable[Record]) -> References[Company]:
    return References(
        Company.objects.select_related("manager"),
        records,
        column="customer_number",
        field_name="customer_number",
        description="company has the customer number",
    )


def import_companies(records: list[Record], report: Report) -> None:
    stored_companies = load_companies(records).rows
    managers = References(
        User.objects.filter(role=Role.MANAGER, is_active=True),
        records,
        column="manager_email",
        field_name="email",
        description="active account manager has the email",
    )
    new_companies = []
    for record in records:
        with report.catch_refusal(record):
            manager = managers.resolve(record) if "manager_email" in record.values else None
            if company := stored_companies.get(record.key):
                report.add_diff(update_company(record, company, manager))
            else:
                report.add_creation(record, record.require("name"))
                fields = select_fields(record, FIELD_BY_COLUMN)
                new_companies.append(Company(customer_number=record.key, manager=manager, **fields))
    Company.objects.bulk_create(new_companies)


def update_company(record: Record, company: Company, manager: User | None) -> Diff:
    diff = Diff()
    save_fields(company, diff.compare_fields(record, company, FIELD_BY_COLUMN))
    stored_email = company.manager.email if company.manager else ""
    if manager and diff.compare_value(record, "manager_email", stored_email):
        assign_manager(companies=[company], manager=manager)
    return diff
