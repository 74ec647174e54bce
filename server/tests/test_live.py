"""The WebSocket, against a real Uvicorn server in the test's event loop."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack, suppress

import pytest
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import connect

from karwan.database import open_transaction
from karwan.main import create_app
from karwan.rules import Role
from karwan.users.models import User
from karwan.users.service import record_user_change
from tests.helpers import put_employee, set_status
from tests.network import HOST, receive_message_type

TIMEOUT_SECONDS = 10
IDLE_TIMEOUT_SECONDS = 0.3
TERMINATE_LISTENER = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'
""")


@pytest.fixture
async def live_url(app, settings):
    """A second worker: writes go through `app`, so only PostgreSQL connects the two."""
    server = uvicorn.Server(uvicorn.Config(create_app(settings), log_config=None))
    with socket.create_server((HOST, 0)) as listener:
        url = f"ws://{HOST}:{listener.getsockname()[1]}/live"
        task = asyncio.create_task(server.serve([listener]))
        yield url
        server.should_exit = True
        await task


@pytest.fixture
async def open_socket(live_url):
    async with AsyncExitStack() as stack:

        async def send_first_frame(frame):
            websocket = await stack.enter_async_context(connect(live_url, proxy=None))
            await websocket.send(frame)
            return websocket

        yield send_first_frame


@pytest.fixture
def open_subscription(open_socket):
    async def open_ready_socket(client):
        websocket = await open_socket(json.dumps({"token": client.access_token}))
        assert await receive_message_type(websocket, TIMEOUT_SECONDS) == "ready"
        # The worker announces a change when its listener first connects.
        with suppress(TimeoutError):
            await receive_message_type(websocket, IDLE_TIMEOUT_SECONDS)
        return websocket

    return open_ready_socket


async def get_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def test_commit_is_announced_only_to_the_origin_and_destination(
    open_subscription, kabul_manager, herat_manager, mazar_manager, create_shipment
):
    herat_socket, mazar_socket = (
        await open_subscription(herat_manager),
        await open_subscription(mazar_manager),
    )

    await set_status(kabul_manager, await create_shipment(), "waiting")

    assert await receive_message_type(herat_socket, TIMEOUT_SECONDS) == "changed"
    with pytest.raises(TimeoutError):
        await receive_message_type(mazar_socket, IDLE_TIMEOUT_SECONDS)


@pytest.mark.parametrize("frame", ['{"token": "invalid"}', "{}", "text", b"\x00"])
async def test_invalid_first_frame_closes_the_socket(open_socket, frame):
    assert await get_close_code(await open_socket(frame)) == 4401


async def test_driver_cannot_subscribe(open_socket, herat_driver):
    websocket = await open_socket(json.dumps({"token": herat_driver.access_token}))

    assert await get_close_code(websocket) == 4403


async def test_socket_closes_when_its_token_expires(
    open_subscription, factory, kabul, settings, monkeypatch
):
    monkeypatch.setattr(settings, "access_token_seconds", 3)
    websocket = await open_subscription(await factory.create_client(Role.MANAGER, kabul))

    assert await get_close_code(websocket) == 4401


async def test_socket_closes_when_its_user_is_deactivated(
    open_subscription, engine, kabul_supervisor
):
    websocket = await open_subscription(kabul_supervisor)

    async with open_transaction(engine) as session:
        user = await session.get_one(User, kabul_supervisor.user.id)
        user.active = False
        record_user_change(session, user)

    assert await get_close_code(websocket) == 4401


async def test_socket_closes_when_a_manager_deactivates_its_user(
    open_subscription, kabul_manager, kabul_supervisor
):
    websocket = await open_subscription(kabul_supervisor)

    await put_employee(kabul_manager, kabul_supervisor.user, active=False)

    assert await get_close_code(websocket) == 4401


async def test_updates_resume_after_the_listener_is_disconnected(
    open_subscription, factory, kabul_manager, create_shipment
):
    websocket = await open_subscription(kabul_manager)

    await factory.execute(TERMINATE_LISTENER)
    assert await receive_message_type(websocket, TIMEOUT_SECONDS) == "changed"

    await set_status(kabul_manager, await create_shipment(), "waiting")
    assert await receive_message_type(websocket, TIMEOUT_SECONDS) == "changed"
