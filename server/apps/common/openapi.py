from typing import Any

from django.utils.module_loading import autodiscover_modules
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from apps.common.serializers import ErrorSerializer

ERROR_RESPONSE = {
    "description": "The request failed. `message` is fit to show to a user.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}

shared_schemas: list[tuple[Serializer[Any], Direction]] = [(ErrorSerializer(), "response")]


def register_frame_schema(serializer: Serializer[Any], direction: Direction) -> None:
    """Add a socket frame to the document's schemas. Call it from an app's `frames` module."""
    shared_schemas.append((serializer, direction))


def add_shared_schemas(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """Add the schemas that belong to no route, and the error response of every route."""
    autodiscover_modules("frames")
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.view = APIView(request=None)
    inspector.method = "POST"
    for serializer, direction in shared_schemas:
        inspector.resolve_serializer(serializer, direction)
    result["components"] = generator.registry.build({})

    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"] |= {"4XX": ERROR_RESPONSE, "503": ERROR_RESPONSE}
    return result
