"""Builds the settings of PostgreSQL, Redis and the S3-compatible store."""

from typing import Any

from apps.common.row_security import RESTRICTED_ROLE
from config.settings.environment import env, require_variables

REDIS_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}

SESSION_SETTINGS = {
    # The restricted role is the default, so code that enters no scope sees no rows.
    "role": RESTRICTED_ROLE,
    # Row policies inflate cost estimates. Compiling a query or starting workers for it would
    # then take longer than running it.
    "jit": "off",
    "max_parallel_workers_per_gather": 0,
}


def build_database_settings(url: str) -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(url)
    database["ENGINE"] = "apps.common.postgresql"
    database["ATOMIC_REQUESTS"] = True
    database["OPTIONS"] = {
        "connect_timeout": 5,
        **database.get("OPTIONS", {}),
        "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", default=10),
            "timeout": 5,
            # The next request then reconnects. By default the backoff grows to minutes.
            "reconnect_timeout": 2,
        },
    }
    return database


def build_cache_settings(redis_url: str) -> dict[str, Any]:
    return {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": redis_url,
        "OPTIONS": REDIS_TIMEOUTS,
    }


def build_channel_layer_settings(redis_url: str) -> dict[str, Any]:
    return {
        # RedisChannelLayer drops idle sockets and messages to a slow receiver.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": redis_url, "socket_connect_timeout": 1}]},
    }


def build_s3_storage_settings() -> dict[str, Any]:
    require_variables("S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY")
    return {
        "BACKEND": "apps.attachments.s3.PrivateS3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET"),
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            "region_name": env.str("S3_REGION", default="us-east-1"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
        },
    }
