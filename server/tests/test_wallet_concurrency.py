import asyncio
from collections import Counter
from uuid import uuid4

from tests.helpers import (
    build_payment_body,
    collect_payment,
    get_balance,
    get_entries,
    get_items,
    get_json,
    post_handover,
    post_payment,
    post_payout,
    post_payout_state,
    post_void,
)

REQUEST_COUNT = 12


async def send_in_parallel(send_request):
    return await asyncio.gather(*(send_request() for _ in range(REQUEST_COUNT)))


def count_errors(responses):
    return Counter(response.json()["code"] for response in responses if response.is_error)


async def test_payment_sent_twice_by_the_outbox_has_one_effect(herat_manager, unpaid_shipment):
    body = build_payment_body(unpaid_shipment, 300)

    def send_payment():
        return herat_manager.post("/payments", json=body, headers={"Idempotency-Key": "c1"})

    responses = [*await send_in_parallel(send_payment), await send_payment()]

    assert {(response.status_code, response.text) for response in responses} == {
        (201, responses[0].text)
    }
    assert await get_entries(herat_manager) == [("collection", 300)]


async def test_two_devices_cannot_both_collect_the_full_amount(
    herat_manager, herat_driver, unpaid_shipment
):
    responses = await asyncio.gather(
        post_payment(herat_manager, unpaid_shipment, 500),
        post_payment(herat_driver, unpaid_shipment, 500),
    )

    assert count_errors(responses) == {"payment_exceeds_due": 1}
    assert await get_balance(herat_manager) == 500


async def test_parallel_payments_never_exceed_what_is_due(herat_manager, unpaid_shipment):
    responses = await send_in_parallel(lambda: post_payment(herat_manager, unpaid_shipment, 150))

    assert count_errors(responses) == {"payment_exceeds_due": REQUEST_COUNT - 3}
    assert await get_balance(herat_manager) == 450


async def test_parallel_voids_write_one_adjustment(herat_manager, unpaid_shipment):
    payment = await collect_payment(herat_manager, unpaid_shipment, 500)

    responses = await send_in_parallel(lambda: post_void(herat_manager, payment))

    assert count_errors(responses) == {"payment_already_voided": REQUEST_COUNT - 1}
    assert await get_balance(herat_manager) == 0


async def test_parallel_payouts_never_exceed_the_balance(herat_manager, unpaid_shipment):
    await collect_payment(herat_manager, unpaid_shipment, 500)

    responses = await send_in_parallel(lambda: post_payout(herat_manager, 200))

    assert count_errors(responses) == {"insufficient_balance": REQUEST_COUNT - 2}
    assert await get_json(herat_manager, "/wallet") == {"balance": 500, "available": 100}


async def test_repeated_payout_request_has_one_effect(herat_manager, unpaid_shipment):
    await collect_payment(herat_manager, unpaid_shipment, 500)
    body, headers = {"id": str(uuid4()), "amount": 200}, {"Idempotency-Key": "p1"}

    responses = await send_in_parallel(
        lambda: herat_manager.post("/payouts", json=body, headers=headers)
    )

    assert count_errors(responses) == {}
    assert len(await get_items(herat_manager, "/payouts")) == 1


async def test_parallel_approvals_of_one_payout_debit_once(herat_manager, admin, unpaid_shipment):
    await collect_payment(herat_manager, unpaid_shipment, 500)
    payout = (await post_payout(herat_manager, 200)).json()

    responses = await send_in_parallel(lambda: post_payout_state(admin, payout, "approved"))

    assert count_errors(responses) == {"invalid_payout_state": REQUEST_COUNT - 1}
    assert await get_balance(herat_manager) == 300


async def test_parallel_approvals_never_overdraw_the_wallet(herat_manager, admin, unpaid_shipment):
    await collect_payment(herat_manager, unpaid_shipment, 100)
    payment = await collect_payment(herat_manager, unpaid_shipment, 400)
    payouts = [(await post_payout(herat_manager, 100)).json() for _ in range(5)]
    await post_void(herat_manager, payment)

    responses = await asyncio.gather(
        *(post_payout_state(admin, payout, "approved") for payout in payouts)
    )

    assert count_errors(responses) == {"insufficient_balance": 4}
    assert await get_balance(herat_manager) == 0


async def test_parallel_handovers_record_a_payment_once(
    herat_manager, herat_driver, unpaid_shipment
):
    payment = await collect_payment(herat_driver, unpaid_shipment, 500)

    responses = await send_in_parallel(lambda: post_handover(herat_manager, [payment], 500))

    assert count_errors(responses) == {"payment_already_handed_over": REQUEST_COUNT - 1}
