"""The declarative base and the column types that the models share."""

import enum
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    Result,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    literal,
    literal_column,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import DeclarativeBase, mapped_column


def build_enum_type(enum_class: type[enum.Enum], **options: Any) -> Enum:
    """Store an enum's values as text under a check constraint."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
        **options,
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.Enum: build_enum_type(enum.Enum),
    }


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
BranchId = Annotated[UUID, mapped_column(ForeignKey("branches.id"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
ShipmentId = Annotated[UUID, mapped_column(ForeignKey("shipments.id"))]
ServerTime = Annotated[datetime, mapped_column(server_default=func.now())]


def bind_ids(name: str = "ids") -> BindParameter[Any]:
    return bindparam(name, type_=ARRAY(Uuid))


def inline_value(value: Any) -> ColumnElement[Any]:
    """Send `value` escaped in the SQL text rather than as a parameter.

    PostgreSQL reuses a statement's plan for other parameter values. Inline a value that decides
    which index is best, such as a search term or the condition of a partial index.
    """
    return literal(value, literal_execute=True)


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
