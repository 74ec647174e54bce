import asyncio
import socket
from collections.abc import Callable

from tests.smtp import HOST

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(is_done: Callable[[], bool]) -> None:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if is_done():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
