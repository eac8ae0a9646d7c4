import re
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from apps.accounts.models import SignIn, User
from apps.accounts.throttling import RESET_LIMITS, SIGN_IN_LIMITS
from tests.accounts.factories import PASSWORD
from tests.portal.support import get_errors
from tests.support.database import restricted_connection
from tests.support.pages import PageClient

NEW_PASSWORD = "a-new-long-password"
NEW_PASSWORD_FIELDS = {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}
THROTTLED_ERRORS = {"__all__": ["Too many attempts. Try again in 15 minutes."]}


def sign_in(email, password=PASSWORD):
    return PageClient().post("/admin/login/", {"username": email, "password": password})


def request_reset(email):
    return PageClient().post("/admin/forgot-password/", {"email": email})


def repeat(count, function, *arguments):
    for _ in range(count):
        function(*arguments)


def create_administrator(email):
    output = StringIO()
    with restricted_connection():
        call_command("create_administrator", email=email, name="Ines Duarte", stdout=output)
    return output.getvalue()


def test_sign_in_opens_home_page_for_email_in_any_case(administrator):
    assert sign_in(administrator.email.upper())["Location"] == "/admin/"


@pytest.mark.parametrize("role", ["customer", "manager"])
def test_sign_in_refuses_other_roles(request, role):
    response = sign_in(request.getfixturevalue(role).email)

    assert "for administrators" in get_errors(response)["__all__"][0]


def test_sign_in_is_throttled_even_with_correct_password(administrator):
    repeat(SIGN_IN_LIMITS.per_email_and_address, sign_in, administrator.email, "wrong")

    assert get_errors(sign_in(administrator.email)) == THROTTLED_ERRORS


def test_sign_out_returns_to_sign_in(portal):
    assert portal.post("/admin/logout/")["Location"] == "/admin/login/"


def test_forgot_password_sends_reset_mail(administrator, mailoutbox):
    request_reset(administrator.email)

    assert [mail.to for mail in mailoutbox] == [[administrator.email]]


def test_forgot_password_is_throttled(administrator):
    repeat(RESET_LIMITS.per_email_and_address, request_reset, administrator.email)

    assert get_errors(request_reset(administrator.email)) == THROTTLED_ERRORS


def test_password_change_revokes_sign_ins(portal, administrator):
    SignIn.objects.create(user=administrator)

    portal.post("/admin/password_change/", {"old_password": PASSWORD, **NEW_PASSWORD_FIELDS})

    assert not SignIn.objects.exists()


def test_password_change_ends_only_other_sessions(portal, administrator):
    other_browser = PageClient(administrator)

    portal.post("/admin/password_change/", {"old_password": PASSWORD, **NEW_PASSWORD_FIELDS})

    assert portal.get("/admin/").status_code == 200
    assert other_browser.get("/admin/").status_code == 302


def test_create_administrator_prints_link_that_sets_password():
    path = re.search(r"/password/\S+", create_administrator("Ines@example.com"))[0]
    browser = PageClient()

    browser.post(browser.get(path)["Location"], NEW_PASSWORD_FIELDS)

    assert sign_in("ines@example.com", NEW_PASSWORD)["Location"] == "/admin/"


def test_created_administrator_can_request_new_link(mailoutbox):
    create_administrator("ines@example.com")

    request_reset("ines@example.com")

    assert len(mailoutbox) == 1


def test_create_administrator_refuses_existing_email(customer):
    with pytest.raises(CommandError, match="--email: Another user has this email"):
        call_command("create_administrator", email=customer.email, name="Ines Duarte")

    assert User.objects.get(email=customer.email).role == "customer"
