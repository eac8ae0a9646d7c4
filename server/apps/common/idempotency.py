from typing import Any, TypeVar

from django.db import IntegrityError
from django.db.models import Model, QuerySet

from apps.common.errors import ConflictError

ModelT = TypeVar("ModelT", bound=Model)


def get_or_create_by_client_id(
    records: QuerySet[ModelT], *, client_id: str, values: dict[str, Any], **author: Model
) -> tuple[ModelT, bool]:
    """Return the record with `client_id` in `records`, and whether it is new.

    `author` is one keyword: the model's field for the user to whom `client_id` is unique.
    """
    try:
        return records.get_or_create(client_id=client_id, defaults=values, **author)
    except IntegrityError as error:
        # The author has used `client_id` for a record outside `records`.
        raise ConflictError(
            "client_id_conflict", "This was already sent somewhere else. Enter it again."
        ) from error
