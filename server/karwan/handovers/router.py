from typing import Annotated
from uuid import UUID

from fastapi import Query

from karwan.auth.dependencies import Operator
from karwan.database import Session
from karwan.handovers import service
from karwan.handovers.schemas import HandoverCreate, HandoverResponse
from karwan.idempotency.service import IDEMPOTENT
from karwan.pagination import Page, PageQuery
from karwan.routing import create_router

router = create_router("handovers")


@router.get("/handovers")
async def list_handovers(
    session: Session,
    actor: Operator,
    page: PageQuery,
    driver_id: Annotated[UUID | None, Query(alias="driverId")] = None,
) -> Page[HandoverResponse]:
    return await service.list_handovers(session, actor.get_branch_id(), driver_id, page)


@router.post("/handovers", status_code=201, dependencies=[IDEMPOTENT])
async def record_handover(
    session: Session, actor: Operator, body: HandoverCreate
) -> HandoverResponse:
    """Record the cash that a driver hands over. `expected` is the sum of the listed payments."""
    return await service.record_handover(session, actor, body)
