from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Response

from karwan.auth.actor import Actor
from karwan.auth.dependencies import Operator, require_permission
from karwan.database import Session
from karwan.dates import FilterRange
from karwan.idempotency.service import IDEMPOTENT
from karwan.pagination import Page, PageQuery
from karwan.routing import create_router, describe_errors
from karwan.rules import LIMITS, Permission, Status
from karwan.shipments import booking, search, status, timeline
from karwan.shipments.filters import ShipmentFilter
from karwan.shipments.models import Shipment
from karwan.shipments.queries import load_shipment_detail
from karwan.shipments.schemas import (
    BulkResult,
    BulkStatusRequest,
    Direction,
    NoteRequest,
    PickupRequest,
    ReassignRequest,
    ReturnStateRequest,
    ShipmentCount,
    ShipmentCreate,
    ShipmentDetailResponse,
    ShipmentListItem,
    ShipmentResponse,
    ShipmentUpdate,
    StatusRequest,
)
from karwan.shipments.search_index import MERGES_SEARCH_INDEX

router = create_router("shipments")

CONFLICT = describe_errors(409)

Driver = Annotated[Actor, require_permission(Permission.DELIVER_ASSIGNMENTS)]
OperatorOrDriver = Annotated[
    Actor, require_permission(Permission.OPERATE_SHIPMENTS, Permission.DELIVER_ASSIGNMENTS)
]


async def get_shipment_filter(
    date_range: FilterRange,
    search_text: Annotated[str, Query(alias="search", max_length=LIMITS.name_length)] = "",
    statuses: Annotated[list[Status] | None, Query(alias="status")] = None,
    direction: Direction | None = None,
) -> ShipmentFilter:
    return ShipmentFilter(search_text.strip(), frozenset(statuses or ()), date_range, direction)


FilterQuery = Annotated[ShipmentFilter, Depends(get_shipment_filter)]


@router.get("/shipments", response_model=Page[ShipmentListItem])
async def list_shipments(
    session: Session, actor: Operator, page: PageQuery, shipment_filter: FilterQuery
) -> Response:
    """Newest first. Dates apply to the closing time of a final shipment, else to its booking."""
    content = await search.list_shipments(session, actor, shipment_filter, page)
    return Response(content, media_type="application/json")


@router.get("/shipments/count")
async def count_shipments(
    session: Session, actor: Operator, shipment_filter: FilterQuery
) -> ShipmentCount:
    """The number of rows on every page of `GET /shipments`."""
    return await search.count_shipments(session, actor, shipment_filter)


@router.get("/driver/assignments")
async def list_assignments(
    session: Session, actor: Driver, page: PageQuery
) -> Page[ShipmentResponse]:
    """The signed-in driver's shipments that are Assigned or Out for Delivery."""
    return await search.list_assignments(session, actor, page)


@router.get("/shipments/lookup")
async def look_up_shipment(
    session: Session,
    actor: OperatorOrDriver,
    code: Annotated[str, Query(max_length=LIMITS.note_length)],
) -> ShipmentDetailResponse:
    """Find a shipment by its code, its temporary code or its tracking token."""
    return await search.find_shipment(session, actor, search.match_scanned_text(code))


@router.get("/shipments/{shipment_id}")
async def get_shipment(
    session: Session, actor: OperatorOrDriver, shipment_id: UUID
) -> ShipmentDetailResponse:
    return await search.find_shipment(session, actor, Shipment.id == shipment_id)


@router.post("/shipments", status_code=201, dependencies=[IDEMPOTENT])
async def create_shipment(
    session: Session, actor: Operator, body: ShipmentCreate
) -> ShipmentDetailResponse:
    await booking.create_shipment(session, actor, body)
    return await load_shipment_detail(session, body.id)


@router.put("/shipments/{shipment_id}", dependencies=[IDEMPOTENT], responses=CONFLICT)
async def edit_shipment(
    session: Session, actor: Operator, shipment_id: UUID, body: ShipmentUpdate
) -> ShipmentDetailResponse:
    await booking.edit_shipment(session, actor, shipment_id, body)
    return await load_shipment_detail(session, shipment_id)


@router.post("/shipments/bulk-status", dependencies=[IDEMPOTENT, MERGES_SEARCH_INDEX])
async def change_statuses(session: Session, actor: Operator, body: BulkStatusRequest) -> BulkResult:
    """Change the shipments that allow it, and list each other one with its reason."""
    return await status.change_statuses(session, actor, body)


@router.post("/shipments/{shipment_id}/status", dependencies=[IDEMPOTENT], responses=CONFLICT)
async def change_status(
    session: Session, actor: OperatorOrDriver, shipment_id: UUID, body: StatusRequest
) -> ShipmentDetailResponse:
    """Cancelled and Returned need a `note`; Assigned needs an `assigneeId`."""
    await status.change_status(session, actor, shipment_id, body)
    return await load_shipment_detail(session, shipment_id)


@router.post("/shipments/{shipment_id}/reassign", dependencies=[IDEMPOTENT], responses=CONFLICT)
async def reassign_shipment(
    session: Session, actor: Operator, shipment_id: UUID, body: ReassignRequest
) -> ShipmentDetailResponse:
    await status.reassign_shipment(session, actor, shipment_id, body)
    return await load_shipment_detail(session, shipment_id)


@router.post("/shipments/{shipment_id}/pickup", dependencies=[IDEMPOTENT], responses=CONFLICT)
async def record_pickup(
    session: Session, actor: Operator, shipment_id: UUID, body: PickupRequest
) -> ShipmentDetailResponse:
    """Deliver an Arrived shipment at the counter."""
    await status.record_pickup(session, actor, shipment_id, body)
    return await load_shipment_detail(session, shipment_id)


@router.post("/shipments/{shipment_id}/notes", dependencies=[IDEMPOTENT])
async def add_note(
    session: Session, actor: Operator, shipment_id: UUID, body: NoteRequest
) -> ShipmentDetailResponse:
    await timeline.add_note(session, actor, shipment_id, body)
    return await load_shipment_detail(session, shipment_id)


@router.post("/shipments/{shipment_id}/failed-attempts", dependencies=[IDEMPOTENT])
async def add_failed_attempt(
    session: Session, actor: OperatorOrDriver, shipment_id: UUID, body: NoteRequest
) -> ShipmentDetailResponse:
    await timeline.add_failed_attempt(session, actor, shipment_id, body)
    return await load_shipment_detail(session, shipment_id)


@router.post("/shipments/{shipment_id}/return-state", dependencies=[IDEMPOTENT])
async def change_return_state(
    session: Session, actor: Operator, shipment_id: UUID, body: ReturnStateRequest
) -> ShipmentDetailResponse:
    await timeline.change_return_state(session, actor, shipment_id, body)
    return await load_shipment_detail(session, shipment_id)
