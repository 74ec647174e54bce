import asyncio
import json
import socket
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from websockets.asyncio.client import ClientConnection, connect

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def reserve_port() -> socket.socket:
    """Return a socket that is bound but not listening, so its port refuses every connection."""
    reservation = socket.socket()
    reservation.bind((HOST, 0))
    return reservation


async def wait_until(is_done: Callable[[], bool]) -> None:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if is_done():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def receive_message_type(websocket, timeout_seconds=TIMEOUT_SECONDS):
    return json.loads(await asyncio.wait_for(websocket.recv(), timeout_seconds))["type"]


@asynccontextmanager
async def open_websocket(address: str, first_frame: str | bytes) -> AsyncIterator[ClientConnection]:
    url = f"ws://{address}/live"
    # An unbounded queue lets the client answer pings while nothing reads its messages.
    async with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS, max_queue=None) as websocket:
        await websocket.send(first_frame)
        yield websocket


@asynccontextmanager
async def open_subscription(address: str, access_token: str) -> AsyncIterator[ClientConnection]:
    async with open_websocket(address, json.dumps({"token": access_token})) as websocket:
        assert await receive_message_type(websocket) == "ready"
        yield websocket
