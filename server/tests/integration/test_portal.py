import re

import pytest

from apps.integration.models import ApiKey
from tests.support.api import ApiClient
from tests.support.pages import PageClient

URL = "/admin/integration/apikey/"


@pytest.fixture
def portal(administrator):
    return PageClient(administrator)


@pytest.fixture
def secret(portal):
    page = portal.post(f"{URL}add/", {"name": "ERP", "scope": "erp"})
    return re.search(r"mr_[\w-]{43}", page.text)[0]


def test_shown_secret_opens_the_integration_api(secret):
    client = ApiClient()
    client.set_bearer_token(secret)

    assert client.get("/integration/orders").status_code == 200


def test_secret_is_not_stored(secret):
    assert secret not in str(ApiKey.objects.values().get())


def test_secret_is_not_shown_again(portal, secret):
    assert secret not in portal.get(f"{URL}{ApiKey.objects.get().id}/change/").text


def test_list_action_revokes_the_key(portal, api_key):
    portal.post(URL, {"action": "revoke_selected", "_selected_action": api_key.id})

    assert ApiKey.objects.get().revoked_at is not None


def test_opening_the_revoke_dialog_revokes_nothing(portal, api_key):
    portal.get(f"{URL}{api_key.id}/revoke_key/")

    assert ApiKey.objects.get().revoked_at is None


def test_revoke_dialog_revokes_the_key(portal, api_key):
    portal.post(f"{URL}{api_key.id}/revoke_key/", {"_form_submitted": "1"})

    assert ApiKey.objects.get().revoked_at is not None
