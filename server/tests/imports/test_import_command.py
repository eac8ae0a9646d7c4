from datetime import date
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from apps.orders.models import Order
from tests.imports.files import build_order_csv
from tests.support.database import restricted_connection

pytestmark = pytest.mark.usefixtures("company", "product")


@pytest.fixture
def run_command(tmp_path):
    def import_orders(content, *options):
        path, output = tmp_path / "orders.csv", StringIO()
        path.write_text(content)
        with restricted_connection():
            call_command("import_data", "orders", path, *options, stdout=output)
        return output.getvalue()

    return import_orders


def test_command_prints_the_counts(run_command):
    assert "1 created, 0 changed, 0 unchanged" in run_command(build_order_csv())


def test_dry_run_saves_nothing(run_command):
    run_command(build_order_csv(), "--dry-run")

    assert not Order.objects.exists()


def test_date_order_option_settles_an_ambiguous_date(run_command):
    run_command(build_order_csv({"order_date": "03/04/2027"}), "--date-order=mdy")

    assert Order.objects.get().order_date == date(2027, 3, 4)


def test_refusal_names_row_and_column(run_command):
    with pytest.raises(CommandError, match="row 2, SO-1, quantity"):
        run_command(build_order_csv({"quantity": "many"}))


def test_missing_file_is_a_command_error(tmp_path):
    with pytest.raises(CommandError, match="Cannot open"):
        call_command("import_data", "orders", tmp_path / "missing.csv")
