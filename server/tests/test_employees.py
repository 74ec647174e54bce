from uuid import uuid4

import pytest
from sqlalchemy import select

from karwan.auth.passwords import verify_password
from karwan.rules import Status
from karwan.users.models import User
from tests.factories import PASSWORD
from tests.helpers import put_employee


async def post_employee(client, **overrides):
    body = {
        "id": str(uuid4()),
        "name": "Jawad Amiri",
        "username": "jawad",
        "phone": "0701112233",
        "role": "driver",
        "password": PASSWORD,
    }
    return await client.post("/employees", json=body | overrides)


def get_item_ids(response, key="id"):
    return {item[key] for item in response.json()["items"]}


async def test_manager_lists_only_their_branch(herat_manager, herat_driver, kabul_manager):
    response = await herat_manager.get("/employees")

    assert get_item_ids(response) == {str(herat_manager.user.id), str(herat_driver.user.id)}


async def test_administrator_lists_every_branch(admin, herat_driver, kabul_manager):
    response = await admin.get("/employees")

    assert get_item_ids(response) == {str(herat_driver.user.id), str(kabul_manager.user.id)}


@pytest.mark.parametrize("path", ["/employees", "/employees/performance"])
async def test_manager_cannot_read_another_branch(kabul_manager, herat, path):
    response = await kabul_manager.get(path, params={"branchId": str(herat.id)})

    assert response.status_code == 404


async def test_performance_lists_the_drivers(herat_manager, herat_driver):
    response = await herat_manager.get("/employees/performance")

    assert get_item_ids(response, "userId") == {str(herat_driver.user.id)}


async def test_new_employee_has_the_branch_of_the_manager(herat_manager, herat):
    assert (await post_employee(herat_manager)).json()["branchId"] == str(herat.id)


@pytest.mark.parametrize("role", ["manager", "admin"])
async def test_manager_cannot_create_a_manager_or_administrator(herat_manager, role):
    assert list((await post_employee(herat_manager, role=role)).json()["fields"]) == ["role"]


async def test_taken_username_is_refused_in_any_case(herat_manager):
    response = await post_employee(herat_manager, username=herat_manager.user.username.upper())

    assert response.json()["code"] == "username_taken"


async def test_update_saves_the_name_and_phone(factory, herat_manager, herat_driver):
    await put_employee(herat_manager, herat_driver.user, name="جواد", phone="070 111 2233")

    statement = select(User.name, User.phone).where(User.id == herat_driver.user.id)
    assert (await factory.execute(statement)).one() == ("جواد", "+93701112233")


async def test_update_refuses_a_taken_phone(herat_manager, herat_driver):
    response = await put_employee(herat_manager, herat_driver.user, phone=herat_manager.user.phone)

    assert response.json()["code"] == "phone_taken"


async def test_update_replaces_the_password(factory, herat_manager, herat_driver, settings):
    await put_employee(herat_manager, herat_driver.user, password="another password")

    statement = select(User.password_hash).where(User.id == herat_driver.user.id)
    password_hash = (await factory.execute(statement)).scalar_one()
    assert await verify_password("another password", password_hash, settings)


async def test_manager_cannot_edit_a_manager(herat_manager):
    assert (await put_employee(herat_manager, herat_manager.user)).status_code == 403


async def test_token_stays_revoked_after_reactivation(herat_manager, herat_driver):
    await put_employee(herat_manager, herat_driver.user, active=False)
    await put_employee(herat_manager, herat_driver.user, active=True)

    response = await herat_driver.post("/notifications/read", json={"ids": []})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (Status.ASSIGNED, "driver_has_assignments"),
        (Status.OUT_FOR_DELIVERY, "driver_has_assignments"),
        (Status.DELIVERED, None),
    ],
)
async def test_only_open_assignments_block_deactivation(
    herat_manager, herat_driver, create_shipment, status, expected_code
):
    await create_shipment(status=status, assignee_id=herat_driver.user.id)

    response = await put_employee(herat_manager, herat_driver.user, active=False)

    assert response.json().get("code") == expected_code
