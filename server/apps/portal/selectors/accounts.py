from django.db.models import Q, QuerySet, TextChoices

from apps.accounts.models import Role, User


class UserStatus(TextChoices):
    NOT_INVITED = "not_invited", "Not invited"
    INVITED = "invited", "Invited"
    ACTIVE = "active", "Active"
    DEACTIVATED = "deactivated", "Deactivated"


CONDITION_BY_USER_STATUS = {
    UserStatus.NOT_INVITED: Q(is_active=True, activated_at=None, invited_at=None),
    UserStatus.INVITED: Q(is_active=True, activated_at=None, invited_at__isnull=False),
    UserStatus.ACTIVE: Q(is_active=True, activated_at__isnull=False),
    UserStatus.DEACTIVATED: Q(is_active=False),
}


def get_user_status(user: User) -> UserStatus:
    if not user.is_active:
        return UserStatus.DEACTIVATED
    if user.activated_at:
        return UserStatus.ACTIVE
    return UserStatus.INVITED if user.invited_at else UserStatus.NOT_INVITED


def list_users(status: UserStatus) -> QuerySet[User]:
    return User.objects.filter(CONDITION_BY_USER_STATUS[status])


def list_active_administrators() -> QuerySet[User]:
    return list_users(UserStatus.ACTIVE).filter(role=Role.ADMIN)


def is_anonymized(*, user: User) -> bool:
    return user.deletion_requests.filter(completed_at__isnull=False).exists()
