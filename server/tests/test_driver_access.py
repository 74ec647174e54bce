from karwan.rules import Status
from tests.helpers import get_error, list_ids, list_notifications, set_status


async def test_driver_lists_only_their_open_assignments(
    herat_driver, create_shipment, assigned_shipment
):
    await create_shipment(status=Status.ASSIGNED)
    await create_shipment(status=Status.DELIVERED, assignee_id=herat_driver.user.id)

    page = (await herat_driver.get("/driver/assignments")).json()

    assert list_ids(page["items"]) == list_ids([assigned_shipment])


async def test_driver_cannot_read_another_drivers_shipment(herat_driver, create_shipment):
    shipment = await create_shipment(status=Status.ASSIGNED)

    assert (await herat_driver.get(f"/shipments/{shipment.id}")).status_code == 404


async def test_driver_cannot_change_another_drivers_shipment(herat_driver, create_shipment):
    shipment = await create_shipment(status=Status.ASSIGNED)

    assert (await set_status(herat_driver, shipment, "out_for_delivery")).status_code == 404


async def test_driver_cannot_unassign(herat_driver, assigned_shipment):
    response = await set_status(herat_driver, assigned_shipment, "arrived")

    assert get_error(response) == (403, "forbidden")


async def test_drivers_change_notifies_their_branch(
    factory, herat_manager, herat_driver, assigned_shipment
):
    await set_status(herat_driver, assigned_shipment, "out_for_delivery")

    [notification] = await list_notifications(factory, herat_manager.user)
    assert notification.kind == "driver_update"
    assert notification.params["status"] == "out_for_delivery"
