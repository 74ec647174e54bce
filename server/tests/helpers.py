"""Requests that several test files send, and readers of their results."""

import csv
from io import StringIO
from uuid import uuid4

from sqlalchemy import select

from karwan.dates import get_today
from karwan.notifications.models import Notification
from tests.factories import NEW_PASSWORD, PASSWORD, build_shipment_body


def get_error(response) -> tuple[int, str]:
    return response.status_code, response.json().get("code")


def list_ids(records) -> list[str]:
    """The ids of JSON records or of models, as strings."""
    return [record["id"] if isinstance(record, dict) else str(record.id) for record in records]


async def post_sign_in(client, identifier, password=PASSWORD):
    return await client.post("/auth/login", json={"identifier": identifier, "password": password})


async def post_password_change(
    client, current_password=PASSWORD, new_password=NEW_PASSWORD, key="key"
):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body, headers={"Idempotency-Key": key})


async def put_employee(client, user, **overrides):
    body = {"name": user.name, "phone": user.phone, "active": True}
    return await client.put(f"/employees/{user.id}", json=body | overrides)


async def post_shipment(client, destination, **overrides):
    return await client.post("/shipments", json=build_shipment_body(destination, **overrides))


async def put_shipment(client, shipment, destination, **overrides):
    body = build_shipment_body(destination, **{"version": shipment.version, **overrides})
    return await client.put(f"/shipments/{shipment.id}", json=body)


async def post_shipment_action(client, shipment, action, **body):
    return await client.post(f"/shipments/{shipment.id}/{action}", json=body)


async def set_status(client, shipment, to, **fields):
    body = {"to": to, "version": shipment.version, **fields}
    return await post_shipment_action(client, shipment, "status", **body)


async def set_statuses(client, shipments, to, **fields):
    items = [{"id": str(shipment.id), "version": shipment.version} for shipment in shipments]
    return await client.post("/shipments/bulk-status", json={"items": items, "to": to, **fields})


async def list_notifications(factory, user) -> list[Notification]:
    result = await factory.execute(select(Notification).where(Notification.user_id == user.id))
    return list(result.scalars())


def build_payment_body(shipment, amount, **overrides):
    values = {"id": str(uuid4()), "shipmentId": str(shipment.id), "amount": amount}
    return {**values, "kind": "item", "method": "cash", **overrides}


async def post_payment(client, shipment, amount, **overrides):
    return await client.post("/payments", json=build_payment_body(shipment, amount, **overrides))


async def collect_payment(client, shipment, amount, **overrides):
    response = await post_payment(client, shipment, amount, **overrides)
    return response.raise_for_status().json()


async def post_void(client, payment, reason="Entered twice"):
    return await client.post(f"/payments/{payment['id']}/void", json={"reason": reason})


async def post_payout(client, amount):
    return await client.post(
        "/payouts", json={"id": str(uuid4()), "amount": amount, "note": "Rent"}
    )


async def post_payout_state(client, payout, state, **fields):
    return await client.post(f"/payouts/{payout['id']}/state", json={"to": state, **fields})


async def post_handover(client, payments, counted, **overrides):
    body = {
        "id": str(uuid4()),
        "driverId": payments[0]["collectedBy"],
        "paymentIds": [payment["id"] for payment in payments],
        "counted": counted,
    }
    return await client.post("/handovers", json=body | overrides)


def build_expense_body(**overrides):
    values = {"category": "fuel", "amount": 250, "date": get_today().isoformat()}
    return {"id": str(uuid4()), **values, **overrides}


async def post_expense(client, **overrides):
    return await client.post("/expenses", json=build_expense_body(**overrides))


async def get_json(client, path, params=None):
    return (await client.get(path, params=params)).raise_for_status().json()


async def get_items(client, path, params=None):
    return (await get_json(client, path, params))["items"]


async def find_shipment_ids(client, **params):
    return list_ids((await client.get("/shipments", params=params)).json()["items"])


async def pull_page(client, previous_page=None):
    cursor = previous_page["cursor"] if previous_page else ""
    return (await client.get("/sync", params={"cursor": cursor})).json()


async def pull_all_pages(client, previous_page=None):
    pages = [await pull_page(client, previous_page)]
    while pages[-1]["hasMore"]:
        pages.append(await pull_page(client, pages[-1]))
    return pages


def list_synced_shipments(pages):
    return [shipment for page in pages for shipment in page["shipments"]]


async def get_balance(client):
    return (await get_json(client, "/wallet"))["balance"]


async def get_entries(client):
    """The ledger as (reason, amount), newest first."""
    entries = await get_items(client, "/wallet/entries", {"limit": 200})
    return [(entry["reason"], entry["amount"]) for entry in entries]


async def get_csv(client, name, params=None):
    response = await client.get(f"/reports/{name}.csv", params=params)
    return StringIO(response.raise_for_status().content.decode("utf-8-sig"), newline="")


async def get_payment_rows(client, params=None):
    return list(csv.DictReader(await get_csv(client, "payments", params)))


async def get_summary(client, params=None):
    """The summary's second column by its first."""
    return {row[0]: row[1] for row in csv.reader(await get_csv(client, "summary", params)) if row}
