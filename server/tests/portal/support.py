from django.contrib.messages import get_messages
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import reverse


def build_url(name, *records):
    return reverse(f"admin:{name}", args=[record.id for record in records])


def get_errors(response):
    return response.context["form"].errors


def get_message_texts(response):
    return [str(message) for message in get_messages(response.wsgi_request)]


def get_rows(response):
    return list(response.context["cl"].result_list)


def capture_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url).status_code == 200
    return [query["sql"] for query in queries]
