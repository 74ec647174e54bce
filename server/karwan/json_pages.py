"""Pages whose items PostgreSQL writes as JSON, so that they need no Python object per field."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    DateTime,
    FromClause,
    Integer,
    Select,
    Uuid,
    bindparam,
    literal_column,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.selectable import LateralFromClause

from karwan.dates import MAX_DATE, get_day_start
from karwan.json_rows import encode_json
from karwan.pagination import PageRequest, encode_cursor
from karwan.statements import fetch_rows

AFTER_KEY = tuple_(
    bindparam("after_time", type_=DateTime(timezone=True)), bindparam("after_id", type_=Uuid)
)
MAX_CREATED_AT = get_day_start(MAX_DATE)

PageStatement = Select[datetime, UUID, bytes]


def limit_to_newest(keys: Select[*tuple[Any, ...]], limit: int) -> Select[*tuple[Any, ...]]:
    """One more row than `limit` shows whether a next page exists."""
    created_at, record_id = keys.selected_columns
    # With a parameter as the row count, PostgreSQL would plan the statement on every run.
    row_count = literal_column(f"{limit + 1:d}", Integer)
    return keys.order_by(created_at.desc(), record_id.desc()).limit(row_count)


def select_json_page(
    table: FromClause, document: LateralFromClause, scans: Iterable[ColumnElement[bool]], limit: int
) -> PageStatement:
    """Merge the newest keys of several index scans, then load only the rows that remain.

    `scans` are disjoint conditions on `table`, and `document` is a lateral subquery on it.
    Cache the result: building the statement takes longer than running it.
    """
    key_columns = (table.c.created_at, table.c.id)
    keys = select(*key_columns).where(tuple_(*key_columns) < AFTER_KEY)
    scanned_keys = union_all(*(limit_to_newest(keys.where(scan), limit) for scan in scans))
    page_keys = limit_to_newest(select(scanned_keys.subquery()), limit).subquery()
    return (
        select(page_keys.c.created_at, page_keys.c.id, encode_json(document.table_valued()))
        .join_from(page_keys, table, page_keys.c.id == table.c.id)
        .join(document, true())
        .order_by(page_keys.c.created_at.desc(), page_keys.c.id.desc())
    )


async def fetch_json_page(
    session: AsyncSession,
    statement: PageStatement,
    parameters: Mapping[str, Any],
    page: PageRequest,
    *,
    created_before: datetime = MAX_CREATED_AT,
) -> bytes:
    """Return a `Page` as JSON. Without a cursor, the scans start at `created_before`."""
    after_time, after_id = page.after or (created_before, UUID(int=0))
    after_key = {"after_time": after_time, "after_id": after_id}
    rows = await fetch_rows(session, statement, {**parameters, **after_key})
    next_cursor = None
    if len(rows) > page.limit:
        created_at, record_id, _ = rows[page.limit - 1]
        next_cursor = encode_cursor(created_at, record_id)
    items = b",".join(item for _, _, item in rows[: page.limit])
    return b'{"items":[%b],"nextCursor":%b}' % (items, to_json(next_cursor))
