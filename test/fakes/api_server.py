"""A stand-in for the API that can delay, drop or refuse requests. Prints its port on start."""

import base64
import json
import logging
import socket
import time
import uuid
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

import yaml
from flask import Flask, Response, jsonify, request
from flask.typing import ResponseReturnValue
from jsonschema import Draft202012Validator
from werkzeug.serving import make_server

OPENAPI_PATH = Path(__file__).parents[2] / "server" / "openapi.yaml"
OPENAPI = yaml.load(OPENAPI_PATH.read_text(), yaml.CSafeLoader)
PASSWORD = "correct-password"
USER = {
    "id": "0b0e7f0e-51c4-4c57-9d5e-0d1b6a1f0001",
    "email": "dana@bakery.example",
    "name": "Dana Whitfield",
    "role": "customer",
    "company": {"id": "0b0e7f0e-51c4-4c57-9d5e-0d1b6a1f0002", "name": "Northgate Bakery"},
    "manager": None,
    "managedCompanies": [],
    "notifyOrders": True,
    "notifyInquiries": True,
}


@dataclass
class State:
    tokens: dict[str, str] = field(default_factory=dict)
    used_refresh_token: str | None = None
    # Maps a path to {"delayMs": int}, {"drop": true} or {"status": int}.
    faults: dict[str, dict[str, Any]] = field(default_factory=dict)
    requests: list[str] = field(default_factory=list)
    violations: list[str] = field(default_factory=list)


app = Flask(__name__)
state = State()


def create_error(status: int, code: str) -> ResponseReturnValue:
    return {"code": code, "message": f"Failed with status {status}"}, status


def issue_tokens() -> dict[str, str]:
    issued_at = int(time.time())
    claims = json.dumps({"iat": issued_at, "exp": issued_at + 900}).encode()
    payload = base64.urlsafe_b64encode(claims).decode().rstrip("=")
    state.tokens = {"access": f"header.{payload}.{uuid.uuid4()}", "refresh": str(uuid.uuid4())}
    return state.tokens


def is_control_request() -> bool:
    return request.path.startswith("/control/")


@app.before_request
def apply_fault() -> ResponseReturnValue | None:
    if is_control_request():
        return None
    state.requests.append(f"{request.method} {request.full_path.rstrip('?')}")
    fault = state.faults.get(request.path, {})
    time.sleep(fault.get("delayMs", 0) / 1000)
    if fault.get("drop"):
        request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
    return create_error(fault["status"], "injected_fault") if "status" in fault else None


def find_violations(response: Response) -> list[str]:
    status = str(response.status_code)
    documented = OPENAPI["paths"][request.path][request.method.lower()]["responses"]
    definition = documented.get(status) or documented.get(f"{status[0]}XX")
    if definition is None:
        return [f"undocumented status {status}"]
    if "content" not in definition:
        return []
    schema = definition["content"]["application/json"]["schema"]
    validator = Draft202012Validator({**schema, "components": OPENAPI["components"]})
    return [error.message for error in validator.iter_errors(response.json)]


@app.after_request
def validate_response(response: Response) -> Response:
    """Record each response that openapi.yaml does not allow."""
    if not is_control_request():
        state.violations += [f"{request.path}: {text}" for text in find_violations(response)]
    return response


@app.post("/auth/login")
def log_in() -> ResponseReturnValue:
    is_valid = request.get_json()["password"] == PASSWORD
    return issue_tokens() if is_valid else create_error(401, "invalid_credentials")


@app.post("/auth/refresh")
def refresh_tokens() -> ResponseReturnValue:
    refresh_token = request.get_json()["refresh"]
    # The API accepts a repeated refresh, because its first response may have been lost.
    if refresh_token == state.used_refresh_token:
        return state.tokens
    if refresh_token != state.tokens.get("refresh"):
        return create_error(401, "invalid_token")
    state.used_refresh_token = refresh_token
    return issue_tokens()


@app.post("/auth/logout")
@app.get("/health/live")
def return_no_content() -> ResponseReturnValue:
    return "", 204


@app.get("/me")
def get_me() -> ResponseReturnValue:
    is_valid = request.headers.get("Authorization") == f"Bearer {state.tokens.get('access')}"
    return USER if is_valid else create_error(401, "invalid_token")


@app.post("/control/reset")
def reset_state() -> ResponseReturnValue:
    global state
    state = State()
    return {}


@app.post("/control/faults")
def set_faults() -> ResponseReturnValue:
    state.faults = request.get_json()
    return {}


@app.post("/control/revoke")
def revoke_tokens() -> ResponseReturnValue:
    for kind in request.get_json():
        del state.tokens[kind]
    return {}


@app.get("/control/log")
def get_log() -> ResponseReturnValue:
    return jsonify(requests=state.requests, violations=state.violations)


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    server = make_server("127.0.0.1", 0, app, threaded=True)
    print(server.port, flush=True)
    server.serve_forever()
