import asyncio

import httpx

from handschlag.database import create_database_engine
from handschlag.integrations.stores.verifier import create_receipt_verifier
from handschlag.services.subscription_refresh import refresh_due_subscriptions
from handschlag.tasks.celery_app import celery_app, settings


async def run_refresh() -> None:
    engine = create_database_engine(settings.database_url)
    try:
        async with httpx.AsyncClient() as http_client:
            await refresh_due_subscriptions(create_receipt_verifier(settings, http_client), engine)
    finally:
        await engine.dispose()


# Runs that wait for a slow store must not overlap and take the worker processes that send mail.
@celery_app.task(time_limit=4 * 60)
def refresh_subscriptions() -> None:
    asyncio.run(run_refresh())
