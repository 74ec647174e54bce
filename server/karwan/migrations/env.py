import asyncio

from alembic import context
from sqlalchemy import Connection

from karwan.database import create_engine
from karwan.models import metadata
from karwan.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(context.config.attributes.get("settings") or DatabaseSettings())
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
