from datetime import date

from django.core.exceptions import ValidationError

MIN_YEAR, MAX_YEAR = 1950, 2199


def validate_year(value: date) -> None:
    """A validator of form and serializer fields. It refuses a mistyped year, such as 0027."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(f"Enter a year between {MIN_YEAR} and {MAX_YEAR}.")
