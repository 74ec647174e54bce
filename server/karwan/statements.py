"""Helpers that build and run SQL statements."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Result,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    literal,
    literal_column,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import TypeEngine

from karwan.errors import ErrorCode, RuleError
from karwan.orm import Base


def inline_value(value: Any) -> ColumnElement[Any]:
    """Send `value` escaped in the SQL text rather than as a parameter.

    PostgreSQL reuses a statement's plan for other parameter values. Inline a value that decides
    which index is best, such as a search term or the condition of a partial index.
    """
    return literal(value, literal_execute=True)


def inline_parameter(name: str, value_type: TypeEngine[Any]) -> ColumnElement[Any]:
    """Like `inline_value` for a statement that is built once and given the value when it runs."""
    return bindparam(name, type_=value_type, literal_execute=True)


def inline_constant(text: str) -> ColumnElement[str]:
    """Like `inline_value` for a constant of the source code, but rendered only once."""
    return literal_column("'" + text.replace("'", "''") + "'", Text)


async def fetch_rows(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], parameters: Mapping[str, Any]
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Select columns without the ORM's result processing. Pending objects are not flushed."""
    connection = await session.connection()
    return (await connection.execute(statement, parameters)).all()


def read_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Pydantic validates a dict in half the time that it takes for a row's attributes."""
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like IN, but with one array parameter, so every list size shares one prepared statement."""
    return column == any_(bindparam(None, list(ids), type_=ARRAY(Uuid)))


async def insert_record(session: AsyncSession, model: type[Base], **values: Any) -> None:
    """Insert a record whose id the client chose; an id that exists is a `duplicate_id` error."""
    statement = insert(model).on_conflict_do_nothing().returning(model.__table__.c.id)
    connection = await session.connection()
    if await connection.scalar(statement, values) is None:
        message = f"id {values['id']} already exists in {model.__tablename__}"
        raise RuleError(ErrorCode.DUPLICATE_ID, message)
