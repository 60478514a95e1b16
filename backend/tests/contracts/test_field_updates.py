import asyncio
from datetime import datetime, timedelta

from sqlalchemy import text

from handschlag.clock import get_current_time
from tests.support.polling import wait_until


async def test_update_reaches_the_other_party(seller, buyer, connect_peer):
    seller_peer, buyer_peer = await connect_peer(seller), await connect_peer(buyer)

    acknowledgement = await buyer_peer.update("buyer.lastName", "Müller & Söhne <GmbH>")

    event = await seller_peer.wait_for_event("field:updated")
    assert acknowledgement == {"ok": True, **event}
    assert (event["fieldKey"], event["value"]) == ("buyer.lastName", "Müller & Söhne <GmbH>")
    assert "buyer.lastName" not in event["missingFieldKeys"]


async def test_untranslated_update_reaches_a_party_of_another_language(seller, buyer, connect_peer):
    seller_peer, buyer_peer = await connect_peer(seller, locale="de"), await connect_peer(buyer)

    await seller_peer.update("vehicle.make", "Opel")

    assert (await buyer_peer.wait_for_event("field:updated"))["value"] == "Opel"


async def test_each_party_receives_its_own_language(seller, buyer, connect_peer):
    seller_peer, buyer_peer = await connect_peer(seller, locale="de"), await connect_peer(buyer)

    acknowledgement = await seller_peer.update("payment.price", "900")

    event = await buyer_peer.wait_for_event("field:updated")
    assert acknowledgement["displayValue"] == "900,00 € · neunhundert Euro"
    assert event["displayValue"] == "€900.00 · nine hundred euros"


async def test_invalid_value_syncs_with_its_error(seller, connect_peer):
    peer = await connect_peer(seller)

    acknowledgement = await peer.update("payment.price", "ca. 500")

    assert (acknowledgement["ok"], acknowledgement["value"]) == (True, "ca. 500")
    assert acknowledgement["fieldError"].startswith("Enter an amount")


async def test_lower_price_reports_the_deposits_error(seller, connect_peer):
    await seller.edit({"payment.price": "5000", "payment.deposit": "500"})
    peer = await connect_peer(seller)

    acknowledgement = await peer.update("payment.price", "400")

    assert list(acknowledgement["fieldErrors"]) == ["payment.deposit"]


async def test_update_of_the_other_role_is_refused(seller, buyer, connect_peer):
    peer = await connect_peer(buyer, locale="de")
    state_before = await seller.read_state()

    acknowledgement = await peer.update("payment.price", "1")

    assert acknowledgement == {
        "ok": False,
        "errorCode": "wrongRole",
        "message": "Das kann nur die andere Seite ausfüllen oder unterschreiben.",
    }
    assert await seller.read_state() == state_before


async def test_update_by_a_non_party_is_refused(seller, non_party, connect_peer):
    peer = await connect_peer(non_party)
    state_before = await seller.read_state()

    acknowledgement = await peer.update("buyer.lastName", "Fremd")

    assert acknowledgement["errorCode"] == "notFound"
    assert await seller.read_state() == state_before


async def test_update_after_completion_is_refused(seller, completed_contract, connect_peer):
    peer = await connect_peer(seller)
    state_before = await seller.read_state()

    acknowledgement = await peer.update("payment.price", "13.000")

    assert acknowledgement["errorCode"] == "stageLocked"
    assert await seller.read_state() == state_before


async def test_retry_of_a_signed_value_succeeds(seller, completed_contract, connect_peer):
    peer = await connect_peer(seller)

    assert (await peer.update("payment.price", "12,500"))["ok"] is True


async def test_older_write_loses(seller, connect_peer):
    peer, now = await connect_peer(seller), get_current_time()
    await peer.update("vehicle.make", "Opel", now)

    acknowledgement = await peer.update("vehicle.make", "Audi", now - timedelta(seconds=1))

    assert (acknowledgement["ok"], acknowledgement["value"]) == (True, "Opel")


async def test_future_timestamp_does_not_block_later_edits(seller, connect_peer):
    peer = await connect_peer(seller)
    future_update = await peer.update(
        "vehicle.make", "Opel", get_current_time() + timedelta(days=1)
    )

    acknowledgement = await peer.update("vehicle.make", "Audi")

    assert datetime.fromisoformat(future_update["updatedAt"]) <= get_current_time()
    assert acknowledgement["value"] == "Audi"


async def test_concurrent_updates_lose_no_field(seller, buyer, connect_peer):
    peers = {"seller": await connect_peer(seller), "buyer": await connect_peer(buyer)}
    keys = {f"{role}.{name}": role for name in ("firstName", "street", "city") for role in peers}

    acknowledgements = await asyncio.gather(
        *(peers[role].update(key, key) for key, role in keys.items())
    )

    assert len({acknowledgement["revision"] for acknowledgement in acknowledgements}) == len(keys)
    assert set(keys) <= set((await seller.read())["fields"])


async def test_update_needs_one_statement(seller, filled_contract, connect_peer, record_statements):
    peer = await connect_peer(seller)

    with record_statements() as statements:
        await peer.update("payment.price", "13.000")

    assert len(statements) == 1


async def test_update_after_a_signature_emits_signatures_cleared(
    seller, buyer, filled_contract, connect_peer
):
    await buyer.sign()
    peer = await connect_peer(buyer)

    await seller.edit({"payment.price": "13.000"})

    assert (await peer.wait_for_event("signatures:cleared"))["stage"] == "purchase"


async def test_signature_emits_status_changed(seller, buyer, filled_contract, connect_peer):
    peer = await connect_peer(seller)

    contract = (await buyer.sign()).json()

    assert await peer.wait_for_event("status:changed") == {
        "contractId": contract["id"],
        "revision": contract["revision"],
        "status": "signing",
        "reason": "signed",
        "role": "buyer",
    }


async def test_lost_database_connection_asks_for_a_retry(context, seller, connect_peer):
    peer = await connect_peer(seller)
    terminate_blocked_connection = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_locks "
        "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with context.engine.connect() as connection:
        # The pool replaces an idle connection unnoticed, so the update is held inside a statement.
        await connection.execute(text("SELECT 1 FROM contracts FOR UPDATE"))
        update_task = asyncio.create_task(peer.update("vehicle.make", "Audi"))
        await wait_until(lambda: connection.scalar(terminate_blocked_connection))

    failure, retry = await update_task, await peer.update("vehicle.make", "Audi")

    assert (failure["errorCode"], retry["value"]) == ("serviceUnavailable", "Audi")
