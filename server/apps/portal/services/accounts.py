"""Account changes that only an administrator makes, on top of the accounts services."""

from collections.abc import Iterable

from django.db import transaction

from apps.accounts.changes import Resource, publish_company_change
from apps.accounts.models import Company, User
from apps.accounts.services.companies import assign_manager
from apps.accounts.services.passwords import invite_user
from apps.common.errors import ConflictError
from apps.portal.selectors.accounts import is_anonymized, list_active_administrators


@transaction.atomic
def save_company(*, company: Company, has_new_manager: bool) -> None:
    if company._state.adding:
        company.save()
    else:
        company.save(update_fields=["customer_number", "name", "industry"])
    if has_new_manager and company.manager:
        assign_manager(companies=[company], manager=company.manager)
    publish_company_change(company_id=company.id, resource=Resource.ACCOUNT, resource_id=company.id)


def invite_users(*, users: Iterable[User]) -> tuple[int, list[str]]:
    """Return how many of `users` were invited, and the reason for each of the others."""
    invited_count = 0
    refusals = []
    for user in users:
        try:
            invite_user(user=user)
            invited_count += 1
        except ConflictError as error:
            refusals.append(error.message)
    return invited_count, refusals


def require_other_administrator(*, user: User) -> None:
    """Call in the transaction that ends the portal access of `user`."""
    # The lock stops two administrators from removing each other concurrently.
    administrators = list_active_administrators().order_by("id").select_for_update(no_key=True)
    if list(administrators) == [user]:
        raise ConflictError(
            "last_administrator",
            f"{user.name} is the only administrator who can sign in. Add another one first.",
        )


def require_not_anonymized(*, user: User) -> None:
    if is_anonymized(user=user):
        raise ConflictError(
            "user_anonymized", "This person's data was deleted. Add them as a new user instead."
        )
