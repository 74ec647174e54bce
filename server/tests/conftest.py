"""Every test runs on real PostgreSQL with real commits, and starts with empty tables."""

import asyncio
import secrets
import shlex
from datetime import datetime, timedelta

import pytest
from typer.testing import CliRunner

from karwan import cli
from karwan.dates import get_day_start, get_now, get_today
from karwan.mail.delivery import send_queued_mail
from karwan.mail.settings import MailSettings
from karwan.migrations import upgrade_database
from karwan.rules import Role, Status
from karwan.settings import Settings
from karwan.shipments.models import Payer
from tests.database import create_database, delete_all_rows
from tests.factories import NEW_PASSWORD, ApiClient, Factory, open_app
from tests.network import HOST
from tests.smtp import SmtpServer

# The prompt asks for the password and its confirmation.
PASSWORD_INPUT = f"{NEW_PASSWORD}\n" * 2


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_database() as database_url:
        settings = Settings(
            database_url=database_url,
            database_pool_size=6,
            secret_key=secrets.token_hex(32),
            bcrypt_rounds=4,
            upload_directory=tmp_path_factory.mktemp("uploads"),
            cors_origins=["https://preview.karwan.test"],
        )
        await asyncio.to_thread(upgrade_database, settings)
        yield settings


@pytest.fixture(scope="session")
async def session_app(settings):
    async with open_app(settings) as app:
        yield app


@pytest.fixture
async def app(session_app):
    await delete_all_rows(session_app.state.engine)
    return session_app


@pytest.fixture
def engine(app):
    return app.state.engine


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
async def kabul(factory):
    return await factory.create_branch("KBL", "Kabul")


@pytest.fixture
async def herat(factory):
    return await factory.create_branch("HEA", "Herat")


@pytest.fixture
async def mazar(factory):
    return await factory.create_branch("MZR", "Mazar-i-Sharif")


@pytest.fixture
async def kabul_manager(factory, kabul):
    return await factory.create_client(Role.MANAGER, kabul)


@pytest.fixture
async def kabul_supervisor(factory, kabul):
    return await factory.create_client(Role.SUPERVISOR, kabul)


@pytest.fixture
async def herat_manager(factory, herat):
    return await factory.create_client(Role.MANAGER, herat)


@pytest.fixture
async def herat_driver(factory, herat):
    return await factory.create_client(Role.DRIVER, herat)


@pytest.fixture
async def mazar_manager(factory, mazar):
    return await factory.create_client(Role.MANAGER, mazar)


@pytest.fixture
async def admin(factory):
    return await factory.create_client(Role.ADMIN, None)


@pytest.fixture
async def admin_with_email(factory):
    return await factory.create_user(Role.ADMIN, None, email="admin@karwan.test")


@pytest.fixture
async def clients(factory, kabul):
    """A signed-in client of each role; all but the administrator work in Kabul."""
    return {
        role: await factory.create_client(role, None if role is Role.ADMIN else kabul)
        for role in Role
    }


@pytest.fixture
def create_shipment(factory, kabul_manager, herat):
    """Create a shipment from Kabul to Herat, with any column overridden."""
    return lambda **overrides: factory.create_shipment(kabul_manager.user, herat, **overrides)


@pytest.fixture
async def arrived_shipment(create_shipment):
    return await create_shipment(status=Status.ARRIVED)


@pytest.fixture
async def assigned_shipment(create_shipment, herat_driver):
    return await create_shipment(status=Status.ASSIGNED, assignee_id=herat_driver.user.id)


@pytest.fixture
async def unpaid_shipment(create_shipment, herat_driver):
    """Out for delivery in Herat; the receiver owes 500 for the item and 200 for shipping."""
    return await create_shipment(
        status=Status.OUT_FOR_DELIVERY,
        assignee_id=herat_driver.user.id,
        item_value=500,
        shipping_charge=200,
        payer=Payer.RECEIVER,
    )


@pytest.fixture
def set_time(monkeypatch):
    """Set the time from which the server derives today and clamps `at`."""
    return lambda timestamp: monkeypatch.setattr(
        "karwan.dates.get_now", lambda: datetime.fromisoformat(timestamp)
    )


@pytest.fixture
def midday_clock(monkeypatch):
    """Run `get_now` from tomorrow's noon in Kabul, so that the date cannot change during a test.

    The offset is positive because a token's expiry is compared with the system clock.
    """
    offset = get_day_start(get_today()) + timedelta(days=1, hours=12) - get_now()

    class OffsetDatetime(datetime):
        @classmethod
        def now(cls, tz=None):
            return datetime.now(tz) + offset

    monkeypatch.setattr("karwan.dates.datetime", OffsetDatetime)


@pytest.fixture
def run_command(app, settings):
    async def invoke_command(command_line):
        environment = {"DATABASE_URL": settings.database_url, "BCRYPT_ROUNDS": "4"}
        return await asyncio.to_thread(
            CliRunner().invoke, cli.app, shlex.split(command_line), PASSWORD_INPUT, environment
        )

    return invoke_command


@pytest.fixture
async def smtp_server():
    server = SmtpServer()
    yield server
    server.stop()


@pytest.fixture
def send_mail(engine, settings, smtp_server):
    mail_settings = MailSettings(
        database_url=settings.database_url,
        smtp_host=HOST,
        smtp_port=smtp_server.port,
        smtp_security="none",
        smtp_username=None,
    )
    return lambda: send_queued_mail(engine, mail_settings)
