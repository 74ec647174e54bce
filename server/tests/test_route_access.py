"""Who may call each route. A new route fails here until it has a row in ACCESS."""

import re
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

import pytest

from karwan.branches.models import Branch
from karwan.main import create_api
from karwan.rules import Role, Status
from tests.factories import Factory, build_shipment_body

PUBLIC = None
EVERYONE = set(Role)
MANAGER = {Role.MANAGER}
ADMIN = {Role.ADMIN}
DRIVER = {Role.DRIVER}
OPERATORS = {Role.MANAGER, Role.SUPERVISOR}


@dataclass(frozen=True)
class Access:
    """`body` is valid for the route, so that a foreign branch's request reaches the record."""

    roles: set[Role] | None
    body: dict[str, Any] = field(default_factory=dict)
    files: dict[str, bytes] | None = None


ACCESS = {
    "GET /health": Access(PUBLIC),
    "GET /track/{tracking_token}": Access(PUBLIC),
    "GET /batches": Access(OPERATORS),
    "POST /batches": Access(OPERATORS),
    "GET /batches/{batch_id}": Access(OPERATORS),
    "PUT /batches/{batch_id}": Access(OPERATORS),
    "DELETE /batches/{batch_id}": Access(OPERATORS),
    "POST /batches/{batch_id}/add": Access(OPERATORS, {"shipmentIds": [str(uuid4())]}),
    "POST /batches/{batch_id}/remove": Access(OPERATORS, {"shipmentIds": [str(uuid4())]}),
    "POST /batches/{batch_id}/dispatch": Access(OPERATORS),
    "POST /batches/{batch_id}/receive": Access(OPERATORS),
    "GET /employees": Access(MANAGER | ADMIN),
    "GET /employees/performance": Access(MANAGER | ADMIN),
    "POST /employees": Access(MANAGER),
    "PUT /employees/{employee_id}": Access(
        MANAGER, {"name": "Jawad", "phone": "0701112233", "active": True}
    ),
    "POST /notifications/read": Access(EVERYONE),
    "POST /devices": Access(EVERYONE),
    "POST /auth/login": Access(PUBLIC),
    "POST /auth/refresh": Access(PUBLIC),
    "POST /auth/logout": Access(PUBLIC),
    "POST /auth/password": Access(EVERYONE),
    "GET /me": Access(EVERYONE),
    "PATCH /me": Access(EVERYONE),
    "GET /sync": Access(OPERATORS | ADMIN),
    "GET /driver/assignments": Access(DRIVER),
    "GET /shipments": Access(OPERATORS),
    "GET /shipments/count": Access(OPERATORS),
    "POST /shipments": Access(OPERATORS),
    "GET /shipments/lookup": Access(OPERATORS | DRIVER),
    "POST /shipments/bulk-status": Access(OPERATORS),
    "GET /shipments/{shipment_id}": Access(OPERATORS | DRIVER),
    "PUT /shipments/{shipment_id}": Access(
        OPERATORS, build_shipment_body(Branch(id=uuid4()), version=1)
    ),
    "POST /shipments/{shipment_id}/status": Access(
        OPERATORS | DRIVER, {"to": "delivered", "version": 1}
    ),
    "POST /shipments/{shipment_id}/reassign": Access(
        OPERATORS, {"version": 1, "assigneeId": str(uuid4())}
    ),
    "POST /shipments/{shipment_id}/pickup": Access(
        OPERATORS, {"version": 1, "recipientName": "Farid"}
    ),
    "POST /shipments/{shipment_id}/notes": Access(OPERATORS, {"note": "Fragile"}),
    "POST /shipments/{shipment_id}/failed-attempts": Access(OPERATORS | DRIVER, {"note": "Away"}),
    "POST /shipments/{shipment_id}/return-state": Access(OPERATORS, {"to": "closed"}),
    "GET /payments": Access(OPERATORS),
    "GET /payments/subtotals": Access(OPERATORS),
    "POST /payments": Access(OPERATORS | DRIVER),
    "POST /payments/{payment_id}/void": Access(MANAGER, {"reason": "Entered twice"}),
    "GET /wallet": Access(MANAGER),
    "GET /wallet/entries": Access(MANAGER),
    "GET /payouts": Access(MANAGER | ADMIN),
    "POST /payouts": Access(MANAGER),
    "POST /payouts/{payout_id}/state": Access(ADMIN),
    "GET /expenses": Access(OPERATORS),
    "GET /expenses/subtotals": Access(OPERATORS),
    "POST /expenses": Access(OPERATORS),
    "PUT /expenses/{expense_id}": Access(
        OPERATORS, {"category": "fuel", "amount": 250, "date": "2026-01-01"}
    ),
    "DELETE /expenses/{expense_id}": Access(OPERATORS),
    "GET /expenses/{expense_id}/receipt": Access(OPERATORS),
    "PUT /expenses/{expense_id}/receipt": Access(OPERATORS, files={"file": b"photo"}),
    "DELETE /expenses/{expense_id}/receipt": Access(OPERATORS),
    "GET /handovers": Access(OPERATORS),
    "POST /handovers": Access(OPERATORS),
    "GET /dashboard": Access(OPERATORS | ADMIN),
    "GET /reports": Access(MANAGER | ADMIN),
    "GET /reports/branches": Access(ADMIN),
    "GET /reports/summary.csv": Access(MANAGER | ADMIN),
    "GET /reports/payments.csv": Access(MANAGER | ADMIN),
}


async def create_arrived_shipment(factory, manager, destination):
    return await factory.create_shipment(manager, destination, status=Status.ARRIVED)


async def create_driver(factory, manager, destination):
    return await factory.create_user(Role.DRIVER, None, branch_id=manager.branch_id)


async def create_payment(factory, manager, destination):
    shipment = await factory.create_shipment(manager, destination, item_value=100)
    return await factory.create_payment(manager, shipment, 100)


async def create_expense(factory, manager, destination):
    return await factory.create_expense(manager)


# Path parameter -> a function that creates such a record for the manager's branch.
RECORD_FACTORIES = {
    "batch_id": Factory.create_batch,
    "employee_id": create_driver,
    "expense_id": create_expense,
    "payment_id": create_payment,
    "shipment_id": create_arrived_shipment,
}

PROTECTED_ROUTES = [route for route, access in ACCESS.items() if access.roles is not PUBLIC]
PATH_PARAMETER = re.compile(r"\{(\w+)\}")
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
}


async def call_route(client, route, record_id=None):
    method, path = route.split()
    url = PATH_PARAMETER.sub(str(record_id or uuid4()), path)
    return await client.request(method, url, json=ACCESS[route].body, files=ACCESS[route].files)


def test_every_route_has_an_access_entry():
    assert set(OPERATIONS) == set(ACCESS)


@pytest.mark.parametrize(
    "route", [route for route in PROTECTED_ROUTES if not route.startswith("GET ")]
)
def test_write_accepts_an_idempotency_key(route):
    assert "Idempotency-Key" in [parameter["name"] for parameter in OPERATIONS[route]["parameters"]]


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_route_requires_a_token(anonymous, route):
    response = await call_route(anonymous, route)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_route_admits_exactly_its_roles(factory, kabul, route):
    admitted_roles = set()
    for role in Role:
        client = await factory.create_client(role, None if role is Role.ADMIN else kabul)
        if (await call_route(client, route)).status_code not in (401, 403):
            admitted_roles.add(role)

    assert admitted_roles == ACCESS[route].roles


@pytest.mark.parametrize(
    "route",
    [route for route in PROTECTED_ROUTES if "{" in route and Role.MANAGER in ACCESS[route].roles],
)
async def test_foreign_branch_cannot_reach_a_record(
    factory, kabul_manager, herat, mazar_manager, route
):
    create_record = RECORD_FACTORIES[PATH_PARAMETER.search(route)[1]]
    record = await create_record(factory, kabul_manager.user, herat)

    response = await call_route(mazar_manager, route, record.id)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
