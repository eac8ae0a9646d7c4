import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from apps.accounts.models import Company
from apps.imports import limits
from apps.orders.models import OrderLine
from tests.accounts.factories import CompanyFactory
from tests.imports.files import build_order_csv, get_first_error, list_positions, run_import

TEXT = 'customer_number,name\n007,"Taquería, Müller"\n'


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(TEXT.encode("utf-8-sig"), id="bom"),
        pytest.param(TEXT.encode("utf-16"), id="utf-16"),
        pytest.param(TEXT.encode("cp1252"), id="windows-1252"),
        pytest.param(TEXT.replace("\n", "\r\n"), id="crlf"),
        pytest.param("customer_number;name\n007;Taquería, Müller", id="semicolons"),
        pytest.param("customer_number\tname\n007\tTaquería, Müller", id="tabs"),
        pytest.param(TEXT.replace("customer_number,name", " Customer Number , NAME"), id="header"),
        pytest.param(f"Customers, January\n\n{TEXT},\n\n", id="title and empty rows"),
        pytest.param(TEXT * 2, id="repeated header and row"),
    ],
)
def test_saved_form_gives_same_record(content):
    run_import("companies", content)

    assert list(Company.objects.values_list("customer_number", "name")) == [
        ("007", "Taquería, Müller")
    ]


@pytest.mark.parametrize(
    ("name", "encoding"),
    [("대한제분", "cp949"), ("(주)오뚜기 식품", "cp949"), ("Äpfel KG", "cp1252")],
)
def test_windows_encoding_is_recognized(name, encoding):
    run_import("companies", f"customer_number,name\n1,{name}".encode(encoding))

    assert Company.objects.get().name == name


def test_recognized_encoding_is_named_in_a_warning():
    report = run_import("companies", TEXT.encode("cp1252"))

    assert "Windows-1252), as in “Taquería”" in report.warnings.entries[0].message


@pytest.mark.parametrize(("name", "encoding"), [("Хлебзавод", "cp1251"), ("日清製粉", "cp932")])
def test_unclear_encoding_is_refused(name, encoding):
    report = run_import("companies", f"customer_number,name\n1,{name}".encode(encoding))

    assert "State the encoding" in get_first_error(report)


def test_stated_encoding_is_used():
    run_import("companies", "customer_number,name\n1,Хлеб".encode("cp1251"), encoding="cp1251")

    assert Company.objects.get().name == "Хлеб"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "No header"),
        ("code,name\n1,Flour", "No header"),
        ("customer_number,name,Name\n1,a,b", "twice"),
        ('customer_number,name\n1,"Acme\n2,Best', "Line 2"),
        ("customer_number,name\n1,Acme, Inc.", "3 cells"),
        ("customer_number,name\n1.23E+11,Acme", "shortened"),
        ("customer_number,name\n1,Ac\x00me", "damaged"),
        ("customer_number,name\n1,Acme\n1,Best", "Row 2 has “Acme”"),
        (b"\xd0\xcf\x11\xe0", "old XLS"),
    ],
)
def test_malformed_file_is_refused_with_its_cause(content, expected_message):
    assert expected_message in get_first_error(run_import("companies", content))


def test_unknown_column_gives_a_warning():
    report = run_import("companies", "customer_number,name,indsutry\n1,Acme,Bakery")

    assert "indsutry" in report.warnings.entries[0].message


def test_key_without_its_leading_zeros_is_refused():
    CompanyFactory(customer_number="00123")

    report = run_import("companies", "customer_number,name\n123,Acme")

    assert "00123" in get_first_error(report)


@pytest.mark.usefixtures("company", "product")
def test_decimal_comma_is_a_fraction():
    run_import("orders", build_order_csv({"quantity": "13,75"}, delimiter=";"))

    assert str(OrderLine.objects.get().quantity) == "13.75"


@pytest.mark.usefixtures("company", "product")
def test_each_ambiguous_cell_is_reported_by_row_and_column():
    content = build_order_csv({"order_date": "03/04/2027"}, {"quantity": '"1,250"'})

    report = run_import("orders", content)

    assert list_positions(report.errors) == [(2, "order_date"), (3, "quantity")]


@pytest.mark.parametrize(
    "limit", ["MAX_FILE_BYTES", "MAX_ROW_COUNT", "MAX_CELL_COUNT", "MAX_COLUMN_COUNT"]
)
def test_file_past_a_limit_is_refused(limit, monkeypatch):
    monkeypatch.setattr(limits, limit, 1)

    report = run_import("companies", "customer_number,name\n1,Acme\n2,Best")

    assert "at most" in get_first_error(report)


@settings(deadline=None)
@given(st.sampled_from([b"", b"PK\x03\x04", b"\xff\xfe", b"order_number,eta\nSO-1,"]), st.binary())
def test_arbitrary_bytes_give_a_report_with_an_error(prefix, content):
    assert run_import("orders", prefix + content).errors.count > 0


@pytest.mark.parametrize("name", ["Harbor\xa0Bakery", "Harbor \r\nBakery"])
def test_pasted_or_wrapped_name_is_one_plain_line(name):
    run_import("companies", f'customer_number,name\n1,"{name}"')

    assert Company.objects.get().name == "Harbor Bakery"
