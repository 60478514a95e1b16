import asyncio
import json
from datetime import timedelta

import pytest
from sqlalchemy import delete
from webauthn.helpers import bytes_to_base64url

from handschlag.clock import get_current_time
from handschlag.integrations.stores.base import ReceiptVerifier
from handschlag.models.user import User
from tests.stores.certificates import CertificateChain
from tests.stores.support import has_premium, redeem_receipt, subscribe
from tests.support.clients import get_error
from tests.support.rows import execute_statement


async def test_valid_receipt_grants_premium(account, store):
    await redeem_receipt(account, store, store.purchase(account.user_id))

    assert await has_premium(account)


async def test_status_reports_the_store_and_the_renewal(account, store):
    receipt = store.purchase(account.user_id)

    status = (await redeem_receipt(account, store, receipt)).json()

    assert (status["isPremium"], status["store"], status["willRenew"]) == (True, store.name, True)


async def test_repeated_receipt_returns_the_same_status(account, store):
    receipt = store.purchase(account.user_id)

    responses = await asyncio.gather(*(redeem_receipt(account, store, receipt) for _ in range(2)))

    assert [response.status_code for response in responses] == [200, 200]
    assert responses[0].json() == responses[1].json()


@pytest.mark.parametrize("receipt", ["forged", "a.b.c", "..", "a/b", "a?b=c", "\x00", "ü"])
async def test_malformed_receipt_is_refused(account, store, receipt):
    response = await redeem_receipt(account, store, receipt)

    assert get_error(response) == (422, "receiptInvalid")


async def test_transaction_signed_under_another_root_is_refused(account, app_store):
    app_store.purchase(account.user_id)
    forged_receipt = CertificateChain().sign(app_store.transaction)

    response = await redeem_receipt(account, app_store, forged_receipt)

    assert get_error(response) == (422, "receiptInvalid")


async def test_transaction_with_an_altered_payload_is_refused(account, app_store):
    header, _, signature = app_store.purchase(account.user_id).split(".")
    payload = json.dumps(app_store.transaction | {"expiresDate": 4_000_000_000_000})
    forged_receipt = f"{header}.{bytes_to_base64url(payload.encode())}.{signature}"

    response = await redeem_receipt(account, app_store, forged_receipt)

    assert get_error(response) == (422, "receiptInvalid")


@pytest.mark.parametrize("mismatch", [{"app_id": "org.example.other"}, {"product_id": "other"}])
async def test_receipt_for_another_app_or_product_is_refused(account, store, mismatch):
    response = await redeem_receipt(account, store, store.purchase(account.user_id, **mismatch))

    assert get_error(response) == (422, "receiptInvalid")


async def test_test_purchase_is_refused_by_default(account, store):
    response = await redeem_receipt(account, store, store.purchase(account.user_id, is_test=True))

    assert get_error(response) == (422, "testPurchaseRefused")


@pytest.mark.parametrize("accept_test_purchases", [True])
async def test_test_purchase_is_accepted_when_configured(account, store):
    await redeem_receipt(account, store, store.purchase(account.user_id, is_test=True))

    assert await has_premium(account)


async def test_expired_receipt_is_refused(account, store):
    receipt = store.purchase(account.user_id)
    store.set_expiry(get_current_time() - timedelta(minutes=1))

    response = await redeem_receipt(account, store, receipt)

    assert get_error(response) == (422, "receiptExpired")


async def test_receipt_saved_before_a_refund_is_refused(account, store):
    receipt = store.purchase(account.user_id)
    store.refund()

    response = await redeem_receipt(account, store, receipt)

    assert get_error(response) == (422, "receiptExpired")


async def test_receipt_reused_by_another_account_is_refused(account, create_account, store):
    receipt = await subscribe(account, store)

    response = await redeem_receipt(await create_account(), store, receipt)

    assert get_error(response) == (409, "receiptInUse")


async def test_unredeemed_receipt_of_another_account_is_refused(account, create_account, store):
    receipt = store.purchase(account.user_id)

    response = await redeem_receipt(await create_account(), store, receipt)

    assert get_error(response) == (409, "receiptInUse")


async def test_receipt_without_an_account_id_binds_to_one_account(create_account, store):
    accounts = [await create_account(), await create_account()]
    receipt = store.purchase(None)

    await asyncio.gather(*(redeem_receipt(account, store, receipt) for account in accounts))

    assert sorted([await has_premium(account) for account in accounts]) == [False, True]


async def test_subscription_of_a_deleted_account_can_be_restored(
    account, create_account, context, store
):
    receipt = await subscribe(account, store)
    await execute_statement(context, delete(User).where(User.id == account.user_id))
    new_account = await create_account()

    await redeem_receipt(new_account, store, receipt)

    assert await has_premium(new_account)


async def test_apple_subscription_moves_to_the_account_that_paid_last(
    account, create_account, app_store
):
    await subscribe(account, app_store)
    new_account = await create_account()

    await subscribe(new_account, app_store)

    assert (await has_premium(account), await has_premium(new_account)) == (False, True)


async def test_replaced_google_token_is_refused(account, play_store):
    old_receipt = await subscribe(account, play_store)
    new_receipt = play_store.purchase(account.user_id)
    play_store.latest_purchase["linkedPurchaseToken"] = old_receipt
    await redeem_receipt(account, play_store, new_receipt)

    response = await redeem_receipt(account, play_store, old_receipt)

    assert get_error(response) == (422, "receiptExpired")


async def test_pending_google_purchase_is_refused(account, play_store):
    receipt = play_store.purchase(account.user_id)
    play_store.set_state("PENDING")

    response = await redeem_receipt(account, play_store, receipt)

    assert get_error(response) == (422, "purchasePending")


async def test_granted_google_purchase_is_acknowledged(account, play_store):
    await subscribe(account, play_store)

    assert play_store.is_acknowledged()


async def test_refused_google_purchase_is_not_acknowledged(account, create_account, play_store):
    await redeem_receipt(await create_account(), play_store, play_store.purchase(account.user_id))

    assert not play_store.is_acknowledged()


async def test_google_access_token_is_reused(account, play_store):
    await subscribe(account, play_store)
    await subscribe(account, play_store)

    assert play_store.token_request_count == 1


async def test_store_outage_is_a_retryable_error(account, store):
    store.is_available = False

    response = await redeem_receipt(account, store, store.purchase(account.user_id))

    assert get_error(response) == (503, "storeUnavailable")


@pytest.mark.parametrize("receipt_verifier", [ReceiptVerifier({})])
async def test_unconfigured_store_refuses_receipts(account, store):
    response = await redeem_receipt(account, store, store.purchase(account.user_id))

    assert get_error(response) == (422, "storeNotConfigured")
