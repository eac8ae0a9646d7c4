from base64 import urlsafe_b64encode

import pytest
from django.utils import timezone

from tests.notifications.factories import NotificationFactory


def test_pages_cover_rows_with_equal_sort_values_once(customer_api, customer):
    rows = NotificationFactory.create_batch(25, user=customer, created_at=timezone.now())

    first = customer_api.get("/notifications").json()
    second = customer_api.get("/notifications", {"cursor": first["nextCursor"]}).json()

    listed_ids = [result["id"] for result in first["results"] + second["results"]]
    assert listed_ids == sorted((str(row.id) for row in rows), reverse=True)


def test_full_last_page_has_no_cursor(customer_api, customer):
    NotificationFactory.create_batch(20, user=customer)

    assert customer_api.get("/notifications").json()["nextCursor"] is None


@pytest.mark.parametrize("content", [b"text", b"7", b'["one"]', b'["not-a-date", "not-a-uuid"]'])
def test_malformed_cursor_returns_400(customer_api, content):
    cursor = urlsafe_b64encode(content).decode()

    assert customer_api.get("/notifications", {"cursor": cursor}).status_code == 400
