"""Delivery figures of drivers and branches. Each subquery reads one index range."""

from collections.abc import Iterable, Mapping
from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    and_,
    bindparam,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.branches.models import Branch
from karwan.branches.queries import IS_IN_SCOPE
from karwan.dates import DateRange, get_now
from karwan.employees.schemas import DriverPerformance
from karwan.rules import ASSIGNED_STATUSES, LIMITS, Role, Status
from karwan.shipments.models import Shipment, StatusEvent
from karwan.statements import inline_constant
from karwan.users.models import User
from karwan.users.queries import match_staff

SECONDS_PER_HOUR = 3600


class DeliveryTotals(NamedTuple):
    delivered: int = 0
    returned: int = 0
    overdue: int = 0
    # Deliveries that followed an assignment, which excludes counter pickups.
    timed_delivery_count: int = 0
    delivery_seconds: float = 0

    @property
    def completion_rate(self) -> float | None:
        denominator = self.delivered + self.returned + self.overdue
        return self.delivered / denominator if denominator else None

    @property
    def average_delivery_hours(self) -> float | None:
        if not self.timed_delivery_count:
            return None
        return self.delivery_seconds / self.timed_delivery_count / SECONDS_PER_HOUR


def sum_totals(totals: Iterable[DeliveryTotals]) -> DeliveryTotals:
    return DeliveryTotals(*map(sum, zip(*totals, strict=True)))


def build_totals_parameters(date_range: DateRange) -> dict[str, Any]:
    """An assignment made after `date_range` is not overdue in it."""
    cutoff = min(get_now() - timedelta(hours=LIMITS.overdue_hours), date_range.end)
    return {"start": date_range.start, "end": date_range.end, "overdue_cutoff": cutoff}


def match_closed(status: Status) -> ColumnElement[bool]:
    return and_(
        Shipment.status == inline_constant(status),
        Shipment.range_at >= bindparam("start"),
        Shipment.range_at < bindparam("end"),
    )


def select_delivered(is_owner: ColumnElement[bool]) -> FromClause:
    # Two phones' clocks can put a delivery before its assignment.
    duration = func.greatest(Shipment.range_at - Shipment.assigned_at, timedelta())
    return (
        select(
            func.count().label("delivered"),
            func.count(Shipment.assigned_at).label("timed_delivery_count"),
            func.coalesce(func.date_part("epoch", func.sum(duration)), 0).label("delivery_seconds"),
        )
        .where(is_owner, match_closed(Status.DELIVERED))
        .lateral()
    )


def select_returned(is_owner: ColumnElement[bool]) -> FromClause:
    return (
        select(func.count().label("returned"))
        .where(is_owner, match_closed(Status.RETURNED))
        .lateral()
    )


def select_load(is_owner: ColumnElement[bool]) -> FromClause:
    return (
        select(
            func.count().label("active_load"),
            func.count()
            .filter(Shipment.assigned_at < bindparam("overdue_cutoff"))
            .label("overdue"),
        )
        .where(
            is_owner, Shipment.status.in_([inline_constant(status) for status in ASSIGNED_STATUSES])
        )
        .lateral()
    )


def add_totals(
    owners: Select[*tuple[Any, ...]], is_owner: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    for select_totals in (select_delivered, select_returned, select_load):
        totals = select_totals(is_owner)
        owners = owners.join(totals, true()).add_columns(*totals.c)
    return owners


BRANCH_TOTALS = add_totals(
    select(Branch.id).select_from(Branch).where(IS_IN_SCOPE), Shipment.dest_branch_id == Branch.id
)


def read_totals(row: Mapping[Any, Any]) -> DeliveryTotals:
    return DeliveryTotals(*(row[name] for name in DeliveryTotals._fields))


async def load_branch_totals(
    session: AsyncSession, date_range: DateRange, branch_id: UUID | None
) -> dict[UUID, DeliveryTotals]:
    """Totals of `branch_id` (None: every branch) as a destination, counter pickups included.

    `sum_totals(result.values())` gives the figures of the whole scope.
    """
    rows = await session.execute(
        BRANCH_TOTALS, {"branch_id": branch_id, **build_totals_parameters(date_range)}
    )
    return {row["id"]: read_totals(row) for row in rows.mappings()}


async def load_driver_performance(
    session: AsyncSession, date_range: DateRange, branch_id: UUID | None
) -> list[DriverPerformance]:
    """One row per driver of `branch_id` (None: every branch), and per other user with work."""
    assigned = select(func.count(StatusEvent.shipment_id.distinct())).where(
        StatusEvent.assignee_id == User.id,
        literal_column("to_status = 'assigned' AND kind = 'status'"),
        date_range.contains(StatusEvent.at),
    )
    users = (
        select(User.id, User.name, User.role, User.branch_id, User.active)
        .add_columns(assigned.scalar_subquery().label("assigned"))
        .select_from(User)
        .where(match_staff(branch_id))
        .order_by(User.name, User.id)
    )
    items = []
    for row in await session.execute(
        add_totals(users, Shipment.assignee_id == User.id), build_totals_parameters(date_range)
    ):
        totals = read_totals(row._mapping)
        if row.role is Role.DRIVER or row.assigned or row.active_load or totals != DeliveryTotals():
            items.append(
                DriverPerformance(
                    user_id=row.id,
                    name=row.name,
                    branch_id=row.branch_id,
                    active=row.active,
                    assigned=row.assigned,
                    delivered=totals.delivered,
                    returned=totals.returned,
                    overdue=totals.overdue,
                    active_load=row.active_load,
                    completion_rate=totals.completion_rate,
                    average_delivery_hours=totals.average_delivery_hours,
                )
            )
    return items
