import asyncio

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from handschlag.openapi import build_openapi_document
from tests.contracts.support import EVENT_TIMEOUT_SECONDS, build_update

SOCKET_EVENTS = ["contract:join", "contract:leave", "field:update", "presence"]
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


def test_socket_payloads_are_in_the_openapi_document():
    schemas = build_openapi_document()["components"]["schemas"]

    assert "updatedAt" in schemas["FieldUpdateRequest"]["required"]
    assert "payment.price" in schemas["ContractFieldKey"]["enum"]
