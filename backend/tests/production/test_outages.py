"""PostgreSQL, Redis or the SMTP server fails and returns while the API processes keep running."""

from handschlag.services.contracts.presence import RENEWAL_INTERVAL
from tests.contracts.support import EVENT_TIMEOUT_SECONDS
from tests.production.support import create_client, create_email, request_code, verify_code
from tests.support.clients import get_error

UNAVAILABLE = (503, "serviceUnavailable")


async def test_request_without_postgres_is_a_503(deployment, account):
    await deployment.postgres.stop()

    responses = [await account.client.get(path) for path in ("/vehicles", "/health")]

    assert [get_error(response) for response in responses] == [UNAVAILABLE] * 2


async def test_edit_without_postgres_succeeds_when_repeated(deployment, seller_peer, buyer_peer):
    await deployment.postgres.stop()
    failure = await seller_peer.update("payment.price", "12.000")
    await deployment.postgres.start()

    await seller_peer.update("payment.price", "12.000")

    assert failure["errorCode"] == "serviceUnavailable"
    assert (await buyer_peer.wait_for_event("field:updated"))["value"] == "12.000"


async def test_first_request_after_a_postgres_crash_returns_the_acknowledged_edit(
    deployment, buyer, seller_peer
):
    await seller_peer.update("payment.price", "12.000")

    await deployment.postgres.stop()
    await deployment.postgres.start()

    assert (await buyer.read())["fields"]["payment.price"]["value"] == "12.000"


async def test_code_request_without_redis_is_a_503(deployment):
    await deployment.redis.stop()

    response = await create_client(deployment, 0).post("/auth/code", json={"email": create_email()})

    assert get_error(response) == UNAVAILABLE


async def test_edit_without_redis_is_announced_by_the_next_presence_event(
    deployment, seller_peer, buyer_peer
):
    await deployment.redis.stop()

    acknowledgement = await seller_peer.update("payment.price", "12.000")

    assert await buyer_peer.wait_for_event(
        "presence",
        lambda event: event["revision"] == acknowledgement["revision"],
        timeout_seconds=RENEWAL_INTERVAL.total_seconds() + EVENT_TIMEOUT_SECONDS,
    )


async def test_sign_in_works_after_a_redis_crash(deployment, account):
    await deployment.redis.stop()
    await deployment.redis.start()

    code = await request_code(deployment, account.email)

    assert (await verify_code(deployment, account.email, code)).status_code == 200


async def test_edits_reach_the_other_process_after_a_redis_crash(
    deployment, seller_peer, buyer_peer
):
    await deployment.redis.stop()
    await deployment.redis.start()
    await deployment.wait_for_subscribers()

    await seller_peer.update("payment.price", "12.000")

    assert (await buyer_peer.wait_for_event("field:updated"))["value"] == "12.000"


async def test_code_arrives_after_a_temporary_smtp_refusal(deployment, account):
    deployment.inbox.pending_refusal_count = 1

    code = await request_code(deployment, account.email)

    assert (await verify_code(deployment, account.email, code)).status_code == 200
