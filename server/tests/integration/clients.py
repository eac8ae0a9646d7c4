from apps.integration.keys import issue_api_key
from apps.integration.models import ApiKey
from tests.support.api import ApiClient


def create_api_key(**fields):
    api_key = ApiKey(name="ERP", **fields)
    issue_api_key(api_key=api_key)
    return api_key


def create_key_client(api_key):
    client = ApiClient()
    client.set_bearer_token(api_key.secret)
    return client
