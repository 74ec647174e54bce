"""Rows as JSON that PostgreSQL writes."""

from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    LargeBinary,
    Select,
    Text,
    cast,
    func,
    select,
)

from karwan.schemas import ResponseSchema
from karwan.statements import inline_constant

TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def select_json_rows(rows: Select[*tuple[Any, ...]]) -> Select[Any]:
    """Select each of `rows` as one JSON object."""
    subquery = rows.subquery()
    return select(func.to_json(subquery.table_valued(), type_=JSON)).select_from(subquery)


def select_json_array(rows: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    return func.to_json(func.array(select_json_rows(rows).scalar_subquery()), type_=JSON)


def select_json_object(pairs: Select[Any, Any]) -> ColumnElement[Any]:
    """Select rows of a key and a value as one JSON object."""
    document = func.json_object_agg(*pairs.subquery().c)
    return select(func.coalesce(document, inline_constant("{}"), type_=JSON)).scalar_subquery()


def encode_json(row: ColumnElement[Any]) -> ColumnElement[bytes]:
    """UTF-8 bytes go into a response as they are, whereas text is decoded and encoded again."""
    document = cast(func.to_json(row), Text)
    return func.convert_to(document, inline_constant("UTF8"), type_=LargeBinary)


def format_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Write a timestamp as Pydantic does. Every connection's time zone is UTC."""
    if not isinstance(column.type, DateTime):
        return column
    text = func.to_char(column, inline_constant(TIMESTAMP_FORMAT))
    return func.replace(text, inline_constant(".000000"), inline_constant(""))


def select_response_fields(
    rows: Select[*tuple[Any, ...]], schema: type[ResponseSchema], **overrides: ColumnElement[Any]
) -> Select[*tuple[Any, ...]]:
    """Reduce `rows` to the fields of `schema`, with the names and formats that clients receive."""
    columns = dict(rows.selected_columns.items()) | overrides
    return rows.with_only_columns(
        *(
            format_value(columns[name]).label(field.serialization_alias)
            for name, field in schema.model_fields.items()
        )
    )
