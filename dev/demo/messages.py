"""Writes demo messages through the services, at times in the past."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import uuid4

import time_machine
from django.core.files import File
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.services import create_attachment


@dataclass(frozen=True)
class DemoMessage:
    author: User
    age: timedelta
    body: str
    files: Sequence["File[bytes]"] = ()


@contextmanager
def prepare_message(message: DemoMessage) -> Iterator[dict[str, Any]]:
    """Set the clock to the message's time, and yield the arguments that a service needs."""
    author = message.author
    # A request gets these from its sign-in.
    author.visible_company_ids = (
        [author.company_id]
        if author.company_id
        else [company.id for company in author.managed_companies.all()]
    )
    with time_machine.travel(timezone.now() - message.age):
        yield {
            "user": author,
            "client_id": str(uuid4()),
            "body": message.body,
            "attachment_ids": [
                create_attachment(user=author, file=file).id for file in message.files
            ],
        }
