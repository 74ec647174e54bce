import asyncio

import pytest
from sqlalchemy import update

from karwan.auth.models import SignInCounter
from karwan.dates import get_now
from karwan.rules import Role
from karwan.users.models import User
from tests.factories import PASSWORD
from tests.helpers import get_error


@pytest.fixture
async def user(factory, kabul):
    return await factory.create_user(Role.MANAGER, kabul, username="karim1", phone="+93701234567")


async def sign_in(client, identifier="karim1", password=PASSWORD):
    return await client.post("/auth/login", json={"identifier": identifier, "password": password})


async def fail_sign_ins(client, attempt_count, identifier="karim1"):
    return await asyncio.gather(
        *(sign_in(client, identifier, "wrong") for _ in range(attempt_count))
    )


async def change_password(client, current_password=PASSWORD, new_password="a new password"):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body, headers={"Idempotency-Key": "key"})


@pytest.mark.parametrize(
    "identifier", ["karim1", " KARIM۱ ", "0701234567", "+93 70 123 4567", "۰۷۰۱۲۳۴۵۶۷"]
)
async def test_signs_in_by_username_or_phone_as_typed(anonymous, user, identifier):
    tokens = (await sign_in(anonymous, identifier)).json()

    profile = await anonymous.get(
        "/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )

    assert profile.json()["id"] == tokens["user"]["id"] == str(user.id)


@pytest.mark.parametrize(("identifier", "password"), [("karim1", "wrong"), ("nobody", PASSWORD)])
async def test_refuses_wrong_credentials(anonymous, user, identifier, password):
    assert get_error(await sign_in(anonymous, identifier, password)) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(PASSWORD, "account_inactive"), ("wrong", "invalid_credentials")],
)
async def test_reveals_an_inactive_account_only_after_the_correct_password(
    anonymous, factory, user, password, expected_code
):
    await factory.execute(update(User).values(active=False))

    assert get_error(await sign_in(anonymous, password=password)) == (401, expected_code)


async def test_deactivation_stops_an_issued_access_token(factory, kabul_manager):
    await factory.execute(update(User).values(active=False))

    assert get_error(await kabul_manager.get("/me")) == (401, "account_inactive")


async def test_parallel_guesses_stop_at_the_account_limit(anonymous, user, settings):
    responses = await fail_sign_ins(anonymous, settings.sign_in_failures_per_account + 5)

    status_codes = [response.status_code for response in responses]
    assert status_codes.count(401) == settings.sign_in_failures_per_account
    assert status_codes.count(429) == 5


async def test_phone_and_username_share_one_limit(anonymous, user, settings):
    await fail_sign_ins(anonymous, settings.sign_in_failures_per_account)

    response = await sign_in(anonymous, "0701234567")

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= settings.sign_in_window_seconds


async def test_limit_ends_with_its_window(anonymous, factory, user, settings):
    await fail_sign_ins(anonymous, settings.sign_in_failures_per_account)
    await factory.execute(update(SignInCounter).values(expires_at=get_now()))

    assert (await sign_in(anonymous)).status_code == 200


async def test_one_address_is_limited_across_accounts(anonymous, user, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_failures_per_address", 2)
    await sign_in(anonymous, "first")
    await sign_in(anonymous, "second")

    assert get_error(await sign_in(anonymous)) == (429, "rate_limited")


async def test_successful_sign_ins_are_not_limited(anonymous, user, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_failures_per_address", 1)
    monkeypatch.setattr(settings, "sign_in_failures_per_account", 1)

    assert [(await sign_in(anonymous)).status_code for _ in range(3)] == [200, 200, 200]


async def test_changed_password_replaces_the_old_one(anonymous, factory, user):
    await change_password(await factory.sign_in(user))

    assert (await sign_in(anonymous)).status_code == 401
    assert (await sign_in(anonymous, password="a new password")).status_code == 200


async def test_password_change_signs_out_only_other_devices(factory, user):
    phone, tablet = await factory.sign_in(user), await factory.sign_in(user)

    await change_password(phone)

    assert (await phone.get("/me")).status_code == 200
    assert get_error(await tablet.get("/me")) == (401, "invalid_token")


async def test_password_change_limits_wrong_current_passwords(kabul_manager, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_failures_per_account", 2)

    errors = [get_error(await change_password(kabul_manager, "wrong")) for _ in range(3)]

    assert errors == [(422, "wrong_password"), (422, "wrong_password"), (429, "rate_limited")]


async def test_every_letter_of_a_long_dari_password_counts(anonymous, factory, user):
    await change_password(await factory.sign_in(user), new_password="ر" * 50 + "ا")

    assert (await sign_in(anonymous, password="ر" * 50 + "ب")).status_code == 401
    assert (await sign_in(anonymous, password="ر" * 50 + "ا")).status_code == 200


async def test_saves_the_language(kabul_manager):
    await kabul_manager.patch("/me", json={"language": "ps"})

    assert (await kabul_manager.get("/me")).json()["language"] == "ps"
