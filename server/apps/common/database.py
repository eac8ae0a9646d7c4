from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, connections, transaction


@contextmanager
def system_scope() -> Iterator[None]:
    """Run the block in a transaction as the table owner, whom no row policy restricts."""
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("SELECT current_setting('role'), set_config('role', 'none', true)")
        previous_role = cursor.fetchone()[0]
        yield
        # A rollback restores the role by itself.
        if not transaction.get_rollback():
            cursor.execute("SELECT set_config('role', %s, true)", [previous_role])


@contextmanager
def owner_connection() -> Iterator[None]:
    """Connect as the table owner inside the block, for schema changes and backups."""
    wrapper = connections["default"]
    options = wrapper.settings_dict["OPTIONS"]
    wrapper.close()
    wrapper.settings_dict["OPTIONS"] = {
        name: value for name, value in options.items() if name not in ("options", "pool")
    }
    try:
        yield
    finally:
        wrapper.close()
        wrapper.settings_dict["OPTIONS"] = options


def try_transaction_lock(name: str) -> bool:
    """Take the lock called `name` until the transaction ends. False means that it is held."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(hashtextextended(%s, 0))", [name])
        return bool(cursor.fetchone()[0])


def get_next_sequence_value(sequence_name: str) -> int:
    with connection.cursor() as cursor:
        cursor.execute("SELECT nextval(%s)", [sequence_name])
        return int(cursor.fetchone()[0])
