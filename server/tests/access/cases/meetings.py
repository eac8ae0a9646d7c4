from tests.access.matrix import (
    AccessCase,
    ApiRequest,
    expect_app_users,
    expect_company_manager,
    expect_company_members,
)
from tests.meetings.factories import MeetingFactory, build_meeting_body


def build_meeting_request(tenant):
    return ApiRequest(f"/meetings/{MeetingFactory(company=tenant.company).id}", {"title": "Audit"})


CASES = [
    AccessCase("GET /meetings", lambda tenant: ApiRequest("/meetings"), expect_app_users(200)),
    AccessCase(
        "GET /meetings",
        lambda tenant: ApiRequest("/meetings", {"companyId": tenant.company.id}),
        expect_company_members(200),
        variant="companyId",
    ),
    AccessCase(
        "POST /meetings",
        lambda tenant: ApiRequest("/meetings", build_meeting_body(tenant.company)),
        expect_company_manager(201),
        variant="companyId",
    ),
    AccessCase("GET /meetings/{meeting_id}", build_meeting_request, expect_company_members(200)),
    AccessCase("PATCH /meetings/{meeting_id}", build_meeting_request, expect_company_manager(200)),
    AccessCase("DELETE /meetings/{meeting_id}", build_meeting_request, expect_company_manager(204)),
]
