from typing import Any

import django_stubs_ext

from apps.common.limits import MAX_MULTIPART_BODY_BYTES
from config.settings.api import *  # noqa: F403
from config.settings.environment import SERVER_DIRECTORY, env
from config.settings.portal import *  # noqa: F403
from config.settings.tasks import *  # noqa: F403

django_stubs_ext.monkeypatch()

DEBUG = False
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
USE_I18N = False
TIME_ZONE = "UTC"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "apps.portal",
    "apps.privacy",
    "apps.integration",
    "apps.dashboard",
    "apps.imports",
    "apps.downloads",
    "apps.meetings",
    "apps.chat",
    "apps.inquiries",
    "apps.orders",
    "apps.catalog",
    "apps.attachments",
    "apps.notifications",
    "apps.accounts",
    "apps.common",
    "unfold",
    "unfold.contrib.filters",
    "unfold.contrib.forms",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
]

MIDDLEWARE = ["apps.common.middleware.RequestMiddleware"]
# RequestMiddleware runs the session, authentication and message middleware for pages only.
SILENCED_SYSTEM_CHECKS = ["admin.E408", "admin.E409", "admin.E410"]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
PASSWORD_RESET_TIMEOUT = 48 * 3600
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SESSION_COOKIE_AGE = 12 * 3600

STATIC_URL = "/static/"
WHITENOISE_USE_FINDERS = True

MEDIA_ROOT = env.str("STORAGE_DIRECTORY", default=str(SERVER_DIRECTORY / "var" / "files"))
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
# The app's uploads are inspected in memory, so a full temporary directory cannot fail them.
FILE_UPLOAD_MAX_MEMORY_SIZE = MAX_MULTIPART_BODY_BYTES

EMAIL_TIMEOUT = 10

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"redact": {"()": "apps.common.logging.RedactionFilter"}},
    "formatters": {"plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "formatter": "plain",
            "filters": ["redact"],
        }
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"level": "WARNING"},
        "django.request": {"level": "ERROR"},
        # uvicorn logs the query string of each socket, which holds the access token.
        "uvicorn": {"level": "INFO", "propagate": True},
        "uvicorn.access": {"level": "WARNING", "propagate": True},
    },
}
