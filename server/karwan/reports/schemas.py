import datetime as dt
from uuid import UUID

from karwan.rules import ExpenseCategory, Status
from karwan.schemas import ResponseSchema


class Revenue(ResponseSchema):
    shipping: int
    item: int
    total: int


class DashboardDay(ResponseSchema):
    date: dt.date
    revenue: int
    booked: int
    delivered: int


class DashboardResponse(ResponseSchema):
    status_counts: dict[Status, int]
    delivered_count: int
    revenue: Revenue
    wallet_balance: int
    completion_rate: float | None
    average_delivery_hours: float | None
    days: list[DashboardDay]


class ExpenseTotals(ResponseSchema):
    total: int
    by_category: dict[ExpenseCategory, int]


class ReportDay(ResponseSchema):
    date: dt.date
    revenue: int
    expenses: int


class ReportResponse(ResponseSchema):
    status_counts: dict[Status, int]
    revenue: Revenue
    expenses: ExpenseTotals
    net: int
    days: list[ReportDay]


class BranchFigures(ResponseSchema):
    branch_id: UUID
    booked: int
    delivered: int
    revenue: int
    expenses: int
    wallet_balance: int
    completion_rate: float | None


class BranchComparisonResponse(ResponseSchema):
    items: list[BranchFigures]
