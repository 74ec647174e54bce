import json
import traceback

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from karwan.logs import redact_exception
from karwan.shipments.models import Shipment
from karwan.users.models import User


def redact_text(exception_text):
    return redact_exception(None, "error", {"exception": exception_text})["exception"]


async def format_logged_error(factory, statement):
    with pytest.raises(IntegrityError) as raised:
        await factory.execute(statement)
    return redact_text("".join(traceback.format_exception(raised.value)))


async def test_request_log_has_the_route_and_request_id(kabul_manager, capsys):
    response = await kabul_manager.get("/shipments?search=0701234567")

    entry = json.loads(capsys.readouterr().out)
    assert (entry["route"], entry["request_id"]) == ("/shipments", response.headers["X-Request-Id"])


async def test_request_log_omits_the_query_and_access_token(kabul_manager, capsys):
    await kabul_manager.get("/shipments?search=0701234567")

    [line] = capsys.readouterr().out.splitlines()
    assert "0701234567" not in line
    assert kabul_manager.access_token not in line


async def test_unhandled_error_responds_with_the_logged_request_id(app, monkeypatch, capsys):
    def raise_error():
        raise RuntimeError

    monkeypatch.setattr("karwan.health.HealthResponse", raise_error)
    client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False))

    response = await client.get("http://karwan.test/health")

    entry = json.loads(capsys.readouterr().out)
    assert (response.status_code, response.headers["X-Request-Id"]) == (500, entry["request_id"])


def test_logged_exception_omits_phone_numbers():
    assert redact_text("Key (+93701234567, 0701234567)") == "Key ([phone], [phone])"


async def test_logged_constraint_error_omits_the_tracking_token(factory, create_shipment):
    shipment = await create_shipment(notes="Two\nlines")

    text = await format_logged_error(factory, update(Shipment).values(pieces=0))

    assert shipment.tracking_token.hex[:8] not in text


async def test_logged_constraint_error_omits_the_password_hash(factory, kabul_manager):
    text = await format_logged_error(factory, update(User).values(username="Uppercase"))

    assert "$bcrypt" not in text


async def test_logged_constraint_error_names_the_constraint(factory, kabul_manager):
    text = await format_logged_error(factory, update(User).values(username="Uppercase"))

    assert "ck_users_lowercase_username" in text
