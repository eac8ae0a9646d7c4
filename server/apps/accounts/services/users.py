from django.db import transaction

from apps.accounts.changes import Resource, publish_user_change
from apps.accounts.models import Company, Role, User
from apps.accounts.services.companies import assign_manager
from apps.accounts.services.sign_ins import revoke_user_sign_ins
from apps.common.errors import ConflictError


def create_user(*, email: str, name: str, role: str, company: Company | None = None) -> User:
    """Create a user who cannot sign in until they accept an invitation."""
    user = User(email=email.lower(), name=name, role=role, company=company)
    user.set_unusable_password()
    user.save()
    return user


def update_notification_settings(
    *, user: User, notify_orders: bool | None = None, notify_inquiries: bool | None = None
) -> None:
    if notify_orders is not None:
        user.notify_orders = notify_orders
        user.save(update_fields=["notify_orders"])
    if notify_inquiries is not None:
        user.notify_inquiries = notify_inquiries
        user.save(update_fields=["notify_inquiries"])


@transaction.atomic
def update_user(*, user: User, email: str, name: str, role: str, company: Company | None) -> None:
    """Update `user`, which holds the stored values. A new role or company signs them out."""
    if role != Role.MANAGER:
        require_no_managed_companies(user=user)
    if (role, company) != (user.role, user.company):
        revoke_user_sign_ins(user=user)
    user.email, user.name, user.role, user.company = email.lower(), name, role, company
    user.save(update_fields=["email", "name", "role", "company"])
    publish_user_change(user_ids=[user.id], resource=Resource.ACCOUNT, resource_id=user.id)


@transaction.atomic
def deactivate_user(*, user: User, successor: User | None = None) -> None:
    """Sign `user` out everywhere. A manager's companies pass to `successor`."""
    if successor is not None and successor != user:
        assign_manager(companies=user.managed_companies.all(), manager=successor)
    require_no_managed_companies(user=user)
    user.is_active = False
    user.password_mail_requested_at = None
    user.save(update_fields=["is_active", "password_mail_requested_at"])
    revoke_user_sign_ins(user=user)


def reactivate_user(*, user: User) -> None:
    user.is_active = True
    user.save(update_fields=["is_active"])


def require_no_managed_companies(*, user: User) -> None:
    if user.managed_companies.exists():
        raise ConflictError(
            "successor_required", f"{user.name} still manages companies. Choose a successor."
        )
