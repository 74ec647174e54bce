import json

import pytest

from tests.factories import NEW_PASSWORD
from tests.helpers import get_error, post_sign_in

CREATE_USER = "create-user --username Laila --name 'Laila Azizi' --phone 0701234567"


async def test_migrate_is_repeatable(run_command):
    assert (await run_command("migrate")).exit_code == 0


async def test_new_branch_syncs_with_its_translations(run_command, kabul_manager):
    await run_command("create-branch --code hea --name Herat --city Herat --dari-name هرات")

    [branch] = (await kabul_manager.get("/sync?cursor=0")).json()["branches"]

    assert branch["code"] == "HEA"
    assert branch["translations"] == {"fa-AF": {"name": "هرات", "city": "Herat"}}


async def test_created_user_can_sign_in(run_command, anonymous, kabul):
    await run_command(f"{CREATE_USER} --role manager --branch kbl")

    response = await post_sign_in(anonymous, "laila", NEW_PASSWORD)

    assert response.json()["user"]["branchId"] == str(kabul.id)


async def test_password_reset_signs_the_user_out(run_command, kabul_manager):
    await run_command(f"reset-password {kabul_manager.user.username}")

    assert get_error(await kabul_manager.get("/me")) == (401, "invalid_token")


async def test_password_reset_sets_the_new_password(run_command, anonymous, kabul_manager):
    username = kabul_manager.user.username

    await run_command(f"reset-password {username}")

    assert (await post_sign_in(anonymous, username, NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("create-branch --code KBL --name A --city B", "code KBL already exists"),
        ("create-branch --code TMP --name A --city B", "reserved"),
        (f"{CREATE_USER} --role manager", "--branch"),
        (f"{CREATE_USER} --role manager --branch XYZ", "branch XYZ not found"),
        (f"{CREATE_USER} --role admin --password short", "at least 8 characters"),
        ("reset-password nobody", "user nobody not found"),
    ],
)
async def test_invalid_command_names_the_cause(run_command, kabul, command_line, expected_message):
    result = await run_command(command_line)

    assert result.exit_code != 0
    assert expected_message in result.output


async def test_exported_contract_has_unique_operation_ids(run_command, tmp_path):
    await run_command(f"export-contract {tmp_path}/openapi.json {tmp_path}/rules.json")

    paths = json.loads((tmp_path / "openapi.json").read_text())["paths"]
    ids = [operation["operationId"] for path in paths.values() for operation in path.values()]
    assert len(ids) == len(set(ids)) > 0
