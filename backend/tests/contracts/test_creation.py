import asyncio
from uuid import uuid4

import pytest

from tests.contracts.support import get_values, post_contract
from tests.support.clients import get_error
from tests.support.tiers import set_tier


@pytest.mark.parametrize("tier", ["free", "lapsed"])
async def test_hosting_requires_premium(create_account, tier):
    assert get_error(await post_contract(await create_account(tier))) == (403, "premiumRequired")


async def test_repeated_create_succeeds_after_a_lapse(context, seller):
    await set_tier(context, seller.account, "lapsed")

    response = await post_contract(seller.account, id=seller.contract_id)

    assert response.json()["id"] == seller.contract_id


async def test_new_contract_preselects_no_declaration(seller):
    contract = await seller.read()

    assert contract["status"] == "draft"
    assert get_values(contract) == {"agreements.reregistrationDeadlineDays": "7"}


async def test_concurrently_repeated_create_makes_one_contract(create_account):
    account, contract_id = await create_account("premium"), str(uuid4())

    responses = await asyncio.gather(*(post_contract(account, id=contract_id) for _ in range(3)))

    assert [response.json()["id"] for response in responses] == [contract_id] * 3
    assert len((await account.client.get("/contracts")).json()["items"]) == 1


async def test_create_with_another_users_id_reveals_nothing(seller, non_party):
    response = await post_contract(non_party.account, id=seller.contract_id)

    assert get_error(response) == (404, "notFound")
