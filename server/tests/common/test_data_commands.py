import pytest
from django.core.management import call_command

from apps.accounts.models import User
from tests.support.database import execute_sql


@pytest.mark.usefixtures("transactional_db")
def test_dumpdata_and_loaddata_bypass_row_policies(administrator, tmp_path):
    fixture_path = tmp_path / "users.json"
    execute_sql("RESET ROLE")
    call_command("dumpdata", "accounts.User", output=fixture_path, verbosity=0)
    execute_sql("SET ROLE NONE; DELETE FROM accounts_user; RESET ROLE")

    call_command("loaddata", fixture_path, verbosity=0)

    execute_sql("SET ROLE NONE")
    assert User.objects.get() == administrator
