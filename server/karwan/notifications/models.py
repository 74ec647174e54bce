from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, PrimaryKey, ServerTime, UserId


class NotificationKind(StrEnum):
    BATCH_DISPATCHED = auto()
    SHIPMENTS_DISPATCHED = auto()
    SHIPMENTS_DELIVERED = auto()
    SHIPMENTS_RETURNED = auto()
    SHIPMENTS_MISSING = auto()
    DRIVER_UPDATE = auto()
    PAYOUT_REQUESTED = auto()
    PAYOUT_DECIDED = auto()


class Platform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    kind: Mapped[NotificationKind]
    params: Mapped[dict[str, Any]]
    target: Mapped[dict[str, Any]]
    created_at: Mapped[ServerTime]
    read_at: Mapped[datetime | None]


class Device(Base):
    """A push token belongs to the user who registered it last."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    platform: Mapped[Platform]
    updated_at: Mapped[ServerTime]
