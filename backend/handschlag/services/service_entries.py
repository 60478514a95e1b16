from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.context import AppContext
from handschlag.errors import InvalidInputError
from handschlag.lang.service_entries import TOO_MANY_ENTRY_ATTACHMENTS
from handschlag.models.attachment import Attachment
from handschlag.models.service_entry import ServiceEntry
from handschlag.models.user import User
from handschlag.models.vehicle import Vehicle
from handschlag.schemas.service_entry import (
    MAX_ATTACHMENT_COUNT,
    ServiceEntryCreateRequest,
    ServiceEntryUpdateRequest,
)
from handschlag.services.access import require_premium
from handschlag.services.attachments import apply_id_changes, claim_attachments
from handschlag.services.records import get_owned_record, insert_record_once, update_record
from handschlag.services.storage import schedule_file_cleanup
from handschlag.services.vehicles import get_vehicle

ATTACHMENT_FIELDS = {"attachment_ids", "added_attachment_ids", "removed_attachment_ids"}


def select_service_entries(user: User, vehicle_id: UUID | None = None) -> Select[ServiceEntry]:
    statement = select(ServiceEntry).join(Vehicle).where(Vehicle.owner_id == user.id)
    return statement if vehicle_id is None else statement.where(Vehicle.id == vehicle_id)


async def lock_service_entry(session: AsyncSession, user: User, entry_id: UUID) -> ServiceEntry:
    """Serialize the changes to an entry. Its attachments are read after the lock is granted."""
    scope = select_service_entries(user).with_for_update(of=ServiceEntry)
    return await get_owned_record(session, scope, ServiceEntry, entry_id)


async def get_attachment_ids(session: AsyncSession, entry: ServiceEntry) -> list[UUID]:
    statement = select(Attachment.id).where(Attachment.service_entry_id == entry.id)
    return list(await session.scalars(statement.order_by(Attachment.position)))


def merge_attachment_ids(stored_ids: list[UUID], body: ServiceEntryUpdateRequest) -> list[UUID]:
    base_ids = body.attachment_ids if "attachment_ids" in body.model_fields_set else stored_ids
    merged_ids = apply_id_changes(base_ids, body.added_attachment_ids, body.removed_attachment_ids)
    if len(merged_ids) > MAX_ATTACHMENT_COUNT:
        raise InvalidInputError(TOO_MANY_ENTRY_ATTACHMENTS.format(max_count=MAX_ATTACHMENT_COUNT))
    return merged_ids


async def set_attachments(
    context: AppContext, session: AsyncSession, user: User, entry_id: UUID, ids: Sequence[UUID]
) -> None:
    await claim_attachments(
        context,
        session,
        user.id,
        parent_column=Attachment.service_entry_id,
        parent_id=entry_id,
        attachment_ids=ids,
    )


async def create_service_entry(
    context: AppContext, session: AsyncSession, user: User, body: ServiceEntryCreateRequest
) -> None:
    await get_vehicle(session, user, body.vehicle_id)
    values = body.model_dump(exclude={"attachment_ids"})
    _, is_created = await insert_record_once(
        session, select_service_entries(user), ServiceEntry, body.id, values
    )
    # A repeat succeeds even if premium lapsed after the first request.
    if is_created:
        require_premium(user)
        await set_attachments(context, session, user, body.id, body.attachment_ids)


async def update_service_entry(
    context: AppContext,
    session: AsyncSession,
    user: User,
    entry_id: UUID,
    body: ServiceEntryUpdateRequest,
) -> None:
    entry = await lock_service_entry(session, user, entry_id)
    changes = body.model_dump(exclude_unset=True, exclude=ATTACHMENT_FIELDS)
    is_changed = any(getattr(entry, name) != value for name, value in changes.items())
    if body.model_fields_set & ATTACHMENT_FIELDS:
        stored_ids = await get_attachment_ids(session, entry)
        merged_ids = merge_attachment_ids(stored_ids, body)
        is_changed |= set(merged_ids) != set(stored_ids)
        await set_attachments(context, session, user, entry.id, merged_ids)
    if is_changed and entry.original_entry_id is not None:
        changes["is_edited_after_transfer"] = True
    await update_record(session, entry, changes)


async def delete_service_entry(
    context: AppContext, session: AsyncSession, user: User, entry_id: UUID
) -> None:
    await session.delete(await lock_service_entry(session, user, entry_id))
    schedule_file_cleanup(context, session, user.id)
