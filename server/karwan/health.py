from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from karwan.database import Session
from karwan.routing import describe_errors
from karwan.schemas import ResponseSchema

router = APIRouter(tags=["health"], responses=describe_errors(503))


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: Session) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse()
