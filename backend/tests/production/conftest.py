"""The seller uses the first API process and the buyer the second."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
import socketio

from tests.contracts.support import EVENT_TIMEOUT_SECONDS, Peer, add_guest, create_host
from tests.production.deployment import Deployment
from tests.production.support import grant_premium, sign_in, type_required_fields


@pytest.fixture(scope="package")
async def shared_deployment():
    # pytest's own temporary directory is closed to the postgres user.
    with TemporaryDirectory(prefix="handschlag-") as directory:
        async with Deployment(Path(directory)).run() as deployment:
            yield deployment


@pytest.fixture
async def deployment(shared_deployment):
    """Starts the processes that an earlier test has stopped."""
    await shared_deployment.start_processes()
    return shared_deployment


@pytest.fixture
async def account(deployment):
    account = await sign_in(deployment, api_index=0)
    await grant_premium(deployment, account)
    return account


@pytest.fixture
async def seller(account):
    return await create_host(None, account)


@pytest.fixture
async def buyer(deployment, seller):
    return await add_guest(seller, await sign_in(deployment, api_index=1))


@pytest.fixture
async def connect_peer(deployment):
    sockets = []

    async def connect_party(party, api_index):
        socket = socketio.AsyncClient(reconnection=False)
        sockets.append(socket)
        await socket.connect(
            deployment.api_urls[api_index],
            auth={"token": party.account.token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )
        peer = Peer(socket, party.contract_id)
        assert (await peer.call("contract:join"))["ok"]
        return peer

    yield connect_party
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture
async def seller_peer(seller, buyer, connect_peer):
    return await connect_peer(seller, api_index=0)


@pytest.fixture
async def buyer_peer(deployment, buyer, seller_peer, connect_peer):
    peer = await connect_peer(buyer, api_index=1)
    await deployment.wait_for_subscribers()
    return peer


@pytest.fixture
async def filled_contract(seller_peer, buyer_peer):
    await type_required_fields(seller_peer, buyer_peer)
