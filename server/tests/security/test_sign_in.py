import pytest

from apps.accounts.models import User
from apps.accounts.services.passwords import set_password
from apps.accounts.services.sign_ins import InvalidCredentialsError, create_sign_in
from apps.accounts.throttling import SIGN_IN_LIMITS
from tests.accounts.factories import PASSWORD
from tests.support.api import ApiClient

CLIENT_ADDRESS = "203.0.113.1"


def post_login(user, password, forwarded_for):
    body = {"email": user.email, "password": password}
    return ApiClient().post("/auth/login", body, HTTP_X_FORWARDED_FOR=forwarded_for)


def exhaust_attempts(user):
    """Forge a new first address each time. A proxy appends the real one."""
    for index in range(SIGN_IN_LIMITS.per_email_and_address):
        post_login(user, "wrong", f"198.51.100.{index}, {CLIENT_ADDRESS}")


def set_proxy_count(settings, proxy_count):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}


@pytest.mark.parametrize("proxy_count", [0, 1])
def test_forged_forwarded_address_does_not_reset_the_throttle(settings, customer, proxy_count):
    set_proxy_count(settings, proxy_count)
    exhaust_attempts(customer)

    response = post_login(customer, PASSWORD, f"192.0.2.1, {CLIENT_ADDRESS}")

    assert (response.status_code, response["Retry-After"]) == (429, "900")


def test_other_client_of_the_same_proxy_is_admitted(settings, customer):
    set_proxy_count(settings, 1)
    exhaust_attempts(customer)

    assert post_login(customer, PASSWORD, "203.0.113.2").status_code == 200


def test_password_changed_during_verification_gives_no_sign_in(customer):
    verified_user = User.objects.get(id=customer.id)
    set_password(user=customer, password="another-password")

    with pytest.raises(InvalidCredentialsError):
        create_sign_in(user=verified_user)
