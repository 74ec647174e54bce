from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.batches.models import Batch, BatchState
from karwan.batches.queries import BATCH_DOCUMENT, BATCH_ROWS
from karwan.batches.schemas import BatchCreate, BatchResponse, BatchUpdate
from karwan.branches.models import Branch
from karwan.branches.service import require_destination
from karwan.errors import ErrorCode, NotFoundError, RuleError
from karwan.json_pages import PageStatement, fetch_json_page, select_json_page
from karwan.pagination import PageRequest
from karwan.rules import Side
from karwan.shipments.filters import split_by_side
from karwan.shipments.locking import LockedShipment, lock_shipments
from karwan.shipments.models import Shipment
from karwan.shipments.schemas import Direction
from karwan.shipments.writes import update_shipments
from karwan.sync.changes import record_change
from karwan.sync.models import Entity
from karwan.text import format_batch_code


def match_batches(actor: Actor) -> ColumnElement[bool]:
    branch_id = actor.get_branch_id()
    return or_(Batch.origin_branch_id == branch_id, Batch.dest_branch_id == branch_id)


@lru_cache
def select_page(direction: Direction | None, limit: int) -> PageStatement:
    scans = split_by_side(Batch.__table__, direction)
    return select_json_page(Batch.__table__, BATCH_DOCUMENT, scans, limit)


async def list_batches(
    session: AsyncSession, actor: Actor, direction: Direction | None, page: PageRequest
) -> bytes:
    """Return a `Page[BatchResponse]` as JSON."""
    parameters = {"branch_id": actor.get_branch_id()}
    return await fetch_json_page(session, select_page(direction, page.limit), parameters, page)


async def load_batch(session: AsyncSession, actor: Actor, batch_id: UUID) -> BatchResponse:
    result = await session.execute(BATCH_ROWS.where(Batch.id == batch_id, match_batches(actor)))
    row = result.first()
    if row is None:
        raise NotFoundError("batch")
    return BatchResponse.model_validate(row)


async def lock_batch(session: AsyncSession, actor: Actor, batch_id: UUID, side: Side) -> Batch:
    """Lock a batch for a change that only `side` may make, and sync it to both branches."""
    batch = await session.scalar(
        select(Batch)
        .where(Batch.id == batch_id, match_batches(actor))
        .with_for_update(key_share=True)
    )
    if batch is None:
        raise NotFoundError("batch")
    if side is Side.ORIGIN and actor.branch_id != batch.origin_branch_id:
        raise RuleError(ErrorCode.ORIGIN_ONLY, f"only the origin changes batch {batch.code}")
    if side is Side.DESTINATION and actor.branch_id != batch.dest_branch_id:
        message = f"only the destination receives batch {batch.code}"
        raise RuleError(ErrorCode.DESTINATION_ONLY, message)
    record_batch_change(session, batch)
    return batch


async def lock_open_batch(session: AsyncSession, actor: Actor, batch_id: UUID) -> Batch:
    batch = await lock_batch(session, actor, batch_id, Side.ORIGIN)
    if batch.state is not BatchState.OPEN:
        raise RuleError(ErrorCode.BATCH_NOT_OPEN, f"batch {batch.code} is {batch.state}")
    return batch


async def load_member_ids(session: AsyncSession, batch: Batch) -> list[UUID]:
    return list(await session.scalars(select(Shipment.id).where(Shipment.batch_id == batch.id)))


async def lock_members(session: AsyncSession, actor: Actor, batch: Batch) -> list[LockedShipment]:
    shipments = await lock_shipments(session, actor, await load_member_ids(session, batch))
    # Cancelling takes no batch lock, so a shipment can leave between the two statements.
    return [shipment for shipment in shipments.values() if shipment.batch_id == batch.id]


def record_batch_change(session: AsyncSession, batch: Batch) -> None:
    record_change(session, Entity.BATCH, batch.id, [batch.origin_branch_id, batch.dest_branch_id])


async def allocate_batch_code(session: AsyncSession, branch_id: UUID) -> str:
    result = await session.execute(
        update(Branch)
        .where(Branch.id == branch_id)
        .values(last_batch_number=Branch.last_batch_number + 1)
        .returning(Branch.code, Branch.last_batch_number)
    )
    return format_batch_code(*result.one())


async def create_batch(session: AsyncSession, actor: Actor, request: BatchCreate) -> BatchResponse:
    await require_destination(session, request.dest_branch_id)
    batch = await session.scalar(
        insert(Batch)
        .values(
            id=request.id,
            code=await allocate_batch_code(session, actor.get_branch_id()),
            origin_branch_id=actor.branch_id,
            dest_branch_id=request.dest_branch_id,
            vehicle_plate=request.vehicle_plate or None,
            driver_phone=request.driver_phone,
            created_by=actor.id,
            created_at=request.at,
        )
        .on_conflict_do_nothing()
        .returning(Batch)
    )
    if batch is None:
        raise RuleError(ErrorCode.DUPLICATE_ID, f"batch id {request.id} already exists")
    record_batch_change(session, batch)
    return await load_batch(session, actor, batch.id)


async def update_batch(
    session: AsyncSession, actor: Actor, batch_id: UUID, request: BatchUpdate
) -> BatchResponse:
    batch = await lock_batch(session, actor, batch_id, Side.ORIGIN)
    batch.vehicle_plate = request.vehicle_plate or None
    batch.driver_phone = request.driver_phone
    return await load_batch(session, actor, batch_id)


async def delete_batch(session: AsyncSession, actor: Actor, batch_id: UUID) -> None:
    batch = await lock_open_batch(session, actor, batch_id)
    await update_shipments(session, await lock_members(session, actor, batch), batch_id=None)
    await session.delete(batch)
