import asyncio

import pytest
from sqlalchemy import update

from karwan.rules import Role
from karwan.users.models import User
from tests.helpers import get_error, post_sign_in

INVALID_TOKEN = (401, "invalid_token")


@pytest.fixture
async def tokens(anonymous, factory, kabul):
    user = await factory.create_user(Role.MANAGER, kabul)
    return (await post_sign_in(anonymous, user.username)).json()


async def post_refresh(client, tokens, attempt_id):
    body = {"refreshToken": tokens["refreshToken"], "attemptId": attempt_id}
    return await client.post("/auth/refresh", json=body)


async def get_profile(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})


async def test_refresh_rotates_the_refresh_token(anonymous, tokens):
    rotated = (await post_refresh(anonymous, tokens, "first")).json()

    assert rotated["refreshToken"] != tokens["refreshToken"]


async def test_refresh_issues_a_valid_access_token(anonymous, tokens):
    rotated = (await post_refresh(anonymous, tokens, "first")).json()

    assert (await get_profile(anonymous, rotated["accessToken"])).status_code == 200


async def test_retry_after_a_lost_response_succeeds(anonymous, tokens):
    await post_refresh(anonymous, tokens, "first")

    retried = await post_refresh(anonymous, tokens, "first")

    assert (await post_refresh(anonymous, retried.json(), "second")).status_code == 200


async def test_concurrent_refreshes_of_one_attempt_all_succeed(anonymous, tokens):
    responses = await asyncio.gather(*(post_refresh(anonymous, tokens, "first") for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


@pytest.mark.parametrize(("first_attempt", "second_attempt"), [("first", "other"), (None, None)])
async def test_reuse_revokes_the_sign_in(anonymous, tokens, first_attempt, second_attempt):
    rotated = (await post_refresh(anonymous, tokens, first_attempt)).json()

    assert get_error(await post_refresh(anonymous, tokens, second_attempt)) == INVALID_TOKEN
    assert get_error(await post_refresh(anonymous, rotated, "next")) == INVALID_TOKEN
    assert get_error(await get_profile(anonymous, rotated["accessToken"])) == INVALID_TOKEN


async def test_retry_is_refused_once_a_later_token_was_used(anonymous, tokens):
    rotated = (await post_refresh(anonymous, tokens, "first")).json()
    await post_refresh(anonymous, rotated, "first")

    assert get_error(await post_refresh(anonymous, tokens, "first")) == INVALID_TOKEN


async def test_inactive_account_cannot_refresh(anonymous, factory, tokens):
    await factory.execute(update(User).values(active=False))

    assert get_error(await post_refresh(anonymous, tokens, "first")) == (401, "account_inactive")


async def test_sign_out_revokes_both_tokens(anonymous, tokens):
    await anonymous.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert get_error(await post_refresh(anonymous, tokens, "first")) == INVALID_TOKEN
    assert get_error(await get_profile(anonymous, tokens["accessToken"])) == INVALID_TOKEN


async def test_sign_out_accepts_a_token_that_is_no_longer_valid(anonymous):
    response = await anonymous.post("/auth/logout", json={"refreshToken": "expired"})

    assert response.status_code == 204


async def test_access_token_is_refused_as_a_refresh_token(anonymous, tokens):
    response = await post_refresh(anonymous, {"refreshToken": tokens["accessToken"]}, "first")

    assert get_error(response) == INVALID_TOKEN


async def test_refresh_token_is_refused_as_an_access_token(anonymous, tokens):
    assert get_error(await get_profile(anonymous, tokens["refreshToken"])) == INVALID_TOKEN


@pytest.mark.parametrize("token", ["text", "a.b.c", "ب.پ.ت", "e30.e30."])
async def test_malformed_token_is_refused(anonymous, token):
    response = await post_refresh(anonymous, {"refreshToken": token}, "first")

    assert get_error(response) == INVALID_TOKEN


async def test_expired_access_token_is_refused(factory, kabul, settings, monkeypatch):
    monkeypatch.setattr(settings, "access_token_seconds", -5)
    client = await factory.create_client(Role.MANAGER, kabul)

    assert get_error(await client.get("/me")) == INVALID_TOKEN
