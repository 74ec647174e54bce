"""Upkeep of the search index. A bulk route opts in with `dependencies=[MERGES_SEARCH_INDEX]`.

Every update of a shipment adds to the index's pending list, and the write that fills the list
has to merge it. A bulk change adds a third of the limit, so it merges the list after its response.
"""

import asyncpg
import structlog
from fastapi import BackgroundTasks, Depends
from sqlalchemy import exc, text
from sqlalchemy.ext.asyncio import AsyncEngine

from karwan.database import Engine

MERGE_PENDING_LIST = text("SELECT gin_clean_pending_list('ix_shipments_search_key')")

logger = structlog.get_logger()


async def merge_pending_list(engine: AsyncEngine) -> None:
    try:
        async with engine.begin() as connection:
            await connection.execute(MERGE_PENDING_LIST)
    except (exc.SQLAlchemyError, asyncpg.PostgresError, OSError) as error:
        # Searches read the pending list too, and a later write merges it.
        logger.warning("search_index_merge_failed", error_type=type(error).__name__)


async def schedule_merge(background_tasks: BackgroundTasks, engine: Engine) -> None:
    background_tasks.add_task(merge_pending_list, engine)


MERGES_SEARCH_INDEX = Depends(schedule_merge)
