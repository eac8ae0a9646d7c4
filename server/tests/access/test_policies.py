"""What PostgreSQL itself lets a request read and write, whatever the query."""

import pytest
from django.db import ProgrammingError, connection

from apps.accounts.models import SignIn, User
from apps.accounts.scope import user_scope
from tests.access.records import create_populated_tenant
from tests.support.database import restricted_connection


def count_rows_by_table():
    with connection.cursor() as cursor:
        cursor.execute("SELECT relname FROM pg_class WHERE relrowsecurity")
        counts = [f"SELECT '{name}', count(*) FROM {name}" for (name,) in cursor.fetchall()]
        cursor.execute(" UNION ALL ".join(counts))
        return dict(cursor.fetchall())


def count_visible_rows(sign_in):
    with restricted_connection(), user_scope(sign_in.id):
        return count_rows_by_table()


def test_populated_tenant_has_a_row_in_every_table_with_a_policy():
    create_populated_tenant()

    assert [name for name, row_count in count_rows_by_table().items() if row_count == 0] == []


@pytest.mark.parametrize("role", ["customer", "manager", "administrator"])
def test_another_company_adds_no_visible_row_but_its_manager(request, role):
    sign_in = SignIn.objects.create(user=request.getfixturevalue(role))
    expected_counts = count_visible_rows(sign_in)
    expected_counts["accounts_user"] += 1

    create_populated_tenant()

    assert count_visible_rows(sign_in) == expected_counts


def test_connection_without_scope_sees_no_row():
    create_populated_tenant()

    with restricted_connection():
        assert set(count_rows_by_table().values()) == {0}


@pytest.mark.parametrize(
    "run_query",
    [
        pytest.param(lambda: list(User.objects.values("password")), id="read password"),
        pytest.param(lambda: User.objects.update(role="admin", company=None), id="write role"),
        pytest.param(lambda: User.objects.update(email="new@example.com"), id="write email"),
    ],
)
def test_sensitive_user_column_is_refused(customer, run_query):
    sign_in = SignIn.objects.create(user=customer)

    with (
        pytest.raises(ProgrammingError, match="permission denied"),
        restricted_connection(),
        user_scope(sign_in.id),
    ):
        run_query()
