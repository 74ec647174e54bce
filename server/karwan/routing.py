from typing import Any

from fastapi import APIRouter

from karwan.error_handlers import ErrorResponse
from karwan.idempotency.service import IdempotentRoute

ERROR_DESCRIPTIONS = {
    401: "The credentials or the token are refused.",
    403: "The role lacks the permission.",
    404: "The record is absent or belongs to another branch.",
    409: "The version is stale; `current` holds the shipment.",
    413: "The body is too large.",
    422: "A field is invalid or a business rule refuses the request.",
    429: "Too many attempts; see the Retry-After header.",
    503: "The database is unavailable.",
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    return {
        status_code: {"model": ErrorResponse, "description": ERROR_DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }


def create_router(tag: str) -> APIRouter:
    """Create a router whose routes document the common errors and support `IDEMPOTENT`."""
    return APIRouter(
        tags=[tag],
        route_class=IdempotentRoute,
        responses=describe_errors(401, 403, 404, 413, 422, 503),
    )
