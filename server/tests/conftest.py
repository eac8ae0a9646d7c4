from contextlib import ExitStack

import pytest
from django.core.cache import cache
from django.db import connection
from django.test.utils import setup_databases, teardown_databases

from apps.common.database import owner_connection
from apps.common.tasks import publisher
from tests.accounts.factories import AdminFactory, CompanyFactory, CustomerFactory
from tests.support.api import ApiClient
from tests.support.database import execute_sql
from tests.support.live_server import connect_socket, run_live_server


@pytest.fixture(scope="session")
def django_db_setup(django_test_environment, django_db_blocker, django_db_modify_db_settings):
    with django_db_blocker.unblock(), owner_connection():
        databases = setup_databases(verbosity=0, interactive=False, serialized_aliases=())
    yield
    with django_db_blocker.unblock(), owner_connection():
        teardown_databases(databases, verbosity=0)


@pytest.fixture(autouse=True)
def owner_role(db):
    execute_sql("SET ROLE NONE")
    yield
    # The flush after a transactional test needs the owner, also on a reopened connection.
    if not connection.in_atomic_block:
        execute_sql("SET ROLE NONE")


@pytest.fixture(autouse=True)
def empty_stores(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "files"
    cache.clear()


@pytest.fixture(autouse=True)
def closed_circuit_breaker():
    """A simulated broker outage would otherwise drop the tasks of the tests that follow it."""
    publisher.retry_at = 0


@pytest.fixture
def company():
    return CompanyFactory()


@pytest.fixture
def customer(company):
    return CustomerFactory(company=company)


@pytest.fixture
def manager(company):
    return company.manager


@pytest.fixture
def administrator():
    return AdminFactory()


@pytest.fixture
def anonymous_api():
    return ApiClient()


@pytest.fixture
def customer_api(customer):
    return ApiClient(customer)


@pytest.fixture
def manager_api(manager):
    return ApiClient(manager)


@pytest.fixture(scope="session")
def running_server():
    with run_live_server() as address:
        yield address


@pytest.fixture
def server_address(running_server, transactional_db):
    """`host:port` of a real uvicorn server. The test's rows are committed, so that it sees them."""
    return running_server


@pytest.fixture
def open_socket(server_address):
    with ExitStack() as sockets:
        yield lambda path, token: sockets.enter_context(connect_socket(server_address, path, token))
