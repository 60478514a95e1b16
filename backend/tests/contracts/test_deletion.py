import asyncio

import pytest

from handschlag.errors import ConflictError
from handschlag.models.contract import Contract
from tests.support.clients import get_error
from tests.support.rows import count_rows


async def test_unshared_draft_can_be_deleted(context, seller):
    response = await seller.request("DELETE")

    assert (response.status_code, await count_rows(context, Contract)) == (204, 0)


async def test_shared_contract_cannot_be_deleted(seller, buyer):
    assert get_error(await seller.request("DELETE")) == (409, "contractInUse")


async def test_completed_contract_cannot_be_deleted(seller, completed_contract):
    assert get_error(await seller.request("DELETE")) == (409, "contractInUse")


async def test_deleted_cancelled_contract_stays_with_the_other_party(seller, buyer):
    await buyer.request("POST", "/cancel")

    await seller.request("DELETE")

    assert get_error(await seller.request("GET")) == (404, "notFound")
    assert (await buyer.read())["status"] == "cancelled"


async def test_account_deletion_cancels_an_uncompleted_contract(seller, buyer, filled_contract):
    await seller.sign()

    await seller.delete_account()

    contract = await buyer.read()
    assert (contract["status"], contract["signatures"]) == ("cancelled", [])


async def test_account_deletion_keeps_both_signatures(seller, buyer, completed_contract):
    signed_content = await seller.read("/content")

    await buyer.delete_account()

    assert await seller.read("/content") == signed_content
    assert len((await seller.read())["signatures"]) == 2


async def test_account_deletion_discards_an_open_amendment(seller, buyer, completed_contract):
    await seller.request("POST", "/amendment")
    await seller.edit({"payment.price": "1"})

    await seller.delete_account()

    contract = await buyer.read()
    assert (contract["status"], contract["priceCents"]) == ("completed", 1_250_000)


async def test_contract_is_read_only_after_an_account_deletion(seller, buyer, pending_handover):
    await seller.delete_account()

    assert (await buyer.read())["allowedActions"] == []
    with pytest.raises(ConflictError, match="contractReadOnly"):
        await buyer.edit({"handover.keyCount": "2"})


async def test_concurrent_deletion_of_both_accounts_removes_the_contract(
    context, seller, buyer, completed_contract
):
    await asyncio.gather(seller.delete_account(), buyer.delete_account())

    assert await count_rows(context, Contract) == 0
