import asyncio
import json
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from karwan.dates import get_now
from karwan.payments.models import PaymentState
from karwan.rules import EDITABLE_STATUSES, Status
from tests.factories import build_shipment_body
from tests.helpers import get_error


async def book(client, destination, **overrides):
    return await client.post("/shipments", json=build_shipment_body(destination, **overrides))


async def edit(client, shipment, destination, **overrides):
    body = build_shipment_body(destination, **{"version": shipment.version, **overrides})
    return await client.put(f"/shipments/{shipment.id}", json=body)


async def test_booking_creates_a_pending_shipment_with_its_first_event(kabul_manager, herat):
    shipment = (await book(kabul_manager, herat)).json()

    assert (shipment["code"], shipment["status"]) == ("KBL-000001", "pending")
    assert [(event["from"], event["to"], event["byUserName"]) for event in shipment["events"]] == [
        (None, "pending", kabul_manager.user.name)
    ]


async def test_codes_count_per_origin_branch(kabul_manager, herat_manager, herat):
    clients = [kabul_manager] * 3 + [herat_manager]

    responses = await asyncio.gather(*(book(client, herat) for client in clients))

    codes = sorted(response.json()["code"] for response in responses)
    assert codes == ["HEA-000001", "KBL-000001", "KBL-000002", "KBL-000003"]


async def test_phone_in_persian_digits_is_stored_in_e164(kabul_manager, herat):
    response = await book(kabul_manager, herat, receiverPhone="۰۷۰ ۱۲۳ ۴۵۶۷")

    assert response.json()["receiverPhone"] == "+93701234567"


@pytest.mark.parametrize(
    ("field", "value", "code", "limit"),
    [
        ("senderName", "  ", "required", None),
        ("senderName", "a" * 121, "too_long", 120),
        ("senderName", "a\0b", "invalid", None),
        ("senderName", "\ud800", "invalid", None),
        ("notes", "a" * 1001, "too_long", 1000),
        ("receiverPhone", "0801234567", "invalid_phone", None),
        ("pieces", 0, "too_small", 1),
        ("pieces", 1000, "too_large", 999),
        ("weightKg", 0, "too_small", 0),
        ("weightKg", 50_001, "too_large", 50_000),
        ("weightKg", float("nan"), "invalid", None),
        ("itemValue", 1.5, "invalid", None),
        ("itemValue", 100_000_001, "too_large", 100_000_000),
        ("destBranchId", str(uuid4()), "invalid", None),
        ("tempCode", "KBL-000001", "invalid", None),
        ("at", "2027-01-10T10:00:00", "invalid", None),
    ],
    ids=lambda value: ascii(value)[:20] if len(str(value)) != 36 else "unknown id",
)
async def test_invalid_field_is_named_with_its_limit(
    kabul_manager, herat, field, value, code, limit
):
    response = await kabul_manager.post(
        "/shipments",
        content=json.dumps(build_shipment_body(herat, **{field: value})),
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["fields"] == {field: {"code": code, "limit": limit}}


@pytest.mark.parametrize(("age_days", "expected_age_days"), [(3, 3), (40, 14), (-2, 0)])
async def test_action_time_is_clamped_to_the_last_14_days(
    kabul_manager, herat, age_days, expected_age_days
):
    at = get_now() - timedelta(days=age_days)

    shipment = (await book(kabul_manager, herat, at=at.isoformat())).json()

    age = get_now() - datetime.fromisoformat(shipment["createdAt"])
    assert age.days == expected_age_days


@pytest.mark.parametrize("field", ["id", "tempCode", "trackingToken"])
async def test_reused_identifier_is_refused(kabul_manager, herat, field):
    first = (await book(kabul_manager, herat, tempCode="TMP-7K2M9XQ4AB")).json()

    response = await book(kabul_manager, herat, **{field: first[field]})

    assert get_error(response) == (422, "duplicate_id")


@pytest.mark.parametrize("status", EDITABLE_STATUSES)
async def test_edit_saves_the_fields_and_logs_an_event(
    kabul_manager, herat, create_shipment, status
):
    shipment = await create_shipment(status=status)

    edited = (await edit(kabul_manager, shipment, herat, weightKg=9)).json()

    assert (edited["weightKg"], edited["version"]) == (9, 2)
    assert edited["events"][-1]["kind"] == "edit"


@pytest.mark.parametrize("status", [status for status in Status if status not in EDITABLE_STATUSES])
async def test_edit_is_refused_after_waiting(kabul_manager, herat, create_shipment, status):
    response = await edit(kabul_manager, await create_shipment(status=status), herat)

    assert get_error(response) == (422, "not_editable")


async def test_destination_cannot_edit(herat_manager, herat, create_shipment):
    assert get_error(await edit(herat_manager, await create_shipment(), herat)) == (
        422,
        "origin_only",
    )


async def test_stale_edit_is_a_conflict(kabul_manager, herat, create_shipment):
    response = await edit(kabul_manager, await create_shipment(version=2), herat, version=1)

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize("change", [{"itemValue": 5}, {"shippingCharge": 5}, {"payer": "receiver"}])
async def test_payment_locks_the_charges(factory, kabul_manager, herat, create_shipment, change):
    shipment = await create_shipment()
    await factory.create_payment(kabul_manager.user, shipment, 200, kind="shipping")

    assert get_error(await edit(kabul_manager, shipment, herat, **change)) == (
        422,
        "charges_locked",
    )


async def test_payment_leaves_other_fields_editable(factory, kabul_manager, herat, create_shipment):
    shipment = await create_shipment()
    await factory.create_payment(kabul_manager.user, shipment, 200, kind="shipping")

    assert (await edit(kabul_manager, shipment, herat, pieces=7)).json()["pieces"] == 7


async def test_voided_payment_unlocks_the_charges(factory, kabul_manager, herat, create_shipment):
    shipment = await create_shipment()
    voided = {"state": PaymentState.VOIDED, "void_reason": "Typo"}
    await factory.create_payment(kabul_manager.user, shipment, 200, **voided)

    assert (await edit(kabul_manager, shipment, herat, itemValue=5)).json()["itemValue"] == 5


async def test_payment_at_the_destination_locks_the_destination(
    factory, kabul_manager, herat_manager, mazar, create_shipment
):
    shipment = await create_shipment()
    await factory.create_payment(herat_manager.user, shipment, 200, kind="shipping")

    assert get_error(await edit(kabul_manager, shipment, mazar)) == (422, "charges_locked")


async def test_payment_at_the_origin_allows_a_redirect(
    factory, kabul_manager, mazar, create_shipment
):
    shipment = await create_shipment()
    await factory.create_payment(kabul_manager.user, shipment, 200, kind="shipping")

    assert (await edit(kabul_manager, shipment, mazar)).json()["destBranchId"] == str(mazar.id)


async def test_redirect_leaves_the_open_batch(
    factory, kabul_manager, herat, mazar, create_shipment
):
    batch = await factory.create_batch(kabul_manager.user, herat)
    shipment = await create_shipment(status=Status.WAITING, batch_id=batch.id)

    assert (await edit(kabul_manager, shipment, mazar)).json()["batchId"] is None


async def test_edited_name_is_searchable(kabul_manager, herat, create_shipment):
    await edit(kabul_manager, await create_shipment(), herat, receiverName="Zarmina")

    page = (await kabul_manager.get("/shipments?search=zarmina")).json()

    assert [shipment["receiverName"] for shipment in page["items"]] == ["Zarmina"]
