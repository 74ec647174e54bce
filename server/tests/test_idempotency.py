import asyncio
from uuid import uuid4

import pytest
from fastapi import UploadFile

from karwan.idempotency.service import IDEMPOTENT
from karwan.routing import create_router
from tests.factories import ApiClient, build_shipment_body, open_app
from tests.helpers import get_error

KEY_HEADERS = {"Idempotency-Key": "c1"}


@pytest.fixture
async def upload_client(settings, kabul_manager):
    """A client for an app with a multipart route whose every real response differs."""
    router = create_router("uploads")

    @router.post("/uploads", dependencies=[IDEMPOTENT])
    async def upload_file(file: UploadFile) -> dict[str, str]:
        return {"id": str(uuid4()), "content": (await file.read()).decode()}

    async with open_app(settings) as app:
        app.include_router(router)
        client = ApiClient(app)
        client.headers.update(KEY_HEADERS)
        client.headers["Authorization"] = kabul_manager.headers["Authorization"]
        yield client


async def count_shipments(client):
    return len((await client.get("/shipments")).json()["items"])


async def test_concurrent_duplicates_write_once_and_get_one_response(kabul_manager, herat):
    body = build_shipment_body(herat)

    responses = await asyncio.gather(
        *(kabul_manager.post("/shipments", json=body, headers=KEY_HEADERS) for _ in range(10))
    )

    assert {(response.status_code, response.text) for response in responses} == {
        (201, responses[0].text)
    }
    assert await count_shipments(kabul_manager) == 1


async def test_replay_precedes_the_version_check(kabul_manager, create_shipment):
    url = f"/shipments/{(await create_shipment()).id}/status"
    first = await kabul_manager.post(url, json={"to": "waiting", "version": 1}, headers=KEY_HEADERS)
    await kabul_manager.post(url, json={"to": "in_transit", "version": 2})

    replay = await kabul_manager.post(
        url, json={"to": "waiting", "version": 1}, headers=KEY_HEADERS
    )

    assert (replay.status_code, replay.json()) == (200, first.json())


async def test_same_key_with_another_body_is_refused(kabul_manager, herat):
    await kabul_manager.post("/shipments", json=build_shipment_body(herat), headers=KEY_HEADERS)

    response = await kabul_manager.post(
        "/shipments", json=build_shipment_body(herat), headers=KEY_HEADERS
    )

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_same_key_on_another_record_is_refused(kabul_manager, create_shipment):
    first, second = await create_shipment(), await create_shipment()
    await kabul_manager.post(
        f"/shipments/{first.id}/notes", json={"note": "A"}, headers=KEY_HEADERS
    )

    response = await kabul_manager.post(
        f"/shipments/{second.id}/notes", json={"note": "A"}, headers=KEY_HEADERS
    )

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_key_of_a_refused_request_can_be_reused(kabul_manager, herat):
    await kabul_manager.post(
        "/shipments", json=build_shipment_body(herat, pieces=0), headers=KEY_HEADERS
    )

    response = await kabul_manager.post(
        "/shipments", json=build_shipment_body(herat), headers=KEY_HEADERS
    )

    assert response.status_code == 201


async def test_keys_are_scoped_to_their_user(kabul_manager, kabul_supervisor, herat):
    for client in (kabul_manager, kabul_supervisor):
        await client.post("/shipments", json=build_shipment_body(herat), headers=KEY_HEADERS)

    assert await count_shipments(kabul_manager) == 2


async def test_upload_replays_despite_a_new_multipart_boundary(upload_client):
    first = await upload_client.post("/uploads", files={"file": b"photo"})

    replay = await upload_client.post("/uploads", files={"file": b"photo"})

    assert replay.json() == {"id": first.json()["id"], "content": "photo"}


async def test_same_key_with_another_file_is_refused(upload_client):
    await upload_client.post("/uploads", files={"file": b"photo"})

    response = await upload_client.post("/uploads", files={"file": b"another photo"})

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_urlencoded_body_on_an_upload_route_is_a_validation_error(upload_client):
    response = await upload_client.post("/uploads", data={"file": "text"})

    assert get_error(response) == (422, "validation_failed")
