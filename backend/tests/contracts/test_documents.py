import asyncio

import pytest

from tests.support.sample_files import PDF_BYTES, upload_document


@pytest.fixture
async def contract_fields(seller, completed_contract):
    return {"kind": "contract", "sourceId": (await seller.read("/content"))["sourceId"]}


async def test_free_party_saves_the_signed_contract(buyer, contract_fields):
    response = await upload_document(buyer.account, **contract_fields)

    assert response.status_code == 201


async def test_non_party_cannot_save_the_contract(non_party, contract_fields):
    response = await upload_document(non_party.account, **contract_fields)

    assert response.status_code == 404


async def test_concurrent_saves_of_one_version_give_one_document(buyer, contract_fields):
    first, second = await asyncio.gather(
        upload_document(buyer.account, **contract_fields),
        upload_document(buyer.account, **contract_fields),
    )

    assert first.json()["id"] == second.json()["id"]


async def test_deleting_a_copy_keeps_the_other_partys(seller, buyer, contract_fields):
    seller_copy = (await upload_document(seller.account, **contract_fields)).json()
    buyer_copy = (await upload_document(buyer.account, **contract_fields)).json()

    await seller.account.client.delete(f"/documents/{seller_copy['id']}")

    response = await buyer.account.client.get(f"/documents/{buyer_copy['id']}/file")
    assert response.content == PDF_BYTES
