from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from handschlag.routes.dependencies import AUTHENTICATED, Context, CurrentUser, Pagination, Session
from handschlag.schemas.base import Page
from handschlag.schemas.service_entry import (
    ServiceEntryCreateRequest,
    ServiceEntryResponse,
    ServiceEntryUpdateRequest,
)
from handschlag.services import service_entries
from handschlag.services.service_entry_queries import fetch_service_entry, fetch_service_entry_page

router = APIRouter(
    prefix="/service-entries", tags=["service_entries"], dependencies=[AUTHENTICATED]
)


@router.get("", response_model=Page[ServiceEntryResponse])
async def list_service_entries(
    session: Session,
    user: CurrentUser,
    page: Pagination,
    vehicle_id: Annotated[UUID | None, Query(alias="vehicleId")] = None,
) -> Response:
    page_json = await fetch_service_entry_page(session, user, vehicle_id, page)
    return Response(page_json, media_type="application/json")


@router.post("", status_code=201)
async def create_service_entry(
    body: ServiceEntryCreateRequest, context: Context, session: Session, user: CurrentUser
) -> ServiceEntryResponse:
    """Requires premium."""
    await service_entries.create_service_entry(context, session, user, body)
    return await fetch_service_entry(session, user, body.id)


@router.get("/{entry_id}")
async def get_service_entry(
    entry_id: UUID, session: Session, user: CurrentUser
) -> ServiceEntryResponse:
    return await fetch_service_entry(session, user, entry_id)


@router.patch("/{entry_id}")
async def update_service_entry(
    entry_id: UUID,
    body: ServiceEntryUpdateRequest,
    context: Context,
    session: Session,
    user: CurrentUser,
) -> ServiceEntryResponse:
    await service_entries.update_service_entry(context, session, user, entry_id, body)
    return await fetch_service_entry(session, user, entry_id)


@router.delete("/{entry_id}", status_code=204)
async def delete_service_entry(
    entry_id: UUID, context: Context, session: Session, user: CurrentUser
) -> None:
    await service_entries.delete_service_entry(context, session, user, entry_id)
