import asyncio
import json
from pathlib import Path

import pytest

from tests.support.sample_records import (
    build_vehicle_body,
    list_items,
    post_appointment,
    post_vehicle,
)

# The app's form is tested against the same table.
VEHICLE_VALUES = json.loads((Path(__file__).parent / "vehicle_values.json").read_text("utf-8"))


@pytest.mark.parametrize("case", VEHICLE_VALUES["accepted"], ids=lambda case: case["input"])
async def test_valid_value_is_stored_normalized(account, case):
    vehicle = await post_vehicle(account, **{case["field"]: case["input"]})

    assert vehicle[case["field"]] == case["expected"]


@pytest.mark.parametrize("case", VEHICLE_VALUES["refused"], ids=lambda case: case["input"])
async def test_invalid_value_is_refused_at_its_field(account, case):
    body = build_vehicle_body(**{case["field"]: case["input"]})

    response = await account.client.post("/vehicles", json=body)

    assert response.status_code == 422
    assert case["expectedMessage"] in response.json()["fieldErrors"][case["field"]]


@pytest.mark.parametrize(
    ("mileage_km", "expected_status"), [(-1, 422), (0, 201), (2_000_000, 201), (2_000_001, 422)]
)
async def test_mileage_is_limited_to_its_range(account, mileage_km, expected_status):
    response = await account.client.post("/vehicles", json=build_vehicle_body(mileageKm=mileage_km))

    assert response.status_code == expected_status


async def test_certificate_values_are_optional(account):
    body = build_vehicle_body(plate=None, vin=None, hsn=None, tsn=None)

    response = await account.client.post("/vehicles", json=body)

    assert response.status_code == 201


async def test_repeated_create_returns_the_first_result(account):
    vehicle = await post_vehicle(account)

    repeated_vehicle = await post_vehicle(account, id=vehicle["id"], model="Polo")

    assert repeated_vehicle == vehicle
    assert await list_items(account, "/vehicles") == [vehicle]


async def test_concurrent_creates_store_one_vehicle(account):
    body = build_vehicle_body()

    responses = await asyncio.gather(
        *(account.client.post("/vehicles", json=body) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert len(await list_items(account, "/vehicles")) == 1


async def test_update_changes_only_the_given_fields(account):
    vehicle = await post_vehicle(account)
    changes = {"nickname": "Familiengolf", "plate": None}

    await account.client.patch(f"/vehicles/{vehicle['id']}", json=changes)

    stored_vehicle = (await account.client.get(f"/vehicles/{vehicle['id']}")).json()
    assert stored_vehicle == vehicle | changes | {"updatedAt": stored_vehicle["updatedAt"]}


@pytest.mark.parametrize("changes", [{"make": None}, {"mileageKm": None}, {"vin": "ABC"}])
async def test_invalid_update_changes_nothing(account, changes):
    vehicle = await post_vehicle(account)

    response = await account.client.patch(f"/vehicles/{vehicle['id']}", json=changes)

    assert response.status_code == 422
    assert await list_items(account, "/vehicles") == [vehicle]


async def test_delete_removes_the_vehicle_with_its_appointments(account):
    vehicle = await post_vehicle(account)
    await post_appointment(account, vehicle["id"])

    await account.client.delete(f"/vehicles/{vehicle['id']}")

    assert await list_items(account, "/vehicles") == []
    assert await list_items(account, "/appointments") == []


async def test_pages_list_every_vehicle_in_creation_order(account):
    vehicles = [await post_vehicle(account) for _ in range(3)]

    first_page = (await account.client.get("/vehicles", params={"limit": 2})).json()
    remaining_items = await list_items(account, "/vehicles", cursor=first_page["nextCursor"])

    assert first_page["items"] + remaining_items == vehicles


@pytest.mark.parametrize("vehicle_count", [3, 200])
async def test_garage_loads_with_a_constant_statement_count(
    account, record_statements, vehicle_count
):
    for _ in range(vehicle_count):
        await post_appointment(account, (await post_vehicle(account))["id"])

    with record_statements() as statements:
        vehicles = await list_items(account, "/vehicles")
        appointments = await list_items(account, "/appointments")

    assert len(vehicles) == len(appointments) == vehicle_count
    # Each request authenticates with one statement and lists with another.
    assert len(statements) == 4
