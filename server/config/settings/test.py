from config.settings.backends import build_database_settings
from config.settings.base import *  # noqa: F403
from config.settings.environment import env

SECRET_KEY = "signs-tokens-in-tests-only-0123456789abcdef"  # noqa: S105
PUBLIC_URL = "https://portal.example"
ALLOWED_HOSTS = ["127.0.0.1"]

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default="postgresql:///millrace"))
}
# Tests change the role of their connection, which a pool would pass on to the code under test.
del DATABASES["default"]["OPTIONS"]["pool"]

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

DEFAULT_FROM_EMAIL = "Millrace <no-reply@millrace.example>"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
