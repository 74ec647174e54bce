from datetime import timedelta

import structlog
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncEngine

from karwan.auth.models import AuthSession, SignInCounter
from karwan.dates import get_now
from karwan.idempotency.models import IdempotencyRecord
from karwan.mail.models import MailMessage
from karwan.rules import LIMITS
from karwan.sync.models import Change

# A phone whose cursor is older gets a new snapshot.
CHANGE_RETENTION = timedelta(days=LIMITS.cache_days)
# An outbox survives sign-out, so a retry can arrive after the refresh token has expired.
IDEMPOTENCY_RETENTION = timedelta(days=90)
MAIL_RETENTION = timedelta(days=30)

# Each timestamp column, and how long after it a row is kept.
RETENTIONS = (
    (AuthSession.expires_at, timedelta()),
    (SignInCounter.expires_at, timedelta()),
    (Change.created_at, CHANGE_RETENTION),
    (IdempotencyRecord.created_at, IDEMPOTENCY_RETENTION),
    (MailMessage.created_at, MAIL_RETENTION),
)

logger = structlog.get_logger()


async def prune_expired_rows(engine: AsyncEngine) -> None:
    for column, retention in RETENTIONS:
        statement = delete(column.class_).where(column < get_now() - retention)
        async with engine.begin() as connection:
            result = await connection.execute(statement)
        logger.info("rows_pruned", table=column.table.name, row_count=result.rowcount)
