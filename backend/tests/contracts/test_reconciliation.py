"""A row is deleted directly, as by another process whose message through Redis was lost."""

import pytest
from sqlalchemy import delete

from handschlag.models.auth import AuthSession, SocketConnection
from handschlag.models.contract import ContractPresence
from handschlag.realtime import connections
from handschlag.realtime.reconciliation import disconnect_stale_sockets
from handschlag.services.contracts.rooms import list_local_socket_ids
from tests.support.rows import execute_statement


@pytest.mark.parametrize("model", [AuthSession, SocketConnection, ContractPresence])
async def test_socket_that_missed_its_revocation_is_disconnected(
    context, seller, connect_peer, model
):
    await connect_peer(seller)
    await execute_statement(context, delete(model))

    await disconnect_stale_sockets(context)

    assert list_local_socket_ids(context) == []


async def test_permitted_sockets_stay_connected(context, seller, connect_peer, connect_socket):
    await connect_peer(seller)
    await connect_socket(seller.account.token)

    await disconnect_stale_sockets(context)

    assert len(list_local_socket_ids(context)) == 2


async def test_socket_that_closes_without_a_database_is_released(
    context, seller, connect_peer, monkeypatch
):
    async def refuse_connection(*_arguments):
        raise ConnectionRefusedError

    peer = await connect_peer(seller)
    monkeypatch.setattr(connections, "unregister_socket", refuse_connection)

    await context.socket_server.disconnect(peer.socket.get_sid())

    assert list_local_socket_ids(context) == []
