"""Test code runs as the table owner, so that it can arrange and inspect any row."""

from contextlib import contextmanager

from django.db import connection
from django.test import TestCase


def execute_sql(sql):
    with connection.cursor() as cursor:
        cursor.execute(sql)


def leave_user_scope():
    execute_sql("RESET millrace.user_id; RESET millrace.company_ids")


@contextmanager
def restricted_connection():
    """Run the block as the server does: with the restricted role and no user scope.

    Commit callbacks run after the block's user scope has ended, as they do after a real commit.
    """
    execute_sql("RESET ROLE")
    try:
        with TestCase.captureOnCommitCallbacks(execute=True):
            yield
            # A failing non-atomic view marks the test's transaction, which the server lacks.
            connection.needs_rollback = False
            leave_user_scope()
    finally:
        execute_sql("SET ROLE NONE")
