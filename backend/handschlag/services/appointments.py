from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.models.appointment import Appointment
from handschlag.models.user import User
from handschlag.models.vehicle import Vehicle
from handschlag.schemas.appointment import AppointmentCreateRequest, AppointmentUpdateRequest
from handschlag.services.records import get_owned_record, insert_record_once, update_record
from handschlag.services.vehicles import get_vehicle


def select_appointments(user: User, vehicle_id: UUID | None = None) -> Select[Appointment]:
    statement = select(Appointment).join(Vehicle).where(Vehicle.owner_id == user.id)
    return statement if vehicle_id is None else statement.where(Vehicle.id == vehicle_id)


async def get_appointment(session: AsyncSession, user: User, appointment_id: UUID) -> Appointment:
    return await get_owned_record(session, select_appointments(user), Appointment, appointment_id)


async def create_appointment(
    session: AsyncSession, user: User, body: AppointmentCreateRequest
) -> Appointment:
    await get_vehicle(session, user, body.vehicle_id)
    appointment, _ = await insert_record_once(
        session, select_appointments(user), Appointment, body.id, body.model_dump()
    )
    return appointment


async def update_appointment(
    session: AsyncSession, user: User, appointment_id: UUID, body: AppointmentUpdateRequest
) -> Appointment:
    appointment = await get_appointment(session, user, appointment_id)
    if "vehicle_id" in body.model_fields_set:
        await get_vehicle(session, user, body.vehicle_id)
    await update_record(session, appointment, body.model_dump(exclude_unset=True))
    return appointment


async def delete_appointment(session: AsyncSession, user: User, appointment_id: UUID) -> None:
    await session.delete(await get_appointment(session, user, appointment_id))
