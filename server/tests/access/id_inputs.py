"""Finds the ids that openapi.yaml accepts outside a path."""

from tests.support.openapi import DOCUMENT


def find_id_names(schema, name):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if schema.get("format") == "uuid":
        yield name
    if "items" in schema:
        yield from find_id_names(schema["items"], name)
    for member in [*schema.get("allOf", ()), *schema.get("oneOf", ())]:
        yield from find_id_names(member, name)
    for property_name, property_schema in schema.get("properties", {}).items():
        yield from find_id_names(property_schema, property_name)


def find_operation_id_names(operation):
    for parameter in operation.get("parameters", ()):
        if parameter["in"] == "query":
            yield from find_id_names(parameter["schema"], parameter["name"])
    for media_type in operation.get("requestBody", {}).get("content", {}).values():
        yield from find_id_names(media_type["schema"], "body")


def list_id_inputs():
    """Return pairs such as `("POST /inquiries", "orderId")`."""
    return {
        (f"{method.upper()} {path}", name)
        for path, operations in DOCUMENT["paths"].items()
        for method, operation in operations.items()
        for name in find_operation_id_names(operation)
    }
