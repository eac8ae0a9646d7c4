import pytest

from tests.integration.clients import create_api_key, create_key_client


@pytest.fixture
def api_key():
    return create_api_key()


@pytest.fixture
def erp_api(api_key):
    return create_key_client(api_key)
