import logging
import re

TOKEN_PATTERN = re.compile(r"(token=|/password/)[^\s\"&]+")


class TokenRedactionFilter(logging.Filter):
    """Removes access tokens and password links from logged URLs."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = TOKEN_PATTERN.sub(r"\1[redacted]", record.getMessage())
        record.args = None
        return True
