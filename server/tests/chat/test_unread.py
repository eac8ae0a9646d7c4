import pytest

from apps.accounts.services.companies import assign_manager
from apps.chat.selectors import count_unread_messages
from apps.notifications.models import Notification
from tests.accounts.factories import CompanyFactory, CustomerFactory, ManagerFactory
from tests.chat.factories import call_as_user, create_message, create_messages, read_messages


def count_unread(user):
    return call_as_user(count_unread_messages, user)


def count_notifications(user):
    return Notification.objects.filter(user=user).count()


def test_count_is_zero_without_messages(customer):
    assert count_unread(customer) == 0


def test_own_messages_are_not_unread(customer, company):
    create_message(customer, company)

    assert count_unread(customer) == 0


def test_manager_count_sums_the_companies(customer, manager, company):
    second_customer = CustomerFactory(company=CompanyFactory(manager=manager))
    create_messages(customer, company, 2)
    create_message(second_customer, second_customer.company)

    assert count_unread(manager) == 3


@pytest.mark.parametrize(("sequence_number", "expected_count"), [(0, 3), (2, 1), (None, 0)])
def test_reading_lowers_the_count(
    customer_api, customer, manager, company, sequence_number, expected_count
):
    create_messages(manager, company, 3)

    read_messages(customer, company, sequence_number)

    assert customer_api.get("/conversations").json()["results"][0]["unreadCount"] == expected_count


def test_read_position_never_decreases(customer, manager, company):
    create_messages(manager, company, 2)
    read_messages(customer, company)

    read_messages(customer, company, 1)

    assert count_unread(customer) == 0


def test_read_position_never_passes_the_last_message(customer, manager, company):
    read_messages(customer, company, 10**30)

    create_message(manager, company)

    assert count_unread(customer) == 1


def test_colleagues_have_separate_positions(customer, manager, company):
    colleague = CustomerFactory(company=company)
    create_message(manager, company)

    read_messages(colleague, company)

    assert count_unread(customer) == 1


def test_new_colleague_starts_where_the_company_has_read(customer, manager, company):
    create_messages(manager, company, 3)
    read_messages(customer, company)
    colleague = CustomerFactory(company=company)

    create_message(manager, company)

    assert count_unread(colleague) == 1


def test_successor_inherits_only_the_unread_messages(customer, manager, company):
    create_messages(customer, company, 3)
    read_messages(manager, company, 2)
    successor = ManagerFactory()

    assign_manager(companies=[company], manager=successor)

    assert count_unread(successor) == 1


def test_returning_manager_starts_where_the_successor_has_read(customer, manager, company):
    create_message(customer, company)
    successor = ManagerFactory()
    assign_manager(companies=[company], manager=successor)
    create_message(customer, company)
    read_messages(successor, company)

    assign_manager(companies=[company], manager=manager)

    assert count_unread(manager) == 0


def test_only_the_first_unread_message_notifies(customer, manager, company):
    create_messages(customer, company, 3)

    assert count_notifications(manager) == 1


def test_message_after_reading_notifies_again(customer, manager, company):
    create_message(customer, company)
    read_messages(manager, company)

    create_message(customer, company)

    assert count_notifications(manager) == 2


def test_colleague_is_notified_of_the_reply_only(customer, manager, company):
    colleague = CustomerFactory(company=company)
    create_message(customer, company, body="Question")

    create_message(manager, company, body="Answer")

    assert Notification.objects.get(user=colleague).body == "Answer"


def test_reading_acknowledges_the_notification(customer, manager, company):
    create_message(customer, company)

    read_messages(manager, company)

    assert Notification.objects.get().acknowledged_at is not None
