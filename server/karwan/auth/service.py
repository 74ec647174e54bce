"""Sign-in and tokens. A refusal whose writes must persist commits before it raises."""

from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth import rate_limit
from karwan.auth.actor import Actor
from karwan.auth.models import AuthSession
from karwan.auth.passwords import verify_password
from karwan.auth.schemas import LoginRequest, PasswordChangeRequest, RefreshRequest, TokenResponse
from karwan.auth.tokens import decode_token, encode_token
from karwan.dates import get_now
from karwan.errors import AuthenticationError, ErrorCode, RuleError
from karwan.idempotency.service import release_idempotency_key
from karwan.settings import Settings
from karwan.text import normalize_phone, normalize_username
from karwan.users.models import User
from karwan.users.schemas import UserResponse
from karwan.users.service import set_password


def require_active(user: User) -> None:
    if not user.active:
        raise AuthenticationError(ErrorCode.ACCOUNT_INACTIVE, "the account is inactive")


def get_refresh_expiry(settings: Settings) -> datetime:
    return get_now() + timedelta(days=settings.refresh_token_days)


def issue_tokens(settings: Settings, auth_session: AuthSession, user: User) -> TokenResponse:
    return TokenResponse(
        access_token=encode_token(settings, auth_session, "access"),
        refresh_token=encode_token(settings, auth_session, "refresh"),
        user=UserResponse.model_validate(user),
    )


async def start_session(session: AsyncSession, settings: Settings, user: User) -> TokenResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=get_refresh_expiry(settings))
    session.add(auth_session)
    await session.flush()
    return issue_tokens(settings, auth_session, user)


async def sign_in(
    session: AsyncSession, settings: Settings, request: LoginRequest, client_address: str
) -> TokenResponse:
    identifier = normalize_phone(request.identifier) or normalize_username(request.identifier)
    user = await session.scalar(
        select(User).where(or_(User.phone == identifier, User.username == identifier))
    )
    account_limit = rate_limit.build_account_limit(settings, str(user.id) if user else identifier)
    address_limit = rate_limit.build_address_limit(settings, client_address)
    await rate_limit.count_attempt(session, account_limit)
    await rate_limit.count_attempt(session, address_limit)
    # The commit also frees the connection while the hash is computed.
    await session.commit()

    checked_hash = user.password_hash if user else None
    if not await verify_password(request.password, checked_hash, settings) or user is None:
        raise AuthenticationError(ErrorCode.INVALID_CREDENTIALS, "wrong identifier or password")
    await rate_limit.clear_attempts(session, account_limit)
    await rate_limit.decrement_attempts(session, address_limit)
    # A password reset or a deactivation either committed during the check and shows here, or waits
    # for this lock and then revokes the new sign-in. A refusal rolls both counters back.
    await session.refresh(user, with_for_update={"read": True})
    if user.password_hash != checked_hash:
        raise AuthenticationError(ErrorCode.INVALID_CREDENTIALS, "wrong identifier or password")
    require_active(user)
    return await start_session(session, settings, user)


async def refresh_tokens(
    session: AsyncSession, settings: Settings, request: RefreshRequest
) -> TokenResponse:
    claims = decode_token(settings, request.refresh_token, "refresh")
    auth_session = await session.get(AuthSession, claims.session_id, with_for_update=True)
    if auth_session is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "the refresh token is revoked")
    user = await session.get_one(User, auth_session.user_id)
    require_active(user)

    is_retry = (
        claims.generation == auth_session.generation - 1
        and request.attempt_id is not None
        and request.attempt_id == auth_session.attempt_id
    )
    if claims.generation == auth_session.generation:
        auth_session.generation += 1
        auth_session.attempt_id = request.attempt_id
        auth_session.expires_at = get_refresh_expiry(settings)
    elif not is_retry:
        await session.delete(auth_session)
        await session.commit()
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "the refresh token was already used")
    return issue_tokens(settings, auth_session, user)


async def sign_out(session: AsyncSession, settings: Settings, refresh_token: str) -> None:
    # An expired or malformed token has no sign-in left to revoke.
    with suppress(AuthenticationError):
        claims = decode_token(settings, refresh_token, "refresh")
        await session.execute(delete(AuthSession).where(AuthSession.id == claims.session_id))


async def change_password(
    session: AsyncSession, settings: Settings, actor: Actor, request: PasswordChangeRequest
) -> None:
    account_limit = rate_limit.build_account_limit(settings, str(actor.id))
    await rate_limit.count_attempt(session, account_limit)
    # Without the lock, this change would overwrite a reset that commits during the check.
    user = await session.get_one(User, actor.id, with_for_update={"key_share": True})
    if not await verify_password(request.current_password, user.password_hash, settings):
        await release_idempotency_key(session, actor.id)
        await session.commit()
        raise RuleError(ErrorCode.WRONG_PASSWORD, "currentPassword is wrong")
    await rate_limit.clear_attempts(session, account_limit)
    await set_password(
        session, settings, user, request.new_password, kept_session_id=actor.session_id
    )
