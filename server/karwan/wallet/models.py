from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from karwan.orm import Base, BranchId, PrimaryKey


class EntryReason(StrEnum):
    COLLECTION = auto()
    PAYOUT = auto()
    ADJUSTMENT = auto()


class WalletEntry(Base):
    """Triggers make the table append-only and add each insert to branches.wallet_balance."""

    __tablename__ = "wallet_entries"
    __table_args__ = (
        CheckConstraint("amount <> 0", name="amount"),
        UniqueConstraint("ref_id", "reason"),
        Index(None, "branch_id", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    branch_id: Mapped[BranchId]
    amount: Mapped[int]
    reason: Mapped[EntryReason]
    ref_id: Mapped[UUID]
    at: Mapped[datetime]
