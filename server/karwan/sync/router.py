from typing import Annotated

from fastapi import Query, Request, Response

from karwan.auth.actor import Actor
from karwan.auth.dependencies import require_permission
from karwan.database import Session
from karwan.routing import create_router
from karwan.sync import service
from karwan.sync.changes import FEED_PERMISSIONS
from karwan.sync.compression import build_compressed_response
from karwan.sync.schemas import SyncPage

router = create_router("sync")


@router.get("/sync", response_model=SyncPage)
async def pull_changes(
    request: Request,
    session: Session,
    actor: Annotated[Actor, require_permission(*FEED_PERMISSIONS)],
    cursor: Annotated[str, Query(pattern=service.CURSOR_PATTERN)] = "",
) -> Response:
    """Without a cursor, start a snapshot. Repeat with the returned cursor while `hasMore`."""
    page = await service.load_page(session, actor, cursor)
    return await build_compressed_response(request, page)
