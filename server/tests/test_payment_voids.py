import pytest

from karwan.rules import Status
from karwan.shipments.models import Payer
from tests.helpers import (
    collect_payment,
    get_entries,
    get_error,
    get_items,
    post_payment,
    post_void,
)


async def test_void_writes_one_negative_adjustment(herat_manager, unpaid_shipment):
    await post_void(herat_manager, await collect_payment(herat_manager, unpaid_shipment, 300))

    assert await get_entries(herat_manager) == [("adjustment", -300), ("collection", 300)]


async def test_voided_payment_stays_listed_with_its_reason(herat_manager, unpaid_shipment):
    await post_void(
        herat_manager, await collect_payment(herat_manager, unpaid_shipment, 300), "Typo"
    )

    [payment] = await get_items(herat_manager, "/payments")

    assert (payment["state"], payment["voidReason"]) == ("voided", "Typo")


async def test_voided_amount_is_due_again(herat_manager, unpaid_shipment):
    await post_void(herat_manager, await collect_payment(herat_manager, unpaid_shipment, 500))

    assert (await post_payment(herat_manager, unpaid_shipment, 500)).status_code == 201


async def test_only_the_collecting_branch_voids(herat_manager, kabul_manager, unpaid_shipment):
    payment = await collect_payment(herat_manager, unpaid_shipment, 300)

    assert get_error(await post_void(kabul_manager, payment)) == (404, "not_found")


@pytest.mark.parametrize(
    ("kind", "payer", "expected_code"),
    [
        ("item", Payer.SENDER, "payment_not_voidable"),
        ("shipping", Payer.RECEIVER, "payment_not_voidable"),
        ("shipping", Payer.SENDER, None),
    ],
)
async def test_delivery_locks_only_the_receivers_payments(
    herat_manager, create_shipment, kind, payer, expected_code
):
    delivered = await create_shipment(status=Status.DELIVERED, item_value=200, payer=payer)
    payment = await collect_payment(herat_manager, delivered, 200, kind=kind)

    assert (await post_void(herat_manager, payment)).json().get("code") == expected_code


@pytest.mark.parametrize("status", [Status.CANCELLED, Status.RETURNED])
async def test_payment_of_a_cancelled_or_returned_shipment_can_be_voided(
    factory, kabul_manager, create_shipment, status
):
    shipment = await create_shipment(status=status, item_value=500)
    payment = await factory.create_payment(kabul_manager.user, shipment, 500)

    assert (await post_void(kabul_manager, {"id": payment.id})).json()["state"] == "voided"
