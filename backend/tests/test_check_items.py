import asyncio

import pytest

from tests.support.sample_files import (
    list_stored_files,
    upload_photos,
)
from tests.support.sample_records import patch_check_item, post_check


async def fetch_items(account, check):
    return (await account.client.get(f"/checks/{check['id']}")).json()["items"]


@pytest.fixture
async def check(owner):
    return await post_check(owner)


async def test_item_update_keeps_the_omitted_fields(owner, check):
    await patch_check_item(owner, check, note="Hinten links")

    response = await patch_check_item(owner, check, status="defect")

    assert (response.json()["status"], response.json()["note"]) == ("defect", "Hinten links")


async def test_concurrent_updates_of_different_items_are_all_stored(owner, check):
    keys = ["dents", "glass", "rims", "seals"]

    await asyncio.gather(*(patch_check_item(owner, check, key, status="ok") for key in keys))

    assert [item["key"] for item in await fetch_items(owner, check)] == keys


async def test_concurrently_added_photos_of_one_item_are_all_stored(owner, check):
    photo_ids = await upload_photos(owner, 3)

    await asyncio.gather(
        *(patch_check_item(owner, check, addedAttachmentIds=[id_]) for id_ in photo_ids)
    )

    [item] = await fetch_items(owner, check)
    assert sorted(item["attachmentIds"]) == sorted(photo_ids)


async def test_repeated_item_update_adds_a_photo_once(owner, check):
    photo_ids = await upload_photos(owner, 1)
    await patch_check_item(owner, check, addedAttachmentIds=photo_ids)

    response = await patch_check_item(owner, check, addedAttachmentIds=photo_ids)

    assert response.json()["attachmentIds"] == photo_ids


async def test_sixth_photo_is_refused(owner, check):
    photo_ids = await upload_photos(owner, 6)
    await patch_check_item(owner, check, addedAttachmentIds=photo_ids[:5])

    response = await patch_check_item(owner, check, addedAttachmentIds=photo_ids[5:])

    assert response.status_code == 422
    assert "at most 5 photos" in response.json()["message"]


async def test_another_users_photo_is_refused(create_account, owner, check):
    photo_ids = await upload_photos(await create_account("premium"), 1)

    response = await patch_check_item(owner, check, addedAttachmentIds=photo_ids)

    assert response.status_code == 422
    assert await fetch_items(owner, check) == []


async def test_removing_a_photo_deletes_only_that_file(settings, owner, check):
    removed_id, kept_id = await upload_photos(owner, 2)
    await patch_check_item(owner, check, "dents", addedAttachmentIds=[removed_id])
    await patch_check_item(owner, check, "glass", addedAttachmentIds=[kept_id])

    await patch_check_item(owner, check, "dents", removedAttachmentIds=[removed_id])

    assert len(list_stored_files(settings)) == 1
    assert (await owner.client.get(f"/attachments/{kept_id}")).status_code == 200


async def test_item_beyond_the_limit_is_refused(owner):
    items = [{"key": f"item{index}", "category": "body"} for index in range(200)]
    check = await post_check(owner, items=items)

    response = await patch_check_item(owner, check, status="ok")

    assert (response.status_code, response.json()["errorCode"]) == (422, "tooManyCheckItems")


async def test_malformed_item_key_is_refused(owner, check):
    assert (await patch_check_item(owner, check, "two words", status="ok")).status_code == 422
