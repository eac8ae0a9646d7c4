"""Settings of the JSON API and its OpenAPI document."""

from datetime import timedelta
from typing import Any

from config.settings.environment import env

# Per sign-in or API key. A reconnecting app refetches every open screen at once.
REQUESTS_PER_MINUTE = env.int("REQUESTS_PER_MINUTE", default=1200)
# The development and production settings replace this. Without Redis, one process counts alone.
REDIS_URL = ""
# For debugging: an exception's message can quote user content.
LOG_EXCEPTION_MESSAGES = env.bool("LOG_EXCEPTION_MESSAGES", default=False)

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["apps.accounts.permissions.HasAllowedRole"],
    "DEFAULT_PARSER_CLASSES": ["apps.common.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["apps.common.json.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "apps.common.json.JsonOnlyNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "apps.common.exception_handlers.handle_api_exception",
    "UNAUTHENTICATED_USER": None,
    "NUM_PROXIES": 0,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=30),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Millrace API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": True,
    "ENUM_NAME_OVERRIDES": {
        "Role": "apps.accounts.models.Role",
        "Resource": "apps.accounts.changes.Resource",
        "OrderStatus": "apps.orders.models.OrderStatus",
        "OrderEventKind": "apps.orders.models.OrderEventKind",
        "Unit": "apps.orders.models.Unit",
        "ShipmentMode": "apps.orders.models.ShipmentMode",
        "DocumentKind": "apps.orders.models.DocumentKind",
        "InquiryType": "apps.inquiries.models.InquiryType",
        "InquiryStatus": "apps.inquiries.models.InquiryStatus",
        "ClaimCategory": "apps.inquiries.models.ClaimCategory",
        "ClaimOutcome": "apps.inquiries.models.ClaimOutcome",
        "SourceType": "apps.downloads.models.SourceType",
    },
    "POSTPROCESSING_HOOKS": [
        "apps.common.openapi.add_shared_schemas",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}
