"""Engine creation and the unit of work shared by routes, socket handlers and tasks."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from pydantic_core import from_json, to_json
from sqlalchemy import URL, AdaptedConnection, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from handschlag.failures import log_failure

AFTER_COMMIT_KEY = "after_commit_callbacks"
AFTER_ROLLBACK_KEY = "after_rollback_callbacks"


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def reject_closed_connection(connection: AdaptedConnection, *_arguments: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, as in a restart.

    `pool_pre_ping` would do the same at the cost of extra round trips for every keystroke.
    """
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def create_database_engine(database_url: str, pool_size: int = 5) -> AsyncEngine:
    # hide_parameters keeps contract values and codes out of logged exceptions.
    engine = create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
        json_serializer=lambda value: to_json(value).decode(),
        json_deserializer=from_json,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Defer a side effect until `session` has committed. A rollback drops it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def run_after_rollback(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Undo a side effect outside the database if `session` does not commit."""
    session.info.setdefault(AFTER_ROLLBACK_KEY, []).append(callback)


async def run_side_effect(callback: Callable[[], Awaitable[object]]) -> None:
    """Log a failure instead of raising it: the database's outcome is final and must be reported."""
    try:
        await callback()
    except Exception as error:
        log_failure("A side effect", error)


async def run_callbacks(session: AsyncSession, key: str) -> None:
    for callback in session.info.get(key, []):
        await run_side_effect(callback)


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Commit on exit, then run the callbacks registered for the outcome in order."""
    session = AsyncSession(engine, expire_on_commit=False)
    try:
        async with session:
            yield session
            await session.commit()
    except Exception:
        await run_callbacks(session, AFTER_ROLLBACK_KEY)
        raise
    await run_callbacks(session, AFTER_COMMIT_KEY)
