"""A customer who writes inquiries and chats without pause, and a manager who receives both."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import requests

from tests.faults.support.clients import ApiClient, ChatClient, PushClient
from tests.faults.support.processes import wait_until

WRITE_INTERVAL_SECONDS = 0.15
# A ping also catches up, so a short interval would leave no notification to arrive as a frame.
PING_INTERVAL_SECONDS = 1


class Workload:
    def __init__(self, deployment, company):
        self.company = company
        self.customer_api = ApiClient(deployment.api_url, company["customers"][0])
        manager_api = ApiClient(deployment.api_url, company["manager"])
        first_port, second_port = deployment.socket_ports
        self.sender = ChatClient(self.customer_api, [first_port], company["id"])
        self.receiver = ChatClient(manager_api, [second_port], company["id"])
        self.device = PushClient(manager_api, [second_port])
        self.socket_clients = [self.sender, self.receiver, self.device]
        self.inquiry_ids = []
        self.error_responses = []
        self.write_durations = []

    def write_inquiry(self):
        with suppress(requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            response = self.customer_api.create_inquiry(f"inquiry-{len(self.inquiry_ids)}")
            self.write_durations.append(response.elapsed.total_seconds())
            if response.ok:
                self.inquiry_ids.append(response.json()["id"])
            else:
                self.error_responses.append(response)

    def write_message(self):
        started_at = time.monotonic()
        self.sender.send_next_message()
        self.write_durations.append(time.monotonic() - started_at)

    def get_progress_counts(self):
        return (
            len(self.inquiry_ids),
            len(self.sender.acknowledged_ids),
            self.receiver.live_frame_count,
            self.device.live_frame_count,
        )

    def wait_for_progress(self):
        """Wait for new writes of both kinds, and for new frames on the manager's two sockets."""
        start_counts = self.get_progress_counts()

        def has_progressed():
            pairs = zip(start_counts, self.get_progress_counts(), strict=True)
            return all(count >= start_count + 3 for start_count, count in pairs)

        wait_until(has_progressed)

    @contextmanager
    def run(self):
        is_stopped = threading.Event()

        def repeat_action(action, interval_seconds):
            while not is_stopped.wait(interval_seconds):
                action()

        with ThreadPoolExecutor(4) as executor:
            futures = [
                executor.submit(repeat_action, self.write_inquiry, WRITE_INTERVAL_SECONDS),
                executor.submit(repeat_action, self.write_message, WRITE_INTERVAL_SECONDS),
                executor.submit(repeat_action, self.receiver.ping, PING_INTERVAL_SECONDS),
                executor.submit(repeat_action, self.device.ping, PING_INTERVAL_SECONDS),
            ]
            try:
                self.wait_for_progress()
                # Start-up is not part of the fault.
                self.write_durations.clear()
                yield
                self.wait_for_progress()
            finally:
                is_stopped.set()
        for future in futures:
            future.result()
        for client in self.socket_clients:
            client.ping()
            client.close()
