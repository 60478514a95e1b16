from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from handschlag.clock import get_current_time
from handschlag.database import open_transaction
from handschlag.models.attachment import Attachment
from handschlag.services.attachments import copy_attachments, delete_unclaimed_attachments
from handschlag.services.storage import delete_all_unreferenced_files
from tests.support.sample_files import list_stored_files, upload_attachment
from tests.support.sample_records import create_vehicle
from tests.support.service_histories import create_entry_with_files, post_entry


async def run_cleanup_after(context, day_count):
    async with open_transaction(context.engine) as session:
        created_at = get_current_time() - timedelta(days=day_count)
        await session.execute(update(Attachment).values(created_at=created_at))
        await delete_unclaimed_attachments(session)
    await delete_all_unreferenced_files(context)


async def test_rollback_removes_the_files_that_it_wrote(context, settings, owner):
    attachment_id = UUID((await upload_attachment(owner)).json()["id"])
    original_files = list_stored_files(settings)

    async def copy_and_fail():
        async with open_transaction(context.engine) as session:
            source = await session.get(Attachment, attachment_id)
            await copy_attachments(context, session, owner.user_id, [source])
            raise RuntimeError("A later step failed")

    with pytest.raises(RuntimeError):
        await copy_and_fail()

    assert list_stored_files(settings) == original_files


async def test_attachment_of_one_entry_cannot_be_claimed_by_another(owner):
    vehicle_id = await create_vehicle(owner)
    entry = await create_entry_with_files(owner, vehicle_id)

    response = await post_entry(owner, vehicle_id, attachmentIds=[entry["attachments"][0]["id"]])

    assert response.json()["errorCode"] == "attachmentUnavailable"


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(89, 1), (91, 0)])
async def test_unclaimed_upload_is_kept_for_90_days(
    context, settings, owner, day_count, expected_file_count
):
    await upload_attachment(owner)

    await run_cleanup_after(context, day_count)

    assert len(list_stored_files(settings)) == expected_file_count


async def test_cleanup_keeps_claimed_attachments(context, settings, owner):
    await create_entry_with_files(owner, await create_vehicle(owner))

    await run_cleanup_after(context, 1000)

    assert len(list_stored_files(settings)) == 2


async def test_cleanup_removes_a_file_without_a_row(context, settings, owner):
    await upload_attachment(owner)
    original_files = list_stored_files(settings)
    original_files[0].with_name("interrupted").write_bytes(b"partial upload")

    await delete_all_unreferenced_files(context)

    assert list_stored_files(settings) == original_files


async def test_cleanup_ignores_directories_of_no_user(context, settings):
    foreign_file = settings.storage_directory / "lost+found" / "block"
    foreign_file.parent.mkdir(parents=True)
    foreign_file.touch()

    await delete_all_unreferenced_files(context)

    assert foreign_file.exists()
