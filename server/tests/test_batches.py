"""A batch at its origin, from creation to dispatch."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from karwan.batches.models import BatchState
from karwan.notifications.models import Notification
from karwan.rules import LIMITS, Status
from karwan.shipments.models import Shipment
from karwan.sync.models import Change, Entity
from tests.helpers import list_ids


@pytest.fixture
async def batch(factory, kabul_manager, herat):
    return await factory.create_batch(kabul_manager.user, herat)


@pytest.fixture
async def member(create_shipment, batch):
    return await create_shipment(status=Status.WAITING, batch_id=batch.id)


async def post_batch(client, destination, **overrides):
    body = {"id": str(uuid4()), "destBranchId": str(destination.id), **overrides}
    return await client.post("/batches", json=body)


async def post_batch_action(client, batch, action, *shipments):
    body = {"shipmentIds": [str(shipment.id) for shipment in shipments]}
    return await client.post(f"/batches/{batch.id}/{action}", json=body)


def list_skip_reasons(response):
    return [shipment["reason"] for shipment in response.json()["skipped"]]


async def test_codes_count_per_origin(kabul_manager, herat_manager, kabul, herat):
    responses = [
        await post_batch(kabul_manager, herat),
        await post_batch(herat_manager, kabul),
        await post_batch(kabul_manager, herat),
    ]

    codes = [response.json()["code"] for response in responses]
    assert codes == ["KBL-B0001", "HEA-B0001", "KBL-B0002"]


async def test_existing_id_is_refused(kabul_manager, herat, batch):
    response = await post_batch(kabul_manager, herat, id=str(batch.id))

    assert response.json()["code"] == "duplicate_id"


async def test_unknown_destination_names_the_field(kabul_manager, herat):
    response = await post_batch(kabul_manager, herat, destBranchId=str(uuid4()))

    assert list(response.json()["fields"]) == ["destBranchId"]


@pytest.mark.parametrize(("direction", "expected_count"), [("outgoing", 0), ("incoming", 1)])
async def test_list_filters_by_direction(herat_manager, batch, direction, expected_count):
    response = await herat_manager.get("/batches", params={"direction": direction})

    assert len(response.json()["items"]) == expected_count


async def test_list_item_equals_the_batch(factory, kabul_manager, herat, batch, create_shipment):
    other_batch = await factory.create_batch(kabul_manager.user, herat)
    for batch_id in (batch.id, batch.id, other_batch.id):
        await create_shipment(status=Status.WAITING, batch_id=batch_id)

    items = (await kabul_manager.get("/batches")).json()["items"]

    assert items == [
        (await kabul_manager.get(f"/batches/{record.id}")).json() for record in (other_batch, batch)
    ]


async def test_list_continues_after_its_cursor(factory, kabul, kabul_manager, herat_manager, batch):
    incoming_batch = await factory.create_batch(herat_manager.user, kabul)
    local_batch = await factory.create_batch(kabul_manager.user, kabul)

    first_page = (await kabul_manager.get("/batches", params={"limit": 2})).json()
    cursor = first_page["nextCursor"]
    last_page = (await kabul_manager.get("/batches", params={"cursor": cursor})).json()

    assert list_ids(first_page["items"]) == list_ids([local_batch, incoming_batch])
    assert (list_ids(last_page["items"]), last_page["nextCursor"]) == (list_ids([batch]), None)


async def test_list_omits_other_branches(mazar_manager, batch):
    assert (await mazar_manager.get("/batches")).json()["items"] == []


async def test_update_sets_the_vehicle_and_its_driver(kabul_manager, batch):
    body = {"vehiclePlate": " KBL 4521 ", "driverPhone": "۰۷۰۱۲۳۴۵۶۷"}

    updated = (await kabul_manager.put(f"/batches/{batch.id}", json=body)).json()

    assert (updated["vehiclePlate"], updated["driverPhone"]) == ("KBL 4521", "+93701234567")


async def test_adding_a_pending_shipment_sets_it_to_waiting(
    factory, kabul_manager, batch, create_shipment
):
    shipment = await create_shipment()

    await post_batch_action(kabul_manager, batch, "add", shipment)

    result = await factory.execute(select(Shipment.status, Shipment.batch_id, Shipment.version))
    assert result.one() == (Status.WAITING, batch.id, 2)


async def test_adding_a_waiting_shipment_keeps_its_version(kabul_manager, batch, create_shipment):
    shipment = await create_shipment(status=Status.WAITING)

    response = await post_batch_action(kabul_manager, batch, "add", shipment)

    expected = [{"id": str(shipment.id), "previousVersion": 1, "version": 1}]
    assert response.json()["changed"] == expected


async def test_repeated_id_is_added_once(kabul_manager, batch, create_shipment):
    shipment = await create_shipment(status=Status.WAITING)

    response = await post_batch_action(kabul_manager, batch, "add", shipment, shipment)

    expected = [{"id": str(shipment.id), "previousVersion": 1, "version": 1}]
    assert response.json()["changed"] == expected


async def test_adding_a_member_again_is_ignored(kabul_manager, batch, member):
    result = (await post_batch_action(kabul_manager, batch, "add", member)).json()

    assert (result["changed"], result["skipped"]) == ([], [])


async def test_each_refused_shipment_has_a_reason(
    factory, kabul_manager, herat_manager, kabul, herat, mazar, batch, create_shipment
):
    other_batch = await factory.create_batch(kabul_manager.user, herat)
    shipments = {
        "wrong_destination": await factory.create_shipment(kabul_manager.user, mazar),
        "origin_only": await factory.create_shipment(herat_manager.user, kabul),
        "not_found": await factory.create_shipment(herat_manager.user, mazar),
        "invalid_transition": await create_shipment(status=Status.CANCELLED),
        "in_other_batch": await create_shipment(status=Status.WAITING, batch_id=other_batch.id),
    }

    response = await post_batch_action(kabul_manager, batch, "add", *shipments.values())

    assert list_skip_reasons(response) == list(shipments)


async def test_concurrent_additions_put_a_shipment_in_one_batch(
    factory, kabul_manager, herat, create_shipment
):
    shipment = await create_shipment()
    batches = [await factory.create_batch(kabul_manager.user, herat) for _ in range(4)]

    responses = await asyncio.gather(
        *(post_batch_action(kabul_manager, batch, "add", shipment) for batch in batches)
    )

    assert sorted(map(list_skip_reasons, responses)) == [[]] + [["in_other_batch"]] * 3


async def test_batch_size_is_not_bound_by_the_bulk_limit(factory, kabul_manager, herat, batch):
    shipments = await factory.create_shipments(kabul_manager.user, herat, LIMITS.bulk_size + 1)

    response = await post_batch_action(kabul_manager, batch, "add", *shipments)

    assert len(response.json()["batch"]["shipmentIds"]) == len(shipments)


async def test_removed_shipment_stays_waiting(factory, kabul_manager, batch, member):
    await post_batch_action(kabul_manager, batch, "remove", member)

    result = await factory.execute(select(Shipment.status, Shipment.batch_id))
    assert result.one() == (Status.WAITING, None)


async def test_removing_a_non_member_is_skipped(kabul_manager, batch, create_shipment):
    response = await post_batch_action(kabul_manager, batch, "remove", await create_shipment())

    assert list_skip_reasons(response) == ["not_in_batch"]


async def test_deleted_batch_is_not_found(kabul_manager, batch, member):
    await kabul_manager.delete(f"/batches/{batch.id}")

    assert (await kabul_manager.get(f"/batches/{batch.id}")).status_code == 404


async def test_deleting_a_batch_detaches_its_shipments(factory, kabul_manager, batch, member):
    await kabul_manager.delete(f"/batches/{batch.id}")

    assert (await factory.execute(select(Shipment.batch_id))).scalar_one() is None


async def test_dispatched_batch_cannot_be_deleted(factory, kabul_manager, herat):
    batch = await factory.create_batch(kabul_manager.user, herat, state=BatchState.DISPATCHED)

    assert (await kabul_manager.delete(f"/batches/{batch.id}")).json()["code"] == "batch_not_open"


async def test_dispatch_sets_the_batch_to_dispatched(kabul_manager, batch, member):
    response = await post_batch_action(kabul_manager, batch, "dispatch")

    assert response.json()["batch"]["state"] == "dispatched"


async def test_dispatch_sets_members_in_transit(factory, kabul_manager, batch, member):
    await post_batch_action(kabul_manager, batch, "dispatch")

    result = await factory.execute(select(Shipment.status, Shipment.batch_id))
    assert result.one() == (Status.IN_TRANSIT, batch.id)


async def test_dispatch_notifies_the_destination(
    factory, kabul_manager, kabul_supervisor, herat_manager, batch, member
):
    await post_batch_action(kabul_manager, batch, "dispatch")

    result = await factory.execute(select(Notification.user_id, Notification.kind))
    assert result.all() == [(herat_manager.user.id, "batch_dispatched")]


async def test_dispatch_syncs_the_batch_to_both_branches(
    factory, kabul_manager, kabul, herat, batch, member
):
    await post_batch_action(kabul_manager, batch, "dispatch")

    result = await factory.execute(select(Change.feed_id).where(Change.entity == Entity.BATCH))
    assert set(result.scalars()) == {kabul.id, herat.id}


async def test_empty_batch_cannot_be_dispatched(kabul_manager, batch):
    response = await post_batch_action(kabul_manager, batch, "dispatch")

    assert response.json()["code"] == "batch_empty"


@pytest.mark.parametrize("action", ["add", "remove", "dispatch"])
async def test_dispatched_batch_refuses_origin_actions(kabul_manager, batch, member, action):
    await post_batch_action(kabul_manager, batch, "dispatch")

    response = await post_batch_action(kabul_manager, batch, action, member)

    assert response.json()["code"] == "batch_not_open"


@pytest.mark.parametrize("action", ["add", "remove", "dispatch"])
async def test_destination_cannot_take_origin_actions(herat_manager, batch, member, action):
    response = await post_batch_action(herat_manager, batch, action, member)

    assert response.json()["code"] == "origin_only"
