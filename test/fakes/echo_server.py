"""A WebSocket server that echoes JSON frames. Prints its port on start.

These frame types are commands: `ping` gets a pong, `close` closes with its `code`, `drop` aborts
the TCP connection, `mute` stops all replies, `raw` sends its `text`, and `getPath` gets the path.
"""

import asyncio
import json
from contextlib import suppress

from websockets.asyncio.server import ServerConnection, serve
from websockets.exceptions import ConnectionClosed


async def handle_frame(connection: ServerConnection, message: str | bytes) -> None:
    match json.loads(message):
        case {"type": "ping"}:
            await connection.send(json.dumps({"type": "pong", "pendingNotificationId": None}))
        case {"type": "close", "code": code}:
            await connection.close(code)
        case {"type": "drop"}:
            connection.transport.abort()
        case {"type": "mute"}:
            await connection.wait_closed()
        case {"type": "raw", "text": text}:
            await connection.send(text)
        case {"type": "getPath"} if connection.request:
            await connection.send(json.dumps({"type": "path", "path": connection.request.path}))
        case _:
            await connection.send(message)


async def handle_connection(connection: ServerConnection) -> None:
    with suppress(ConnectionClosed):
        async for message in connection:
            await handle_frame(connection, message)


async def run_server() -> None:
    async with serve(handle_connection, "127.0.0.1", 0) as server:
        print(next(iter(server.sockets)).getsockname()[1], flush=True)
        await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(run_server())
