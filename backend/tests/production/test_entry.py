import re

import aiohttp
import pytest

from tests.contracts.sample_values import COMPLETE_VALUES
from tests.contracts.support import sign_all
from tests.production.deployment import build_api_command
from tests.production.processes import find_free_ports
from tests.production.support import create_client, create_email, request_code, verify_code
from tests.support.polling import wait_until


async def test_mailed_code_signs_in_on_the_other_process(deployment):
    email = create_email()
    code = await request_code(deployment, email, api_index=0)

    response = await verify_code(deployment, email, code, api_index=1)

    assert response.json()["user"]["email"] == email


async def test_processes_share_the_rate_limit(deployment):
    email = create_email()

    responses = [await verify_code(deployment, email, "0", index % 2) for index in range(11)]

    assert [response.status_code for response in responses] == [422] * 10 + [429]


async def test_parties_see_each_others_edits(seller_peer, buyer_peer):
    await seller_peer.update("payment.price", "12.000")
    await buyer_peer.update("buyer.lastName", "Żak")

    assert (await buyer_peer.wait_for_event("field:updated"))["value"] == "12.000"
    assert (await seller_peer.wait_for_event("field:updated"))["value"] == "Żak"


async def test_seller_sees_the_buyers_presence(seller_peer, buyer_peer):
    expected_presence = {"role": "buyer", "fieldKey": "buyer.street"}

    await buyer_peer.call("presence", fieldKey="buyer.street")

    assert await seller_peer.wait_for_event(
        "presence", lambda event: expected_presence in event["parties"]
    )


async def test_parties_see_each_others_signatures(
    seller, buyer, seller_peer, buyer_peer, filled_contract
):
    await sign_all(seller, buyer)

    first_event = await buyer_peer.wait_for_event(
        "status:changed", lambda event: event["role"] == "seller"
    )
    last_event = await seller_peer.wait_for_event(
        "status:changed", lambda event: event["reason"] == "completed"
    )
    assert (first_event["reason"], last_event["role"]) == ("signed", "buyer")


async def test_sign_out_disconnects_a_socket_on_the_other_process(deployment, buyer, buyer_peer):
    async def is_disconnected():
        return not buyer_peer.socket.connected

    await create_client(deployment, 0, buyer.account.token).delete("/auth/session")

    assert await wait_until(is_disconnected)


async def test_oversized_socket_message_is_refused_with_its_limit(deployment):
    url = f"{deployment.api_urls[0]}/socket.io/?EIO=4&transport=websocket"
    async with aiohttp.ClientSession() as session, session.ws_connect(url) as websocket:
        await websocket.receive()

        await websocket.send_str("4" * (1024 * 1024 + 1))
        message = await websocket.receive()

    assert message.data == aiohttp.WSCloseCode.MESSAGE_TOO_BIG
    assert "1048576 bytes" in message.extra


@pytest.mark.parametrize(
    "route", ["GET /dev/mailbox", "POST /dev/sign-in", "PUT /dev/premium", "GET /docs"]
)
async def test_development_route_is_absent(account, route):
    response = await account.client.request(*route.split())

    assert response.status_code == 404


@pytest.mark.parametrize("secret", ["", "change-me"], ids=["missing", "placeholder"])
async def test_api_does_not_start_without_a_real_secret(deployment, secret):
    environment = deployment.environment | {"JWT_SECRET": secret}

    result = await deployment.run_command(build_api_command(*find_free_ports(1)), environment)

    assert result.returncode != 0
    assert "jwt_secret" in result.stderr


async def test_logs_hold_no_token_code_or_contract_value(
    deployment, seller, buyer, seller_peer, filled_contract
):
    sign_in_code = await request_code(deployment, seller.account.email)
    await verify_code(deployment, seller.account.email, sign_in_code)
    invite_code = await deployment.fetch_value(
        "SELECT invite_code FROM contracts WHERE id = $1", seller.contract_id
    )
    # A failing statement is logged with its traceback.
    await deployment.fetch_value(
        "ALTER TABLE contracts ADD CONSTRAINT failing CHECK (fields::text NOT LIKE '%Ahornweg 3%')"
    )
    failure = await seller_peer.update("seller.street", "Ahornweg 3")
    await sign_all(seller, buyer)

    logs = "".join(process.read_log() for process in [*deployment.apis, deployment.worker])

    assert failure["errorCode"] == "internalError"
    values = [COMPLETE_VALUES[key] for key in ("seller.lastName", "buyer.street", "vehicle.plate")]
    private_values = [seller.account.token, invite_code, "Ahornweg", *values]
    assert [value for value in private_values if value in logs] == []
    assert not re.search(rf"(?<![\w.]){sign_in_code}\b", logs)
