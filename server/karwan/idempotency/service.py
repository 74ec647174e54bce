"""Replay of repeated writes. A route opts in with `dependencies=[IDEMPOTENT]`."""

import hmac
from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Header, Request, Response
from fastapi.routing import APIRoute
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.dependencies import CurrentUser
from karwan.database import Session
from karwan.errors import ErrorCode, RuleError
from karwan.idempotency.models import IdempotencyRecord
from karwan.settings import AppSettings, Settings

FORM_CONTENT_TYPES = ("multipart/form-data", "application/x-www-form-urlencoded")

IS_CLAIMED_RECORD = (IdempotencyRecord.user_id == bindparam("claim_user_id")) & (
    IdempotencyRecord.key == bindparam("claim_key")
)
CLAIM_KEY = (
    insert(IdempotencyRecord)
    .values(
        user_id=bindparam("claim_user_id"),
        key=bindparam("claim_key"),
        request_hash=bindparam("claim_hash"),
    )
    .on_conflict_do_nothing()
    .returning(IdempotencyRecord.key)
)
STORE_RESPONSE = update(IdempotencyRecord).where(IS_CLAIMED_RECORD)


@dataclass(frozen=True)
class Claim:
    session: AsyncSession
    parameters: dict[str, Any]


class RepeatedRequestError(Exception):
    """Stops the request before any check; the route answers with the stored response."""

    def __init__(self, record: IdempotencyRecord) -> None:
        self.response = Response(
            record.response_body,
            record.status_code or 200,
            media_type="application/json" if record.response_body else None,
        )


async def hash_request(request: Request, settings: Settings) -> bytes:
    # The hash is keyed because a body can hold a password.
    digest = hmac.new(settings.secret_key.get_secret_value().encode(), digestmod="sha256")
    digest.update(f"{request.method} {request.url.path}\n".encode())
    content_type = request.headers.get("content-type", "").lower()
    if not content_type.startswith(FORM_CONTENT_TYPES):
        digest.update(await request.body())
        return digest.digest()
    # A retry has another multipart boundary, so only the parts count.
    for part in (await request.form()).values():
        if isinstance(part, str):
            digest.update(part.encode())
        else:
            digest.update(await part.read())
            await part.seek(0)
    return digest.digest()


async def claim_idempotency_key(
    request: Request,
    session: Session,
    actor: CurrentUser,
    settings: AppSettings,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")] = None,
) -> None:
    if key is None:
        return
    request_hash = await hash_request(request, settings)
    parameters = {"claim_user_id": actor.id, "claim_key": key}
    connection = await session.connection()
    # The insert waits for a concurrent transaction that holds the same key.
    if await connection.scalar(CLAIM_KEY, {**parameters, "claim_hash": request_hash}):
        request.state.idempotency_claim = Claim(session, parameters)
        return
    records = await session.scalars(select(IdempotencyRecord).where(IS_CLAIMED_RECORD), parameters)
    record = records.one()
    if record.request_hash != request_hash:
        message = "Idempotency-Key was already used with a different request"
        raise RuleError(ErrorCode.IDEMPOTENCY_KEY_REUSED, message)
    raise RepeatedRequestError(record)


IDEMPOTENT = Depends(claim_idempotency_key)


async def release_idempotency_key(session: AsyncSession, user_id: UUID) -> None:
    """Delete this transaction's claim, for a refusal that commits rather than rolls back."""
    await session.execute(
        delete(IdempotencyRecord).where(
            IdempotencyRecord.user_id == user_id, IdempotencyRecord.status_code.is_(None)
        )
    )


class IdempotentRoute(APIRoute):
    """Stores the serialized response in the request's transaction, which is still open here."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_idempotent_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except RepeatedRequestError as repeated:
                return repeated.response
            claim: Claim | None = getattr(request.state, "idempotency_claim", None)
            if claim:
                values = {"status_code": response.status_code, "response_body": response.body}
                connection = await claim.session.connection()
                await connection.execute(STORE_RESPONSE, {**claim.parameters, **values})
            return response

        return handle_idempotent_request
