from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from apps.accounts.services.users import deactivate_user
from apps.accounts.throttling import SIGN_IN_LIMITS
from tests.accounts.factories import PASSWORD, CustomerFactory
from tests.support.api import ApiClient

ATTEMPT_LIMIT = SIGN_IN_LIMITS.per_email_and_address


def post_login(email, password=PASSWORD, address="203.0.113.1"):
    body = {"email": email, "password": password}
    return ApiClient().post("/auth/login", body, REMOTE_ADDR=address)


def repeat_login(email, password):
    for _ in range(ATTEMPT_LIMIT):
        post_login(email, password)


def test_login_returns_token_that_opens_me(anonymous_api, customer):
    anonymous_api.set_bearer_token(post_login(customer.email).json()["access"])

    assert anonymous_api.get("/me").json()["id"] == str(customer.id)


def test_login_ignores_email_case_and_spaces(customer):
    assert post_login(f" {customer.email.upper()} ").status_code == 200


def test_login_gives_same_error_for_wrong_password_and_unknown_email(customer):
    wrong_password = post_login(customer.email, "wrong")
    unknown_email = post_login("unknown@example.com")

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_email.json())


def test_login_refuses_deactivated_user(customer):
    deactivate_user(user=customer)

    assert post_login(customer.email).json()["code"] == "invalid_credentials"


@pytest.mark.parametrize("has_account", [True, False])
def test_repeated_failures_are_throttled(customer, has_account):
    email = {True: customer.email, False: "unknown@example.com"}[has_account]
    repeat_login(email, "wrong")

    assert post_login(email).status_code == 429


def test_throttle_expires(customer):
    repeat_login(customer.email, "wrong")

    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        assert post_login(customer.email).status_code == 200


def test_throttle_admits_colleague_at_same_address(customer):
    repeat_login(customer.email, "wrong")

    assert post_login(CustomerFactory().email).status_code == 200


def test_throttle_admits_owner_at_another_address(customer):
    repeat_login(customer.email, "wrong")

    assert post_login(customer.email, address="203.0.113.2").status_code == 200


def test_successful_logins_are_not_throttled(customer):
    repeat_login(customer.email, PASSWORD)

    assert post_login(customer.email).status_code == 200
