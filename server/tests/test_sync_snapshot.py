"""GET /sync without a cursor: the records that a phone starts from."""

from datetime import timedelta

import pytest

from karwan.dates import get_now
from karwan.handovers.models import Handover
from karwan.rules import Status
from karwan.sync import service
from tests.helpers import (
    list_ids,
    list_synced_shipments,
    pull_all_pages,
    pull_page,
    set_statuses,
)

OLD_TIMES = dict.fromkeys(["created_at", "updated_at"], get_now() - timedelta(days=60))


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)


@pytest.fixture
async def expense(factory, kabul_manager):
    return await factory.create_expense(kabul_manager.user)


@pytest.fixture
async def handover(factory, kabul_manager):
    user = kabul_manager.user
    values = {"expected": 500, "counted": 450, "payment_count": 1, "at": get_now()}
    return await factory.save(
        Handover(branch_id=user.branch_id, driver_id=user.id, received_by=user.id, **values)
    )


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
async def test_large_page_is_compressed_on_request(
    factory, kabul_manager, herat, accepted, expected
):
    await factory.create_shipments(kabul_manager.user, herat, 30)

    response = await kabul_manager.get("/sync", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert len(response.json()["shipments"]) == 30


async def test_small_snapshot_is_one_page_that_resets(kabul_manager, create_shipment):
    await create_shipment()

    page = await pull_page(kabul_manager)

    assert (page["reset"], page["hasMore"]) == (True, False)


async def test_snapshot_has_shipments_with_their_payments(factory, kabul_manager, create_shipment):
    payment = await factory.create_payment(kabul_manager.user, await create_shipment(), 100)

    [shipment] = (await pull_page(kabul_manager))["shipments"]

    assert list_ids(shipment["payments"]) == list_ids([payment])


async def test_snapshot_has_batches_with_their_shipment_ids(
    factory, kabul_manager, herat, create_shipment
):
    batch = await factory.create_batch(kabul_manager.user, herat)
    shipment = await create_shipment(status=Status.WAITING, batch_id=batch.id)

    page = await pull_page(kabul_manager)

    assert page["batches"][0]["shipmentIds"] == list_ids([shipment])


async def test_snapshot_has_expenses(kabul_manager, expense):
    assert list_ids((await pull_page(kabul_manager))["expenses"]) == list_ids([expense])


async def test_snapshot_has_handovers_with_their_difference(kabul_manager, handover):
    assert (await pull_page(kabul_manager))["handovers"][0]["difference"] == -50


async def test_snapshot_has_the_users_of_the_branch(kabul_manager):
    assert list_ids((await pull_page(kabul_manager))["users"]) == list_ids([kabul_manager.user])


async def test_snapshot_has_every_branch(kabul_manager, herat):
    page = await pull_page(kabul_manager)

    assert sorted(branch["code"] for branch in page["branches"]) == ["HEA", "KBL"]


async def test_snapshot_excludes_other_branches(
    factory, kabul_manager, herat, mazar_manager, create_shipment, expense, handover
):
    await factory.create_batch(kabul_manager.user, herat)
    await create_shipment()

    page = await pull_page(mazar_manager)

    assert page["shipments"] + page["batches"] + page["expenses"] + page["handovers"] == []


async def test_administrator_gets_branches_but_no_branch_records(admin, create_shipment, expense):
    await create_shipment()

    page = await pull_page(admin)

    assert len(page["branches"]) == 2
    assert page["shipments"] + page["expenses"] + page["users"] == []


async def test_snapshot_omits_only_settled_old_shipments(
    factory, herat_manager, herat_driver, create_shipment
):
    await create_shipment(status=Status.DELIVERED, **OLD_TIMES)
    recent = await create_shipment(status=Status.DELIVERED)
    still_open = await create_shipment(status=Status.ARRIVED, **OLD_TIMES)
    returning = await create_shipment(status=Status.RETURNED, **OLD_TIMES)
    with_driver_cash = await create_shipment(status=Status.DELIVERED, **OLD_TIMES)
    await factory.create_payment(herat_driver.user, with_driver_cash, 100)

    page = await pull_page(herat_manager)

    expected = [recent, still_open, returning, with_driver_cash]
    assert sorted(list_ids(page["shipments"])) == sorted(list_ids(expected))


async def test_paged_snapshot_resets_once(factory, kabul_manager, herat, small_pages):
    await factory.create_shipments(kabul_manager.user, herat, 5)

    pages = await pull_all_pages(kabul_manager)

    assert [page["reset"] for page in pages] == [True, False, False]


async def test_paged_snapshot_has_each_shipment_once(factory, kabul_manager, herat, small_pages):
    shipments = await factory.create_shipments(kabul_manager.user, herat, 5)

    pages = await pull_all_pages(kabul_manager)

    assert sorted(list_ids(list_synced_shipments(pages))) == sorted(list_ids(shipments))


async def test_paged_snapshot_covers_every_route(
    factory, kabul, herat, mazar, kabul_manager, herat_manager, small_pages
):
    shipments = [
        *await factory.create_shipments(kabul_manager.user, herat, 3),
        *await factory.create_shipments(kabul_manager.user, mazar, 3),
        *await factory.create_shipments(herat_manager.user, kabul, 3),
    ]

    pages = await pull_all_pages(kabul_manager)

    assert sorted(list_ids(list_synced_shipments(pages))) == sorted(list_ids(shipments))


async def test_event_ids_count_within_their_shipment(kabul_manager, create_shipment):
    shipments = [await create_shipment(), await create_shipment()]
    await set_statuses(kabul_manager, shipments, "waiting")

    page = await pull_page(kabul_manager)

    assert [list_ids(shipment["events"]) for shipment in page["shipments"]] == [["1"], ["1"]]


async def test_change_during_a_snapshot_is_pulled_after_it(
    factory, kabul_manager, herat, small_pages
):
    shipments = await factory.create_shipments(kabul_manager.user, herat, 5)
    first_page = await pull_page(kabul_manager)
    await set_statuses(kabul_manager, shipments, "waiting")

    pages = await pull_all_pages(kabul_manager, first_page)

    statuses = {shipment["id"]: shipment["status"] for shipment in list_synced_shipments(pages)}
    assert statuses == dict.fromkeys(list_ids(shipments), "waiting")
