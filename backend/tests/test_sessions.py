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


async def test_socket_with_an_invalid_token_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket("invalid")
