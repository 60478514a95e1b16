"""Reads service entries as plain rows, each with its attachments, in one statement.

A page holds up to 2,000 entries, for which building ORM objects costs more than the query.
"""

from uuid import UUID

from sqlalchemy import JSON, Select, func, select, text
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.errors import NotFoundError
from handschlag.models.attachment import Attachment
from handschlag.models.service_entry import ServiceEntry
from handschlag.models.user import User
from handschlag.schemas.attachment import AttachmentResponse
from handschlag.schemas.base import Page
from handschlag.schemas.service_entry import ServiceEntryResponse
from handschlag.services.pagination import PageRequest, apply_page, encode_cursor
from handschlag.services.service_entries import select_service_entries

ATTACHMENT_OBJECT = func.json_build_object(
    *(
        part
        for name in AttachmentResponse.model_fields
        for part in (name, getattr(Attachment, name))
    )
)
ATTACHMENT_LIST = func.json_agg(aggregate_order_by(ATTACHMENT_OBJECT, Attachment.position))

RESPONSE_COLUMNS = (
    ServiceEntry.id,
    ServiceEntry.vehicle_id,
    ServiceEntry.date,
    ServiceEntry.mileage_km,
    ServiceEntry.workshop,
    ServiceEntry.description,
    ServiceEntry.cost_cents,
    ServiceEntry.original_entry_id.is_not(None).label("is_from_previous_owner"),
    ServiceEntry.is_edited_after_transfer,
    ServiceEntry.created_at,
    select(func.coalesce(ATTACHMENT_LIST, text("'[]'"), type_=JSON))
    .where(Attachment.service_entry_id == ServiceEntry.id)
    .label("attachments"),
)


async def fetch_responses(
    session: AsyncSession, statement: Select[ServiceEntry]
) -> list[ServiceEntryResponse]:
    result = await session.execute(statement.with_only_columns(*RESPONSE_COLUMNS))
    column_names = list(result.keys())
    return [
        ServiceEntryResponse.model_validate(dict(zip(column_names, row, strict=True)))
        for row in result.all()
    ]


async def fetch_service_entry(
    session: AsyncSession, user: User, entry_id: UUID
) -> ServiceEntryResponse:
    statement = select_service_entries(user).where(ServiceEntry.id == entry_id)
    entries = await fetch_responses(session, statement)
    if not entries:
        raise NotFoundError
    return entries[0]


async def fetch_service_entry_page(
    session: AsyncSession, user: User, vehicle_id: UUID | None, page: PageRequest
) -> Page[ServiceEntryResponse]:
    statement = apply_page(select_service_entries(user, vehicle_id), ServiceEntry, page)
    entries = await fetch_responses(session, statement)
    items = entries[: page.limit]
    has_next_page = len(entries) > page.limit
    next_cursor = encode_cursor(items[-1].created_at, items[-1].id) if has_next_page else None
    return Page[ServiceEntryResponse](items=items, next_cursor=next_cursor)
