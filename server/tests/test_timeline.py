"""Failed attempts, notes and return steps, which write an event and keep the status."""

import pytest

from karwan.rules import Status
from tests.helpers import (
    get_error,
    post_shipment_action,
    set_status,
)


async def post_failed_attempt(client, shipment):
    return await post_shipment_action(client, shipment, "failed-attempts", note="Away")


async def post_return_state(client, shipment, to):
    return await post_shipment_action(client, shipment, "return-state", to=to)


async def test_failed_attempt_keeps_the_status_and_version(herat_driver, assigned_shipment):
    shipment = (await post_failed_attempt(herat_driver, assigned_shipment)).json()

    assert (shipment["status"], shipment["version"]) == ("assigned", 1)


async def test_failed_attempt_writes_an_event_with_its_note(herat_driver, assigned_shipment):
    [event] = (await post_failed_attempt(herat_driver, assigned_shipment)).json()["events"]

    assert (event["kind"], event["note"]) == ("failed_attempt", "Away")


async def test_origin_cannot_record_a_failed_attempt(kabul_manager, assigned_shipment):
    response = await post_failed_attempt(kabul_manager, assigned_shipment)

    assert get_error(response) == (422, "destination_only")


async def test_failed_attempt_requires_an_assignment(herat_manager, arrived_shipment):
    response = await post_failed_attempt(herat_manager, arrived_shipment)

    assert get_error(response) == (422, "invalid_transition")


async def test_either_branch_adds_a_note_to_a_final_shipment(
    kabul_manager, herat_manager, create_shipment
):
    shipment = await create_shipment(status=Status.DELIVERED)

    await post_shipment_action(kabul_manager, shipment, "notes", note="First")
    response = await post_shipment_action(herat_manager, shipment, "notes", note="Second")

    assert [event["note"] for event in response.json()["events"]] == ["First", "Second"]


@pytest.fixture
async def closed_return(kabul_manager, herat_manager, arrived_shipment):
    """The shipment after every step of its return, each taken by the branch that may."""
    await set_status(herat_manager, arrived_shipment, "returned", note="Refused")
    await post_return_state(herat_manager, arrived_shipment, "in_transit_back")
    await post_return_state(kabul_manager, arrived_shipment, "received_back")
    return (await post_return_state(kabul_manager, arrived_shipment, "closed")).json()


async def test_return_record_is_closed_with_its_reason(closed_return):
    record = closed_return["returnRecord"]

    assert (record["state"], record["reason"]) == ("closed", "Refused")


async def test_return_steps_keep_the_returned_status(closed_return):
    assert closed_return["status"] == "returned"


async def test_return_step_writes_an_event(closed_return):
    assert closed_return["events"][-1]["returnState"] == "closed"


async def test_destination_cannot_receive_a_return(herat_manager, create_shipment):
    shipment = await create_shipment(status=Status.RETURNED)
    await post_return_state(herat_manager, shipment, "in_transit_back")

    response = await post_return_state(herat_manager, shipment, "received_back")

    assert get_error(response) == (422, "origin_only")


async def test_origin_cannot_dispatch_a_return(kabul_manager, create_shipment):
    shipment = await create_shipment(status=Status.RETURNED)

    response = await post_return_state(kabul_manager, shipment, "in_transit_back")

    assert get_error(response) == (422, "destination_only")


@pytest.mark.parametrize(
    ("status", "to"), [(Status.RETURNED, "closed"), (Status.DELIVERED, "received_back")]
)
async def test_return_step_out_of_order_is_refused(kabul_manager, create_shipment, status, to):
    response = await post_return_state(kabul_manager, await create_shipment(status=status), to)

    assert get_error(response) == (422, "invalid_return_state")
