from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.errors import ErrorCode, RuleError
from karwan.orm import Base


async def insert_record(session: AsyncSession, model: type[Base], **values: Any) -> None:
    """Insert a record whose id the client chose; an id that exists is a `duplicate_id` error."""
    statement = insert(model).on_conflict_do_nothing().returning(model.__table__.c.id)
    connection = await session.connection()
    if await connection.scalar(statement, values) is None:
        message = f"id {values['id']} already exists in {model.__tablename__}"
        raise RuleError(ErrorCode.DUPLICATE_ID, message)
