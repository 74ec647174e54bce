from karwan.rules import Status
from tests.helpers import get_error, post_shipment_action


async def post_pickup(client, shipment):
    body = {"version": shipment.version, "recipientName": "Omid"}
    return await post_shipment_action(client, shipment, "pickup", **body)


async def test_pickup_stores_the_recipient_and_no_assignee(herat_manager, arrived_shipment):
    shipment = (await post_pickup(herat_manager, arrived_shipment)).json()

    assert (shipment["recipientName"], shipment["assigneeId"]) == ("Omid", None)


async def test_pickup_writes_every_status_up_to_delivered(herat_manager, arrived_shipment):
    events = (await post_pickup(herat_manager, arrived_shipment)).json()["events"]

    assert [(event["kind"], event["from"], event["to"]) for event in events] == [
        ("pickup", "arrived", "assigned"),
        ("pickup", "assigned", "out_for_delivery"),
        ("pickup", "out_for_delivery", "delivered"),
    ]


async def test_pickup_is_refused_while_an_amount_is_due(herat_manager, create_shipment):
    shipment = await create_shipment(status=Status.ARRIVED, item_value=500)

    assert get_error(await post_pickup(herat_manager, shipment)) == (422, "payment_due")


async def test_origin_cannot_record_a_pickup(kabul_manager, arrived_shipment):
    response = await post_pickup(kabul_manager, arrived_shipment)

    assert get_error(response) == (422, "destination_only")
