from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.settings.api import REST_FRAMEWORK
from config.settings.backends import (
    build_cache_settings,
    build_channel_layer_settings,
    build_database_settings,
    build_s3_storage_settings,
)
from config.settings.base import *  # noqa: F403
from config.settings.base import MIDDLEWARE as BASE_MIDDLEWARE
from config.settings.base import SILENCED_SYSTEM_CHECKS, STORAGES
from config.settings.environment import env, require_variables

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")

require_variables("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "PUBLIC_URL")

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL = env.str("REDIS_URL")

DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
CACHES = {"default": build_cache_settings(REDIS_URL)}
CHANNEL_LAYERS = {"default": build_channel_layer_settings(REDIS_URL)}
CELERY_BROKER_URL = CELERY_RESULT_BACKEND = REDIS_URL

if env.str("S3_BUCKET", default=""):
    STORAGES["default"] = build_s3_storage_settings()

public_url = urlsplit(PUBLIC_URL)
is_https = public_url.scheme == "https" and public_url.hostname is not None
is_loopback = public_url.scheme == "http" and public_url.hostname in LOOPBACK_HOSTS
if not (is_https or is_loopback) or public_url.path:
    raise ImproperlyConfigured(
        f"PUBLIC_URL must be https://HOST[:PORT], or http:// on loopback, got {PUBLIC_URL}"
    )

PUBLIC_HOST = public_url.hostname
ALLOWED_HOSTS = [PUBLIC_HOST]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = is_https
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    *BASE_MIDDLEWARE,
]
SILENCED_SYSTEM_CHECKS += [
    # RequestMiddleware applies csrf_protect to every page, and the API accepts no cookie.
    "security.W003",
    # The proxy redirects HTTP to HTTPS (deploy/nginx.conf), and nothing else reaches Django.
    "security.W008",
    # HSTS preloading binds the whole registered domain, which is its owner's decision.
    "security.W021",
]

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Millrace <no-reply@{PUBLIC_HOST}>")
