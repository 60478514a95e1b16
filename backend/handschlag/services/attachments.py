import asyncio
from collections.abc import Sequence
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import and_, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from handschlag.clock import get_current_time
from handschlag.context import AppContext
from handschlag.errors import InvalidInputError
from handschlag.integrations import file_storage
from handschlag.lang.files import ATTACHMENT_UNAVAILABLE, IMAGE_OR_PDF_REQUIRED, IMAGE_REQUIRED
from handschlag.models.attachment import PARENT_COLUMNS, Attachment, AttachmentKind, AttachmentMime
from handschlag.schemas.attachment import AttachmentUpload
from handschlag.services.file_content import (
    MAX_RECEIPT_PDF_MEGABYTES,
    check_size,
    is_pdf,
    sanitize_image,
)
from handschlag.services.storage import (
    find_first_upload,
    reserve_storage,
    schedule_file_cleanup,
    store_file,
)

# A phone can upload a photo, lose its connection and send the parent record weeks later.
UNCLAIMED_LIFETIME = timedelta(days=90)
IS_UNCLAIMED = and_(*(column.is_(None) for column in PARENT_COLUMNS))

ParentColumn = InstrumentedAttribute[UUID | None]


def prepare_content(kind: AttachmentKind, content: BinaryIO) -> tuple[AttachmentMime, BinaryIO]:
    if kind == "receipt" and is_pdf(content):
        check_size(content, MAX_RECEIPT_PDF_MEGABYTES)
        return "application/pdf", content
    type_error = IMAGE_OR_PDF_REQUIRED if kind == "receipt" else IMAGE_REQUIRED
    return "image/jpeg", sanitize_image(content, type_error)


async def create_attachment(
    context: AppContext, session: AsyncSession, user_id: UUID, upload: AttachmentUpload
) -> Attachment:
    mime, content = await asyncio.to_thread(prepare_content, upload.kind, upload.file.file)
    attachment = await find_first_upload(session, Attachment, user_id, upload.id)
    if attachment is None:
        attachment = Attachment(
            id=upload.id, owner_id=user_id, kind=upload.kind, mime=mime, file_name=upload.file_name
        )
        await store_file(context, session, attachment, content)
    return attachment


def apply_id_changes(ids: list[UUID], added_ids: list[UUID], removed_ids: list[UUID]) -> list[UUID]:
    """Keep the order and every ID that is not removed, so that edits from two phones merge."""
    unique_ids = dict.fromkeys([*ids, *added_ids])
    return [attachment_id for attachment_id in unique_ids if attachment_id not in removed_ids]


async def claim_attachments(
    context: AppContext,
    session: AsyncSession,
    user_id: UUID,
    *,
    parent_column: ParentColumn,
    parent_id: UUID,
    attachment_ids: Sequence[UUID],
) -> list[Attachment]:
    """Make `attachment_ids` the parent's complete list, in order, and delete its others.

    The parent row must be flushed. An ID that is unknown, another user's or another parent's
    gives a 422.
    """
    unique_ids = list(dict.fromkeys(attachment_ids))
    statement = (
        select(Attachment)
        .where(
            Attachment.owner_id == user_id,
            or_(parent_column == parent_id, and_(Attachment.id.in_(unique_ids), IS_UNCLAIMED)),
        )
        .order_by(Attachment.id)
        .with_for_update()
    )
    attachment_by_id = {row.id: row for row in await session.scalars(statement)}
    if not attachment_by_id.keys() >= set(unique_ids):
        raise InvalidInputError(ATTACHMENT_UNAVAILABLE)

    attachments = [attachment_by_id.pop(attachment_id) for attachment_id in unique_ids]
    for position, attachment in enumerate(attachments):
        setattr(attachment, parent_column.key, parent_id)
        attachment.position = position
    if attachment_by_id:
        await session.execute(delete(Attachment).where(Attachment.id.in_(attachment_by_id)))
        schedule_file_cleanup(context, session, user_id)
    await session.flush()
    return attachments


async def copy_attachments(
    context: AppContext, session: AsyncSession, user_id: UUID, sources: Sequence[Attachment]
) -> list[Attachment]:
    """Return independent, unclaimed copies that `user_id` owns, in the order of `sources`.

    The caller decides whether `user_id` may have them, and then claims them for a parent.
    """
    await reserve_storage(context, session, user_id, sum(source.size_bytes for source in sources))
    storage_paths = await file_storage.copy_files(
        context.settings.storage_directory, user_id, [source.storage_path for source in sources]
    )
    copies = [
        Attachment(
            id=uuid4(),
            owner_id=user_id,
            kind=source.kind,
            mime=source.mime,
            file_name=source.file_name,
            position=source.position,
            size_bytes=source.size_bytes,
            storage_path=storage_path,
        )
        for source, storage_path in zip(sources, storage_paths, strict=True)
    ]
    session.add_all(copies)
    await session.flush()
    return copies


async def delete_unclaimed_attachments(session: AsyncSession) -> None:
    """Delete expired uploads' rows. `delete_all_unreferenced_files` then removes their files."""
    expiry = get_current_time() - UNCLAIMED_LIFETIME
    await session.execute(delete(Attachment).where(IS_UNCLAIMED, Attachment.created_at < expiry))
