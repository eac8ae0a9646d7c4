"""Gives the end-to-end tests what the product's API does not: fixtures and the sent mail."""

import email
import email.policy
import sys
from contextlib import suppress
from pathlib import Path
from urllib.request import urlopen
from wsgiref.simple_server import WSGIRequestHandler, make_server

import django
from django.apps import apps
from django.conf import settings
from django.utils.module_loading import import_string
from flask import Flask, request

from apps.common.database import system_scope

PASSWORD = "end-to-end-password"
MAIL_SEPARATOR = b"\n" + b"-" * 79 + b"\n"

app = Flask(__name__)
app.json.default = str  # Dates in ISO format; Flask's default is the HTTP format.


def create_record(factory_path, **fields):
    """Call a factory under server/tests/ and return the stored row with its model's label."""
    arguments = {name: resolve_reference(value) for name, value in fields.items()}
    record = import_string(f"tests.{factory_path}")(**arguments)
    return {**type(record).objects.values().get(pk=record.pk), "model": record._meta.label}


def resolve_reference(value):
    if isinstance(value, dict) and value.keys() >= {"model", "id"}:
        return apps.get_model(value["model"]).objects.get(pk=value["id"])
    return value


def create_user(factory_name, **fields):
    user = create_record(f"accounts.factories.{factory_name}", password=PASSWORD, **fields)
    return {**user, "password": PASSWORD}


@app.get("/ready")
def get_readiness():
    try:
        urlopen(f"{settings.PUBLIC_URL}/health/live").close()
    except OSError:
        return "", 503
    return "", 204


@app.post("/companies")
@system_scope()
def post_company():
    manager = create_user("ManagerFactory", name="Marta Lindqvist")
    company = create_record("accounts.factories.CompanyFactory", manager=manager)
    return {
        **company,
        "customer": create_user("CustomerFactory", name="Clara Novak", company=company),
        "colleague": create_user("CustomerFactory", name="Owen Baptiste", company=company),
        "manager": manager,
    }


@app.post("/records/<factory_path>")
@system_scope()
def post_record(factory_path):
    return create_record(factory_path, **request.json)


@app.get("/mail")
def get_mail():
    messages = [
        email.message_from_bytes(content, policy=email.policy.default)
        for path in sorted(Path(settings.EMAIL_FILE_PATH).glob("*.log"))
        # What follows the last separator is empty, or a message that is still being written.
        for content in path.read_bytes().split(MAIL_SEPARATOR)[:-1]
    ]
    return [
        {
            "subject": message["Subject"],
            "text": message.get_body(["plain"]).get_content(),
        }
        for message in messages
        if request.args["recipient"] in message["To"]
    ]


class QuietRequestHandler(WSGIRequestHandler):
    def log_request(self, *args):
        pass


if __name__ == "__main__":
    django.setup()
    # One thread, so one database connection serves every request.
    server = make_server("127.0.0.1", int(sys.argv[1]), app, handler_class=QuietRequestHandler)
    with suppress(KeyboardInterrupt):
        server.serve_forever()
