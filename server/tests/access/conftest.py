import pytest


@pytest.fixture(autouse=True)
def in_memory_storage(settings):
    """The matrix reads no response body, which would leave a served file on disk open."""
    backend = {"BACKEND": "django.core.files.storage.InMemoryStorage"}
    settings.STORAGES = {**settings.STORAGES, "default": backend}
