import asyncio
from collections.abc import Awaitable, Callable

import socketio
from limits.aio.storage import MemoryStorage

from handschlag.context import AppContext
from handschlag.integrations.stores.base import ReceiptVerifier
from handschlag.main import create_context
from handschlag.services.cleanup import delete_expired_records
from handschlag.services.storage import delete_all_unreferenced_files
from handschlag.tasks.celery_app import celery_app, settings
from handschlag.tasks.mail import QueuedMailer


async def run_with_context(job: Callable[[AppContext], Awaitable[None]]) -> None:
    """Connections belong to an event loop, so each run creates its own. No job needs a store."""
    context = create_context(
        settings,
        mailer=QueuedMailer(),
        # Publishes the disconnects of expired sessions to the API processes.
        socket_manager=socketio.AsyncRedisManager(settings.redis_url, write_only=True),
        rate_limit_storage=MemoryStorage(),
        receipt_verifier=ReceiptVerifier({}),
    )
    try:
        await job(context)
    finally:
        await context.engine.dispose()


@celery_app.task
def remove_expired_records() -> None:
    asyncio.run(run_with_context(delete_expired_records))


@celery_app.task
def remove_orphaned_files() -> None:
    asyncio.run(run_with_context(delete_all_unreferenced_files))
