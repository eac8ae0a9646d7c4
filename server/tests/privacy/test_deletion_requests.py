import pytest
from django.contrib.admin.models import LogEntry

from apps.catalog.models import Bookmark
from apps.common.errors import ConflictError
from apps.notifications.models import Notification
from apps.orders.models import Order
from apps.portal.pages.base import log_change
from apps.privacy.models import DeletionRequest
from apps.privacy.services import complete_deletion
from tests.catalog.factories import ProductFactory
from tests.chat.factories import create_message
from tests.inquiries.factories import build_inquiry_body
from tests.orders.factories import OrderFactory


def complete_deletion_of(user):
    complete_deletion(deletion_request=DeletionRequest.objects.create(user=user))


def test_repeated_request_returns_the_open_ticket(customer_api):
    first = customer_api.post("/deletion-requests")

    second = customer_api.post("/deletion-requests")

    assert (second.status_code, second.json()) == (200, first.json())


def test_list_omits_other_users_tickets(customer_api, manager):
    DeletionRequest.objects.create(user=manager)

    assert customer_api.get("/deletion-requests").json()["results"] == []


def test_completion_replaces_name_and_email(customer):
    complete_deletion_of(customer)

    customer.refresh_from_db()
    assert (customer.name, customer.email) == ("Former user", f"{customer.id}@deleted.invalid")


def test_completion_revokes_sign_ins(customer_api, customer):
    complete_deletion_of(customer)

    assert customer_api.get("/me").status_code == 401


def test_completion_deletes_bookmarks(customer):
    Bookmark.objects.create(user=customer, product=ProductFactory())

    complete_deletion_of(customer)

    assert not Bookmark.objects.exists()


def test_completion_keeps_the_companys_orders(customer):
    order = OrderFactory(company=customer.company, placed_by=customer)

    complete_deletion_of(customer)

    assert list(Order.objects.all()) == [order]


def test_completion_for_manager_requires_successor(manager):
    with pytest.raises(ConflictError, match="Choose a successor"):
        complete_deletion_of(manager)


def test_completion_removes_name_from_inquiry_notifications(customer_api, customer):
    name = customer.name
    customer_api.post("/inquiries", build_inquiry_body())

    complete_deletion_of(customer)

    assert name not in str(Notification.objects.values_list("title", "body").get())


def test_completion_removes_name_from_chat_notifications(customer, company):
    name = customer.name
    create_message(customer, company)

    complete_deletion_of(customer)

    assert name not in str(Notification.objects.values_list("title", "body").get())


def test_completion_removes_name_from_portal_history(customer, administrator):
    log_change(user=administrator, records=[customer], message="Edit user")

    complete_deletion_of(customer)

    assert LogEntry.objects.get().object_repr == "Former user"
