from apps.accounts.services.sign_ins import create_sign_in
from tests.access.matrix import AccessCase, ApiRequest, expect_public, expect_signed_in
from tests.accounts.factories import PASSWORD


def build_refresh_body(tenant):
    return {"refresh": create_sign_in(user=tenant.customer).refresh}


CASES = [
    AccessCase("GET /health/live", lambda tenant: ApiRequest("/health/live"), expect_public(204)),
    AccessCase("GET /health/ready", lambda tenant: ApiRequest("/health/ready"), expect_public(204)),
    AccessCase(
        "POST /auth/login",
        lambda tenant: ApiRequest(
            "/auth/login", {"email": tenant.customer.email, "password": PASSWORD}
        ),
        expect_public(200),
    ),
    AccessCase(
        "POST /auth/refresh",
        lambda tenant: ApiRequest("/auth/refresh", build_refresh_body(tenant)),
        expect_public(200),
    ),
    AccessCase(
        "POST /auth/logout",
        lambda tenant: ApiRequest("/auth/logout", build_refresh_body(tenant)),
        expect_public(204),
    ),
    AccessCase(
        "POST /auth/forgot",
        lambda tenant: ApiRequest("/auth/forgot", {"email": tenant.customer.email}),
        expect_public(204),
    ),
    AccessCase("GET /me", lambda tenant: ApiRequest("/me"), expect_signed_in(200)),
    AccessCase(
        "PATCH /me",
        lambda tenant: ApiRequest("/me", {"notifyOrders": False}),
        expect_signed_in(200),
    ),
]
