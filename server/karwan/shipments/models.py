from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    false,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, BranchId, PrimaryKey, ServerTime, ShipmentId, UserId, build_enum_type
from karwan.rules import ReturnState, Status


class Payer(StrEnum):
    SENDER = auto()
    RECEIVER = auto()


class EventKind(StrEnum):
    STATUS = auto()
    NOTE = auto()
    FAILED_ATTEMPT = auto()
    MISSING = auto()
    PICKUP = auto()
    RETURN = auto()
    EDIT = auto()


def build_branch_indexes(branch_column: str, *filter_columns: str) -> list[Index]:
    """Indexes for one side's list, list by status and sync window.

    The list's index includes `filter_columns`, so that a date filter reads no table row.
    """
    return [
        Index(None, branch_column, "created_at", "id", postgresql_include=list(filter_columns)),
        Index(None, branch_column, "status", "created_at", "id"),
        Index(None, branch_column, "updated_at"),
    ]


class Shipment(Base):
    __tablename__ = "shipments"
    __table_args__ = (
        CheckConstraint("pieces >= 1", name="pieces"),
        CheckConstraint("weight_kg > 0", name="weight_kg"),
        CheckConstraint("item_value >= 0 AND shipping_charge >= 0", name="charges"),
        CheckConstraint(
            "status NOT IN ('assigned', 'out_for_delivery') OR assignee_id IS NOT NULL",
            name="assignee",
        ),
        *build_branch_indexes("origin_branch_id", "status", "range_at"),
        *build_branch_indexes("dest_branch_id", "status", "range_at", "origin_branch_id"),
        # Date filters seek in these two, and delivery performance reads only the second.
        Index(None, "origin_branch_id", "status", "range_at"),
        Index(
            None,
            "dest_branch_id",
            "status",
            "range_at",
            postgresql_include=["assigned_at", "origin_branch_id"],
        ),
        Index(
            None,
            "batch_id",
            "code",
            postgresql_include=["id"],
            postgresql_where=text("batch_id IS NOT NULL"),
        ),
        Index(
            None,
            "assignee_id",
            "status",
            "range_at",
            postgresql_include=["assigned_at"],
            postgresql_where=text("assignee_id IS NOT NULL"),
        ),
        Index(
            None,
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
            # In kB. Half the default, to shorten a merge inside a write (see search_index.py).
            postgresql_with={"gin_pending_list_limit": 2048},
        ),
    )

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    temp_code: Mapped[str | None] = mapped_column(unique=True)
    tracking_token: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    origin_branch_id: Mapped[BranchId]
    dest_branch_id: Mapped[BranchId]
    sender_name: Mapped[str]
    sender_phone: Mapped[str]
    sender_city: Mapped[str]
    receiver_name: Mapped[str]
    receiver_phone: Mapped[str]
    receiver_city: Mapped[str]
    description: Mapped[str]
    pieces: Mapped[int]
    weight_kg: Mapped[float]
    item_value: Mapped[int]
    shipping_charge: Mapped[int]
    payer: Mapped[Payer]
    notes: Mapped[str] = mapped_column(server_default="")
    status: Mapped[Status] = mapped_column(server_default=Status.PENDING.value)
    status_at: Mapped[datetime]
    # Membership of a batch; it stays set after the batch is received.
    batch_id: Mapped[UUID | None] = mapped_column(ForeignKey("batches.id"))
    is_missing: Mapped[bool] = mapped_column(server_default=false())
    # The last assignment. A counter pickup has none, so it counts for no driver.
    assignee_id: Mapped[UserId | None]
    assigned_at: Mapped[datetime | None]
    recipient_name: Mapped[str | None]
    cancel_note: Mapped[str | None]
    created_by: Mapped[UserId]
    created_at: Mapped[datetime]
    updated_at: Mapped[ServerTime]
    version: Mapped[int] = mapped_column(server_default="1")
    search_key: Mapped[str]
    # The time that date filters and daily totals use.
    range_at: Mapped[datetime] = mapped_column(
        Computed(
            "CASE WHEN status IN ('delivered', 'cancelled', 'returned') "
            "THEN status_at ELSE created_at END",
            persisted=True,
        )
    )


class StatusEvent(Base):
    """A timeline row. A trigger makes the table append-only."""

    __tablename__ = "status_events"
    __table_args__ = (
        Index(None, "shipment_id"),
        Index(
            None,
            "assignee_id",
            "at",
            postgresql_include=["shipment_id"],
            postgresql_where=text("to_status = 'assigned' AND kind = 'status'"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    shipment_id: Mapped[ShipmentId]
    kind: Mapped[EventKind]
    from_status: Mapped[Status | None] = mapped_column(build_enum_type(Status, name="from_status"))
    to_status: Mapped[Status | None] = mapped_column(build_enum_type(Status, name="to_status"))
    by_user_id: Mapped[UserId]
    assignee_id: Mapped[UserId | None]
    note: Mapped[str | None]
    return_state: Mapped[ReturnState | None]
    at: Mapped[datetime]
    recorded_at: Mapped[ServerTime]


class ReturnRecord(Base):
    __tablename__ = "return_records"
    __table_args__ = (
        Index("ix_return_records_open", "shipment_id", postgresql_where=text("state <> 'closed'")),
    )

    id: Mapped[PrimaryKey]
    shipment_id: Mapped[ShipmentId] = mapped_column(unique=True)
    reason: Mapped[str]
    state: Mapped[ReturnState]
    at: Mapped[datetime]
