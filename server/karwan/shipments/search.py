"""Finding shipments: lists, search and lookup by code."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, any_, false, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.dates import DateRange
from karwan.errors import NotFoundError
from karwan.orm import bind_ids
from karwan.pagination import Page, PageRequest, encode_cursor, fetch_page, limit_to_page
from karwan.rules import ASSIGNED_STATUSES, Status
from karwan.shipments.models import Shipment
from karwan.shipments.queries import SHIPMENT_ROWS, load_shipment_detail, match_visible
from karwan.shipments.schemas import Direction, ShipmentDetailResponse, ShipmentResponse
from karwan.text import build_search_key, normalize_code

SHIPMENTS_BY_IDS = SHIPMENT_ROWS.where(Shipment.id == any_(bind_ids())).order_by(
    Shipment.created_at.desc(), Shipment.id.desc()
)


@dataclass(frozen=True)
class ShipmentFilter:
    search: str = ""
    statuses: Sequence[Status] = ()
    date_range: DateRange | None = None
    direction: Direction | None = None


def match_code(code: str) -> ColumnElement[bool]:
    return (Shipment.temp_code if code.startswith("TMP-") else Shipment.code) == code


def match_search(search: str) -> ColumnElement[bool]:
    key = build_search_key(search)
    if not key:
        return false()
    # A key holds only letters and digits, so it has no LIKE wildcard.
    contains_key = Shipment.search_key.like(f"%{key}%")
    code = normalize_code(search)
    if code is None:
        return contains_key
    is_complete_code = build_search_key(code) == key
    return match_code(code) if is_complete_code else or_(match_code(code), contains_key)


def build_conditions(shipment_filter: ShipmentFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if shipment_filter.search.strip():
        conditions.append(match_search(shipment_filter.search))
    if shipment_filter.statuses:
        conditions.append(Shipment.status.in_(shipment_filter.statuses))
    if shipment_filter.date_range:
        conditions.append(shipment_filter.date_range.contains(Shipment.range_at))
    return conditions


def list_sides(branch_id: UUID, direction: Direction | None) -> list[ColumnElement[bool]]:
    """Return disjoint conditions, each of which one index serves in list order."""
    outgoing = Shipment.origin_branch_id == branch_id
    incoming = Shipment.dest_branch_id == branch_id
    match direction:
        case Direction.OUTGOING:
            return [outgoing]
        case Direction.INCOMING:
            return [incoming]
        case None:
            return [outgoing, incoming & ~outgoing]


async def list_shipments(
    session: AsyncSession, actor: Actor, shipment_filter: ShipmentFilter, page: PageRequest
) -> Page[ShipmentResponse]:
    keys = select(Shipment.created_at, Shipment.id).where(*build_conditions(shipment_filter))
    scans = [
        limit_to_page(keys.where(side), page, Shipment.created_at, Shipment.id)
        for side in list_sides(actor.get_branch_id(), shipment_filter.direction)
    ]
    candidates = sorted(map(tuple, await session.execute(union_all(*scans))), reverse=True)
    page_keys = candidates[: page.limit]
    shipment_ids = [shipment_id for _, shipment_id in page_keys]
    rows = await session.execute(SHIPMENTS_BY_IDS, {"ids": shipment_ids})
    return Page(
        items=[ShipmentResponse.model_validate(row) for row in rows],
        next_cursor=encode_cursor(*page_keys[-1]) if len(candidates) > page.limit else None,
    )


async def list_assignments(
    session: AsyncSession, actor: Actor, page: PageRequest
) -> Page[ShipmentResponse]:
    return await fetch_page(
        session,
        SHIPMENT_ROWS.where(
            Shipment.assignee_id == actor.id, Shipment.status.in_(ASSIGNED_STATUSES)
        ),
        page,
        schema=ShipmentResponse,
        time_column=Shipment.created_at,
        id_column=Shipment.id,
    )


async def find_shipment(
    session: AsyncSession, actor: Actor, condition: ColumnElement[bool]
) -> ShipmentDetailResponse:
    shipment_id = await session.scalar(select(Shipment.id).where(condition, match_visible(actor)))
    if shipment_id is None:
        raise NotFoundError("shipment")
    return await load_shipment_detail(session, shipment_id)


def match_scanned_text(text: str) -> ColumnElement[bool]:
    """Match a code, a temporary code or a tracking token."""
    if code := normalize_code(text):
        return match_code(code)
    try:
        return Shipment.tracking_token == UUID(text.strip())
    except ValueError:
        return false()
