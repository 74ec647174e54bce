import datetime as dt
from uuid import UUID

from karwan.rules import ExpenseCategory
from karwan.schemas import ResponseSchema


class ExpenseResponse(ResponseSchema):
    id: UUID
    branch_id: UUID
    category: ExpenseCategory
    amount: int
    date: dt.date
    note: str
    has_receipt: bool
    created_by: UUID
    created_by_name: str
    created_at: dt.datetime
