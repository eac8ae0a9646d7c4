import pytest
from django.db import ProgrammingError, connection, transaction

from apps.accounts.models import SignIn, User
from apps.accounts.scope import user_scope
from apps.common.database import system_scope
from apps.common.row_security import RESTRICTED_ROLE
from apps.orders.models import Order, OrderLine
from tests.accounts.factories import CompanyFactory, CustomerFactory
from tests.orders.factories import OrderFactory, OrderLineFactory
from tests.support.database import restricted_connection

ACCESSIBLE_TABLES_WITHOUT_POLICY = """
SELECT relname FROM pg_class
WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND NOT relrowsecurity
    AND (has_any_column_privilege(%(role)s, oid, 'SELECT, INSERT, UPDATE')
        OR has_table_privilege(%(role)s, oid, 'DELETE, TRUNCATE'))
"""


@pytest.fixture
def sign_in_id(customer):
    return SignIn.objects.create(user=customer).id


def test_only_catalogue_tables_are_accessible_without_policy():
    with connection.cursor() as cursor:
        cursor.execute(ACCESSIBLE_TABLES_WITHOUT_POLICY, {"role": RESTRICTED_ROLE})
        table_names = [name for (name,) in cursor.fetchall()]

    assert sorted(table_names) == ["catalog_catalogrevision", "catalog_product", "catalog_techfile"]


def test_unfiltered_query_returns_only_own_companys_orders(sign_in_id, company):
    own_order = OrderFactory(company=company)
    OrderFactory()

    with restricted_connection(), user_scope(sign_in_id):
        assert list(Order.objects.all()) == [own_order]


def test_unfiltered_query_returns_only_own_companys_child_rows(sign_in_id, company):
    own_line = OrderLineFactory(order__company=company)
    OrderLineFactory()

    with restricted_connection(), user_scope(sign_in_id):
        assert list(OrderLine.objects.all()) == [own_line]


def test_other_companys_users_are_hidden(sign_in_id):
    other_customer = CustomerFactory()

    with restricted_connection(), user_scope(sign_in_id):
        assert not User.objects.filter(id=other_customer.id).exists()


def test_insert_for_another_company_is_refused(sign_in_id):
    other_company = CompanyFactory()

    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        restricted_connection(),
        user_scope(sign_in_id),
    ):
        OrderFactory(company=other_company)


@pytest.mark.parametrize("model", [Order, User])
def test_query_outside_any_scope_returns_no_rows(model):
    OrderFactory()

    with restricted_connection():
        assert not model.objects.exists()


def test_system_scope_ends_with_its_block():
    OrderFactory()

    with restricted_connection(), transaction.atomic():
        with system_scope():
            count_inside = Order.objects.count()
        count_after = Order.objects.count()

    assert (count_inside, count_after) == (1, 0)
