from tests.access.matrix import AccessCase, ApiRequest, expect_signed_in

CASES = [
    AccessCase(
        "GET /deletion-requests",
        lambda tenant: ApiRequest("/deletion-requests"),
        expect_signed_in(200),
    ),
    AccessCase(
        "POST /deletion-requests",
        lambda tenant: ApiRequest("/deletion-requests"),
        expect_signed_in(201),
    ),
]
