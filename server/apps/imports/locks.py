from django.db import connection


def acquire_transaction_lock(name: str) -> None:
    """Wait for the lock called `name`, and hold it until the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])
