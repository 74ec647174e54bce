from datetime import timedelta

import pytest

from karwan.database import open_transaction
from karwan.dates import DateRange, get_now, get_today
from karwan.employees.performance import load_branch_totals, load_driver_performance, sum_totals
from karwan.rules import Role, Status
from karwan.shipments.models import EventKind, StatusEvent

LAST_WEEK = DateRange(get_today() - timedelta(days=7), get_today() + timedelta(days=1))


def get_past_time(hours):
    return get_now() - timedelta(hours=hours)


@pytest.fixture
def create_assignment(create_shipment, herat_driver):
    return lambda status, **overrides: create_shipment(
        status=status, assignee_id=herat_driver.user.id, **overrides
    )


@pytest.fixture
def load_driver(engine, herat):
    async def load_only_driver(date_range=LAST_WEEK):
        async with open_transaction(engine) as session:
            (driver,) = await load_driver_performance(session, date_range, herat.id)
        return driver

    return load_only_driver


@pytest.fixture
def load_totals(engine):
    async def load_summed_totals(branch):
        async with open_transaction(engine) as session:
            totals = await load_branch_totals(session, LAST_WEEK, branch and branch.id)
        return sum_totals(totals.values())

    return load_summed_totals


async def test_completion_rate_counts_returns_and_overdue_assignments(
    create_assignment, load_driver
):
    for _ in range(8):
        await create_assignment(Status.DELIVERED)
    await create_assignment(Status.RETURNED)
    await create_assignment(Status.OUT_FOR_DELIVERY, assigned_at=get_past_time(49))

    assert (await load_driver()).completion_rate == 0.8


async def test_assignment_under_48_hours_is_active_but_not_overdue(create_assignment, load_driver):
    await create_assignment(Status.ASSIGNED, assigned_at=get_past_time(47))

    driver = await load_driver()

    assert (driver.active_load, driver.overdue) == (1, 0)


async def test_assignment_after_the_range_is_not_overdue_in_it(create_assignment, load_driver):
    await create_assignment(Status.ASSIGNED, assigned_at=get_past_time(72))
    day = get_today() - timedelta(days=10)

    assert (await load_driver(DateRange(day, day))).overdue == 0


async def test_driver_without_assignments_has_no_rate_or_hours(herat_driver, load_driver):
    driver = await load_driver()

    assert (driver.completion_rate, driver.average_delivery_hours) == (None, None)


async def test_delivery_hours_are_measured_from_the_last_assignment(create_assignment, load_driver):
    now = get_now()
    for hours in (2, 4):
        assigned_at = now - timedelta(hours=hours)
        await create_assignment(Status.DELIVERED, status_at=now, assigned_at=assigned_at)

    assert (await load_driver()).average_delivery_hours == 3


async def test_delivery_timed_before_its_assignment_takes_zero_hours(
    create_assignment, load_driver
):
    await create_assignment(Status.DELIVERED, status_at=get_past_time(1), assigned_at=get_now())

    assert (await load_driver()).average_delivery_hours == 0


async def test_delivery_outside_the_range_is_not_counted(create_assignment, load_driver):
    await create_assignment(Status.DELIVERED, status_at=get_past_time(24 * 9))

    assert (await load_driver()).delivered == 0


async def test_repeated_assignment_of_one_shipment_counts_once(
    factory, create_assignment, herat_driver, load_driver
):
    shipment = await create_assignment(Status.ASSIGNED)
    for hours in (1, 2):
        event = StatusEvent(
            shipment_id=shipment.id,
            kind=EventKind.STATUS,
            to_status=Status.ASSIGNED,
            by_user_id=shipment.created_by,
            assignee_id=herat_driver.user.id,
            at=get_past_time(hours),
        )
        await factory.save(event)

    assert (await load_driver()).assigned == 1


async def test_supervisor_is_listed_only_with_assignments(
    factory, herat, herat_manager, create_shipment, load_driver
):
    supervisor = await factory.create_user(Role.SUPERVISOR, herat)
    await create_shipment(status=Status.ASSIGNED, assignee_id=supervisor.id)

    assert (await load_driver()).user_id == supervisor.id


async def test_counter_pickup_counts_for_no_driver(create_shipment, herat_driver, load_driver):
    await create_shipment(status=Status.DELIVERED, recipient_name="Farid")

    assert (await load_driver()).delivered == 0


async def test_counter_pickup_counts_for_the_branch_without_hours(
    create_shipment, herat, load_totals
):
    await create_shipment(status=Status.DELIVERED, recipient_name="Farid")

    totals = await load_totals(herat)

    assert (totals.completion_rate, totals.average_delivery_hours) == (1, None)


async def test_delivery_does_not_count_for_the_origin(create_assignment, kabul, load_totals):
    await create_assignment(Status.DELIVERED)

    assert (await load_totals(kabul)).delivered == 0


async def test_company_totals_sum_the_branches(
    factory, create_assignment, herat_manager, kabul, load_totals
):
    await create_assignment(Status.DELIVERED)
    await factory.create_shipment(herat_manager.user, kabul, status=Status.RETURNED)

    assert (await load_totals(None)).completion_rate == 0.5
