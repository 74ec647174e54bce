"""Actions on a batch's shipments. Each runs a fixed number of statements at any batch size.

Only a status change increments a shipment's version; membership and the missing flag do not.
"""

from collections.abc import Iterable, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.batches.models import Batch, BatchState
from karwan.batches.schemas import BatchReceiveRequest, BatchResult, BatchShipmentsRequest
from karwan.batches.service import (
    load_batch,
    load_member_ids,
    lock_batch,
    lock_members,
    lock_open_batch,
)
from karwan.errors import ErrorCode, RuleError
from karwan.notifications.models import NotificationKind
from karwan.notifications.schemas import NotificationParams, NotificationTarget
from karwan.notifications.service import notify_users
from karwan.rules import EDITABLE_STATUSES, Side, Status
from karwan.schemas import QueuedRequest
from karwan.shipments.locking import LockedShipment, lock_shipments
from karwan.shipments.models import EventKind
from karwan.shipments.refusals import partition_shipments
from karwan.shipments.schemas import ChangedShipment, SkippedShipment
from karwan.shipments.transitions import Transition, apply_transition
from karwan.shipments.writes import append_events, update_shipments


def find_addition_refusal(batch: Batch, shipment: LockedShipment) -> ErrorCode | None:
    if shipment.origin_branch_id != batch.origin_branch_id:
        return ErrorCode.ORIGIN_ONLY
    if shipment.dest_branch_id != batch.dest_branch_id:
        return ErrorCode.WRONG_DESTINATION
    if shipment.status not in EDITABLE_STATUSES:
        return ErrorCode.INVALID_TRANSITION
    if shipment.batch_id not in (None, batch.id):
        return ErrorCode.IN_OTHER_BATCH
    return None


def find_membership_refusal(batch: Batch, shipment: LockedShipment) -> ErrorCode | None:
    return None if shipment.batch_id == batch.id else ErrorCode.NOT_IN_BATCH


def filter_by_status(shipments: Iterable[LockedShipment], status: Status) -> list[LockedShipment]:
    return [shipment for shipment in shipments if shipment.status is status]


async def set_membership(
    session: AsyncSession, shipments: Sequence[LockedShipment], batch_id: UUID | None
) -> list[ChangedShipment]:
    await update_shipments(session, shipments, batch_id=batch_id)
    return [
        ChangedShipment(id=shipment.id, previous_version=shipment.version, version=shipment.version)
        for shipment in shipments
    ]


async def add_shipments(
    session: AsyncSession, actor: Actor, batch_id: UUID, request: BatchShipmentsRequest
) -> BatchResult:
    batch = await lock_open_batch(session, actor, batch_id)
    locked = await lock_shipments(session, actor, request.shipment_ids)
    accepted, skipped = partition_shipments(
        request.shipment_ids, locked, partial(find_addition_refusal, batch)
    )
    added = [shipment for shipment in accepted if shipment.batch_id is None]
    changed = await apply_transition(
        session,
        actor,
        filter_by_status(added, Status.PENDING),
        Transition(Status.WAITING, request.at),
        batch_id=batch_id,
    )
    changed += await set_membership(session, filter_by_status(added, Status.WAITING), batch_id)
    return await build_result(session, actor, batch, changed, skipped)


async def remove_shipments(
    session: AsyncSession, actor: Actor, batch_id: UUID, request: BatchShipmentsRequest
) -> BatchResult:
    batch = await lock_open_batch(session, actor, batch_id)
    locked = await lock_shipments(session, actor, request.shipment_ids)
    members, skipped = partition_shipments(
        request.shipment_ids, locked, partial(find_membership_refusal, batch)
    )
    changed = await set_membership(session, members, None)
    return await build_result(session, actor, batch, changed, skipped)


async def dispatch_batch(
    session: AsyncSession, actor: Actor, batch_id: UUID, request: QueuedRequest
) -> BatchResult:
    batch = await lock_open_batch(session, actor, batch_id)
    members = await lock_members(session, actor, batch)
    if not members:
        raise RuleError(ErrorCode.BATCH_EMPTY, f"batch {batch.code} has no shipments")
    transition = Transition(Status.IN_TRANSIT, request.at)
    changed = await apply_transition(session, actor, members, transition, batch_id=batch_id)
    batch.state = BatchState.DISPATCHED
    batch.dispatched_at = request.at
    await notify_branch(
        session, actor, batch, batch.dest_branch_id, NotificationKind.BATCH_DISPATCHED, len(members)
    )
    return await build_result(session, actor, batch, changed, [])


async def receive_batch(
    session: AsyncSession, actor: Actor, batch_id: UUID, request: BatchReceiveRequest
) -> BatchResult:
    """Set the listed shipments to Arrived and flag the rest. A repeat receives flagged ones."""
    batch = await lock_batch(session, actor, batch_id, Side.DESTINATION)
    if batch.state is BatchState.OPEN:
        raise RuleError(ErrorCode.BATCH_NOT_DISPATCHED, f"batch {batch.code} is still open")
    member_ids = await load_member_ids(session, batch)
    present_ids = member_ids if request.shipment_ids is None else request.shipment_ids
    locked = await lock_shipments(session, actor, [*member_ids, *present_ids])
    present, skipped = partition_shipments(
        present_ids, locked, partial(find_membership_refusal, batch)
    )
    changed = await apply_transition(
        session,
        actor,
        filter_by_status(present, Status.IN_TRANSIT),
        Transition(Status.ARRIVED, request.at),
    )
    absent = (locked[shipment_id] for shipment_id in set(member_ids).difference(present_ids))
    newly_missing = [
        shipment
        for shipment in filter_by_status(absent, Status.IN_TRANSIT)
        if not shipment.is_missing
    ]
    if newly_missing:
        await append_events(session, actor, newly_missing, kind=EventKind.MISSING, at=request.at)
        await update_shipments(session, newly_missing, is_missing=True)
        kind = NotificationKind.SHIPMENTS_MISSING
        await notify_branch(session, actor, batch, batch.origin_branch_id, kind, len(newly_missing))
    batch.state = BatchState.RECEIVED
    batch.received_at = batch.received_at or request.at
    return await build_result(session, actor, batch, changed, skipped)


async def notify_branch(
    session: AsyncSession,
    actor: Actor,
    batch: Batch,
    branch_id: UUID,
    kind: NotificationKind,
    shipment_count: int,
) -> None:
    await notify_users(
        session,
        actor,
        branch_id=branch_id,
        kind=kind,
        params=NotificationParams(count=shipment_count, code=batch.code, branch_id=actor.branch_id),
        target=NotificationTarget(type="batch", id=batch.id),
    )


async def build_result(
    session: AsyncSession,
    actor: Actor,
    batch: Batch,
    changed: list[ChangedShipment],
    skipped: list[SkippedShipment],
) -> BatchResult:
    response = await load_batch(session, actor, batch.id)
    return BatchResult(changed=changed, skipped=skipped, batch=response)
