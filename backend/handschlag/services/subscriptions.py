"""Binds store subscriptions to users and derives `User.premium_expires_at` from them."""

from functools import partial
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.database import run_after_commit
from handschlag.errors import ConflictError, InvalidInputError
from handschlag.integrations.stores.base import ReceiptVerifier, StoreSubscription
from handschlag.lang.billing import RECEIPT_EXPIRED, RECEIPT_IN_USE
from handschlag.models.subscription import StoreName, Subscription
from handschlag.models.user import User
from handschlag.schemas.billing import BillingStatus, ReceiptRequest


async def release_connection(session: AsyncSession) -> None:
    """Commit before a store request. It can take 30 s, and a few would exhaust the pool."""
    await session.commit()


async def lock_subscription(
    session: AsyncSession, store_name: StoreName, reference: str
) -> Subscription | None:
    """Return the row of `reference`. The advisory lock also covers a row that does not exist."""
    lock_key = func.hashtextextended(f"subscription/{store_name}/{reference}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return await session.scalar(
        select(Subscription)
        .where(Subscription.store == store_name, Subscription.reference == reference)
        .execution_options(populate_existing=True)
    )


async def update_premium_expiry(session: AsyncSession, user_id: UUID) -> None:
    latest_expiry = select(func.max(Subscription.expires_at)).where(Subscription.user_id == user_id)
    # A user whose only subscription moved to another account counts as lapsed.
    lapse_time = func.least(User.premium_expires_at, get_current_time())
    await session.execute(
        update(User)
        .where(User.id == user_id)
        .values(premium_expires_at=func.coalesce(latest_expiry.scalar_subquery(), lapse_time))
        .execution_options(synchronize_session=False)
    )


async def end_subscription(session: AsyncSession, subscription: Subscription) -> None:
    subscription.refreshed_at = get_current_time()
    subscription.expires_at = min(subscription.expires_at, subscription.refreshed_at)
    subscription.will_renew = False
    await update_premium_expiry(session, subscription.user_id)


async def resolve_owner_id(
    session: AsyncSession, subscription: Subscription, state: StoreSubscription
) -> UUID:
    """Return the account that paid last, or the present owner if that is deleted or unnamed.

    Apple keeps the reference when a store customer subscribes again from another account.
    """
    payer_id = await session.scalar(select(User.id).where(User.id == state.account_id))
    return payer_id or subscription.user_id


async def apply_store_state(
    verifier: ReceiptVerifier,
    session: AsyncSession,
    subscription: Subscription,
    state: StoreSubscription,
) -> None:
    previous_owner_id = subscription.user_id
    subscription.user_id = await resolve_owner_id(session, subscription, state)
    subscription.expires_at = state.expires_at
    subscription.will_renew = state.will_renew
    subscription.is_test = state.is_test
    subscription.refreshed_at = get_current_time()
    session.add(subscription)
    await session.flush()
    for user_id in {previous_owner_id, subscription.user_id}:
        await update_premium_expiry(session, user_id)
    if state.needs_acknowledgement:
        store = verifier.get_store(subscription.store)
        run_after_commit(session, partial(store.acknowledge_purchase, state.reference))


async def redeem_receipt(
    verifier: ReceiptVerifier, session: AsyncSession, user: User, request: ReceiptRequest
) -> None:
    """Verify the receipt and bind its subscription to `user`. A repeat only refreshes it."""
    await release_connection(session)
    state = await verifier.get_store(request.store).verify_receipt(request.receipt)
    subscription = await lock_subscription(session, request.store, state.reference)
    if state.expires_at <= get_current_time() or (subscription and subscription.is_replaced):
        raise InvalidInputError(RECEIPT_EXPIRED)
    if subscription is None:
        subscription = Subscription(user_id=user.id, store=request.store, reference=state.reference)
    if await resolve_owner_id(session, subscription, state) != user.id:
        raise ConflictError(RECEIPT_IN_USE)

    if state.replaced_reference:
        predecessor = await lock_subscription(session, request.store, state.replaced_reference)
        if predecessor:
            predecessor.is_replaced = True
            await end_subscription(session, predecessor)
    await apply_store_state(verifier, session, subscription, state)


async def get_billing_status(
    verifier: ReceiptVerifier, session: AsyncSession, user: User
) -> BillingStatus:
    await session.refresh(user, ["premium_expires_at"])
    subscription = await session.scalar(
        select(Subscription)
        .where(Subscription.user_id == user.id)
        .order_by(Subscription.expires_at.desc())
        .limit(1)
    )
    return BillingStatus(
        is_premium=user.is_premium,
        premium_expires_at=user.premium_expires_at,
        store=subscription.store if subscription else None,
        will_renew=subscription.will_renew if subscription else False,
        configured_stores=sorted(verifier.store_by_name),
    )
