import asyncio
import json
from pathlib import Path

import pytest

from tests.garage_records import build_vehicle_body, list_items, post_appointment, post_vehicle

# The app's form is tested against the same table.
VEHICLE_VALUES = json.loads((Path(__file__).parent / "vehicle_values.json").read_text("utf-8"))


@pytest.fixture
async def client(create_account):
    return (await create_account()).client


@pytest.mark.parametrize("case", VEHICLE_VALUES["accepted"], ids=lambda case: case["input"])
async def test_valid_value_is_stored_normalized(client, case):
    vehicle = await post_vehicle(client, **{case["field"]: case["input"]})

    assert vehicle[case["field"]] == case["expected"]


@pytest.mark.parametrize("case", VEHICLE_VALUES["refused"], ids=lambda case: case["input"])
async def test_invalid_value_is_refused_at_its_field(client, case):
    body = build_vehicle_body(**{case["field"]: case["input"]})

    response = await client.post("/vehicles", json=body)

    assert response.status_code == 422
    assert case["expectedMessage"] in response.json()["fieldErrors"][case["field"]]


@pytest.mark.parametrize(
    ("mileage_km", "expected_status"), [(-1, 422), (0, 201), (2_000_000, 201), (2_000_001, 422)]
)
async def test_mileage_is_limited_to_its_range(client, mileage_km, expected_status):
    response = await client.post("/vehicles", json=build_vehicle_body(mileageKm=mileage_km))

    assert response.status_code == expected_status


async def test_certificate_values_are_optional(client):
    body = build_vehicle_body(plate=None, vin=None, hsn=None, tsn=None)

    response = await client.post("/vehicles", json=body)

    assert response.status_code == 201


async def test_repeated_create_returns_the_first_result(client):
    vehicle = await post_vehicle(client)

    repeated_vehicle = await post_vehicle(client, id=vehicle["id"], model="Polo")

    assert repeated_vehicle == vehicle
    assert await list_items(client, "/vehicles") == [vehicle]


async def test_concurrent_creates_store_one_vehicle(client):
    body = build_vehicle_body()

    responses = await asyncio.gather(*(client.post("/vehicles", json=body) for _ in range(4)))

    assert [response.status_code for response in responses] == [201] * 4
    assert len(await list_items(client, "/vehicles")) == 1


async def test_update_changes_only_the_given_fields(client):
    vehicle = await post_vehicle(client)
    changes = {"nickname": "Familiengolf", "plate": None}

    await client.patch(f"/vehicles/{vehicle['id']}", json=changes)

    stored_vehicle = (await client.get(f"/vehicles/{vehicle['id']}")).json()
    assert stored_vehicle == vehicle | changes | {"updatedAt": stored_vehicle["updatedAt"]}


@pytest.mark.parametrize("changes", [{"make": None}, {"mileageKm": None}, {"vin": "ABC"}])
async def test_invalid_update_changes_nothing(client, changes):
    vehicle = await post_vehicle(client)

    response = await client.patch(f"/vehicles/{vehicle['id']}", json=changes)

    assert response.status_code == 422
    assert await list_items(client, "/vehicles") == [vehicle]


async def test_delete_removes_the_vehicle_with_its_appointments(client):
    vehicle = await post_vehicle(client)
    await post_appointment(client, vehicle["id"])

    await client.delete(f"/vehicles/{vehicle['id']}")

    assert await list_items(client, "/vehicles") == []
    assert await list_items(client, "/appointments") == []


async def test_pages_list_every_vehicle_in_creation_order(client):
    vehicles = [await post_vehicle(client) for _ in range(3)]

    first_page = (await client.get("/vehicles", params={"limit": 2})).json()
    remaining_items = await list_items(client, "/vehicles", cursor=first_page["nextCursor"])

    assert first_page["items"] + remaining_items == vehicles


@pytest.mark.parametrize("vehicle_count", [3, 200])
async def test_garage_loads_with_a_constant_statement_count(
    client, record_statements, vehicle_count
):
    for _ in range(vehicle_count):
        await post_appointment(client, (await post_vehicle(client))["id"])

    with record_statements() as statements:
        vehicles = await list_items(client, "/vehicles")
        appointments = await list_items(client, "/appointments")

    assert len(vehicles) == len(appointments) == vehicle_count
    # Each request authenticates with one statement and lists with another.
    assert len(statements) == 4
