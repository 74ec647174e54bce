"""Records and field values with which each operation succeeds."""

from typing import Any
from uuid import uuid4

from karwan.auth.service import start_session
from karwan.batches.models import BatchState
from karwan.branches.models import Branch
from karwan.database import open_transaction
from karwan.dates import get_now, get_today
from karwan.rules import ASSIGNED_STATUSES, Role, Status
from tests.factories import PASSWORD, ApiClient, Factory, build_image, build_shipment_body

# The shipment of any other operation is out for delivery, so the driver reaches it too.
SHIPMENT_STATUSES = {
    "PUT /shipments/{shipment_id}": Status.PENDING,
    "POST /shipments/{shipment_id}/reassign": Status.ASSIGNED,
    "POST /shipments/{shipment_id}/pickup": Status.ARRIVED,
    "POST /shipments/{shipment_id}/return-state": Status.RETURNED,
    "POST /batches/{batch_id}/add": Status.WAITING,
    "POST /batches/{batch_id}/remove": Status.WAITING,
    "POST /batches/{batch_id}/dispatch": Status.WAITING,
    "POST /batches/{batch_id}/receive": Status.IN_TRANSIT,
}
TARGET_STATES = {
    "POST /shipments/{shipment_id}/status": "delivered",
    "POST /shipments/bulk-status": "delivered",
    "POST /shipments/{shipment_id}/return-state": "in_transit_back",
    "POST /payouts/{payout_id}/state": "approved",
}


async def create_shipment_values(
    factory: Factory, branch: Branch, clients: dict[Role, ApiClient], route: str
) -> dict[str, Any]:
    """A local shipment, of which the branch is both the origin and the destination."""
    manager, driver = clients[Role.MANAGER].user, clients[Role.DRIVER].user
    status = SHIPMENT_STATUSES.get(route, Status.OUT_FOR_DELIVERY)
    batch_values = {}
    if status is Status.IN_TRANSIT:
        batch_values = {"state": BatchState.DISPATCHED, "dispatched_at": get_now()}
    batch = await factory.create_batch(manager, branch, **batch_values)
    shipment = await factory.create_shipment(
        manager,
        branch,
        status=status,
        assignee_id=driver.id if status in ASSIGNED_STATUSES else None,
        batch_id=batch.id if route.startswith("POST /batches/") else None,
    )
    payment = await factory.create_payment(driver, shipment, 100, kind="shipping")
    return {
        "batch_id": str(batch.id),
        "shipment_id": str(shipment.id),
        "payment_id": str(payment.id),
        "tracking_token": str(shipment.tracking_token),
        "code": shipment.code,
        "shipmentId": str(shipment.id),
        "shipmentIds": [str(shipment.id)],
        "items": [{"id": str(shipment.id), "version": shipment.version}],
        "version": shipment.version,
        "paymentIds": [str(payment.id)],
        "assigneeId": str(driver.id),
        "driverId": str(driver.id),
    }


async def create_route_values(
    factory: Factory, branch: Branch, clients: dict[Role, ApiClient], route: str
) -> dict[str, Any]:
    """The records that only some routes read."""
    if "{expense_id}" in route:
        expense = await factory.create_expense(clients[Role.SUPERVISOR].user)
        files = {"file": build_image()}
        await clients[Role.MANAGER].put(f"/expenses/{expense.id}/receipt", files=files)
        return {"expense_id": str(expense.id)}
    if "{payout_id}" in route:
        payout = {"id": str(uuid4()), "amount": 1}
        await clients[Role.MANAGER].post("/payouts", json=payout)
        return {"payout_id": payout["id"]}
    if "{employee_id}" in route:
        return {"employee_id": str((await factory.create_user(Role.DRIVER, branch)).id)}
    if route.startswith("POST /auth/"):
        user = await factory.create_user(Role.MANAGER, branch)
        async with open_transaction(factory.app.state.engine) as session:
            tokens = await start_session(session, factory.app.state.settings, user)
        return {"identifier": user.username, "refreshToken": tokens.refresh_token}
    return {}


async def create_valid_values(
    factory: Factory, branch: Branch, clients: dict[Role, ApiClient], route: str
) -> dict[str, Any]:
    """Create new records for `route`, and return a valid value by parameter or field name."""
    number = next(factory.numbers)
    today = get_today().isoformat()
    return {
        **build_shipment_body(branch),
        **await create_shipment_values(factory, branch, clients, route),
        **await create_route_values(factory, branch, clients, route),
        **dict.fromkeys(["password", "currentPassword", "newPassword"], PASSWORD),
        **dict.fromkeys(["name", "recipientName", "note", "reason", "token"], "Farid"),
        **dict.fromkeys(["amount", "counted"], 50),
        **dict.fromkeys(["date", "from"], today),
        "to": TARGET_STATES.get(route, today),
        "branchId": str(branch.id),
        "username": f"employee{number}",
        "phone": f"079{number:07d}",
        "driverPhone": "0701234567",
        "role": "driver",
        "active": True,
        "language": "ps",
        "platform": "android",
        "ids": [],
        "kind": "shipping",
        "method": "cash",
        "category": "fuel",
        "file": build_image(),
    }
