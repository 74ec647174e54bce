import datetime as dt
from uuid import UUID

from fastapi import UploadFile

from karwan.rules import ExpenseCategory
from karwan.schemas import Day, Note, PositiveAmount, QueuedRequest, ResponseSchema


class ExpenseUpdate(QueuedRequest):
    category: ExpenseCategory
    amount: PositiveAmount
    date: Day
    note: Note = ""


class ExpenseCreate(ExpenseUpdate):
    id: UUID


class ReceiptUpload(QueuedRequest):
    file: UploadFile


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


class ExpenseSubtotal(ResponseSchema):
    category: ExpenseCategory
    amount: int


class ExpenseSubtotals(ResponseSchema):
    items: list[ExpenseSubtotal]
