"""Row locks on shipments. A shipment's lock also guards its payments and its return record."""

from collections.abc import Iterable
from dataclasses import dataclass, fields
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.errors import NotFoundError, VersionConflictError
from karwan.rules import Status
from karwan.shipments.models import Payer, Shipment
from karwan.shipments.queries import load_shipment_detail, match_visible
from karwan.statements import match_ids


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
