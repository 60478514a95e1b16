"""Minimal records for the tests that span every area. Each function returns the record's ID."""

from uuid import uuid4

from handschlag.database import open_transaction
from handschlag.models.passkey import Passkey

APPOINTMENT_FIELDS = {"type": "inspection", "dueDate": "2027-05-31", "remindDaysBefore": 7}
CHECK_FIELDS = {"title": "Škoda Octavia", "date": "2027-01-10"}


def get_id(response):
    return response.raise_for_status().json()["id"]


async def create_appointment(account, vehicle_id):
    body = {"id": str(uuid4()), "vehicleId": vehicle_id} | APPOINTMENT_FIELDS
    return get_id(await account.client.post("/appointments", json=body))


async def create_check(account):
    return get_id(await account.client.post("/checks", json={"id": str(uuid4())} | CHECK_FIELDS))


async def create_passkey(context, account):
    passkey = Passkey(
        user_id=account.user_id,
        credential_id=uuid4().bytes,
        public_key=b"",
        sign_count=0,
        device_name="iPhone",
    )
    async with open_transaction(context.engine) as session:
        session.add(passkey)
    return str(passkey.id)
