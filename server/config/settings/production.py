from urllib.parse import urlsplit

from config.settings.api import REST_FRAMEWORK
from config.settings.backends import (
    build_cache_settings,
    build_channel_layer_settings,
    build_database_settings,
)
from config.settings.base import *  # noqa: F403
from config.settings.environment import env

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL = env.str("REDIS_URL")

DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
CACHES = {"default": build_cache_settings(REDIS_URL)}
CHANNEL_LAYERS = {"default": build_channel_layer_settings(REDIS_URL)}
CELERY_BROKER_URL = CELERY_RESULT_BACKEND = REDIS_URL

PUBLIC_HOST = urlsplit(PUBLIC_URL).hostname
ALLOWED_HOSTS = [PUBLIC_HOST]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Millrace <no-reply@{PUBLIC_HOST}>")
