"""Transfers under a code that the buyer has created."""

from tests.support.sample_records import create_vehicle, list_items
from tests.support.service_histories import create_transfer_code, redeem_code, send_history


async def request_code(buyer):
    return (await buyer.client.post("/transfers/requests")).json()["transferCode"]


async def test_repeated_request_returns_the_same_code(buyer):
    assert await request_code(buyer) == await request_code(buyer)


async def test_code_of_the_buyer_delivers_at_once(seller, buyer, vehicle_id):
    response = await send_history(seller, vehicle_id, transferCode=await request_code(buyer))

    assert response.json()["status"] == "redeemed"
    assert len(await list_items(buyer, "/service-entries")) == 1


async def test_repeated_answer_to_a_request_delivers_one_copy(seller, buyer, vehicle_id):
    code = await request_code(buyer)
    first = await send_history(seller, vehicle_id, transferCode=code)

    second = await send_history(seller, vehicle_id, transferCode=code)

    assert second.json() == first.json()
    assert len(await list_items(buyer, "/vehicles")) == 1


async def test_second_seller_cannot_answer_a_request(create_account, seller, buyer, vehicle_id):
    code = await request_code(buyer)
    await send_history(seller, vehicle_id, transferCode=code)
    other_user = await create_account("premium")

    response = await send_history(other_user, await create_vehicle(other_user), transferCode=code)

    assert response.json()["errorCode"] == "transferCodeUsed"


async def test_answer_waits_for_a_buyer_who_has_the_vin(seller, buyer, vehicle_id):
    await create_vehicle(buyer)

    await send_history(seller, vehicle_id, transferCode=await request_code(buyer))

    [transfer] = await list_items(buyer, "/transfers")
    assert (transfer["direction"], transfer["status"]) == ("incoming", "open")
    assert await list_items(buyer, "/service-entries") == []


async def test_only_the_requesting_buyer_can_redeem(create_account, seller, buyer, vehicle_id):
    await create_vehicle(buyer)
    code = await create_transfer_code(seller, vehicle_id, transferCode=await request_code(buyer))

    assert (await redeem_code(await create_account(), code)).status_code == 404
