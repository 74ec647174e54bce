import pytest

from karwan.rules import LIMITS, Role, Status
from tests.helpers import (
    collect_payment,
    get_balance,
    get_entries,
    get_error,
    get_items,
    get_json,
    post_payment,
    post_void,
    set_status,
)


async def test_payment_credits_the_collecting_branch(herat_manager, kabul_manager, unpaid_shipment):
    await collect_payment(herat_manager, unpaid_shipment, 300)
    await collect_payment(kabul_manager, unpaid_shipment, 200, kind="shipping")

    assert await get_entries(herat_manager) == [("collection", 300)]
    assert await get_entries(kabul_manager) == [("collection", 200)]


async def test_ledger_entry_describes_its_payment(herat_manager, unpaid_shipment):
    payment = await collect_payment(herat_manager, unpaid_shipment, 300)

    [entry] = await get_items(herat_manager, "/wallet/entries")

    assert (entry["refId"], entry["shipmentCode"]) == (payment["id"], unpaid_shipment.code)
    assert (entry["paymentKind"], entry["paymentMethod"]) == ("item", "cash")


async def test_item_payment_alone_does_not_allow_delivery(herat_manager, unpaid_shipment):
    await collect_payment(herat_manager, unpaid_shipment, 500)

    response = await set_status(herat_manager, unpaid_shipment, "delivered")

    assert get_error(response) == (422, "payment_due")


async def test_item_and_shipping_payments_allow_delivery(herat_manager, unpaid_shipment):
    await collect_payment(herat_manager, unpaid_shipment, 500)
    await collect_payment(herat_manager, unpaid_shipment, 200, kind="shipping")

    response = await set_status(herat_manager, unpaid_shipment, "delivered")

    assert response.json()["status"] == "delivered"


async def test_payment_syncs_to_the_other_branch(herat_manager, kabul_manager, unpaid_shipment):
    cursor = (await get_json(kabul_manager, "/sync"))["cursor"]

    payment = await collect_payment(herat_manager, unpaid_shipment, 300)

    [synced] = (await get_json(kabul_manager, "/sync", {"cursor": cursor}))["shipments"]
    assert synced["payments"] == [payment]


async def test_refusal_names_the_amount_still_due(herat_manager, unpaid_shipment):
    await collect_payment(herat_manager, unpaid_shipment, 300)

    response = await post_payment(herat_manager, unpaid_shipment, 201)

    assert get_error(response) == (422, "payment_exceeds_due")
    assert response.json()["fields"] == {"amount": {"code": "too_large", "limit": 200}}


async def test_refused_payment_is_not_stored(herat_manager, unpaid_shipment):
    await post_payment(herat_manager, unpaid_shipment, 201, kind="shipping")

    assert await get_items(herat_manager, "/payments") == []


@pytest.mark.parametrize("amount", [0, -5, 1.5, "100", True, LIMITS.amount + 1])
async def test_amount_must_be_a_positive_integer(herat_manager, unpaid_shipment, amount):
    response = await post_payment(herat_manager, unpaid_shipment, amount)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("reference", [None, "", "123", "  12  "])
async def test_online_payment_requires_a_reference(herat_manager, unpaid_shipment, reference):
    response = await post_payment(
        herat_manager, unpaid_shipment, 100, method="online", reference=reference
    )

    assert get_error(response) == (422, "reference_required")


@pytest.mark.parametrize("status", [Status.CANCELLED, Status.RETURNED])
async def test_cancelled_or_returned_shipment_refuses_a_payment(
    kabul_manager, create_shipment, status
):
    response = await post_payment(
        kabul_manager, await create_shipment(status=status), 200, kind="shipping"
    )

    assert get_error(response) == (422, "shipment_closed")


async def test_sender_can_pay_after_delivery(kabul_manager, create_shipment):
    delivered = await create_shipment(status=Status.DELIVERED)

    response = await post_payment(kabul_manager, delivered, 200, kind="shipping")

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("at", "expected"),
    [
        ("2026-03-17T08:00:00Z", "2026-03-17T08:00:00Z"),
        ("2025-01-01T00:00:00Z", "2026-03-06T08:00:00Z"),
        ("2030-01-01T00:00:00Z", "2026-03-20T08:00:00Z"),
    ],
)
async def test_queued_payment_is_accepted_at_a_clamped_time(
    herat_manager, unpaid_shipment, set_time, at, expected
):
    set_time("2026-03-20T08:00:00Z")

    assert (await collect_payment(herat_manager, unpaid_shipment, 100, at=at))["at"] == expected


async def test_repeated_id_returns_the_stored_payment(herat_manager, unpaid_shipment):
    payment = await collect_payment(herat_manager, unpaid_shipment, 500)

    assert await collect_payment(herat_manager, unpaid_shipment, 500, id=payment["id"]) == payment
    assert await get_balance(herat_manager) == 500


async def test_id_of_another_payment_is_refused(herat_manager, unpaid_shipment):
    payment = await collect_payment(herat_manager, unpaid_shipment, 100)

    response = await post_payment(herat_manager, unpaid_shipment, 200, id=payment["id"])

    assert get_error(response) == (422, "duplicate_id")


async def test_third_branch_cannot_collect(mazar_manager, unpaid_shipment):
    assert get_error(await post_payment(mazar_manager, unpaid_shipment, 100)) == (404, "not_found")


async def test_driver_cannot_collect_for_another_driver(factory, herat, unpaid_shipment):
    other_driver = await factory.create_client(Role.DRIVER, herat)

    assert get_error(await post_payment(other_driver, unpaid_shipment, 100)) == (404, "not_found")


@pytest.mark.parametrize(("method", "expected"), [("cash", True), ("online", False)])
async def test_only_a_cash_payment_is_driver_cash(herat_driver, unpaid_shipment, method, expected):
    payment = await collect_payment(
        herat_driver, unpaid_shipment, 100, method=method, reference="TX-1"
    )

    assert payment["isDriverCash"] is expected


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, [30, 20, 10]),
        ({"kind": "shipping"}, [20]),
        ({"method": "online"}, [30]),
        ({"to": "2026-03-19"}, [10]),
    ],
)
async def test_list_is_filtered_by_kind_method_and_date(
    herat_manager, kabul_manager, unpaid_shipment, set_time, params, expected
):
    set_time("2026-03-20T08:00:00Z")
    await collect_payment(herat_manager, unpaid_shipment, 10, at="2026-03-19T08:00:00Z")
    await collect_payment(
        herat_manager, unpaid_shipment, 20, kind="shipping", at="2026-03-20T07:00:00Z"
    )
    await collect_payment(herat_manager, unpaid_shipment, 30, method="online", reference="TX-1")
    await collect_payment(kabul_manager, unpaid_shipment, 40)

    payments = await get_items(herat_manager, "/payments", params)

    assert [payment["amount"] for payment in payments] == expected


async def test_subtotals_sum_the_payments_of_the_branch_by_state(
    herat_manager, kabul_manager, unpaid_shipment
):
    await post_void(herat_manager, await collect_payment(herat_manager, unpaid_shipment, 50))
    await collect_payment(herat_manager, unpaid_shipment, 100)
    await collect_payment(herat_manager, unpaid_shipment, 200)
    await collect_payment(kabul_manager, unpaid_shipment, 25)

    assert await get_items(herat_manager, "/payments/subtotals") == [
        {"kind": "item", "method": "cash", "state": "recorded", "amount": 300},
        {"kind": "item", "method": "cash", "state": "voided", "amount": 50},
    ]
