"""The one implementation of a status change, for single, bulk and batch actions alike."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.errors import ErrorCode, RuleError
from karwan.rules import EDITABLE_STATUSES, TRANSITIONS, ReturnState, Side, Status
from karwan.shipments.locking import LockedShipment, append_events, update_shipments
from karwan.shipments.models import EventKind, ReturnRecord, Shipment
from karwan.shipments.schemas import ChangedShipment
from karwan.sync.changes import record_change
from karwan.sync.models import Entity

REFUSAL_MESSAGES = {
    ErrorCode.INVALID_TRANSITION: "this status does not allow the action",
    ErrorCode.ORIGIN_ONLY: "only the origin branch may do this",
    ErrorCode.DESTINATION_ONLY: "only the destination branch may do this",
    ErrorCode.PAYMENT_DUE: "the receiver's amount is not fully paid",
    ErrorCode.NOT_EDITABLE: "only a pending or waiting shipment can be edited",
    ErrorCode.INVALID_RETURN_STATE: "`to` is not the next state of a return",
}


@dataclass(frozen=True)
class Transition:
    to: Status
    at: datetime
    note: str | None = None
    assignee_id: UUID | None = None
    kind: EventKind = EventKind.STATUS


def build_refusal(shipment: LockedShipment, reason: ErrorCode) -> RuleError:
    return RuleError(reason, f"{shipment.code} is {shipment.status}: {REFUSAL_MESSAGES[reason]}")


def check_side(actor: Actor, shipment: LockedShipment, side: Side) -> ErrorCode | None:
    if side is Side.ORIGIN and actor.branch_id != shipment.origin_branch_id:
        return ErrorCode.ORIGIN_ONLY
    if side is Side.DESTINATION and actor.branch_id != shipment.dest_branch_id:
        return ErrorCode.DESTINATION_ONLY
    return None


def require_side(actor: Actor, shipment: LockedShipment, side: Side) -> None:
    if reason := check_side(actor, shipment, side):
        raise build_refusal(shipment, reason)


def check_transition(actor: Actor, shipment: LockedShipment, to: Status) -> ErrorCode | None:
    """Return why the actor's branch cannot set `to`, or None when it can."""
    side = TRANSITIONS[shipment.status].get(to)
    if side is None:
        return ErrorCode.INVALID_TRANSITION
    return check_side(actor, shipment, side)


def require_transition(actor: Actor, shipment: LockedShipment, to: Status) -> None:
    if reason := check_transition(actor, shipment, to):
        raise build_refusal(shipment, reason)


def get_status_values(transition: Transition) -> dict[str, Any]:
    match transition.to:
        case Status.ARRIVED:
            return {"is_missing": False, "assignee_id": None, "assigned_at": None}
        case Status.ASSIGNED:
            return {"assignee_id": transition.assignee_id, "assigned_at": transition.at}
        case Status.CANCELLED:
            return {"cancel_note": transition.note}
        case _:
            return {}


def leave_batches(session: AsyncSession, shipments: Sequence[LockedShipment]) -> dict[str, Any]:
    """Sync the open batches that lose `shipments`, and return the values that detach them."""
    for shipment in shipments:
        if shipment.batch_id and shipment.status in EDITABLE_STATUSES:
            record_change(session, Entity.BATCH, shipment.batch_id, shipment.branch_ids)
    return {"batch_id": None}


async def apply_transition(
    session: AsyncSession,
    actor: Actor,
    shipments: Sequence[LockedShipment],
    transition: Transition,
    *,
    batch_id: UUID | None = None,
) -> list[ChangedShipment]:
    """Write a checked transition, its events and its return records. It notifies nobody.

    A batch passes its `batch_id` to put or keep the shipments in it. Without one, a shipment
    that is cancelled or set In Transit leaves its batch.
    """
    if not shipments:
        return []
    values = get_status_values(transition)
    if batch_id:
        values["batch_id"] = batch_id
    elif transition.to in (Status.CANCELLED, Status.IN_TRANSIT):
        values |= leave_batches(session, shipments)
    await append_events(
        session,
        actor,
        shipments,
        kind=transition.kind,
        at=transition.at,
        to=transition.to,
        note=transition.note,
        assignee_id=transition.assignee_id,
    )
    await update_shipments(
        session,
        shipments,
        status=transition.to,
        status_at=transition.at,
        version=Shipment.version + 1,
        **values,
    )
    if transition.to is Status.RETURNED:
        record = {"reason": transition.note, "state": ReturnState.REQUESTED, "at": transition.at}
        await session.execute(
            insert(ReturnRecord), [{**record, "shipment_id": shipment.id} for shipment in shipments]
        )
    return [
        ChangedShipment(
            id=shipment.id, previous_version=shipment.version, version=shipment.version + 1
        )
        for shipment in shipments
    ]
