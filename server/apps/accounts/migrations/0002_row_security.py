from django.db import migrations

from apps.common.row_security import (
    CURRENT_USER_ID,
    IS_COMPANY_VISIBLE,
    IS_OWN_ROW,
    build_company_condition,
    restrict_rows,
)

# Authenticates a request in one round trip: returns the sign-in's user and stores, until the
# transaction ends, the ids that the row policies compare against.
CREATE_ENTER_USER_SCOPE = """
CREATE FUNCTION enter_user_scope(INOUT sign_in_id uuid, OUT id uuid, OUT email text, OUT name text,
    OUT role text, OUT company_id uuid, OUT notify_orders boolean, OUT notify_inquiries boolean,
    OUT visible_company_ids uuid[])
RETURNS SETOF record LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    SELECT u.id, u.email, u.name, u.role, u.company_id, u.notify_orders, u.notify_inquiries,
        CASE u.role
            WHEN 'customer' THEN ARRAY[u.company_id]
            WHEN 'manager' THEN ARRAY(SELECT c.id FROM accounts_company c WHERE c.manager_id = u.id)
            ELSE '{}'
        END
    INTO id, email, name, role, company_id, notify_orders, notify_inquiries, visible_company_ids
    FROM accounts_signin s JOIN accounts_user u ON u.id = s.user_id
    WHERE s.id = sign_in_id AND u.is_active;

    IF FOUND THEN
        PERFORM set_config('millrace.user_id', id::text, true),
            set_config('millrace.company_ids', visible_company_ids::text, true);
        RETURN NEXT;
    END IF;
END $$;
"""


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial"), ("common", "0001_initial")]

    operations = [
        restrict_rows("accounts_company", build_company_condition("id"), privileges="SELECT"),
        # Staff stay visible, because a former manager is still the author of their messages.
        restrict_rows(
            "accounts_user",
            f"{IS_COMPANY_VISIBLE} OR (company_id IS NULL AND {CURRENT_USER_ID} IS NOT NULL)",
            privileges="SELECT",
            columns="id, email, name, role, company_id, is_active, activated_at",
        ),
        restrict_rows(
            "accounts_user",
            f"id = {CURRENT_USER_ID}",
            privileges="UPDATE",
            columns="notify_orders, notify_inquiries",
        ),
        restrict_rows("accounts_signin", IS_OWN_ROW, privileges="SELECT"),
        migrations.RunSQL(CREATE_ENTER_USER_SCOPE, reverse_sql="DROP FUNCTION enter_user_scope;"),
    ]
