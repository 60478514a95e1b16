from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from handschlag.models.appointment import Appointment
from handschlag.routes.dependencies import AUTHENTICATED, CurrentUser, Pagination, Session
from handschlag.schemas.appointment import (
    AppointmentCreateRequest,
    AppointmentResponse,
    AppointmentUpdateRequest,
)
from handschlag.schemas.base import Page
from handschlag.services import appointments
from handschlag.services.pagination import fetch_page

router = APIRouter(prefix="/appointments", tags=["appointments"], dependencies=[AUTHENTICATED])


@router.get("")
async def list_appointments(
    session: Session,
    user: CurrentUser,
    page: Pagination,
    vehicle_id: Annotated[UUID | None, Query(alias="vehicleId")] = None,
) -> Page[AppointmentResponse]:
    statement = appointments.select_appointments(user, vehicle_id)
    records, next_cursor = await fetch_page(session, statement, Appointment, page)
    items = [AppointmentResponse.model_validate(record) for record in records]
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_appointment(
    body: AppointmentCreateRequest, session: Session, user: CurrentUser
) -> AppointmentResponse:
    appointment = await appointments.create_appointment(session, user, body)
    return AppointmentResponse.model_validate(appointment)


@router.get("/{appointment_id}")
async def get_appointment(
    appointment_id: UUID, session: Session, user: CurrentUser
) -> AppointmentResponse:
    appointment = await appointments.get_appointment(session, user, appointment_id)
    return AppointmentResponse.model_validate(appointment)


@router.patch("/{appointment_id}")
async def update_appointment(
    appointment_id: UUID, body: AppointmentUpdateRequest, session: Session, user: CurrentUser
) -> AppointmentResponse:
    appointment = await appointments.update_appointment(session, user, appointment_id, body)
    return AppointmentResponse.model_validate(appointment)


@router.delete("/{appointment_id}", status_code=204)
async def delete_appointment(appointment_id: UUID, session: Session, user: CurrentUser) -> None:
    await appointments.delete_appointment(session, user, appointment_id)
