import re
from contextlib import suppress
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from apps.accounts.password_mail import build_password_link
from apps.accounts.services.passwords import invite_user
from apps.accounts.services.users import create_user, deactivate_user
from apps.accounts.tasks import send_password_mails
from apps.common.errors import ConflictError
from tests.accounts.factories import CompanyFactory, CustomerFactory
from tests.support.pages import PageClient

NEW_PASSWORD = "a-new-long-password"
EXPIRED_HEADING = "This link no longer works"


def submit_password(link, password=NEW_PASSWORD):
    browser = PageClient()
    form_url = browser.get(link).url
    return browser.post(form_url, {"new_password1": password, "new_password2": password})


def create_uninvited_customer(company):
    return create_user(email="New@Example.com", name="New", role="customer", company=company)


def fail_smtp(error):
    return patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error)


def test_mailed_link_sets_the_password(anonymous_api, customer, mailoutbox):
    anonymous_api.post("/auth/forgot", {"email": customer.email.upper()})

    submit_password(re.search(r"https://\S+", mailoutbox[0].body).group())

    login = {"email": customer.email, "password": NEW_PASSWORD}
    assert anonymous_api.post("/auth/login", login).status_code == 200


def test_forgot_for_unknown_email_succeeds_without_mail(anonymous_api, mailoutbox):
    response = anonymous_api.post("/auth/forgot", {"email": "unknown@example.com"})

    assert (response.status_code, mailoutbox) == (204, [])


def test_forgot_sends_nothing_to_uninvited_user(anonymous_api, company, mailoutbox):
    anonymous_api.post("/auth/forgot", {"email": create_uninvited_customer(company).email})

    assert mailoutbox == []


def test_forgot_is_throttled(anonymous_api):
    responses = [anonymous_api.post("/auth/forgot", {"email": "a@example.com"}) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_link_is_single_use(customer):
    link = build_password_link(customer)
    submit_password(link)

    assert EXPIRED_HEADING in PageClient().get(link).text


def test_link_expires(customer):
    link = build_password_link(customer)

    with time_machine.travel(timezone.now() + timedelta(hours=49)):
        assert EXPIRED_HEADING in PageClient().get(link).text


def test_link_of_deactivated_user_is_refused(customer):
    link = build_password_link(customer)
    deactivate_user(user=customer)

    assert EXPIRED_HEADING in PageClient().get(link).text


def test_short_password_is_refused(customer):
    assert "too short" in submit_password(build_password_link(customer), "x7!k").text


def test_new_password_revokes_sign_ins(customer_api, customer):
    submit_password(build_password_link(customer))

    assert customer_api.get("/me").status_code == 401


def test_invitation_is_mailed(company, mailoutbox):
    invite_user(user=create_uninvited_customer(company))

    send_password_mails()

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        (["new@example.com"], "Your invitation to Millrace")
    ]


def test_invitation_requires_company_with_manager():
    user = create_uninvited_customer(CompanyFactory(manager=None))

    with pytest.raises(ConflictError, match="needs an account manager"):
        invite_user(user=user)


def test_mail_escapes_the_name_in_html(mailoutbox):
    CustomerFactory(name="<b>Ana</b>", password_mail_requested_at=timezone.now())

    send_password_mails()

    assert "&lt;b&gt;Ana&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


@pytest.mark.parametrize(
    ("smtp_error", "expected_mail_count"),
    [
        (ConnectionRefusedError(), 1),
        (SMTPRecipientsRefused({"a@example.com": (450, b"Try later")}), 1),
        (SMTPRecipientsRefused({"a@example.com": (550, b"No such user")}), 0),
    ],
)
def test_mail_is_retried_unless_refused_permanently(mailoutbox, smtp_error, expected_mail_count):
    CustomerFactory(password_mail_requested_at=timezone.now())
    with fail_smtp(smtp_error), suppress(OSError):
        send_password_mails()

    send_password_mails()

    assert len(mailoutbox) == expected_mail_count
