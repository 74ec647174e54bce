import asyncio

import pytest
from sqlalchemy import update

from karwan.auth.models import SignInCounter
from karwan.dates import get_now
from karwan.rules import Role
from karwan.users.models import User
from tests.factories import PASSWORD
from tests.helpers import get_error, post_sign_in

USERNAME = "karim1"


@pytest.fixture
async def user(factory, kabul):
    return await factory.create_user(Role.MANAGER, kabul, username=USERNAME, phone="+93701234567")


async def fail_sign_ins(client, attempt_count, identifier=USERNAME):
    return await asyncio.gather(
        *(post_sign_in(client, identifier, "wrong") for _ in range(attempt_count))
    )


@pytest.mark.parametrize(
    "identifier", [USERNAME, " KARIM۱ ", "0701234567", "+93 70 123 4567", "۰۷۰۱۲۳۴۵۶۷"]
)
async def test_sign_in_accepts_a_username_or_phone(anonymous, user, identifier):
    tokens = (await post_sign_in(anonymous, identifier)).json()

    profile = await anonymous.get(
        "/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )

    assert profile.json()["id"] == tokens["user"]["id"] == str(user.id)


@pytest.mark.parametrize(("identifier", "password"), [(USERNAME, "wrong"), ("nobody", PASSWORD)])
async def test_wrong_credentials_are_refused(anonymous, user, identifier, password):
    response = await post_sign_in(anonymous, identifier, password)

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(PASSWORD, "account_inactive"), ("wrong", "invalid_credentials")],
)
async def test_inactive_account_is_reported_only_for_the_correct_password(
    anonymous, factory, user, password, expected_code
):
    await factory.execute(update(User).values(active=False))

    assert get_error(await post_sign_in(anonymous, USERNAME, password)) == (401, expected_code)


async def test_access_token_of_an_inactive_user_is_refused(factory, kabul_manager):
    await factory.execute(update(User).values(active=False))

    assert get_error(await kabul_manager.get("/me")) == (401, "account_inactive")


async def test_parallel_attempts_stop_at_the_account_limit(anonymous, user, settings):
    responses = await fail_sign_ins(anonymous, settings.sign_in_failures_per_account + 5)

    status_codes = [response.status_code for response in responses]
    assert status_codes.count(401) == settings.sign_in_failures_per_account
    assert status_codes.count(429) == 5


async def test_phone_and_username_share_one_limit(anonymous, user, settings):
    await fail_sign_ins(anonymous, settings.sign_in_failures_per_account)

    response = await post_sign_in(anonymous, "0701234567")

    assert get_error(response) == (429, "rate_limited")


async def test_limited_sign_in_has_a_retry_after_header(anonymous, user, settings):
    await fail_sign_ins(anonymous, settings.sign_in_failures_per_account)

    response = await post_sign_in(anonymous, USERNAME)

    assert 0 < int(response.headers["Retry-After"]) <= settings.sign_in_window_seconds


async def test_limit_expires_with_its_window(anonymous, factory, user, settings):
    await fail_sign_ins(anonymous, settings.sign_in_failures_per_account)
    await factory.execute(update(SignInCounter).values(expires_at=get_now()))

    assert (await post_sign_in(anonymous, USERNAME)).status_code == 200


async def test_one_address_is_limited_across_accounts(anonymous, user, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_failures_per_address", 2)
    await post_sign_in(anonymous, "first")
    await post_sign_in(anonymous, "second")

    assert get_error(await post_sign_in(anonymous, USERNAME)) == (429, "rate_limited")


async def test_sign_in_of_an_inactive_account_counts_as_a_failure(
    anonymous, factory, user, settings, monkeypatch
):
    monkeypatch.setattr(settings, "sign_in_failures_per_account", 1)
    await factory.execute(update(User).values(active=False))
    await post_sign_in(anonymous, USERNAME)

    assert get_error(await post_sign_in(anonymous, USERNAME)) == (429, "rate_limited")


async def test_successful_sign_ins_are_not_limited(anonymous, user, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_failures_per_address", 1)
    monkeypatch.setattr(settings, "sign_in_failures_per_account", 1)

    assert [(await post_sign_in(anonymous, USERNAME)).status_code for _ in range(3)] == [
        200,
        200,
        200,
    ]
