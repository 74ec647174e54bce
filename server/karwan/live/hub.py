"""Forwards PostgreSQL notifications to this worker's WebSockets."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import asyncpg
import structlog

from karwan.database import CONNECT_TIMEOUT_SECONDS, get_dsn
from karwan.settings import DatabaseSettings
from karwan.sync.changes import CHANGE_CHANNEL

HEARTBEAT_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscription:
    """Flags rather than a queue, so a burst or a slow socket costs one message and no memory."""

    user_id: UUID
    feed_id: UUID
    changed: asyncio.Event = field(default_factory=asyncio.Event)
    needs_authentication: bool = False


class LiveHub:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.dsn = get_dsn(settings)
        # Each subscription is listed under its feed's id and under its user's id.
        self.subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def open_subscription(self, user_id: UUID, feed_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(user_id, feed_id)
        for topic in (user_id, feed_id):
            self.subscriptions[topic].add(subscription)
        try:
            yield subscription
        finally:
            for topic in (user_id, feed_id):
                self.subscriptions[topic].discard(subscription)

    def publish_change(self, topic: UUID) -> None:
        for subscription in self.subscriptions.get(topic, ()):
            subscription.needs_authentication |= topic == subscription.user_id
            subscription.changed.set()

    def handle_notification(self, connection: object, pid: int, channel: str, payload: str) -> None:
        self.publish_change(UUID(payload))

    async def listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self.dsn, timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _: disconnected.set())
            await connection.add_listener(CHANGE_CHANNEL, self.handle_notification)
            # Anything may have changed while the listener was disconnected.
            for topic in self.subscriptions:
                self.publish_change(topic)
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(disconnected.wait(), HEARTBEAT_SECONDS)
                # Raises on a closed connection, and detects one that died silently.
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except Exception as error:
                logger.warning("live_listener_disconnected", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        listener = asyncio.create_task(self.listen_forever())
        try:
            yield
        finally:
            listener.cancel()
            await asyncio.wait([listener])
