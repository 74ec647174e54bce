import asyncio

from karwan.rules import Status
from tests.helpers import get_error, list_ids, list_notifications, set_status, set_statuses


def list_skipped_shipments(response):
    return [(skipped["code"], skipped["reason"]) for skipped in response.json()["skipped"]]


async def test_only_shipments_that_allow_the_status_are_changed(
    herat_manager, herat_driver, create_shipment
):
    arrived = [await create_shipment(status=Status.ARRIVED) for _ in range(3)]
    pending = await create_shipment()

    response = await set_statuses(
        herat_manager, [*arrived, pending], "assigned", assigneeId=str(herat_driver.user.id)
    )

    assert response.json()["changed"] == [
        {"id": str(shipment.id), "previousVersion": 1, "version": 2} for shipment in arrived
    ]
    assert list_skipped_shipments(response) == [(pending.code, "invalid_transition")]


async def test_stale_version_is_skipped(kabul_manager, create_shipment):
    shipment = await create_shipment()
    await set_status(kabul_manager, shipment, "waiting")

    response = await set_statuses(kabul_manager, [shipment], "in_transit")

    assert list_skipped_shipments(response) == [(shipment.code, "version_conflict")]


async def test_foreign_shipment_is_skipped_without_its_code(mazar_manager, create_shipment):
    response = await set_statuses(mazar_manager, [await create_shipment()], "waiting")

    assert list_skipped_shipments(response) == [(None, "not_found")]


async def test_unpaid_delivery_is_skipped(herat_manager, create_shipment):
    paid = await create_shipment(status=Status.OUT_FOR_DELIVERY)
    unpaid = await create_shipment(status=Status.OUT_FOR_DELIVERY, item_value=500)

    response = await set_statuses(herat_manager, [paid, unpaid], "delivered")

    assert list_ids(response.json()["changed"]) == list_ids([paid])
    assert list_skipped_shipments(response) == [(unpaid.code, "payment_due")]


async def test_cancellation_requires_a_note(kabul_manager, create_shipment):
    response = await set_statuses(kabul_manager, [await create_shipment()], "cancelled")

    assert get_error(response) == (422, "note_required")


async def test_repeated_id_changes_once(kabul_manager, create_shipment):
    shipment = await create_shipment()

    response = await set_statuses(kabul_manager, [shipment, shipment], "waiting")

    assert list_ids(response.json()["changed"]) == list_ids([shipment])


async def test_500_shipments_cause_one_notification(factory, kabul_manager, herat, herat_manager):
    shipments = await factory.create_shipments(
        kabul_manager.user, herat, 500, status=Status.WAITING
    )

    await set_statuses(kabul_manager, shipments, "in_transit")

    [notification] = await list_notifications(factory, herat_manager.user)
    assert notification.params["count"] == 500


async def test_more_than_500_items_are_refused(kabul_manager, create_shipment):
    response = await set_statuses(kabul_manager, [await create_shipment()] * 501, "waiting")

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["fields"] == {"items": {"code": "too_long", "limit": 500}}


async def test_overlapping_changes_apply_once(factory, kabul_manager, kabul_supervisor, herat):
    shipments = await factory.create_shipments(kabul_manager.user, herat, 100)

    responses = await asyncio.gather(
        set_statuses(kabul_manager, shipments, "waiting"),
        set_statuses(kabul_supervisor, shipments[::-1], "waiting"),
    )

    assert sorted(len(response.json()["changed"]) for response in responses) == [0, 100]
