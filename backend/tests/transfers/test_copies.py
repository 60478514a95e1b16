import pytest

from tests.support.sample_files import PDF_BYTES, list_stored_files
from tests.support.sample_records import VIN, create_vehicle, list_items, post_appointment
from tests.support.service_histories import (
    create_entry_with_files,
    create_transfer_code,
    post_entry,
    redeem_code,
)

COPIED_FIELDS = ("date", "mileageKm", "workshop", "description", "costCents")


async def list_entries(account):
    return await list_items(account, "/service-entries")


async def download_receipt(account):
    [entry] = await list_entries(account)
    return (await account.client.get(f"/attachments/{entry['attachments'][0]['id']}")).content


async def test_buyer_receives_the_entries_marked_as_from_the_previous_owner(
    seller, buyer, vehicle_id
):
    [original] = await list_entries(seller)

    await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))

    [copy] = await list_entries(buyer)
    assert [copy[name] for name in COPIED_FIELDS] == [original[name] for name in COPIED_FIELDS]
    assert copy["isFromPreviousOwner"]


async def test_seller_keeps_the_entries(seller, buyer, vehicle_id):
    original_entries = await list_entries(seller)

    (await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))).raise_for_status()

    assert await list_entries(seller) == original_entries


async def test_buyer_receives_the_vehicle_without_its_nickname(seller, buyer, vehicle_id):
    await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))

    [vehicle] = await list_items(buyer, "/vehicles")
    assert (vehicle["vin"], vehicle["nickname"]) == (VIN, None)


async def test_appointments_are_not_copied(seller, buyer, vehicle_id):
    await post_appointment(seller, vehicle_id)

    (await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))).raise_for_status()

    assert await list_items(buyer, "/appointments") == []


async def test_costs_and_receipts_are_omitted_if_the_seller_chooses(seller, buyer, vehicle_id):
    code = await create_transfer_code(seller, vehicle_id, includeCostsAndReceipts=False)

    await redeem_code(buyer, code)

    [copy] = await list_entries(buyer)
    assert copy["costCents"] is None
    assert [attachment["kind"] for attachment in copy["attachments"]] == ["photo"]


async def test_entry_added_after_the_confirmation_is_not_sent(seller, buyer, vehicle_id):
    code = await create_transfer_code(seller, vehicle_id)
    await post_entry(seller, vehicle_id)

    await redeem_code(buyer, code)

    assert len(await list_entries(buyer)) == 1


async def test_snapshot_outlives_the_vehicle_of_the_seller(seller, buyer, vehicle_id):
    code = await create_transfer_code(seller, vehicle_id)
    await seller.client.delete(f"/vehicles/{vehicle_id}")

    await redeem_code(buyer, code)

    assert await download_receipt(buyer) == PDF_BYTES


async def test_original_outlives_the_copy(seller, buyer, vehicle_id):
    await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))
    [copy] = await list_entries(buyer)

    await buyer.client.delete(f"/service-entries/{copy['id']}")

    assert await download_receipt(seller) == PDF_BYTES


async def test_redeem_deletes_the_snapshot_files(settings, seller, buyer, vehicle_id):
    await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))

    assert len(list_stored_files(settings)) == 4


@pytest.mark.parametrize(("mileage_km", "is_edited"), [(80_000, False), (60_000, True)])
async def test_only_a_changed_value_marks_a_copy_as_edited(
    seller, buyer, vehicle_id, mileage_km, is_edited
):
    await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))
    [copy] = await list_entries(buyer)

    response = await buyer.client.patch(
        f"/service-entries/{copy['id']}", json={"mileageKm": mileage_km}
    )

    assert response.json()["isEditedAfterTransfer"] is is_edited


async def test_preview_names_the_contents_and_the_vehicle_with_that_vin(seller, buyer, vehicle_id):
    own_vehicle_id = await create_vehicle(buyer)
    code = await create_transfer_code(seller, vehicle_id)

    preview = (await buyer.client.post("/transfers/preview", json={"transferCode": code})).json()

    assert preview["matchingVehicleId"] == own_vehicle_id
    assert [preview["summary"][f"{kind}Count"] for kind in ("entry", "receipt", "photo")] == [1] * 3


async def test_merge_adds_the_entries_to_those_of_the_buyer(create_account, seller, vehicle_id):
    buyer = await create_account("premium")
    own_vehicle_id = await create_vehicle(buyer)
    await post_entry(buyer, own_vehicle_id)
    code = await create_transfer_code(seller, vehicle_id)

    await redeem_code(buyer, code, mergeVehicleId=own_vehicle_id)

    assert [entry["vehicleId"] for entry in await list_entries(buyer)] == [own_vehicle_id] * 2


async def test_merge_fills_only_the_empty_fields_of_the_vehicle(seller, buyer, vehicle_id):
    own_vehicle_id = await create_vehicle(buyer, mileageKm=90_000)
    code = await create_transfer_code(seller, vehicle_id)

    await redeem_code(buyer, code, mergeVehicleId=own_vehicle_id)

    [vehicle] = await list_items(buyer, "/vehicles")
    assert (vehicle["hsn"], vehicle["mileageKm"]) == ("0603", 90_000)


async def test_merge_into_the_vehicle_of_another_user_is_refused(seller, buyer, vehicle_id):
    code = await create_transfer_code(seller, vehicle_id)

    assert (await redeem_code(buyer, code, mergeVehicleId=vehicle_id)).status_code == 404


async def test_history_sent_twice_keeps_one_entry_with_its_receipt(seller, buyer, vehicle_id):
    own_vehicle_id = await create_vehicle(buyer)

    for include in (False, True, False):
        code = await create_transfer_code(seller, vehicle_id, includeCostsAndReceipts=include)
        await redeem_code(buyer, code, mergeVehicleId=own_vehicle_id)

    assert await download_receipt(buyer) == PDF_BYTES


async def test_statement_count_of_a_transfer_does_not_grow_with_the_entries(
    seller, buyer, vehicle_id, record_statements
):
    with record_statements() as statements_for_one:
        await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))
    for _ in range(5):
        await create_entry_with_files(seller, vehicle_id)

    with record_statements() as statements_for_six:
        await redeem_code(buyer, await create_transfer_code(seller, vehicle_id))

    assert len(statements_for_six) == len(statements_for_one)
