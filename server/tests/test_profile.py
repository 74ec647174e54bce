"""A user's own password and language."""

from tests.factories import NEW_PASSWORD, PASSWORD
from tests.helpers import get_error, post_password_change, post_sign_in


async def test_changed_password_replaces_the_old_one(anonymous, kabul_manager):
    username = kabul_manager.user.username

    await post_password_change(kabul_manager)

    assert (await post_sign_in(anonymous, username, PASSWORD)).status_code == 401
    assert (await post_sign_in(anonymous, username, NEW_PASSWORD)).status_code == 200


async def test_password_change_signs_out_only_other_devices(factory, kabul_manager):
    other_device = await factory.sign_in(kabul_manager.user)

    await post_password_change(kabul_manager)

    assert (await kabul_manager.get("/me")).status_code == 200
    assert get_error(await other_device.get("/me")) == (401, "invalid_token")


async def test_password_change_limits_wrong_current_passwords(kabul_manager, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_failures_per_account", 2)

    errors = [get_error(await post_password_change(kabul_manager, "wrong")) for _ in range(3)]

    assert errors == [(422, "wrong_password"), (422, "wrong_password"), (429, "rate_limited")]


async def test_password_is_not_truncated_at_72_bytes(anonymous, kabul_manager):
    username = kabul_manager.user.username
    prefix = "ر" * 50

    await post_password_change(kabul_manager, new_password=prefix + "ا")

    assert (await post_sign_in(anonymous, username, prefix + "ب")).status_code == 401
    assert (await post_sign_in(anonymous, username, prefix + "ا")).status_code == 200


async def test_profile_update_saves_the_language(kabul_manager):
    await kabul_manager.patch("/me", json={"language": "ps"})

    assert (await kabul_manager.get("/me")).json()["language"] == "ps"
