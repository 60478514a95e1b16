import asyncio

import pytest

from tests.support.sample_files import list_stored_files, upload_attachment
from tests.support.sample_records import create_vehicle, list_items
from tests.support.service_histories import create_entry_with_files


@pytest.fixture
async def entry(owner):
    return await create_entry_with_files(owner, await create_vehicle(owner))


async def upload_photo_id(account):
    return (await upload_attachment(account)).json()["id"]


async def patch_entry(account, entry, **fields):
    return await account.client.patch(f"/service-entries/{entry['id']}", json=fields)


def list_attachment_ids(entry):
    return [attachment["id"] for attachment in entry["attachments"]]


async def test_attachment_ids_replace_the_list(owner, entry):
    _, photo_id = list_attachment_ids(entry)

    response = await patch_entry(owner, entry, attachmentIds=[photo_id])

    assert list_attachment_ids(response.json()) == [photo_id]


@pytest.mark.parametrize("field", ["attachmentIds", "removedAttachmentIds"])
async def test_dropping_an_attachment_deletes_its_file(settings, owner, entry, field):
    await patch_entry(owner, entry, **{field: list_attachment_ids(entry)[:1]})

    assert len(list_stored_files(settings)) == 1


async def test_removal_keeps_the_attachment_that_another_phone_added(owner, entry):
    receipt_id, photo_id = list_attachment_ids(entry)
    added_id = await upload_photo_id(owner)
    await patch_entry(owner, entry, addedAttachmentIds=[added_id])

    response = await patch_entry(owner, entry, removedAttachmentIds=[receipt_id])

    assert list_attachment_ids(response.json()) == [photo_id, added_id]


async def test_concurrent_additions_are_all_kept(owner, entry):
    added_ids = [await upload_photo_id(owner) for _ in range(4)]

    await asyncio.gather(
        *(patch_entry(owner, entry, addedAttachmentIds=[added_id]) for added_id in added_ids)
    )

    [stored_entry] = await list_items(owner, "/service-entries")
    assert set(list_attachment_ids(stored_entry)) == {*list_attachment_ids(entry), *added_ids}


async def test_repeated_edit_has_the_same_result(owner, entry):
    fields = {
        "addedAttachmentIds": [await upload_photo_id(owner)],
        "removedAttachmentIds": list_attachment_ids(entry)[:1],
    }
    first_response = await patch_entry(owner, entry, **fields)

    second_response = await patch_entry(owner, entry, **fields)

    assert second_response.json() == first_response.json()


async def test_merged_list_above_the_limit_is_refused(owner, entry):
    added_ids = [await upload_photo_id(owner) for _ in range(19)]

    response = await patch_entry(owner, entry, addedAttachmentIds=added_ids)

    assert response.status_code == 422
    assert response.json()["errorCode"] == "tooManyEntryAttachments"


async def test_attachment_of_another_user_cannot_be_added(create_account, owner, entry):
    foreign_id = await upload_photo_id(await create_account("premium"))

    response = await patch_entry(owner, entry, addedAttachmentIds=[foreign_id])

    assert response.status_code == 422


async def test_attachment_of_another_entry_is_not_removed(owner, entry):
    other_entry = await create_entry_with_files(owner, entry["vehicleId"])

    await patch_entry(owner, entry, removedAttachmentIds=list_attachment_ids(other_entry))

    assert await list_items(owner, "/service-entries") == [entry, other_entry]
