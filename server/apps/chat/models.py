from django.db import models

from apps.accounts.models import Company, Role, User
from apps.attachments.messages import Message
from apps.common.models import UuidModel

# The Conversation column that holds the furthest read position of each role.
READ_FIELD_BY_ROLE: dict[str, str] = {
    Role.CUSTOMER: "customer_read_sequence_number",
    Role.MANAGER: "manager_read_sequence_number",
}


class Conversation(models.Model):
    """Created on first use. Every chat write locks this row, which keeps the numbers gapless."""

    company = models.OneToOneField(
        Company, models.CASCADE, primary_key=True, related_name="conversation"
    )
    last_sequence_number = models.PositiveIntegerField(default=0)
    customer_read_sequence_number = models.PositiveIntegerField(default=0)
    manager_read_sequence_number = models.PositiveIntegerField(default=0)

    def get_read_sequence_number(self, role: str) -> int:
        return int(getattr(self, READ_FIELD_BY_ROLE[role]))


class ChatMessage(Message):
    company = models.ForeignKey(Company, models.PROTECT, related_name="+", db_index=False)
    sequence_number = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="chat_message_sequence_unique", fields=["company", "sequence_number"]
            ),
            models.UniqueConstraint(
                name="chat_message_client_id_unique", fields=["author", "client_id"]
            ),
        ]


class ReadPosition(UuidModel):
    """How far a member has read. A member without a row starts at their role's position."""

    company = models.ForeignKey(
        Company, models.CASCADE, related_name="read_positions", db_index=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    sequence_number = models.PositiveIntegerField()
    # The newest message from the other role. While it is unread, no further one notifies.
    incoming_sequence_number = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="read_position_unique", fields=["company", "user"])
        ]
