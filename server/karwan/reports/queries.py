"""Aggregate statements, built once. Every subquery reads one range of a covering index.

Each takes the parameters of `build_parameters`, and status counts those of
`build_status_parameters` too.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    DateTime,
    FromClause,
    ScalarSelect,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import array

from karwan.branches.models import Branch
from karwan.branches.queries import IS_IN_SCOPE, SCOPE_BRANCH_ID
from karwan.dates import DateRange
from karwan.employees.performance import BRANCH_TOTALS
from karwan.expenses.models import Expense
from karwan.json_rows import select_json_array
from karwan.payments.models import Payment, PaymentKind, PaymentState
from karwan.rules import FINAL_STATUSES, Status
from karwan.shipments.models import Shipment
from karwan.statements import inline_constant


def build_parameters(branch_id: UUID | None, periods: Sequence[DateRange]) -> dict[str, Any]:
    return {
        "branch_id": branch_id,
        "first_day": periods[0].first_day,
        "last_day": periods[-1].last_day,
        "starts": [period.start for period in periods],
        "ends": [period.end for period in periods],
    }


def build_status_parameters(*, open_range: DateRange, final_range: DateRange) -> dict[str, Any]:
    return {
        "open_start": open_range.start,
        "open_end": open_range.end,
        "final_start": final_range.start,
        "final_end": final_range.end,
    }


def sum_integers(column: SQLColumnExpression[Any]) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(column), 0), BigInteger)


TIMESTAMP = DateTime(timezone=True)
# The bounds come from Python, so no row's timestamp has to be converted to a Kabul day.
STARTS = bindparam("starts", type_=ARRAY(TIMESTAMP))
ENDS = bindparam("ends", type_=ARRAY(TIMESTAMP))
PERIODS = (
    func.unnest(STARTS, ENDS)
    .table_valued("start_at", "end_at", with_ordinality="position")
    .render_derived("periods")
)


def match_period(
    timestamp: SQLColumnExpression[Any], periods: FromClause = PERIODS
) -> ColumnElement[bool]:
    return and_(timestamp >= periods.c.start_at, timestamp < periods.c.end_at)


def select_revenue(kind: PaymentKind) -> ScalarSelect[int]:
    return (
        select(func.sum(Payment.amount))
        .where(
            Payment.branch_id == Branch.id,
            Payment.kind == inline_constant(kind),
            Payment.state == inline_constant(PaymentState.RECORDED),
            match_period(Payment.at),
        )
        .correlate_except(Payment)
        .scalar_subquery()
    )


def count_shipments(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).correlate_except(Shipment).scalar_subquery()


STATUSES = (
    func.unnest(array([inline_constant(status) for status in Status]))
    .table_valued("status")
    .render_derived("statuses")
)
IS_FINAL = STATUSES.c.status.in_([inline_constant(status) for status in FINAL_STATUSES])
STATUS_PERIODS = select(
    STATUSES.c.status,
    *(
        case(
            (IS_FINAL, bindparam(f"final_{bound}", type_=TIMESTAMP)),
            else_=bindparam(f"open_{bound}", type_=TIMESTAMP),
        ).label(f"{bound}_at")
        for bound in ("start", "end")
    ),
).subquery("status_periods")
IS_COUNTED = and_(
    Shipment.status == STATUS_PERIODS.c.status, match_period(Shipment.range_at, STATUS_PERIODS)
)
OUTGOING_COUNT = count_shipments(Shipment.origin_branch_id == Branch.id, IS_COUNTED)
# Zero for the whole company, where every shipment is already counted as outgoing.
INCOMING_COUNT = count_shipments(
    Shipment.dest_branch_id == SCOPE_BRANCH_ID,
    Shipment.origin_branch_id != SCOPE_BRANCH_ID,
    IS_COUNTED,
)
STATUS_COUNTS = (
    select(STATUS_PERIODS.c.status, sum_integers(OUTGOING_COUNT + INCOMING_COUNT).label("total"))
    .select_from(STATUS_PERIODS)
    .outerjoin(Branch, IS_IN_SCOPE)
    .group_by(STATUS_PERIODS.c.status)
)

BOOKED_COUNT = count_shipments(
    Shipment.origin_branch_id == Branch.id, match_period(Shipment.created_at)
)
DELIVERED_COUNT = count_shipments(
    Shipment.dest_branch_id == Branch.id,
    Shipment.status == inline_constant(Status.DELIVERED),
    match_period(Shipment.range_at),
)
BOOKED = sum_integers(BOOKED_COUNT).label("booked")
# The outer join keeps every period while the company has no branch.
BRANCH_REVENUE = (
    select(*(sum_integers(select_revenue(kind)).label(kind.value) for kind in PaymentKind))
    .select_from(PERIODS)
    .outerjoin(Branch, IS_IN_SCOPE)
)

# One row per period, in the periods' order.
REVENUE_BY_PERIOD = BRANCH_REVENUE.group_by(PERIODS.c.position).order_by(PERIODS.c.position)
ACTIVITY_BY_PERIOD = REVENUE_BY_PERIOD.add_columns(
    BOOKED,
    sum_integers(DELIVERED_COUNT).label("delivered"),
    sum_integers(Branch.wallet_balance).label("wallet_balance"),
)
# One round trip and one snapshot. It also takes the parameters of BRANCH_TOTALS.
DASHBOARD = select(*map(select_json_array, (ACTIVITY_BY_PERIOD, STATUS_COUNTS, BRANCH_TOTALS)))

IS_EXPENSE_IN_RANGE = Expense.date.between(bindparam("first_day"), bindparam("last_day"))
EXPENSES_BY_DAY_AND_CATEGORY = (
    select(Expense.date, Expense.category, func.sum(Expense.amount))
    .join(Branch, Branch.id == Expense.branch_id)
    .where(IS_IN_SCOPE, IS_EXPENSE_IN_RANGE)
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
