import pytest

from tests.support.sample_records import (
    build_appointment_body,
    create_vehicle,
    list_items,
    post_appointment,
)


@pytest.fixture
async def vehicle_id(account):
    return await create_vehicle(account)


async def test_new_appointment_is_open_and_reminds(account, vehicle_id):
    body = build_appointment_body(vehicle_id)

    response = await account.client.post("/appointments", json=body)

    defaults = {
        "done": False,
        "isReminderEnabled": True,
        "repeatIntervalMonths": None,
        "note": None,
    }
    assert response.json() == body | defaults


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("remindDaysBefore", -1),
        ("remindDaysBefore", 61),
        ("repeatIntervalMonths", 0),
        ("repeatIntervalMonths", 121),
        ("type", "carWash"),
        ("dueDate", "2027-02-30"),
        ("note", "x" * 10_001),
    ],
    ids=lambda value: str(value)[:20],
)
async def test_invalid_value_is_refused_at_its_field(account, vehicle_id, field, value):
    body = build_appointment_body(vehicle_id, **{field: value})

    response = await account.client.post("/appointments", json=body)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]


async def test_repeated_create_returns_the_first_result(account, vehicle_id):
    appointment = await post_appointment(account, vehicle_id)

    repeated = await post_appointment(account, vehicle_id, id=appointment["id"], type="service")

    assert repeated == appointment
    assert await list_items(account, "/appointments") == [appointment]


async def test_update_changes_only_the_given_fields(account, vehicle_id):
    appointment = await post_appointment(account, vehicle_id, isReminderEnabled=False, note="TÜV")

    await account.client.patch(f"/appointments/{appointment['id']}", json={"done": True})

    response = await account.client.get(f"/appointments/{appointment['id']}")
    assert response.json() == appointment | {"done": True}


async def test_list_filters_by_vehicle(account, vehicle_id):
    appointment = await post_appointment(account, vehicle_id)
    await post_appointment(account, await create_vehicle(account))

    assert await list_items(account, "/appointments", vehicleId=vehicle_id) == [appointment]


async def test_delete_removes_only_that_appointment(account, vehicle_id):
    deleted_appointment = await post_appointment(account, vehicle_id)
    remaining_appointment = await post_appointment(account, vehicle_id)

    await account.client.delete(f"/appointments/{deleted_appointment['id']}")

    assert await list_items(account, "/appointments") == [remaining_appointment]
