from uuid import uuid4

from tests.access.matrix import AccessCase, ApiRequest, expect_signed_in
from tests.notifications.factories import NotificationFactory

CASES = [
    AccessCase(
        "GET /notifications", lambda tenant: ApiRequest("/notifications"), expect_signed_in(200)
    ),
    AccessCase(
        "POST /notifications/ack",
        lambda tenant: ApiRequest(
            "/notifications/ack", {"ids": [NotificationFactory(user=tenant.customer).id]}
        ),
        expect_signed_in(204),
        variant="ids",
    ),
    AccessCase(
        "PUT /devices/{push_token}",
        lambda tenant: ApiRequest(f"/devices/{uuid4()}"),
        expect_signed_in(204),
    ),
    AccessCase(
        "DELETE /devices/{push_token}",
        lambda tenant: ApiRequest(f"/devices/{uuid4()}"),
        expect_signed_in(204),
    ),
]
