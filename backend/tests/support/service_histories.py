"""Requests that build and read service histories."""

from uuid import uuid4

from tests.support.sample_files import PDF_BYTES, upload_attachment


async def post_entry(account, vehicle_id, **fields):
    body = {
        "id": str(uuid4()),
        "vehicleId": vehicle_id,
        "date": "2026-03-01",
        "mileageKm": 80_000,
        "workshop": "Kfz-Meister Huber",
        "description": "Inspektion",
        "costCents": 32_900,
    }
    return await account.client.post("/service-entries", json=body | fields)


async def create_entry_with_files(account, vehicle_id):
    """The entry has a PDF receipt, then a photo."""
    uploads = [
        await upload_attachment(account, PDF_BYTES, kind="receipt"),
        await upload_attachment(account),
    ]
    attachment_ids = [upload.json()["id"] for upload in uploads]
    return (await post_entry(account, vehicle_id, attachmentIds=attachment_ids)).json()


async def send_history(account, vehicle_id, **fields):
    body = {"vehicleId": vehicle_id, "includeCostsAndReceipts": True}
    return await account.client.post("/transfers", json=body | fields)


async def create_transfer_code(account, vehicle_id, **fields):
    return (await send_history(account, vehicle_id, **fields)).json()["transferCode"]


async def redeem_code(account, transfer_code, **fields):
    body = {"transferCode": transfer_code}
    return await account.client.post("/transfers/redeem", json=body | fields)
