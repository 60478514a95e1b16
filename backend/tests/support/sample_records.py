"""Request bodies and records with sample values. A `create_` function returns the record's ID."""

from uuid import uuid4

from handschlag.models.passkey import Passkey
from tests.support.rows import insert_row

VIN = "WVWZZZ1KZAW123456"
APPOINTMENT_FIELDS = {"type": "inspection", "dueDate": "2027-04-02", "remindDaysBefore": 7}
CHECK_FIELDS = {"title": "Škoda Octavia, 2019", "date": "2027-01-10"}


def get_id(response):
    return response.raise_for_status().json()["id"]


def build_vehicle_body(**overrides):
    body = {"id": str(uuid4()), "make": "VW", "model": "Golf", "vin": VIN, "mileageKm": 50_000}
    return body | overrides


def build_appointment_body(vehicle_id, **overrides):
    return {"id": str(uuid4()), "vehicleId": vehicle_id} | APPOINTMENT_FIELDS | overrides


def build_check_body(**overrides):
    return {"id": str(uuid4())} | CHECK_FIELDS | overrides


async def post_record(account, path, body):
    """Return the stored record."""
    return (await account.client.post(path, json=body)).raise_for_status().json()


async def post_vehicle(account, **overrides):
    return await post_record(account, "/vehicles", build_vehicle_body(**overrides))


async def post_appointment(account, vehicle_id, **overrides):
    body = build_appointment_body(vehicle_id, **overrides)
    return await post_record(account, "/appointments", body)


async def post_check(account, **overrides):
    return await post_record(account, "/checks", build_check_body(**overrides))


async def list_items(account, path, **params):
    return (await account.client.get(path, params=params)).raise_for_status().json()["items"]


async def create_vehicle(account, **overrides):
    return (await post_vehicle(account, **overrides))["id"]


async def create_passkey(context, account):
    passkey = Passkey(
        user_id=account.user_id,
        credential_id=uuid4().bytes,
        public_key=b"",
        sign_count=0,
        device_name="iPhone",
    )
    await insert_row(context, passkey)
    return str(passkey.id)


async def patch_check_item(account, check, key="bodyRust", **changes):
    path = f"/checks/{check['id']}/items/{key}"
    return await account.client.patch(path, json={"category": "body"} | changes)
