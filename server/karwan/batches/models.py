from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, BranchId, PrimaryKey, UserId


class BatchState(StrEnum):
    OPEN = auto()
    DISPATCHED = auto()
    RECEIVED = auto()


class Batch(Base):
    """Its shipments are those whose batch_id refers to it. Lock a batch before its shipments."""

    __tablename__ = "batches"
    __table_args__ = (
        Index(None, "origin_branch_id", "created_at", "id"),
        Index(None, "dest_branch_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    origin_branch_id: Mapped[BranchId]
    dest_branch_id: Mapped[BranchId]
    state: Mapped[BatchState] = mapped_column(server_default=BatchState.OPEN.value)
    vehicle_plate: Mapped[str | None]
    driver_phone: Mapped[str | None]
    created_by: Mapped[UserId]
    created_at: Mapped[datetime]
    dispatched_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
