from decimal import Decimal
from typing import Any

from django.db.models import Model
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.serializers import OptionalCharField
from apps.orders.models import OrderEvent
from apps.orders.quantities import format_quantity, parse_quantity

MAX_LINE_COUNT = 200


@extend_schema_field({"type": "string", "description": "A plain decimal, such as `12.500`."})
class QuantityField(serializers.Field[Decimal, str, str, Any]):
    def to_internal_value(self, data: object) -> Decimal:
        # A JSON number has already lost its scale.
        if not isinstance(data, str):
            raise serializers.ValidationError('Send the quantity as text, such as "12.5".')
        try:
            return parse_quantity(data)
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from error

    def to_representation(self, value: Decimal) -> str:
        return format_quantity(value)


class NullableTextField(serializers.CharField):
    """A response field that is null when the column is blank."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, **kwargs)

    def to_representation(self, value: str) -> Any:
        return value or None


class OptionalTextField(OptionalCharField):
    """A request field as long as `column` of `model`."""

    def __init__(self, model: type[Model], column: str, **kwargs: Any) -> None:
        super().__init__(max_length=getattr(model, column).field.max_length, **kwargs)


class NoteField(OptionalTextField):
    def __init__(self) -> None:
        super().__init__(OrderEvent, "note")


class LineListField(serializers.ListField):
    default_error_messages = {
        "empty": "Add at least one product.",
        "max_length": "Use at most {max_length} lines.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_LINE_COUNT, **kwargs)

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        # ListField checks the length only after it has validated every item.
        if len(data) > MAX_LINE_COUNT:
            self.fail("max_length", max_length=MAX_LINE_COUNT)
        return super().run_child_validation(data)
