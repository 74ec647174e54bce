"""The daily totals must always equal an aggregate of the shipments and payments themselves."""

import asyncio
from collections import Counter
from datetime import timedelta
from random import Random

import pytest
from sqlalchemy import delete, func, select, update

from karwan.database import open_transaction
from karwan.dates import get_kabul_date, get_now
from karwan.migrations import upgrade_database
from karwan.payments.models import Payment, PaymentKind, PaymentState
from karwan.reports.models import DailyTotal
from karwan.rules import FINAL_STATUSES, Role, Status
from karwan.shipments.models import Shipment
from tests.database import create_database
from tests.factories import Factory, build_shipment_body, open_app
from tests.helpers import build_payment_body, post_void, set_status
from tests.network import TIMEOUT_SECONDS


async def aggregate_source_rows(factory):
    totals = Counter()
    for shipment in (await factory.execute(select(Shipment))).scalars():
        origin_id, dest_id = shipment.origin_branch_id, shipment.dest_branch_id
        booking_day = get_kabul_date(shipment.created_at)
        is_final = shipment.status in FINAL_STATUSES
        day = get_kabul_date(shipment.status_at) if is_final else booking_day
        totals[origin_id, "booked", booking_day] += 1
        totals[origin_id, f"outgoing_{shipment.status}", day] += 1
        if dest_id != origin_id:
            totals[dest_id, f"incoming_{shipment.status}", day] += 1
        if shipment.status is Status.DELIVERED:
            totals[dest_id, "delivered", day] += 1
    for payment in (await factory.execute(select(Payment))).scalars():
        if payment.state is PaymentState.RECORDED:
            totals[payment.branch_id, payment.kind, get_kabul_date(payment.at)] += payment.amount
    return totals


async def assert_totals_equal_source_rows(factory):
    totals = Counter()
    for term in (await factory.execute(select(DailyTotal))).scalars():
        totals[term.branch_id, term.metric, term.day] += term.value
    assert totals == await aggregate_source_rows(factory)


async def count_terms(factory, metric):
    result = await factory.execute(select(func.count()).where(DailyTotal.metric == metric))
    return result.scalar_one()


async def run_lifecycle(random, managers, branches):
    """Book, redirect, pay for and advance six shipments, with every action backdated."""
    origin = random.choice(managers)
    first_branch, branch = random.choices(branches, k=2)
    destination = managers[branches.index(branch)]

    async def send_backdated_request(client, path, body, method="POST"):
        at = get_now() - timedelta(days=random.uniform(0, 14))
        response = await client.request(method, path, json=body | {"at": at.isoformat()})
        return response.raise_for_status().json()

    async def change_statuses(client, items, to):
        body = {"items": items, "to": to, "note": "Refused", "assigneeId": str(client.user.id)}
        result = await send_backdated_request(client, "/shipments/bulk-status", body)
        assert result["skipped"] == []
        return result["changed"]

    items = []
    for _ in range(6):
        shipment = await send_backdated_request(
            origin, "/shipments", build_shipment_body(first_branch)
        )
        form = build_shipment_body(branch, version=shipment["version"])
        items.append(
            await send_backdated_request(origin, f"/shipments/{shipment['id']}", form, "PUT")
        )
        body = build_payment_body(Shipment(id=shipment["id"]), 200, kind="shipping")
        payment = await send_backdated_request(origin, "/payments", body)
        if random.random() < 0.3:
            (await post_void(origin, payment)).raise_for_status()

    await change_statuses(origin, items[:1], "cancelled")
    items = await change_statuses(origin, items[1:], "waiting")
    items = await change_statuses(origin, items, "in_transit")
    items = await change_statuses(destination, items[1:], "arrived")
    await change_statuses(destination, items[:1], "returned")
    items = items[1:]
    for to in ("assigned", "out_for_delivery", "delivered"):
        items = await change_statuses(destination, items, to)


async def test_totals_equal_the_source_rows_after_concurrent_writes(
    factory, kabul, herat, kabul_manager, herat_manager
):
    managers, branches = [kabul_manager, herat_manager], [kabul, herat]

    await asyncio.gather(*(run_lifecycle(Random(seed), managers, branches) for seed in range(10)))

    await assert_totals_equal_source_rows(factory)


async def test_deleted_rows_are_subtracted_from_the_totals(factory, kabul_manager, create_shipment):
    await create_shipment()
    shipment = await create_shipment()
    await factory.create_payment(kabul_manager.user, shipment, 100)

    await factory.execute(delete(Payment))
    await factory.execute(delete(Shipment).where(Shipment.id == shipment.id))

    await assert_totals_equal_source_rows(factory)


async def test_total_of_zero_has_no_row(factory, kabul_manager, create_shipment):
    await set_status(kabul_manager, await create_shipment(), "waiting")

    assert await count_terms(factory, "outgoing_pending") == 0


@pytest.fixture
async def overlapping_writes(engine, kabul_manager, create_shipment):
    """Change a total while an open transaction locks its row. It times out if it blocks."""
    first, second, _ = [await create_shipment() for _ in range(3)]
    async with open_transaction(engine) as session:
        await session.execute(
            update(Shipment).where(Shipment.id == first.id).values(status=Status.WAITING)
        )
        async with asyncio.timeout(TIMEOUT_SECONDS):
            (await set_status(kabul_manager, second, "waiting")).raise_for_status()


async def test_overlapping_writes_both_count_without_waiting(factory, overlapping_writes):
    await assert_totals_equal_source_rows(factory)


async def test_later_write_merges_the_terms_of_a_total(
    factory, create_shipment, overlapping_writes
):
    assert await count_terms(factory, "outgoing_pending") == 2

    await create_shipment()

    assert await count_terms(factory, "outgoing_pending") == 1


@pytest.fixture
async def first_revision_app(settings):
    async with (
        create_database() as database_url,
        open_app(settings.model_copy(update={"database_url": database_url})) as app,
    ):
        await asyncio.to_thread(upgrade_database, app.state.settings, "0001")
        yield app


async def test_migration_backfills_existing_rows(first_revision_app):
    factory = Factory(first_revision_app)
    kabul = await factory.create_branch("KBL", "Kabul")
    herat = await factory.create_branch("HEA", "Herat")
    manager = await factory.create_user(Role.MANAGER, kabul)
    times = {"created_at": get_now() - timedelta(days=40), "status_at": get_now()}
    for status in Status:
        await factory.create_shipment(manager, kabul, status=status, **times)
        shipment = await factory.create_shipment(manager, herat, status=status, **times)
    await factory.create_payment(manager, shipment, 300)
    await factory.create_payment(manager, shipment, 200, kind=PaymentKind.SHIPPING)
    await factory.create_payment(
        manager, shipment, 100, state=PaymentState.VOIDED, void_reason="Entered twice"
    )

    await asyncio.to_thread(upgrade_database, first_revision_app.state.settings)

    await assert_totals_equal_source_rows(factory)
