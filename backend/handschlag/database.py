"""Engine creation and the unit of work shared by routes, socket handlers and tasks."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"
AFTER_ROLLBACK_KEY = "after_rollback_callbacks"


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_database_engine(database_url: str, pool_size: int = 5) -> AsyncEngine:
    # hide_parameters keeps contract values and codes out of logged exceptions.
    return create_async_engine(
        build_driver_url(database_url), pool_size=pool_size, max_overflow=0, hide_parameters=True
    )


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Defer a side effect until `session` has committed. A rollback drops it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def run_after_rollback(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Undo a side effect outside the database if `session` does not commit."""
    session.info.setdefault(AFTER_ROLLBACK_KEY, []).append(callback)


async def run_callbacks(session: AsyncSession, key: str) -> None:
    for callback in session.info.get(key, []):
        try:
            await callback()
        except Exception:
            # The transaction's outcome is final, so the caller must still receive it.
            logger.exception("A callback in %s failed", key)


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
