from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, BranchId, PrimaryKey, ServerTime, UserId


class Handover(Base):
    __tablename__ = "handovers"
    __table_args__ = (
        CheckConstraint("expected >= 0 AND counted >= 0", name="amounts"),
        Index(None, "branch_id", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    branch_id: Mapped[BranchId]
    driver_id: Mapped[UserId]
    expected: Mapped[int] = mapped_column(BigInteger)
    counted: Mapped[int]
    note: Mapped[str] = mapped_column(server_default="")
    payment_count: Mapped[int]
    received_by: Mapped[UserId]
    at: Mapped[datetime]
    recorded_at: Mapped[ServerTime]
