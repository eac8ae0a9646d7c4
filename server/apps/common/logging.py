import logging
import re
import traceback
from collections.abc import Mapping

import kombu.exceptions
import psycopg
import redis
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

TOKEN_PATTERN = re.compile(r"(token=|/password/)[^\s\"&]+")
REDACTED = "[redacted]"

# The messages of these types describe a connection or a setting. Any other can quote user input.
INFRASTRUCTURE_ERRORS = (
    ConnectionError,
    TimeoutError,
    ImproperlyConfigured,
    kombu.exceptions.OperationalError,
    psycopg.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
)
# Celery passes these to its log messages as text.
TASK_CONTENT_KEYS = {"args", "kwargs", "exc", "traceback", "return_value"}


def describe_exception(error: BaseException) -> str:
    """Return the type of `error`, with only the details that cannot hold user content."""
    details: list[object] = []
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        details = [error]
    elif isinstance(error, psycopg.Error):
        details = [error.sqlstate, error.diag.table_name, error.diag.constraint_name]
    elif isinstance(error, OSError):
        details = [error.strerror if isinstance(error.strerror, str) else None]
    return " ".join(map(str, [type(error).__name__, *filter(None, details)]))


def format_traceback(error: BaseException) -> str:
    """Return the stack frames of `error` and of its causes, innermost cause first."""
    chain = [error]
    while (cause := chain[0].__cause__ or chain[0].__context__) and cause not in chain:
        chain.insert(0, cause)
    return "\n".join(
        f"Traceback:\n{''.join(traceback.format_tb(link.__traceback__))}{describe_exception(link)}"
        for link in chain
    )


def redact_argument(value: object) -> object:
    return describe_exception(value) if isinstance(value, BaseException) else value


def redact_exceptions(record: logging.LogRecord) -> None:
    record.msg = redact_argument(record.msg)
    if isinstance(record.args, Mapping):
        record.args = {
            key: REDACTED if key in TASK_CONTENT_KEYS else redact_argument(value)
            for key, value in record.args.items()
        }
    elif record.args:
        record.args = tuple(map(redact_argument, record.args))
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_traceback(record.exc_info[1])
        record.exc_info = None


class RedactionFilter(logging.Filter):
    """Removes tokens from logged URLs, and exception messages, which can quote tokens and input."""

    def filter(self, record: logging.LogRecord) -> bool:
        if not settings.LOG_EXCEPTION_MESSAGES:
            redact_exceptions(record)
        record.msg = TOKEN_PATTERN.sub(rf"\1{REDACTED}", record.getMessage())
        record.args = None
        return True
