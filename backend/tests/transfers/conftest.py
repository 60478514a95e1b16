from datetime import timedelta

import pytest
from sqlalchemy import update

from handschlag.database import open_transaction
from handschlag.models.transfer import HistoryTransfer
from tests.sample_records import create_vehicle
from tests.service_histories import create_entry_with_files


@pytest.fixture
async def seller(create_account):
    return await create_account("premium")


@pytest.fixture
async def buyer(create_account):
    return await create_account("free")


@pytest.fixture
async def vehicle_id(seller):
    """Has one entry with a receipt and a photo."""
    vehicle_id = await create_vehicle(seller, nickname="Familiengolf", hsn="0603")
    await create_entry_with_files(seller, vehicle_id)
    return vehicle_id


@pytest.fixture
def advance_time(context):
    async def backdate_transfers(**duration):
        expires_at = HistoryTransfer.expires_at - timedelta(**duration)
        async with open_transaction(context.engine) as session:
            await session.execute(update(HistoryTransfer).values(expires_at=expires_at))

    return backdate_transfers
