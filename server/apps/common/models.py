from uuid import uuid4

from django.db import models


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)

    class Meta:
        abstract = True


def build_storage_path(instance: models.Model, file_name: str) -> str:
    """Return a new storage path. It omits `file_name`, which is user input."""
    key = uuid4().hex
    return f"{instance._meta.model_name}/{key[:2]}/{key}"


class StoredFile(UuidModel):
    file = models.FileField(upload_to=build_storage_path)
    file_name = models.CharField(max_length=255)
    mime_type = models.CharField(max_length=100)
    size_bytes = models.PositiveBigIntegerField()

    class Meta:
        abstract = True
