from django.db import migrations

from apps.common.row_security import IS_COMPANY_VISIBLE, restrict_rows


class Migration(migrations.Migration):
    dependencies = [("chat", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        restrict_rows("chat_conversation", IS_COMPANY_VISIBLE),
        restrict_rows("chat_chatmessage", IS_COMPANY_VISIBLE),
        # By company, not by user: a sender's transaction writes the recipients' positions.
        restrict_rows("chat_readposition", IS_COMPANY_VISIBLE),
    ]
