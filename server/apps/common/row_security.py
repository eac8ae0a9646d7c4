"""Migration operations for row-level security.

Connections use RESTRICTED_ROLE, which has no privilege on a table until the table's migration
calls one of these functions.
"""

from django.db.migrations import RunSQL

RESTRICTED_ROLE = "millrace_app"


def build_company_condition(column: str) -> str:
    """Return a condition that holds when `column` is the id of a visible company."""
    # The selectors repeat this filter. With `= ANY`, PostgreSQL would count its selectivity twice,
    # expect few rows, and sort a company's whole history instead of reading an index in order.
    return f"array_position((SELECT get_visible_company_ids()), {column}) IS NOT NULL"


# A scalar subquery is evaluated once per statement.
CURRENT_USER_ID = "(SELECT get_current_user_id())"
IS_COMPANY_VISIBLE = build_company_condition("company_id")
IS_OWN_ROW = f"user_id = {CURRENT_USER_ID}"


def build_parent_condition(*, table: str, column: str, parent_table: str) -> str:
    """Return a condition that holds when the row that `column` references is visible."""
    # A scalar subquery stays an index lookup; EXISTS can become a scan of parent_table.
    return f"(SELECT true FROM {parent_table} parent WHERE parent.id = {table}.{column})"


def restrict_rows(
    table: str, condition: str, *, privileges: str = "ALL", columns: str = ""
) -> RunSQL:
    """Allow `privileges` (ALL or one command) on the rows of `table` that meet `condition`.

    `columns`, a comma-separated list, narrows a single command to those columns.
    """
    granted = "SELECT, INSERT, UPDATE, DELETE" if privileges == "ALL" else privileges
    if columns:
        granted = f"{granted} ({columns})"
    policy = f"allow_{privileges.lower()}"
    return RunSQL(
        f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY;"
        f"CREATE POLICY {policy} ON {table} FOR {privileges} USING ({condition});"
        f"GRANT {granted} ON {table} TO {RESTRICTED_ROLE};",
        reverse_sql=f"REVOKE {granted} ON {table} FROM {RESTRICTED_ROLE};"
        f"DROP POLICY {policy} ON {table};",
    )


def allow_reading(table: str) -> RunSQL:
    """Allow SELECT on every row of `table`, which must hold no company's or user's data."""
    return RunSQL(
        f"GRANT SELECT ON {table} TO {RESTRICTED_ROLE};",
        reverse_sql=f"REVOKE SELECT ON {table} FROM {RESTRICTED_ROLE};",
    )


def create_sequence(name: str, *, start: int) -> RunSQL:
    """Create a sequence that requests may draw numbers from."""
    return RunSQL(
        f"CREATE SEQUENCE {name} START {start};"
        f"GRANT USAGE ON SEQUENCE {name} TO {RESTRICTED_ROLE};",
        reverse_sql=f"DROP SEQUENCE {name};",
    )
