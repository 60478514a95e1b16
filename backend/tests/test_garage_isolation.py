from dataclasses import dataclass

import pytest

from tests.support.clients import Account
from tests.support.sample_records import (
    build_appointment_body,
    build_vehicle_body,
    list_items,
    post_appointment,
    post_vehicle,
)


@dataclass
class Garage:
    account: Account
    vehicle_id: str
    appointment_id: str


# Each builds the method, path and body with which `caller` addresses a record of `owner`.
FOREIGN_REQUESTS = {
    "get vehicle": lambda owner, _: ("GET", f"/vehicles/{owner.vehicle_id}", None),
    "update vehicle": lambda owner, _: ("PATCH", f"/vehicles/{owner.vehicle_id}", {"make": "X"}),
    "delete vehicle": lambda owner, _: ("DELETE", f"/vehicles/{owner.vehicle_id}", None),
    "reuse vehicle ID": lambda owner, _: (
        "POST",
        "/vehicles",
        build_vehicle_body(id=owner.vehicle_id),
    ),
    "get appointment": lambda owner, _: ("GET", f"/appointments/{owner.appointment_id}", None),
    "update appointment": lambda owner, _: (
        "PATCH",
        f"/appointments/{owner.appointment_id}",
        {"done": True},
    ),
    "delete appointment": lambda owner, _: (
        "DELETE",
        f"/appointments/{owner.appointment_id}",
        None,
    ),
    "reuse appointment ID": lambda owner, caller: (
        "POST",
        "/appointments",
        build_appointment_body(caller.vehicle_id, id=owner.appointment_id),
    ),
    "add appointment to vehicle": lambda owner, _: (
        "POST",
        "/appointments",
        build_appointment_body(owner.vehicle_id),
    ),
    "move appointment to vehicle": lambda owner, caller: (
        "PATCH",
        f"/appointments/{caller.appointment_id}",
        {"vehicleId": owner.vehicle_id},
    ),
}


@pytest.fixture
def create_garage(create_account):
    async def create_filled_garage():
        account = await create_account()
        vehicle = await post_vehicle(account)
        appointment = await post_appointment(account, vehicle["id"])
        return Garage(account, vehicle["id"], appointment["id"])

    return create_filled_garage


async def list_records(garage):
    return [
        *await list_items(garage.account, "/vehicles"),
        *await list_items(garage.account, "/appointments"),
    ]


@pytest.mark.parametrize("request_name", FOREIGN_REQUESTS)
async def test_another_users_record_is_not_found_and_unchanged(create_garage, request_name):
    owner, caller = await create_garage(), await create_garage()
    expected_records = await list_records(owner)
    method, path, body = FOREIGN_REQUESTS[request_name](owner, caller)

    response = await caller.account.client.request(method, path, json=body)

    assert response.status_code == 404
    assert await list_records(owner) == expected_records


async def test_lists_hold_only_the_callers_records(create_garage):
    await create_garage()
    caller = await create_garage()

    records = await list_records(caller)

    assert [record["id"] for record in records] == [caller.vehicle_id, caller.appointment_id]


async def test_filter_by_another_users_vehicle_lists_nothing(create_garage):
    owner, caller = await create_garage(), await create_garage()

    assert await list_items(caller.account, "/appointments", vehicleId=owner.vehicle_id) == []
