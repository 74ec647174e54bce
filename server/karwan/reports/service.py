from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.branches.models import Branch
from karwan.dates import MAX_DATE, MIN_DATE, DateRange, get_today
from karwan.employees import performance
from karwan.reports import queries
from karwan.reports.schemas import (
    BranchComparisonResponse,
    BranchFigures,
    DashboardDay,
    DashboardResponse,
    ExpenseTotals,
    ReportDay,
    ReportResponse,
    Revenue,
)
from karwan.rules import ExpenseCategory, Status
from karwan.statements import fetch_rows

CHART_DAY_COUNT = 14
ALL_TIME = DateRange(MIN_DATE, MAX_DATE)


async def load_branches(session: AsyncSession, branch_id: UUID | None) -> Sequence[Branch]:
    """The one branch, or all of them when `branch_id` is None."""
    statement = select(Branch).order_by(Branch.code)
    if branch_id:
        statement = statement.where(Branch.id == branch_id)
    return (await session.scalars(statement)).all()


def read_status_counts(rows: Iterable[Mapping[Any, Any]]) -> dict[Status, int]:
    counts = {row["status"]: row["total"] for row in rows}
    return {status: counts[status] for status in Status}


def build_revenue(*, shipping: int, item: int) -> Revenue:
    return Revenue(shipping=shipping, item=item, total=shipping + item)


async def load_dashboard(
    session: AsyncSession, branch_id: UUID | None, date_range: DateRange
) -> DashboardResponse:
    today = get_today()
    days = DateRange(today - timedelta(days=CHART_DAY_COUNT - 1), today).list_days()
    periods = [date_range, *(DateRange(day, day) for day in days)]
    parameters = (
        queries.build_parameters(branch_id, periods)
        | queries.build_status_parameters(open_range=ALL_TIME, final_range=date_range)
        | performance.build_parameters(date_range)
    )
    [figures] = await fetch_rows(session, queries.DASHBOARD, parameters)
    (range_row, *day_rows), status_rows, delivery_rows = figures
    deliveries = performance.sum_totals(map(performance.read_totals, delivery_rows))
    return DashboardResponse(
        status_counts=read_status_counts(status_rows),
        delivered_count=range_row["delivered"],
        revenue=build_revenue(shipping=range_row["shipping"], item=range_row["item"]),
        wallet_balance=range_row["wallet_balance"],
        completion_rate=deliveries.completion_rate,
        average_delivery_hours=deliveries.average_delivery_hours,
        days=[
            DashboardDay(
                date=day,
                revenue=row["shipping"] + row["item"],
                booked=row["booked"],
                delivered=row["delivered"],
            )
            for day, row in zip(days, day_rows, strict=True)
        ],
    )


async def load_report(
    session: AsyncSession, branch_id: UUID | None, date_range: DateRange
) -> ReportResponse:
    days = date_range.list_days()
    periods = [DateRange(day, day) for day in days]
    parameters = queries.build_parameters(branch_id, periods)
    day_rows = (await session.execute(queries.REVENUE_BY_PERIOD, parameters)).all()
    revenue = build_revenue(
        shipping=sum(row.shipping for row in day_rows), item=sum(row.item for row in day_rows)
    )
    expenses_by_day: Counter[date] = Counter()
    expenses_by_category = dict.fromkeys(ExpenseCategory, 0)
    expense_rows = await session.execute(queries.EXPENSES_BY_DAY_AND_CATEGORY, parameters)
    for day, category, amount in expense_rows:
        expenses_by_day[day] += amount
        expenses_by_category[category] += amount
    expenses = ExpenseTotals(total=expenses_by_day.total(), by_category=expenses_by_category)
    parameters |= queries.build_status_parameters(open_range=date_range, final_range=date_range)
    status_rows = await session.execute(queries.STATUS_COUNTS, parameters)
    return ReportResponse(
        status_counts=read_status_counts(status_rows.mappings()),
        revenue=revenue,
        expenses=expenses,
        net=revenue.total - expenses.total,
        days=[
            ReportDay(date=day, revenue=row.shipping + row.item, expenses=expenses_by_day[day])
            for day, row in zip(days, day_rows, strict=True)
        ],
    )


async def compare_branches(
    session: AsyncSession, date_range: DateRange
) -> BranchComparisonResponse:
    parameters = queries.build_parameters(None, [date_range])
    deliveries = await performance.load_branch_totals(session, date_range, None)
    return BranchComparisonResponse(
        items=[
            BranchFigures(
                branch_id=row.id,
                booked=row.booked,
                delivered=deliveries[row.id].delivered,
                revenue=row.shipping + row.item,
                expenses=row.expenses,
                wallet_balance=row.wallet_balance,
                completion_rate=deliveries[row.id].completion_rate,
            )
            for row in await session.execute(queries.FIGURES_BY_BRANCH, parameters)
        ]
    )
