"""The WebSocket, against a real Uvicorn server in the test's event loop."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
import uvicorn
from sqlalchemy import text

from karwan.database import open_transaction
from karwan.main import create_app
from karwan.rules import Role
from karwan.users.models import User
from karwan.users.service import record_user_change
from tests.helpers import put_employee, set_status
from tests.network import (
    HOST,
    TIMEOUT_SECONDS,
    open_subscription,
    open_websocket,
    receive_message_type,
)

IDLE_TIMEOUT_SECONDS = 0.3
TERMINATE_LISTENER = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'
""")


@pytest.fixture
async def address(app, settings):
    """A second worker: writes go through `app`, so only PostgreSQL connects the two."""
    worker = create_app(settings)
    server = uvicorn.Server(uvicorn.Config(worker, log_config=None))
    with socket.create_server((HOST, 0)) as listener:
        # The hub announces a change to every subscription once it listens to PostgreSQL.
        with worker.state.live_hub.open_subscription(uuid4(), uuid4()) as subscription:
            task = asyncio.create_task(server.serve([listener]))
            await asyncio.wait_for(subscription.changed.wait(), TIMEOUT_SECONDS)
        yield f"{HOST}:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
async def subscribe_client(address):
    async with AsyncExitStack() as stack:
        yield lambda client: stack.enter_async_context(
            open_subscription(address, client.access_token)
        )


async def get_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def test_commit_is_announced_only_to_the_origin_and_destination(
    subscribe_client, kabul_manager, herat_manager, mazar_manager, create_shipment
):
    herat_socket = await subscribe_client(herat_manager)
    mazar_socket = await subscribe_client(mazar_manager)

    await set_status(kabul_manager, await create_shipment(), "waiting")

    assert await receive_message_type(herat_socket) == "changed"
    with pytest.raises(TimeoutError):
        await receive_message_type(mazar_socket, IDLE_TIMEOUT_SECONDS)


@pytest.mark.parametrize("frame", ['{"token": "invalid"}', "{}", "text", b"\x00"])
async def test_invalid_first_frame_closes_the_socket(address, frame):
    async with open_websocket(address, frame) as websocket:
        assert await get_close_code(websocket) == 4401


async def test_driver_cannot_subscribe(address, herat_driver):
    frame = json.dumps({"token": herat_driver.access_token})

    async with open_websocket(address, frame) as websocket:
        assert await get_close_code(websocket) == 4403


async def test_socket_closes_when_its_token_expires(
    subscribe_client, factory, kabul, settings, monkeypatch
):
    monkeypatch.setattr(settings, "access_token_seconds", 3)
    websocket = await subscribe_client(await factory.create_client(Role.MANAGER, kabul))

    assert await get_close_code(websocket) == 4401


async def test_socket_closes_when_its_user_is_deactivated(
    subscribe_client, engine, kabul_supervisor
):
    websocket = await subscribe_client(kabul_supervisor)

    async with open_transaction(engine) as session:
        user = await session.get_one(User, kabul_supervisor.user.id)
        user.active = False
        record_user_change(session, user)

    assert await get_close_code(websocket) == 4401


async def test_socket_closes_when_a_manager_deactivates_its_user(
    subscribe_client, kabul_manager, kabul_supervisor
):
    websocket = await subscribe_client(kabul_supervisor)

    await put_employee(kabul_manager, kabul_supervisor.user, active=False)

    assert await get_close_code(websocket) == 4401


async def test_updates_resume_after_the_listener_is_disconnected(
    subscribe_client, factory, kabul_manager, create_shipment
):
    websocket = await subscribe_client(kabul_manager)

    await factory.execute(TERMINATE_LISTENER)
    assert await receive_message_type(websocket) == "changed"

    await set_status(kabul_manager, await create_shipment(), "waiting")
    assert await receive_message_type(websocket) == "changed"
