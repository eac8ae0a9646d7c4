"""Gives the end-to-end tests what the product's API does not: fixtures and the sent mail."""

import email
import email.policy
import sys
from contextlib import suppress
from pathlib import Path
from urllib.request import urlopen
from uuid import uuid4
from wsgiref.simple_server import WSGIRequestHandler, make_server

import django
from apps.common.database import system_scope
from django.apps import apps
from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.utils import timezone
from django.utils.module_loading import import_string
from flask import Flask, request

PASSWORD = "end-to-end-password"
MAIL_SEPARATOR = b"\n" + b"-" * 79 + b"\n"

app = Flask(__name__)


def create_user(name, role, company=None):
    return apps.get_model("accounts.User").objects.create(
        email=f"{role}-{uuid4().hex[:8]}@e2e.example",
        name=name,
        role=role,
        company=company,
        password=make_password(PASSWORD),
        activated_at=timezone.now(),
    )


def serialize_user(user):
    return {"id": user.id, "name": user.name, "email": user.email, "password": PASSWORD}


def resolve_field(value):
    if isinstance(value, dict) and value.keys() == {"model", "id"}:
        return apps.get_model(value["model"]).objects.get(id=value["id"])
    return value


@app.get("/ready")
def get_readiness():
    try:
        urlopen(f"{settings.PUBLIC_URL}/health/live").close()
    except OSError:
        return "", 503
    return "", 204


@app.post("/companies")
@system_scope()
def create_company():
    customer_number = uuid4().hex[:8].upper()
    manager = create_user("Marta Lindqvist", "manager")
    company = apps.get_model("accounts.Company").objects.create(
        customer_number=customer_number,
        name=f"Bakery {customer_number}",
        manager=manager,
    )
    return {
        "id": company.id,
        "name": company.name,
        "customerNumber": customer_number,
        "customer": serialize_user(create_user("Clara Novak", "customer", company)),
        "colleague": serialize_user(create_user("Owen Baptiste", "customer", company)),
        "manager": serialize_user(manager),
    }


@app.post("/records/<factory_path>")
@system_scope()
def create_record(factory_path):
    fields = {name: resolve_field(value) for name, value in request.json.items()}
    record = import_string(f"tests.{factory_path}")(**fields)
    return {
        field.attname: field.value_to_string(record)
        for field in record._meta.concrete_fields
    }


@app.get("/mail")
def list_mail():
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
    server = make_server(
        "127.0.0.1", int(sys.argv[1]), app, handler_class=QuietRequestHandler
    )
    with suppress(KeyboardInterrupt):
        server.serve_forever()
