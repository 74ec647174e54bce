"""The /live WebSocket.

The client's first frame is {"token": <access token>}. The server answers {"type": "ready"}, then
sends {"type": "changed"} whenever GET /sync has something new.
"""

import asyncio
import time
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from karwan.auth.actor import Actor
from karwan.auth.dependencies import load_actor
from karwan.auth.tokens import TokenClaims, decode_token
from karwan.database import Engine, is_transient_error, open_transaction
from karwan.errors import AuthenticationError, ForbiddenError
from karwan.live.hub import LiveHub, Subscription
from karwan.schemas import RequestSchema
from karwan.settings import AppSettings, Settings
from karwan.sync.changes import FEED_PERMISSIONS, get_feed_id

CLOSE_UNAUTHORIZED = 4401
CLOSE_FORBIDDEN = 4403
FIRST_FRAME_TIMEOUT_SECONDS = 15

router = APIRouter()


class TokenFrame(RequestSchema):
    token: str


async def receive_claims(websocket: WebSocket, settings: Settings) -> TokenClaims:
    message = await asyncio.wait_for(websocket.receive(), FIRST_FRAME_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    frame = TokenFrame.model_validate_json(message.get("text") or "")
    return decode_token(settings, frame.token, "access")


async def authenticate_socket(engine: AsyncEngine, claims: TokenClaims) -> Actor:
    async with open_transaction(engine) as session:
        actor = await load_actor(session, claims.session_id)
    if not any(map(actor.has_permission, FEED_PERMISSIONS)):
        raise ForbiddenError(f"role {actor.role} has no feed")
    return actor


async def send_changes(
    websocket: WebSocket, engine: AsyncEngine, claims: TokenClaims, subscription: Subscription
) -> None:
    await websocket.send_json({"type": "ready"})
    while True:
        await subscription.changed.wait()
        subscription.changed.clear()
        if subscription.needs_authentication:
            subscription.needs_authentication = False
            try:
                await authenticate_socket(engine, claims)
            except Exception as error:
                if not is_transient_error(error):
                    raise
                # The socket stays open through an outage and is checked at the next change.
                subscription.needs_authentication = True
        await websocket.send_json({"type": "changed"})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_until_expiry(websocket: WebSocket, engine: AsyncEngine, settings: Settings) -> None:
    """Ends only by an exception; the token's expiry is a TimeoutError."""
    claims = await receive_claims(websocket, settings)
    actor = await authenticate_socket(engine, claims)
    hub: LiveHub = websocket.app.state.live_hub
    with hub.open_subscription(actor.id, get_feed_id(actor.branch_id)) as subscription:
        tasks = [
            asyncio.create_task(send_changes(websocket, engine, claims, subscription)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            await asyncio.wait_for(asyncio.gather(*tasks), claims.expiry_timestamp - time.time())
        finally:
            for task in tasks:
                task.cancel()


async def close_socket(websocket: WebSocket, close_code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, engine: Engine, settings: AppSettings) -> None:
    await websocket.accept()
    try:
        await serve_until_expiry(websocket, engine, settings)
    except WebSocketDisconnect:
        return
    except (AuthenticationError, ValidationError, TimeoutError):
        await close_socket(websocket, CLOSE_UNAUTHORIZED)
    except ForbiddenError:
        await close_socket(websocket, CLOSE_FORBIDDEN)
    except Exception as error:
        if not is_transient_error(error):
            raise
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
