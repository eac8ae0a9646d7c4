from apps.accounts.models import Company, Role, User
from apps.accounts.services.users import create_user, update_user
from apps.imports.diffs import Diff, describe_value
from apps.imports.importers.companies import load_companies
from apps.imports.importers.shared import References
from apps.imports.records import Record, RecordError
from apps.imports.report import Report


def import_users(records: list[Record], report: Report) -> None:
    emails = [record.key for record in records]
    stored_users = User.objects.select_related("company").in_bulk(emails, field_name="email")
    companies = load_companies(records)
    for record in records:
        with report.catch_refusal(record):
            if user := stored_users.get(record.key):
                report.add_diff(update_stored_user(record, user))
            else:
                user = create_imported_user(record, companies)
                report.add_creation(record, f"{user.name}, {Role(user.role).label.lower()}")


def create_imported_user(record: Record, companies: References[Company]) -> User:
    role = record.values.get("role", Role.CUSTOMER)
    if role != Role.CUSTOMER and "customer_number" in record.values:
        raise RecordError(record, "customer_number", "Only a customer belongs to a company.")
    company = companies.resolve(record) if role == Role.CUSTOMER else None
    return create_user(email=record.key, name=record.require("name"), role=role, company=company)


def update_stored_user(record: Record, user: User) -> Diff:
    diff = Diff()
    if diff.compare_value(record, "name", user.name):
        name = record.values["name"]
        update_user(user=user, email=user.email, name=name, role=user.role, company=user.company)

    customer_number = user.company.customer_number if user.company else ""
    for column, stored in (("role", user.role), ("customer_number", customer_number)):
        if record.values.get(column, stored) != stored:
            message = f"Stays {describe_value(stored)}. Change it on the user's page in the portal."
            diff.add_warning(record, column, message)
    if not user.is_active:
        diff.add_warning(record, "email", "This user stays deactivated.")
    return diff
