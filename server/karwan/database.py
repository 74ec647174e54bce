import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import asyncpg
import structlog
from fastapi import Depends
from sqlalchemy import exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from starlette.requests import HTTPConnection

from karwan.errors import ApiError, ServiceUnavailableError
from karwan.settings import DatabaseSettings
from karwan.sync.changes import write_changes

# Connection failure, deadlock, insufficient resources, shutdown.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


def get_dsn(settings: DatabaseSettings) -> str:
    url = make_url(settings.database_url).set(drivername="postgresql")
    return url.render_as_string(hide_password=False)


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold phone numbers, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={
            # asyncpg parses the URL itself, so libpq options such as sslmode work.
            "dsn": get_dsn(settings),
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": {"timezone": "UTC", "jit": "off"},
        },
    )


@asynccontextmanager
async def open_engine(settings: DatabaseSettings) -> AsyncIterator[AsyncEngine]:
    """Yield an engine for one command or job, and close its connections afterwards."""
    engine = create_engine(settings)
    try:
        yield engine
    finally:
        await engine.dispose()


def create_read_engine(engine: AsyncEngine) -> AsyncEngine:
    """Share the pool of `engine`, but skip the round trips of BEGIN and COMMIT.

    Reads lose nothing: under READ COMMITTED each statement has its own snapshot either way.
    """
    return engine.execution_options(isolation_level="AUTOCOMMIT")


def create_admission(settings: DatabaseSettings) -> asyncio.Semaphore:
    """A first-in, first-out queue in front of the pool, where a new request can pass a waiting one.

    It admits more requests than there are connections, since a sign-in hashes without one.
    """
    return asyncio.Semaphore(2 * settings.database_pool_size)


@asynccontextmanager
async def admit_request(admission: asyncio.Semaphore) -> AsyncIterator[None]:
    async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
        await admission.acquire()
    try:
        yield
    finally:
        admission.release()


def is_transient_error(error: BaseException | None) -> bool:
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    if isinstance(error, OSError | exc.TimeoutError | asyncpg.ConnectionDoesNotExistError):
        return True
    if isinstance(error, asyncpg.PostgresError):
        return str(error.sqlstate).startswith(TRANSIENT_SQLSTATE_CLASSES)
    return error is not None and is_transient_error(error.__cause__)


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session; on success append its recorded changes to the log and commit."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await write_changes(session)
        await session.commit()


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    state = connection.app.state
    # A GET request writes nothing, so its session has nothing to commit.
    is_read = connection.scope.get("method") == "GET"
    open_session = AsyncSession(state.read_engine) if is_read else open_transaction(state.engine)
    try:
        async with admit_request(state.admission), open_session as session:
            yield session
    except Exception as error:
        # A refusal can have an OSError as its cause, as for an unreadable image.
        if isinstance(error, ApiError) or not is_transient_error(error):
            raise
        logger.warning("database_unavailable", error_type=type(error).__name__)
        raise ServiceUnavailableError from error


Engine = Annotated[AsyncEngine, Depends(get_engine)]
# The function scope commits before the response is sent, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]
