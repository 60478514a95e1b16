"""Engine creation and the unit of work shared by routes, socket handlers and tasks."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"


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


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Commit on exit, then run the callbacks registered with `run_after_commit` in order."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await session.commit()
    for callback in session.info.get(AFTER_COMMIT_KEY, []):
        try:
            await callback()
        except Exception:
            # The write is durable, so the caller must still receive its acknowledgement.
            logger.exception("After-commit callback failed")
