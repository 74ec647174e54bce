import asyncio

from alembic import context
from sqlalchemy import Connection

from karwan.database import open_engine
from karwan.models import metadata
from karwan.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()


async def connect_and_migrate() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    async with open_engine(settings) as engine, engine.begin() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
