import logging
from collections.abc import Callable
from smtplib import SMTPDataError, SMTPRecipientsRefused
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


def attempt_delivery(send_mail: Callable[[], None]) -> bool:
    """Return False if SMTP deferred this mail with a 4xx code, so that it needs another attempt.

    A refusal of one mail blocks no later mail. A failure of the SMTP server itself raises.
    """
    try:
        send_mail()
    except SMTPRecipientsRefused as error:
        smtp_code = min(code for code, _ in error.recipients.values())
    except SMTPDataError as error:
        smtp_code = error.smtp_code
    else:
        return True
    logger.warning("SMTP refused a mail with code %d", smtp_code)
    return smtp_code >= 500
