"""One JSON line per event, without tokens, passwords or phone numbers."""

import logging
import re
import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

PHONE_PATTERN = re.compile(r"\+?\b[0-9]{7,17}\b")
FAILING_ROW_PATTERN = re.compile(r"Failing row contains \(.*?\)\.$", re.DOTALL | re.MULTILINE)

logger = structlog.get_logger()


def redact_exception(wrapped: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """PostgreSQL quotes the failing row in a constraint error, and SQL can hold a search term."""
    if "exception" in event:
        text = FAILING_ROW_PATTERN.sub("Failing row contains [row].", event["exception"])
        event["exception"] = PHONE_PATTERN.sub("[phone]", text)
    return event


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    for name in ("uvicorn", "celery"):
        logging.getLogger(name).handlers = [handler]
    # Uvicorn's access log prints query strings, and a search query can be a phone number.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Logs the route's template rather than the URL, which can hold a tracking token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )
