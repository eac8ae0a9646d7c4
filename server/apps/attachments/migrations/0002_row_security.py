from django.db import migrations

from apps.common.row_security import CURRENT_USER_ID, IS_COMPANY_VISIBLE, restrict_rows


class Migration(migrations.Migration):
    dependencies = [("attachments", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        restrict_rows(
            "attachments_attachment",
            f"{IS_COMPANY_VISIBLE} OR (company_id IS NULL AND uploader_id = {CURRENT_USER_ID})",
        ),
    ]
