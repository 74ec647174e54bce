"""The filters, pagination and count of GET /shipments."""

from datetime import datetime, timedelta

import pytest

from karwan.dates import MAX_ACTION_AGE, get_now
from karwan.rules import Status
from tests.helpers import find_shipment_ids, list_ids


async def test_foreign_branch_lists_nothing(mazar_manager, create_shipment):
    await create_shipment()

    assert await find_shipment_ids(mazar_manager) == []


async def test_list_filters_by_several_statuses(kabul_manager, create_shipment):
    await create_shipment()
    waiting = await create_shipment(status=Status.WAITING)
    arrived = await create_shipment(status=Status.ARRIVED)

    found_ids = await find_shipment_ids(kabul_manager, status=["waiting", "arrived"])

    assert found_ids == list_ids([arrived, waiting])


async def test_local_shipment_is_listed_once(factory, herat, herat_manager, create_shipment):
    incoming = await create_shipment()
    local = await factory.create_shipment(herat_manager.user, herat)

    assert await find_shipment_ids(herat_manager) == list_ids([local, incoming])


async def test_local_shipment_matches_both_directions(
    factory, herat, herat_manager, create_shipment
):
    incoming = await create_shipment()
    local = await factory.create_shipment(herat_manager.user, herat)

    incoming_ids = await find_shipment_ids(herat_manager, direction="incoming")
    outgoing_ids = await find_shipment_ids(herat_manager, direction="outgoing")

    assert incoming_ids == list_ids([local, incoming])
    assert outgoing_ids == list_ids([local])


async def test_date_filter_uses_kabul_days(kabul_manager, create_shipment):
    midnight = datetime.fromisoformat("2027-01-10T19:30:00Z")
    before = await create_shipment(created_at=midnight - timedelta(seconds=1))
    after = await create_shipment(created_at=midnight)

    assert await find_shipment_ids(kabul_manager, to="2027-01-10") == list_ids([before])
    assert await find_shipment_ids(kabul_manager, **{"from": "2027-01-11"}) == list_ids([after])


async def test_date_filter_uses_the_closing_time_of_a_final_shipment(
    kabul_manager, create_shipment
):
    times = {
        "created_at": datetime.fromisoformat("2027-01-01T08:00:00Z"),
        "status_at": datetime.fromisoformat("2027-01-05T08:00:00Z"),
    }
    await create_shipment(status=Status.ARRIVED, **times)
    delivered = await create_shipment(status=Status.DELIVERED, **times)

    assert await find_shipment_ids(kabul_manager, **{"from": "2027-01-05"}) == list_ids([delivered])


async def test_date_filter_finds_a_closing_backdated_before_the_booking(
    kabul_manager, create_shipment
):
    closed_at = datetime.fromisoformat("2027-01-01T08:00:00Z")
    cancelled = await create_shipment(
        status=Status.CANCELLED, status_at=closed_at, created_at=closed_at + MAX_ACTION_AGE
    )

    assert await find_shipment_ids(kabul_manager, to="2027-01-01") == list_ids([cancelled])


async def test_pages_cover_both_directions_with_equal_times(
    factory, kabul, herat, kabul_manager, herat_manager
):
    created_at = get_now()
    shipments = [
        *await factory.create_shipments(kabul_manager.user, herat, 4, created_at=created_at),
        *await factory.create_shipments(herat_manager.user, kabul, 3, created_at=created_at),
    ]

    page = (await kabul_manager.get("/shipments?limit=2")).json()
    found_ids = list_ids(page["items"])
    while page["nextCursor"]:
        page = (await kabul_manager.get(f"/shipments?limit=2&cursor={page['nextCursor']}")).json()
        found_ids += list_ids(page["items"])

    assert found_ids == sorted(list_ids(shipments), reverse=True)


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ("cursor=text", "cursor"),
        ("status=lost", "status"),
        ("from=1405-10-21", "from"),
        ("from=2027-01-02&to=2027-01-01", "from"),
    ],
)
async def test_invalid_query_names_its_parameter(kabul_manager, query, field):
    response = await kabul_manager.get(f"/shipments?{query}")

    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [
        ({}, 3),
        ({"status": "waiting"}, 2),
        ({"direction": "incoming"}, 0),
        ({"to": "2020-01-01"}, 0),
    ],
)
async def test_count_follows_the_filter(kabul_manager, create_shipment, params, expected_count):
    for status in (Status.PENDING, Status.WAITING, Status.WAITING):
        await create_shipment(status=status)

    response = await kabul_manager.get("/shipments/count", params=params)

    assert response.json() == {"count": expected_count}
