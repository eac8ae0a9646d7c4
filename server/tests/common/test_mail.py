from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import Mock

import pytest

from apps.common.mail import attempt_delivery


@pytest.mark.parametrize(
    ("smtp_error", "is_finished"),
    [
        (None, True),
        (SMTPRecipientsRefused({"a@example.com": (450, b"Try later")}), False),
        (SMTPRecipientsRefused({"a@example.com": (550, b"No such user")}), True),
        (SMTPDataError(451, b"Try later"), False),
        (SMTPDataError(554, b"Content refused"), True),
    ],
)
def test_only_a_deferred_mail_needs_another_attempt(smtp_error, is_finished):
    assert attempt_delivery(Mock(side_effect=smtp_error)) == is_finished
