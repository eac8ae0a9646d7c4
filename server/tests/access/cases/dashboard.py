from tests.access.matrix import AccessCase, ApiRequest, expect_app_users, expect_statuses

CASES = [
    AccessCase(
        "GET /dashboard",
        lambda tenant: ApiRequest("/dashboard"),
        expect_statuses(customer=200, other_customer=200, manager=403, other_manager=403),
    ),
    AccessCase(
        "GET /calendar",
        lambda tenant: ApiRequest("/calendar?from=2027-01-01&to=2027-01-31"),
        expect_app_users(200),
    ),
]
