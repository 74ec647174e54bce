from uuid import uuid4

import pytest

from karwan.rules import Role
from tests.helpers import (
    collect_payment,
    get_entries,
    get_error,
    get_items,
    get_json,
    post_handover,
    post_void,
)


@pytest.fixture
async def payments(herat_driver, unpaid_shipment):
    return [
        await collect_payment(herat_driver, unpaid_shipment, 500),
        await collect_payment(herat_driver, unpaid_shipment, 200, kind="shipping"),
    ]


async def test_handover_records_the_difference(herat_manager, payments):
    handover = (await post_handover(herat_manager, payments, 650)).json()

    assert (handover["expected"], handover["counted"], handover["difference"]) == (700, 650, -50)


async def test_handover_writes_no_wallet_entry(herat_manager, payments):
    (await post_handover(herat_manager, payments, 650)).raise_for_status()

    assert await get_entries(herat_manager) == [("collection", 200), ("collection", 500)]


async def test_handover_syncs_to_its_branch(herat_manager, payments):
    cursor = (await get_json(herat_manager, "/sync"))["cursor"]

    handover = (await post_handover(herat_manager, payments[:1], 500)).json()

    assert (await get_json(herat_manager, "/sync", {"cursor": cursor}))["handovers"] == [handover]


async def test_only_listed_payments_sync_with_the_handover_id(herat_manager, payments):
    cursor = (await get_json(herat_manager, "/sync"))["cursor"]

    handover = (await post_handover(herat_manager, payments[:1], 500)).json()

    [shipment] = (await get_json(herat_manager, "/sync", {"cursor": cursor}))["shipments"]
    assert [payment["handoverId"] for payment in shipment["payments"]] == [handover["id"], None]


async def test_payment_is_handed_over_once(herat_manager, payments):
    await post_handover(herat_manager, payments[:1], 500)

    response = await post_handover(herat_manager, payments, 700)

    assert get_error(response) == (422, "payment_already_handed_over")


async def test_voided_payment_is_excluded_from_the_expected_amount(herat_manager, payments):
    await post_void(herat_manager, payments[1])

    handover = (await post_handover(herat_manager, payments, 700)).json()

    assert (handover["expected"], handover["paymentCount"]) == (500, 1)


async def test_counter_cash_cannot_be_handed_over(herat_manager, unpaid_shipment):
    payment = await collect_payment(herat_manager, unpaid_shipment, 500)

    response = await post_handover(herat_manager, [payment], 500)

    assert list(response.json()["fields"]) == ["paymentIds"]


async def test_cash_of_another_driver_is_refused(factory, herat, herat_manager, payments):
    other_driver = await factory.create_user(Role.DRIVER, herat)

    response = await post_handover(herat_manager, payments, 700, driverId=str(other_driver.id))

    assert list(response.json()["fields"]) == ["paymentIds"]


async def test_other_branch_cannot_record_the_handover(kabul_manager, payments):
    response = await post_handover(kabul_manager, payments, 700)

    assert list(response.json()["fields"]) == ["paymentIds"]


async def test_history_is_filtered_by_driver(herat_manager, payments):
    handover = (await post_handover(herat_manager, payments, 700)).json()
    driver_filter = {"driverId": handover["driverId"]}

    assert await get_items(herat_manager, "/handovers", driver_filter) == [handover]
    assert await get_items(herat_manager, "/handovers", {"driverId": str(uuid4())}) == []
