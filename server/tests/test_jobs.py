from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from karwan.auth.models import AuthSession, SignInCounter
from karwan.dates import get_day_start, get_now, get_today
from karwan.idempotency.models import IdempotencyRecord
from karwan.jobs.daily_summary import queue_daily_summaries
from karwan.jobs.pruning import prune_expired_rows
from karwan.mail.models import MailMessage
from karwan.mail.rendering import render_message
from karwan.rules import Language, Role
from karwan.sync.models import Change
from tests.factories import build_shipment_body
from tests.helpers import post_shipment

pytestmark = pytest.mark.usefixtures("midday_clock")


@pytest.fixture
async def recipient(factory, kabul):
    return await factory.create_user(Role.MANAGER, kabul, email="manager@karwan.test")


async def count_rows(factory, model):
    return (await factory.execute(select(func.count()).select_from(model))).scalar_one()


async def set_age(factory, column, age):
    await factory.execute(update(column.class_).values({column: get_now() - age}))


async def load_summary(factory):
    message = (await factory.execute(select(MailMessage))).scalar_one()
    return render_message(message, "karwan@karwan.test").get_body(["plain"]).get_content()


async def test_summary_reports_yesterday_in_kabul(factory, engine, recipient, create_shipment):
    midnight = get_day_start(get_today())
    for amount, timestamp in ((100, midnight - timedelta(seconds=1)), (200, midnight)):
        shipment = await create_shipment(created_at=timestamp)
        await factory.create_payment(recipient, shipment, amount, at=timestamp)

    await queue_daily_summaries(engine)

    lines = (await load_summary(factory)).splitlines()
    assert {"Shipments booked: 1", "Revenue: 100 AFN", "Net: 100 AFN"} <= set(lines)


async def test_summary_is_in_the_language_of_the_manager(factory, engine, kabul):
    await factory.create_user(Role.MANAGER, kabul, email="a@karwan.test", language=Language.PASHTO)

    await queue_daily_summaries(engine)

    assert "عواید: ۰ افغانۍ" in await load_summary(factory)


async def test_repeated_run_queues_one_summary(factory, engine, recipient):
    await queue_daily_summaries(engine)
    await queue_daily_summaries(engine)

    assert await count_rows(factory, MailMessage) == 1


@pytest.mark.parametrize(
    ("column", "kept_age", "pruned_age"),
    [
        (AuthSession.expires_at, timedelta(minutes=-1), timedelta(minutes=1)),
        (SignInCounter.expires_at, timedelta(minutes=-1), timedelta(minutes=1)),
        (Change.created_at, timedelta(days=29), timedelta(days=31)),
        (IdempotencyRecord.created_at, timedelta(days=89), timedelta(days=91)),
        (MailMessage.created_at, timedelta(days=29), timedelta(days=31)),
    ],
    ids=str,
)
async def test_rows_are_pruned_only_after_their_retention(
    factory, engine, kabul_manager, herat, recipient, column, kept_age, pruned_age
):
    headers = {"Idempotency-Key": "key"}
    await kabul_manager.post("/shipments", json=build_shipment_body(herat), headers=headers)
    await kabul_manager.get(f"/track/{uuid4()}")
    await queue_daily_summaries(engine)

    has_rows = []
    for age in (kept_age, pruned_age):
        await set_age(factory, column, age)
        await prune_expired_rows(engine)
        has_rows.append(await count_rows(factory, column.class_) > 0)

    assert has_rows == [True, False]


async def test_cursor_in_the_pruned_log_gets_a_snapshot(factory, engine, kabul_manager, herat):
    cursor = (await kabul_manager.get("/sync")).json()["cursor"]
    await post_shipment(kabul_manager, herat)
    await set_age(factory, Change.created_at, timedelta(days=31))

    await prune_expired_rows(engine)

    page = (await kabul_manager.get("/sync", params={"cursor": cursor})).json()
    assert (page["reset"], len(page["shipments"])) == (True, 1)
