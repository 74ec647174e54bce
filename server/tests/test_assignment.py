import asyncio

from karwan.rules import Role, Status
from tests.helpers import get_error, post_shipment_action, put_employee, set_status


async def post_reassign(client, shipment, driver):
    body = {"version": shipment.version, "assigneeId": str(driver.id)}
    return await post_shipment_action(client, shipment, "reassign", **body)


async def test_assignment_requires_an_assignee(herat_manager, arrived_shipment):
    response = await set_status(herat_manager, arrived_shipment, "assigned")

    assert get_error(response) == (422, "assignee_required")


async def test_inactive_driver_cannot_be_assigned(factory, herat, herat_manager, arrived_shipment):
    driver = await factory.create_user(Role.DRIVER, herat, active=False)

    response = await set_status(
        herat_manager, arrived_shipment, "assigned", assigneeId=str(driver.id)
    )

    assert get_error(response) == (422, "invalid_assignee")


async def test_foreign_driver_cannot_be_assigned(factory, kabul, herat_manager, arrived_shipment):
    driver = await factory.create_user(Role.DRIVER, kabul)

    response = await set_status(
        herat_manager, arrived_shipment, "assigned", assigneeId=str(driver.id)
    )

    assert get_error(response) == (422, "invalid_assignee")


async def test_unassign_clears_the_assignee(herat_manager, assigned_shipment):
    shipment = (await set_status(herat_manager, assigned_shipment, "arrived")).json()

    assert (shipment["assigneeId"], shipment["assignedAt"]) == (None, None)


async def test_reassign_replaces_the_assignee(factory, herat, herat_manager, assigned_shipment):
    driver = await factory.create_user(Role.DRIVER, herat)

    response = await post_reassign(herat_manager, assigned_shipment, driver)

    assert response.json()["assigneeName"] == driver.name


async def test_reassign_writes_an_event_for_each_driver(
    factory, herat, herat_manager, herat_driver, assigned_shipment
):
    driver = await factory.create_user(Role.DRIVER, herat)

    events = (await post_reassign(herat_manager, assigned_shipment, driver)).json()["events"]

    assert [(event["from"], event["to"], event["assigneeName"]) for event in events] == [
        ("assigned", "arrived", herat_driver.user.name),
        ("arrived", "assigned", driver.name),
    ]


async def test_reassign_requires_an_assigned_shipment(herat_manager, herat_driver, create_shipment):
    shipment = await create_shipment(status=Status.IN_TRANSIT)

    response = await post_reassign(herat_manager, shipment, herat_driver.user)

    assert get_error(response) == (422, "invalid_transition")


async def test_origin_cannot_reassign(kabul_manager, assigned_shipment):
    response = await post_reassign(kabul_manager, assigned_shipment, kabul_manager.user)

    assert get_error(response) == (422, "destination_only")


async def test_concurrent_assignment_and_deactivation_do_not_both_succeed(
    herat_manager, herat_driver, arrived_shipment
):
    driver = herat_driver.user

    responses = await asyncio.gather(
        set_status(herat_manager, arrived_shipment, "assigned", assigneeId=str(driver.id)),
        put_employee(herat_manager, driver, active=False),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
