import asyncio
from uuid import uuid4

import pytest

from tests.support.sample_files import (
    list_stored_files,
    upload_document,
    upload_photos,
)
from tests.support.sample_records import build_check_body, list_items, patch_check_item, post_check
from tests.support.tiers import set_tier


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


async def test_update_keeps_the_omitted_fields(owner):
    check = await post_check(owner, drivetrain="electric", location="Augsburg")

    response = await owner.client.patch(f"/checks/{check['id']}", json={"status": "finished"})

    assert response.json() == check | {"status": "finished"}


async def test_delete_removes_the_photos(settings, owner, check):
    await patch_check_item(owner, check, addedAttachmentIds=await upload_photos(owner, 2))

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
