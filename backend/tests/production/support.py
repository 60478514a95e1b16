"""What a phone does, against the API process with the index `api_index`."""

from dataclasses import replace
from uuid import UUID, uuid4

import httpx

from handschlag.content.contracts.catalogue import FIELD_BY_KEY
from tests.contracts.sample_values import COMPLETE_VALUES
from tests.support.clients import Account
from tests.support.polling import TIMEOUT_SECONDS


def create_client(deployment, api_index, token=None):
    return httpx.AsyncClient(
        base_url=deployment.api_urls[api_index],
        headers={"Authorization": f"Bearer {token}"} if token else None,
        timeout=TIMEOUT_SECONDS,
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    )


def switch_api(deployment, account, api_index):
    return replace(account, client=create_client(deployment, api_index, account.token))


async def request_code(deployment, email, api_index=0):
    client = create_client(deployment, api_index)
    (await client.post("/auth/code", json={"email": email})).raise_for_status()
    return await deployment.inbox.wait_for_code(email)


async def verify_code(deployment, email, code, api_index=0):
    body = {"email": email, "verificationCode": code}
    return await create_client(deployment, api_index).post("/auth/verify", json=body)


def create_email():
    return f"{uuid4().hex}@example.org"


async def sign_in(deployment, api_index):
    email = create_email()
    code = await request_code(deployment, email, api_index)
    body = (await verify_code(deployment, email, code, api_index)).raise_for_status().json()
    client = create_client(deployment, api_index, body["token"])
    return Account(UUID(body["user"]["id"]), email, body["token"], client)


async def grant_premium(deployment, account):
    statement = "UPDATE users SET premium_expires_at = now() + interval '1 day' WHERE id = $1"
    await deployment.fetch_value(statement, account.user_id)


async def type_required_fields(seller_peer, buyer_peer):
    peer_by_role = {"seller": seller_peer, "buyer": buyer_peer}
    for key, value in COMPLETE_VALUES.items():
        assert (await peer_by_role[FIELD_BY_KEY[key].role].update(key, value))["ok"]
