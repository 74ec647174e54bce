"""Row locks on shipments, and the set-based writes that require them."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.errors import NotFoundError, VersionConflictError
from karwan.orm import match_ids
from karwan.rules import ReturnState, Status
from karwan.shipments.models import EventKind, Payer, Shipment, StatusEvent
from karwan.shipments.queries import load_shipment_detail, match_visible
from karwan.sync.changes import record_change
from karwan.sync.models import Entity


@dataclass(frozen=True, slots=True)
class LockedShipment:
    """A shipment's values at the time of locking."""

    id: UUID
    code: str
    temp_code: str | None
    origin_branch_id: UUID
    dest_branch_id: UUID
    status: Status
    version: int
    batch_id: UUID | None
    is_missing: bool
    assignee_id: UUID | None
    item_value: int
    shipping_charge: int
    payer: Payer

    @property
    def branch_ids(self) -> tuple[UUID, UUID]:
        return self.origin_branch_id, self.dest_branch_id


# Locking in id order keeps overlapping bulk changes from deadlocking.
LOCKED_ROWS = (
    select(*(getattr(Shipment, field.name) for field in fields(LockedShipment)))
    .order_by(Shipment.id)
    .with_for_update(key_share=True)
)


async def lock_shipments(
    session: AsyncSession, actor: Actor, shipment_ids: Iterable[UUID]
) -> dict[UUID, LockedShipment]:
    """Lock those of `shipment_ids` that the actor may see."""
    statement = LOCKED_ROWS.where(match_ids(Shipment.id, shipment_ids), match_visible(actor))
    return {row.id: LockedShipment(*row) for row in await session.execute(statement)}


async def lock_shipment(
    session: AsyncSession, actor: Actor, shipment_id: UUID, *, version: int | None = None
) -> LockedShipment:
    """Lock one shipment and, when `version` is given, require it to be current."""
    shipment = (await lock_shipments(session, actor, [shipment_id])).get(shipment_id)
    if shipment is None:
        raise NotFoundError("shipment")
    if version is not None and version != shipment.version:
        raise VersionConflictError(version, await load_shipment_detail(session, shipment_id))
    return shipment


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
