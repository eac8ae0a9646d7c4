import re
from functools import cache

import yaml
from django.conf import settings
from jsonschema import Draft202012Validator

DOCUMENT = yaml.load((settings.SERVER_DIRECTORY / "openapi.yaml").read_text(), yaml.CSafeLoader)


def convert_route_to_path(route):
    """Convert `orders/<uuid:order_id>` to `/orders/{order_id}`."""
    return "/" + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", route)


@cache
def get_validator(pointer):
    return Draft202012Validator(
        {**DOCUMENT, "$ref": pointer}, format_checker=Draft202012Validator.FORMAT_CHECKER
    )


def validate_frame(schema_name, frame):
    get_validator(f"#/components/schemas/{schema_name}").validate(frame)


def validate_response(*, route, method, response):
    """Fail unless openapi.yaml documents the response's status and body."""
    if 400 <= response.status_code < 500 or response.status_code == 503:
        get_validator("#/components/schemas/Error").validate(response.json())
        return

    path = convert_route_to_path(route)
    documented = DOCUMENT["paths"][path][method]["responses"][str(response.status_code)]
    if "application/json" in documented.get("content", {}):
        pointer = (
            f"#/paths/{path.replace('/', '~1')}/{method}/responses/{response.status_code}"
            "/content/application~1json/schema"
        )
        get_validator(pointer).validate(response.json())
