"""The API with Redis and SMTP both down."""

from uuid import uuid4

import httpx
import pytest

from tests.faults.workers import run_worker
from tests.network import HOST, TIMEOUT_SECONDS, reserve_port


@pytest.fixture
def worker(settings, smtp_server):
    with reserve_port() as redis_socket:
        environment = {
            "REDIS_URL": f"redis://{HOST}:{redis_socket.getsockname()[1]}",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(smtp_server.port),
        }
        with run_worker(settings, **environment) as worker:
            yield worker


async def test_payout_is_accepted_and_its_mail_is_sent_later(
    worker, factory, send_mail, smtp_server, admin_with_email, kabul_manager, create_shipment
):
    await factory.create_payment(kabul_manager.user, await create_shipment(), 1000)

    async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        response = await client.post(
            f"http://{worker.address}/payouts",
            json={"id": str(uuid4()), "amount": 800},
            headers={"Authorization": f"Bearer {kabul_manager.access_token}"},
        )
    await smtp_server.start()
    await send_mail()

    assert response.status_code == 201
    assert smtp_server.recipients == [admin_with_email.email]
