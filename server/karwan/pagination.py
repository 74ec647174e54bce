"""Keyset pagination over (timestamp, id), newest first."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic_core import to_json
from sqlalchemy import Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.schemas import ResponseSchema
from karwan.statements import read_dicts

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

Item = TypeVar("Item", bound=ResponseSchema)


class Page(ResponseSchema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    after: tuple[datetime, UUID] | None = None
    limit: int = DEFAULT_PAGE_SIZE


def encode_cursor(timestamp: datetime, record_id: UUID) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}_{record_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, record_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(record_id)


async def get_page_request(
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(decode_cursor(cursor) if cursor else None, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def limit_to_page(
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> Select[*tuple[Any, ...]]:
    """Select the page and one more row, which shows whether a next page exists."""
    if page.after:
        statement = statement.where(tuple_(time_column, id_column) < page.after)
    return statement.order_by(time_column.desc(), id_column.desc()).limit(page.limit + 1)


def format_page(rows: Sequence[Row[datetime, UUID, bytes]], page: PageRequest) -> bytes:
    """Write a `Page` as JSON from rows of a timestamp, an id and an item that is already JSON."""
    next_cursor = None
    if len(rows) > page.limit:
        timestamp, record_id, _ = rows[page.limit - 1]
        next_cursor = encode_cursor(timestamp, record_id)
    items = b",".join(item for _, _, item in rows[: page.limit])
    return b'{"items":[%b],"nextCursor":%b}' % (items, to_json(next_cursor))


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    *,
    schema: type[Item],
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> Page[Item]:
    """Run `statement`, whose columns are the fields of `schema`, for one page."""
    statement = statement.add_columns(time_column.label("page_time"), id_column.label("page_id"))
    rows = read_dicts(await session.execute(limit_to_page(statement, page, time_column, id_column)))
    next_cursor = None
    if len(rows) > page.limit:
        last_row = rows[page.limit - 1]
        next_cursor = encode_cursor(last_row["page_time"], last_row["page_id"])
    items = [schema.model_validate(row) for row in rows[: page.limit]]
    return Page(items=items, next_cursor=next_cursor)
