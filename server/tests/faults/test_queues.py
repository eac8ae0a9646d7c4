"""Mail survives an SMTP outage, and neither mail nor an import delays a push."""

import json
from contextlib import contextmanager

import psycopg
import pytest

from tests.faults.support.clients import ApiClient, PushClient, open_socket
from tests.faults.support.faults import stop_services
from tests.faults.support.processes import wait_until

# Half of EMAIL_TIMEOUT, after which a shared worker would be free again.
PUSH_TIMEOUT_SECONDS = 5
CREATE_IMPORT_JOB = """
from django.core.files.base import ContentFile
from apps.common.database import system_scope
from apps.imports.jobs import create_import_job
from apps.imports.reading.formats import FileFormat
with system_scope():
    file = ContentFile(b"customer_number,name\\nN-1,Northfield\\n", "companies.csv")
    user = User.objects.first()
    create_import_job(user=user, kind="companies", file=file, file_format=FileFormat())
"""


def request_reset_mail(api):
    api.request("POST", "/auth/forgot", json={"email": api.member["email"]}).raise_for_status()


@contextmanager
def stall_smtp_server(deployment, api):
    mailbox = deployment.mailbox
    mailbox.is_responding.clear()
    try:
        connection_count = mailbox.connection_count
        request_reset_mail(api)
        wait_until(lambda: mailbox.connection_count > connection_count)
        yield
    finally:
        mailbox.is_responding.set()


@contextmanager
def stall_import(deployment, api):
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("SELECT pg_advisory_xact_lock(hashtextextended('import_file', 0))")
        deployment.run_python("manage.py", "shell", "--command", CREATE_IMPORT_JOB)
        wait_until(lambda: deployment.select_column("SELECT pid FROM pg_locks WHERE NOT granted"))
        yield


def receive_notification(socket):
    while (frame := json.loads(socket.recv(PUSH_TIMEOUT_SECONDS)))["type"] != "notification":
        pass
    return frame["notification"]


@pytest.mark.parametrize("stall_queue", [stall_smtp_server, stall_import])
def test_stalled_queue_does_not_delay_a_push(deployment, company, customer_api, stall_queue):
    PushClient(ApiClient(deployment.api_url, company["manager"]), deployment.socket_ports)

    with (
        stall_queue(deployment, customer_api),
        open_socket(deployment.socket_ports[0], "/push", company["manager"]) as socket,
    ):
        inquiry = customer_api.create_inquiry().json()
        notification = receive_notification(socket)

    assert notification["resourceId"] == inquiry["id"]


def test_mails_are_sent_once_after_an_smtp_outage(deployment, company, customer_api):
    expected = {customer_api.member["email"], company["manager"]["email"]}
    recipients = deployment.mailbox.recipients

    with stop_services(deployment.mailbox):
        request_reset_mail(customer_api)
        customer_api.create_inquiry()
        # The reset mail fails at once, and the notification's mail after 15 s.
        log_path = deployment.workers["mail"].log_path
        log_offset = len(log_path.read_text())
        wait_until(lambda: "send_notification_mail" in log_path.read_text()[log_offset:])
    wait_until(lambda: expected <= set(recipients))

    assert sorted(address for address in recipients if address in expected) == sorted(expected)
