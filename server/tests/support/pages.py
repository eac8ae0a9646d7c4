from django.test import Client

from tests.support.database import restricted_connection


class PageClient(Client):
    """Requests the server's HTML pages under row-level security."""

    def __init__(self, user=None, **options):
        super().__init__(SERVER_NAME="127.0.0.1", **options)
        if user is not None:
            self.force_login(user)

    def request(self, **request):
        with restricted_connection():
            return super().request(**request)
