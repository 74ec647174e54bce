"""The one implementation of a status change, for single, bulk and batch actions alike."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.rules import EDITABLE_STATUSES, ReturnState, Status
from karwan.shipments.locking import LockedShipment
from karwan.shipments.models import EventKind, ReturnRecord, Shipment
from karwan.shipments.schemas import ChangedShipment
from karwan.shipments.writes import append_events, update_shipments
from karwan.sync.changes import record_change
from karwan.sync.models import Entity


@dataclass(frozen=True)
class Transition:
    to: Status
    at: datetime
    note: str | None = None
    assignee_id: UUID | None = None
    kind: EventKind = EventKind.STATUS


def build_status_values(transition: Transition) -> dict[str, Any]:
    match transition.to:
        case Status.ARRIVED:
            return {"is_missing": False, "assignee_id": None, "assigned_at": None}
        case Status.ASSIGNED:
            return {"assignee_id": transition.assignee_id, "assigned_at": transition.at}
        case Status.CANCELLED:
            return {"cancel_note": transition.note}
        case _:
            return {}


def record_batch_removals(session: AsyncSession, shipments: Sequence[LockedShipment]) -> None:
    """Sync the open batches of `shipments`, whose batch_id the caller is about to clear."""
    for shipment in shipments:
        if shipment.batch_id and shipment.status in EDITABLE_STATUSES:
            record_change(session, Entity.BATCH, shipment.batch_id, shipment.branch_ids)


async def apply_transition(
    session: AsyncSession,
    actor: Actor,
    shipments: Sequence[LockedShipment],
    transition: Transition,
    *,
    batch_id: UUID | None = None,
) -> list[ChangedShipment]:
    """Write a checked transition, its events and its return records. It sends no notification.

    A batch passes its `batch_id` to put or keep the shipments in it. Without one, a shipment
    that is cancelled or set In Transit leaves its batch.
    """
    if not shipments:
        return []
    values = build_status_values(transition)
    if batch_id:
        values["batch_id"] = batch_id
    elif transition.to in (Status.CANCELLED, Status.IN_TRANSIT):
        values["batch_id"] = None
        record_batch_removals(session, shipments)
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
