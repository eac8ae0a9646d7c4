from django.db import migrations

from apps.common.row_security import (
    IS_COMPANY_VISIBLE,
    build_parent_condition,
    create_sequence,
    restrict_rows,
)


class Migration(migrations.Migration):
    dependencies = [("inquiries", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        restrict_rows("inquiries_inquiry", IS_COMPANY_VISIBLE),
        restrict_rows(
            "inquiries_inquirymessage",
            build_parent_condition(
                table="inquiries_inquirymessage",
                column="inquiry_id",
                parent_table="inquiries_inquiry",
            ),
        ),
        create_sequence("inquiries_reference", start=1001),
    ]
