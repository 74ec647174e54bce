"""The read side of sync: a paged snapshot that continues into the change log.

A cursor is a feed position, followed during a snapshot by the key of the last shipment. The
position is always read before the records, so no record is older than its cursor. `head` is
the feed's latest position.
"""

from collections import defaultdict
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.dates import get_now
from karwan.rules import LIMITS
from karwan.statements import match_ids, read_dicts
from karwan.sync.changes import get_feed_id
from karwan.sync.collections import (
    ShipmentKey,
    build_snapshot_windows,
    get_collection,
    select_snapshot_shipment_keys,
)
from karwan.sync.models import Change, Entity, Feed
from karwan.sync.schemas import SyncPage

PAGE_SIZE = 250
CURSOR_PATTERN = r"^([0-9]{1,18}(_[0-9a-f]{32}_[A-Z0-9-]{1,20})?)?$"

FEED_POSITION = select(Feed.position).where(Feed.id == bindparam("feed_id"))


def format_cursor(position: int, after: ShipmentKey | None = None) -> str:
    if after is None:
        return str(position)
    dest_branch_id, code = after
    return f"{position}_{dest_branch_id.hex}_{code}"


def parse_cursor(cursor: str) -> tuple[int, ShipmentKey | None]:
    position, _, key = cursor.partition("_")
    if not key:
        return int(position), None
    dest_branch_id, code = key.split("_")
    return int(position), (UUID(dest_branch_id), code)


async def load_records(
    session: AsyncSession, actor: Actor, ids_by_entity: dict[Entity, set[UUID]]
) -> dict[str, Any]:
    """Load current records. One that is gone or no longer visible counts as removed."""
    records: dict[str, Any] = {"removed": {}}
    for entity, ids in ids_by_entity.items():
        if collection := get_collection(entity, actor):
            statement = collection.rows.where(match_ids(collection.id_column, ids))
            rows = read_dicts(await session.execute(statement))
            records[collection.name] = rows
            records["removed"][collection.name] = ids - {row["id"] for row in rows}
    return records


async def load_snapshot(
    session: AsyncSession,
    actor: Actor,
    *,
    position: int,
    head: int,
    after: ShipmentKey | None = None,
) -> SyncPage:
    since = get_now() - timedelta(days=LIMITS.cache_days)
    keys = []
    if actor.branch_id:
        statement = select_snapshot_shipment_keys(actor.branch_id, since, after)
        keys = list(await session.execute(statement.limit(PAGE_SIZE)))
    records = await load_records(session, actor, {Entity.SHIPMENT: {key.id for key in keys}})
    if after is None:
        for entity, window in build_snapshot_windows(since).items():
            if collection := get_collection(entity, actor):
                result = await session.execute(collection.rows.where(window))
                records[collection.name] = result.all()

    is_full = len(keys) == PAGE_SIZE
    last_key = (keys[-1].dest_branch_id, keys[-1].code) if is_full else None
    return SyncPage(
        cursor=format_cursor(position, last_key),
        has_more=is_full or position < head,
        reset=after is None,
        **records,
    )


async def load_changes(
    session: AsyncSession, actor: Actor, *, position: int, head: int
) -> SyncPage:
    if position == head:
        return SyncPage(cursor=format_cursor(position), has_more=False)
    last_position = min(position + PAGE_SIZE, head)
    result = await session.execute(
        select(Change.entity, Change.entity_id).where(
            Change.feed_id == get_feed_id(actor.branch_id),
            Change.position.between(position + 1, last_position),
        )
    )
    changes = result.all()
    is_pruned = len(changes) < last_position - position
    if is_pruned:
        return await load_snapshot(session, actor, position=head, head=head)

    ids_by_entity: defaultdict[Entity, set[UUID]] = defaultdict(set)
    for entity, entity_id in changes:
        ids_by_entity[entity].add(entity_id)
    records = await load_records(session, actor, ids_by_entity)
    return SyncPage(cursor=format_cursor(last_position), has_more=last_position < head, **records)


async def load_page(session: AsyncSession, actor: Actor, cursor: str) -> SyncPage:
    head = await session.scalar(FEED_POSITION, {"feed_id": get_feed_id(actor.branch_id)}) or 0
    if not cursor:
        return await load_snapshot(session, actor, position=head, head=head)
    position, after = parse_cursor(cursor)
    # A cursor beyond the head means that the database was restored from a backup.
    if position > head:
        return await load_snapshot(session, actor, position=head, head=head)
    if after:
        return await load_snapshot(session, actor, position=position, head=head, after=after)
    return await load_changes(session, actor, position=position, head=head)
