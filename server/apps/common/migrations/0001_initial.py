from django.contrib.postgres.operations import BtreeGinExtension, TrigramExtension
from django.db import migrations

from apps.common.row_security import RESTRICTED_ROLE

# Roles belong to the cluster, so another database may have created this one.
CREATE_ROLE = f"""
DO $$ BEGIN
    IF to_regrole('{RESTRICTED_ROLE}') IS NULL THEN
        CREATE ROLE {RESTRICTED_ROLE} NOLOGIN;
    END IF;
    GRANT {RESTRICTED_ROLE} TO CURRENT_USER;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
END $$;
"""

CREATE_FUNCTIONS = """
CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
    RETURN nullif(current_setting('millrace.user_id', true), '')::uuid;
CREATE FUNCTION get_visible_company_ids() RETURNS uuid[] LANGUAGE sql STABLE PARALLEL SAFE
    RETURN nullif(current_setting('millrace.company_ids', true), '')::uuid[];
"""


class Migration(migrations.Migration):
    initial = True

    operations = [
        TrigramExtension(),
        BtreeGinExtension(),
        migrations.RunSQL(CREATE_ROLE, reverse_sql=migrations.RunSQL.noop),
        migrations.RunSQL(
            CREATE_FUNCTIONS,
            reverse_sql="DROP FUNCTION get_current_user_id, get_visible_company_ids;",
        ),
    ]
