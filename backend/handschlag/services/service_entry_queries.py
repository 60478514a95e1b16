"""Reads service entries, each with its attachments, in one statement."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.errors import NotFoundError
from handschlag.models.attachment import Attachment
from handschlag.models.service_entry import ServiceEntry
from handschlag.models.user import User
from handschlag.schemas.attachment import AttachmentResponse
from handschlag.schemas.service_entry import ServiceEntryResponse
from handschlag.services.json_rows import (
    dump_json,
    fetch_json_page,
    fetch_json_rows,
    list_columns,
    render_array,
)
from handschlag.services.pagination import PageRequest
from handschlag.services.service_entries import select_service_entries

ATTACHMENT_ARRAY = render_array(
    select(*list_columns(AttachmentResponse, Attachment))
    .where(Attachment.service_entry_id == ServiceEntry.id)
    .order_by(Attachment.position),
    ServiceEntry,
)


def list_entry_columns(user: User) -> list[Label[Any]]:
    # PostgreSQL hashes these IDs once, which spares most entries an index scan and a sort.
    entry_ids = select(Attachment.service_entry_id).where(Attachment.owner_id == user.id)
    return list_columns(
        ServiceEntryResponse,
        ServiceEntry,
        is_from_previous_owner=ServiceEntry.original_entry_id.is_not(None),
        attachments=case((ServiceEntry.id.in_(entry_ids), ATTACHMENT_ARRAY)),
    )


async def fetch_service_entry(
    session: AsyncSession, user: User, entry_id: UUID
) -> ServiceEntryResponse:
    scope = select_service_entries(user).where(ServiceEntry.id == entry_id)
    rows = await fetch_json_rows(session, scope, list_entry_columns(user))
    if not rows:
        raise NotFoundError
    return ServiceEntryResponse.model_validate_json(dump_json(rows[0]))


async def fetch_service_entry_page(
    session: AsyncSession, user: User, vehicle_id: UUID | None, page: PageRequest
) -> bytes:
    """Return the JSON of a `Page[ServiceEntryResponse]`."""
    scope = select_service_entries(user, vehicle_id)
    return await fetch_json_page(session, scope, ServiceEntry, list_entry_columns(user), page)
