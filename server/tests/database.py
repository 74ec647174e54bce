import os
from collections.abc import AsyncIterator
from contextlib import AbstractContextManager, asynccontextmanager
from unittest.mock import patch
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from karwan.models import metadata

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")).set(
    drivername="postgresql"
)
APPEND_ONLY_TABLES = ("status_events", "wallet_entries")


async def execute_on_server(statement: str) -> None:
    connection = await asyncpg.connect(SERVER_URL.render_as_string(hide_password=False))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_database() -> AsyncIterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"karwan_test_{uuid4().hex}"
    await execute_on_server(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        await execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        await execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


async def delete_all_rows(engine: AsyncEngine) -> None:
    """DELETE is much faster than TRUNCATE on nearly empty tables."""
    statements = [
        *(f"ALTER TABLE {name} DISABLE TRIGGER USER;" for name in APPEND_ONLY_TABLES),
        *(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables)),
        *(f"ALTER TABLE {name} ENABLE TRIGGER USER;" for name in APPEND_ONLY_TABLES),
    ]
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {' '.join(statements)} END $$"))


def fail_commits() -> AbstractContextManager[object]:
    """Make every commit inside the `with` block raise as if its connection were lost."""
    return patch.object(AsyncSession, "commit", side_effect=ConnectionResetError)
