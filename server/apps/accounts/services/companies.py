from collections.abc import Iterable

from django.db import transaction

from apps.accounts.changes import Resource, publish_user_change
from apps.accounts.models import Company, Role, User
from apps.accounts.selectors import list_company_members
from apps.common.errors import InvalidFieldError


@transaction.atomic
def assign_manager(*, companies: Iterable[Company], manager: User) -> None:
    if manager.role != Role.MANAGER or not manager.is_active:
        raise InvalidFieldError("manager", f"{manager.name} is not an active account manager.")
    company_ids = [company.id for company in companies]
    previous_members = list_company_members(company_ids=company_ids)
    affected_user_ids = [manager.id, *previous_members.values_list("id", flat=True)]
    Company.objects.filter(id__in=company_ids).update(manager=manager)
    publish_user_change(
        user_ids=affected_user_ids, resource=Resource.ACCOUNT, resource_id=manager.id
    )
