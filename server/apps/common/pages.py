"""The server's own HTML pages, as opposed to the JSON API."""

from collections.abc import Callable

from django.contrib.auth.middleware import AuthenticationMiddleware
from django.contrib.messages.middleware import MessageMiddleware
from django.contrib.sessions.middleware import SessionMiddleware
from django.http import HttpRequest, HttpResponseBase
from django.middleware.clickjacking import XFrameOptionsMiddleware
from django.middleware.security import SecurityMiddleware
from django.views.decorators.csrf import csrf_protect
from whitenoise.middleware import WhiteNoiseMiddleware

from apps.common.database import system_scope

Handler = Callable[[HttpRequest], HttpResponseBase]

PAGE_PATH_PREFIXES = ("/admin/", "/password/", "/static/")


def is_page_request(request: HttpRequest) -> bool:
    return request.path_info.startswith(PAGE_PATH_PREFIXES)


def build_page_handler(get_response: Handler) -> Handler:
    """Wrap `get_response` in Django's browser middleware and in the system scope."""
    with_messages = MessageMiddleware(csrf_protect(get_response))
    with_session = SessionMiddleware(AuthenticationMiddleware(with_messages))
    with_scope = system_scope()(with_session)
    with_static_files = WhiteNoiseMiddleware(XFrameOptionsMiddleware(with_scope))
    return SecurityMiddleware(with_static_files)  # type: ignore[return-value]
