from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers


# Base of request and response serializers: field names are camelCase and sources snake_case.
# A docstring here would become the description of every schema in openapi.yaml.
class Serializer(serializers.Serializer[Any]):
    @classmethod
    def parse(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Validate `data` and return its values by source name, ready to pass to a service."""
        serializer = cls(data=data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class ConstantField(serializers.Field[Any, str, Any, Any]):
    """A response field with one value, which discriminates the members of a union."""

    def __init__(self, value: str) -> None:
        super().__init__(source="*", read_only=True)
        self.constant = value
        extend_schema_field({"type": "string", "const": value})(self)  # type: ignore[type-var]

    def to_representation(self, value: Any) -> str:
        return self.constant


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
