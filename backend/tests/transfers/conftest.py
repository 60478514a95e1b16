from datetime import timedelta

import pytest
from sqlalchemy import update

from handschlag.models.transfer import HistoryTransfer
from tests.support.rows import execute_statement
from tests.support.sample_records import create_vehicle
from tests.support.service_histories import create_entry_with_files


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
        await execute_statement(context, update(HistoryTransfer).values(expires_at=expires_at))

    return backdate_transfers
