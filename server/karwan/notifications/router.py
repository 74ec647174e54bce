from karwan.auth.dependencies import CurrentUser
from karwan.database import Session
from karwan.idempotency.service import IDEMPOTENT
from karwan.notifications import service
from karwan.notifications.schemas import DeviceRequest, ReadRequest
from karwan.routing import create_router

router = create_router("notifications")


@router.post("/notifications/read", status_code=204, dependencies=[IDEMPOTENT])
async def mark_notifications_read(session: Session, actor: CurrentUser, body: ReadRequest) -> None:
    await service.mark_read(session, actor, body)


@router.post("/devices", status_code=204, dependencies=[IDEMPOTENT])
async def register_device(session: Session, actor: CurrentUser, body: DeviceRequest) -> None:
    """Store a push token for the signed-in user."""
    await service.register_device(session, actor, body)
