"""Clients that retry and catch up by the same rules as the app."""

import json
import random
import socket
import time
from contextlib import ExitStack, suppress
from uuid import uuid4

import requests
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from tests.faults.support.processes import HOST

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.2
CONNECTION_ERRORS = (WebSocketException, OSError)


class ApiClient:
    def __init__(self, url, member):
        self.url = url
        self.member = member

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.member['access']}"}
        return requests.request(
            method, self.url + path, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, **options
        )

    def get_json(self, path, **parameters):
        response = self.request("GET", path, params=parameters)
        response.raise_for_status()
        return response.json()

    def create_inquiry(self, client_id=None):
        body = {"type": "qa", "subject": "Shelf life", "body": "How long does it keep?"}
        return self.request(
            "POST", "/inquiries", json={"clientId": client_id or str(uuid4()), **body}
        )


def open_socket(port, path, member):
    return connect(f"ws://{HOST}:{port}{path}?token={member['access']}", proxy=None)


class SocketClient:
    path = ""

    def __init__(self, api, ports):
        self.api = api
        self.ports = ports
        self.socket = None
        self.exit_stack = ExitStack()
        self.connection_count = 0
        self.live_frame_count = 0

    def catch_up(self):
        raise NotImplementedError

    def handle_frame(self, frame):
        raise NotImplementedError

    def close(self):
        self.exit_stack.close()
        self.socket = None

    def exchange_frame(self, frame, reply_type, *, is_cut=False):
        """Send `frame` and return the reply, or None if the connection failed first."""
        with suppress(*CONNECTION_ERRORS):
            if self.socket is None:
                connection = open_socket(random.choice(self.ports), self.path, self.api.member)
                self.socket = self.exit_stack.enter_context(connection)
                self.connection_count += 1
                self.catch_up()
            self.socket.send(json.dumps(frame))
            if is_cut:
                time.sleep(random.uniform(0, 0.03))
                self.socket.socket.shutdown(socket.SHUT_RDWR)
                raise ConnectionAbortedError
            while True:
                reply = json.loads(self.socket.recv(REQUEST_TIMEOUT_SECONDS))
                self.handle_frame(reply)
                if reply["type"] == reply_type:
                    return reply
        self.close()
        time.sleep(RETRY_DELAY_SECONDS)
        return None

    def ping(self):
        return self.exchange_frame({"type": "ping"}, "pong")


class ChatClient(SocketClient):
    path = "/chat"

    def __init__(self, api, ports, company_id):
        super().__init__(api, ports)
        self.company_id = company_id
        self.message_ids = []
        self.acknowledged_ids = []

    def catch_up(self):
        while True:
            page = self.api.get_json(
                "/chat", companyId=self.company_id, since=len(self.message_ids)
            )
            self.message_ids += [message["id"] for message in page["results"]]
            if not page["nextCursor"]:
                return

    def handle_frame(self, frame):
        last_number = 0
        if frame["type"] == "pong":
            last_number = sum(state["lastSequenceNumber"] for state in frame["conversations"])
        elif frame["type"] == "message":
            self.live_frame_count += 1
            last_number = frame["sequenceNumber"]
            if last_number == len(self.message_ids) + 1:
                self.message_ids.append(frame["id"])
        if last_number > len(self.message_ids):
            self.catch_up()

    def send_next_message(self, *, is_cut=False):
        """Make one attempt. The client id repeats until its message is acknowledged."""
        client_id = f"message-{len(self.acknowledged_ids)}"
        frame = {"type": "message", "companyId": self.company_id, "clientId": client_id}
        if ack := self.exchange_frame({**frame, "body": client_id}, "ack", is_cut=is_cut):
            self.acknowledged_ids.append(ack["id"])


class PushClient(SocketClient):
    path = "/push"

    def __init__(self, api, ports):
        super().__init__(api, ports)
        self.resource_ids = set()
        api.request("PUT", f"/devices/{uuid4()}").raise_for_status()

    def acknowledge(self, notifications):
        self.resource_ids |= {notification["resourceId"] for notification in notifications}
        ids = [notification["id"] for notification in notifications]
        self.api.request("POST", "/notifications/ack", json={"ids": ids}).raise_for_status()

    def catch_up(self):
        while notifications := self.api.get_json("/notifications")["results"]:
            self.acknowledge(notifications)

    def handle_frame(self, frame):
        if frame["type"] == "notification":
            self.live_frame_count += 1
            self.acknowledge([frame["notification"]])
        elif frame["type"] == "pong" and frame["pendingNotificationId"]:
            self.catch_up()
