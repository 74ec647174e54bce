"""Fixed-window counters of password attempts and tracking views, as rows that workers share."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from fastapi import Request
from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.models import SignInCounter
from karwan.dates import get_now
from karwan.errors import RateLimitedError
from karwan.settings import Settings


@dataclass(frozen=True)
class AttemptLimit:
    key: str
    max_attempts: int
    window: timedelta


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


def build_limit(settings: Settings, subject: str, max_attempts: int) -> AttemptLimit:
    # The subject is hashed because people also type their password into the username field.
    key = hashlib.sha256(subject.encode()).hexdigest()
    return AttemptLimit(key, max_attempts, timedelta(seconds=settings.sign_in_window_seconds))


def build_account_limit(settings: Settings, account: str) -> AttemptLimit:
    return build_limit(settings, f"account:{account}", settings.sign_in_failures_per_account)


def build_address_limit(settings: Settings, address: str) -> AttemptLimit:
    return build_limit(settings, f"address:{address}", settings.sign_in_failures_per_address)


def build_tracking_limit(settings: Settings, address: str) -> AttemptLimit:
    return build_limit(settings, f"tracking:{address}", settings.tracking_views_per_address)


async def count_attempt(session: AsyncSession, limit: AttemptLimit) -> None:
    """Count an attempt before checking its password, so that parallel guesses count too."""
    now = get_now()
    is_expired = SignInCounter.expires_at <= now
    result = await session.execute(
        insert(SignInCounter)
        .values(key=limit.key, attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[SignInCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=SignInCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=SignInCounter.expires_at
                ),
            },
        )
        .returning(SignInCounter.attempt_count, SignInCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))


async def decrement_attempts(session: AsyncSession, limit: AttemptLimit) -> None:
    await session.execute(
        update(SignInCounter)
        .where(SignInCounter.key == limit.key)
        .values(attempt_count=SignInCounter.attempt_count - 1)
    )


async def clear_attempts(session: AsyncSession, limit: AttemptLimit) -> None:
    await session.execute(delete(SignInCounter).where(SignInCounter.key == limit.key))
