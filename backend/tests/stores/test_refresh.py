from datetime import timedelta

import pytest

from handschlag.clock import get_current_time
from handschlag.services.subscription_refresh import refresh_due_subscriptions
from tests.stores.support import has_premium, subscribe

PAST_EXPIRY = timedelta(days=30, minutes=1)
ONE_DAY = timedelta(days=1)


@pytest.fixture
def run_refresh(context):
    return lambda: refresh_due_subscriptions(context.receipt_verifier, context.engine)


async def test_renewal_extends_premium(account, store, advance_time, run_refresh):
    await subscribe(account, store)
    await advance_time(PAST_EXPIRY)
    store.set_expiry(get_current_time() + timedelta(days=365))

    await run_refresh()

    assert await has_premium(account)


async def test_status_request_fetches_an_overdue_renewal(account, store, advance_time):
    await subscribe(account, store)
    await advance_time(PAST_EXPIRY)
    store.set_expiry(get_current_time() + timedelta(days=365))

    status = (await account.client.get("/billing/status")).json()

    assert status["isPremium"]


async def test_refund_ends_premium(account, store, advance_time, run_refresh):
    await subscribe(account, store)
    await advance_time(ONE_DAY)
    store.refund()

    await run_refresh()

    assert not await has_premium(account)


async def test_cancellation_keeps_premium_until_expiry(account, store, advance_time, run_refresh):
    await subscribe(account, store)
    await advance_time(ONE_DAY)
    store.cancel()

    await run_refresh()

    status = (await account.client.get("/billing/status")).json()
    assert (status["isPremium"], status["willRenew"]) == (True, False)


async def test_grace_period_keeps_premium(account, store, advance_time, run_refresh):
    await subscribe(account, store)
    await advance_time(PAST_EXPIRY)
    store.start_grace_period(get_current_time() + timedelta(days=16))

    await run_refresh()

    assert await has_premium(account)


async def test_store_outage_keeps_premium(account, store, advance_time, run_refresh):
    await subscribe(account, store)
    await advance_time(ONE_DAY)
    store.is_available = False

    await run_refresh()

    assert await has_premium(account)


async def test_purchase_unknown_to_the_store_ends_premium(
    account, store, advance_time, run_refresh
):
    await subscribe(account, store)
    await advance_time(ONE_DAY)
    store.delete_purchase()

    await run_refresh()

    assert not await has_premium(account)


async def test_refund_keeps_premium_from_the_other_store(
    account, app_store, play_store, advance_time, run_refresh
):
    await subscribe(account, app_store)
    await subscribe(account, play_store)
    await advance_time(ONE_DAY)
    play_store.refund()

    await run_refresh()

    assert await has_premium(account)


async def test_recently_refreshed_subscription_is_skipped(account, store, run_refresh):
    await subscribe(account, store)
    store.refund()

    await run_refresh()

    assert await has_premium(account)


async def test_failed_acknowledgement_is_retried(account, play_store, advance_time, run_refresh):
    play_store.is_acknowledgement_available = False
    await subscribe(account, play_store)
    await advance_time(ONE_DAY)
    play_store.is_acknowledgement_available = True

    await run_refresh()

    assert play_store.is_acknowledged()


async def test_malformed_response_does_not_block_other_subscriptions(
    account, create_account, app_store, play_store, advance_time, run_refresh
):
    await subscribe(await create_account(), play_store)
    await subscribe(account, app_store)
    await advance_time(ONE_DAY)
    play_store.latest_purchase.clear()
    app_store.refund()

    await run_refresh()

    assert not await has_premium(account)


async def test_malformed_response_is_not_logged(
    account, play_store, advance_time, run_refresh, caplog
):
    await subscribe(account, play_store)
    await advance_time(ONE_DAY)
    play_store.latest_purchase.clear()
    play_store.latest_purchase["linkedPurchaseToken"] = "earlier-token"

    await run_refresh()

    assert "ValidationError" in caplog.text
    assert "earlier-token" not in caplog.text
