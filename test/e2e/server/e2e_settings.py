"""The development settings, isolated from other servers that use the same Redis."""

import warnings

from config.settings import development
from config.settings.development import *  # noqa: F403

# Every test signs in, and Argon2 is slow by design.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

development.LOGGING["loggers"]["uvicorn"]["level"] = "WARNING"

# CI runs as root, which Celery warns about.
warnings.filterwarnings("ignore", message="You're running the worker with superuser privileges")

if development.REDIS_URL:
    REDIS_KEY_PREFIX = f"{development.DATABASES['default']['NAME']}:"
    development.CACHES["default"]["KEY_PREFIX"] = REDIS_KEY_PREFIX
    development.CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = REDIS_KEY_PREFIX
    development.CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = REDIS_KEY_PREFIX
