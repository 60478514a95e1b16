import pytest

from tests.contracts.support import get_texts, sign_all
from tests.support.clients import get_error


@pytest.fixture
async def open_amendment(seller, completed_contract):
    await seller.request("POST", "/amendment")
    await seller.edit({"payment.price": "12.000", "vehicle.accessories": "Winterräder"})


async def test_amendment_clears_both_signatures(seller, completed_contract):
    contract = (await seller.request("POST", "/amendment")).json()

    assert (contract["status"], contract["signatures"]) == ("signing", [])


async def test_amendment_unlocks_the_purchase_fields(seller, completed_contract):
    contract = (await seller.request("POST", "/amendment")).json()

    assert "payment.price" in contract["editableFieldKeys"]


async def test_amendment_needs_a_completed_contract(seller):
    assert get_error(await seller.request("POST", "/amendment")) == (409, "notCompleted")


async def test_signed_version_stays_readable_during_an_amendment(buyer, open_amendment):
    content = await buyer.read("/content", version=1)

    assert get_texts(content)["payment.price"].startswith("12,500")


async def test_replayed_signature_cannot_sign_an_amendment(seller, buyer, completed_contract):
    signed_hash = (await buyer.read("/content"))["contentHash"]
    await seller.request("POST", "/amendment")

    assert get_error(await buyer.sign(contentHash=signed_hash)) == (409, "contentChanged")


async def test_signed_amendment_adds_a_version(seller, buyer, open_amendment):
    await sign_all(seller, buyer)

    assert [version["version"] for version in (await buyer.read())["signedVersions"]] == [1, 2]
    assert get_texts(await buyer.read("/content"))["payment.price"].startswith("12.000")


async def test_discard_restores_the_signed_values(buyer, open_amendment):
    fields = (await buyer.request("DELETE", "/amendment")).json()["fields"]

    assert fields["payment.price"]["value"] == "12,500"
    assert fields["vehicle.accessories"]["value"] == ""


async def test_discard_restores_the_original_signatures(seller, buyer, completed_contract):
    signatures = (await buyer.read())["signatures"]
    await seller.request("POST", "/amendment")
    await seller.sign()

    contract = (await buyer.request("DELETE", "/amendment")).json()

    assert (contract["status"], contract["signatures"]) == ("completed", signatures)


async def test_discard_needs_an_open_amendment(seller, completed_contract):
    assert get_error(await seller.request("DELETE", "/amendment")) == (409, "noAmendment")
