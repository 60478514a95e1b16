import asyncio
from uuid import UUID, uuid4

import pytest

from tests.support.sample_files import list_stored_files, upload_attachment
from tests.support.sample_records import create_vehicle, list_items
from tests.support.service_histories import create_entry_with_files, post_entry
from tests.support.tiers import set_tier


@pytest.fixture
async def vehicle_id(owner):
    return await create_vehicle(owner)


async def test_created_entry_is_listed_with_its_attachments_in_order(owner, vehicle_id):
    entry = await create_entry_with_files(owner, vehicle_id)

    assert await list_items(owner, "/service-entries") == [entry]
    assert [attachment["kind"] for attachment in entry["attachments"]] == ["receipt", "photo"]


async def test_text_is_stored_as_typed(owner, vehicle_id):
    description = "Müller & Söhne <GmbH>\nОлена Приклад"

    response = await post_entry(owner, vehicle_id, description=description)

    assert response.json()["description"] == description


async def test_concurrent_repeats_of_a_create_store_one_entry(owner, vehicle_id):
    fields = {"id": str(uuid4()), "attachmentIds": [(await upload_attachment(owner)).json()["id"]]}

    first, second = await asyncio.gather(*(post_entry(owner, vehicle_id, **fields) for _ in (1, 2)))

    assert first.json() == second.json()
    assert await list_items(owner, "/service-entries") == [first.json()]


@pytest.mark.parametrize("tier", ["free", "lapsed"])
async def test_create_requires_premium(create_account, tier):
    account = await create_account(tier)

    response = await post_entry(account, await create_vehicle(account))

    assert response.status_code == 403
    assert await list_items(account, "/service-entries") == []


async def test_repeated_create_succeeds_after_a_lapse(context, owner, vehicle_id):
    entry = (await post_entry(owner, vehicle_id)).json()
    await set_tier(context, owner, "lapsed")

    response = await post_entry(owner, vehicle_id, id=entry["id"])

    assert response.json() == entry


async def test_entry_can_be_corrected_after_a_lapse(context, owner, vehicle_id):
    entry = await create_entry_with_files(owner, vehicle_id)
    await set_tier(context, owner, "lapsed")

    response = await owner.client.patch(f"/service-entries/{entry['id']}", json={"mileageKm": 1})

    assert response.json() == entry | {"mileageKm": 1}


async def test_entry_does_not_overwrite_the_mileage_of_its_vehicle(owner, vehicle_id):
    await post_entry(owner, vehicle_id, mileageKm=810_000)

    assert (await list_items(owner, "/vehicles"))[0]["mileageKm"] == 50_000


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("mileageKm", -1),
        ("mileageKm", 2_000_001),
        ("costCents", -1),
        ("costCents", 2**31),
        ("date", "2026-02-30"),
        ("description", "  "),
        ("description", "x" * 10_001),
        ("description", "a\x00"),
        ("workshop", "x" * 201),
        ("attachmentIds", [str(UUID(int=index)) for index in range(21)]),
    ],
    ids=lambda value: str(value)[:16],
)
async def test_invalid_value_is_refused_at_its_field(owner, vehicle_id, field, value):
    response = await post_entry(owner, vehicle_id, **{field: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]


async def test_deleting_an_entry_deletes_its_files(settings, owner, vehicle_id):
    entry = await create_entry_with_files(owner, vehicle_id)

    await owner.client.delete(f"/service-entries/{entry['id']}")

    assert list_stored_files(settings) == []


async def test_deleting_a_vehicle_deletes_the_attachments_of_its_entries(owner, vehicle_id):
    entry = await create_entry_with_files(owner, vehicle_id)

    await owner.client.delete(f"/vehicles/{vehicle_id}")

    response = await owner.client.get(f"/attachments/{entry['attachments'][0]['id']}")
    assert response.status_code == 404


async def test_deleting_a_vehicle_deletes_its_files(settings, owner, vehicle_id):
    await create_entry_with_files(owner, vehicle_id)

    await owner.client.delete(f"/vehicles/{vehicle_id}")

    assert list_stored_files(settings) == []


async def test_list_filters_by_vehicle(owner, vehicle_id):
    entry = (await post_entry(owner, vehicle_id)).json()
    await post_entry(owner, await create_vehicle(owner))

    assert await list_items(owner, "/service-entries", vehicleId=vehicle_id) == [entry]


async def test_cursor_continues_the_list(owner, vehicle_id):
    entries = [(await post_entry(owner, vehicle_id)).json() for _ in range(3)]

    first = (await owner.client.get("/service-entries", params={"limit": 2})).json()
    second = await owner.client.get("/service-entries", params={"cursor": first["nextCursor"]})

    assert first["items"] == entries[:2]
    assert second.json() == {"items": entries[2:], "nextCursor": None}


@pytest.mark.parametrize("entry_count", [1, 10])
async def test_list_takes_one_statement_after_authentication(
    owner, vehicle_id, record_statements, entry_count
):
    for _ in range(entry_count):
        await create_entry_with_files(owner, vehicle_id)

    with record_statements() as statements:
        await owner.client.get("/service-entries")

    assert len(statements) == 2


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_entry_of_another_user_is_not_found(create_account, owner, vehicle_id, method):
    entry = (await post_entry(owner, vehicle_id)).json()
    other_user = await create_account("premium")

    response = await other_user.client.request(method, f"/service-entries/{entry['id']}", json={})

    assert response.status_code == 404


async def test_list_omits_the_entries_of_another_user(create_account, owner, vehicle_id):
    await post_entry(owner, vehicle_id)

    assert await list_items(await create_account(), "/service-entries", vehicleId=vehicle_id) == []


async def test_entry_cannot_be_added_to_the_vehicle_of_another_user(create_account, vehicle_id):
    response = await post_entry(await create_account("premium"), vehicle_id)

    assert response.status_code == 404


async def test_entry_cannot_list_the_attachment_of_another_user(create_account, owner, vehicle_id):
    attachment = (await upload_attachment(await create_account("premium"))).json()

    response = await post_entry(owner, vehicle_id, attachmentIds=[attachment["id"]])

    assert response.status_code == 422
    assert await list_items(owner, "/service-entries") == []
