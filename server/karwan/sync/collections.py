"""What each synced collection holds for a user, and which part of it a snapshot includes."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    any_,
    func,
    or_,
    select,
    true,
    tuple_,
    union,
)

from karwan.auth.actor import Actor
from karwan.batches.models import Batch
from karwan.batches.queries import BATCH_ROWS
from karwan.branches.models import Branch
from karwan.dates import get_kabul_date
from karwan.expenses.models import Expense
from karwan.expenses.queries import EXPENSE_ROWS
from karwan.handovers.models import Handover
from karwan.handovers.queries import HANDOVER_ROWS
from karwan.notifications.models import Notification
from karwan.payments.models import Payment, PaymentState
from karwan.rules import OPEN_STATUSES, ReturnState
from karwan.shipments.models import ReturnRecord, Shipment
from karwan.shipments.queries import SHIPMENT_DETAIL_ROWS, match_branch
from karwan.sync.models import Entity
from karwan.users.models import User

# A code starts with its origin, so this order of a snapshot's pages keeps each route together.
# Neighbours then share batches, staff and cities, which makes it a fifth smaller when compressed.
SNAPSHOT_ORDER = (Shipment.dest_branch_id, Shipment.code)
# gzip finds repeats only about six shipments back, so a page also groups each driver's shipments.
ORDER_IN_PAGE = (
    Shipment.dest_branch_id,
    Shipment.origin_branch_id,
    Shipment.assignee_id,
    Shipment.code,
)
ShipmentKey = tuple[UUID, str]


@dataclass(frozen=True)
class Collection:
    name: str
    id_column: SQLColumnExpression[UUID]
    rows: Select[*tuple[Any, ...]]


def get_collection(entity: Entity, actor: Actor) -> Collection | None:
    """Return the rows of `entity` that the actor may read, or None when it is not synced."""
    branch_id = actor.branch_id
    match entity:
        case Entity.BRANCH:
            return Collection("branches", Branch.id, select(*Branch.__table__.columns))
        case Entity.NOTIFICATION:
            rows = select(*Notification.__table__.columns).where(Notification.user_id == actor.id)
            return Collection("notifications", Notification.id, rows)
        case Entity.USER if branch_id:
            rows = select(*User.__table__.columns).where(User.branch_id == branch_id)
            return Collection("users", User.id, rows)
        case Entity.SHIPMENT if branch_id:
            rows = SHIPMENT_DETAIL_ROWS.where(match_branch(branch_id)).order_by(*ORDER_IN_PAGE)
            return Collection("shipments", Shipment.id, rows)
        case Entity.BATCH if branch_id:
            is_own = or_(Batch.origin_branch_id == branch_id, Batch.dest_branch_id == branch_id)
            rows = BATCH_ROWS.where(is_own).order_by(Batch.dest_branch_id, Batch.code)
            return Collection("batches", Batch.id, rows)
        case Entity.EXPENSE if branch_id:
            rows = EXPENSE_ROWS.where(Expense.branch_id == branch_id)
            return Collection("expenses", Expense.id, rows)
        case Entity.HANDOVER if branch_id:
            rows = HANDOVER_ROWS.where(Handover.branch_id == branch_id)
            return Collection("handovers", Handover.id, rows)
        case _:
            return None


def build_snapshot_windows(since: datetime) -> dict[Entity, ColumnElement[bool]]:
    """The collections that fit in a snapshot's first page. Shipments are paged separately."""
    return {
        Entity.BRANCH: true(),
        Entity.USER: true(),
        Entity.NOTIFICATION: Notification.created_at >= since,
        Entity.BATCH: or_(Batch.received_at.is_(None), Batch.received_at >= since),
        Entity.EXPENSE: or_(Expense.date >= get_kabul_date(since), Expense.created_at >= since),
        Entity.HANDOVER: Handover.at >= since,
    }


def select_snapshot_shipment_keys(
    branch_id: UUID, since: datetime, after: ShipmentKey | None
) -> CompoundSelect[UUID, str, UUID]:
    """Shipments that are open, recently updated, being returned, or paid to a driver."""
    keys = select(*SNAPSHOT_ORDER, Shipment.id)
    if after:
        keys = keys.where(tuple_(*SNAPSHOT_ORDER) > after)
    sides = (Shipment.origin_branch_id == branch_id, Shipment.dest_branch_id == branch_id)
    windows = (Shipment.status.in_(OPEN_STATUSES), Shipment.updated_at >= since)
    returning_ids = select(ReturnRecord.shipment_id).where(ReturnRecord.state != ReturnState.CLOSED)
    driver_cash_ids = select(Payment.shipment_id).where(
        Payment.branch_id == branch_id,
        Payment.is_driver_cash,
        Payment.handover_id.is_(None),
        Payment.state == PaymentState.RECORDED,
    )
    # As an array rather than a join: the planner overestimates these and would scan every shipment.
    unsettled_ids = func.array(union(returning_ids, driver_cash_ids).scalar_subquery())
    return union(
        *(keys.where(side, window) for side in sides for window in windows),
        keys.where(Shipment.id == any_(unsettled_ids), match_branch(branch_id)),
    ).order_by(*SNAPSHOT_ORDER)
