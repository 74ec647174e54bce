"""Outages under load, with two worker processes on a cluster of their own."""

import asyncio
import secrets
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from sqlalchemy import select
from websockets.asyncio.client import ClientConnection

from karwan.migrations import upgrade_database
from karwan.payments.models import Payment
from karwan.rules import Role
from karwan.settings import Settings
from karwan.shipments.models import Shipment
from tests.database import delete_all_rows
from tests.factories import ApiClient, Factory, open_app
from tests.faults.cluster import Cluster
from tests.faults.load import PAYMENT_AMOUNT, WriteLoad
from tests.faults.workers import run_worker
from tests.helpers import list_ids, list_synced_shipments, post_expense, pull_all_pages
from tests.network import open_subscription, receive_message_type, wait_until

PAYMENTS_PER_PHASE = 100
IDLE_TIMEOUT_SECONDS = 0.5


@dataclass(frozen=True)
class Outcome:
    """`websocket` was opened on the first worker before the outage."""

    load: WriteLoad
    factory: Factory
    manager: ApiClient
    websocket: ClientConnection


async def restart_database(cluster, load, mode):
    await asyncio.to_thread(cluster.stop, mode)
    await wait_until(lambda: load.failure_counts[503] > 0)
    await asyncio.to_thread(cluster.start)


OUTAGES = {
    "database_restart": lambda cluster, load, worker: restart_database(cluster, load, "fast"),
    "database_crash": lambda cluster, load, worker: restart_database(cluster, load, "immediate"),
    "worker_kill": lambda cluster, load, worker: asyncio.to_thread(worker.process.kill),
}


async def drain_messages(websocket):
    with suppress(TimeoutError):
        while True:
            await receive_message_type(websocket, IDLE_TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def cluster():
    # pytest's own temporary directories are not accessible to the user that runs the cluster.
    with TemporaryDirectory(prefix="karwan-cluster-") as directory:
        cluster = Cluster(Path(directory))
        cluster.initialize()
        cluster.start()
        yield cluster
        cluster.stop("immediate")


@pytest.fixture(scope="module")
async def cluster_app(cluster):
    settings = Settings(database_url=cluster.url, secret_key=secrets.token_hex(32), bcrypt_rounds=4)
    await asyncio.to_thread(upgrade_database, settings)
    async with open_app(settings) as app:
        yield app


@pytest.fixture(scope="module", params=OUTAGES)
async def outcome(request, cluster, cluster_app):
    await delete_all_rows(cluster_app.state.engine)
    factory = Factory(cluster_app)
    manager = await factory.create_client(Role.MANAGER, await factory.create_branch("KBL", "Kabul"))
    destination = await factory.create_branch("HEA", "Herat")
    await cluster_app.state.engine.dispose()
    settings = cluster_app.state.settings
    with run_worker(settings) as first_worker, run_worker(settings) as second_worker:
        load = WriteLoad([first_worker, second_worker], manager.access_token, destination)
        async with open_subscription(first_worker.address, manager.access_token) as websocket:
            async with load.run():
                await load.wait_for_payments(PAYMENTS_PER_PHASE)
                await OUTAGES[request.param](cluster, load, second_worker)
                await load.wait_for_payments(PAYMENTS_PER_PHASE)
            print(f"{request.param}: {len(load.payments) * 2} writes, {dict(load.failure_counts)}")
            yield Outcome(load, factory, manager, websocket)


async def test_interrupted_requests_get_503_or_no_response(outcome):
    assert outcome.load.failure_counts
    assert set(outcome.load.failure_counts) <= {503, "no response"}


async def test_every_acknowledged_shipment_is_stored_with_its_code(outcome):
    rows = await outcome.factory.execute(select(Shipment.id, Shipment.code))

    acknowledged = {shipment["id"]: shipment["code"] for shipment in outcome.load.shipments}
    assert {str(row.id): row.code for row in rows} == acknowledged


async def test_every_acknowledged_payment_is_stored(outcome):
    rows = await outcome.factory.execute(select(Payment.id))

    assert sorted(list_ids(rows)) == sorted(list_ids(outcome.load.payments))


async def test_wallet_counts_each_payment_once(outcome):
    wallet = (await outcome.manager.get("/wallet")).json()

    assert wallet["balance"] == len(outcome.load.payments) * PAYMENT_AMOUNT


async def test_change_log_has_every_acknowledged_write(outcome):
    pages = await pull_all_pages(outcome.manager, {"cursor": "0"})

    shipments = list_synced_shipments(pages)
    payments = [payment for shipment in shipments for payment in shipment["payments"]]
    assert not any(page["reset"] for page in pages)
    assert set(list_ids(payments)) == set(list_ids(outcome.load.payments))


async def test_open_socket_announces_a_later_write(outcome):
    await drain_messages(outcome.websocket)

    await post_expense(outcome.manager)

    assert await receive_message_type(outcome.websocket) == "changed"
