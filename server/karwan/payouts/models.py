from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, BranchId, PrimaryKey, ServerTime, UserId


class PayoutState(StrEnum):
    REQUESTED = auto()
    APPROVED = auto()
    PAID = auto()
    REJECTED = auto()


class Payout(Base):
    __tablename__ = "payouts"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "branch_id", "requested_at", "id"),
        Index(None, "state", "requested_at", "id"),
    )

    id: Mapped[PrimaryKey]
    branch_id: Mapped[BranchId]
    amount: Mapped[int]
    note: Mapped[str] = mapped_column(server_default="")
    state: Mapped[PayoutState] = mapped_column(server_default=PayoutState.REQUESTED.value)
    requested_by: Mapped[UserId]
    requested_at: Mapped[ServerTime]
    decided_by: Mapped[UserId | None]
    decided_at: Mapped[datetime | None]
    decision_note: Mapped[str | None]
    paid_at: Mapped[datetime | None]
