from django.db import migrations

from apps.common.row_security import (
    IS_COMPANY_VISIBLE,
    IS_OWN_ROW,
    build_parent_condition,
    restrict_rows,
)


class Migration(migrations.Migration):
    dependencies = [("notifications", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        restrict_rows("notifications_notification", f"{IS_OWN_ROW} AND {IS_COMPANY_VISIBLE}"),
        restrict_rows(
            "notifications_device",
            build_parent_condition(
                table="notifications_device", column="sign_in_id", parent_table="accounts_signin"
            ),
        ),
    ]
