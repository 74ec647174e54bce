import datetime as dt
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, BranchId, PrimaryKey, ServerTime, UserId
from karwan.rules import ExpenseCategory


class AuditAction(StrEnum):
    EDITED = auto()
    DELETED = auto()


class Expense(Base):
    __tablename__ = "expenses"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "branch_id", "date", postgresql_include=["category", "amount"]),
        Index(None, "branch_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    branch_id: Mapped[BranchId]
    category: Mapped[ExpenseCategory]
    amount: Mapped[int]
    date: Mapped[dt.date]
    note: Mapped[str] = mapped_column(server_default="")
    receipt_file_name: Mapped[str | None]
    created_by: Mapped[UserId]
    created_at: Mapped[dt.datetime]
    recorded_at: Mapped[ServerTime]


class ExpenseAudit(Base):
    """An expense's values before an edit or a deletion; the row outlives the expense."""

    __tablename__ = "expense_audits"

    id: Mapped[PrimaryKey]
    expense_id: Mapped[UUID] = mapped_column(index=True)
    branch_id: Mapped[BranchId]
    action: Mapped[AuditAction]
    previous_values: Mapped[dict[str, Any]]
    by_user_id: Mapped[UserId]
    at: Mapped[ServerTime]
