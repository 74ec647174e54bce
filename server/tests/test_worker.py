"""A real Celery worker and scheduler, under their own key prefix in the Redis at REDIS_URL."""

import asyncio
import os
import subprocess
import sys
from uuid import uuid4

import pytest
from redis import Redis, RedisError
from sqlalchemy import func, select, update

from karwan.mail.models import MailMessage
from tests.helpers import post_payout
from tests.network import HOST, POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS

REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")
WORKER_COMMAND = "celery -A karwan.jobs.worker worker --beat --concurrency 1"


@pytest.fixture
def key_prefix():
    prefix = f"karwan-test-{uuid4().hex}:"
    with Redis.from_url(REDIS_URL) as redis:
        try:
            redis.ping()
        except RedisError:
            if "REDIS_URL" in os.environ:
                raise
            pytest.skip("Redis is optional in development; set REDIS_URL to require this test")
        yield prefix
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@pytest.fixture
def worker(app, settings, smtp_server, key_prefix):
    environment = {
        **{name: value for name, value in os.environ.items() if not name.startswith("SMTP_")},
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": key_prefix,
        "MAIL_INTERVAL_SECONDS": "0.5",
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
    }
    command = [sys.executable, "-m", *WORKER_COMMAND.split()]
    with subprocess.Popen(command, env=environment) as process:
        yield process
        process.terminate()


async def wait_for_message(factory, condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if (await factory.execute(select(MailMessage.id).where(condition))).first():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@pytest.mark.usefixtures("worker")
async def test_worker_sends_a_payout_request_after_an_smtp_outage(
    factory, admin_with_email, kabul_manager, create_shipment, smtp_server
):
    await factory.create_payment(kabul_manager.user, await create_shipment(), 1000)
    await post_payout(kabul_manager, 800)
    await wait_for_message(factory, MailMessage.last_error.is_not(None))

    await smtp_server.start()
    await factory.execute(update(MailMessage).values(next_attempt_at=func.now()))
    await wait_for_message(factory, MailMessage.sent_at.is_not(None))

    subjects = [message["Subject"] for message in smtp_server.messages]
    assert subjects == ["Payout request from Kabul: 800 AFN"]
