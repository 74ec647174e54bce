from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.branches.models import Branch
from karwan.dates import DateRange, get_today
from karwan.employees import performance
from karwan.reports import queries
from karwan.reports.models import INCOMING_METRICS, OUTGOING_METRICS, Metric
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


async def load_branches(session: AsyncSession, branch_id: UUID | None) -> Sequence[Branch]:
    """The one branch, or all of them when `branch_id` is None."""
    statement = select(Branch).order_by(Branch.code)
    if branch_id:
        statement = statement.where(Branch.id == branch_id)
    return (await session.scalars(statement)).all()


def build_scope_parameters(branch_id: UUID | None, date_range: DateRange) -> dict[str, Any]:
    return {
        "branch_id": branch_id,
        "first_day": date_range.first_day,
        "last_day": date_range.last_day,
    }


def read_status_counts(totals: Mapping[str, int], branch_id: UUID | None) -> dict[Status, int]:
    # For the whole company, every shipment is already counted as outgoing.
    sides = (OUTGOING_METRICS, INCOMING_METRICS) if branch_id else (OUTGOING_METRICS,)
    return {status: sum(totals.get(side[status], 0) for side in sides) for status in Status}


def read_revenue(totals: Mapping[str, int]) -> Revenue:
    shipping, item = totals.get(Metric.SHIPPING, 0), totals.get(Metric.ITEM, 0)
    return Revenue(shipping=shipping, item=item, total=shipping + item)


def get_day_total(totals_by_day: Mapping[str, int], day: date) -> int:
    return totals_by_day.get(day.isoformat(), 0)


async def load_dashboard(
    session: AsyncSession, branch_id: UUID | None, date_range: DateRange
) -> DashboardResponse:
    today = get_today()
    chart_range = DateRange(today - timedelta(days=CHART_DAY_COUNT - 1), today)
    parameters = {
        **build_scope_parameters(branch_id, date_range),
        **performance.build_totals_parameters(date_range),
        "chart_first_day": chart_range.first_day,
        "chart_last_day": chart_range.last_day,
    }
    [figures] = await fetch_rows(session, queries.DASHBOARD, parameters)
    deliveries = performance.sum_totals(map(performance.read_totals, figures.delivery_totals))
    return DashboardResponse(
        status_counts=read_status_counts(figures.open_totals | figures.range_totals, branch_id),
        delivered_count=deliveries.delivered,
        revenue=read_revenue(figures.range_totals),
        wallet_balance=figures.wallet_balance,
        completion_rate=deliveries.completion_rate,
        average_delivery_hours=deliveries.average_delivery_hours,
        days=[
            DashboardDay(
                date=day,
                revenue=get_day_total(figures.revenue_by_day, day),
                booked=get_day_total(figures.booked_by_day, day),
                delivered=get_day_total(figures.delivered_by_day, day),
            )
            for day in chart_range.list_days()
        ],
    )


async def load_report(
    session: AsyncSession, branch_id: UUID | None, date_range: DateRange
) -> ReportResponse:
    [figures] = await fetch_rows(
        session, queries.REPORT, build_scope_parameters(branch_id, date_range)
    )
    revenue = read_revenue(figures.range_totals)
    expenses = ExpenseTotals(
        total=sum(figures.expenses_by_category.values()),
        by_category=dict.fromkeys(ExpenseCategory, 0) | figures.expenses_by_category,
    )
    return ReportResponse(
        status_counts=read_status_counts(figures.range_totals, branch_id),
        revenue=revenue,
        expenses=expenses,
        net=revenue.total - expenses.total,
        days=[
            ReportDay(
                date=day,
                revenue=get_day_total(figures.revenue_by_day, day),
                expenses=get_day_total(figures.expenses_by_day, day),
            )
            for day in date_range.list_days()
        ],
    )


async def compare_branches(
    session: AsyncSession, date_range: DateRange
) -> BranchComparisonResponse:
    parameters = build_scope_parameters(None, date_range)
    deliveries = await performance.load_branch_totals(session, date_range, None)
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
