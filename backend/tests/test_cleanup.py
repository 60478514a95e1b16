import asyncio
import os
import sys
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from handschlag.clock import get_current_time
from handschlag.models.attachment import Attachment
from handschlag.models.auth import AuthSession, SignInCode, SocketConnection
from handschlag.models.contract import Contract
from handschlag.models.passkey import PasskeyChallenge
from handschlag.models.transfer import HistoryTransfer
from handschlag.services.cleanup import delete_expired_records
from tests.contracts.support import create_host
from tests.support.rows import count_rows, execute_statement, fetch_scalar, insert_row
from tests.support.sample_files import list_stored_files, upload_attachment
from tests.support.sample_records import create_vehicle
from tests.support.service_histories import create_entry_with_files, create_transfer_code

# The column that decides when each kind of record expires.
EXPIRY_COLUMNS = [
    SignInCode.expires_at,
    PasskeyChallenge.expires_at,
    AuthSession.expires_at,
    Contract.invite_expires_at,
    HistoryTransfer.expires_at,
    Attachment.created_at,
]

# Celery reads its settings on import, so the tasks run in a process of their own.
RUN_BEAT_SCHEDULE = """
from handschlag.tasks.celery_app import celery_app

celery_app.loader.import_default_modules()
for entry in celery_app.conf.beat_schedule.values():
    celery_app.tasks[entry["task"]]()
"""


async def count_values(context, column):
    return await fetch_scalar(context, select(func.count(column)))


async def backdate_rows(context, column):
    past_time = get_current_time() - timedelta(days=365)
    await execute_statement(context, update(column.class_).values({column: past_time}))


async def run_beat_schedule(settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
    }
    # The working directory has no .env file.
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-c",
        RUN_BEAT_SCHEDULE,
        env=environment,
        cwd=settings.storage_directory.parent,
    )
    assert await process.wait() == 0


@pytest.fixture
async def account(context, create_account):
    """Has one current record for each of EXPIRY_COLUMNS."""
    account = await create_account("premium")
    await account.client.post("/auth/code", json={"email": account.email})
    await account.client.post("/passkeys/options")
    await (await create_host(context, account)).create_invite_code()
    await create_transfer_code(account, await create_vehicle(account))
    await upload_attachment(account)
    return account


@pytest.mark.parametrize("expired_column", EXPIRY_COLUMNS, ids=str)
async def test_only_the_expired_record_is_removed(context, account, expired_column):
    await backdate_rows(context, expired_column)

    await delete_expired_records(context)

    assert {str(column): await count_values(context, column) for column in EXPIRY_COLUMNS} == {
        str(column): 0 if column is expired_column else 1 for column in EXPIRY_COLUMNS
    }


async def test_contract_outlives_its_invite(context, account):
    await backdate_rows(context, Contract.invite_expires_at)

    await delete_expired_records(context)

    assert await count_values(context, Contract.id) == 1


async def test_schedule_removes_an_unattached_upload_and_keeps_attached_ones(
    context, settings, create_account
):
    account = await create_account("premium")
    await create_entry_with_files(account, await create_vehicle(account))
    expected_files = set(list_stored_files(settings))
    await upload_attachment(account)
    await backdate_rows(context, Attachment.created_at)

    await run_beat_schedule(settings)

    assert set(list_stored_files(settings)) == expected_files


async def test_schedule_removes_the_files_of_a_deleted_user(app, settings):
    user_directory = settings.storage_directory / str(uuid4())
    user_directory.mkdir(parents=True)
    (user_directory / uuid4().hex).write_bytes(b"left by a crash")

    await run_beat_schedule(settings)

    assert not user_directory.exists()


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
async def test_socket_row_of_a_killed_process_is_kept_for_a_day(
    context, account, age_hours, expected_count
):
    connection = SocketConnection(
        socket_id="abandoned",
        auth_session_id=await fetch_scalar(context, select(AuthSession.id)),
        created_at=get_current_time() - timedelta(hours=age_hours),
    )
    await insert_row(context, connection)

    await delete_expired_records(context)

    assert await count_rows(context, SocketConnection) == expected_count
