from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from karwan.errors import PayloadTooLargeError
from karwan.rules import LIMITS

MAX_JSON_BYTES = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def check_body_size(headers: Headers, byte_count: int) -> None:
    if headers.get("content-type", "").lower().startswith("multipart/form-data"):
        if byte_count > LIMITS.photo_bytes + MULTIPART_OVERHEAD_BYTES:
            raise PayloadTooLargeError("file", LIMITS.photo_bytes)
    elif byte_count > MAX_JSON_BYTES:
        raise PayloadTooLargeError("body", MAX_JSON_BYTES)


class BodyLimitMiddleware:
    """Refuses an oversized body by its declared length, or as soon as its chunks add up."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(headers, int(headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(headers, received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
