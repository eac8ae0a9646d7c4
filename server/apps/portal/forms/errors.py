import re

from django.forms import BaseForm

from apps.common.errors import ApplicationError, InvalidFieldError


def convert_field_name(api_name: str) -> str:
    """Return `lot_number` for `lotNumber`, and `destination_lat` for `destination.lat`."""
    return re.sub("(?=[A-Z])|[.]", "_", api_name).lower()


def add_application_error(form: BaseForm, error: ApplicationError) -> None:
    """Show `error` beside its field, or above the form when it has no such field."""
    field = convert_field_name(error.field) if isinstance(error, InvalidFieldError) else None
    form.add_error(field if field in form.fields else None, error.message)
