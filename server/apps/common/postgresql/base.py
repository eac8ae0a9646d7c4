"""Django's PostgreSQL backend, with a pool that skips connections that the server has closed.

CONN_HEALTH_CHECKS costs each request a round trip, and its backoff between stale connections
exceeds the pool's timeout after a restart of PostgreSQL.
"""

import select
from typing import Any

from django.db.backends.postgresql import base
from psycopg import Connection


def is_closed_by_server(connection: Connection[Any]) -> bool:
    """An idle connection becomes readable when the server sends its final error or EOF."""
    poller = select.poll()
    poller.register(connection.fileno(), select.POLLIN)
    return bool(poller.poll(0))


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        connection = super().get_new_connection(conn_params)
        while self.pool and is_closed_by_server(connection):
            connection.close()
            self.pool.putconn(connection)
            connection = super().get_new_connection(conn_params)
        return connection
