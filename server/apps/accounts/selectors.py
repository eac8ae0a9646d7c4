from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from apps.accounts.models import Company, Role, User
from apps.common.errors import NotFoundError, get_or_not_found


def get_profile(*, user: User) -> dict[str, Any]:
    companies = list_companies(user=user).values_list(
        "id", "name", "manager_id", "manager__name", "manager__email", named=True
    )
    if user.role != Role.CUSTOMER:
        return {"user": user, "company": None, "manager": None, "managed_companies": companies}
    [company] = companies
    manager = company if company.manager_id else None
    return {"user": user, "company": company, "manager": manager, "managed_companies": []}


def list_companies(*, user: User) -> QuerySet[Company]:
    return Company.objects.filter(id__in=user.visible_company_ids).order_by("name")


def get_company(*, user: User, company_id: UUID) -> Company:
    return get_or_not_found(list_companies(user=user), id=company_id)


def get_company_ids(*, user: User, company_id: UUID | None = None) -> list[UUID]:
    """Return the companies that a list covers: `company_id`, or all that `user` may see."""
    if company_id is None:
        return user.visible_company_ids
    if company_id not in user.visible_company_ids:
        raise NotFoundError
    return [company_id]


def list_company_members(*, company_ids: Iterable[UUID | str]) -> QuerySet[User]:
    """Return the customers and managers of `company_ids` who can sign in."""
    customer_ids = User.objects.filter(company_id__in=company_ids).values("id")
    manager_ids = Company.objects.filter(id__in=company_ids).values("manager_id")
    # A union keeps both lookups on an index, which an OR across the join would not.
    return User.objects.filter(
        id__in=customer_ids.union(manager_ids), is_active=True, activated_at__isnull=False
    )
