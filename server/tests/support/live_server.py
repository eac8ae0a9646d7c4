import json
import socket
import threading
from contextlib import contextmanager

import uvicorn
from websockets.sync.client import connect

from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 10


@contextmanager
def run_live_server():
    """Serve the ASGI application on a free loopback port and yield `host:port`."""
    server = uvicorn.Server(
        uvicorn.Config(application, loop="asyncio", lifespan="off", log_config=None)
    )
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


class JsonSocket:
    def __init__(self, connection):
        self.connection = connection

    def send(self, frame):
        self.connection.send(json.dumps(frame))

    def receive(self):
        return json.loads(self.connection.recv(timeout=RECEIVE_TIMEOUT_SECONDS))

    def receive_type(self, frame_type):
        """Return the next frame of `frame_type`, skipping other frames."""
        while (frame := self.receive())["type"] != frame_type:
            pass
        return frame


@contextmanager
def connect_socket(address, path, token):
    with connect(f"ws://{address}{path}?token={token}", proxy=None) as connection:
        yield JsonSocket(connection)
