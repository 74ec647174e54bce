import asyncio

from tests.factories import build_shipment_body
from tests.helpers import get_error

KEY = {"Idempotency-Key": "c1"}


async def count_shipments(client):
    return len((await client.get("/shipments")).json()["items"])


async def test_concurrent_duplicates_write_once_and_get_one_response(kabul_manager, herat):
    body = build_shipment_body(herat)

    responses = await asyncio.gather(
        *(kabul_manager.post("/shipments", json=body, headers=KEY) for _ in range(10))
    )

    assert {(response.status_code, response.text) for response in responses} == {
        (201, responses[0].text)
    }
    assert await count_shipments(kabul_manager) == 1


async def test_replay_precedes_the_version_check(kabul_manager, create_shipment):
    url = f"/shipments/{(await create_shipment()).id}/status"
    first = await kabul_manager.post(url, json={"to": "waiting", "version": 1}, headers=KEY)
    await kabul_manager.post(url, json={"to": "in_transit", "version": 2})

    replay = await kabul_manager.post(url, json={"to": "waiting", "version": 1}, headers=KEY)

    assert (replay.status_code, replay.json()) == (200, first.json())


async def test_same_key_with_another_body_is_refused(kabul_manager, herat):
    await kabul_manager.post("/shipments", json=build_shipment_body(herat), headers=KEY)

    response = await kabul_manager.post("/shipments", json=build_shipment_body(herat), headers=KEY)

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_same_key_on_another_record_is_refused(kabul_manager, create_shipment):
    first, second = await create_shipment(), await create_shipment()
    await kabul_manager.post(f"/shipments/{first.id}/notes", json={"note": "A"}, headers=KEY)

    response = await kabul_manager.post(
        f"/shipments/{second.id}/notes", json={"note": "A"}, headers=KEY
    )

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_refused_request_leaves_its_key_free(kabul_manager, herat):
    await kabul_manager.post("/shipments", json=build_shipment_body(herat, pieces=0), headers=KEY)

    response = await kabul_manager.post("/shipments", json=build_shipment_body(herat), headers=KEY)

    assert response.status_code == 201


async def test_keys_belong_to_one_user(kabul_manager, kabul_supervisor, herat):
    for client in (kabul_manager, kabul_supervisor):
        await client.post("/shipments", json=build_shipment_body(herat), headers=KEY)

    assert await count_shipments(kabul_manager) == 2
