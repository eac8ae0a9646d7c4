from tests.access.matrix import AccessCase, ApiRequest, expect_app_users

CASES = [
    AccessCase("GET /dashboard", lambda tenant: ApiRequest("/dashboard"), expect_app_users(200)),
    AccessCase(
        "GET /calendar",
        lambda tenant: ApiRequest("/calendar?from=2027-01-01&to=2027-01-31"),
        expect_app_users(200),
    ),
]
