import asyncio
import json
from datetime import datetime, timedelta

import pytest

from karwan.dates import get_now
from tests.factories import build_shipment_body
from tests.helpers import get_error, post_shipment

UNKNOWN_ID = "6f1c0c5e-7b0a-4a52-9d55-3a1f0e9b7c11"


async def test_booking_creates_a_pending_shipment_with_a_code(kabul_manager, herat):
    shipment = (await post_shipment(kabul_manager, herat)).json()

    assert (shipment["code"], shipment["status"]) == ("KBL-000001", "pending")


async def test_booking_writes_the_first_event(kabul_manager, herat):
    [event] = (await post_shipment(kabul_manager, herat)).json()["events"]

    assert (event["from"], event["to"]) == (None, "pending")
    assert event["byUserName"] == kabul_manager.user.name


async def test_codes_count_per_origin_branch(kabul_manager, herat_manager, herat):
    clients = [kabul_manager] * 3 + [herat_manager]

    responses = await asyncio.gather(*(post_shipment(client, herat) for client in clients))

    codes = sorted(response.json()["code"] for response in responses)
    assert codes == ["HEA-000001", "KBL-000001", "KBL-000002", "KBL-000003"]


async def test_phone_in_persian_digits_is_stored_in_e164(kabul_manager, herat):
    response = await post_shipment(kabul_manager, herat, receiverPhone="۰۷۰ ۱۲۳ ۴۵۶۷")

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
        ("destBranchId", UNKNOWN_ID, "invalid", None),
        ("tempCode", "KBL-000001", "invalid", None),
        ("at", "2027-01-10T10:00:00", "invalid", None),
    ],
    ids=lambda value: ascii(value)[:20],
)
async def test_invalid_field_has_its_error_code_and_limit(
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

    shipment = (await post_shipment(kabul_manager, herat, at=at.isoformat())).json()

    age = get_now() - datetime.fromisoformat(shipment["createdAt"])
    assert age.days == expected_age_days


@pytest.mark.parametrize("field", ["id", "tempCode", "trackingToken"])
async def test_reused_identifier_is_refused(kabul_manager, herat, field):
    first = (await post_shipment(kabul_manager, herat, tempCode="TMP-7K2M9XQ4AB")).json()

    response = await post_shipment(kabul_manager, herat, **{field: first[field]})

    assert get_error(response) == (422, "duplicate_id")
