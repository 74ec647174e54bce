from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.branches.models import Branch
from karwan.dates import DateRange, get_today
from karwan.employees.performance import load_branch_totals, sum_totals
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

CHART_DAY_COUNT = 14


async def load_branches(session: AsyncSession, branch_id: UUID | None) -> Sequence[Branch]:
    """The one branch, or all of them when `branch_id` is None."""
    statement = select(Branch).order_by(Branch.code)
    if branch_id:
        statement = statement.where(Branch.id == branch_id)
    return (await session.scalars(statement)).all()


async def count_statuses(
    session: AsyncSession, statement: Executable, parameters: dict[str, Any]
) -> dict[Status, int]:
    counts = dict.fromkeys(Status, 0)
    for status, shipment_count in await session.execute(statement, parameters):
        counts[status] += shipment_count
    return counts


def build_revenue(*, item: int, total: int) -> Revenue:
    return Revenue(shipping=total - item, item=item, total=total)


async def load_dashboard(
    session: AsyncSession, branch_id: UUID | None, date_range: DateRange
) -> DashboardResponse:
    branches = await load_branches(session, branch_id)
    today = get_today()
    days = DateRange(today - timedelta(days=CHART_DAY_COUNT - 1), today).list_days()
    periods = [date_range, *(DateRange(day, day) for day in days)]
    parameters = queries.build_parameters(branches, date_range, periods)
    range_row, *day_rows = await session.execute(queries.ACTIVITY_BY_PERIOD, parameters)
    deliveries = sum_totals((await load_branch_totals(session, date_range, branch_id)).values())
    return DashboardResponse(
        status_counts=await count_statuses(session, queries.DASHBOARD_STATUS_COUNTS, parameters),
        delivered_count=range_row.delivered,
        revenue=build_revenue(item=range_row.item, total=range_row.revenue),
        wallet_balance=sum(branch.wallet_balance for branch in branches),
        completion_rate=deliveries.completion_rate,
        average_delivery_hours=deliveries.average_delivery_hours,
        days=[
            DashboardDay(date=day, revenue=row.revenue, booked=row.booked, delivered=row.delivered)
            for day, row in zip(days, day_rows, strict=True)
        ],
    )


async def load_report(
    session: AsyncSession, branches: Sequence[Branch], date_range: DateRange
) -> ReportResponse:
    days = date_range.list_days()
    periods = [DateRange(day, day) for day in days]
    parameters = queries.build_parameters(branches, date_range, periods)
    day_rows = (await session.execute(queries.REVENUE_BY_PERIOD, parameters)).all()
    revenue = build_revenue(
        item=sum(row.item for row in day_rows), total=sum(row.revenue for row in day_rows)
    )
    expenses_by_day: Counter[date] = Counter()
    expenses_by_category = dict.fromkeys(ExpenseCategory, 0)
    expense_rows = await session.execute(queries.EXPENSES_BY_DAY_AND_CATEGORY, parameters)
    for day, category, amount in expense_rows:
        expenses_by_day[day] += amount
        expenses_by_category[category] += amount
    expenses = ExpenseTotals(total=expenses_by_day.total(), by_category=expenses_by_category)
    return ReportResponse(
        status_counts=await count_statuses(session, queries.REPORT_STATUS_COUNTS, parameters),
        revenue=revenue,
        expenses=expenses,
        net=revenue.total - expenses.total,
        days=[
            ReportDay(date=day, revenue=row.revenue, expenses=expenses_by_day[day])
            for day, row in zip(days, day_rows, strict=True)
        ],
    )


async def compare_branches(
    session: AsyncSession, date_range: DateRange
) -> BranchComparisonResponse:
    branches = await load_branches(session, None)
    parameters = queries.build_parameters(branches, date_range, [date_range])
    deliveries = await load_branch_totals(session, date_range, None)
    return BranchComparisonResponse(
        items=[
            BranchFigures(
                branch_id=row.id,
                booked=row.booked,
                delivered=deliveries[row.id].delivered,
                revenue=row.revenue,
                expenses=row.expenses,
                wallet_balance=row.wallet_balance,
                completion_rate=deliveries[row.id].completion_rate,
            )
            for row in await session.execute(queries.FIGURES_BY_BRANCH, parameters)
        ]
    )
