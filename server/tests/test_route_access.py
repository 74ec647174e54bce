"""A new route fails here until it has a row in ACCESS."""

import re
from uuid import uuid4

import pytest

from karwan.main import create_api
from karwan.rules import Role, Status
from tests.access import ACCESS, PUBLIC
from tests.factories import Factory
from tests.helpers import get_error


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

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_route_admits_exactly_its_roles(clients, route):
    admitted_roles = set()
    for role, client in clients.items():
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

    assert get_error(response) == (404, "not_found")
