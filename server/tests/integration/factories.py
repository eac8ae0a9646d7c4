import secrets

import factory
from factory.django import DjangoModelFactory

from apps.integration.keys import PREFIX_LENGTH, hash_secret
from apps.integration.models import ApiKey


class ApiKeyFactory(DjangoModelFactory):
    """Stores a key whose `secret` the caller chooses, for a test in another process."""

    class Meta:
        model = ApiKey

    class Params:
        secret = factory.LazyFunction(secrets.token_urlsafe)

    name = "ERP"
    prefix = factory.LazyAttribute(lambda api_key: api_key.secret[:PREFIX_LENGTH])
    secret_hash = factory.LazyAttribute(lambda api_key: hash_secret(api_key.secret))
