"""Rooms and presence, with the two parties on two API instances that share Redis."""

import os
from uuid import uuid4

import pytest
import socketio
from limits.aio.storage import MemoryStorage
from sqlalchemy import update

from handschlag.clock import get_current_time
from handschlag.main import create_app
from handschlag.models.contract import ContractPresence
from handschlag.services.contracts.presence import renew_presence
from tests.support.clients import serve_app
from tests.support.rows import execute_statement

REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/0")


@pytest.fixture
async def create_redis_manager():
    channel, managers = f"handschlag-test-{uuid4()}", []

    def create_manager():
        managers.append(socketio.AsyncRedisManager(REDIS_URL, channel=channel))
        return managers[-1]

    yield create_manager
    for manager in managers:
        if manager.server.manager_initialized:
            manager.thread.cancel()


@pytest.fixture
def socket_manager(create_redis_manager):
    return create_redis_manager()


@pytest.fixture
async def second_server_url(settings, mailer, receipt_verifier, create_redis_manager):
    app = create_app(
        settings,
        mailer=mailer,
        socket_manager=create_redis_manager(),
        rate_limit_storage=MemoryStorage(),
        receipt_verifier=receipt_verifier,
    )
    async with serve_app(app) as url:
        yield url
    await app.state.context.engine.dispose()


@pytest.fixture
async def seller_peer(seller, connect_peer):
    return await connect_peer(seller)


@pytest.fixture
async def buyer_peer(buyer, seller_peer, second_server_url, connect_peer):
    peer = await connect_peer(buyer, url=second_server_url)
    await wait_for_roles(seller_peer, {"seller", "buyer"})
    yield peer
    await peer.socket.disconnect()


def get_roles(event):
    return {party["role"] for party in event["parties"]}


async def wait_for_roles(peer, expected_roles):
    return await peer.wait_for_event("presence", lambda event: get_roles(event) == expected_roles)


async def collect_field_events(context, peer):
    """Return every `field:updated` so far. A marker sent through Redis arrives after them."""
    await context.socket_server.emit("marker", {}, to=peer.socket.get_sid())
    await peer.wait_for_event("marker")
    queue = peer.queues["field:updated"]
    return [queue.get_nowait() for _ in range(queue.qsize())]


async def expire_presences(context):
    await execute_statement(context, update(ContractPresence).values(expires_at=get_current_time()))


async def test_update_reaches_the_other_instance(context, seller_peer, buyer_peer):
    await seller_peer.update("vehicle.make", "Opel")

    assert [event["value"] for event in await collect_field_events(context, buyer_peer)] == ["Opel"]


async def test_sender_gets_no_echo(context, seller_peer):
    await seller_peer.update("vehicle.make", "Opel")

    assert await collect_field_events(context, seller_peer) == []


async def test_non_party_cannot_join_the_room(context, seller, non_party, connect_peer):
    peer = await connect_peer(non_party)

    acknowledgement = await peer.call("contract:join")
    await seller.edit({"vehicle.make": "Opel"})

    assert acknowledgement["errorCode"] == "notFound"
    assert await collect_field_events(context, peer) == []


async def test_removed_guest_is_told(seller, buyer_peer):
    await seller.request("DELETE", "/guest")

    assert (await buyer_peer.wait_for_event("status:changed"))["reason"] == "guestRemoved"


async def test_removed_guest_loses_the_room_on_another_instance(context, seller, buyer_peer):
    await seller.request("DELETE", "/guest")

    await seller.edit({"vehicle.make": "Opel"})

    assert await collect_field_events(context, buyer_peer) == []


async def test_leaving_ends_the_updates(context, seller, buyer_peer):
    await buyer_peer.call("contract:leave")

    await seller.edit({"vehicle.make": "Opel"})

    assert await collect_field_events(context, buyer_peer) == []


async def test_presence_names_the_focused_field(seller_peer, buyer_peer):
    await buyer_peer.call("presence", fieldKey="buyer.street")

    event = await seller_peer.wait_for_event("presence")

    assert {"role": "buyer", "fieldKey": "buyer.street"} in event["parties"]


async def test_joiner_learns_who_is_present(seller, buyer_peer, connect_peer):
    peer = await connect_peer(seller)

    assert get_roles(await peer.wait_for_event("presence")) == {"seller", "buyer"}


async def test_disconnect_ends_the_presence(seller_peer, buyer_peer):
    await buyer_peer.socket.disconnect()

    assert get_roles(await seller_peer.wait_for_event("presence")) == {"seller"}


async def test_party_stays_present_while_a_second_socket_is_open(
    seller, seller_peer, buyer_peer, connect_peer
):
    second_peer = await connect_peer(seller)
    await second_peer.wait_for_event("presence")

    await seller_peer.socket.disconnect()

    assert get_roles(await second_peer.wait_for_event("presence")) == {"seller", "buyer"}


async def test_presence_of_a_dead_instance_expires(context, seller_peer, buyer_peer):
    await expire_presences(context)

    # Only the seller's instance still renews its rows.
    await renew_presence(context)

    assert get_roles(await seller_peer.wait_for_event("presence")) == {"seller"}
