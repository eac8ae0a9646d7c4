from django.core.management.utils import get_random_secret_key

from config.settings.backends import (
    build_cache_settings,
    build_channel_layer_settings,
    build_database_settings,
)
from config.settings.base import *  # noqa: F403
from config.settings.base import MIDDLEWARE as BASE_MIDDLEWARE
from config.settings.environment import SERVER_DIRECTORY, env

# The API is reachable from the LAN, so each checkout generates a key of its own.
SECRET_KEY_PATH = SERVER_DIRECTORY / "var" / "secret_key"
if not SECRET_KEY_PATH.exists():
    SECRET_KEY_PATH.parent.mkdir(exist_ok=True)
    SECRET_KEY_PATH.write_text(get_random_secret_key())
SECRET_KEY = SECRET_KEY_PATH.read_text()

PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")
ALLOWED_HOSTS = ["*"]

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default="postgresql:///millrace"))
}

REDIS_URL = env.str("REDIS_URL", default="")
if REDIS_URL:
    CACHES = {"default": build_cache_settings(REDIS_URL)}
    CHANNEL_LAYERS = {"default": build_channel_layer_settings(REDIS_URL)}
    CELERY_BROKER_URL = CELERY_RESULT_BACKEND = REDIS_URL
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_BROKER_URL = "memory://localhost/"
    CELERY_TASK_ALWAYS_EAGER = True

vars().update(env.email_url("EMAIL_URL", default="consolemail://"))
DEFAULT_FROM_EMAIL = "Millrace <no-reply@millrace.example>"

# The browser preview has its own origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *BASE_MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
