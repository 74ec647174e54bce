import asyncio
from itertools import product

import pytest

from karwan.rules import Role, Status
from karwan.shipments.models import Payer
from tests.helpers import get_error, list_notifications, set_status

# Written out from the specification, independently of karwan.rules.
ORIGIN_PAIRS = [
    ("pending", "waiting"),
    ("pending", "cancelled"),
    ("waiting", "in_transit"),
    ("waiting", "cancelled"),
]
DESTINATION_PAIRS = [
    ("in_transit", "arrived"),
    ("arrived", "assigned"),
    ("arrived", "returned"),
    ("assigned", "arrived"),
    ("assigned", "out_for_delivery"),
    ("out_for_delivery", "delivered"),
    ("out_for_delivery", "returned"),
]
ALLOWED_PAIRS = ORIGIN_PAIRS + DESTINATION_PAIRS
REFUSED_PAIRS = [pair for pair in product(Status, Status) if pair not in ALLOWED_PAIRS]


@pytest.fixture
def change_local_status(factory, kabul, kabul_manager):
    """The manager is on both sides of a local shipment, and sends every optional field."""

    async def change_status(current, to):
        user = kabul_manager.user
        shipment = await factory.create_shipment(user, kabul, status=Status(current))
        return await set_status(kabul_manager, shipment, to, note="Reason", assigneeId=str(user.id))

    return change_status


@pytest.mark.parametrize(("current", "to"), ALLOWED_PAIRS)
async def test_allowed_transition_is_applied(change_local_status, current, to):
    shipment = (await change_local_status(current, to)).json()

    event = shipment["events"][-1]
    assert (shipment["status"], event["from"], event["to"]) == (to, current, to)


@pytest.mark.parametrize(("current", "to"), REFUSED_PAIRS)
async def test_any_other_transition_is_refused(change_local_status, current, to):
    assert get_error(await change_local_status(current, to)) == (422, "invalid_transition")


@pytest.mark.parametrize(("current", "to"), ORIGIN_PAIRS)
async def test_origin_transition_is_refused_for_the_destination(
    herat_manager, create_shipment, current, to
):
    response = await set_status(herat_manager, await create_shipment(status=current), to)

    assert get_error(response) == (422, "origin_only")


@pytest.mark.parametrize(("current", "to"), DESTINATION_PAIRS)
async def test_destination_transition_is_refused_for_the_origin(
    kabul_manager, create_shipment, current, to
):
    response = await set_status(kabul_manager, await create_shipment(status=current), to)

    assert get_error(response) == (422, "destination_only")


async def test_stale_version_returns_the_current_shipment(kabul_manager, create_shipment):
    shipment = await create_shipment()
    current = (await set_status(kabul_manager, shipment, "waiting")).json()

    response = await set_status(kabul_manager, shipment, "cancelled", note="Late")

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["current"] == current


async def test_second_of_two_concurrent_changes_is_a_conflict(
    kabul_manager, kabul_supervisor, create_shipment
):
    shipment = await create_shipment()

    responses = await asyncio.gather(
        set_status(kabul_manager, shipment, "waiting"),
        set_status(kabul_supervisor, shipment, "cancelled", note="Duplicate"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("note", [None, "", "  "])
async def test_cancel_requires_a_note(kabul_manager, create_shipment, note):
    response = await set_status(kabul_manager, await create_shipment(), "cancelled", note=note)

    assert get_error(response) == (422, "note_required")


async def test_cancel_note_appears_in_the_timeline(kabul_manager, create_shipment):
    response = await set_status(
        kabul_manager, await create_shipment(), "cancelled", note="Duplicate"
    )

    assert response.json()["cancelNote"] == response.json()["events"][-1]["note"] == "Duplicate"


@pytest.mark.parametrize("to", ["cancelled", "in_transit"])
async def test_status_change_removes_the_shipment_from_its_open_batch(
    factory, kabul_manager, herat, create_shipment, to
):
    batch = await factory.create_batch(kabul_manager.user, herat)
    shipment = await create_shipment(status=Status.WAITING, batch_id=batch.id)

    assert (await set_status(kabul_manager, shipment, to, note="Note")).json()["batchId"] is None


async def test_arrival_clears_the_missing_flag(herat_manager, create_shipment):
    shipment = await create_shipment(status=Status.IN_TRANSIT, is_missing=True)

    assert (await set_status(herat_manager, shipment, "arrived")).json()["isMissing"] is False


async def test_delivery_is_refused_after_a_partial_payment(factory, herat_manager, unpaid_shipment):
    await factory.create_payment(herat_manager.user, unpaid_shipment, 500)

    response = await set_status(herat_manager, unpaid_shipment, "delivered")

    assert get_error(response) == (422, "payment_due")


async def test_delivery_is_allowed_after_full_payment(factory, herat_manager, unpaid_shipment):
    await factory.create_payment(herat_manager.user, unpaid_shipment, 500)
    await factory.create_payment(herat_manager.user, unpaid_shipment, 200, kind="shipping")

    response = await set_status(herat_manager, unpaid_shipment, "delivered")

    assert response.json()["status"] == "delivered"


async def test_unpaid_sender_shipping_does_not_block_delivery(herat_manager, create_shipment):
    shipment = await create_shipment(status=Status.OUT_FOR_DELIVERY, payer=Payer.SENDER)

    assert (await set_status(herat_manager, shipment, "delivered")).status_code == 200


async def test_dispatch_notifies_the_destination(
    factory, kabul_manager, herat_manager, create_shipment
):
    shipment = await create_shipment(status=Status.WAITING)

    await set_status(kabul_manager, shipment, "in_transit")

    [notification] = await list_notifications(factory, herat_manager.user)
    assert notification.kind == "shipments_dispatched"
    assert notification.params["code"] == shipment.code
    assert notification.target == {"type": "shipment", "id": str(shipment.id)}


@pytest.mark.parametrize("to", ["delivered", "returned"])
async def test_delivery_or_return_notifies_the_origin(
    factory, kabul_manager, herat_manager, create_shipment, to
):
    shipment = await create_shipment(status=Status.OUT_FOR_DELIVERY)

    await set_status(herat_manager, shipment, to, note="Note")

    [notification] = await list_notifications(factory, kabul_manager.user)
    assert notification.kind == f"shipments_{to}"


async def test_actor_is_never_notified(factory, kabul, kabul_manager):
    supervisor = await factory.create_user(Role.SUPERVISOR, kabul)
    local_shipment = await factory.create_shipment(supervisor, kabul, status=Status.WAITING)

    await set_status(kabul_manager, local_shipment, "in_transit")

    assert len(await list_notifications(factory, supervisor)) == 1
    assert await list_notifications(factory, kabul_manager.user) == []
