import logging
from io import StringIO
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from celery import Task
from django.db import IntegrityError, transaction

from apps.accounts.tasks import broadcast_user_frame
from apps.common.logging import RedactionFilter
from tests.accounts.factories import CustomerFactory
from tests.inquiries.factories import build_inquiry_body

CONTENT = "confidential@example.com"

logger = logging.getLogger(__name__)


@pytest.fixture
def log():
    """What the console handler writes."""
    handler = next(
        handler
        for handler in logging.getLogger().handlers
        if any(isinstance(log_filter, RedactionFilter) for log_filter in handler.filters)
    )
    previous_stream = handler.setStream(StringIO())
    yield handler.stream
    handler.setStream(previous_stream)


@pytest.fixture
def integrity_error():
    CustomerFactory(email=CONTENT)
    with pytest.raises(IntegrityError, match=CONTENT) as raised, transaction.atomic():
        CustomerFactory(email=CONTENT)
    return raised.value


def test_database_error_is_logged_without_row_values(log, integrity_error):
    logger.error("Request failed", exc_info=integrity_error)

    assert CONTENT not in log.getvalue()


def test_database_error_is_logged_with_its_constraint(log, integrity_error):
    logger.error("Request failed", exc_info=integrity_error)

    assert "UniqueViolation 23505 accounts_user accounts_user_email_key" in log.getvalue()


@pytest.mark.parametrize("error", [ValueError(CONTENT), SMTPRecipientsRefused({CONTENT: 450})])
def test_exception_argument_is_logged_as_its_type(log, error):
    logger.error("Callback failed: %s", error)

    assert log.getvalue().endswith(f"Callback failed: {type(error).__name__}\n")


def test_connection_error_keeps_its_message(log):
    logger.error("Broker failed: %s", ConnectionRefusedError("port 6379"))

    assert "port 6379" in log.getvalue()


def test_failed_task_is_logged_without_arguments_or_message(log):
    with patch("apps.accounts.tasks.send_frame_to_users", side_effect=ValueError(CONTENT)):
        broadcast_user_frame.apply(([CONTENT], {}), throw=False)

    assert ("ValueError" in log.getvalue(), CONTENT in log.getvalue()) == (True, False)


def test_task_arguments_hold_no_user_text(customer_api):
    with patch.object(Task, "apply_async", autospec=True) as apply_async:
        customer_api.post("/inquiries", build_inquiry_body(subject=CONTENT, body=CONTENT))

    assert (apply_async.called, CONTENT in str(apply_async.call_args_list)) == (True, False)
