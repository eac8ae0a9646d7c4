"""Progress lives in the cache, because no request can see the import's open transaction."""

from contextlib import suppress
from uuid import UUID

from django.core.cache import cache
from redis import RedisError

# A worker that stops reporting for this long shows as absent.
PROGRESS_TIMEOUT_SECONDS = 120


def get_cache_key(job_id: UUID) -> str:
    return f"import_progress:{job_id}"


def set_progress(job_id: UUID, percent: int | None) -> None:
    with suppress(RedisError):
        cache.set(get_cache_key(job_id), percent, PROGRESS_TIMEOUT_SECONDS)


def get_progress(job_id: UUID) -> int | None:
    """Return the percentage, or None while no worker reports on the job."""
    percent: int | None = None
    with suppress(RedisError):
        percent = cache.get(get_cache_key(job_id))
    return percent
