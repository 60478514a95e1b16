import asyncio
import re

import pytest

from handschlag.database import open_transaction
from handschlag.services.transfers import delete_expired_transfers
from tests.support.sample_files import list_stored_files
from tests.support.sample_records import create_vehicle, list_items
from tests.support.service_histories import create_transfer_code, redeem_code, send_history


async def test_code_has_eight_unambiguous_characters(seller, vehicle_id):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", await create_transfer_code(seller, vehicle_id))


async def test_code_is_accepted_in_lower_case_with_spaces(seller, buyer, vehicle_id):
    code = await create_transfer_code(seller, vehicle_id)

    response = await redeem_code(buyer, f" {code[:4]} {code[4:]} ".lower())

    assert response.status_code == 200


async def test_sending_requires_premium(create_account):
    account = await create_account("lapsed")

    assert (await send_history(account, await create_vehicle(account))).status_code == 403


async def test_sending_requires_the_choice_about_costs(seller, vehicle_id):
    response = await seller.client.post("/transfers", json={"vehicleId": vehicle_id})

    assert list(response.json()["fieldErrors"]) == ["includeCostsAndReceipts"]


async def test_vehicle_of_another_user_cannot_be_sent(create_account, vehicle_id):
    assert (await send_history(await create_account("premium"), vehicle_id)).status_code == 404


@pytest.mark.parametrize(("hours", "expected_status"), [(167, 200), (168, 409)])
async def test_code_lasts_seven_days(
    seller, buyer, vehicle_id, advance_time, hours, expected_status
):
    code = await create_transfer_code(seller, vehicle_id)
    await advance_time(hours=hours)

    assert (await redeem_code(buyer, code)).status_code == expected_status


async def test_only_one_of_concurrent_buyers_redeems(create_account, seller, vehicle_id):
    code = await create_transfer_code(seller, vehicle_id)
    buyers = [await create_account() for _ in range(4)]

    responses = await asyncio.gather(*(redeem_code(buyer, code) for buyer in buyers))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_concurrent_repeats_of_one_buyer_deliver_one_copy(seller, buyer, vehicle_id):
    code = await create_transfer_code(seller, vehicle_id)

    first, second = await asyncio.gather(redeem_code(buyer, code), redeem_code(buyer, code))

    [vehicle] = await list_items(buyer, "/vehicles")
    assert first.json() == second.json() == {"vehicleId": vehicle["id"]}
    assert len(await list_items(buyer, "/service-entries")) == 1


async def test_code_stays_used_after_the_buyer_deletes_the_copy(seller, buyer, vehicle_id):
    code = await create_transfer_code(seller, vehicle_id)
    copy_id = (await redeem_code(buyer, code)).json()["vehicleId"]
    await buyer.client.delete(f"/vehicles/{copy_id}")

    assert (await redeem_code(buyer, code)).json()["errorCode"] == "transferCodeUsed"


async def test_seller_cannot_redeem_their_own_code(seller, vehicle_id):
    response = await redeem_code(seller, await create_transfer_code(seller, vehicle_id))

    assert response.json()["errorCode"] == "ownTransferCode"


async def test_code_guesses_are_rate_limited(buyer):
    responses = [await redeem_code(buyer, "AAAAAAAA") for _ in range(11)]

    assert [response.status_code for response in responses] == [404] * 10 + [429]


async def test_revoked_code_cannot_be_redeemed(seller, buyer, vehicle_id):
    transfer = (await send_history(seller, vehicle_id)).json()

    await seller.client.delete(f"/transfers/{transfer['id']}")

    assert (await redeem_code(buyer, transfer["transferCode"])).status_code == 404


async def test_revoking_deletes_the_snapshot_files(settings, seller, vehicle_id):
    original_files = set(list_stored_files(settings))
    transfer = (await send_history(seller, vehicle_id)).json()

    await seller.client.delete(f"/transfers/{transfer['id']}")

    assert set(list_stored_files(settings)) == original_files


async def test_redeemed_transfer_cannot_be_revoked(seller, buyer, vehicle_id):
    transfer = (await send_history(seller, vehicle_id)).json()
    await redeem_code(buyer, transfer["transferCode"])

    assert (await seller.client.delete(f"/transfers/{transfer['id']}")).status_code == 409


async def test_list_omits_the_transfer_of_another_user(seller, buyer, vehicle_id):
    await create_transfer_code(seller, vehicle_id)

    assert await list_items(buyer, "/transfers") == []


async def test_another_user_cannot_revoke_a_transfer(seller, buyer, vehicle_id):
    transfer = (await send_history(seller, vehicle_id)).json()

    assert (await buyer.client.delete(f"/transfers/{transfer['id']}")).status_code == 404


async def test_cleanup_deletes_expired_transfers_with_their_files(
    context, settings, seller, vehicle_id, advance_time
):
    await send_history(seller, vehicle_id)
    await advance_time(days=7)
    open_transfer = (await send_history(seller, vehicle_id)).json()

    async with open_transaction(context.engine) as session:
        await delete_expired_transfers(context, session)

    assert await list_items(seller, "/transfers") == [open_transfer]
    assert len(list_stored_files(settings)) == 4
