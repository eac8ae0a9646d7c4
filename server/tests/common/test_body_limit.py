import json
from contextlib import closing
from http.client import HTTPConnection

import pytest
from werkzeug.test import Client

from config import wsgi


def send_headers_only(address, path, headers):
    with closing(HTTPConnection(address, timeout=10)) as connection:
        connection.request("POST", path, headers=headers)
        return json.load(connection.getresponse())


@pytest.mark.parametrize(
    ("path", "content_type", "size_bytes"),
    [
        ("/auth/login", "application/json", 2_000_000),
        ("/attachments", "multipart/form-data; boundary=x", 200_000_000),
        ("/admin/login/", "multipart/form-data; boundary=x", 200_000_000),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(
    running_server, path, content_type, size_bytes
):
    headers = {"Content-Type": content_type, "Content-Length": size_bytes}

    assert send_headers_only(running_server, path, headers)["code"] == "request_too_large"


def test_chunked_body_is_refused(running_server):
    error = send_headers_only(running_server, "/attachments", {"Transfer-Encoding": "chunked"})

    assert error["code"] == "length_required"


def test_wsgi_application_refuses_oversized_body():
    response = Client(wsgi.application).post("/auth/login", json="x" * 2_000_000)

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")
