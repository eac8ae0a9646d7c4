from uuid import uuid4

from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.scope import user_scope
from apps.accounts.services.sign_ins import create_sign_in
from apps.accounts.tokens import decode_token
from apps.chat.services import mark_read, send_message
from tests.support.database import restricted_connection


def call_as_user(function, user, **values):
    """Call a service or selector as a socket does: in the scope of one of the user's sign-ins."""
    sign_in_id = decode_token(AccessToken, create_sign_in(user=user).access).sign_in_id
    with restricted_connection(), user_scope(sign_in_id) as scoped_user:
        return function(user=scoped_user, **values)


def create_message(author, company, **overrides):
    values = {"client_id": str(uuid4()), "body": "Hello", **overrides}
    return call_as_user(send_message, author, company_id=company.id, **values)[0]


def create_messages(author, company, count, **overrides):
    return [create_message(author, company, **overrides) for _ in range(count)]


def read_messages(user, company, sequence_number=None):
    call_as_user(mark_read, user, company_id=company.id, sequence_number=sequence_number)


def build_message_frame(**overrides):
    return {"type": "message", "clientId": str(uuid4()), "body": "Hello", **overrides}
