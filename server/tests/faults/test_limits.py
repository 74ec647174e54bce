"""Each limit is spelled out here, so that a change to karwan.rules does not pass unnoticed."""

from datetime import date, timedelta
from uuid import uuid4

import pytest

from karwan.rules import Role

pytestmark = pytest.mark.usefixtures("midday_clock")

MEGABYTE = 1024 * 1024
SHIPMENT_ROUTES = ("POST /shipments", "PUT /shipments/{shipment_id}")
EXPENSE_ROUTES = ("POST /expenses", "PUT /expenses/{expense_id}")
REPORT_PATHS = (
    "/dashboard",
    "/reports",
    "/reports/branches",
    "/reports/summary.csv",
    "/reports/payments.csv",
    "/employees/performance",
)

LENGTH_LIMITS = [
    *(
        (route, field, 120)
        for route in SHIPMENT_ROUTES
        for field in ("senderName", "senderCity", "receiverName", "receiverCity")
    ),
    *((route, field, 1000) for route in SHIPMENT_ROUTES for field in ("description", "notes")),
    *((route, "note", 1000) for route in EXPENSE_ROUTES),
    ("POST /shipments/{shipment_id}/pickup", "recipientName", 120),
    ("POST /shipments/{shipment_id}/status", "note", 1000),
    ("POST /shipments/bulk-status", "note", 1000),
    ("POST /shipments/{shipment_id}/notes", "note", 1000),
    ("POST /shipments/{shipment_id}/failed-attempts", "note", 1000),
    ("POST /batches", "vehiclePlate", 120),
    ("PUT /batches/{batch_id}", "vehiclePlate", 120),
    ("POST /employees", "name", 120),
    ("PUT /employees/{employee_id}", "name", 120),
    ("POST /payments", "reference", 64),
    ("POST /payments/{payment_id}/void", "reason", 1000),
    ("POST /payouts", "note", 1000),
    ("POST /payouts/{payout_id}/state", "note", 1000),
    ("POST /handovers", "note", 1000),
]
NUMBER_LIMITS = [
    *((route, "pieces", 999) for route in SHIPMENT_ROUTES),
    *((route, "weightKg", 50_000) for route in SHIPMENT_ROUTES),
    ("POST /shipments", "itemValue", 100_000_000),
    ("POST /shipments", "shippingCharge", 100_000_000),
    *((route, "amount", 100_000_000) for route in EXPENSE_ROUTES),
    ("POST /handovers", "counted", 100_000_000),
]
# A value at these limits is still refused, by the amount due, the balance or the locked charges.
BOUNDED_AMOUNT_LIMITS = [
    ("POST /payments", "amount", 100_000_000),
    ("POST /payouts", "amount", 100_000_000),
    ("PUT /shipments/{shipment_id}", "itemValue", 100_000_000),
    ("PUT /shipments/{shipment_id}", "shippingCharge", 100_000_000),
]


def get_refusal(response):
    return response.status_code, response.json()["fields"]


def build_bulk_items(item_count):
    return [{"id": str(uuid4()), "version": 1} for _ in range(item_count)]


def build_date_range(day_count):
    first_day = date(2024, 1, 1)
    return {"from": first_day, "to": first_day + timedelta(days=day_count - 1)}


@pytest.mark.parametrize(("route", "field", "limit"), LENGTH_LIMITS)
async def test_text_at_its_limit_is_accepted(send_fields, route, field, limit):
    assert (await send_fields(route, **{field: "ښ" * limit})).is_success


@pytest.mark.parametrize(("route", "field", "limit"), LENGTH_LIMITS)
async def test_text_beyond_its_limit_is_refused(send_fields, route, field, limit):
    response = await send_fields(route, **{field: "ښ" * (limit + 1)})

    assert get_refusal(response) == (422, {field: {"code": "too_long", "limit": limit}})


@pytest.mark.parametrize(("route", "field", "limit"), NUMBER_LIMITS)
async def test_number_at_its_limit_is_accepted(send_fields, route, field, limit):
    assert (await send_fields(route, **{field: limit})).is_success


@pytest.mark.parametrize(("route", "field", "limit"), NUMBER_LIMITS + BOUNDED_AMOUNT_LIMITS)
async def test_number_beyond_its_limit_is_refused(send_fields, route, field, limit):
    response = await send_fields(route, **{field: limit + 1})

    assert get_refusal(response) == (422, {field: {"code": "too_large", "limit": limit}})


async def test_bulk_change_of_500_is_accepted(send_fields):
    response = await send_fields("POST /shipments/bulk-status", items=build_bulk_items(500))

    assert response.is_success


async def test_bulk_change_of_501_is_refused(send_fields):
    response = await send_fields("POST /shipments/bulk-status", items=build_bulk_items(501))

    assert get_refusal(response) == (422, {"items": {"code": "too_long", "limit": 500}})


@pytest.mark.parametrize("path", REPORT_PATHS)
async def test_range_of_two_years_is_accepted(clients, path):
    assert (await clients[Role.ADMIN].get(path, params=build_date_range(731))).is_success


@pytest.mark.parametrize("path", REPORT_PATHS)
async def test_range_beyond_two_years_is_refused(clients, path):
    response = await clients[Role.ADMIN].get(path, params=build_date_range(732))

    assert get_refusal(response) == (422, {"to": {"code": "too_large", "limit": 731}})


async def test_json_body_beyond_its_limit_is_refused(send_fields):
    response = await send_fields("POST /shipments", notes="x" * MEGABYTE)

    assert get_refusal(response) == (413, {"body": {"code": "too_large", "limit": MEGABYTE}})


@pytest.mark.parametrize("excess_bytes", [1, MEGABYTE])
async def test_photo_beyond_its_limit_is_refused(factory, kabul_manager, excess_bytes):
    expense = await factory.create_expense(kabul_manager.user)
    files = {"file": bytes(5 * MEGABYTE + excess_bytes)}

    response = await kabul_manager.put(f"/expenses/{expense.id}/receipt", files=files)

    assert get_refusal(response) == (413, {"file": {"code": "too_large", "limit": 5 * MEGABYTE}})
