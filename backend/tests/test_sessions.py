import asyncio

import pytest
import socketio


async def test_sign_out_revokes_the_token(account):
    await account.client.delete("/auth/session")

    assert (await account.client.get("/account")).status_code == 401


async def test_sign_out_disconnects_the_open_socket(account, connect_socket):
    socket_client = await connect_socket(account.token)
    disconnected = asyncio.Event()
    socket_client.on("disconnect", lambda _reason: disconnected.set())

    await account.client.delete("/auth/session")

    assert await asyncio.wait_for(disconnected.wait(), timeout=10)


@pytest.mark.parametrize(
    "handshake",
    [None, "token", [], {}, {"token": 1}, {"token": "invalid"}, {"token": "\ud83d"}],
    ids=ascii,
)
async def test_socket_without_a_valid_token_is_asked_to_sign_in(server_url, handshake):
    client, refusals = socketio.AsyncClient(reconnection=False), []
    client.on("connect_error", refusals.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await client.connect(server_url, auth=handshake, transports=["websocket"], wait_timeout=10)

    assert refusals == [{"message": "signInRequired"}]
