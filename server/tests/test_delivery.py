"""Assignment, counter pickup, the driver's access, notes and returns."""

import pytest

from karwan.rules import Role, Status
from tests.helpers import get_error, list_ids, list_notifications, set_status


async def post_action(client, shipment, action, **body):
    return await client.post(f"/shipments/{shipment.id}/{action}", json=body)


@pytest.fixture
async def arrived(create_shipment):
    return await create_shipment(status=Status.ARRIVED)


@pytest.fixture
async def assigned(create_shipment, herat_driver):
    return await create_shipment(status=Status.ASSIGNED, assignee_id=herat_driver.user.id)


async def test_assignment_requires_an_assignee(herat_manager, arrived):
    assert get_error(await set_status(herat_manager, arrived, "assigned")) == (
        422,
        "assignee_required",
    )


async def test_inactive_driver_cannot_be_assigned(factory, herat, herat_manager, arrived):
    driver = await factory.create_user(Role.DRIVER, herat, active=False)

    response = await set_status(herat_manager, arrived, "assigned", assigneeId=str(driver.id))

    assert get_error(response) == (422, "invalid_assignee")


async def test_foreign_driver_cannot_be_assigned(factory, kabul, herat_manager, arrived):
    driver = await factory.create_user(Role.DRIVER, kabul)

    response = await set_status(herat_manager, arrived, "assigned", assigneeId=str(driver.id))

    assert get_error(response) == (422, "invalid_assignee")


async def test_unassign_clears_the_assignee(herat_manager, assigned):
    shipment = (await set_status(herat_manager, assigned, "arrived")).json()

    assert (shipment["assigneeId"], shipment["assignedAt"]) == (None, None)


async def test_reassign_logs_both_drivers(factory, herat, herat_manager, herat_driver, assigned):
    driver = await factory.create_user(Role.DRIVER, herat)

    response = await post_action(
        herat_manager, assigned, "reassign", version=1, assigneeId=str(driver.id)
    )

    shipment = response.json()
    assert shipment["assigneeName"] == driver.name
    assert [
        (event["from"], event["to"], event["assigneeName"]) for event in shipment["events"]
    ] == [
        ("assigned", "arrived", herat_driver.user.name),
        ("arrived", "assigned", driver.name),
    ]


async def test_reassign_requires_an_assigned_shipment(herat_manager, herat_driver, create_shipment):
    shipment = await create_shipment(status=Status.IN_TRANSIT)

    response = await post_action(
        herat_manager, shipment, "reassign", version=1, assigneeId=str(herat_driver.user.id)
    )

    assert get_error(response) == (422, "invalid_transition")


async def test_pickup_delivers_without_a_driver(herat_manager, arrived):
    response = await post_action(herat_manager, arrived, "pickup", version=1, recipientName="Omid")

    shipment = response.json()
    assert (shipment["recipientName"], shipment["assigneeId"]) == ("Omid", None)
    assert [(event["kind"], event["from"], event["to"]) for event in shipment["events"]] == [
        ("pickup", "arrived", "assigned"),
        ("pickup", "assigned", "out_for_delivery"),
        ("pickup", "out_for_delivery", "delivered"),
    ]


async def test_pickup_applies_the_delivery_check(herat_manager, create_shipment):
    shipment = await create_shipment(status=Status.ARRIVED, item_value=500)

    response = await post_action(herat_manager, shipment, "pickup", version=1, recipientName="Omid")

    assert get_error(response) == (422, "payment_due")


async def test_driver_lists_only_their_open_assignments(herat_driver, create_shipment, assigned):
    await create_shipment(status=Status.ASSIGNED)
    await create_shipment(status=Status.DELIVERED, assignee_id=herat_driver.user.id)

    page = (await herat_driver.get("/driver/assignments")).json()

    assert list_ids(page["items"]) == list_ids([assigned])


async def test_driver_cannot_reach_another_drivers_shipment(herat_driver, create_shipment):
    shipment = await create_shipment(status=Status.ASSIGNED)

    assert (await herat_driver.get(f"/shipments/{shipment.id}")).status_code == 404
    assert (await set_status(herat_driver, shipment, "out_for_delivery")).status_code == 404


async def test_driver_cannot_unassign(herat_driver, assigned):
    assert get_error(await set_status(herat_driver, assigned, "arrived")) == (403, "forbidden")


async def test_drivers_change_notifies_their_branch(factory, herat_manager, herat_driver, assigned):
    await set_status(herat_driver, assigned, "out_for_delivery")

    [notification] = await list_notifications(factory, herat_manager.user)
    assert (notification.kind, notification.params["status"]) == (
        "driver_update",
        "out_for_delivery",
    )


async def test_failed_attempt_keeps_the_status_and_version(herat_driver, assigned):
    shipment = (await post_action(herat_driver, assigned, "failed-attempts", note="Away")).json()

    assert (shipment["status"], shipment["version"]) == ("assigned", 1)
    assert [(event["kind"], event["note"]) for event in shipment["events"]] == [
        ("failed_attempt", "Away")
    ]


async def test_failed_attempt_requires_an_assignment(herat_manager, arrived):
    response = await post_action(herat_manager, arrived, "failed-attempts", note="Away")

    assert get_error(response) == (422, "invalid_transition")


async def test_either_branch_adds_a_note_to_a_final_shipment(
    kabul_manager, herat_manager, create_shipment
):
    shipment = await create_shipment(status=Status.DELIVERED)

    await post_action(kabul_manager, shipment, "notes", note="First")
    response = await post_action(herat_manager, shipment, "notes", note="Second")

    assert [event["note"] for event in response.json()["events"]] == ["First", "Second"]


async def test_return_runs_from_requested_to_closed(kabul_manager, herat_manager, arrived):
    await set_status(herat_manager, arrived, "returned", note="Refused")
    await post_action(herat_manager, arrived, "return-state", to="in_transit_back")
    await post_action(kabul_manager, arrived, "return-state", to="received_back")

    shipment = (await post_action(kabul_manager, arrived, "return-state", to="closed")).json()

    record = shipment["returnRecord"]
    assert (shipment["status"], record["state"], record["reason"]) == (
        "returned",
        "closed",
        "Refused",
    )
    assert shipment["events"][-1]["returnState"] == "closed"


@pytest.mark.parametrize(
    ("status", "to", "expected_code"),
    [
        (Status.RETURNED, "in_transit_back", "destination_only"),
        (Status.RETURNED, "closed", "invalid_return_state"),
        (Status.DELIVERED, "received_back", "invalid_return_state"),
    ],
)
async def test_return_step_is_refused(kabul_manager, create_shipment, status, to, expected_code):
    shipment = await create_shipment(status=status)

    response = await post_action(kabul_manager, shipment, "return-state", to=to)

    assert get_error(response) == (422, expected_code)
