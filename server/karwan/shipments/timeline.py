"""Actions that add a timeline row and leave the status and the version as they are."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.errors import ErrorCode
from karwan.rules import ASSIGNED_STATUSES, RETURN_TRANSITIONS, Side
from karwan.shipments.locking import lock_shipment
from karwan.shipments.models import EventKind, ReturnRecord
from karwan.shipments.refusals import build_refusal_error, require_side
from karwan.shipments.schemas import NoteRequest, ReturnStateRequest
from karwan.shipments.writes import append_events, update_shipments


async def add_note(
    session: AsyncSession, actor: Actor, shipment_id: UUID, request: NoteRequest
) -> None:
    shipment = await lock_shipment(session, actor, shipment_id)
    await append_events(
        session, actor, [shipment], kind=EventKind.NOTE, at=request.at, note=request.note
    )
    await update_shipments(session, [shipment])


async def add_failed_attempt(
    session: AsyncSession, actor: Actor, shipment_id: UUID, request: NoteRequest
) -> None:
    shipment = await lock_shipment(session, actor, shipment_id)
    if shipment.status not in ASSIGNED_STATUSES:
        raise build_refusal_error(shipment, ErrorCode.INVALID_TRANSITION)
    require_side(actor, shipment, Side.DESTINATION)
    await append_events(
        session, actor, [shipment], kind=EventKind.FAILED_ATTEMPT, at=request.at, note=request.note
    )
    await update_shipments(session, [shipment])


async def change_return_state(
    session: AsyncSession, actor: Actor, shipment_id: UUID, request: ReturnStateRequest
) -> None:
    shipment = await lock_shipment(session, actor, shipment_id)
    record = await session.scalar(
        select(ReturnRecord).where(ReturnRecord.shipment_id == shipment_id)
    )
    if record is None or request.to not in RETURN_TRANSITIONS[record.state]:
        raise build_refusal_error(shipment, ErrorCode.INVALID_RETURN_STATE)
    side = RETURN_TRANSITIONS[record.state][request.to]
    require_side(actor, shipment, side)
    record.state = request.to
    await append_events(
        session, actor, [shipment], kind=EventKind.RETURN, at=request.at, return_state=request.to
    )
    await update_shipments(session, [shipment])
