from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, BranchId, PrimaryKey, ServerTime, ShipmentId, UserId


class PaymentKind(StrEnum):
    ITEM = auto()
    SHIPPING = auto()


class PaymentMethod(StrEnum):
    CASH = auto()
    ONLINE = auto()


class PaymentState(StrEnum):
    RECORDED = auto()
    VOIDED = auto()


class Payment(Base):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint("method = 'cash' OR reference IS NOT NULL", name="online_reference"),
        CheckConstraint("(state = 'voided') = (void_reason IS NOT NULL)", name="void_reason"),
        # A shipment list reads its payments from this index alone, without a sort.
        Index(None, "shipment_id", "at", "id", postgresql_include=["kind", "amount", "state"]),
        Index(None, "branch_id", "at", "id"),
        Index(
            "ix_payments_driver_cash",
            "branch_id",
            "collected_by",
            postgresql_where=text("is_driver_cash AND handover_id IS NULL AND state = 'recorded'"),
        ),
    )

    id: Mapped[PrimaryKey]
    shipment_id: Mapped[ShipmentId]
    branch_id: Mapped[BranchId]
    kind: Mapped[PaymentKind]
    amount: Mapped[int]
    method: Mapped[PaymentMethod]
    reference: Mapped[str | None]
    collected_by: Mapped[UserId]
    is_driver_cash: Mapped[bool] = mapped_column(server_default=false())
    handover_id: Mapped[UUID | None] = mapped_column(ForeignKey("handovers.id"))
    at: Mapped[datetime]
    recorded_at: Mapped[ServerTime]
    state: Mapped[PaymentState] = mapped_column(server_default=PaymentState.RECORDED.value)
    void_reason: Mapped[str | None]
    voided_by: Mapped[UserId | None]
    voided_at: Mapped[datetime | None]
