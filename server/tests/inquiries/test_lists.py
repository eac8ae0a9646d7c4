import pytest

from apps.inquiries.selectors import count_open_inquiries
from tests.accounts.factories import CompanyFactory
from tests.catalog.factories import ProductFactory
from tests.inquiries.factories import ClaimFactory, InquiryFactory, build_reply_body


def list_subjects(api, query=""):
    return [row["subject"] for row in api.get(f"/inquiries?{query}").json()["results"]]


@pytest.fixture
def mixed_inquiries(company):
    InquiryFactory(company=company, subject="open question")
    InquiryFactory(company=company, subject="closed question", status="closed")
    ClaimFactory(company=company, subject="answered claim", status="answered")
    InquiryFactory(subject="question of another company")


@pytest.mark.parametrize(
    ("query", "expected_subjects"),
    [
        ("", ["answered claim", "closed question", "open question"]),
        ("type=cc", ["answered claim"]),
        ("status=open&status=answered", ["answered claim", "open question"]),
        ("type=qa&status=closed", ["closed question"]),
    ],
)
def test_list_applies_filters(customer_api, mixed_inquiries, query, expected_subjects):
    assert list_subjects(customer_api, query) == expected_subjects


def test_manager_filters_by_company(manager_api, manager, mixed_inquiries):
    inquiry = InquiryFactory(company=CompanyFactory(manager=manager), subject="second company")

    assert list_subjects(manager_api, f"companyId={inquiry.company_id}") == ["second company"]


@pytest.mark.parametrize("query", ["status=unknown", "type=x", "companyId=1", "cursor=x"])
def test_invalid_filter_returns_400(customer_api, query):
    assert customer_api.get(f"/inquiries?{query}").status_code == 400


def test_customer_list_starts_with_the_newest_reply(customer_api, company):
    older_inquiry = InquiryFactory(company=company, subject="older")
    InquiryFactory(company=company, subject="newer")

    customer_api.post(f"/inquiries/{older_inquiry.id}/messages", build_reply_body())

    assert list_subjects(customer_api) == ["older", "newer"]


@pytest.mark.parametrize(
    ("status", "expected_subjects"), [("open", ["older", "newer"]), ("closed", ["newer", "older"])]
)
def test_manager_list_is_oldest_first_while_open(manager_api, company, status, expected_subjects):
    InquiryFactory(company=company, subject="older", status=status)
    InquiryFactory(company=company, subject="newer", status=status)

    assert list_subjects(manager_api, f"status={status}") == expected_subjects


def test_cursor_continues_the_inbox(manager_api, company, customer):
    InquiryFactory.create_batch(20, company=company, author=customer)
    InquiryFactory(company=company, subject="last")

    cursor = manager_api.get("/inquiries").json()["nextCursor"]

    assert list_subjects(manager_api, f"cursor={cursor}") == ["last"]


@pytest.mark.parametrize("path", ["/inquiries", "/inquiries/counts"])
def test_list_and_counts_take_two_queries(manager_api, mixed_inquiries, path):
    assert manager_api.get(path).query_count == 2


def test_counts_group_by_type_and_status(customer_api, mixed_inquiries):
    assert customer_api.get("/inquiries/counts").json() == {
        "qa": {"open": 1, "answered": 0, "closed": 1},
        "cc": {"open": 0, "answered": 1, "closed": 0},
    }


def test_open_count_includes_answered_inquiries(customer, mixed_inquiries):
    customer.visible_company_ids = [customer.company_id]

    assert count_open_inquiries(user=customer) == 2


def test_row_names_the_company_order_and_product(manager_api, company):
    claim = ClaimFactory(company=company, product=ProductFactory())

    row = manager_api.get("/inquiries").json()["results"][0]

    assert {
        "companyName": company.name,
        "orderNumber": claim.order.number,
        "productCode": claim.product.code,
        "productName": claim.product.name,
    }.items() <= row.items()
