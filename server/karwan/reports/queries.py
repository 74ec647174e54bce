"""Aggregate statements, built once. Each is one round trip, so its figures share a snapshot.

All take `first_day` and `last_day`; DASHBOARD and REPORT also `branch_id` (None: every branch).
"""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    SQLColumnExpression,
    bindparam,
    cast,
    func,
    select,
)

from karwan.branches.models import Branch
from karwan.branches.queries import IS_IN_SCOPE
from karwan.employees.performance import BRANCH_TOTALS
from karwan.expenses.models import Expense
from karwan.json_rows import select_json_array, select_json_object
from karwan.reports.models import INCOMING_METRICS, OUTGOING_METRICS, DailyTotal, Metric
from karwan.rules import FINAL_STATUSES, OPEN_STATUSES, Status
from karwan.statements import inline_constant

REVENUE_METRICS = (Metric.SHIPPING, Metric.ITEM)
FIRST_DAY = bindparam("first_day", type_=Date)
LAST_DAY = bindparam("last_day", type_=Date)
IS_TOTAL_IN_RANGE = DailyTotal.day.between(FIRST_DAY, LAST_DAY)
IS_IN_CHART = DailyTotal.day.between(bindparam("chart_first_day"), bindparam("chart_last_day"))
IS_EXPENSE_IN_RANGE = Expense.date.between(FIRST_DAY, LAST_DAY)


def sum_integers(column: SQLColumnExpression[Any]) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(column), 0), BigInteger)


def list_status_metrics(statuses: Iterable[Status]) -> list[str]:
    sides = (OUTGOING_METRICS, INCOMING_METRICS)
    return [side[status] for status in statuses for side in sides]


def match_metrics(metrics: Iterable[str]) -> ColumnElement[bool]:
    return DailyTotal.metric.in_([inline_constant(metric) for metric in metrics])


def select_totals_by(
    key: SQLColumnExpression[Any], metrics: Iterable[str], *conditions: ColumnElement[bool]
) -> ColumnElement[Any]:
    """Select a JSON object with the sum of `metrics` for each value of `key`."""
    return select_json_object(
        select(key, sum_integers(DailyTotal.value))
        .join(Branch, Branch.id == DailyTotal.branch_id)
        .where(IS_IN_SCOPE, match_metrics(metrics), *conditions)
        .group_by(key)
    )


def select_expenses_by(key: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return select_json_object(
        select(key, sum_integers(Expense.amount))
        .join(Branch, Branch.id == Expense.branch_id)
        .where(IS_IN_SCOPE, IS_EXPENSE_IN_RANGE)
        .group_by(key)
    )


def select_range_totals(statuses: Iterable[Status]) -> ColumnElement[Any]:
    """Select a JSON object by metric, with the range's revenue and its counts of `statuses`."""
    metrics = [*REVENUE_METRICS, *list_status_metrics(statuses)]
    return select_totals_by(DailyTotal.metric, metrics, IS_TOTAL_IN_RANGE)


def select_branch_total(metrics: Iterable[str]) -> ColumnElement[int]:
    return (
        select(sum_integers(DailyTotal.value))
        .where(DailyTotal.branch_id == Branch.id, match_metrics(metrics), IS_TOTAL_IN_RANGE)
        .scalar_subquery()
    )


# It also takes `chart_first_day`, `chart_last_day` and the parameters of BRANCH_TOTALS.
DASHBOARD = select(
    select_range_totals(FINAL_STATUSES).label("range_totals"),
    select_totals_by(DailyTotal.metric, list_status_metrics(OPEN_STATUSES)).label("open_totals"),
    select_totals_by(DailyTotal.day, REVENUE_METRICS, IS_IN_CHART).label("revenue_by_day"),
    select_totals_by(DailyTotal.day, [Metric.BOOKED], IS_IN_CHART).label("booked_by_day"),
    select_totals_by(DailyTotal.day, [Metric.DELIVERED], IS_IN_CHART).label("delivered_by_day"),
    select(sum_integers(Branch.wallet_balance)).where(IS_IN_SCOPE).label("wallet_balance"),
    select_json_array(BRANCH_TOTALS).label("delivery_totals"),
)

REPORT = select(
    select_range_totals(Status).label("range_totals"),
    select_totals_by(DailyTotal.day, REVENUE_METRICS, IS_TOTAL_IN_RANGE).label("revenue_by_day"),
    select_expenses_by(Expense.date).label("expenses_by_day"),
    select_expenses_by(Expense.category).label("expenses_by_category"),
)

FIGURES_BY_BRANCH = select(
    Branch.id,
    Branch.wallet_balance,
    select_branch_total([Metric.BOOKED]).label("booked"),
    select_branch_total(REVENUE_METRICS).label("revenue"),
    select(sum_integers(Expense.amount))
    .where(Expense.branch_id == Branch.id, IS_EXPENSE_IN_RANGE)
    .label("expenses"),
).order_by(Branch.code)
