"""Writes to locked shipments. Each is one statement for any number of shipments."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.rules import ReturnState, Status
from karwan.shipments.locking import LockedShipment
from karwan.shipments.models import EventKind, Shipment, StatusEvent
from karwan.statements import match_ids
from karwan.sync.changes import record_change
from karwan.sync.models import Entity


async def update_shipments(
    session: AsyncSession, shipments: Sequence[LockedShipment], **values: Any
) -> None:
    """Set `values` and updated_at, and sync the shipments to both of their branches.

    Call it without values after a change to a nested record, such as a payment.
    """
    if not shipments:
        return
    await session.execute(
        update(Shipment)
        .where(match_ids(Shipment.id, (shipment.id for shipment in shipments)))
        .values(updated_at=func.now(), **values),
        execution_options={"synchronize_session": False},
    )
    for shipment in shipments:
        record_change(session, Entity.SHIPMENT, shipment.id, shipment.branch_ids)


async def append_events(
    session: AsyncSession,
    actor: Actor,
    shipments: Sequence[LockedShipment],
    *,
    kind: EventKind,
    at: datetime,
    to: Status | None = None,
    note: str | None = None,
    assignee_id: UUID | None = None,
    return_state: ReturnState | None = None,
) -> None:
    """Add one timeline row per shipment. Its `from` and default assignee are the stored ones."""
    if not shipments:
        return
    constants = {
        "kind": kind,
        "to_status": to,
        "by_user_id": actor.id,
        "assignee_id": assignee_id,
        "note": note,
        "return_state": return_state,
        "at": at,
    }
    columns: dict[str, Any] = {"shipment_id": Shipment.id, "assignee_id": Shipment.assignee_id}
    if to:
        columns["from_status"] = Shipment.status
    for name, value in constants.items():
        if value is not None:
            columns[name] = literal(value, StatusEvent.__table__.columns[name].type)
    rows = select(*columns.values()).where(
        match_ids(Shipment.id, (shipment.id for shipment in shipments))
    )
    await session.execute(insert(StatusEvent).from_select(list(columns), rows))
