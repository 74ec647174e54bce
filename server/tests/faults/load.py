"""Clients that write as the app does: each request repeats, with its key, until it is answered."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from itertools import cycle
from typing import Any
from uuid import uuid4

import httpx

from karwan.branches.models import Branch
from karwan.shipments.models import Shipment
from tests.factories import build_shipment_body
from tests.faults.workers import Worker
from tests.helpers import build_payment_body
from tests.network import TIMEOUT_SECONDS, wait_until

CLIENT_COUNT = 16
RETRY_DELAY_SECONDS = 0.05
PAYMENT_AMOUNT = 200


class WriteLoad:
    def __init__(self, workers: list[Worker], access_token: str, destination: Branch) -> None:
        # Requests alternate between the workers, as they do behind a load balancer.
        self.addresses = cycle(worker.address for worker in workers)
        self.access_token = access_token
        self.destination = destination
        self.shipments: list[dict[str, Any]] = []
        self.payments: list[dict[str, Any]] = []
        self.failure_counts: Counter[int | str] = Counter()
        self.is_stopping = False

    async def send_write(self, path: str, body: dict[str, Any]) -> dict[str, Any]:
        headers = {"Authorization": f"Bearer {self.access_token}", "Idempotency-Key": str(uuid4())}
        while True:
            url = f"http://{next(self.addresses)}{path}"
            try:
                response = await self.http.post(url, json=body, headers=headers)
            except httpx.TransportError:
                self.failure_counts["no response"] += 1
            else:
                if response.status_code < 500:
                    return response.raise_for_status().json()
                self.failure_counts[response.status_code] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def send_bookings_and_payments(self) -> None:
        while not self.is_stopping:
            body = build_shipment_body(self.destination, shippingCharge=PAYMENT_AMOUNT)
            self.shipments.append(await self.send_write("/shipments", body))
            payment = build_payment_body(Shipment(id=body["id"]), PAYMENT_AMOUNT, kind="shipping")
            self.payments.append(await self.send_write("/payments", payment))

    async def wait_for_payments(self, payment_count: int) -> None:
        expected_count = len(self.payments) + payment_count
        await wait_until(lambda: len(self.payments) >= expected_count)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Write until the block ends, and then until every started write is acknowledged."""
        async with (
            asyncio.timeout(TIMEOUT_SECONDS),
            httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False) as self.http,
            asyncio.TaskGroup() as clients,
        ):
            for _ in range(CLIENT_COUNT):
                clients.create_task(self.send_bookings_and_payments())
            yield
            self.is_stopping = True
