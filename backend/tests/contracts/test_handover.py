import pytest

from handschlag.errors import ConflictError
from tests.contracts.sample_values import HANDOVER_VALUES, LATER_HANDOVER_VALUES
from tests.contracts.support import fill_fields, get_texts, sign_all
from tests.support.clients import get_error


@pytest.fixture
async def filled_handover(seller, buyer, pending_handover):
    await fill_fields(HANDOVER_VALUES, seller, buyer)


def list_signatures(contract, stage):
    return [signature for signature in contract["signatures"] if signature["stage"] == stage]


async def test_only_handover_fields_stay_open_after_the_purchase(buyer, pending_handover):
    contract = await buyer.read()

    assert (contract["status"], contract["activeStage"]) == ("completed", "handover")
    assert contract["editableFieldKeys"] == [
        "handover.keyCount",
        "handover.receivedDocuments",
        "handover.buyerNotes",
    ]
    assert contract["missingFieldKeys"] == list(HANDOVER_VALUES)


async def test_balance_is_the_price_minus_the_deposit(buyer, pending_handover):
    assert (await buyer.read())["balanceCents"] == 1_200_000
    assert get_texts(await buyer.read("/content"))["payment.balance"] == "12.000,00 €"


async def test_protocol_includes_the_signed_purchase_hash(buyer, pending_handover):
    purchase_hash = (await buyer.read("/content"))["contentHash"]

    protocol = await buyer.read("/content", stage="handover")

    assert get_texts(protocol)["purchase.contentHash"] == purchase_hash


async def test_unfilled_protocol_has_a_line_for_every_field(buyer, pending_handover):
    texts = get_texts(await buyer.read("/content", stage="handover"))

    assert [text for key, text in texts.items() if key.startswith("handover.")] == [""] * 8


async def test_amount_below_the_price_is_shown_before_signing(seller, buyer, filled_handover):
    await seller.edit({"handover.receivedAmount": "12.000"})

    protocol = await buyer.read("/content", stage="handover")

    assert "€500.00 below the price" in protocol["warnings"][0]
    assert get_texts(protocol)["handover.unpaid"] == "500,00 €"


async def test_signed_handover_leaves_the_purchase_unchanged(seller, buyer, filled_handover):
    purchase_signatures = (await buyer.read())["signatures"]

    await sign_all(seller, buyer, stage="handover")

    contract = await buyer.read()
    assert (contract["status"], contract["lockedStages"]) == ("completed", ["purchase", "handover"])
    assert list_signatures(contract, "purchase") == purchase_signatures


async def test_handover_edit_clears_the_handover_signature_only(seller, buyer, filled_handover):
    await seller.sign("handover")

    await buyer.edit({"handover.keyCount": "1"})

    assert [signature["stage"] for signature in (await buyer.read())["signatures"]] == [
        "purchase",
        "purchase",
    ]


async def test_handover_cannot_be_signed_before_the_purchase(seller, buyer):
    await fill_fields(LATER_HANDOVER_VALUES | HANDOVER_VALUES, seller, buyer)

    assert get_error(await seller.sign("handover")) == (409, "notCompleted")


async def test_amendment_clears_a_lone_handover_signature(seller, buyer, filled_handover):
    await seller.sign("handover")

    contract = (await buyer.request("POST", "/amendment")).json()

    assert list_signatures(contract, "handover") == []


async def test_open_amendment_blocks_handover_signing(seller, filled_handover):
    await seller.request("POST", "/amendment")

    assert get_error(await seller.sign("handover")) == (409, "amendmentOpen")


async def test_discard_keeps_handover_edits(seller, buyer, filled_handover):
    await seller.request("POST", "/amendment")
    await buyer.edit({"handover.keyCount": "3"})

    contract = (await seller.request("DELETE", "/amendment")).json()

    assert contract["fields"]["handover.keyCount"]["value"] == "3"


async def test_timing_is_fixed_at_the_first_completion(seller, pending_handover):
    await seller.request("POST", "/amendment")

    with pytest.raises(ConflictError, match="handoverTimingFixed"):
        await seller.edit({"agreements.handoverTiming": "now"})


async def test_nothing_can_be_amended_after_the_handover(seller, buyer, filled_handover):
    await sign_all(seller, buyer, stage="handover")

    assert get_error(await seller.request("POST", "/amendment")) == (409, "handoverSigned")
