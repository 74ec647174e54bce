"""Keyset pagination over (timestamp, id), newest first."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select, SQLColumnExpression, tuple_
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
    if page.after:
        statement = statement.where(tuple_(time_column, id_column) < page.after)
    # One more row than the limit shows whether a next page exists.
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(page.limit + 1)
    rows = read_dicts(await session.execute(statement))
    next_cursor = None
    if len(rows) > page.limit:
        last_row = rows[page.limit - 1]
        next_cursor = encode_cursor(last_row["page_time"], last_row["page_id"])
    items = [schema.model_validate(row) for row in rows[: page.limit]]
    return Page(items=items, next_cursor=next_cursor)
