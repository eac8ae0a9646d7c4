from django.db import migrations

from apps.common.row_security import IS_OWN_ROW, restrict_rows


class Migration(migrations.Migration):
    dependencies = [("privacy", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        restrict_rows("privacy_deletionrequest", IS_OWN_ROW),
    ]
