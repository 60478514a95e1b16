"""Keeps the file storage consistent with the attachment and document rows.

A file lives as long as a row names it. Writers and the cleanup hold the same lock per user, so
the cleanup never sees a file whose row is about to be committed.
"""

from functools import partial
from typing import BinaryIO, TypeVar
from uuid import UUID

from sqlalchemy import Subquery, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.context import AppContext
from handschlag.database import open_transaction, run_after_commit, run_after_rollback
from handschlag.errors import ConflictError, PayloadTooLargeError
from handschlag.integrations import file_storage
from handschlag.lang.files import FILE_ID_IN_USE, STORAGE_FULL
from handschlag.models.attachment import Attachment
from handschlag.models.document import Document
from handschlag.models.stored_file import StoredFile
from handschlag.services.file_content import get_size_bytes
from handschlag.services.records import get_owned_record

GIGABYTE = 1024**3
MAX_ACCOUNT_GIGABYTES = 2

StoredFileT = TypeVar("StoredFileT", bound=StoredFile)


async def lock_user_files(session: AsyncSession, user_id: UUID) -> None:
    """Take the lock until the transaction ends. It needs no user row, which may be deleted."""
    lock_key = int.from_bytes(user_id.bytes[:8], signed=True)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def select_user_files(user_id: UUID) -> Subquery:
    return union_all(
        *(
            select(model.storage_path, model.size_bytes).where(model.owner_id == user_id)
            for model in (Attachment, Document)
        )
    ).subquery()


async def reserve_storage(
    context: AppContext, session: AsyncSession, user_id: UUID, size_bytes: int
) -> None:
    """Call before writing files: checks the quota, and removes the files after a rollback."""
    await lock_user_files(session, user_id)
    used_bytes = await session.scalar(select(func.sum(select_user_files(user_id).c.size_bytes)))
    if (used_bytes or 0) + size_bytes > MAX_ACCOUNT_GIGABYTES * GIGABYTE:
        raise PayloadTooLargeError(STORAGE_FULL.format(gigabytes=MAX_ACCOUNT_GIGABYTES))
    run_after_rollback(session, partial(delete_unreferenced_files, context, user_id))


async def find_first_upload(
    session: AsyncSession, model: type[StoredFileT], user_id: UUID, record_id: UUID
) -> StoredFileT | None:
    """Return the result of an earlier upload with `record_id`, waiting for one in progress."""
    await lock_user_files(session, user_id)
    record = await session.get(model, record_id)
    if record is not None and record.owner_id != user_id:
        raise ConflictError(FILE_ID_IN_USE)
    return record


async def store_file(
    context: AppContext, session: AsyncSession, record: StoredFile, content: BinaryIO
) -> None:
    """Write `content` and insert `record`, setting its `storage_path` and `size_bytes`."""
    record.size_bytes = get_size_bytes(content)
    await reserve_storage(context, session, record.owner_id, record.size_bytes)
    record.storage_path = await file_storage.write_file(
        context.settings.storage_directory, record.owner_id, content
    )
    session.add(record)
    await session.flush()


async def get_owned_file(
    session: AsyncSession, model: type[StoredFileT], user_id: UUID, record_id: UUID
) -> StoredFileT:
    scope = select(model).where(model.owner_id == user_id)
    return await get_owned_record(session, scope, model, record_id)


async def delete_unreferenced_files(context: AppContext, user_id: UUID) -> None:
    async with open_transaction(context.engine) as session:
        await lock_user_files(session, user_id)
        paths = set(await session.scalars(select(select_user_files(user_id).c.storage_path)))
        await file_storage.delete_files_except(context.settings.storage_directory, user_id, paths)


def schedule_file_cleanup(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    """Call after any delete that removes the user's attachments or documents, cascades included.

    After an account deletion this removes all of the user's files and their directory.
    """
    run_after_commit(session, partial(delete_unreferenced_files, context, user_id))


async def delete_all_unreferenced_files(context: AppContext) -> None:
    """Remove what a crash between a commit and its cleanup left behind, for every user."""
    for user_id in await file_storage.list_user_ids(context.settings.storage_directory):
        await delete_unreferenced_files(context, user_id)
