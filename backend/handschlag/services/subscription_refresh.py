"""Polls the stores for renewals, cancellations and refunds."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from handschlag.clock import get_current_time
from handschlag.database import open_transaction
from handschlag.errors import InvalidInputError, UnavailableError
from handschlag.failures import log_failure
from handschlag.integrations.stores.base import ReceiptVerifier
from handschlag.models.subscription import Subscription
from handschlag.services.subscriptions import (
    apply_store_state,
    end_subscription,
    lock_subscription,
    release_connection,
)

logger = logging.getLogger(__name__)

# Bounds the time for which a refunded subscription keeps its access.
REFRESH_INTERVAL = timedelta(hours=12)
RENEWAL_REFRESH_INTERVAL = timedelta(minutes=5)
# Around its expiry a subscription is polled at the shorter interval.
RENEWAL_WINDOW = timedelta(days=1)
# Both stores stop retrying a failed renewal after at most 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)


def select_due_subscriptions(verifier: ReceiptVerifier) -> Select[Subscription]:
    now = get_current_time()
    is_renewing = (
        Subscription.will_renew
        & Subscription.expires_at.between(now - RENEWAL_WINDOW, now + RENEWAL_WINDOW)
        & (Subscription.refreshed_at < now - RENEWAL_REFRESH_INTERVAL)
    )
    return select(Subscription).where(
        Subscription.store.in_(list(verifier.store_by_name)),
        ~Subscription.is_replaced,
        # The last refresh, not the clock: a worker outage must not skip a renewal.
        Subscription.expires_at > Subscription.refreshed_at - BILLING_RETRY_PERIOD,
        is_renewing | (Subscription.refreshed_at < now - REFRESH_INTERVAL),
    )


async def refresh_subscription(
    verifier: ReceiptVerifier, session: AsyncSession, candidate: Subscription
) -> None:
    """Commit `session`, then apply the state that the store reports. An outage changes nothing."""
    store, previous_refresh_time = verifier.get_store(candidate.store), candidate.refreshed_at
    await release_connection(session)
    try:
        state = await store.fetch_subscription(candidate.reference, is_test=candidate.is_test)
    except UnavailableError:
        logger.warning("Store unavailable; subscription %s was not refreshed", candidate.id)
        return
    except InvalidInputError:
        state = None

    subscription = await lock_subscription(session, candidate.store, candidate.reference)
    # A receipt or another refresh has stored a state in the meantime, which may be the newer one.
    if subscription is None or subscription.refreshed_at != previous_refresh_time:
        return
    if state is None:
        await end_subscription(session, subscription)
    else:
        await apply_store_state(verifier, session, subscription, state)


async def refresh_expired_subscriptions(
    verifier: ReceiptVerifier, session: AsyncSession, user_id: UUID
) -> None:
    """Fetch a renewal that the periodic task has not seen yet, so that the user sees no lapse."""
    statement = select_due_subscriptions(verifier).where(
        Subscription.user_id == user_id, Subscription.expires_at <= get_current_time()
    )
    for subscription in (await session.scalars(statement)).all():
        await refresh_subscription(verifier, session, subscription)


async def refresh_due_subscriptions(verifier: ReceiptVerifier, engine: AsyncEngine) -> None:
    """Refresh each due subscription in its own transaction, the least recently refreshed first."""
    async with open_transaction(engine) as session:
        statement = select_due_subscriptions(verifier).order_by(Subscription.refreshed_at)
        subscriptions = (await session.scalars(statement)).all()
    for subscription in subscriptions:
        try:
            async with open_transaction(engine) as session:
                await refresh_subscription(verifier, session, subscription)
        except Exception as error:
            # One malformed response must not block the subscriptions after it on every run.
            log_failure(f"Refreshing subscription {subscription.id}", error)
