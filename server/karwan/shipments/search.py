"""Finding shipments: lists, search and lookup by code."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.dates import MAX_ACTION_AGE
from karwan.errors import NotFoundError
from karwan.json_pages import MAX_CREATED_AT, PageStatement, fetch_json_page, select_json_page
from karwan.pagination import Page, PageRequest, fetch_page
from karwan.rules import ASSIGNED_STATUSES
from karwan.shipments.filters import FilterShape, ShipmentFilter, build_scans, match_code
from karwan.shipments.models import Shipment
from karwan.shipments.queries import (
    SHIPMENT_DOCUMENT,
    SHIPMENT_ROWS,
    load_shipment_detail,
    match_visible,
)
from karwan.shipments.schemas import ShipmentCount, ShipmentDetailResponse, ShipmentResponse
from karwan.text import normalize_characters, normalize_code


@lru_cache
def select_page(shape: FilterShape, limit: int) -> PageStatement:
    return select_json_page(Shipment.__table__, SHIPMENT_DOCUMENT, build_scans(shape), limit)


async def list_shipments(
    session: AsyncSession, actor: Actor, shipment_filter: ShipmentFilter, page: PageRequest
) -> bytes:
    """Return a `Page[ShipmentListItem]` as JSON."""
    date_range = shipment_filter.date_range
    return await fetch_json_page(
        session,
        select_page(shipment_filter.shape, page.limit),
        shipment_filter.build_parameters(actor.get_branch_id()),
        page,
        # A closing is backdated by MAX_ACTION_AGE at most, so no later booking is in the range.
        created_before=date_range.end + MAX_ACTION_AGE if date_range else MAX_CREATED_AT,
    )


async def count_shipments(
    session: AsyncSession, actor: Actor, shipment_filter: ShipmentFilter
) -> ShipmentCount:
    scans = build_scans(shipment_filter.shape)
    counts = await session.scalars(
        union_all(*(select(func.count()).where(scan) for scan in scans)),
        shipment_filter.build_parameters(actor.get_branch_id()),
    )
    return ShipmentCount(count=sum(counts))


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
        return Shipment.tracking_token == UUID(normalize_characters(text).strip())
    except ValueError:
        return false()
