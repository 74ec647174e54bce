"""Behavior common to all routes: settings, availability, body limit, compression, CORS."""

import asyncio

import pytest
from pydantic import ValidationError
from sqlalchemy import text

from karwan.body_limit import MAX_JSON_BYTES
from karwan.main import create_app
from karwan.settings import Settings
from tests.database import fail_commits
from tests.factories import ApiClient, build_shipment_body, open_app
from tests.helpers import get_error
from tests.network import HOST, reserve_port

JSON_HEADERS = {"Content-Type": "application/json"}
TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
        AND backend_type = 'client backend'
""")


@pytest.mark.parametrize("secret_key", [None, "short", "a" * 64])
def test_startup_refuses_a_missing_or_weak_secret(monkeypatch, secret_key):
    monkeypatch.delenv("SECRET_KEY", raising=False)
    if secret_key:
        monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql://localhost/karwan")


async def test_health_reports_an_unreachable_database(settings):
    with reserve_port() as refusing_socket:
        database_url = f"postgresql://{HOST}:{refusing_socket.getsockname()[1]}/karwan"
        client = ApiClient(create_app(settings.model_copy(update={"database_url": database_url})))

        assert get_error(await client.get("/health")) == (503, "service_unavailable")


async def test_worker_recovers_after_losing_its_connections(factory, engine, settings):
    async with open_app(settings) as worker:
        client = ApiClient(worker)
        await client.get("/health")
        await factory.execute(TERMINATE_OTHER_CONNECTIONS)
        await engine.dispose()

        status_codes = [(await client.get("/health")).status_code for _ in range(2)]

    assert status_codes == [503, 200]


async def test_failed_commit_is_not_acknowledged(kabul_manager, herat):
    with fail_commits():
        response = await kabul_manager.post("/shipments", json=build_shipment_body(herat))

    assert get_error(response) == (503, "service_unavailable")
    assert (await kabul_manager.get("/shipments")).json()["items"] == []


async def test_write_rolls_back_on_a_connection_that_served_a_read(kabul_manager, herat, settings):
    body = build_shipment_body(herat)
    await kabul_manager.post("/shipments", json=body)
    for _ in range(settings.database_pool_size):
        await kabul_manager.get("/shipments")

    # The duplicate id is refused after the request has taken a shipment number.
    await kabul_manager.post("/shipments", json=body)

    response = await kabul_manager.post("/shipments", json=build_shipment_body(herat))
    assert response.json()["code"] == "KBL-000002"


async def test_request_that_waits_too_long_for_admission_is_refused(settings, monkeypatch):
    monkeypatch.setattr("karwan.database.POOL_TIMEOUT_SECONDS", 0.01)
    worker = create_app(settings)
    worker.state.admission = asyncio.Semaphore(0)

    assert get_error(await ApiClient(worker).get("/health")) == (503, "service_unavailable")


async def test_oversized_body_is_refused_with_the_limit(anonymous):
    response = await anonymous.post("/auth/login", json={"identifier": "a" * MAX_JSON_BYTES})

    assert get_error(response) == (413, "payload_too_large")
    assert response.json()["fields"] == {"body": {"code": "too_large", "limit": MAX_JSON_BYTES}}


async def test_chunked_body_is_refused_at_the_limit(anonymous):
    async def generate_endless_body():
        while True:
            yield b" " * 65536

    response = await anonymous.post("/auth/login", content=generate_endless_body())

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"\xff\xfe\xfd"])
async def test_malformed_body_is_a_validation_error(anonymous, content):
    response = await anonymous.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_unknown_path_has_the_error_shape(anonymous):
    assert get_error(await anonymous.get("/unknown")) == (404, "not_found")


async def test_responses_are_compressed(kabul_manager, create_shipment):
    await create_shipment()

    assert (await kabul_manager.get("/sync")).headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://preview.karwan.test", True), ("https://other.test", False)]
)
async def test_cors_allows_only_configured_origins(anonymous, origin, is_allowed):
    response = await anonymous.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
