"""What inquiry threads and chat share: a message's columns, input rules and response."""

from collections.abc import Iterable
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import OuterRef, QuerySet, Value
from django.db.models.functions import Coalesce, JSONObject
from django.utils import timezone
from django.utils.text import Truncator
from rest_framework import serializers

from apps.accounts.models import Role, User
from apps.accounts.serializers import AuthorSerializer
from apps.attachments.models import Attachment
from apps.attachments.serializers import AttachmentSerializer
from apps.common.limits import MAX_ATTACHMENT_COUNT, MAX_MESSAGE_LENGTH
from apps.common.models import UuidModel
from apps.common.serializers import Serializer

MessageRow = dict[str, Any]

MAX_PREVIEW_LENGTH = 160
BODY_REQUIRED_MESSAGE = "Write a message."

# What String.prototype.trim removes. str.strip also removes U+001C..U+001F and U+0085, and it
# keeps U+FEFF.
JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


class Message(UuidModel):
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    client_id = models.CharField(max_length=64)
    body = models.TextField()
    # An array keeps the sender's order, and a page without attachments needs no second query.
    attachment_ids = ArrayField(models.UUIDField(), default=list)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class TrimmedTextField(serializers.CharField):
    """Trims as JavaScript does, so that the app and the server count the same code points."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        if isinstance(data, str):
            data = data.strip(JAVASCRIPT_WHITESPACE)
        return super().run_validation("" if data is None else data)


class MessageBodyField(TrimmedTextField):
    default_error_messages = {
        "required": BODY_REQUIRED_MESSAGE,
        "blank": BODY_REQUIRED_MESSAGE,
        "max_length": "Use at most {max_length} characters.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_MESSAGE_LENGTH, **kwargs)


class AttachmentIdsField(serializers.ListField):
    child = serializers.UUIDField()
    default_error_messages = {"max_length": "Attach at most {max_length} files."}

    def __init__(self) -> None:
        super().__init__(source="attachment_ids", max_length=MAX_ATTACHMENT_COUNT, required=False)

    def to_internal_value(self, data: Any) -> list[Any]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class MessageSerializer(Serializer):
    id = serializers.UUIDField()
    clientId = serializers.CharField(source="client_id")
    authorId = serializers.UUIDField(source="author_id")
    author = AuthorSerializer(source="author_summary")
    body = serializers.CharField()
    attachments = AttachmentSerializer(many=True)
    at = serializers.DateTimeField()


def select_message_rows(messages: QuerySet[Message]) -> QuerySet[Any, Any]:
    """Return rows that MessageSerializer accepts after `load_attachments`."""
    # Row security hides an author who has moved to another company, so a join would drop rows.
    author_summary = Coalesce(
        User.objects.filter(id=OuterRef("author_id")).values(
            summary=JSONObject(id="id", name="name", role="role")
        ),
        JSONObject(id="author_id", name=Value("Former contact"), role=Value(Role.CUSTOMER.value)),
    )
    return messages.annotate(author_summary=author_summary).values()


def load_attachments(message_rows: Iterable[MessageRow]) -> list[MessageRow]:
    """Return `message_rows` with `attachments` added, in at most one query."""
    rows = list(message_rows)
    attachment_by_id = Attachment.objects.in_bulk(
        [attachment_id for row in rows for attachment_id in row["attachment_ids"]]
    )
    return [
        {**row, "attachments": [attachment_by_id[key] for key in row["attachment_ids"]]}
        for row in rows
    ]


def build_preview(body: str) -> str:
    """Return the start of `body` on one line, for lists and notifications."""
    return Truncator(" ".join(body.split())).chars(MAX_PREVIEW_LENGTH)[:MAX_PREVIEW_LENGTH]
