import pytest
from sqlalchemy import select

from karwan.batches.models import BatchState
from karwan.notifications.models import Notification
from karwan.rules import Status
from karwan.shipments.models import EventKind, Shipment, StatusEvent

ARRIVED = (Status.ARRIVED, False)
MISSING = (Status.IN_TRANSIT, True)


@pytest.fixture
async def batch(factory, kabul_manager, herat):
    return await factory.create_batch(kabul_manager.user, herat, state=BatchState.DISPATCHED)


@pytest.fixture
async def members(factory, kabul_manager, herat, batch):
    return await factory.create_shipments(
        kabul_manager.user, herat, 3, status=Status.IN_TRANSIT, batch_id=batch.id
    )


@pytest.fixture
def receive_shipments(herat_manager, batch):
    async def post_receive(shipments):
        ids = None if shipments is None else [str(shipment.id) for shipment in shipments]
        response = await herat_manager.post(
            f"/batches/{batch.id}/receive", json={"shipmentIds": ids}
        )
        return response.json()

    return post_receive


async def load_states(factory):
    statement = select(Shipment.status, Shipment.is_missing).order_by(Shipment.code)
    return (await factory.execute(statement)).all()


async def test_receiving_sets_the_batch_to_received(members, receive_shipments):
    result = await receive_shipments(None)

    assert result["batch"]["state"] == "received"


async def test_receiving_defaults_to_all_members(factory, members, receive_shipments):
    await receive_shipments(None)

    assert await load_states(factory) == [ARRIVED] * 3


async def test_unlisted_shipment_stays_in_transit_and_is_flagged(
    factory, members, receive_shipments
):
    await receive_shipments(members[:2])

    assert await load_states(factory) == [ARRIVED, ARRIVED, MISSING]


async def test_missing_shipments_notify_the_origin_once(
    factory, kabul_manager, members, receive_shipments
):
    await receive_shipments(members[:1])
    await receive_shipments(members[1:2])

    notification = (await factory.execute(select(Notification))).scalar_one()
    assert notification.user_id == kabul_manager.user.id
    assert (notification.kind, notification.params["count"]) == ("shipments_missing", 2)


async def test_missing_shipment_gets_an_event(factory, members, receive_shipments):
    await receive_shipments(members[:2])

    statement = select(StatusEvent.shipment_id).where(StatusEvent.kind == EventKind.MISSING)
    assert (await factory.execute(statement)).scalar_one() == members[2].id


async def test_missing_shipment_can_be_received_later(factory, members, receive_shipments):
    await receive_shipments(members[:2])

    await receive_shipments(members[2:])

    assert await load_states(factory) == [ARRIVED] * 3


async def test_second_receive_keeps_the_first_received_time(members, receive_shipments):
    first = await receive_shipments(members[:2])

    second = await receive_shipments(None)

    assert second["batch"]["receivedAt"] == first["batch"]["receivedAt"]


async def test_delivered_member_is_unchanged(factory, batch, create_shipment, receive_shipments):
    await create_shipment(status=Status.DELIVERED, batch_id=batch.id)

    await receive_shipments(None)

    assert await load_states(factory) == [(Status.DELIVERED, False)]


async def test_shipment_outside_the_batch_is_skipped(create_shipment, receive_shipments):
    shipment = await create_shipment(status=Status.IN_TRANSIT)

    result = await receive_shipments([shipment])

    expected = {"id": str(shipment.id), "code": shipment.code, "reason": "not_in_batch"}
    assert result["skipped"] == [expected]


async def test_origin_cannot_receive(kabul_manager, batch):
    response = await kabul_manager.post(f"/batches/{batch.id}/receive", json={})

    assert response.json()["code"] == "destination_only"


async def test_open_batch_cannot_be_received(factory, kabul_manager, herat_manager, herat):
    batch = await factory.create_batch(kabul_manager.user, herat)

    response = await herat_manager.post(f"/batches/{batch.id}/receive", json={})

    assert response.json()["code"] == "batch_not_dispatched"
