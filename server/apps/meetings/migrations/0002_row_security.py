from django.db import migrations

from apps.common.row_security import IS_COMPANY_VISIBLE, restrict_rows


class Migration(migrations.Migration):
    dependencies = [("meetings", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        restrict_rows("meetings_meeting", IS_COMPANY_VISIBLE),
    ]
