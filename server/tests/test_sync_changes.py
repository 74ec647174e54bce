"""GET /sync with a cursor: the changes since the previous pull."""

import asyncio

from sqlalchemy import delete

from karwan.database import open_transaction
from karwan.expenses.models import Expense
from karwan.rules import Status
from karwan.sync.changes import record_change
from karwan.sync.models import Change, Entity
from tests.helpers import (
    list_ids,
    list_synced_shipments,
    post_shipment,
    pull_all_pages,
    pull_page,
    put_shipment,
    set_status,
)


async def test_pull_without_changes_is_empty(kabul_manager, create_shipment):
    await set_status(kabul_manager, await create_shipment(), "waiting")
    snapshot = await pull_page(kabul_manager)

    page = await pull_page(kabul_manager, snapshot)

    assert (page["cursor"], page["reset"], page["shipments"]) == (snapshot["cursor"], False, [])


async def test_notification_reaches_only_its_user(factory, kabul, kabul_manager, kabul_supervisor):
    local_shipment = await factory.create_shipment(kabul_manager.user, kabul, status=Status.WAITING)
    snapshot = await pull_page(kabul_manager)

    await set_status(kabul_manager, local_shipment, "in_transit")

    [notification] = (await pull_page(kabul_supervisor, snapshot))["notifications"]
    assert notification["params"]["actorName"] == kabul_manager.user.name
    assert (await pull_page(kabul_manager, snapshot))["notifications"] == []


async def test_redirect_moves_the_shipment_between_feeds(
    kabul_manager, herat_manager, mazar, mazar_manager, create_shipment
):
    shipment = await create_shipment()
    herat_snapshot, mazar_snapshot = await pull_page(herat_manager), await pull_page(mazar_manager)

    await put_shipment(kabul_manager, shipment, mazar)

    herat_page = await pull_page(herat_manager, herat_snapshot)
    mazar_page = await pull_page(mazar_manager, mazar_snapshot)
    assert herat_page["removed"]["shipments"] == list_ids([shipment])
    assert list_ids(mazar_page["shipments"]) == list_ids([shipment])


async def test_cancellation_syncs_the_batch_that_it_leaves(
    factory, kabul_manager, herat, create_shipment
):
    batch = await factory.create_batch(kabul_manager.user, herat)
    shipment = await create_shipment(status=Status.WAITING, batch_id=batch.id)
    snapshot = await pull_page(kabul_manager)

    await set_status(kabul_manager, shipment, "cancelled", note="Duplicate")

    assert (await pull_page(kabul_manager, snapshot))["batches"][0]["shipmentIds"] == []


async def test_transaction_that_commits_late_is_not_missed(
    engine, factory, kabul, kabul_manager, create_shipment
):
    shipment = await create_shipment()
    expense = await factory.create_expense(kabul_manager.user)
    snapshot = await pull_page(kabul_manager)

    async with open_transaction(engine) as slow_session:
        await slow_session.execute(delete(Expense))
        record_change(slow_session, Entity.EXPENSE, expense.id, [kabul.id])
        await set_status(kabul_manager, shipment, "waiting")
        earlier_page = await pull_page(kabul_manager, snapshot)

    page = await pull_page(kabul_manager, earlier_page)
    assert page["removed"]["expenses"] == list_ids([expense])


async def test_pulls_during_concurrent_writes_miss_nothing(
    kabul, herat, kabul_manager, herat_manager
):
    pages = [await pull_page(kabul_manager)]
    writes = asyncio.gather(
        *(
            post_shipment(client, destination)
            for client, destination in [(kabul_manager, herat), (herat_manager, kabul)] * 20
        )
    )
    while not writes.done():
        pages.append(await pull_page(kabul_manager, pages[-1]))
    pages += await pull_all_pages(kabul_manager, pages[-1])

    booked = [response.json() for response in await writes]
    assert sorted(list_ids(list_synced_shipments(pages))) == sorted(list_ids(booked))


async def test_cursor_older_than_the_log_resets(factory, kabul_manager, create_shipment):
    snapshot = await pull_page(kabul_manager)
    await set_status(kabul_manager, await create_shipment(), "waiting")
    await factory.execute(delete(Change))

    page = await pull_page(kabul_manager, snapshot)

    assert (page["reset"], len(page["shipments"])) == (True, 1)


async def test_cursor_ahead_of_the_log_resets(kabul_manager):
    assert (await pull_page(kabul_manager, {"cursor": "999"}))["reset"] is True
