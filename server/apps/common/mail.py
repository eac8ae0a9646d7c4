import logging
from collections.abc import Iterator
from contextlib import contextmanager
from smtplib import SMTPRecipientsRefused
from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

logger = logging.getLogger(__name__)


def send_template_mail(
    *, recipient: str, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Send `template_name`.txt with `template_name`.html as its alternative."""
    single_line_subject = " ".join(subject.split())
    context = {**context, "subject": single_line_subject}
    message = EmailMultiAlternatives(
        subject=single_line_subject,
        body=render_to_string(f"{template_name}.txt", context),
        to=[recipient],
    )
    message.attach_alternative(render_to_string(f"{template_name}.html", context), "text/html")
    message.send()


@contextmanager
def suppress_recipient_refusal() -> Iterator[None]:
    """Drop a mail whose address is refused with a 5xx code, so that it blocks no later mail."""
    try:
        yield
    except SMTPRecipientsRefused as error:
        smtp_code = min(code for code, _ in error.recipients.values())
        if smtp_code < 500:
            raise
        logger.warning("Mail dropped: SMTP refused the recipient with code %d", smtp_code)
