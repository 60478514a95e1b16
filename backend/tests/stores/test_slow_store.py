"""What happens while a request to the store is in progress."""

from datetime import timedelta

import pytest

from handschlag.clock import get_current_time
from handschlag.services.subscription_refresh import refresh_due_subscriptions
from tests.stores.support import has_premium, subscribe

PAST_EXPIRY = timedelta(days=31)


@pytest.fixture
def delay_response(context, app_store, monkeypatch):
    def run_before_next_response(callback):
        """Await `callback` after the store has read its state and before the server gets it."""
        store = context.receipt_verifier.get_store(app_store.name)
        fetch_subscription = store.fetch_subscription

        async def fetch_subscription_slowly(reference, *, is_test):
            monkeypatch.setattr(store, "fetch_subscription", fetch_subscription)
            state = await fetch_subscription(reference, is_test=is_test)
            await callback()
            return state

        monkeypatch.setattr(store, "fetch_subscription", fetch_subscription_slowly)

    return run_before_next_response


@pytest.fixture
def record_connection_count(context, delay_response):
    def record_at_next_response():
        connection_counts = []

        async def append_connection_count():
            connection_counts.append(context.engine.pool.checkedout())

        delay_response(append_connection_count)
        return connection_counts

    return record_at_next_response


async def test_receipt_request_holds_no_database_connection(
    account, app_store, record_connection_count
):
    connection_counts = record_connection_count()

    await subscribe(account, app_store)

    assert connection_counts == [0]


async def test_status_request_holds_no_database_connection(
    account, app_store, advance_time, record_connection_count
):
    await subscribe(account, app_store)
    await advance_time(PAST_EXPIRY)
    connection_counts = record_connection_count()

    await account.client.get("/billing/status")

    assert connection_counts == [0]


async def test_late_response_does_not_undo_a_newer_purchase(
    context, account, app_store, advance_time, delay_response
):
    await subscribe(account, app_store)
    await advance_time(PAST_EXPIRY)
    app_store.set_expiry(get_current_time() - timedelta(days=1))
    delay_response(lambda: subscribe(account, app_store))

    await refresh_due_subscriptions(context.receipt_verifier, context.engine)

    assert await has_premium(account)
