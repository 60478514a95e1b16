"""Reads service entries, each with its attachments, in one statement."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.errors import NotFoundError
from handschlag.models.attachment import Attachment
from handschlag.models.service_entry import ServiceEntry
from handschlag.models.user import User
from handschlag.schemas.attachment import AttachmentResponse
from handschlag.schemas.service_entry import ServiceEntryResponse
from handschlag.services.json_rows import (
    fetch_json_page,
    render_array,
    render_object,
    select_fields,
)
from handschlag.services.pagination import PageRequest
from handschlag.services.service_entries import select_service_entries

ATTACHMENTS = (
    select_fields(AttachmentResponse, Attachment)
    .where(Attachment.service_entry_id == ServiceEntry.id)
    .order_by(Attachment.position)
)
ENTRY_FIELDS = select_fields(
    ServiceEntryResponse,
    ServiceEntry,
    is_from_previous_owner=ServiceEntry.original_entry_id.is_not(None),
    attachments=render_array(ATTACHMENTS, ServiceEntry),
)
ENTRY_JSON = render_object(ENTRY_FIELDS, ServiceEntry)


async def fetch_service_entry(
    session: AsyncSession, user: User, entry_id: UUID
) -> ServiceEntryResponse:
    statement = select_service_entries(user).where(ServiceEntry.id == entry_id)
    entry_json = await session.scalar(statement.with_only_columns(ENTRY_JSON))
    if entry_json is None:
        raise NotFoundError
    return ServiceEntryResponse.model_validate_json(entry_json)


async def fetch_service_entry_page(
    session: AsyncSession, user: User, vehicle_id: UUID | None, page: PageRequest
) -> str:
    """Return the JSON of a `Page[ServiceEntryResponse]`."""
    scope = select_service_entries(user, vehicle_id)
    return await fetch_json_page(session, scope, ServiceEntry, ENTRY_JSON, page)
