"""Aggregate statements, built once. Every subquery reads one range of a covering index.

Each takes the parameters that `build_parameters` returns.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    CompoundSelect,
    DateTime,
    SQLColumnExpression,
    all_,
    and_,
    any_,
    bindparam,
    cast,
    func,
    select,
    true,
    union_all,
)

from karwan.branches.models import Branch
from karwan.dates import DateRange
from karwan.expenses.models import Expense
from karwan.orm import bind_ids
from karwan.payments.models import Payment, PaymentKind, PaymentState
from karwan.rules import FINAL_STATUSES, OPEN_STATUSES, Status
from karwan.shipments.models import Shipment

BRANCH_IDS = bind_ids("branch_ids")


def build_parameters(
    branches: Sequence[Branch], date_range: DateRange, periods: Sequence[DateRange]
) -> dict[str, Any]:
    return {
        "branch_ids": [branch.id for branch in branches],
        "start": date_range.start,
        "end": date_range.end,
        "first_day": date_range.first_day,
        "last_day": date_range.last_day,
        "starts": [period.start for period in periods],
        "ends": [period.end for period in periods],
    }


def sum_integers(column: SQLColumnExpression[Any]) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(column), 0), BigInteger)


def select_status_counts(*conditions: ColumnElement[bool]) -> CompoundSelect[Any]:
    """(status, count) rows to add up. A shipment between two of the branches counts once."""
    is_outgoing = Shipment.origin_branch_id == any_(BRANCH_IDS)
    is_incoming = and_(
        Shipment.dest_branch_id == any_(BRANCH_IDS), Shipment.origin_branch_id != all_(BRANCH_IDS)
    )
    return union_all(
        *(
            select(Shipment.status, func.count()).where(side, condition).group_by(Shipment.status)
            for side in (is_outgoing, is_incoming)
            for condition in conditions
        )
    )


IS_IN_RANGE = and_(Shipment.range_at >= bindparam("start"), Shipment.range_at < bindparam("end"))
DASHBOARD_STATUS_COUNTS = select_status_counts(
    Shipment.status.in_(OPEN_STATUSES), Shipment.status.in_(FINAL_STATUSES) & IS_IN_RANGE
)
# Listing every status lets the (branch, status, range_at) indexes seek to the range.
REPORT_STATUS_COUNTS = select_status_counts(Shipment.status.in_(Status) & IS_IN_RANGE)

# The bounds come from Python, so no row's timestamp has to be converted to a Kabul day.
TIMESTAMPS = ARRAY(DateTime(timezone=True))
PERIODS = (
    func.unnest(bindparam("starts", type_=TIMESTAMPS), bindparam("ends", type_=TIMESTAMPS))
    .table_valued("start_at", "end_at", with_ordinality="position")
    .render_derived("periods")
)


def match_period(timestamp: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return and_(timestamp >= PERIODS.c.start_at, timestamp < PERIODS.c.end_at)


REVENUE = (
    select(
        func.sum(Payment.amount).filter(Payment.kind == PaymentKind.ITEM).label("item"),
        func.sum(Payment.amount).label("total"),
    )
    .where(
        Payment.branch_id == Branch.id,
        Payment.state == PaymentState.RECORDED,
        match_period(Payment.at),
    )
    .correlate_except(Payment)
    .lateral("revenue")
)
BOOKED_COUNT = (
    select(func.count())
    .where(Shipment.origin_branch_id == Branch.id, match_period(Shipment.created_at))
    .correlate_except(Shipment)
    .scalar_subquery()
)
DELIVERED_COUNT = (
    select(func.count())
    .where(
        Shipment.dest_branch_id == Branch.id,
        Shipment.status == Status.DELIVERED,
        match_period(Shipment.range_at),
    )
    .correlate_except(Shipment)
    .scalar_subquery()
)
BRANCH_REVENUE = (
    select(
        sum_integers(REVENUE.c.item).label("item"), sum_integers(REVENUE.c.total).label("revenue")
    )
    .select_from(PERIODS)
    .outerjoin(Branch, Branch.id == any_(BRANCH_IDS))
    .join(REVENUE, true())
)
BOOKED = sum_integers(BOOKED_COUNT).label("booked")

# One row per period, in the periods' order.
REVENUE_BY_PERIOD = BRANCH_REVENUE.group_by(PERIODS.c.position).order_by(PERIODS.c.position)
ACTIVITY_BY_PERIOD = REVENUE_BY_PERIOD.add_columns(
    BOOKED, sum_integers(DELIVERED_COUNT).label("delivered")
)

IS_EXPENSE_IN_RANGE = Expense.date.between(bindparam("first_day"), bindparam("last_day"))
EXPENSES_BY_DAY_AND_CATEGORY = (
    select(Expense.date, Expense.category, func.sum(Expense.amount))
    .where(Expense.branch_id == any_(BRANCH_IDS), IS_EXPENSE_IN_RANGE)
    .group_by(Expense.date, Expense.category)
)
BRANCH_EXPENSES = (
    select(sum_integers(Expense.amount))
    .where(Expense.branch_id == Branch.id, IS_EXPENSE_IN_RANGE)
    .scalar_subquery()
)
FIGURES_BY_BRANCH = (
    BRANCH_REVENUE.add_columns(
        Branch.id, Branch.wallet_balance, BOOKED, BRANCH_EXPENSES.label("expenses")
    )
    .where(Branch.id.is_not(None))
    .group_by(Branch.id)
    .order_by(Branch.code)
)
