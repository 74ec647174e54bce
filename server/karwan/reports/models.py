from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Identity, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base
from karwan.rules import Status


class Metric(StrEnum):
    # Shipments, by origin and day of booking.
    BOOKED = auto()
    # Shipments, by destination and day of delivery.
    DELIVERED = auto()
    # Afghanis of recorded payments of each PaymentKind, by collecting branch.
    SHIPPING = auto()
    ITEM = auto()


# Shipments in each status, by the day of `range_at`. A local shipment is outgoing only.
OUTGOING_METRICS = {status: f"outgoing_{status}" for status in Status}
INCOMING_METRICS = {status: f"incoming_{status}" for status in Status}


class DailyTotal(Base):
    """One term of a branch's total of a metric on a Kabul day. Read a total with SUM.

    Triggers on shipments and payments write the table (migration 0002); services never do.
    Concurrent transactions add separate terms rather than wait for each other's row, so the table
    takes no part in any lock order. A total of zero has no row.
    """

    __tablename__ = "daily_totals"
    __table_args__ = (
        PrimaryKeyConstraint("branch_id", "metric", "day", "id", postgresql_include=["value"]),
    )

    # No foreign key: the source row has one, and a second would lock the branch again.
    branch_id: Mapped[UUID]
    metric: Mapped[str]
    day: Mapped[date]
    id: Mapped[int] = mapped_column(BigInteger, Identity())
    value: Mapped[int] = mapped_column(BigInteger)
