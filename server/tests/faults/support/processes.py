import os
import signal
import socket
import subprocess
import time
from contextlib import suppress

HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__qualname__} was false for {timeout_seconds} s")
        time.sleep(0.1)


class Process:
    """A restartable process group that appends its output to `log_path`."""

    def __init__(self, command, *, log_path, is_ready, stop_signal=signal.SIGKILL, **options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.options = options
        self.popen = None

    def spawn(self):
        with self.log_path.open("a") as log:
            self.popen = subprocess.Popen(
                self.command, stdout=log, stderr=log, start_new_session=True, **self.options
            )

    def wait_until_ready(self):
        wait_until(lambda: self.popen.poll() is not None or self.is_ready())
        if self.popen.poll() is not None:
            raise RuntimeError(f"{self.command} exited:\n{self.log_path.read_text()}")

    def start(self):
        self.spawn()
        self.wait_until_ready()

    def send_signal(self, signal_number):
        os.killpg(self.popen.pid, signal_number)

    def stop(self):
        if self.popen is not None:
            with suppress(ProcessLookupError):
                self.send_signal(self.stop_signal)
            self.popen.wait()
            self.popen = None
