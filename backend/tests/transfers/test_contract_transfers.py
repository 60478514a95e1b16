import pytest

from handschlag.database import open_transaction
from handschlag.models.contract import Contract
from handschlag.services.transfers import delete_expired_transfers
from tests.support.rows import insert_row
from tests.support.sample_records import create_vehicle, list_items
from tests.support.service_histories import redeem_code, send_history


@pytest.fixture
def insert_contract(context, seller, buyer):
    async def insert_contract_row(**overrides):
        values = {"guest_id": buyer.user_id, "host_role": "seller", "status": "completed"}
        contract = Contract(
            host_id=seller.user_id, mode="live", fields={}, suggestions={}, **values | overrides
        )
        await insert_row(context, contract)
        return str(contract.id)

    return insert_contract_row


async def test_buyer_finds_the_transfer_by_contract_and_merges_it(
    seller, buyer, vehicle_id, insert_contract
):
    contract_id = await insert_contract()
    await send_history(seller, vehicle_id, contractId=contract_id)
    own_vehicle_id = await create_vehicle(buyer)

    [transfer] = await list_items(buyer, "/transfers", contractId=contract_id)
    await redeem_code(buyer, transfer["transferCode"], mergeVehicleId=own_vehicle_id)

    [entry] = await list_items(buyer, "/service-entries")
    assert entry["vehicleId"] == own_vehicle_id


async def test_nobody_else_can_redeem(create_account, seller, vehicle_id, insert_contract):
    transfer = (await send_history(seller, vehicle_id, contractId=await insert_contract())).json()

    assert (await redeem_code(await create_account(), transfer["transferCode"])).status_code == 404


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [({"host_role": "buyer"}, 403), ({"status": "signing"}, 409), ({"guest_id": None}, 409)],
)
async def test_only_the_seller_of_a_completed_contract_with_a_buyer_can_send(
    seller, vehicle_id, insert_contract, overrides, expected_status
):
    response = await send_history(seller, vehicle_id, contractId=await insert_contract(**overrides))

    assert response.status_code == expected_status


async def test_contract_of_other_users_is_not_found(create_account, insert_contract):
    other_user = await create_account("premium")

    response = await send_history(
        other_user, await create_vehicle(other_user), contractId=await insert_contract()
    )

    assert response.status_code == 404


async def test_sending_again_replaces_the_unredeemed_transfer(
    seller, buyer, vehicle_id, insert_contract
):
    contract_id = await insert_contract()
    await send_history(seller, vehicle_id, contractId=contract_id)

    second = (await send_history(seller, vehicle_id, contractId=contract_id)).json()

    assert [transfer["id"] for transfer in await list_items(buyer, "/transfers")] == [second["id"]]


async def test_cleanup_keeps_the_redeemed_transfer_of_a_contract(
    context, seller, buyer, vehicle_id, insert_contract, advance_time
):
    transfer = (await send_history(seller, vehicle_id, contractId=await insert_contract())).json()
    await redeem_code(buyer, transfer["transferCode"])
    await advance_time(days=8)

    async with open_transaction(context.engine) as session:
        await delete_expired_transfers(context, session)

    assert [item["status"] for item in await list_items(seller, "/transfers")] == ["redeemed"]
