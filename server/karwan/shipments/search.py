"""Finding shipments: lists, search and lookup by code."""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    bindparam,
    false,
    func,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.dates import MAX_ACTION_AGE, MAX_DATE, DateRange, get_day_start
from karwan.errors import NotFoundError
from karwan.json_rows import encode_json
from karwan.pagination import Page, PageRequest, fetch_page, format_page
from karwan.rules import ASSIGNED_STATUSES, Status
from karwan.shipments.models import Shipment
from karwan.shipments.queries import (
    SHIPMENT_DOCUMENT,
    SHIPMENT_ROWS,
    load_shipment_detail,
    match_visible,
)
from karwan.shipments.schemas import (
    Direction,
    ShipmentCount,
    ShipmentDetailResponse,
    ShipmentResponse,
)
from karwan.shipments.search_key import SHORT_QUERY_LENGTH
from karwan.statements import fetch_rows, inline_value
from karwan.text import build_search_key, normalize_characters, normalize_code

IS_AFTER_CURSOR = tuple_(Shipment.created_at, Shipment.id) < tuple_(
    bindparam("after_time", type_=Shipment.created_at.type),
    bindparam("after_id", type_=Shipment.id.type),
)


@dataclass(frozen=True)
class ShipmentFilter:
    search: str = ""
    statuses: frozenset[Status] = frozenset()
    date_range: DateRange | None = None
    direction: Direction | None = None


def match_code(code: str) -> ColumnElement[bool]:
    return (Shipment.temp_code if code.startswith("TMP-") else Shipment.code) == code


def match_key(key: str) -> ColumnElement[bool]:
    """One or two letters match the start of a word. A key has no LIKE wildcard to escape."""
    patterns = [f"%{key}%"]
    # Any two digits are common, so a scan in list order fills a page at once.
    if len(key) <= SHORT_QUERY_LENGTH and not key.isdigit():
        patterns = [f"{key}%", f"% {key}%"]
    return or_(*(Shipment.search_key.like(inline_value(pattern)) for pattern in patterns))


def match_search(search: str) -> ColumnElement[bool]:
    key = build_search_key(search)
    if not key:
        return false()
    code = normalize_code(search)
    if code is None:
        return match_key(key)
    is_complete_code = build_search_key(code) == key
    return match_code(code) if is_complete_code else or_(match_code(code), match_key(key))


def match_range(date_range: DateRange) -> ColumnElement[bool]:
    return and_(
        Shipment.range_at >= inline_value(date_range.start),
        Shipment.range_at < inline_value(date_range.end),
    )


def split_by_side(branch_id: UUID, direction: Direction | None) -> list[ColumnElement[bool]]:
    """Return disjoint conditions, each of which one index serves in list order."""
    outgoing = Shipment.origin_branch_id == inline_value(branch_id)
    incoming = Shipment.dest_branch_id == inline_value(branch_id)
    match direction:
        case Direction.OUTGOING:
            return [outgoing]
        case Direction.INCOMING:
            return [incoming]
        case None:
            return [outgoing, incoming & ~outgoing]


def split_by_status(shipment_filter: ShipmentFilter) -> list[ColumnElement[bool]]:
    """An index yields one status in list order, which helps only without another filter."""
    if shipment_filter.statuses and not (shipment_filter.search or shipment_filter.date_range):
        return [
            Shipment.status == inline_value(status.value) for status in shipment_filter.statuses
        ]
    # Listing every status lets the (branch, status, range_at) indexes seek to a date range.
    if shipment_filter.statuses or shipment_filter.date_range:
        statuses = shipment_filter.statuses or Status
        return [Shipment.status.in_([inline_value(status.value) for status in statuses])]
    return [true()]


def build_filter_conditions(shipment_filter: ShipmentFilter) -> list[ColumnElement[bool]]:
    """Return the conditions that every index scan of `shipment_filter` shares."""
    conditions = []
    if shipment_filter.search:
        conditions.append(match_search(shipment_filter.search))
    if shipment_filter.date_range:
        conditions.append(match_range(shipment_filter.date_range))
    return conditions


@lru_cache
def select_page(
    branch_id: UUID, shipment_filter: ShipmentFilter, row_count: int
) -> Select[*tuple[Any, ...]]:
    """Merge the first keys of several index scans, then load only the rows that remain.

    The statement is cached because building it takes longer than running it.
    """
    keys = select(Shipment.created_at, Shipment.id).where(
        IS_AFTER_CURSOR, *build_filter_conditions(shipment_filter)
    )

    def take_newest(statement: Any) -> Any:
        created_at, shipment_id = statement.selected_columns
        return statement.order_by(created_at.desc(), shipment_id.desc()).limit(
            inline_value(row_count)
        )

    scans = [
        take_newest(keys.where(side, status))
        for side in split_by_side(branch_id, shipment_filter.direction)
        for status in split_by_status(shipment_filter)
    ]
    page_keys = take_newest(select(union_all(*scans).subquery())).subquery()
    return (
        select(
            page_keys.c.created_at, page_keys.c.id, encode_json(SHIPMENT_DOCUMENT.table_valued())
        )
        .join_from(page_keys, Shipment, page_keys.c.id == Shipment.id)
        .join(SHIPMENT_DOCUMENT, true())
        .order_by(page_keys.c.created_at.desc(), page_keys.c.id.desc())
    )


def get_first_page_key(date_range: DateRange | None) -> tuple[datetime, UUID]:
    """Skip bookings too new for `date_range`: a closing is backdated by MAX_ACTION_AGE at most."""
    end = date_range.end if date_range else get_day_start(MAX_DATE)
    return end + MAX_ACTION_AGE, UUID(int=0)


async def list_shipments(
    session: AsyncSession, actor: Actor, shipment_filter: ShipmentFilter, page: PageRequest
) -> bytes:
    """Return a `Page[ShipmentListItem]` as JSON."""
    after_time, after_id = page.after or get_first_page_key(shipment_filter.date_range)
    rows = await fetch_rows(
        session,
        select_page(actor.get_branch_id(), shipment_filter, page.limit + 1),
        {"after_time": after_time, "after_id": after_id},
    )
    return format_page(rows, page)


async def count_shipments(
    session: AsyncSession, actor: Actor, shipment_filter: ShipmentFilter
) -> ShipmentCount:
    result = await session.execute(
        select(func.count()).where(
            or_(*split_by_side(actor.get_branch_id(), shipment_filter.direction)),
            or_(*split_by_status(shipment_filter)),
            *build_filter_conditions(shipment_filter),
        )
    )
    return ShipmentCount(count=result.scalar_one())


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
