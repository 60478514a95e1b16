import asyncio
from uuid import uuid4

import pytest

from handschlag.clock import get_current_time
from handschlag.database import open_transaction
from handschlag.models.base import Base
from handschlag.models.subscription import Subscription
from tests.contracts.sample_values import COMPLETE_VALUES
from tests.contracts.support import Peer, add_guest, create_host, fill_fields, sign_all
from tests.support.rows import count_rows
from tests.support.sample_files import (
    PDF_BYTES,
    list_stored_files,
    upload_attachment,
    upload_document,
)
from tests.support.sample_records import (
    create_passkey,
    create_vehicle,
    list_items,
    post_appointment,
    post_check,
)
from tests.support.service_histories import (
    create_entry_with_files,
    create_transfer_code,
    redeem_code,
    send_history,
)


async def count_rows_by_table(context):
    return {table.name: await count_rows(context, table) for table in Base.metadata.sorted_tables}


async def delete_account(account):
    (await account.client.delete("/account")).raise_for_status()


@pytest.fixture
def create_full_account(context, create_account, connect_socket):
    async def create_filled_account():
        """Return an account with a row in every table and nothing shared. Add new tables here."""
        account = await create_account("premium")
        vehicle_id = await create_vehicle(account)
        await post_appointment(account, vehicle_id)
        await create_entry_with_files(account, vehicle_id)
        await create_transfer_code(account, vehicle_id)
        await account.client.post("/transfers/requests")

        photo_id = (await upload_attachment(account)).json()["id"]
        item = {"key": "bodyRust", "category": "body", "attachmentIds": [photo_id]}
        await post_check(account, items=[item])
        await upload_attachment(account)
        await upload_document(account)

        host = await create_host(context, account, mode="solo")
        await host.edit(COMPLETE_VALUES)
        await host.sign(role="seller")
        await host.sign(role="buyer")
        await Peer(await connect_socket(account.token), host.contract_id).call("contract:join")

        await account.client.post("/auth/code", json={"email": account.email})
        await account.client.post("/passkeys/options")
        await create_passkey(context, account)
        async with open_transaction(context.engine) as session:
            session.add(
                Subscription(
                    user_id=account.user_id,
                    store="appStore",
                    reference=uuid4().hex,
                    expires_at=get_current_time(),
                    will_renew=True,
                    is_test=False,
                    refreshed_at=get_current_time(),
                )
            )
        return account

    return create_filled_account


@pytest.fixture
async def seller(context, create_account):
    return await create_host(context, await create_account("premium"))


@pytest.fixture
async def buyer(seller, create_account):
    """The other party of the seller's completed contract."""
    buyer = await add_guest(seller, await create_account())
    await fill_fields(COMPLETE_VALUES, seller, buyer)
    await sign_all(seller, buyer)
    return buyer


async def test_full_account_has_a_row_in_every_table(context, create_full_account):
    await create_full_account()

    row_counts = await count_rows_by_table(context)

    assert [name for name, row_count in row_counts.items() if row_count == 0] == []


async def test_deletion_leaves_no_row(context, create_full_account):
    account = await create_full_account()

    await delete_account(account)

    row_counts = await count_rows_by_table(context)
    assert [name for name, row_count in row_counts.items() if row_count > 0] == []


async def test_deletion_leaves_no_file_or_directory(settings, create_full_account):
    account = await create_full_account()

    await delete_account(account)

    assert list(settings.storage_directory.iterdir()) == []


async def test_deletion_spares_another_account(context, settings, create_full_account):
    await create_full_account()
    expected_row_counts = await count_rows_by_table(context)
    expected_files = set(list_stored_files(settings))

    await delete_account(await create_full_account())

    assert await count_rows_by_table(context) == expected_row_counts
    assert set(list_stored_files(settings)) == expected_files


async def test_deletion_revokes_the_token(create_account):
    account = await create_account()

    await delete_account(account)

    assert (await account.client.get("/account")).status_code == 401


async def test_deletion_disconnects_the_socket(create_account, connect_socket):
    account = await create_account()
    disconnected = asyncio.Event()
    (await connect_socket(account.token)).on("disconnect", lambda _reason: disconnected.set())

    await delete_account(account)

    assert await asyncio.wait_for(disconnected.wait(), timeout=10)


async def test_other_party_keeps_the_signed_contract(seller, buyer):
    signed_content = await buyer.read("/content", version=1)

    await delete_account(seller.account)

    assert await buyer.read("/content", version=1) == signed_content
    assert len(signed_content["signatures"]) == 2


async def test_concurrent_deletion_of_both_parties_leaves_no_row(context, seller, buyer):
    await asyncio.gather(delete_account(seller.account), delete_account(buyer.account))

    assert set((await count_rows_by_table(context)).values()) == {0}


async def test_buyer_keeps_a_transferred_history_with_its_files(create_account):
    seller, buyer = await create_account("premium"), await create_account()
    vehicle_id = await create_vehicle(seller)
    await create_entry_with_files(seller, vehicle_id)
    await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))

    await delete_account(seller)

    [entry] = await list_items(buyer, "/service-entries")
    receipt = await buyer.client.get(f"/attachments/{entry['attachments'][0]['id']}")
    assert receipt.content == PDF_BYTES


async def test_deleting_the_recipient_removes_the_files_of_an_open_transfer(
    settings, seller, buyer
):
    vehicle_id = await create_vehicle(seller.account)
    await create_entry_with_files(seller.account, vehicle_id)
    expected_files = set(list_stored_files(settings))
    response = await send_history(seller.account, vehicle_id, contractId=seller.contract_id)
    response.raise_for_status()

    await delete_account(buyer.account)

    assert set(list_stored_files(settings)) == expected_files
