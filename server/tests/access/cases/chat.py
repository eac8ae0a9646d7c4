from tests.access.matrix import AccessCase, ApiRequest, expect_app_users, expect_company_members

CASES = [
    AccessCase(
        "GET /chat",
        lambda tenant: ApiRequest(f"/chat?companyId={tenant.company.id}"),
        expect_company_members(200),
        variant="companyId",
    ),
    AccessCase(
        "GET /conversations", lambda tenant: ApiRequest("/conversations"), expect_app_users(200)
    ),
]
