from django.db import migrations

from apps.common.row_security import IS_OWN_ROW, allow_reading, restrict_rows


class Migration(migrations.Migration):
    dependencies = [("catalog", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        allow_reading("catalog_product"),
        allow_reading("catalog_techfile"),
        restrict_rows("catalog_bookmark", IS_OWN_ROW),
    ]
