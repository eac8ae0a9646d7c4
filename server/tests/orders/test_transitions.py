from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from apps.common.errors import ConflictError
from apps.orders.models import OrderStatus
from apps.orders.services.orders import change_order_status
from apps.orders.transitions import get_next_statuses
from tests.orders.factories import OrderFactory
from tests.support.api import ApiClient
from tests.support.concurrency import run_concurrently

STATUS_LISTS = st.lists(st.sampled_from(OrderStatus.values), max_size=8)


def create_order_with_changes(statuses):
    order = OrderFactory()
    for status in statuses:
        with suppress(ConflictError):
            change_order_status(order=order, status=status)
    return order


def list_transitions(order):
    return list(order.events.order_by("at").values_list("from_status", "to_status"))


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("received", "confirmed in_production shipped in_transit delivered cancelled"),
        ("confirmed", "in_production shipped in_transit delivered cancelled"),
        ("in_production", "shipped in_transit delivered cancelled"),
        ("shipped", "in_transit delivered"),
        ("in_transit", "delivered"),
        ("delivered", ""),
        ("cancelled", ""),
    ],
)
def test_get_next_statuses(status, expected):
    assert get_next_statuses(status) == expected.split()


@settings(deadline=None, max_examples=30)
@given(STATUS_LISTS)
def test_history_connects_received_to_current_status(statuses):
    order = create_order_with_changes(statuses)

    transitions = list_transitions(order)

    from_statuses = [from_status for from_status, _ in transitions]
    to_statuses = [to_status for _, to_status in transitions]
    assert [*from_statuses, order.status] == ["received", *to_statuses]


@settings(deadline=None, max_examples=30)
@given(STATUS_LISTS)
def test_history_never_repeats_or_reverses_a_status(statuses):
    order = create_order_with_changes(statuses)

    to_statuses = [to_status for _, to_status in list_transitions(order)]

    assert to_statuses == sorted(set(to_statuses), key=OrderStatus.values.index)


@pytest.mark.parametrize(
    ("second_status", "valid_histories"),
    [
        ("shipped", [[("confirmed", "shipped")]]),
        ("cancelled", [[("confirmed", "shipped")], [("confirmed", "cancelled")]]),
        (
            "delivered",
            [[("confirmed", "delivered")], [("confirmed", "shipped"), ("shipped", "delivered")]],
        ),
    ],
)
def test_concurrent_changes_leave_valid_history(
    transactional_db, order, manager, second_status, valid_histories
):
    first_api, second_api = ApiClient(manager), ApiClient(manager)
    url = f"/orders/{order.id}/status"

    run_concurrently(
        lambda: first_api.post(url, {"status": "shipped"}),
        lambda: second_api.post(url, {"status": second_status}),
    )

    assert list_transitions(order) in valid_histories
