import asyncio
from uuid import uuid4

import pytest

from tests.sample_files import list_stored_files, upload_attachment, upload_document
from tests.sample_records import build_check_body, list_items, post_check
from tests.tiers import set_tier


async def patch_item(account, check, key="bodyRust", **changes):
    path = f"/checks/{check['id']}/items/{key}"
    return await account.client.patch(path, json={"category": "body"} | changes)


async def fetch_items(account, check):
    return (await account.client.get(f"/checks/{check['id']}")).json()["items"]


async def upload_photos(account, photo_count):
    return [(await upload_attachment(account)).json()["id"] for _ in range(photo_count)]


@pytest.fixture
async def check(owner):
    return await post_check(owner)


async def test_create_stores_the_setup_and_the_items(owner):
    item = {"key": "bodyRust", "category": "body", "status": "defect", "note": "Hinten <links>"}
    fields = {
        "make": "Škoda",
        "model": "Octavia",
        "drivetrain": "diesel",
        "askingPriceCents": 1_490_000,
        "firstRegistrationMonth": "2019-05",
        "items": [item | {"attachmentIds": await upload_photos(owner, 2)}],
    }

    await post_check(owner, **fields)

    [stored_check] = await list_items(owner, "/checks")
    assert {name: stored_check[name] for name in fields} == fields


async def test_repeated_create_returns_the_first_result(owner, check):
    repeated_check = await post_check(owner, id=check["id"], title="Changed")

    assert repeated_check == check
    assert await list_items(owner, "/checks") == [check]


async def test_concurrent_creates_with_one_id_store_one_check(owner):
    fields = {"id": str(uuid4()), "items": [{"key": "glass", "category": "body"}]}

    first, second = await asyncio.gather(*(post_check(owner, **fields) for _ in range(2)))

    assert await list_items(owner, "/checks") == [first] == [second]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", " "),
        ("vin", "ABC"),
        ("mileageKm", 2_000_001),
        ("askingPriceCents", -1),
        ("firstRegistrationMonth", "2019-13"),
        ("drivetrain", "steam"),
    ],
)
async def test_create_names_the_invalid_field(owner, field_name, value):
    response = await owner.client.post("/checks", json=build_check_body(**{field_name: value}))

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("tier", ["free", "lapsed"])
async def test_create_requires_premium(create_account, tier):
    account = await create_account(tier)

    response = await account.client.post("/checks", json=build_check_body())

    assert (response.status_code, response.json()["errorCode"]) == (403, "premiumRequired")
    assert await list_items(account, "/checks") == []


async def test_repeated_create_succeeds_after_a_lapse(context, owner, check):
    await set_tier(context, owner, "lapsed")

    assert await post_check(owner, id=check["id"]) == check


OPERATIONS = [
    ("GET", "", None),
    ("PATCH", "", {"status": "finished"}),
    ("PATCH", "/items/glass", {"category": "body", "status": "ok"}),
    ("DELETE", "", None),
]


@pytest.mark.parametrize(("method", "suffix", "body"), OPERATIONS)
async def test_lapsed_owner_keeps_access(context, owner, check, method, suffix, body):
    await set_tier(context, owner, "lapsed")

    response = await owner.client.request(method, f"/checks/{check['id']}{suffix}", json=body)

    assert response.is_success


@pytest.mark.parametrize(("method", "suffix", "body"), OPERATIONS)
async def test_another_user_gets_a_404(create_account, owner, check, method, suffix, body):
    other_user = await create_account("premium")

    response = await other_user.client.request(method, f"/checks/{check['id']}{suffix}", json=body)

    assert response.status_code == 404
    assert await list_items(owner, "/checks") == [check]


async def test_list_omits_other_users_checks(create_account, check):
    assert await list_items(await create_account("premium"), "/checks") == []


async def test_guest_gets_a_401(guest_client):
    assert (await guest_client.get("/checks")).status_code == 401


async def test_update_keeps_the_omitted_fields(owner):
    check = await post_check(owner, drivetrain="electric", location="Augsburg")

    response = await owner.client.patch(f"/checks/{check['id']}", json={"status": "finished"})

    assert response.json() == check | {"status": "finished"}


async def test_item_update_keeps_the_omitted_fields(owner, check):
    await patch_item(owner, check, note="Hinten links")

    response = await patch_item(owner, check, status="defect")

    assert (response.json()["status"], response.json()["note"]) == ("defect", "Hinten links")


async def test_concurrent_updates_of_different_items_are_all_stored(owner, check):
    keys = ["dents", "glass", "rims", "seals"]

    await asyncio.gather(*(patch_item(owner, check, key, status="ok") for key in keys))

    assert [item["key"] for item in await fetch_items(owner, check)] == keys


async def test_concurrently_added_photos_of_one_item_are_all_stored(owner, check):
    photo_ids = await upload_photos(owner, 3)

    await asyncio.gather(*(patch_item(owner, check, addedAttachmentIds=[id_]) for id_ in photo_ids))

    [item] = await fetch_items(owner, check)
    assert sorted(item["attachmentIds"]) == sorted(photo_ids)


async def test_repeated_item_update_adds_a_photo_once(owner, check):
    photo_ids = await upload_photos(owner, 1)
    await patch_item(owner, check, addedAttachmentIds=photo_ids)

    response = await patch_item(owner, check, addedAttachmentIds=photo_ids)

    assert response.json()["attachmentIds"] == photo_ids


async def test_sixth_photo_is_refused(owner, check):
    photo_ids = await upload_photos(owner, 6)
    await patch_item(owner, check, addedAttachmentIds=photo_ids[:5])

    response = await patch_item(owner, check, addedAttachmentIds=photo_ids[5:])

    assert response.status_code == 422
    assert "at most 5 photos" in response.json()["message"]


async def test_another_users_photo_is_refused(create_account, owner, check):
    photo_ids = await upload_photos(await create_account("premium"), 1)

    response = await patch_item(owner, check, addedAttachmentIds=photo_ids)

    assert response.status_code == 422
    assert await fetch_items(owner, check) == []


async def test_removing_a_photo_deletes_only_that_file(settings, owner, check):
    removed_id, kept_id = await upload_photos(owner, 2)
    await patch_item(owner, check, "dents", addedAttachmentIds=[removed_id])
    await patch_item(owner, check, "glass", addedAttachmentIds=[kept_id])

    await patch_item(owner, check, "dents", removedAttachmentIds=[removed_id])

    assert len(list_stored_files(settings)) == 1
    assert (await owner.client.get(f"/attachments/{kept_id}")).status_code == 200


async def test_item_beyond_the_limit_is_refused(owner):
    items = [{"key": f"item{index}", "category": "body"} for index in range(200)]
    check = await post_check(owner, items=items)

    response = await patch_item(owner, check, status="ok")

    assert (response.status_code, response.json()["errorCode"]) == (422, "tooManyCheckItems")


async def test_malformed_item_key_is_refused(owner, check):
    assert (await patch_item(owner, check, "two words", status="ok")).status_code == 422


async def test_delete_removes_the_photos(settings, owner, check):
    await patch_item(owner, check, addedAttachmentIds=await upload_photos(owner, 2))

    await owner.client.delete(f"/checks/{check['id']}")

    assert list_stored_files(settings) == []


async def test_delete_keeps_the_report(owner, check):
    await upload_document(owner, sourceId=check["id"])

    await owner.client.delete(f"/checks/{check['id']}")

    assert len((await owner.client.get("/documents")).json()["items"]) == 1


async def test_list_statement_count_is_constant(owner, check, record_statements):
    with record_statements() as statements_for_one_check:
        await list_items(owner, "/checks")
    items = [{"key": f"item{index}", "category": "body"} for index in range(20)]
    for _ in range(10):
        await post_check(owner, items=items)

    with record_statements() as statements_for_eleven_checks:
        await list_items(owner, "/checks")

    assert len(statements_for_eleven_checks) == len(statements_for_one_check)
