import asyncio
from datetime import datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from handschlag.content.contracts.catalogue import FIELDS
from handschlag.openapi import build_openapi_document
from tests.contracts.support import EVENT_TIMEOUT_SECONDS, build_update

SOCKET_EVENTS = ["contract:join", "contract:leave", "field:update", "presence"]
# Digits and separators reach further into the parsers than arbitrary text does.
FIELD_VALUES = st.text(max_size=30) | st.text("0123456789.,-+:TZ €km", max_size=30)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers(-(2**53), 2**53) | st.text(max_size=20),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(max_size=5), children, max_size=3)
    ),
    max_leaves=5,
)


@pytest.mark.parametrize(
    ("key", "max_length"), [("vehicle.make", 200), ("vehicle.accessories", 10_000)]
)
async def test_text_above_the_limit_is_refused(seller, connect_peer, key, max_length):
    peer = await connect_peer(seller)

    at_limit, above_limit = (
        await peer.update(key, "x" * max_length),
        await peer.update(key, "x" * (max_length + 1)),
    )

    assert at_limit["ok"] is True
    assert above_limit["message"] == f"Use at most {max_length} characters."


@pytest.mark.parametrize(
    "overrides",
    [
        {"fieldKey": "payment.tip"},
        {"value": 12500},
        {"value": "a\x00b"},
        {"value": "\ud83d"},
        {"updatedAt": "2027-01-10T12:00:00"},
        {"updatedAt": "yesterday"},
        {"contractId": "1"},
    ],
    ids=ascii,
)
async def test_malformed_update_is_refused(seller, connect_peer, overrides):
    peer = await connect_peer(seller)
    payload = build_update(seller.contract_id, "vehicle.make", "Opel") | overrides

    assert (await peer.call("field:update", **payload))["errorCode"] == "valueInvalid"


async def test_arbitrary_payload_gets_an_error_acknowledgement(seller, connect_peer):
    peer, loop = await connect_peer(seller), asyncio.get_running_loop()

    @settings(max_examples=150)
    @given(
        st.sampled_from(SOCKET_EVENTS), st.lists(JSON_VALUES | st.binary(max_size=5), max_size=2)
    )
    def check_payload(event_name, arguments):
        call = peer.socket.call(event_name, tuple(arguments), timeout=EVENT_TIMEOUT_SECONDS)
        acknowledgement = asyncio.run_coroutine_threadsafe(call, loop).result()
        assert acknowledgement["errorCode"] in ("valueInvalid", "valueRequired")

    await asyncio.to_thread(check_payload)


async def test_arbitrary_value_leaves_the_contract_readable(solo_host, connect_peer):
    peer, loop = await connect_peer(solo_host), asyncio.get_running_loop()

    async def update_and_read(key, value):
        acknowledgement = await peer.update(key, value)
        return acknowledgement, await solo_host.request("GET", "/content")

    @settings(max_examples=100)
    @given(st.sampled_from([field.key for field in FIELDS]), FIELD_VALUES)
    def check_value(key, value):
        call = update_and_read(key, value)
        acknowledgement, response = asyncio.run_coroutine_threadsafe(call, loop).result()
        assert acknowledgement["ok"] or acknowledgement["errorCode"] == "valueInvalid"
        assert response.status_code == 200

    await asyncio.to_thread(check_value)


@pytest.mark.parametrize(
    "timestamp", ["0001-01-01T00:00:00+14:00", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00"]
)
async def test_extreme_timestamp_does_not_block_the_field(seller, connect_peer, timestamp):
    peer = await connect_peer(seller)

    extreme_update = await peer.update("vehicle.make", "Opel", datetime.fromisoformat(timestamp))
    later_update = await peer.update("vehicle.make", "Audi")

    assert extreme_update["ok"] or extreme_update["errorCode"] == "valueInvalid"
    assert later_update["value"] == "Audi"


def test_socket_payloads_are_in_the_openapi_document():
    schemas = build_openapi_document()["components"]["schemas"]

    assert "updatedAt" in schemas["FieldUpdateRequest"]["required"]
    assert "payment.price" in schemas["ContractFieldKey"]["enum"]
