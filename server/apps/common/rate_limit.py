"""Limits how many requests one sign-in or API key makes per minute, in fixed windows."""

import logging
import time
from functools import cache as memoize

from django.conf import settings
from django.core.cache import cache
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from apps.common.errors import ThrottledError

logger = logging.getLogger(__name__)

WINDOW_SECONDS = 60
REDIS_TIMEOUT_SECONDS = 0.2
REDIS_RETRY_DELAY_SECONDS = 5


class RedisCounter:
    """Counts across processes in one round trip. Django's cache needs two or three."""

    def __init__(self, url: str) -> None:
        self.retry_at = 0.0
        self.client = Redis.from_url(
            url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )

    def increment(self, key: str) -> int:
        """Return the new count, or 0 while Redis is unavailable, which admits the request."""
        if time.monotonic() < self.retry_at:
            return 0
        pipeline = self.client.pipeline(transaction=False)
        pipeline.incr(key)
        pipeline.expire(key, WINDOW_SECONDS)
        try:
            return int(pipeline.execute()[0])
        except RedisError as error:
            self.retry_at = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
            logger.error("Rate limit suspended, Redis unavailable: %s", type(error).__name__)
            return 0


class LocalCounter:
    """For development and tests, which run one process without Redis."""

    def increment(self, key: str) -> int:
        cache.add(key, 0, WINDOW_SECONDS)
        return cache.incr(key)


@memoize
def get_counter(redis_url: str) -> RedisCounter | LocalCounter:
    return RedisCounter(redis_url) if redis_url else LocalCounter()


def enforce_rate_limit(subject: str) -> None:
    """Count one request of `subject`, and raise ThrottledError past REQUESTS_PER_MINUTE."""
    window, elapsed_seconds = divmod(int(time.time()), WINDOW_SECONDS)
    request_count = get_counter(settings.REDIS_URL).increment(f"rate:{subject}:{window}")
    if request_count > settings.REQUESTS_PER_MINUTE:
        raise ThrottledError(
            "Too many requests. Try again in a minute.",
            retry_after_seconds=WINDOW_SECONDS - elapsed_seconds,
        )
