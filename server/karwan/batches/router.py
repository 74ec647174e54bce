from uuid import UUID

from fastapi import Response

from karwan.auth.dependencies import Operator
from karwan.batches import actions, service
from karwan.batches.schemas import (
    BatchCreate,
    BatchReceiveRequest,
    BatchResponse,
    BatchResult,
    BatchShipmentsRequest,
    BatchUpdate,
)
from karwan.database import Session
from karwan.idempotency.service import IDEMPOTENT
from karwan.pagination import Page, PageQuery
from karwan.routing import create_router
from karwan.schemas import QueuedRequest
from karwan.shipments.schemas import Direction
from karwan.shipments.search_index import MERGES_SEARCH_INDEX

router = create_router("batches")


@router.get("/batches", response_model=Page[BatchResponse])
async def list_batches(
    session: Session, actor: Operator, page: PageQuery, direction: Direction | None = None
) -> Response:
    content = await service.list_batches(session, actor, direction, page)
    return Response(content, media_type="application/json")


@router.post("/batches", status_code=201, dependencies=[IDEMPOTENT])
async def create_batch(session: Session, actor: Operator, body: BatchCreate) -> BatchResponse:
    return await service.create_batch(session, actor, body)


@router.get("/batches/{batch_id}")
async def get_batch(session: Session, actor: Operator, batch_id: UUID) -> BatchResponse:
    return await service.load_batch(session, actor, batch_id)


@router.put("/batches/{batch_id}", dependencies=[IDEMPOTENT])
async def update_batch(
    session: Session, actor: Operator, batch_id: UUID, body: BatchUpdate
) -> BatchResponse:
    return await service.update_batch(session, actor, batch_id, body)


@router.delete("/batches/{batch_id}", status_code=204, dependencies=[IDEMPOTENT])
async def delete_batch(session: Session, actor: Operator, batch_id: UUID) -> None:
    """Delete an open batch. Its shipments stay Waiting."""
    await service.delete_batch(session, actor, batch_id)


@router.post("/batches/{batch_id}/add", dependencies=[IDEMPOTENT, MERGES_SEARCH_INDEX])
async def add_batch_shipments(
    session: Session, actor: Operator, batch_id: UUID, body: BatchShipmentsRequest
) -> BatchResult:
    """Add shipments to an open batch. A Pending shipment becomes Waiting."""
    return await actions.add_shipments(session, actor, batch_id, body)


@router.post("/batches/{batch_id}/remove", dependencies=[IDEMPOTENT])
async def remove_batch_shipments(
    session: Session, actor: Operator, batch_id: UUID, body: BatchShipmentsRequest
) -> BatchResult:
    return await actions.remove_shipments(session, actor, batch_id, body)


@router.post("/batches/{batch_id}/dispatch", dependencies=[IDEMPOTENT, MERGES_SEARCH_INDEX])
async def dispatch_batch(
    session: Session, actor: Operator, batch_id: UUID, body: QueuedRequest
) -> BatchResult:
    return await actions.dispatch_batch(session, actor, batch_id, body)


@router.post("/batches/{batch_id}/receive", dependencies=[IDEMPOTENT, MERGES_SEARCH_INDEX])
async def receive_batch(
    session: Session, actor: Operator, batch_id: UUID, body: BatchReceiveRequest
) -> BatchResult:
    """Unlisted shipments stay In Transit, flagged as missing, until a later call lists them."""
    return await actions.receive_batch(session, actor, batch_id, body)
