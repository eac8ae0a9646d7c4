import re
from uuid import uuid4

import pytest
from django.contrib.admindocs.views import extract_views_from_urlpatterns
from django.urls import get_resolver

from tests.accounts.factories import AdminFactory
from tests.portal.support import build_url
from tests.support.pages import PageClient

PUBLIC_PATHS = ("/admin/login/", "/admin/logout/", "/admin/forgot-password/")


def list_portal_paths():
    routes = [route for _, route, *_ in extract_views_from_urlpatterns(get_resolver().url_patterns)]
    # The routes with "(" are regular expressions for the app index and the catch-all.
    paths = [f"/{route}" for route in routes if route.startswith("admin/") and "(" not in route]
    return [re.sub("<[^>]+>", str(uuid4()), path) for path in paths if path not in PUBLIC_PATHS]


@pytest.fixture(params=["customer", "manager", "deactivated administrator", "anonymous"])
def unauthorized_client(request, customer, manager):
    user_by_name = {
        "customer": customer,
        "manager": manager,
        "deactivated administrator": AdminFactory(is_active=False),
        "anonymous": None,
    }
    return PageClient(user_by_name[request.param])


@pytest.mark.parametrize("method", ["get", "post"])
def test_every_page_redirects_non_administrators_to_sign_in(unauthorized_client, method):
    send = getattr(unauthorized_client, method)

    locations = {send(path).get("Location", path).split("?")[0] for path in list_portal_paths()}

    assert locations == {"/admin/login/"}


@pytest.mark.parametrize("path", ["/", "/admin"])
def test_short_paths_redirect_to_portal(path):
    assert PageClient().get(path)["Location"] == "/admin/"


def test_post_without_csrf_token_is_refused(administrator, customer):
    client = PageClient(administrator, enforce_csrf_checks=True)

    assert client.post(build_url("accounts_user_deactivate", customer)).status_code == 403


def test_groups_are_not_registered(portal):
    assert portal.get("/admin/auth/group/").status_code == 404


def test_record_has_no_delete_page(portal, order):
    response = portal.post(f"/admin/orders/order/{order.id}/delete/", {"post": "yes"})

    assert response.status_code == 404
