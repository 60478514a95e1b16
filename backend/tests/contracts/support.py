"""A party's requests and socket events for one contract."""

import asyncio
from collections import defaultdict
from dataclasses import dataclass
from uuid import uuid4

from handschlag.clock import get_current_time
from handschlag.content.contracts.catalogue import FIELD_BY_KEY
from handschlag.context import AppContext
from handschlag.schemas.contracts.events import FieldUpdateRequest
from handschlag.services.contracts.field_updates import update_field
from tests.contracts.sample_values import STROKES
from tests.support.clients import Account

EVENT_TIMEOUT_SECONDS = 10


@dataclass
class Party:
    context: AppContext
    account: Account
    contract_id: str
    role: str

    async def request(self, method, path="", **options):
        url = f"/contracts/{self.contract_id}{path}"
        return await self.account.client.request(method, url, **options)

    async def read(self, path="", **query):
        return (await self.request("GET", path, params=query)).raise_for_status().json()

    async def read_state(self):
        """Return the contract without the one property that changes by itself."""
        return await self.read() | {"serverTime": None}

    async def create_invite_code(self):
        return (await self.request("POST", "/invite")).raise_for_status().json()["inviteCode"]

    async def edit(self, values):
        """Call the service behind `field:update`, which raises ApiError on a refusal."""
        for key, value in values.items():
            request = FieldUpdateRequest.model_validate(build_update(self.contract_id, key, value))
            await update_field(self.context, self.account.user_id, request)

    async def sign(self, stage="purchase", **overrides):
        if "contentHash" not in overrides:
            overrides["contentHash"] = (await self.read("/content", stage=stage))["contentHash"]
        body = {"stage": stage, "role": self.role, "strokes": STROKES} | overrides
        return await self.request("POST", "/signatures", json=body)

    async def delete_account(self):
        (await self.account.client.delete("/account")).raise_for_status()


class Peer:
    """A socket that queues the events it receives."""

    def __init__(self, socket, contract_id):
        self.socket = socket
        self.contract_id = contract_id
        self.queues = defaultdict(asyncio.Queue)
        socket.on("*", lambda event_name, payload: self.queues[event_name].put_nowait(payload))

    async def call(self, event_name, **payload):
        return await self.socket.call(
            event_name, {"contractId": self.contract_id} | payload, timeout=EVENT_TIMEOUT_SECONDS
        )

    async def update(self, key, value, updated_at=None):
        return await self.call(
            "field:update", **build_update(self.contract_id, key, value, updated_at)
        )

    async def wait_for_event(
        self, event_name, predicate=lambda _payload: True, timeout_seconds=EVENT_TIMEOUT_SECONDS
    ):
        async with asyncio.timeout(timeout_seconds):
            while not predicate(payload := await self.queues[event_name].get()):
                pass
        return payload


def build_update(contract_id, key, value, updated_at=None):
    timestamp = (updated_at or get_current_time()).isoformat()
    return {"contractId": contract_id, "fieldKey": key, "value": value, "updatedAt": timestamp}


async def post_contract(account, **overrides):
    body = {"id": str(uuid4()), "hostRole": "seller", "mode": "live"} | overrides
    return await account.client.post("/contracts", json=body)


async def create_host(context, account, **overrides):
    contract = (await post_contract(account, **overrides)).raise_for_status().json()
    return Party(context, account, contract["id"], contract["hostRole"])


async def post_join(account, invite_code):
    return await account.client.post("/contracts/join", json={"inviteCode": invite_code})


async def add_guest(host, account):
    contract = (await post_join(account, await host.create_invite_code())).raise_for_status().json()
    return Party(host.context, account, host.contract_id, contract["ownRole"])


async def fill_fields(values, *parties):
    for party in parties:
        await party.edit(
            {key: value for key, value in values.items() if FIELD_BY_KEY[key].role == party.role}
        )


async def sign_all(*parties, stage="purchase"):
    for party in parties:
        (await party.sign(stage)).raise_for_status()


def get_texts(content):
    """Return the text of every block by key."""
    return {
        block["key"]: block["text"]
        for group in content["parties"] + content["sections"]
        for block in group["blocks"]
    }


def get_values(contract):
    return {key: field["value"] for key, field in contract["fields"].items()}
