from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.models import AuthSession
from karwan.auth.passwords import hash_password
from karwan.errors import ErrorCode, RuleError
from karwan.settings import DatabaseSettings
from karwan.sync.changes import record_change
from karwan.sync.models import Entity
from karwan.users.models import User
from karwan.users.schemas import UserCreate


def record_user_change(session: AsyncSession, user: User) -> None:
    """Sync the user's record; a deactivated user's WebSockets close on this change."""
    record_change(session, Entity.USER, user.id, [user.branch_id])


async def build_duplicate_error(session: AsyncSession, request: UserCreate) -> RuleError:
    if await session.get(User, request.id):
        return RuleError(ErrorCode.DUPLICATE_ID, f"user id {request.id} already exists")
    if await session.scalar(select(User.id).where(User.username == request.username)):
        return RuleError(ErrorCode.USERNAME_TAKEN, f"username {request.username} is taken")
    return RuleError(ErrorCode.PHONE_TAKEN, "phone belongs to another user")


async def create_user(
    session: AsyncSession, settings: DatabaseSettings, request: UserCreate, branch_id: UUID | None
) -> User:
    password_hash = await hash_password(request.password, settings)
    values = request.model_dump(exclude={"password"})
    user = await session.scalar(
        insert(User)
        .values(**values, branch_id=branch_id, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise await build_duplicate_error(session, request)
    record_user_change(session, user)
    return user


async def set_password(
    session: AsyncSession,
    settings: DatabaseSettings,
    user: User,
    password: str,
    *,
    kept_session_id: UUID | None = None,
) -> None:
    """Replace the password and revoke every sign-in except `kept_session_id`."""
    user.password_hash = await hash_password(password, settings)
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != kept_session_id)
    )
    record_user_change(session, user)
