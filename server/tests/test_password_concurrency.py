"""Requests that overlap a password check, which takes about 300 ms in production."""

import asyncio

import pytest

from karwan.auth.passwords import verify_password
from tests.factories import NEW_PASSWORD
from tests.helpers import get_error, post_password_change, post_sign_in, put_employee

CHECK_SECONDS = 0.3


@pytest.fixture
def set_password_check_callback(monkeypatch):
    """Await `callback()` at the start of every later password check."""

    def set_callback(callback):
        async def verify_after_callback(*arguments):
            await callback()
            return await verify_password(*arguments)

        monkeypatch.setattr("karwan.auth.service.verify_password", verify_after_callback)

    return set_callback


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [({"password": NEW_PASSWORD}, "invalid_credentials"), ({"active": False}, "account_inactive")],
)
async def test_sign_in_is_refused_when_the_account_changes_during_the_check(
    anonymous, herat_manager, herat_driver, set_password_check_callback, changes, expected_code
):
    set_password_check_callback(lambda: put_employee(herat_manager, herat_driver.user, **changes))

    response = await post_sign_in(anonymous, herat_driver.user.username)

    assert get_error(response) == (401, expected_code)


async def test_password_change_does_not_overwrite_a_concurrent_reset(
    anonymous, herat_manager, herat_driver, set_password_check_callback, monkeypatch
):
    resets = []

    async def start_reset():
        reset = put_employee(herat_manager, herat_driver.user, password="set by the manager")
        resets.append(asyncio.create_task(reset))
        await asyncio.wait(resets, timeout=CHECK_SECONDS)

    set_password_check_callback(start_reset)
    await post_password_change(herat_driver)
    await asyncio.wait(resets)
    monkeypatch.undo()

    response = await post_sign_in(anonymous, herat_driver.user.username, "set by the manager")

    assert response.status_code == 200


async def test_parallel_password_changes_are_checked_only_up_to_the_limit(
    kabul_manager, settings, set_password_check_callback, monkeypatch
):
    monkeypatch.setattr(settings, "sign_in_failures_per_account", 2)
    check_count = 0

    async def count_check():
        nonlocal check_count
        check_count += 1
        await asyncio.sleep(CHECK_SECONDS)

    set_password_check_callback(count_check)

    await asyncio.gather(
        *(post_password_change(kabul_manager, "wrong", key=f"key{index}") for index in range(6))
    )

    assert check_count == 2
