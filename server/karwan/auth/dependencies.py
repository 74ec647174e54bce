from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from karwan.auth.actor import Actor
from karwan.auth.models import AuthSession
from karwan.auth.tokens import decode_token
from karwan.branches.models import Branch
from karwan.database import Session
from karwan.errors import AuthenticationError, ErrorCode, ForbiddenError, NotFoundError
from karwan.rules import Permission
from karwan.settings import get_settings
from karwan.statements import fetch_rows
from karwan.users.models import User

SESSION_USER = (
    select(User.id, User.name, User.role, User.branch_id, User.language, User.active)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("session_id"))
)

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def load_actor(session: AsyncSession, session_id: UUID) -> Actor:
    rows = await fetch_rows(session, SESSION_USER, {"session_id": session_id})
    if not rows:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "the token is revoked")
    user = rows[0]
    if not user.active:
        raise AuthenticationError(ErrorCode.ACCOUNT_INACTIVE, "the account is inactive")
    return Actor(user.id, user.name, user.role, user.branch_id, user.language, session_id)


async def get_current_user(
    connection: HTTPConnection, session: Session, credentials: Credentials
) -> Actor:
    if credentials is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "the bearer token is missing")
    # A direct call: FastAPI would resolve AppSettings again for each dependant of this function.
    claims = decode_token(await get_settings(connection), credentials.credentials, "access")
    return await load_actor(session, claims.session_id)


CurrentUser = Annotated[Actor, Depends(get_current_user)]


def require_permission(*permissions: Permission) -> Any:
    """A dependency for `Annotated[Actor, ...]` that accepts any one of `permissions`."""

    async def check_permission(actor: CurrentUser) -> Actor:
        if not any(map(actor.has_permission, permissions)):
            raise ForbiddenError(f"role {actor.role} lacks {' or '.join(permissions)}")
        return actor

    return Depends(check_permission)


Operator = Annotated[Actor, require_permission(Permission.OPERATE_SHIPMENTS)]
BranchQuery = Annotated[UUID | None, Query(alias="branchId")]


async def get_branch_scope(
    session: Session, actor: CurrentUser, branch_id: BranchQuery = None
) -> UUID | None:
    """The branch to read: the user's own, or an administrator's choice (None: all branches)."""
    if not actor.has_permission(Permission.VIEW_ALL_BRANCHES):
        if branch_id not in (None, actor.branch_id):
            raise NotFoundError("branch")
        return actor.branch_id
    if branch_id and await session.get(Branch, branch_id) is None:
        raise NotFoundError("branch")
    return branch_id


BranchScope = Annotated[UUID | None, Depends(get_branch_scope)]
