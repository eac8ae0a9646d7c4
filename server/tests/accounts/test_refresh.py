from datetime import timedelta

import time_machine
from django.utils import timezone

from apps.accounts.models import SignIn
from apps.accounts.tasks import purge_expired_credentials
from tests.support.api import ApiClient
from tests.support.concurrency import run_concurrently


def post_refresh(refresh):
    return ApiClient().post("/auth/refresh", {"refresh": refresh})


def travel_forward(**duration):
    return time_machine.travel(timezone.now() + timedelta(**duration))


def test_access_token_expires(customer_api):
    with travel_forward(minutes=16):
        assert customer_api.get("/me").json()["code"] == "session_expired"


def test_refresh_token_is_not_an_access_token(customer_api):
    customer_api.set_bearer_token(customer_api.tokens.refresh)

    assert customer_api.get("/me").status_code == 401


def test_refresh_renews_expired_access(customer_api):
    with travel_forward(days=2):
        customer_api.set_bearer_token(post_refresh(customer_api.tokens.refresh).json()["access"])

        assert customer_api.get("/me").status_code == 200


def test_repeated_refresh_within_60_seconds_returns_usable_token(customer_api):
    post_refresh(customer_api.tokens.refresh)
    repeated = post_refresh(customer_api.tokens.refresh).json()

    with travel_forward(minutes=5):
        assert post_refresh(repeated["refresh"]).status_code == 200


def test_reuse_after_60_seconds_revokes_the_sign_in(customer_api):
    current = post_refresh(customer_api.tokens.refresh).json()

    with travel_forward(seconds=61):
        post_refresh(customer_api.tokens.refresh)

        assert post_refresh(current["refresh"]).status_code == 401


def test_concurrent_refreshes_rotate_once(transactional_db, customer_api):
    def refresh_tokens():
        return post_refresh(customer_api.tokens.refresh).status_code

    statuses = run_concurrently(*[refresh_tokens] * 4)

    assert (statuses, SignIn.objects.get().generation) == ([200] * 4, 1)


def test_logout_revokes_access_at_once(customer_api):
    customer_api.post("/auth/logout", {"refresh": customer_api.tokens.refresh})

    assert customer_api.get("/me").status_code == 401


def test_logout_keeps_other_devices_signed_in(customer_api, customer):
    other_device = ApiClient(customer)

    customer_api.post("/auth/logout", {"refresh": customer_api.tokens.refresh})

    assert other_device.get("/me").status_code == 200


def test_purge_deletes_only_expired_sign_ins(customer_api, manager):
    with travel_forward(days=31):
        ApiClient(manager)

        purge_expired_credentials()

    assert SignIn.objects.get().user == manager


def test_logout_without_body_revokes_the_access_tokens_sign_in(customer_api):
    customer_api.post("/auth/logout")

    assert customer_api.get("/me").status_code == 401


def test_logout_without_any_token_returns_401(anonymous_api):
    assert anonymous_api.post("/auth/logout").status_code == 401
