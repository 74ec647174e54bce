"""The write side of the change log that GET /sync reads."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.rules import Permission
from karwan.sync.models import Entity

ADMIN_FEED_ID = UUID(int=0)
FEED_PERMISSIONS = (Permission.OPERATE_SHIPMENTS, Permission.VIEW_ALL_BRANCHES)
# A payload is the id of a feed that advanced, or of a user whose account changed.
CHANGE_CHANNEL = "karwan_changes"

# The counter rows stay locked until the commit, so positions become visible in order.
# Locking them in id order, after every other lock, rules out deadlocks.
APPEND_CHANGES = text("""
    WITH pending AS (
        SELECT *
        FROM unnest(CAST(:feed_ids AS uuid[]), CAST(:entities AS text[]), CAST(:ids AS uuid[]))
            AS pending (feed_id, entity, entity_id)
    ), advanced AS (
        INSERT INTO feeds (id, position)
        SELECT feed_id, count(*) FROM pending GROUP BY feed_id ORDER BY feed_id
        ON CONFLICT (id) DO UPDATE SET position = feeds.position + excluded.position
        RETURNING id, position
    ), appended AS (
        INSERT INTO changes (feed_id, position, entity, entity_id)
        SELECT feed_id, position + 1 - row_number() OVER (PARTITION BY feed_id), entity, entity_id
        FROM pending JOIN advanced ON advanced.id = pending.feed_id
    )
    SELECT pg_notify(:channel, CAST(id AS text)) FROM advanced
    UNION ALL
    SELECT pg_notify(:channel, CAST(entity_id AS text)) FROM pending WHERE entity = 'user'
""")


def get_feed_id(branch_id: UUID | None) -> UUID:
    return branch_id or ADMIN_FEED_ID


def record_change(
    session: AsyncSession, entity: Entity, entity_id: UUID, branch_ids: Iterable[UUID | None]
) -> None:
    """Mark a record as created, changed or removed for `branch_ids` (None: administrators)."""
    pending = session.info.setdefault("changes", set())
    pending.update((get_feed_id(branch_id), entity, entity_id) for branch_id in branch_ids)


async def write_changes(session: AsyncSession) -> None:
    """Append the recorded changes to the log. This must be the transaction's last statement."""
    pending = session.info.pop("changes", None)
    if not pending:
        return
    await session.flush()
    feed_ids, entities, ids = zip(*pending, strict=True)
    await session.execute(
        APPEND_CHANGES,
        {"feed_ids": feed_ids, "entities": entities, "ids": ids, "channel": CHANGE_CHANNEL},
    )
