from dataclasses import dataclass
from typing import Any
from urllib.parse import urlencode

from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse

from apps.accounts.models import Company, Role, User
from apps.catalog.models import Product
from apps.orders.models import Order
from apps.portal.selectors.accounts import UserStatus, list_users
from apps.portal.selectors.orders import IS_UNCONFIRMED, build_delayed_condition
from apps.privacy.models import DeletionRequest

# Counting stops here, so that the page takes the same time for any number of orders.
MAX_COUNT = 1000
LATEST_ORDER_COUNT = 6


@dataclass(frozen=True)
class Tile:
    label: str
    icon: str
    count: int
    url: str

    @property
    def count_text(self) -> str:
        return f"{MAX_COUNT:,}+" if self.count > MAX_COUNT else f"{self.count:,}"


@dataclass(frozen=True)
class SetupStep:
    title: str
    description: str
    url: str
    is_done: bool


def build_tile(label: str, icon: str, rows: QuerySet[Any], **filters: str) -> Tile:
    """`filters` are the parameters with which the model's list shows `rows`."""
    options = rows.model._meta
    list_url = reverse(f"admin:{options.app_label}_{options.model_name}_changelist")
    return Tile(label, icon, rows[: MAX_COUNT + 1].count(), f"{list_url}?{urlencode(filters)}")


def build_tiles() -> list[Tile]:
    unconfirmed_orders = Order.objects.filter(IS_UNCONFIRMED)
    delayed_orders = Order.objects.filter(build_delayed_condition())
    open_requests = DeletionRequest.objects.filter(completed_at=None)
    unmanaged_companies = Company.objects.filter(manager=None)
    uninvited_users = list_users(UserStatus.NOT_INVITED)
    invited_users = list_users(UserStatus.INVITED)
    return [
        build_tile("Orders to confirm", "inbox", unconfirmed_orders, status="received"),
        build_tile("Delayed orders", "schedule", delayed_orders, problem="delayed"),
        build_tile("Open deletion requests", "person_remove", open_requests, status="open"),
        build_tile("Companies without a manager", "domain", unmanaged_companies, manager="none"),
        build_tile("Users not invited", "person_add", uninvited_users, status="not_invited"),
        build_tile("Invitations not accepted", "mail", invited_users, status="invited"),
    ]


def build_setup_steps() -> list[SetupStep]:
    users_url = reverse("admin:accounts_user_changelist")
    customers = User.objects.filter(role=Role.CUSTOMER)
    return [
        SetupStep(
            "Add your account managers",
            "Each company needs one to answer its questions and update its orders.",
            f"{reverse('admin:accounts_user_add')}?role={Role.MANAGER}",
            User.objects.filter(role=Role.MANAGER).exists(),
        ),
        SetupStep(
            "Import companies",
            "Your customers, with the numbers that they have in your ERP.",
            build_import_url("companies"),
            Company.objects.exists(),
        ),
        SetupStep(
            "Import products",
            "The catalogue that customers search in the app.",
            build_import_url("products"),
            Product.objects.exists(),
        ),
        SetupStep(
            "Import orders",
            "Open and past orders. Importing them notifies nobody.",
            build_import_url("orders"),
            Order.objects.exists(),
        ),
        SetupStep(
            "Import your customers' users",
            "The people at each company who will use the app.",
            build_import_url("users"),
            customers.exists(),
        ),
        SetupStep(
            "Send invitations",
            "Each person gets a mail with a link to choose a password.",
            f"{users_url}?status={UserStatus.NOT_INVITED}",
            customers.exclude(invited_at=None, activated_at=None).exists(),
        ),
    ]


def build_import_url(kind: str) -> str:
    return f"{reverse('admin:imports_importjob_add')}?kind={kind}"


def add_home_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    steps = build_setup_steps()
    orders = Order.objects.select_related("company").order_by("-order_date", "-created_at", "-id")
    return {
        **context,
        "title": "Home",
        "setup_steps": [] if all(step.is_done for step in steps) else steps,
        "tiles": build_tiles(),
        "latest_orders": orders[:LATEST_ORDER_COUNT],
    }
