"""The public view of a shipment. It selects no name, phone, note or amount."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from karwan.branches.models import Branch
from karwan.branches.translations import get_branch_city
from karwan.errors import NotFoundError
from karwan.rules import Language, ReturnState, Status
from karwan.shipments.models import EventKind, Shipment, StatusEvent

Origin = aliased(Branch, name="origin")
Destination = aliased(Branch, name="destination")


@dataclass(frozen=True)
class TimelineRow:
    """`key` is a key of the catalog's tracking.events."""

    key: str
    at: datetime


@dataclass(frozen=True)
class PublicShipment:
    code: str
    status: Status
    origin_city: str
    destination_city: str
    timeline: list[TimelineRow]


def get_event_key(event: Row[*tuple[Any, ...]]) -> str | None:
    """Return None for an event that is internal to the branches."""
    match event.kind:
        case EventKind.STATUS:
            return str(event.to_status)
        case EventKind.PICKUP if event.to_status is Status.DELIVERED:
            return str(event.kind)
        case EventKind.FAILED_ATTEMPT | EventKind.MISSING:
            return str(event.kind)
        case EventKind.RETURN if event.return_state is not ReturnState.REQUESTED:
            return str(event.return_state)
        case _:
            return None


def build_timeline(events: Iterable[Row[*tuple[Any, ...]]]) -> list[TimelineRow]:
    """Newest first. An unassignment withdraws its assignment rather than repeat Arrived."""
    rows: list[TimelineRow] = []
    for event in events:
        if (event.from_status, event.to_status) == (Status.ASSIGNED, Status.ARRIVED):
            rows = [row for row in rows if row.key != Status.ASSIGNED]
        elif key := get_event_key(event):
            rows.append(TimelineRow(key, event.at))
    return rows[::-1]


def parse_token(token: str) -> UUID:
    try:
        return UUID(token)
    except ValueError as error:
        raise NotFoundError("shipment") from error


async def load_public_shipment(
    session: AsyncSession, token: str, language: Language
) -> PublicShipment:
    result = await session.execute(
        select(Shipment.id, Shipment.code, Shipment.status, Origin, Destination)
        .join(Origin, Origin.id == Shipment.origin_branch_id)
        .join(Destination, Destination.id == Shipment.dest_branch_id)
        .where(Shipment.tracking_token == parse_token(token))
    )
    shipment = result.first()
    if shipment is None:
        raise NotFoundError("shipment")
    events = await session.execute(
        select(
            StatusEvent.kind,
            StatusEvent.from_status,
            StatusEvent.to_status,
            StatusEvent.return_state,
            StatusEvent.at,
        )
        .where(StatusEvent.shipment_id == shipment.id)
        .order_by(StatusEvent.id)
    )
    return PublicShipment(
        code=shipment.code,
        status=shipment.status,
        origin_city=get_branch_city(shipment.origin, language),
        destination_city=get_branch_city(shipment.destination, language),
        timeline=build_timeline(events),
    )
