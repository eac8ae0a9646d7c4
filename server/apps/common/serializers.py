from collections.abc import Callable
from functools import cache
from operator import attrgetter, itemgetter
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.dates import validate_year

# orjson writes the values of these fields as DRF would, so they need no conversion.
NATIVE_JSON_FIELDS = {
    serializers.BooleanField,
    serializers.CharField,
    serializers.ChoiceField,
    serializers.DateField,
    serializers.DateTimeField,
    serializers.FloatField,
    serializers.IntegerField,
    serializers.UUIDField,
}

# A field's name in the response, the function that reads its value, and the one that converts it.
FieldReader = tuple[str, Callable[[Any], Any], Callable[[Any], Any] | None]


# Base of request and response serializers: field names are camelCase and sources snake_case.
# A docstring here would become the description of every schema in openapi.yaml.
class Serializer(serializers.Serializer[Any]):
    @classmethod
    def parse(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Validate `data` and return its values by source name, ready to pass to a service."""
        return dict(get_shared_serializer(cls, partial=partial).run_validation(data))

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Read `instance`, a model, a dataclass or a `.values()` row, for JsonRenderer."""
        representation = {}
        for name, read, convert in get_field_readers(type(self), isinstance(instance, dict)):
            value = read(instance)
            representation[name] = value if convert is None or value is None else convert(value)
        return representation


@cache
def get_shared_serializer(serializer_class: type[Serializer], *, partial: bool) -> Serializer:
    """DRF copies every field for each new serializer, which costs more than using them."""
    return serializer_class(partial=partial)


@cache
def get_field_readers(serializer_class: type[Serializer], is_dict: bool) -> list[FieldReader]:
    """Resolve once per class what DRF resolves for each field of each row."""
    readers: list[FieldReader] = []
    for name, field in get_shared_serializer(serializer_class, partial=False).fields.items():
        get_by_name = itemgetter if is_dict else attrgetter
        has_simple_source = len(field.source_attrs) == 1
        read = get_by_name(field.source_attrs[0]) if has_simple_source else field.get_attribute
        convert = None if type(field) in NATIVE_JSON_FIELDS else field.to_representation
        readers.append((name, read, convert))
    return readers


class ConstantField(serializers.Field[Any, str, Any, Any]):
    """A response field with one value, which discriminates the members of a union."""

    def __init__(self, value: str) -> None:
        super().__init__(source="*", read_only=True)
        self.constant = value
        extend_schema_field({"type": "string", "const": value})(self)  # type: ignore[type-var]

    def to_representation(self, value: Any) -> str:
        return self.constant


class BoundedDateField(serializers.DateField):
    default_validators = [validate_year]


class BoundedDateTimeField(serializers.DateTimeField):
    default_validators = [validate_year]


class OptionalCharField(serializers.CharField):
    """A request field that may be absent, blank or null. Null is stored as blank."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, allow_blank=True, allow_null=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation("" if data is None else data)


class ClientIdField(serializers.CharField):
    """A key that the client generates once per create, so that a retry stores nothing new."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(source="client_id", max_length=64, **kwargs)


class ErrorSerializer(Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    fieldErrors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


class ErrorFrameSerializer(ErrorSerializer):
    type = ConstantField("error")
    clientId = serializers.CharField(required=False)
